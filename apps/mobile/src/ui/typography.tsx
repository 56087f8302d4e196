import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { browserTextScale } from '@/platform/browser-text-scale';
import { PlainText } from '@/platform/elements';
import type { PlainTextProps } from '@/platform/elements.types';
import { type ColorName, typeScale, usePaints } from './theme';

interface TextProps extends PlainTextProps {
  readonly variant?: keyof typeof typeScale;
  readonly color?: ColorName;
  readonly align?: 'center' | 'right';
}

const variants = StyleSheet.create(typeScale);
const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});

function enlarged(variant: keyof typeof typeScale, maxScale?: number | null): TextStyle {
  const scale = Math.min(browserTextScale, maxScale ?? browserTextScale);
  const { fontSize, lineHeight } = typeScale[variant];
  return { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  const { ink } = usePaints();
  const size = browserTextScale > 1 && enlarged(variant, props.maxFontSizeMultiplier);
  return (
    <PlainText
      {...props}
      style={[styles.text, variants[variant], size, align && styles[align], ink[color], style]}
    />
  );
}

export function Heading(props: TextProps): ReactNode {
  return <Text variant="heading" level={2} {...props} />;
}

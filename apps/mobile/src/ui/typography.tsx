import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps): ReactNode {
  const { ink } = usePaints();
  return (
    <PlainText
      {...props}
      style={[styles.text, variants[variant], align && styles[align], ink[color], style]}
    />
  );
}

export function Heading(props: TextProps): ReactNode {
  return <Text variant="heading" level={2} {...props} />;
}

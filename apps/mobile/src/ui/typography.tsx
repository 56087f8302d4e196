import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { type ColorName, typeScale, useColors } from './theme';

interface TextProps extends NativeTextProps {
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
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[styles.text, variants[variant], align && styles[align], { color: colors[color] }, style]}
    />
  );
}

export function Heading({ level = 2, ...props }: TextProps & { readonly level?: 1 | 2 | 3 }): ReactNode {
  return <Text variant="heading" role="heading" aria-level={level} {...props} />;
}

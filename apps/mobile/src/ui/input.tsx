import { type ReactNode, type Ref, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { browserTextScale } from '@/platform/browser-text-scale';
import { RADIUS, space, TOUCH_SIZE, typeScale, useColors } from './theme';
import { Text } from './typography';

export interface InputProps extends Omit<TextInputProps, 'style'> {
  readonly label: string;
  readonly invalid?: boolean;
  readonly prefix?: string;
  /** A unit, or an `IconButton`. */
  readonly suffix?: ReactNode;
  readonly ref?: Ref<TextInput>;
}

/** A bare text box, for search and chat. Forms use the fields built on it. */
export function Input({ label, invalid, prefix, suffix, onFocus, onBlur, ...props }: InputProps): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const edge = colors[invalid ? 'danger' : focused ? 'accent' : 'outline'];

  return (
    <View
      style={[
        styles.box,
        {
          backgroundColor: colors[props.readOnly ? 'ground' : 'surface'],
          borderColor: edge,
          outlineColor: edge,
        },
        focused && styles.focused,
      ]}
    >
      {prefix !== undefined && (
        <Text color="quiet" style={styles.prefix}>
          {prefix}
        </Text>
      )}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={colors.quiet}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
      />
      {typeof suffix === 'string' ? (
        <Text color="quiet" style={styles.suffix}>
          {suffix}
        </Text>
      ) : (
        suffix
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: RADIUS },
  focused: { outlineWidth: 1, outlineStyle: 'solid' },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    paddingLeft: space.md,
    paddingRight: space.xs,
    paddingVertical: space.sm,
    fontSize: typeScale.body.fontSize * browserTextScale,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: TOUCH_SIZE + space.xl, textAlignVertical: 'top' },
  prefix: { paddingLeft: space.md, marginRight: -space.xs },
  suffix: { paddingRight: space.md },
});

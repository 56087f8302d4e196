import type { KeyboardEvent, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { TOUCH_SIZE } from './theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly onPress: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

/** The base of every control: thumb-sized, with a role, and dimmed while pressed. */
export function Tappable({ role = 'button', style, onPress, ...props }: TappableProps): ReactNode {
  // react-native-web lets the space bar press buttons only.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  };

  return (
    <Pressable
      {...props}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
  dimmed: { opacity: 0.55 },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Control } from '@/platform/elements';
import type { ControlProps } from '@/platform/elements.types';
import { TOUCH_SIZE } from './theme';

/** The base of every control: thumb-sized, with a role, and it shows when it is pressed. */
export function Tappable({ role = 'button', style, ...props }: ControlProps): ReactNode {
  return <Control {...props} role={role} style={[styles.target, style]} />;
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE } });

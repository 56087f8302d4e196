import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { Elements } from './elements.types';

export const Box: Elements['Box'] = View;

export const PlainText: Elements['PlainText'] = ({ level, role, ...props }) => (
  <Text {...props} role={level ? 'heading' : role} />
);

export const Control: Elements['Control'] = ({ onPress, style, ...props }) => (
  <Pressable
    {...props}
    onPress={() => onPress()}
    style={({ pressed }) => [style, (pressed || props.disabled) && styles.dimmed]}
  />
);

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });

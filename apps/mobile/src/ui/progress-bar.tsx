import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColors } from './theme';

export function ProgressBar({
  label,
  fraction,
}: {
  readonly label: string;
  readonly fraction: number;
}): ReactNode {
  const colors = useColors();
  const pct = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={pct}
      style={[styles.track, { backgroundColor: colors.accentSoft }]}
    >
      <View style={[styles.track, { width: `${pct}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 10, borderRadius: 5 } });

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, type RowProps, space, useColors } from '@/ui';

interface ShareRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'value'> {
  /** From 0 to 1, beside the largest row of its group. */
  readonly share: number;
}

/** A row with a bar under it, so that a group reads as a chart. */
export function ShareRow({ share, ...row }: ShareRowProps): ReactNode {
  const colors = useColors();
  return (
    <View>
      <Row {...row} />
      <View aria-hidden style={styles.track}>
        <View style={[styles.bar, { width: `${share * 100}%`, backgroundColor: colors.accent }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginHorizontal: space.lg, marginTop: -space.sm, marginBottom: space.md },
  bar: { height: 6, borderRadius: 3 },
});

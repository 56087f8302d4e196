import { monthName } from '@childminder/core/dates';
import { lazy, memo, type ReactNode, Suspense, useDeferredValue, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Box } from '@/platform/elements';
import { space, useColors } from '../theme';
import { Text } from '../typography';
import { useFormat } from '../use-format';
import { AXIS_WIDTH, HEIGHT, MONTHS, type SeriesPair } from './month-plot';

interface MonthChartProps {
  readonly title: string;
  readonly series: SeriesPair;
}

/** The chart library is a script of its own. If that cannot be fetched, the screen around the chart still works. */
const Bars = lazy(() =>
  import('./month-bars').then(
    ({ MonthBars }) => ({ default: MonthBars }),
    () => ({ default: () => null }),
  ),
);

/** Two amounts per month, side by side. A screen reader hears the figures instead. */
function Chart({ title, series }: MonthChartProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  // The bars take longer to draw than all the figures around them, which need not wait.
  const drawnSeries = useDeferredValue(series);
  const spoken = MONTHS.flatMap((month, index) =>
    series.some(({ cents }) => cents[index])
      ? `${monthName(month, format.language)}: ${series.map(({ label, cents }) => `${label} ${format.wholeEuros(cents[index] ?? 0)}`).join(', ')}`
      : [],
  );

  return (
    <View
      accessible
      role="img"
      aria-label={[title, ...spoken].join('. ')}
      onLayout={({ nativeEvent }) => setWidth((shown) => nativeEvent.layout.width || shown)}
    >
      <Box aria-hidden style={styles.plot}>
        <Suspense>{width > 0 && <Bars series={drawnSeries} width={width} />}</Suspense>
      </Box>
      <Box aria-hidden style={styles.months}>
        {MONTHS.map((month) => (
          <Text
            key={month}
            variant="caption"
            color="quiet"
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.month}
          >
            {monthName(month, format.language, 'short').slice(0, width > 420 ? 3 : 1)}
          </Text>
        ))}
      </Box>
      <Box aria-hidden style={styles.legend}>
        {series.map(({ label }, index) => (
          <Box key={label} style={styles.key}>
            <Box
              style={[styles.swatch, { backgroundColor: index === 0 ? colors.accent : colors.chartSecond }]}
            />
            <Text variant="small" color="quiet">
              {label}
            </Text>
          </Box>
        ))}
      </Box>
    </View>
  );
}

export const MonthChart = memo(Chart, (before, after) => JSON.stringify(before) === JSON.stringify(after));

const styles = StyleSheet.create({
  plot: {
    height: HEIGHT + 20,
    overflow: 'hidden',
    pointerEvents: 'none',
    // A browser would paint the bars with each change to the screen, also far below its edge.
    ...Platform.select({ web: { contentVisibility: 'auto' } }),
  },
  months: { flexDirection: 'row', paddingLeft: AXIS_WIDTH },
  month: { flex: 1 },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.lg,
    paddingTop: space.sm,
  },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});

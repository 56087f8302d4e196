import { formatNumber } from '@childminder/core/amounts';
import { monthName, monthsOf } from '@childminder/core/dates';
import { memo, type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { Box } from '@/platform/elements';
import { space, typeScale, useColors } from '../theme';
import { Text } from '../typography';
import { useFormat } from '../use-format';

interface Series {
  readonly label: string;
  /** January to December. */
  readonly cents: readonly number[];
}

interface MonthChartProps {
  readonly title: string;
  readonly series: readonly [Series, Series];
}

const MONTHS = monthsOf(2000);
const HEIGHT = 132;
const AXIS_WIDTH = 44;
const SECTIONS = 2;

/** The lowest round number of euros that the bars fit under. */
function axisTop(highestEuros: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(highestEuros, 100)));
  return Math.max(1, Math.ceil(highestEuros / magnitude)) * magnitude;
}

function Bars({ series, width }: Pick<MonthChartProps, 'series'> & { readonly width: number }): ReactNode {
  const colors = useColors();
  const { language } = useFormat();
  const monthWidth = (width - AXIS_WIDTH) / MONTHS.length;
  const barWidth = monthWidth * 0.34;
  const bars = MONTHS.flatMap((_, month) =>
    series.map(({ cents }, index) => ({
      value: Math.max(0, cents[month] ?? 0) / 100,
      frontColor: index === 0 ? colors.accent : colors.chartSecond,
      spacing: index === 0 ? 1 : monthWidth - 2 * barWidth - 1,
    })),
  );

  return (
    <BarChart
      data={bars}
      height={HEIGHT}
      width={width - AXIS_WIDTH}
      barWidth={barWidth}
      initialSpacing={(monthWidth - 2 * barWidth) / 2}
      endSpacing={0}
      maxValue={axisTop(Math.max(...bars.map((bar) => bar.value)))}
      noOfSections={SECTIONS}
      barBorderTopLeftRadius={2}
      barBorderTopRightRadius={2}
      yAxisLabelWidth={AXIS_WIDTH}
      yAxisThickness={0}
      yAxisTextStyle={{ ...typeScale.caption, color: colors.quiet }}
      formatYLabel={(label) => formatNumber(Number(label), 0, language)}
      xAxisColor={colors.outline}
      xAxisLabelsHeight={0}
      rulesType="solid"
      rulesColor={colors.hairline}
      disableScroll
      disablePress
    />
  );
}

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
        {width > 0 && <Bars series={drawnSeries} width={width} />}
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
  plot: { height: HEIGHT + 20, overflow: 'hidden', pointerEvents: 'none' },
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

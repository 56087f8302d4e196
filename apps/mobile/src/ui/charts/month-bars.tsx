import { formatNumber } from '@childminder/core/amounts';
import type { ReactNode } from 'react';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { typeScale, useColors } from '../theme';
import { useFormat } from '../use-format';
import { AXIS_WIDTH, HEIGHT, MONTHS, type SeriesPair } from './month-plot';

const SECTIONS = 2;

/** The lowest round number of euros that the bars fit under. */
function axisTop(highestEuros: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(highestEuros, 100)));
  return Math.max(1, Math.ceil(highestEuros / magnitude)) * magnitude;
}

export function MonthBars({
  series,
  width,
}: {
  readonly series: SeriesPair;
  readonly width: number;
}): ReactNode {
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

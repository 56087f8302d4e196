import { type AgendaItem, gridWeeks } from '@childminder/core/calendar';
import { type Day, dayOfMonthOf, monthOf, WEEKDAYS, weekdayName } from '@childminder/core/dates';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Box, RADIUS, space, Tappable, Text, useColors, useFormat, useText, useToday } from '@/ui';
import { lookOf } from './item-look';
import { calendarText } from './text';

const MAX_DOTS = 3;
/** Seven columns leave no room for more. */
const MAX_TEXT_SCALE = 1.5;

interface DayCellProps {
  readonly day: Day;
  readonly items: readonly AgendaItem[];
  readonly isToday: boolean;
  readonly selected: boolean;
  readonly onPress: () => void;
}

function DayCell({ day, items, isToday, selected, onPress }: DayCellProps): ReactNode {
  const colors = useColors();
  const format = useFormat();
  const t = useText(calendarText);
  const dots = [...new Set(items.map((item) => lookOf(item).iconColor))].slice(0, MAX_DOTS);
  const label = [format.dayHeading(day), isToday && t.today, items.length > 0 && t.itemCount(items.length)];

  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={[
        styles.cell,
        isToday && { backgroundColor: colors.accentSoft },
        selected && { backgroundColor: colors.accent },
      ]}
    >
      <Text
        variant={isToday || selected ? 'strong' : 'body'}
        color={selected ? 'onAccent' : 'text'}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {dayOfMonthOf(day)}
      </Text>
      <Box style={styles.dots}>
        {dots.map((color) => (
          <Box key={color} style={[styles.dot, { backgroundColor: colors[selected ? 'onAccent' : color] }]} />
        ))}
      </Box>
    </Tappable>
  );
}

interface MonthGridProps {
  readonly agenda: ReadonlyMap<Day, readonly AgendaItem[]>;
  readonly selected: Day;
  readonly onSelect: (day: Day) => void;
}

export function MonthGrid({ agenda, selected, onSelect }: MonthGridProps): ReactNode {
  const format = useFormat();
  const today = useToday();
  const month = monthOf(selected);
  const weeks = useMemo(() => gridWeeks(month), [month]);

  return (
    <Box role="radiogroup" aria-label={format.month(month)} style={styles.grid}>
      <Box aria-hidden style={styles.week}>
        {WEEKDAYS.map((weekday) => (
          <Text
            key={weekday}
            variant="small"
            color="quiet"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={styles.column}
          >
            {weekdayName(weekday, format.language, 'short')}
          </Text>
        ))}
      </Box>
      {weeks.map((week) => (
        <Box key={week.join()} style={styles.week}>
          {WEEKDAYS.map((weekday) => {
            const day = week[weekday - 1];
            return (
              <Box key={weekday} style={styles.column}>
                {day && (
                  <DayCell
                    day={day}
                    items={agenda.get(day) ?? []}
                    isToday={day === today}
                    selected={day === selected}
                    onPress={() => onSelect(day)}
                  />
                )}
              </Box>
            );
          })}
        </Box>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: space.xs, paddingBottom: space.xs },
  week: { flexDirection: 'row' },
  column: { flex: 1 },
  cell: { minWidth: 0, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS },
  dots: { flexDirection: 'row', gap: 3, height: 6 },
  dot: { width: 6, height: 6, borderRadius: 3 },
});

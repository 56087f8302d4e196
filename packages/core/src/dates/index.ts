export {
  addDays,
  addMonths,
  clampDay,
  type Day,
  type DayRange,
  dayAt,
  dayOf,
  dayOfMonthOf,
  daysBetween,
  daysIn,
  isWithin,
  type Month,
  monthNumberOf,
  monthOf,
  monthRange,
  monthsBetween,
  monthsOf,
  WEEKDAYS,
  weekdayOf,
  weekNumberOf,
  weekRange,
  yearOf,
  yearRange,
} from './days';
export { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
export {
  capitalize,
  formatDay,
  formatDayHeading,
  formatDuration,
  formatMonth,
  formatShortDay,
  formatTypedDay,
  monthName,
  weekdayName,
} from './format';
export { parseDay, parseTime } from './parse';
export { epochMsOf, minutesBetween, type Time, timeAt, timeOf } from './times';

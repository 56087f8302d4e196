import { addDays, type Day, dayAt, parseDay } from '../dates';
import { stored } from '../fields';
import { plainNumber } from './cells';
import { refuseFile } from './file-problem';

export type DayOrder = 'day-first' | 'month-first';

const MAX_DATE_LENGTH = 50;
const UTC_MOMENT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const WEEKDAY =
  /^(?:ma|di|wo|do|vr|za|zo|(?:maan|dins|woens|donder|vrij|zater|zon)dag|(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*)[.,]? /i;
const CLOCK_OR_ZONE = /[ T,]+\d{1,2}:\d\d.*$|(?:Z|\+\d\d:\d\d)$/;
const COMPACT = /^(20\d\d)([01]\d)([0-3]\d)(?:[.,]0+)?$/;
const SERIAL_NUMBER = /^(\d{5})(?:[.,]\d+)?$/;
const SERIAL_DAY_ZERO = '1899-12-30';
const YEAR_LAST = /^(\d{1,2})([-/.])(\d{1,2})[-/.](?=\d{2})/;

function toDay(cell: string, order: DayOrder): Day | undefined {
  if (UTC_MOMENT.test(cell)) return dayAt(Date.parse(cell));
  const text = plainNumber(cell).replace(WEEKDAY, '').replace(CLOCK_OR_ZONE, '');
  const serial = SERIAL_NUMBER.exec(text)?.[1];
  if (serial) return addDays(SERIAL_DAY_ZERO, Number(serial));

  const dayFirst = order === 'month-first' ? text.replace(YEAR_LAST, '$3-$1-') : text;
  const day = parseDay(dayFirst.replace(COMPACT, '$1-$2-$3'));
  return day.ok ? day.value : undefined;
}

export function parseDayCell(cell: string, order: DayOrder): Day | undefined {
  const day = cell.length > MAX_DATE_LENGTH ? undefined : toDay(cell, order);
  return stored.day.safeParse(day).data;
}

/** Remembers each day that it has read, since a long file holds few different ones. */
export function dayReader(order: DayOrder): (cell: string, row: number) => Day {
  const known = new Map<string, Day>();
  return (cell, row) => {
    const key = UTC_MOMENT.test(cell) ? cell : cell.slice(0, MAX_DATE_LENGTH).replace(CLOCK_OR_ZONE, '');
    const day = known.get(key) ?? parseDayCell(key, order) ?? refuseFile('date-invalid', row, cell);
    known.set(key, day);
    return day;
  };
}

/**
 * A number above 12 settles the order for the whole column. Failing that, dashes and points are Dutch,
 * while slashes may as well come from an American spreadsheet: `doubtAt` is then the first such cell.
 */
export function dayOrderOf(cells: readonly string[]): { order: DayOrder; doubtAt?: number } {
  let doubtAt: number | undefined;
  let monthFirst = false;
  for (const [index, cell] of cells.entries()) {
    const [, first, separator, second] = YEAR_LAST.exec(cell) ?? [];
    if (Number(first) > 12) return { order: 'day-first' };
    if (separator !== '/') continue;
    monthFirst ||= Number(second) > 12;
    if (Number(first) !== Number(second)) doubtAt ??= index;
  }
  if (monthFirst) return { order: 'month-first' };
  return doubtAt === undefined ? { order: 'day-first' } : { order: 'day-first', doubtAt };
}

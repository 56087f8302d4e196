import { addDays, addMonths, daysIn, epochMsOf, monthOf, timeAt, weekdayOf } from '@childminder/core/dates';
import { incomeFromHours, makeEntries, unbookedMonths } from '@childminder/core/hours';
import type { CalendarEvent, Child, HourEntry, Income, OtherWork } from '@childminder/core/records';
import { plannedCare } from '@childminder/core/schedules';
import type { Chance } from './chance';
import type { Period } from './period';

const QUARTER_HOUR_MS = 900_000;
const SATURDAY = 6;

/** The planned care up to yesterday, now and then with a sick child or a parent who is early or late. */
export function generateEntries(
  period: Period,
  books: { child: readonly Child[]; calendarEvent: readonly CalendarEvent[] },
  chance: Chance,
): HourEntry[] {
  const childrenOnly = { child: books.child, hourEntry: [], income: [] };
  const untilYesterday = { from: period.from, to: addDays(period.to, -1) };
  return plannedCare({ ...books, hourEntry: [] }, untilYesterday).flatMap((care) => {
    const absence = chance.happens(3) ? 'sick' : undefined;
    const end =
      !absence && chance.happens(20)
        ? timeAt(epochMsOf(care.date, care.end) + chance.between(-3, 2) * QUARTER_HOUR_MS)
        : care.end;
    const entries = makeEntries([{ ...care, end, absence }], childrenOnly);
    return entries.ok ? entries.value : [];
  });
}

/** Every finished month is booked. Last month's money is still on its way. */
export function generateIncomes(
  period: Period,
  child: readonly Child[],
  hourEntry: readonly HourEntry[],
): Income[] {
  const lastMonth = addMonths(monthOf(period.to), -1);
  return period.years
    .flatMap((year) => unbookedMonths({ child, hourEntry, income: [], acceptedFinding: [] }, year, period.to))
    .filter(({ month }) => month <= lastMonth)
    .map((unbooked) => ({ ...incomeFromHours(unbooked, 'nl'), expected: unbooked.month === lastMonth }));
}

export function generateOtherWork(period: Period, chance: Chance): OtherWork[] {
  return daysIn(period)
    .filter((date) => weekdayOf(date) === SATURDAY)
    .map((date) => ({
      id: chance.id(),
      kind: 'otherWork',
      date,
      activity: chance.pick(['preparation', 'cleaning', 'shopping', 'bookkeeping'] as const),
      minutes: chance.between(2, 6) * 30,
    }));
}

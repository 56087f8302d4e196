import {
  type AnyRecord,
  type Books,
  booksOf,
  type Child,
  type Contract,
  type HourEntry,
  type Income,
  type Schedule,
} from '../../records';
import { type EntryDraft, makeEntries } from '../entries';
import { incomeFromHours, unbookedMonths } from '../income-from-hours';

export function aChild(fields: Partial<Child> = {}): Child {
  return {
    id: 'emma',
    kind: 'child',
    name: 'Emma',
    birthDate: '2023-05-04',
    rateCents: 750,
    startDate: '2025-01-01',
    archived: false,
    ...fields,
  };
}

/** `when` reads `2026-03-02 08:00-13:30`. */
export function aDraft(when: string, fields: Partial<EntryDraft> = {}): EntryDraft {
  const [date = '', start = '', end = ''] = when.split(/ |-(?=\d\d:)/);
  const childId = fields.childId ?? 'emma';
  return { id: `${childId}.${date}.${start}`, childId, date, start, end, ...fields };
}

export function anEntry(when: string, child: Child = aChild(), fields: Partial<EntryDraft> = {}): HourEntry {
  const made = makeEntries([aDraft(when, { childId: child.id, ...fields })], booksOf([child]));
  if (!made.ok || !made.value[0]) throw new Error(`No entry can be made of ${when}`);
  return made.value[0];
}

export function booksWith(...records: AnyRecord[]): Books {
  return booksOf(records);
}

export function aContract(terms: Partial<Contract> = {}): Contract {
  return { from: '2026-01-01', paysSickDays: false, paysDaysOff: false, paysOwnHolidays: false, ...terms };
}

/** From 08:00 to 17:00 on these days of every week. */
export function aSchedule(from: string, weekdays: readonly number[]): Schedule {
  return {
    from,
    slots: weekdays.map((weekday) => ({ weekday, weeks: 'every', start: '08:00', end: '17:00' })),
  };
}

/** The incomes that she would make of 2026 once it is over. */
export function bookAll(books: Books): Income[] {
  return unbookedMonths(books, 2026, '2027-01-06').map((month) => incomeFromHours(month, 'nl'));
}

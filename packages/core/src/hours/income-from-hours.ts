import { sumBy } from '../amounts';
import { CARE_CATEGORY_ID } from '../categories';
import { byName, hasFixedHours, payerOf } from '../children';
import { type Day, formatMonth, type Month, monthOf, monthRange, monthsOf } from '../dates';
import { MAX_LINE_LENGTH } from '../fields';
import { defineText, type Language } from '../language';
import { groupBy, sortedBy } from '../lists';
import { type BilledLine, type Books, type Child, derivedId, type HourEntry, type Income } from '../records';
import { countedEntries } from './double-counting';
import type { CareBooks } from './entries';
import { invoicedIncomeIds } from './locks';
import { type FixedHours, fixedHoursOf } from './price';

const descriptionText = defineText({
  nl: (month: string, name: string): string => `Opvang ${month}, ${name}`,
  en: (month: string, name: string): string => `Childcare ${month}, ${name}`,
});

/** What one child's month still has to bring in. */
export interface UnbookedMonth {
  readonly child: Child;
  readonly month: Month;
  /** By date and time. */
  readonly entries: readonly HourEntry[];
  readonly fixedHours: FixedHours | undefined;
  readonly amountCents: number;
}

type Billable = Omit<UnbookedMonth, 'amountCents'>;

/** What an income lists for these hours: the fixed hours first, if any, and then each entry. */
export function billedLines({ child, month, entries, fixedHours }: Billable): BilledLine[] {
  // An entry from a device that had not yet seen the contract is still priced by the hour.
  const onlySurcharges = hasFixedHours(child, `${month}-01`);
  const lines = entries.map(({ id, date, start, end, amountCents, surchargeCents = 0 }) => ({
    id,
    span: { date, start, end },
    amountCents: onlySurcharges ? surchargeCents : amountCents,
  }));
  return fixedHours ? [{ id: fixedHours.id, amountCents: fixedHours.amountCents }, ...lines] : lines;
}

/** What she accepts when she says that these hours are paid already. Hours added later bring them back. */
export function unbookedKey({
  month,
  child,
  amountCents,
}: Omit<UnbookedMonth, 'entries' | 'fixedHours'>): string {
  return `hours ${month} ${child.id} ${amountCents}`;
}

/** The year's hours that are in no income yet, by month and name. Fixed hours are due once a month begins. */
export function unbookedMonths(
  books: CareBooks & Pick<Books, 'acceptedFinding'>,
  year: number,
  today: Day,
): UnbookedMonth[] {
  const locks = invoicedIncomeIds(books.income);
  const unlocked = countedEntries(books).filter(({ id }) => !locks.has(id));
  const byChildMonth = groupBy(unlocked, ({ childId, date }) => `${monthOf(date)} ${childId}`);
  const children = byName(books.child);
  const accepted = new Set(books.acceptedFinding.map(({ key }) => key));

  return monthsOf(year).flatMap((month) =>
    children.flatMap((child) => {
      const entries = sortedBy(byChildMonth.get(`${month} ${child.id}`) ?? [], (it) => it.date + it.start);
      const due = month <= monthOf(today) ? fixedHoursOf(child, month) : undefined;
      const billable = { child, month, entries, fixedHours: due && !locks.has(due.id) ? due : undefined };
      const amountCents = sumBy(billedLines(billable), (line) => line.amountCents);
      const unbooked = { ...billable, amountCents };
      return amountCents > 0 && !accepted.has(unbookedKey(unbooked)) ? [unbooked] : [];
    }),
  );
}

/** Those that are over, and so should be income by now. */
export function overdueMonths(
  books: CareBooks & Pick<Books, 'acceptedFinding'>,
  year: number,
  today: Day,
): UnbookedMonth[] {
  return unbookedMonths(books, year, today).filter(({ month }) => month < monthOf(today));
}

/** The same hours give the same record on every device, so two offline phones make one income. */
export function incomeFromHours(unbooked: UnbookedMonth, language: Language): Income {
  const { child, month, amountCents } = unbooked;
  const entries = billedLines(unbooked);
  const counterparty = payerOf(child);
  const description = descriptionText[language](formatMonth(month, language), child.name);
  return {
    id: derivedId('income-from-hours', ...entries.map(({ id }) => id)),
    kind: 'income',
    date: unbooked.entries.at(-1)?.date ?? monthRange(month).to,
    categoryId: CARE_CATEGORY_ID,
    description: description.slice(0, MAX_LINE_LENGTH),
    ...(counterparty && { counterparty }),
    amountCents,
    expected: true,
    fromHours: { childId: child.id, month, entries },
  };
}

import { weakMapMemoize } from 'reselect';
import { sumBy, totalCents } from '../amounts';
import { byName } from '../children';
import { type Month, monthOf } from '../dates';
import { billedLines, countedEntries, type FixedHours, fixedHoursOf, unbookedKey } from '../hours';
import { groupBy, sortedBy } from '../lists';
import type { BillLine, Books, Child, HourEntry, Income } from '../records';

export type StatementBooks = Pick<
  Books,
  'child' | 'hourEntry' | 'movedEntry' | 'income' | 'acceptedFinding' | 'invoice' | 'yearClosing'
>;

/** One child's month, priced exactly as its income is. */
export interface Statement {
  readonly child: Child;
  readonly month: Month;
  /** By date and time, each with the amount that it adds to the bill. */
  readonly entries: readonly HourEntry[];
  readonly lines: readonly BillLine[];
  readonly amountCents: number;
}

const hourlyCents = ({ amountCents, surchargeCents = 0 }: HourEntry): number => amountCents - surchargeCents;

function linesByRate(type: BillLine['type'], entries: readonly HourEntry[]): BillLine[] {
  const paid = entries.filter((entry) => hourlyCents(entry) > 0);
  return Array.from(
    groupBy(paid, ({ rateCents }) => rateCents),
    ([rateCents, group]) => ({
      type,
      hours: { minutes: sumBy(group, ({ minutes }) => minutes), rateCents },
      amountCents: sumBy(group, hourlyCents),
    }),
  );
}

function fixedLine({ minutes, rateCents, amountCents }: FixedHours): BillLine {
  return { type: 'fixed-hours', hours: { minutes, rateCents }, amountCents };
}

function statementOf(child: Child, month: Month, booked: readonly HourEntry[]): Statement {
  const fixedHours = fixedHoursOf(child, month);
  const billed = new Map(
    billedLines({ child, month, entries: booked, fixedHours }).map((line) => [line.id, line]),
  );
  const entries = sortedBy(booked, ({ date, start }) => date + start).map((entry) => ({
    ...entry,
    ...billed.get(entry.id),
  }));
  const surchargeCents = sumBy(entries, (entry) => entry.surchargeCents ?? 0);
  const lines: BillLine[] = [
    ...(fixedHours ? [fixedLine(fixedHours)] : []),
    ...linesByRate(
      'care',
      entries.filter(({ absence }) => !absence),
    ),
    ...linesByRate(
      'paid-absence',
      entries.filter(({ absence }) => absence),
    ),
    ...(surchargeCents > 0 ? [{ type: 'surcharge', amountCents: surchargeCents } as const] : []),
  ];
  return { child, month, entries, lines, amountCents: totalCents(lines) };
}

/** For each child with hours or fixed hours in the month, by name. */
export function statementsOf(books: StatementBooks, month: Month): Statement[] {
  const inMonth = countedEntries(books).filter(({ date }) => monthOf(date) === month);
  const byChild = groupBy(inMonth, ({ childId }) => childId);
  return byName(books.child)
    .map((child) => statementOf(child, month, byChild.get(child.id) ?? []))
    .filter(({ entries, lines }) => entries.length + lines.length > 0);
}

export type PaymentState = 'not-booked' | 'expected' | 'received';

// Each child's statement asks, so they are grouped once for each version of the records.
const byChildMonth = weakMapMemoize((incomes: readonly Income[]) =>
  groupBy(incomes, ({ fromHours }) => fromHours && `${fromHours.month} ${fromHours.childId}`),
);

const keysOf = weakMapMemoize(
  (findings: Books['acceptedFinding']) => new Set(findings.map(({ key }) => key)),
);

export function paymentStateOf(
  { child, month, amountCents }: Statement,
  books: StatementBooks,
): PaymentState {
  const incomes = byChildMonth(books.income).get(`${month} ${child.id}`) ?? [];
  const bookedCents = sumBy(
    incomes.flatMap(({ fromHours }) => fromHours?.entries ?? []),
    (line) => line.amountCents,
  );
  const restKey = unbookedKey({ child, month, amountCents: amountCents - bookedCents });
  const isRestPaid = keysOf(books.acceptedFinding).has(restKey);
  if (bookedCents < amountCents && !isRestPaid) return 'not-booked';
  return incomes.some(({ expected }) => expected) ? 'expected' : 'received';
}

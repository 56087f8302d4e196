import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aPayment } from '../bank/testing/bank-files';
import { addDays, daysBetween } from '../dates';
import { sortedBy } from '../lists';
import { type Booking, partiesResemble, partyKey, signedCentsOf } from '../money';
import { anExpense, anIncome } from '../money/testing/bookings';
import { arbitraryName, manyOf } from '../money/testing/names';
import { isAwaited, matchRows } from './matching';
import { type BankRow, bankRows } from './rows';

/** The table in docs/imports.md. A lower rank is served first. */
function rankOf(row: BankRow, booking: Booking): number | undefined {
  const isNamed = partiesResemble(partyKey(booking.counterparty), row.party);
  const [least, usual, most] = isAwaited(booking) ? [-45, 10, 100] : isNamed ? [-7, 0, 45] : [-4, 0, 5];
  const days = daysBetween(booking.date, row.date);
  if (signedCentsOf(booking) !== row.amountCents || days < least || days > most) return undefined;
  return (isNamed ? 0 : 1000) + Math.abs(days - usual);
}

function matchedPairByPair(rows: readonly BankRow[], bookings: readonly Booking[]): (Booking | undefined)[] {
  const pairs = rows
    .flatMap((row) => bookings.map((booking) => ({ row, booking, rank: rankOf(row, booking) })))
    .filter(({ rank }) => rank !== undefined);
  const matches = new Map<BankRow, Booking>();
  for (const { row, booking } of sortedBy(pairs, ({ rank = 0 }) => rank)) {
    if (!matches.has(row) && ![...matches.values()].includes(booking)) matches.set(row, booking);
  }
  return rows.map((row) => matches.get(row));
}

const name = arbitraryName.map((one) => one ?? '');
// Days at either side of each limit. No sum of incomes equals one of the amounts.
const day = fc
  .oneof(fc.nat(8), fc.constantFrom(10, 20, 45, 46, 100, 101))
  .map((days) => addDays('2026-03-01', days));
const cents = fc.constantFrom(249, 300);
const fields = fc.record({ date: day, amountCents: cents, counterparty: name });
const booking = fc.oneof(
  fields.map(anExpense),
  fields.map(anIncome),
  fields.map((income) => anIncome({ ...income, expected: true })),
);
const payment = fc
  .tuple(day, cents, fc.constantFrom(1, -1), name)
  .map(([date, amountCents, sign, counterparty]) => aPayment(date, sign * amountCents, counterparty));

test('rows get the bookings that ranking every pair would give them', () => {
  fc.assert(
    fc.property(manyOf(payment), manyOf(booking), (file, open) => {
      const rows = bankRows(file);
      const matches = matchRows(rows, open);
      expect(rows.map((row) => matches.get(row)?.bookings[0])).toEqual(matchedPairByPair(rows, open));
    }),
    { numRuns: 300 },
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, monthsBetween } from '../dates';
import { mayBeFrom } from '../hours';
import { aChild } from '../hours/testing/care-records';
import { type Booking, mayBeOnePayment } from '../money';
import { anExpense, anIncome } from '../money/testing/bookings';
import { arbitraryName, manyOf } from '../money/testing/names';
import type { Child } from '../records';
import { overlapOf } from './overlap';

const isCare = ({ kind, categoryId }: Booking) => kind === 'income' && categoryId !== 'allowance';

/** The rules in docs/imports.md. */
function overlapPairByPair(rows: Booking[], bookings: Booking[], children: Child[]) {
  const isSameCare = (row: Booking, one: Booking) => {
    const monthsLater = one.fromHours ? [0, 1] : one.bankRow && isCare(one) ? [-1, 0] : [];
    const isPayer = mayBeFrom(one.counterparty, row, children) || mayBeFrom(row.counterparty, one, children);
    return isCare(row) && isPayer && monthsLater.includes(monthsBetween(one.date, row.date));
  };
  const left = new Set(bookings);
  const take = (row: Booking, fits: (one: Booking) => boolean) => {
    const found = [...left].find(
      (one) => one.kind === row.kind && one.amountCents === row.amountCents && fits(one),
    );
    left.delete(found);
    return found;
  };
  const present = new Set(
    rows.filter((row) => take(row, (one) => one.date === row.date && mayBeOnePayment(row, one))),
  );
  const absent = rows.filter((row) => !present.has(row));
  const sameAmounts = absent.map((row) => {
    const monthsOff = (months: number) =>
      take(
        row,
        (one) =>
          monthsBetween(row.date, one.date) === months && (mayBeOnePayment(row, one) || isSameCare(row, one)),
      );
    return monthsOff(0) ?? monthsOff(-1) ?? monthsOff(1);
  });
  const originals = absent.map(
    (row, index) => sameAmounts[index] ?? [...left].find((one) => isSameCare(row, one)),
  );
  return { absent, originals };
}

const day = fc.constantFrom(0, 1, 4, 5, 9, 22, 40).map((days) => addDays('2026-02-27', days));
const fields = {
  date: day,
  amountCents: fc.constantFrom(249, 300),
  counterparty: arbitraryName,
  categoryId: fc.constantFrom('care', 'allowance', 'her-own'),
};
const bankRow = fc.option(fc.record({ date: day }), { nil: undefined, freq: 2 });
const fromHours = fc.option(fc.constant({}), { nil: undefined, freq: 2 });
const row = fc.oneof(fc.record(fields).map(anExpense), fc.record(fields).map(anIncome));
const booking = fc.oneof(
  fc.record({ ...fields, bankRow }).map(anExpense),
  fc.record({ ...fields, bankRow, fromHours }).map(anIncome),
);
const child = arbitraryName.map((bureau) => aChild({ bureau }));

test('rows get the bookings that trying every pair would give them', () => {
  fc.assert(
    fc.property(manyOf(row), manyOf(booking, 100), manyOf(child, 3), (rows, bookings, children) => {
      const { present, originals } = overlapOf(rows, bookings, children);
      const absent = rows.filter((one) => !present.has(one));
      expect({ absent, originals: absent.map((one) => originals.get(one)) }).toEqual(
        overlapPairByPair(rows, bookings, children),
      );
    }),
  );
});

test('an income without a name is found behind one of that day under another name', () => {
  const typed = anIncome({ date: '2026-03-10', counterparty: 'Hema' });
  const bookings = ['Hoek', undefined].map((counterparty) => anIncome({ date: '2026-03-11', counterparty }));
  expect(overlapOf([typed], bookings, []).originals.get(typed)).toBe(bookings[1]);
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { totalCents } from '../amounts';
import { payerOf } from '../children';
import { monthsBetween } from '../dates';
import { groupBy, sortedBy } from '../lists';
import { anIncome } from '../money/testing/bookings';
import { arbitraryName, manyOf } from '../money/testing/names';
import { type AnyRecord, acceptFinding, type Income } from '../records';
import { unbookedKey, unbookedMonths } from './income-from-hours';
import { hoursPaidFinder, looksPaid, mayBeFrom, possiblePayouts, possiblyPaidBy, settledBy } from './payouts';
import { aChild, anEntry, bookAll, booksWith } from './testing/care-records';

const emma = aChild({ bureau: 'Roodkapje' });
const noor = aChild({ id: 'noor', name: 'Noor', parentName: 'Jansen' });
const care = [emma, noor, anEntry('2026-03-02 08:00-12:00', emma), anEntry('2026-03-02 08:00-10:00', noor)];
const unbooked = (...more: AnyRecord[]) => unbookedMonths(booksWith(...care, ...more), 2026, '2026-05-01');
const payout = (fields: Partial<Income>) => anIncome({ date: '2026-04-10', amountCents: 3000, ...fields });

describe('a payout that she typed before booking the hours', () => {
  test.each<[Partial<Income>, string[]]>([
    [{ counterparty: 'GOB Roodkapje' }, ['Emma']],
    [{ counterparty: 'Stichting Derdengelden', date: '2026-03-31' }, ['Emma', 'Noor']],
    [{ amountCents: 700 }, []],
    [{ date: '2026-02-28' }, []],
    [{ date: '2026-05-01' }, []],
    [{ categoryId: 'allowance' }, []],
  ])('%j looks like the payment for %j', (fields, names) => {
    const books = booksWith(...care, payout(fields));
    expect(
      unbooked()
        .filter((month) => looksPaid(month, books))
        .map(({ child }) => child.name),
    ).toEqual(names);
  });

  test('hours that she calls paid are no longer offered, until more are added', () => {
    const accepted = unbooked().map((month) => acceptFinding(2026, unbookedKey(month)));
    expect(unbooked(...accepted)).toEqual([]);
    expect(unbooked(...accepted, anEntry('2026-03-09 08:00-09:00', emma))).toMatchObject([{ child: emma }]);
  });
});

describe('a payout that she types after booking the hours', () => {
  const made = bookAll(booksWith(...care));
  const settled = (fields: Partial<Income>, incomes = made) =>
    settledBy(payout(fields), booksWith(...care, ...incomes))
      .map(({ fromHours }) => fromHours.childId)
      .sort();

  test('settles one child’s month, or all of a month', () => {
    expect(settled({})).toEqual(['emma']);
    expect(settled({ amountCents: 4500 })).toEqual(['emma', 'noor']);
  });

  test('settles nothing of another amount, another payer, or that has come in already', () => {
    expect(settled({ amountCents: 3001 })).toEqual([]);
    expect(settled({ counterparty: 'Jansen' })).toEqual([]);
    expect(
      settled(
        {},
        made.map((income) => ({ ...income, expected: false })),
      ),
    ).toEqual([]);
  });
});

describe('among many payers', () => {
  const month = fc.constantFrom('2026-02', '2026-03', '2026-04');
  const amountCents = fc.integer({ min: 1, max: 6 });
  const children = fc.array(
    arbitraryName.map((bureau) => aChild({ bureau })),
    { maxLength: 4 },
  );
  const payouts = manyOf(
    fc
      .record({
        date: month.map((one) => `${one}-10`),
        amountCents: fc.integer({ min: 1, max: 12 }),
        counterparty: arbitraryName,
        categoryId: fc.constantFrom('care', 'care', 'allowance'),
      })
      .map(anIncome),
  );

  test('hours get the payouts that trying each would give them', () => {
    const hours = fc.record({
      child: arbitraryName.map((bureau) => aChild({ bureau })),
      month,
      amountCents: amountCents.map((cents) => cents * 7),
    });
    fc.assert(
      fc.property(fc.array(hours), payouts, children, (months, income, child) => {
        const books = { child, income };
        const tried = months.map((one) =>
          income.filter(
            (paid) =>
              paid.categoryId === 'care' &&
              [0, 1].includes(monthsBetween(one.month, paid.date)) &&
              mayBeFrom(payerOf(one.child), paid, child),
          ),
        );
        expect(possiblePayouts(months, books)).toEqual(income.filter((paid) => tried.flat().includes(paid)));
        expect(months.map((one) => looksPaid(one, books))).toEqual(
          months.map((one, index) => 2 * totalCents(tried[index]) >= one.amountCents),
        );
      }),
    );
  });

  test('a payout is for the incomes that adding up each child, payer and month would give', () => {
    const fromHours = month.map((one) => ({ childId: 'emma', month: one, entries: [] }));
    const made = fc.record({ amountCents, fromHours, counterparty: arbitraryName, expected: fc.boolean() });
    fc.assert(
      fc.property(manyOf(made.map(anIncome), 12), payouts, children, (income, typed, child) => {
        const books = { child, income };
        const addedUp = (paid: Income) => {
          const possible = sortedBy(possiblyPaidBy(paid, books), (one) => one.fromHours.month);
          return [...groupBy(possible, (one) => one.fromHours.month).values()]
            .flatMap((all) => [
              ...all.map((one) => [one]),
              ...groupBy(all, (one) => one.counterparty).values(),
              all,
            ])
            .find((incomes) => totalCents(incomes) === paid.amountCents);
        };
        expect(typed.map(hoursPaidFinder(books))).toEqual(typed.map((paid) => addedUp(paid) ?? []));
      }),
    );
  });
});

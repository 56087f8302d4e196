import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumBy } from '../amounts';
import { type Books, booksOf, recordSchemas } from '../records';
import { countedIncomes, findDoubleBookings, findOverlaps } from './double-counting';
import { unbookedMonths } from './income-from-hours';
import { invoicedIncomeIds } from './locks';
import { aChild, aContract, anEntry, bookAll, booksWith } from './testing/care-records';

const emma = aChild({ parentName: 'Sanne', bureau: 'Roodkapje' });
const march = ['02', '09', '16', '23'].map((day) => anEntry(`2026-03-${day} 08:00-13:30`));
const countedCents = (books: Books): number => sumBy(countedIncomes(books), (it) => it.amountCents);

describe('income from hours', () => {
  test('is one expected income for a child and a month, which locks its entries', () => {
    const incomes = bookAll(booksWith(emma, ...march));
    expect(incomes).toMatchObject([
      {
        amountCents: 16_500,
        date: '2026-03-23',
        expected: true,
        counterparty: 'Roodkapje',
        description: 'Opvang maart 2026, Emma',
      },
    ]);
    expect(recordSchemas.income.safeParse(incomes[0]).error).toBeUndefined();
    expect([...invoicedIncomeIds(incomes).keys()]).toEqual(march.map(({ id }) => id));
    expect(bookAll(booksWith(emma, ...march, ...incomes))).toEqual([]);
  });

  test('takes hours that were added later as a second income', () => {
    const first = bookAll(booksWith(emma, ...march));
    const late = anEntry('2026-03-30 08:00-10:00');
    const [second] = bookAll(booksWith(emma, ...march, late, ...first));
    expect(second?.amountCents).toBe(1500);
    expect(second?.id).not.toBe(first[0]?.id);
  });

  test('has nothing to book for unpaid absences', () => {
    expect(bookAll(booksWith(emma, anEntry('2026-03-02 08:00-12:00', emma, { absence: 'sick' })))).toEqual(
      [],
    );
  });
});

describe('fixed monthly hours', () => {
  const fixed = aChild({
    startDate: '2026-04-16',
    endDate: '2026-06-30',
    rateChanges: [{ from: '2026-06-01', rateCents: 800 }],
    contracts: [aContract({ fixedMonthlyMinutes: 6000 })],
  });
  const dueOn = (today: string, books: Books): unknown =>
    unbookedMonths(books, 2026, today).map(({ month, amountCents }) => [month, amountCents]);

  test('are due for each month in care that has begun, a part of a month by its days', () => {
    expect(dueOn('2026-05-01', booksWith(fixed))).toEqual([
      ['2026-04', 37_500],
      ['2026-05', 75_000],
    ]);
    expect(dueOn('2026-12-01', booksWith(fixed))).toEqual([
      ['2026-04', 37_500],
      ['2026-05', 75_000],
      ['2026-06', 80_000],
    ]);
  });

  test('are booked once, whatever hours are entered before or after', () => {
    const pricedByTheHour = anEntry('2026-05-04 08:00-17:00');
    const incomes = bookAll(booksWith(fixed, pricedByTheHour));
    expect(incomes.map(({ amountCents }) => amountCents)).toEqual([37_500, 75_000, 80_000]);
    expect(
      bookAll(booksWith(fixed, pricedByTheHour, anEntry('2026-05-05 08:00-17:00', fixed), ...incomes)),
    ).toEqual([]);
  });
});

describe('two offline phones', () => {
  test('make the very same income of the same hours', () => {
    expect(bookAll(booksWith(emma, ...[...march].reverse()))).toEqual(bookAll(booksWith(emma, ...march)));
  });

  test('that each typed the same morning and booked it count it once', () => {
    const one = anEntry('2026-03-02 08:00-13:30', emma, { id: 'one' });
    const other = { ...one, id: 'other' };
    expect(findOverlaps(booksWith(other, one))).toEqual([{ kept: one, extra: other }]);
    expect(bookAll(booksWith(emma, one, other))).toMatchObject([{ amountCents: 4125 }]);

    const books = booksWith(
      emma,
      one,
      other,
      ...bookAll(booksWith(emma, one)),
      ...bookAll(booksWith(emma, other)),
    );
    expect(findDoubleBookings(books.income)).toMatchObject([{ doubleCents: 4125 }]);
    expect(countedCents(books)).toBe(4125);
    expect(countedCents({ ...books, hourEntry: [one] }), 'also after one of the entries is deleted').toBe(
      4125,
    );
  });

  test('keep the income that was received whole', () => {
    const received = bookAll(booksWith(emma, ...march.slice(1))).map((it) => ({
      ...it,
      id: 'z',
      expected: false,
    }));
    const books = booksWith(emma, ...march, ...bookAll(booksWith(emma, ...march)), ...received);
    expect(countedIncomes(books).map(({ amountCents }) => amountCents)).toEqual([4125, 12_375]);
  });

  test('count each entry once, whichever they had seen and in whatever order the records arrive', () => {
    fc.assert(
      fc.property(fc.array(fc.subarray(march), { maxLength: 4 }), (seenPerPhone) => {
        const incomes = new Map(
          seenPerPhone.flatMap((seen) => bookAll(booksWith(emma, ...seen))).map((it) => [it.id, it]),
        );
        const records = [emma, ...march, ...incomes.values()];
        expect(countedCents(booksOf(records))).toBe(new Set(seenPerPhone.flat()).size * 4125);
        expect(findDoubleBookings(booksOf([...records].reverse()).income)).toEqual(
          findDoubleBookings(booksOf(records).income),
        );
      }),
    );
  });
});

import { describe, expect, test } from 'vitest';
import { anIncome } from '../money/testing/bookings';
import { type AnyRecord, acceptFinding, type Income } from '../records';
import { unbookedKey, unbookedMonths } from './income-from-hours';
import { looksPaid, settledBy } from './payouts';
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

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumBy } from '../amounts';
import { anExpense } from '../money/testing/bookings';
import type { Expense } from '../records';
import { chooseDeduction, tableFor } from '../tax';
import { aSituation, reportOf } from '../year-report/testing/reports';
import { type AssetExpense, depreciationPlan } from './depreciation';

function anAsset(
  euros: number,
  asset: Partial<AssetExpense['asset']> = {},
  fields: Partial<Expense> = {},
): AssetExpense {
  const expense = anExpense({ date: '2026-04-15', amountCents: Math.round(euros * 100), ...fields });
  return { ...expense, asset: { yearsOfUse: 5, residualCents: 0, ...asset } };
}

const planOf = (expense: AssetExpense) => depreciationPlan({ expense, deductiblePct: 100 }, tableFor(2026));
const yearly = (expense: AssetExpense) =>
  planOf(expense).map(({ depreciationCents }) => depreciationCents / 100);

describe('depreciation', () => {
  test('the first year counts by months of use', () => {
    expect(yearly(anAsset(3000, { residualCents: 60_000 }))).toEqual([360, 480, 480, 480, 480, 120]);
  });

  test('it is at most 20% of the cost a year, however short the life', () => {
    expect(yearly(anAsset(1000, { yearsOfUse: 2, residualCents: 30_000 }, { date: '2026-01-01' }))).toEqual([
      200, 200, 200, 100,
    ]);
  });

  test('only the business share is written off', () => {
    expect(yearly(anAsset(2000, {}, { businessSharePct: 50 }))[1]).toBe(200);
  });

  test('selling early books the proceeds against the book value', () => {
    const sold = anAsset(3000, { disposal: { date: '2027-06-30', proceedsCents: 150_000 } });
    expect(reportOf([sold], { year: 2027 }).totals).toMatchObject({
      depreciationCents: 30_000,
      disposalResultCents: -75_000,
      profitCents: -105_000,
    });
    expect(reportOf([sold]).totals).toMatchObject({
      depreciationCents: 45_000,
      disposalResultCents: 0,
      costsCents: 0,
    });
    expect(reportOf([sold], { year: 2028 }).assets).toEqual([]);
  });

  test('a purchase under €450 is an ordinary cost, and one that is not deductible counts for nothing', () => {
    expect(reportOf([anAsset(449.99)]).totals).toMatchObject({ costsCents: 44_999, depreciationCents: 0 });
    expect(reportOf([anAsset(900, {}, { categoryId: 'furniture' })]).totals.profitCents).toBe(0);
  });

  test('the years add up to the cost less the residual value, each opening as the last one closed', () => {
    const between = (min: number, max: number) => fc.integer({ min, max });
    fc.assert(
      fc.property(
        between(45_000, 9_000_000),
        between(0, 45_000),
        between(1, 50),
        between(1, 9),
        (cents, residualCents, yearsOfUse, month) => {
          const plan = planOf(
            anAsset(cents / 100, { yearsOfUse, residualCents }, { date: `2026-0${month}-10` }),
          );
          expect(sumBy(plan, (year) => year.depreciationCents)).toBe(cents - residualCents);
          expect(plan.slice(1).map((year) => year.openingCents)).toEqual(
            plan.slice(0, -1).map((year) => year.closingCents),
          );
        },
      ),
    );
  });
});

describe('the investment allowance', () => {
  const entrepreneur = aSituation(2026, { status: 'entrepreneur' });

  test.each([
    [2900, 0],
    [2901, 812.28],
    [80_000, 20_072],
    [142_746, 19_316],
    [400_000, 0],
  ])('on €%d it is €%d', (invested, allowance) => {
    expect(reportOf([entrepreneur, anAsset(invested)]).totals.investmentAllowanceCents).toBe(
      Math.round(allowance * 100),
    );
  });

  test('it adds up the year’s purchases, but not a car, an older asset or a small one', () => {
    const others = [
      anAsset(9000, { isCarOrHome: true }),
      anAsset(9000, {}, { date: '2025-12-31' }),
      anAsset(400),
    ];
    expect(
      reportOf([entrepreneur, anAsset(2000), anAsset(1000), ...others]).totals.investmentAllowanceCents,
    ).toBe(84_000);
  });

  test('other work gets none, and she can switch it off', () => {
    expect(reportOf([anAsset(5000)]).investmentAllowance).toBeUndefined();
    expect(
      reportOf([entrepreneur, anAsset(5000), chooseDeduction(2026, 'KIA', false)]).investmentAllowance,
    ).toMatchObject({ enabled: false, amountCents: 0 });
  });
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumBy } from '../amounts';
import { monthsOf } from '../dates';
import { aChild, anEntry } from '../hours/testing/care-records';
import { makeTrip } from '../mileage';
import { anExpense, anIncome } from '../money/testing/bookings';
import { type AnyRecord, type ReserveEntry, recordSchemas } from '../records';
import {
  deductionSteps,
  fullYearProfitCents,
  keptOfNextHundredCents,
  keptPerHourCents,
  profitSteps,
  reserveCourse,
  taxSteps,
  wantsLastYear,
} from '.';
import { arbitraryRecords } from './testing/arbitrary-books';
import { aSituation, FULL_TIME, reportOf } from './testing/reports';

const fullTime = aSituation(2026, FULL_TIME);
const earned = (month: string, amountCents: number) => anIncome({ date: `2026-${month}-15`, amountCents });
const firstQuarter = [fullTime, earned('01', 333_333), earned('02', 333_333), earned('03', 333_334)];
const ownFigure = (profitCents: number): AnyRecord => ({
  id: 'own',
  kind: 'expectedProfit',
  year: 2026,
  profitCents,
});

function moved(
  type: ReserveEntry['type'],
  amountCents: number,
  fields: Partial<ReserveEntry> = {},
): ReserveEntry {
  return {
    id: `${type}-${amountCents}`,
    kind: 'reserveEntry',
    year: 2026,
    movedOn: '2026-02-01',
    type,
    amountCents,
    ...fields,
  };
}

test('empty books give zero everywhere', () => {
  const { isEmpty, totals, tax, reserve } = reportOf([aChild()]);
  expect(isEmpty).toBe(true);
  expect(new Set([...Object.values(totals), tax.extraCents, reserve.recommendedCents])).toEqual(new Set([0]));
});

test('a cost counts for its business share and its category, and only in its own year', () => {
  const report = reportOf([
    earned('05', 100_000),
    anExpense({ amountCents: 10_000, businessSharePct: 50 }),
    anExpense({ amountCents: 10_000, categoryId: 'entertaining' }),
    anExpense({ amountCents: 10_000, categoryId: 'housing' }),
    anExpense({ amountCents: 10_000, date: '2027-01-01' }),
    makeTrip('trip', { date: '2026-12-31', from: 'a', to: 'b', purpose: '', km: 12.5, returnTrip: true }, 23),
  ]);
  expect(report.totals).toMatchObject({
    spentCents: 30_000,
    costsCents: 13_000,
    mileageCents: 575,
    km: 25,
    profitCents: 86_425,
  });
});

test('hours that two devices both booked count once', () => {
  const fromHours = { childId: 'emma', month: '2026-03', entries: [{ id: 'entry', amountCents: 16_500 }] };
  expect(reportOf([anIncome({ fromHours }), anIncome({ fromHours })]).totals.incomeCents).toBe(16_500);
});

describe('the forecast', () => {
  test.each(['2026-03-31', '2026-04-01'])('an even €40,000 advises €1,464.60 on %s', (today) => {
    const { projection, reserve } = reportOf(firstQuarter, { today });
    expect(projection).toEqual({
      profitCents: 4_000_000,
      source: { type: 'months', firstMonthNumber: 1, monthCount: 3 },
    });
    expect(reserve).toMatchObject({
      recommendedCents: 146_460,
      yearTargetCents: 585_840,
      monthlyCents: 48_820,
    });
  });

  test('a month under way adds to the share but not to the pace', () => {
    const { projection, reserve } = reportOf([...firstQuarter, earned('04', 100_000)], {
      today: '2026-04-16',
    });
    expect([projection.profitCents, reserve.targetCents]).toEqual([4_000_000, 161_106]);
  });

  test('a month whose hours are not yet income does not drag the pace down', () => {
    const april = [aChild(), anEntry('2026-04-07 08:00-17:00')];
    expect(reportOf([...firstQuarter, ...april], { today: '2026-05-02' }).projection.profitCents).toBe(
      4_000_000,
    );
    expect(reportOf(firstQuarter, { today: '2026-05-02' }).projection.profitCents).toBe(3_000_000);
  });

  test('nor does one in which only a small extra is booked', () => {
    const april = [aChild(), anEntry('2026-04-07 08:00-17:00'), earned('04', 500)];
    expect(reportOf([...firstQuarter, ...april], { today: '2026-05-02' }).projection.profitCents).toBe(
      4_000_000,
    );
  });

  test('nor do several such months', () => {
    const hours = [aChild(), anEntry('2026-04-07 08:00-17:00'), anEntry('2026-05-07 08:00-17:00')];
    expect(reportOf([...firstQuarter, ...hours], { today: '2026-06-02' }).projection.profitCents).toBe(
      4_000_000,
    );
  });

  const autumn = ['08', '09', '10', '11'].map((month) => earned(month, 200_000));
  const bike = anExpense({
    date: '2026-01-10',
    amountCents: 400_000,
    asset: { yearsOfUse: 5, residualCents: 0 },
  });

  test.each<[string, AnyRecord[], number | undefined]>([
    ['a start in August', [...autumn, earned('12', 200_000)], 2_400_000],
    ['December’s hours not booked yet', [...autumn, aChild(), anEntry('2026-12-07 08:00-17:00')], 2_400_000],
    [
      'start-up costs and an asset',
      [fullTime, bike, anExpense(), ...autumn, earned('12', 200_000)],
      2_400_000,
    ],
    [
      'its total entered on one day',
      [earned('12', 2_000_000), anExpense({ amountCents: 100_000 })],
      1_900_000,
    ],
    ['only costs', [anExpense()], undefined],
  ])('next January rests on twelve months of a year with %s', (_, records, profitCents) => {
    expect(fullYearProfitCents(reportOf(records))).toBe(profitCents);
  });

  test('last year’s pace gets this year’s depreciation, and no second investment allowance', () => {
    const input = { year: 2027, today: '2027-01-06', lastYearProfitCents: 2_400_000 };
    expect(reportOf([fullTime, bike], input).projection.profitCents).toBe(2_320_000);
  });

  test('on 6 January it rests on her own figure, else on last year, else on what is booked', () => {
    const records = [fullTime, anIncome({ date: '2026-01-05', amountCents: 40_000 })];
    const input = { today: '2026-01-06', lastYearProfitCents: 4_000_000 };
    expect(reportOf([...records, ownFigure(2_000_000)], input).projection.profitCents).toBe(2_000_000);
    expect(reportOf(records, input).reserve.recommendedCents).toBe(5858);
    const alone = reportOf(records, { today: '2026-01-06' });
    expect(alone.projection).toEqual({ profitCents: 40_000, source: { type: 'booked' } });
    expect([wantsLastYear(alone), wantsLastYear(reportOf(records))]).toEqual([true, false]);
  });

  test('after a start in August five months count, and earlier start-up costs count once', () => {
    const records = [
      anExpense({ date: '2026-06-01', amountCents: 50_000 }),
      earned('08', 200_000),
      earned('09', 300_000),
    ];
    expect(reportOf(records, { today: '2026-10-05' }).projection.profitCents).toBe(1_200_000);
  });

  test('depreciation and the investment allowance are taken once, after scaling', () => {
    expect(reportOf([...firstQuarter, bike], { today: '2026-03-31' }).projection.profitCents).toBe(
      4_000_000 - 80_000 - 112_000,
    );
  });

  test('with a large purchase, a quarter of the year still asks for a quarter of its tax', () => {
    const report = reportOf([...firstQuarter, bike], { today: '2026-03-31' });
    const { targetCents, yearTargetCents, monthlyCents } = report.reserve;
    expect([targetCents, yearTargetCents, monthlyCents]).toEqual([125_827, 503_306, 41_942]);
    // €40,000 less €800 of depreciation and €4,575.51 of tax, for 2,000 hours.
    expect(keptPerHourCents(report, 500 * 60)).toBe(1731);
  });

  test('the first income of January asks for its share, although it is less than the year’s depreciation', () => {
    const records = [fullTime, bike, anIncome({ date: '2027-01-05', amountCents: 40_000 })];
    const input = { year: 2027, today: '2027-01-06', lastYearProfitCents: 4_000_000 };
    const { totals, reserve } = reportOf(records, input);
    expect(totals.profitCents).toBe(-40_000);
    expect(reserve.targetCents).toBeGreaterThan(0);
    expect(reserve.targetCents).toBe(Math.round(reserve.yearTargetCents / 100));
  });

  test('her own figure cannot go below what is booked, and a past year ignores it', () => {
    expect(reportOf([...firstQuarter, ownFigure(5)], { today: '2026-04-01' }).projection.profitCents).toBe(
      1_000_000,
    );
    expect(reportOf([...firstQuarter, ownFigure(9_000_000)]).projection).toEqual({
      profitCents: 1_000_000,
      source: { type: 'actual' },
    });
  });

  test('a loss asks for no reserve', () => {
    const records = [earned('01', 10_000), anExpense({ date: '2026-01-20', amountCents: 40_000 })];
    expect(reportOf(records, { today: '2026-03-01' }).reserve).toMatchObject({
      recommendedCents: 0,
      monthlyCents: 0,
    });
  });

  test('what she keeps of the next €100, and per hour', () => {
    const report = reportOf(firstQuarter, { today: '2026-03-31' });
    // €87.30 more is taxable at 35.75 + 6.398 + 4.85%, and the labour credit rises by €1.95.
    expect(keptOfNextHundredCents(report)).toBeCloseTo(6092, -1);
    expect(keptPerHourCents(report, 500 * 60)).toBe(1734);
    expect(keptPerHourCents(report, 0)).toBeUndefined();
  });
});

describe('the reserve ledger', () => {
  const ledger = [
    moved('set-aside', 100_000),
    moved('taken-out', 30_000, { movedOn: '2026-03-01' }),
    moved('prepaid-income-tax', 20_000, { movedOn: '2026-03-01' }),
    moved('prepaid-zvw', 10_000, { movedOn: '2026-03-01' }),
    moved('set-aside', 999, { year: 2025 }),
  ];
  const report = reportOf([...firstQuarter, ...ledger], { today: '2026-03-31' });

  test('it lowers the advice and is never a cost', () => {
    expect(report.reserve).toMatchObject({
      reservedCents: 70_000,
      prepaidCents: 30_000,
      recommendedCents: 46_460,
    });
    expect(report.totals.profitCents).toBe(1_000_000);
  });

  test('the course runs through today’s target to the year’s', () => {
    const course = reserveCourse(report);
    expect([0, 2, 3, 11].map((index) => course[index]?.neededCents)).toEqual([
      48_820, 146_460, 195_280, 585_840,
    ]);
    expect(course.slice(0, 4).map(({ coveredCents }) => coveredCents)).toEqual([
      0,
      100_000,
      100_000,
      undefined,
    ]);
  });
});

describe('for any books', () => {
  const today = fc.constantFrom('2025-12-01', '2026-01-06', '2026-07-31', '2026-10-12', '2027-03-01');

  test('the order of entry changes nothing', () => {
    const shuffled = arbitraryRecords.chain((records) =>
      fc.tuple(fc.constant(records), fc.shuffledSubarray(records, { minLength: records.length })),
    );
    fc.assert(
      fc.property(shuffled, today, ([records, reordered], today) => {
        expect(reportOf(reordered, { today })).toEqual(reportOf(records, { today }));
      }),
    );
  });

  test('months, categories and children add up to the totals', () => {
    fc.assert(
      fc.property(arbitraryRecords, (records) => {
        for (const record of records) recordSchemas[record.kind].parse(record);
        const { totals, months, incomeCategories, expenseCategories, children } = reportOf(records);
        expect(months.map(({ month }) => month)).toEqual(monthsOf(2026));
        for (const figure of [
          'incomeCents',
          'spentCents',
          'costsCents',
          'mileageCents',
          'careMinutes',
        ] as const) {
          expect(sumBy(months, (month) => month[figure])).toBe(totals[figure]);
        }
        expect(sumBy(incomeCategories, (row) => row.countedCents)).toBe(totals.incomeCents);
        expect(sumBy(expenseCategories, (row) => row.countedCents)).toBe(totals.costsCents);
        expect(sumBy(children, (row) => row.careMinutes)).toBe(totals.careMinutes);
      }),
    );
  });

  test('each total in the working is the sum of the lines above it', () => {
    fc.assert(
      fc.property(arbitraryRecords, (records) => {
        const report = reportOf(records);
        for (const steps of [
          [...profitSteps(report, 'nl'), ...deductionSteps(report.tax, 'nl')],
          taxSteps(report.tax, 'nl'),
        ]) {
          let sum = 0;
          for (const { isTotal, cents } of steps) {
            if (isTotal) expect(cents).toBe(sum);
            else sum += cents;
          }
        }
      }),
    );
  });

  test('the advice lies between nothing and the year’s target', () => {
    fc.assert(
      fc.property(arbitraryRecords, today, (records, today) => {
        const report = reportOf(records, { today });
        const { recommendedCents, monthlyCents, yearTargetCents } = report.reserve;
        expect(report.projection.profitCents).toBeGreaterThanOrEqual(report.totals.profitCents);
        for (const cents of [
          recommendedCents,
          monthlyCents,
          ...reserveCourse(report).map((month) => month.neededCents),
        ]) {
          expect(cents).toBeGreaterThanOrEqual(0);
          expect(cents).toBeLessThanOrEqual(yearTargetCents);
        }
      }),
    );
  });
});

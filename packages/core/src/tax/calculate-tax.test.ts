import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { calculateTax, type TaxCalculation } from './calculate-tax';
import { type Circumstances, SAFE_CIRCUMSTANCES } from './situation';
import { taxTableSchema } from './table';
import { tableFor } from './table-for';

const FULL_TIME = { status: 'entrepreneur', meetsHoursCriterion: true } as const;

function taxOn(euros: number, situation: Partial<Circumstances> = {}, off: string[] = []): TaxCalculation {
  const basis = {
    table: tableFor(2026),
    situation: { ...SAFE_CIRCUMSTANCES, ...situation },
    switchedOff: new Set(off),
  };
  return calculateTax(euros * 100, basis);
}

const deducted = ({ deductions }: TaxCalculation) =>
  Object.fromEntries(deductions.map((line) => [line.code, line.amountCents]));

test('a full-time entrepreneur with €40,000 in 2026, step by step', () => {
  const tax = taxOn(40_000, FULL_TIME);
  expect(deducted(tax)).toEqual({ SELF: 120_000, SME: 492_760 });
  expect(tax).toMatchObject({
    taxableIncomeCents: 3_387_240,
    taxBeforeCreditsCents: 1_210_938,
    generalCreditCents: 285_035,
    labourCreditCents: 557_602,
    incomeTaxCents: 368_301,
    zvwCents: 164_281,
    extraCents: 532_582,
  });
});

test.each([
  ['only Zvw on a modest profit', 28_000, FULL_TIME, 1135],
  ['the combination credit', 40_000, { ...FULL_TIME, combinationCredit: true }, 2294],
  ['other work alone', 12_000, {}, 750],
  ['other work beside a job', 10_000, { wagesCents: 3_500_000 }, 4616],
])('what the childminding adds: %s', (_, euros, situation, extraEuros) => {
  expect(Math.round(taxOn(euros, situation).extraCents / 100)).toBe(extraEuros);
});

describe('deductions', () => {
  test('other work gets none, whatever her other answers', () => {
    expect(deducted(taxOn(30_000, { meetsHoursCriterion: true, isStarter: true }))).toEqual({});
  });

  test('without the hours criterion only the exemption is listed, also for a starter', () => {
    expect(deducted(taxOn(30_000, { status: 'entrepreneur', isStarter: true }))).toEqual({ SME: 381_000 });
  });

  test('one that is switched off stays listed, and the next is taken from what is left', () => {
    expect(deducted(taxOn(30_000, FULL_TIME, ['SELF']))).toEqual({ SELF: 0, SME: 381_000 });
  });

  test('the self-employed deduction stops at the profit', () => {
    expect(deducted(taxOn(500, FULL_TIME))).toEqual({ SELF: 50_000, SME: 0 });
    expect(deducted(taxOn(-1000, FULL_TIME))).toEqual({ SELF: 0, SME: -12_700 });
  });

  test('a starter can deduct more than her profit, and the loss lowers the tax on her wages', () => {
    const tax = taxOn(1000, { ...FULL_TIME, isStarter: true, wagesCents: 3_000_000 });
    expect(deducted(tax)).toEqual({ SELF: 120_000, STARTER: 212_300, SME: -29_502 });
    expect(tax.taxableIncomeCents).toBe(2_797_202);
    expect(tax.withoutChildmindingCents).toBe(taxOn(0, { wagesCents: 3_000_000 }).totalCents);
    expect(tax.extraCents).toBeLessThan(0);
  });

  test('the fixed amounts are halved at AOW age', () => {
    expect(deducted(taxOn(20_000, { ...FULL_TIME, isStarter: true, aowAge: true }))).toMatchObject({
      SELF: 60_000,
      STARTER: 106_150,
    });
  });

  test('they save no tax at the top rate', () => {
    // 13,900.67 + 14,852.35 + 49.5% × 25,286.40 in the brackets, and 11.94% × 16,287.60 taken back.
    expect(taxOn(120_000, FULL_TIME).taxBeforeCreditsCents).toBe(1_390_067 + 1_485_235 + 1_251_677 + 194_474);
  });
});

test('a pension is taxed like wages and fills the Zvw ceiling, but earns no labour credit', () => {
  const pensioner = taxOn(10_000, { pensionCents: 7_500_000 });
  expect(pensioner.taxableIncomeCents).toBe(8_500_000);
  expect(pensioner.zvwCents).toBe(21_384);
  expect(pensioner.labourCreditCents).toBe(83_240);
});

test('a table of only brackets and deductions gives their plain result', () => {
  const table = taxTableSchema.parse({
    year: 2025,
    version: '1',
    brackets: [
      { upToCents: 3_800_000, ratePct: 36 },
      { upToCents: null, ratePct: 49.5 },
    ],
    deductions: [{ code: 'SELF', amountCents: 250_000, requiresHoursCriterion: true, starterOnly: false }],
    mileageRateCents: 23,
  });
  const extraOn = (cents: number, meetsHoursCriterion: boolean) =>
    calculateTax(cents, { table, situation: { ...SAFE_CIRCUMSTANCES, meetsHoursCriterion } }).extraCents;
  expect(extraOn(2_800_000, true)).toBe(918_000);
  expect(extraOn(2_800_000, false)).toBe(1_008_000);
  expect(extraOn(5_000_000, true)).toBe(1_368_000 + 470_250);
  expect(extraOn(100_000, true)).toBe(0);
});

test('every amount is whole cents, and more profit never leaves her with less', () => {
  const situation = fc.record({
    status: fc.constantFrom('entrepreneur', 'other-work'),
    meetsHoursCriterion: fc.boolean(),
    isStarter: fc.boolean(),
    wagesCents: fc.nat(9_000_000),
    pensionCents: fc.nat(3_000_000),
    aowAge: fc.boolean(),
    combinationCredit: fc.boolean(),
  });
  const profit = fc.integer({ min: -2_000_000, max: 15_000_000 });
  fc.assert(
    fc.property(fc.integer({ min: 2023, max: 2027 }), situation, profit, (year, situation, cents) => {
      const basis = { table: tableFor(year), situation };
      const { deductions: _, ...amounts } = calculateTax(cents, basis);
      expect(Object.values(amounts).every(Number.isInteger)).toBe(true);
      expect(calculateTax(cents + 10_000, basis).extraCents - amounts.extraCents).toBeLessThan(10_000);
    }),
  );
});

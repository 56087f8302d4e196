import { existsSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { inspectTax } from './inspect-tax';

const EXAMPLES = new URL('../../../../../shared/tax/worked-examples.json', import.meta.url);
const FULL_TIME = { year: 2026, status: 'entrepreneur', meetsHoursCriterion: true };

function inspect(input: object) {
  const result = inspectTax({ cases: [{ input: { ...FULL_TIME, ...input } }] });
  return result.ok ? result.value[0] : result.problem;
}

test.skipIf(!existsSync(EXAMPLES))('the published worked examples pass (needs ../shared)', () => {
  const file = JSON.parse(readFileSync(EXAMPLES, 'utf8'));
  const result = inspectTax(file);
  if (!result.ok) throw new Error(result.problem);
  expect(result.value.length).toBeGreaterThan(0);
  for (const [index, { id, expected, toleranceCents }] of file.cases.entries()) {
    for (const [field, cents] of Object.entries<number>(expected)) {
      expect(Math.abs(Number(result.value[index]?.[field]) - cents), `${id} ${field}`).toBeLessThanOrEqual(
        toleranceCents,
      );
    }
  }
});

test.each([
  ['an even €40,000 at the end of March', [333_333, 333_333, 333_334], 0, [4_000_000, 146_460]],
  ['less what she reserved', [333_333, 333_333, 333_334], 100_000, [4_000_000, 46_460]],
  ['never below zero', [333_333, 333_333, 333_334], 900_000, [4_000_000, 0]],
  ['a start in August', [0, 0, 0, 0, 0, 0, 0, 800_000], 0, [4_000_000, 117_168]],
  ['a loss', [-50_000, 10_000], 0, [-40_000, 0]],
  ['no month yet', [], 0, [0, 0]],
])(
  'the reserve: %s',
  (_, completedMonthsCents, reservedCents, [projectedProfitCents, recommendedReserveCents]) => {
    expect(inspect({ completedMonthsCents, reservedCents })).toMatchObject({
      projectedProfitCents,
      recommendedReserveCents,
    });
  },
);

test.each([
  [{ profitCents: 1, year: 1999 }, /^cases\[0\]\.input\.year: no tax table for 1999/],
  [{ profitCents: 1.5 }, /^cases\[0\]\.input\.profitCents: /],
  [{ profitCents: 1, wageCents: 5 }, /wageCents/],
  [{}, /either profitCents or completedMonthsCents/],
  [{ completedMonthsCents: Array(13).fill(1) }, /completedMonthsCents/],
])('a refusal names the field: %j', (input, reason) => {
  expect(inspect(input)).toMatch(reason);
});

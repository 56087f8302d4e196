import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { taxTableSchema } from './table';
import { tableFor, tableStanding } from './table-for';
import { BUNDLED_TABLES } from './tables';

test('every data file is bundled, and holds nothing that the schema would drop', () => {
  const files = readdirSync(new URL('tables', import.meta.url)).filter((name) => name.endsWith('.json'));
  expect(BUNDLED_TABLES.map(({ year }) => `${year}.json`)).toEqual(files.sort());
  for (const table of BUNDLED_TABLES) expect(taxTableSchema.parse(table)).toEqual(table);
});

test('brackets that are out of order or have no top are refused', () => {
  const accepts = (...limits: (number | null)[]) =>
    taxTableSchema.safeParse({
      ...tableFor(2026),
      brackets: limits.map((upToCents) => ({ upToCents, ratePct: 30 })),
    }).success;
  expect([accepts(100, null), accepts(200, 100, null), accepts(100), accepts(null, null), accepts()]).toEqual(
    [true, false, false, false, false],
  );
});

test('a year without a table assumes the latest one', () => {
  expect(tableFor(2099)).toBe(BUNDLED_TABLES.at(-1));
  expect(tableStanding(tableFor(2099), 2099)).toBe('assumed');
  expect(tableStanding(tableFor(2026), 2026)).toBe('enacted');
  expect(tableStanding({ ...tableFor(2026), provisional: true }, 2026)).toBe('provisional');
});

test('a fetched table replaces the bundled one, unless that has a higher version', () => {
  const fetched = { ...tableFor(2026), mileageRateCents: 30 };
  expect(tableFor(2026, [fetched])).toBe(fetched);
  expect(tableFor(2026, [{ ...fetched, version: '0' }])).toBe(tableFor(2026));
  expect(tableFor(2099, [{ ...fetched, year: 2098 }]).year).toBe(2098);
});

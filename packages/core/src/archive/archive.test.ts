import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { anExpense } from '../money/testing/bookings';
import { aProfile } from '../profile/testing/profiles';
import type { AnyRecord, Change, WriteResult } from '../records';
import { accept, type Result, refuse } from '../result';
import { arbitraryRecords } from '../year-report/testing/arbitrary-books';
import { aSituation, reportOf } from '../year-report/testing/reports';
import { fileOf, zipOf } from '../zip/testing/in-memory';
import { archivedYears, recordsEntry, restoreArchive } from '.';
import { ARCHIVE_VERSION, type Archive, openArchive } from './archive-format';

const fixture = (version: number): Uint8Array =>
  readFileSync(new URL(`fixtures/version-${version}.zip`, import.meta.url));

async function opened(zip: Uint8Array): Promise<Archive> {
  const archive = await openArchive(fileOf(zip));
  if (!archive.ok) throw new Error(archive.problem);
  return archive.value;
}

async function expectFixtureContents(zip: Uint8Array): Promise<void> {
  const { records, readReceipt } = await opened(zip);
  // €41.25 of care, less €12.50 of crayons and 25 km at €0.23.
  expect(reportOf(records).totals.profitCents).toBe(2300);
  const receipt = records.find((record) => record.kind === 'receipt');
  expect(await readReceipt(receipt?.id ?? '')).toHaveLength(receipt?.sizeBytes ?? -1);
}

test.each(Array.from({ length: ARCHIVE_VERSION }, (_, index) => index + 1))(
  'a download of version %i still opens',
  (version) => expectFixtureContents(fixture(version)),
);

test('a download that was unpacked and packed again in a folder opens', () => {
  return expectFixtureContents(zipSync({ Administratie: unzipSync(fixture(1)) }));
});

test('any records come back as they went in, also fields that this app does not know', async () => {
  await fc.assert(
    fc.asyncProperty(arbitraryRecords, async (generated) => {
      const records = generated.map((record) => ({ ...record, addedLater: 1 }));
      expect((await opened(await zipOf([recordsEntry(records, {})]))).records).toEqual(records);
    }),
    { numRuns: 20 },
  );
});

const withRecordsJson = (json: string): Uint8Array => zipSync({ 'records.json': strToU8(json) });
const download = (fields: object): Uint8Array =>
  withRecordsJson(JSON.stringify({ ...JSON.parse(String(recordsEntry([], {}).content)), ...fields }));

test.each([
  ['an empty file', new Uint8Array(), 'not-a-download'],
  ['a file that is no ZIP', strToU8('Datum;Bedrag'), 'not-a-download'],
  ['a download that broke off', fixture(1).subarray(0, 500), 'not-a-download'],
  ['another ZIP', zipSync({ 'photo.jpg': new Uint8Array(9) }), 'not-a-download'],
  ["another program's records", withRecordsJson('{"version":1}'), 'not-a-download'],
  ['broken JSON', withRecordsJson('{"format":'), 'download-damaged'],
  ['an impossible amount', download({ records: [anExpense({ amountCents: -5 })] }), 'download-damaged'],
  [
    'a newer version',
    download({ version: ARCHIVE_VERSION + 1, records: 'in another shape' }),
    'download-too-new',
  ],
  [
    'a kind of record from a newer app',
    download({ records: [{ id: 'a', kind: 'pension' }] }),
    'download-too-new',
  ],
])('%s is refused with the reason', async (_, zip, problem) => {
  expect(await openArchive(fileOf(zip))).toEqual({ ok: false, problem });
});

describe('loading a download', () => {
  async function load(present: AnyRecord[], addFile: () => Result<void> = () => accept(undefined)) {
    const changes: Change[] = [];
    const write = async (change: Change): Promise<WriteResult> => {
      changes.push(change);
      return accept({ undo: () => write({}) });
    };
    const store = { userId: 'user-2', allRecords: async () => present, write };
    const file = fileOf(fixture(1));
    const outcome = await restoreArchive({ file, store, addFile: async () => addFile(), onProgress() {} });
    return { outcome, changes };
  }

  test("gives her profile the new account, and drops Setup's tax situation", async () => {
    const { outcome, changes } = await load([aProfile({ displayName: '' }), aSituation(2027)]);
    expect(outcome).toEqual(accept({ missingCount: 0 }));
    expect(changes).toEqual([
      { save: expect.arrayContaining([aProfile({ userId: 'user-2' })]), remove: ['situation-2027'] },
    ]);
  });

  test('writes nothing to an account that has records', async () => {
    expect(await load([aProfile(), anExpense()])).toEqual({ outcome: refuse('not-empty'), changes: [] });
  });

  test('writes no record when the device has no room for the files', async () => {
    expect(await load([], () => refuse('storage-full'))).toEqual({
      outcome: refuse('storage-full'),
      changes: [],
    });
  });
});

test("each year's books hold its own records and the standing ones", () => {
  const bike = anExpense({ id: 'bike', date: '2024-06-01', asset: { yearsOfUse: 5, residualCents: 0 } });
  const years = archivedYears([anExpense({ id: 'toy', date: '2026-01-01' }), bike, aProfile()]);
  expect(years.map(({ year, books }) => [year, ...books.expense.map(({ id }) => id)])).toEqual([
    [2024, 'bike'],
    [2026, 'bike', 'toy'],
  ]);
});

import { existsSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { readReceiptText } from '@childminder/core/receipt-text';
import fc from 'fast-check';
import { afterAll, describe, expect, onTestFinished, test } from 'vitest';
import { runCommand } from '../testing';
import { folderForTest } from '../testing/test-scope';
import { anImage, aPdf } from '../uploads/testing/files';
import { openSandbox, SANDBOX_LIMITS, type Sandbox } from './sandbox';
import { photograph } from './testing/photograph';
import { type PrintedReceipt, printedReceipt } from './testing/printed-receipts';
import { labelledSamples, score } from './testing/score';

const SAMPLES = fileURLToPath(new URL('../../../../../shared/samples/receipts', import.meta.url));
const TODAY = '2027-01-01';
const SLOW = { timeout: 600_000 };

const sandbox = openSandbox();
afterAll(sandbox.close);

const read = (bytes: Uint8Array, where: Sandbox = sandbox): Promise<unknown> =>
  where.inTurn((run) => run('read', { bytes, today: TODAY }));

test('the text of any generated receipt gives its date, total and shop', () => {
  fc.assert(
    fc.property(printedReceipt, ({ lines, ...expected }) => {
      expect(readReceiptText(lines.join('\n'), TODAY)).toEqual(expected);
    }),
  );
});

test('a photo is read, also when it is sideways, tilted and half in shadow', SLOW, async () => {
  const { lines, date, totalCents } = fc.sample(printedReceipt, { seed: 7, numRuns: 1 })[0] as PrintedReceipt;
  const scene = {
    font: 1,
    table: '#a67c52',
    inkGrey: 70,
    tiltDegrees: -8,
    quarterTurns: 1,
    zoomPct: 100,
    shadowPct: 45,
    blurTenths: 10,
  } as const;
  expect(await read(await photograph(lines, scene))).toMatchObject({ value: { date, totalCents } });
});

test('a picture without text gives blanks', async () => {
  expect(await read(await anImage(1, 900).png().toBuffer())).toEqual({
    ok: true,
    value: { date: null, totalCents: null, shop: null },
  });
});

describe.skipIf(!existsSync(SAMPLES))('with the samples in ../shared/samples/receipts', () => {
  test('date and total are right on at least 90%', SLOW, async () => {
    const samples = labelledSamples(SAMPLES);
    const { right, misses } = await score(sandbox, samples);
    expect(right / samples.length, misses.join('\n')).toBeGreaterThanOrEqual(0.9);
  });
});

test.each([
  ['time', { timeMs: 1 }],
  ['memory', { memoryBytes: 1024 }],
])('past its %s limit a file is refused, and the next gets a fresh process', async (_name, limit) => {
  const limits = { ...SANDBOX_LIMITS, ...limit };
  const limited = openSandbox(limits);
  onTestFinished(limited.close);
  expect(await read(await aPdf(), limited)).toEqual({ ok: false, problem: 'file-too-complex' });

  Object.assign(limits, SANDBOX_LIMITS);
  expect(await read(await aPdf([['Totaal 1,00']]), limited)).toMatchObject({ value: { totalCents: 100 } });
});

test('a full line of waiting files turns the next away at once', async () => {
  const limited = openSandbox({ ...SANDBOX_LIMITS, waitingTasks: 1 });
  const outcomes = await Promise.allSettled([1, 2, 3].map(() => limited.inTurn(async () => undefined)));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'rejected']);
});

test('inspect receipt prints JSON, or one line and exits 1', SLOW, async () => {
  const folder = await folderForTest();
  const pages = [['Heutink B.V.', 'Factuurdatum: 3 april 2026'], ['Te betalen 1.234,56']];
  await writeFile(join(folder, 'open.pdf'), await aPdf(pages));
  await writeFile(join(folder, 'locked.pdf'), await aPdf(pages, 'geheim'));

  const open = await runCommand(['inspect', 'receipt', join(folder, 'open.pdf')], {});
  expect(JSON.parse(open.stdout)).toEqual({ date: '2026-04-03', totalCents: 123_456, shop: 'Heutink' });
  expect(await runCommand(['inspect', 'receipt', join(folder, 'locked.pdf')], {})).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^[^\n]*has a password[^\n]*\n?$/),
  });
});

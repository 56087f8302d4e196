import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { dayAt } from '@childminder/core/dates';
import { partiesResemble, partyKey } from '@childminder/core/money';
import type { Sandbox } from '../sandbox';

export interface Sample {
  readonly name: string;
  readonly expected: { readonly date: string; readonly totalCents: number; readonly shop: string };
  load(): Promise<Uint8Array>;
}

export function labelledSamples(folder: string): Sample[] {
  const manifest: { file: string; expected: Sample['expected'] | null }[] = JSON.parse(
    readFileSync(join(folder, 'manifest.json'), 'utf8'),
  );
  return manifest.flatMap(({ file, expected }) =>
    expected ? [{ name: file, expected, load: async () => readFileSync(join(folder, file)) }] : [],
  );
}

/** `right`: date and total. `wrong`: one of them has another value. `blank`: the rest. */
export async function score(sandbox: Sandbox, samples: readonly Sample[]) {
  const tally = { right: 0, blank: 0, wrong: 0, shopRight: 0, misses: [] as string[] };
  const durationsMs: number[] = [];
  for (const { name, expected, load } of samples) {
    const input = { bytes: await load(), today: dayAt(Date.now()) };
    const startMs = performance.now();
    const read = await sandbox.inTurn((run) => run('read', input));
    durationsMs.push(Math.round(performance.now() - startMs));

    const found = read.ok ? read.value : { date: null, totalCents: null, shop: null };
    const faults = (['date', 'totalCents'] as const).filter((field) => found[field] !== expected[field]);
    const isShopRight = partiesResemble(
      partyKey(found.shop?.replace("'", '')),
      partyKey(expected.shop.replace("'", '')),
    );
    if (faults.length === 0) tally.right++;
    else tally[faults.every((field) => found[field] === null) ? 'blank' : 'wrong']++;
    if (isShopRight) tally.shopRight++;
    if (faults.length > 0 || !isShopRight) {
      tally.misses.push(
        `${name}: ${JSON.stringify(read)} for ${expected.date} ${expected.totalCents} ${expected.shop}`,
      );
    }
  }
  durationsMs.sort((a, b) => a - b);
  return { ...tally, medianMs: durationsMs[durationsMs.length >> 1], slowestMs: durationsMs.at(-1) };
}

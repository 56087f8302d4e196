import { existsSync, readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { expect, test } from 'vitest';
import { sumBy } from '../amounts';
import { readBankFile } from './read-bank-file';

const FOLDER = resolve(import.meta.dirname, '../../../../../shared/samples/bank');

interface Sample {
  file: string;
  balanceCheck: string;
  expected: object;
}

test.skipIf(!existsSync(FOLDER))(
  'real exports give the figures of their manifest (skipped without ../shared)',
  async () => {
    const samples: Sample[] = JSON.parse(readFileSync(resolve(FOLDER, 'manifest.json'), 'utf8'));
    expect(samples).not.toEqual([]);
    for (const { file, expected, balanceCheck } of samples) {
      const read = await readBankFile(readFileSync(resolve(FOLDER, file)));
      if (!read.ok) throw new Error(`${file}: ${read.problem.code}`);
      const { transactions, warnings } = read.value;
      const dates = transactions.map(({ date }) => date).sort();
      expect({
        file,
        count: transactions.length,
        sumCents: sumBy(transactions, ({ amountCents }) => amountCents),
        firstDate: dates[0] ?? null,
        lastDate: dates.at(-1) ?? null,
        mismatch: warnings.some(({ code }) => code === 'balance-mismatch'),
      }).toEqual({ file, ...expected, mismatch: balanceCheck === 'mismatch' });
    }
  },
);

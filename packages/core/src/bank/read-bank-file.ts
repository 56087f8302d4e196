import { sumBy } from '../amounts';
import { type FilePart, openFile, tableOf } from '../files';
import { groupBy } from '../lists';
import { accept, type Result } from '../result';
import { type FileProblem, MAX_IMPORT_ROWS, refusalOf, refuseFile, withinPart } from '../tables';
import { isCamt053, readCamt053 } from './read-camt053';
import { isMt940, readMt940 } from './read-mt940';
import { readBankTable } from './read-table';
import type { BankFile, BankTransaction, BankWarning, Statement } from './transaction';

function readPart(part: FilePart): Statement | undefined {
  if ('text' in part && isCamt053(part.text)) return readCamt053(part.text);
  if ('text' in part && isMt940(part.text)) return readMt940(part.text);
  // Other XML, JSON or a picture would be refused for its quotes, which is not the cause.
  return 'text' in part && /^\s*[<{]|\0\0/.test(part.text.slice(0, 1000))
    ? undefined
    : readBankTable(tableOf(part));
}

/** Files in a ZIP may overlap. A row counts as often as the file that has it most often. */
function withoutOverlap(statements: readonly Statement[]): BankTransaction[] {
  if (statements.length === 1) return statements[0]?.transactions ?? [];
  const seen = new Map<string, number>();
  return statements.flatMap(({ transactions }) => {
    const fresh = new Set<BankTransaction>();
    for (const [key, alike] of groupBy(transactions, (transaction) => JSON.stringify(transaction))) {
      const before = seen.get(key) ?? 0;
      for (const transaction of alike.slice(before)) fresh.add(transaction);
      seen.set(key, Math.max(before, alike.length));
    }
    return transactions.filter((transaction) => fresh.has(transaction));
  });
}

function readParts(parts: readonly FilePart[]): BankFile {
  const statements = parts.flatMap((part) => withinPart(part.name, () => readPart(part)) ?? []);
  if (statements.length === 0) refuseFile('not-a-bank-file');

  const transactions = withoutOverlap(statements);
  const otherCurrencies = statements.flatMap((statement) => statement.otherCurrencies);
  if (transactions.length > MAX_IMPORT_ROWS) refuseFile('too-many-rows');
  if (transactions.length === 0 && otherCurrencies[0])
    refuseFile('not-in-euros', undefined, otherCurrencies[0]);

  const filled = parts.filter((part) => 'text' in part || part.table.rows.length > 0);
  const leftOut = [
    { code: 'not-completed', count: sumBy(statements, ({ notCompleted }) => notCompleted) },
    { code: 'other-currency', count: otherCurrencies.length },
    {
      code: 'repeated-rows',
      count: sumBy(statements, (one) => one.transactions.length) - transactions.length,
    },
    { code: 'unknown-files', count: filled.length - statements.length },
  ] as const;
  const warnings: BankWarning[] = leftOut.filter(({ count }) => count > 0);
  if (!statements.every(({ balancesAgree }) => balancesAgree)) warnings.push({ code: 'balance-mismatch' });
  return { transactions, warnings };
}

/** Reads a bank's CSV, TAB, XLSX, MT940 or CAMT.053 file, or a ZIP of them. */
export function readBankFile(bytes: Uint8Array): Promise<Result<BankFile, FileProblem>> {
  return openFile(bytes)
    .then((parts) => accept(readParts(parts)))
    .catch(refusalOf);
}

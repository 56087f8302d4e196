import { sumBy } from '../amounts';
import { type FilePart, openFile, tableOf } from '../import-files';
import { type FileProblem, MAX_IMPORT_ROWS, refusalOf, refuseFile, withinPart } from '../import-tables';
import { groupBy } from '../lists';
import { accept, type Result } from '../result';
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

/** A row counts as often as the list that has it most often. */
function merged(
  lists: readonly BankTransaction[][],
  keyOf: (transaction: BankTransaction) => string,
): BankTransaction[] {
  if (lists.length === 1) return lists[0] ?? [];
  const seen = new Map<string, number>();
  return lists.flatMap((transactions) => {
    const fresh = new Set<BankTransaction>();
    for (const [key, alike] of groupBy(transactions, keyOf)) {
      const before = seen.get(key) ?? 0;
      for (const transaction of alike.slice(before)) fresh.add(transaction);
      seen.set(key, Math.max(before, alike.length));
    }
    return transactions.filter((transaction) => fresh.has(transaction));
  });
}

/** Files in a ZIP may overlap, and each format has its own words for a payment. */
function withoutOverlap(statements: readonly Statement[]): BankTransaction[] {
  const perFormat = Array.from(groupBy(statements, ({ format }) => format).values(), (alike) =>
    merged(
      alike.map(({ transactions }) => transactions),
      (transaction) => JSON.stringify(transaction),
    ),
  );
  return merged(perFormat, ({ account, date, amountCents }) => `${account} ${date} ${amountCents}`);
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

import { type Month, monthOf } from '../dates';
import { type UnbookedMonth, unbookedMonths } from '../hours';
import { sortedBy } from '../lists';
import { receiptLinks } from '../receipts';
import type { Books, Child, Expense, Receipt } from '../records';
import type { YearReport } from '../year-report';
import { type Duplicate, probableDuplicates } from './duplicates';
import { checkStatements, type StatementChecks } from './statements';

export const CHECKS = [
  'unbookedHours',
  'costsWithoutReceipt',
  'unlinkedReceipts',
  'duplicates',
  'emptyMonths',
] as const;
export type Check = (typeof CHECKS)[number];

/** What deserves a look before she files. None of it stops her from closing the year. */
export interface Checklist {
  readonly unbookedHours: readonly UnbookedMonth[];
  /** Largest first, since those matter most in an audit. */
  readonly costsWithoutReceipt: readonly Expense[];
  readonly unlinkedReceipts: readonly Receipt[];
  readonly duplicates: readonly Duplicate[];
  readonly emptyMonths: readonly Month[];
  readonly statements: StatementChecks;
  /** How many of the checks above found something. */
  readonly openCount: number;
}

function isInCareDuring({ startDate, endDate, archived }: Child, month: Month): boolean {
  return monthOf(startDate) <= month && (endDate ? month <= monthOf(endDate) : !archived);
}

/** Months without income in which she seems to have worked: a child was in her care, or she had started and not stopped. */
function emptyMonths(books: Books, report: YearReport, unbooked: readonly UnbookedMonth[]): Month[] {
  const earning = report.months.filter(({ incomeCents }) => incomeCents > 0).map(({ month }) => month);
  const explained = new Set([...earning, ...unbooked.map(({ month }) => month)]);
  const hasStopped = (month: Month): boolean =>
    books.child.length > 0 && earning.every((other) => other < month);
  const hasStarted = (month: Month): boolean => earning.some((other) => other < month);
  return report.months
    .slice(0, report.elapsedMonths)
    .map(({ month }) => month)
    .filter((month) => !explained.has(month))
    .filter(
      (month) =>
        books.child.some((child) => isInCareDuring(child, month)) ||
        (hasStarted(month) && !hasStopped(month)),
    );
}

export function closingChecklist(books: Books, report: YearReport): Checklist {
  const links = receiptLinks(books);
  const unbookedHours = unbookedMonths(books, report.year, report.today);
  const unproven = report.expenses
    .filter(({ businessCents, deductiblePct }) => businessCents > 0 && deductiblePct > 0)
    .map(({ expense }) => expense)
    .filter(({ id }) => links.receiptsOf(id).length === 0);
  const findings = {
    unbookedHours,
    costsWithoutReceipt: sortedBy(unproven, ({ amountCents }) => -amountCents),
    unlinkedReceipts: sortedBy(links.unlinked, ({ date, id }) => `${date} ${id}`),
    duplicates: probableDuplicates(
      report.incomes.map(({ income }) => income),
      report.expenses.map(({ expense }) => expense),
    ),
    emptyMonths: emptyMonths(books, report, unbookedHours),
  };
  const statements = checkStatements(books, report, unbookedHours);
  const statementsOpen =
    statements.missingBureaus.length > 0 || statements.checks.some(({ agrees }) => !agrees);
  const openCount = CHECKS.filter((check) => findings[check].length > 0).length + Number(statementsOpen);
  return { ...findings, statements, openCount };
}

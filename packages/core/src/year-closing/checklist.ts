import { type Month, monthOf } from '../dates';
import { type UnbookedMonth, unbookedMonths } from '../hours';
import { sortedBy } from '../lists';
import { looksLikeAsset } from '../money';
import { type ReceiptLinks, receiptLinks } from '../receipts';
import type { AcceptedFinding, Books, Child, Expense, Receipt } from '../records';
import type { YearReport } from '../year-report';
import { type Duplicate, probableDuplicates } from './duplicates';
import { checkStatements, type StatementChecks } from './statements';

export const CHECKS = [
  'unbookedHours',
  'costsWithoutReceipt',
  'unlinkedReceipts',
  'duplicates',
  'emptyMonths',
  'possibleAssets',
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
  /** Large purchases that she deducts at once. A bank file or a spreadsheet never asked her about them. */
  readonly possibleAssets: readonly Expense[];
  readonly statements: StatementChecks;
  /** The year runs on another year's answers, while wages and hours differ from year to year. */
  readonly isSituationOpen: boolean;
  /** What she has said is fine, and is left out above. */
  readonly accepted: readonly AcceptedFinding[];
  /** How many of the checks above found something. */
  readonly openCount: number;
}

/** What `acceptFinding` takes. Hours have `unbookedKey`, since accepting those reaches beyond the checklist. */
export function findingKey(check: Check, subject: string): string {
  return `${check} ${subject}`;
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

function costsWithoutReceipt({ expenses }: YearReport, links: ReceiptLinks): Expense[] {
  const unproven = expenses
    .filter(({ businessCents, deductiblePct }) => businessCents > 0 && deductiblePct > 0)
    .map(({ expense }) => expense)
    .filter(({ id }) => links.receiptsOf(id).length === 0);
  return sortedBy(unproven, ({ amountCents }) => -amountCents);
}

function possibleAssets({ expenses, table }: YearReport): Expense[] {
  return expenses
    .filter(({ deductibleCents }) => deductibleCents > 0)
    .filter(({ expense, category }) => looksLikeAsset(expense.amountCents, category, table))
    .map(({ expense }) => expense);
}

export function closingChecklist(books: Books, report: YearReport): Checklist {
  const links = receiptLinks(books);
  const unbookedHours = unbookedMonths(books, report.year, report.today);
  const duplicates = probableDuplicates({
    child: books.child,
    income: report.incomes.map(({ income }) => income),
    expense: report.expenses.map(({ expense }) => expense),
  });

  const accepted = books.acceptedFinding.filter(({ year }) => year === report.year);
  const acceptedKeys = new Set(accepted.map(({ key }) => key));
  const isOpen = (check: Check, subject: string): boolean => !acceptedKeys.has(findingKey(check, subject));
  const findings = {
    unbookedHours,
    costsWithoutReceipt: costsWithoutReceipt(report, links).filter(({ id }) =>
      isOpen('costsWithoutReceipt', id),
    ),
    unlinkedReceipts: sortedBy(links.unlinked, ({ date, id }) => `${date} ${id}`).filter(({ id }) =>
      isOpen('unlinkedReceipts', id),
    ),
    duplicates: duplicates.filter(({ booking }) => isOpen('duplicates', booking.id)),
    emptyMonths: emptyMonths(books, report, unbookedHours).filter((month) => isOpen('emptyMonths', month)),
    possibleAssets: possibleAssets(report).filter(({ id }) => isOpen('possibleAssets', id)),
  };
  const statements = checkStatements(books, report, unbookedHours);
  const isSituationOpen = report.situationSource !== 'own' && !report.isEmpty;
  const open = [
    ...CHECKS.map((check) => findings[check].length > 0),
    statements.missingBureaus.length > 0 || statements.checks.some(({ agrees }) => !agrees),
    isSituationOpen,
  ];
  return { ...findings, statements, isSituationOpen, accepted, openCount: open.filter(Boolean).length };
}

import { dequal } from 'dequal';
import { yearOf } from '../dates';
import type { AnyRecord, Change, Expense, YearClosing } from '../records';

/** An asset reaches every year that she owns it, but a later disposal is none of an earlier year's business. */
function assetSeenIn(expense: Expense, year: number): Expense | undefined {
  const { disposal, ...held } = expense.asset as NonNullable<Expense['asset']>;
  const disposalYear = disposal ? yearOf(disposal.date) : Infinity;
  if (year < yearOf(expense.date) || year > Math.max(disposalYear, yearOf(expense.date))) return undefined;
  return year < disposalYear ? { ...expense, asset: held } : expense;
}

/**
 * What a year's figures and proof see of a record. The reserve, export jobs and the calendar are left out:
 * she pays the tax and sends the year off after closing it.
 */
function seenIn(record: AnyRecord | undefined, year: number): object | undefined {
  switch (record?.kind) {
    case 'expense':
      if (record.asset) return assetSeenIn(record, year);
      return yearOf(record.date) === year ? record : undefined;
    case 'income':
      // December's money usually comes in after the year is over, and it counts either way.
      return yearOf(record.date) === year
        ? { ...record, expected: undefined, bankRow: undefined }
        : undefined;
    case 'trip':
    case 'hourEntry':
    case 'otherWork':
    case 'receipt':
      return yearOf(record.date) === year ? record : undefined;
    case 'situation':
    case 'deductionChoice':
    case 'annualStatement':
      return record.year === year ? record : undefined;
    default:
      return undefined;
  }
}

/** As they are stored, where a field that is undefined equals one that is absent. */
function isSame(one: object | undefined, other: object | undefined): boolean {
  return one && other
    ? dequal(JSON.parse(JSON.stringify(one)), JSON.parse(JSON.stringify(other)))
    : one === other;
}

/** The earliest closed year that the change would alter, if any. A change that reopens a year may also alter it. */
export function closedYearAlteredBy(
  change: Change,
  closings: readonly YearClosing[],
  findStored: (id: string) => AnyRecord | undefined,
): number | undefined {
  const { save = [], remove = [] } = change;
  const edits = [
    ...save.map((after) => ({ before: findStored(after.id), after })),
    ...remove.map((id) => ({ before: findStored(id), after: undefined })),
  ];
  return closings
    .filter(({ id }) => !remove.includes(id))
    .map(({ year }) => year)
    .sort((one, other) => one - other)
    .find((year) => edits.some(({ before, after }) => !isSame(seenIn(before, year), seenIn(after, year))));
}

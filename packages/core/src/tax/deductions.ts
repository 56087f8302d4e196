import { percentOf } from '../amounts';
import { type Books, type DeductionChoice, derivedId } from '../records';
import type { Circumstances } from './situation';
import type { Deduction, TaxTable } from './table';

/** Everything that the tax on a profit depends on. */
export interface TaxBasis {
  readonly table: TaxTable;
  readonly situation: Circumstances;
  /** Codes of the deductions that she has switched off. */
  readonly switchedOff?: ReadonlySet<string>;
}

export interface DeductionLine {
  readonly code: string;
  readonly name: string;
  readonly enabled: boolean;
  /** 0 when switched off. A percentage of a loss is negative: it shrinks the loss. */
  readonly amountCents: number;
}

export function switchedOffCodes(books: Pick<Books, 'deductionChoice'>, year: number): ReadonlySet<string> {
  return new Set(
    books.deductionChoice.filter((choice) => choice.year === year && !choice.enabled).map(({ code }) => code),
  );
}

export function chooseDeduction(year: number, code: string, enabled: boolean): DeductionChoice {
  return { id: derivedId('deductionChoice', year, code), kind: 'deductionChoice', year, code, enabled };
}

function isEntitled(deduction: Deduction, situation: Circumstances): boolean {
  if (deduction.entrepreneurOnly && situation.status !== 'entrepreneur') return false;
  if (deduction.requiresHoursCriterion && !situation.meetsHoursCriterion) return false;
  return situation.isStarter || !deduction.starterOnly;
}

function amountOf(deduction: Deduction, remainingCents: number, situation: Circumstances): number {
  const fullCents = deduction.amountCents ?? percentOf(remainingCents, deduction.pct ?? 0);
  const cents = situation.aowAge ? percentOf(fullCents, deduction.aowAgePct ?? 100) : fullCents;
  const isLimited = deduction.limitedToProfit && !situation.isStarter;
  return isLimited ? Math.min(cents, Math.max(0, remainingCents)) : cents;
}

/** The deductions that she is entitled to, taken in the table's order. */
export function deductionLines(profitCents: number, basis: TaxBasis): DeductionLine[] {
  const { table, situation, switchedOff } = basis;
  let remainingCents = profitCents;
  return table.deductions
    .filter((deduction) => isEntitled(deduction, situation))
    .map((deduction) => {
      const enabled = !switchedOff?.has(deduction.code);
      const amountCents = enabled ? amountOf(deduction, remainingCents, situation) : 0;
      remainingCents -= amountCents;
      return { code: deduction.code, name: deduction.name ?? deduction.code, enabled, amountCents };
    });
}

import { sumBy } from '../amounts';
import type { Language } from '../language';
import type { DeductionLine, TaxCalculation } from '../tax';
import { stepsText } from './steps-text';
import type { YearReport } from './year-report';

type Terms = (typeof stepsText)['nl']['terms'];
type Code = keyof Terms;

/** One line of the working, worded once for the screen and the PDF. Each total is the sum of what precedes it. */
export interface Step {
  readonly code: string;
  readonly label: string;
  /** One line that explains the term. */
  readonly hint: string | undefined;
  /** Negative when it is taken off. */
  readonly cents: number;
  readonly isTotal: boolean;
  /** Present on a deduction that she can switch. */
  readonly enabled?: boolean;
}

interface StepMaker {
  line(code: Code, cents: number): Step;
  total(code: Code, cents: number): Step;
  /** Nothing where the amount is 0, since the line then does not apply to her. */
  ifAny(code: Code, cents: number): Step[];
  deduction(line: DeductionLine): Step;
}

function stepMaker(language: Language): StepMaker {
  const { terms } = stepsText[language];
  const line = (code: Code, cents: number): Step => {
    const [label, hint] = terms[code];
    return { code, label, hint, cents, isTotal: false };
  };
  return {
    line,
    total: (code, cents) => ({ ...line(code, cents), isTotal: true }),
    ifAny: (code, cents) => (cents === 0 ? [] : [line(code, cents)]),
    deduction: ({ code, name, amountCents, enabled }) => {
      // A table may bring a deduction that this version of the app has no words for.
      const [label, hint] = Object.hasOwn(terms, code) ? terms[code as Code] : [name];
      return { code, label, hint, cents: 0 - amountCents, isTotal: false, enabled };
    },
  };
}

/** From income to profit. */
export function profitSteps({ totals, investmentAllowance }: YearReport, language: Language): Step[] {
  const { line, total, ifAny, deduction } = stepMaker(language);
  return [
    line('income', totals.incomeCents),
    line('costs', 0 - totals.costsCents),
    ...ifAny('mileage', -totals.mileageCents),
    ...ifAny('depreciation', -totals.depreciationCents),
    ...ifAny('disposal', totals.disposalResultCents),
    ...(investmentAllowance ? [deduction(investmentAllowance)] : []),
    total('profit', totals.profitCents),
  ];
}

/** From the profit, which is not repeated, to taxable income. */
export function deductionSteps(tax: TaxCalculation, language: Language): Step[] {
  const { total, ifAny, deduction } = stepMaker(language);
  return [
    ...tax.deductions.map(deduction),
    ...ifAny('other-income', tax.otherIncomeCents),
    ...ifAny('unused-loss', tax.taxableIncomeCents - tax.taxableProfitCents - tax.otherIncomeCents),
    total('taxable-income', tax.taxableIncomeCents),
  ];
}

/** From the tax on taxable income to what the childminding adds. */
export function taxSteps(tax: TaxCalculation, language: Language): Step[] {
  const { line, total, ifAny } = stepMaker(language);
  const entitled = [
    ...ifAny('general', -tax.generalCreditCents),
    ...ifAny('labour', -tax.labourCreditCents),
    ...ifAny('combination', -tax.combinationCreditCents),
    ...ifAny('elderly', -tax.elderlyCreditCents),
  ];
  const credits = tax.taxBeforeCreditsCents > 0 ? entitled : [];
  const afterCreditsCents = tax.taxBeforeCreditsCents + sumBy(credits, ({ cents }) => cents);
  return [
    line('brackets', tax.taxBeforeCreditsCents),
    ...credits,
    ...ifAny('unused-credits', tax.incomeTaxCents - afterCreditsCents),
    total('income-tax', tax.incomeTaxCents),
    line('zvw', tax.zvwCents),
    ...ifAny('owed-anyway', -tax.withoutChildmindingCents),
    total('extra', tax.extraCents),
  ];
}

/** The label that goes with every estimate: indicative, and provisional or assumed where the table is. */
export function estimateCaveat({ tableStanding, year, table }: YearReport, language: Language): string {
  return stepsText[language].standing[tableStanding](year, table.year);
}

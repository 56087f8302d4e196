import { sumBy } from '../amounts';
import type { AssetYear } from '../assets';
import { type Category, OTHER_CATEGORY_ID, type ReturnGroup, type SystemCategoryId } from '../categories';
import type { Language } from '../language';
import { deductionLines } from '../tax';
import type { CategoryRow, YearReport } from '../year-report';
import { filingText } from './text';
import { assetInWholeEuros, roundedDown, roundedUp } from './whole-euros';

type Text = (typeof filingText)['nl'];
type LineCode = keyof Text['lines'];
type SectionCode = keyof Text['sections'];

interface FilingLine {
  readonly code: string;
  readonly label: string;
  /** Whole euros, in cents. */
  readonly cents: number;
  readonly isTotal: boolean;
}

interface FilingSection {
  readonly title: string;
  readonly lines: readonly FilingLine[];
}

/** Her figures as the return asks for them. Every total is the sum of the rounded lines above it. */
export interface FilingSheet {
  /** The part of the return that they go in. */
  readonly part: string;
  readonly sections: readonly FilingSection[];
  /** What she declares before any deduction for entrepreneurs. */
  readonly profitCents: number;
  /** In whole euros; empty for other work, whose return has no list of assets. */
  readonly assets: readonly AssetYear[];
  /** Reasons not to file from it yet. */
  readonly warnings: readonly string[];
  readonly notes: readonly string[];
}

type Amounts = Partial<Record<LineCode, number>>;
type BusinessGroup = 'transport' | 'housing' | 'selling' | 'other';

const BUSINESS_GROUPS: Readonly<Record<string, BusinessGroup>> = {
  'public-transport': 'transport',
  'fuel-parking': 'transport',
  housing: 'housing',
  furniture: 'housing',
  advertising: 'selling',
  entertaining: 'selling',
} satisfies Partial<Record<SystemCategoryId, BusinessGroup>>;

function counted(rows: readonly CategoryRow[], belongs: (category: Category) => boolean): number {
  return sumBy(rows, ({ category, countedCents }) => (belongs(category) ? countedCents : 0));
}

function otherWorkCosts({ expenseCategories, totals }: YearReport, depreciation: number): Amounts {
  const costs = (group: ReturnGroup): number =>
    counted(expenseCategories, ({ returnGroup }) => returnGroup === group);
  return {
    'phone-internet': roundedUp(costs('phone-internet')),
    depreciation,
    'public-transport': roundedUp(costs('public-transport')),
    'own-transport': roundedUp(costs('own-transport') + totals.mileageCents),
    other: roundedUp(costs('other')),
  };
}

function businessCosts({ expenseCategories, totals }: YearReport, depreciation: number): Amounts {
  const costs = (group: BusinessGroup): number =>
    counted(expenseCategories, ({ id, system }) => ((system && BUSINESS_GROUPS[id]) || 'other') === group);
  return {
    depreciation,
    transport: roundedUp(costs('transport') + totals.mileageCents),
    housing: roundedUp(costs('housing')),
    selling: roundedUp(costs('selling')),
    other: roundedUp(costs('other')),
  };
}

function businessRevenue({ incomeCategories, totals }: YearReport): Amounts {
  const otherCents = counted(incomeCategories, ({ id }) => id === OTHER_CATEGORY_ID.income);
  return { turnover: roundedDown(totals.incomeCents - otherCents), 'other-revenue': roundedDown(otherCents) };
}

const sumOf = (amounts: Amounts): number => sumBy(Object.values(amounts), (cents) => cents);

/** Lines of nothing are left out, since they do not apply to her. A total always shows. */
function linesIn(t: Text, amounts: Amounts, isTotal = false): FilingLine[] {
  return Object.entries(amounts)
    .filter(([, cents]) => isTotal || cents !== 0)
    .map(([code, cents]) => ({ code, label: t.lines[code as LineCode], cents, isTotal }));
}

function deductionSection(t: Text, report: YearReport, profitCents: number): FilingLine[] {
  const lines = deductionLines(profitCents, report)
    .filter(({ amountCents }) => amountCents !== 0)
    .map(({ code, name, amountCents }) => ({
      code,
      label: name,
      cents: 0 - roundedUp(amountCents),
      isTotal: false,
    }));
  return [
    ...lines,
    ...linesIn(t, { 'taxable-profit': profitCents + sumBy(lines, ({ cents }) => cents) }, true),
  ];
}

function prepayments({ reserve }: YearReport): Amounts {
  const paid = (type: string): number =>
    roundedUp(sumBy(reserve.entries, (entry) => (entry.type === type ? entry.amountCents : 0)));
  return { 'prepaid-income-tax': paid('prepaid-income-tax'), 'prepaid-zvw': paid('prepaid-zvw') };
}

function warningsFor({ warnings }: Text, report: YearReport): string[] {
  const switchable = [...report.tax.deductions, report.investmentAllowance];
  return [
    ...(report.elapsedMonths < 12 ? [warnings.underWay] : []),
    ...(report.situationSource === 'guessed' ? [warnings.unstated] : []),
    ...(report.unbookedCents > 0 ? [warnings.unbooked] : []),
    ...(report.changedSinceClosing ? [warnings.changed] : []),
    ...(switchable.some((line) => line?.enabled === false) ? [warnings.switchedOff] : []),
  ];
}

export function filingSheet(report: YearReport, language: Language): FilingSheet {
  const t = filingText[language];
  const isBusiness = report.situation.status === 'entrepreneur';
  const assets = report.assets.map(assetInWholeEuros);
  const results = assets.map(({ disposal }) => disposal?.resultCents ?? 0);
  const revenue: Amounts = {
    ...(isBusiness ? businessRevenue(report) : { received: roundedDown(report.totals.incomeCents) }),
    'disposal-gain': sumBy(results, (cents) => Math.max(0, cents)),
  };
  const costs: Amounts = {
    ...(isBusiness ? businessCosts : otherWorkCosts)(
      report,
      sumBy(assets, (asset) => asset.depreciationCents),
    ),
    'disposal-loss': sumBy(results, (cents) => Math.max(0, -cents)),
  };
  const balance = sumOf(revenue) - sumOf(costs);
  const allowanceCents = roundedUp(report.totals.investmentAllowanceCents);
  const profitCents = balance - allowanceCents;

  const sections: Partial<Record<SectionCode, FilingLine[]>> = {
    revenue: [...linesIn(t, revenue), ...linesIn(t, { 'total-revenue': sumOf(revenue) }, true)],
    costs: [...linesIn(t, costs), ...linesIn(t, { 'total-costs': sumOf(costs) }, true)],
    ...(isBusiness
      ? {
          profit: [
            ...linesIn(t, allowanceCents > 0 ? { balance, 'investment-allowance': -allowanceCents } : {}),
            ...linesIn(t, { profit: profitCents }, true),
          ],
          deductions: deductionSection(t, report, profitCents),
        }
      : { result: linesIn(t, { result: profitCents }, true) }),
    prepaid: linesIn(t, prepayments(report)),
  };
  return {
    part: t.part[report.situation.status],
    sections: Object.entries(sections)
      .filter(([, lines]) => lines.length > 0)
      .map(([code, lines]) => ({ title: t.sections[code as SectionCode], lines })),
    profitCents,
    assets: isBusiness ? assets : [],
    warnings: warningsFor(t, report),
    notes: isBusiness ? [t.note, t.balanceNote] : [t.note],
  };
}

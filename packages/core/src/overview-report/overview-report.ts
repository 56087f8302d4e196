import { formatCents, formatWholeEuros, sumBy } from '../amounts';
import { formatDay } from '../dates';
import { filingSheet, filingText } from '../filing-sheet';
import type { Language } from '../language';
import type { Profile } from '../records';
import {
  facts,
  figureColumn,
  fileNameOf,
  type Html,
  note,
  onNewPage,
  paragraph,
  type Report,
  type Row,
  table,
} from '../report-layout';
import {
  deductionSteps,
  estimateCaveat,
  profitSteps,
  type Step,
  taxSteps,
  type YearReport,
} from '../year-report';
import { assetTable, childTable, costsTable, incomeTable, monthTable, tripTable } from './overview-tables';
import { overviewText, taxHeading } from './overview-text';

const LABEL_AND_AMOUNT = [{}, figureColumn('', 20)];

function rowsOf(
  steps: readonly Pick<Step, 'label' | 'cents' | 'isTotal' | 'enabled'>[],
  format: typeof formatCents,
  language: Language,
): Row[] {
  return steps
    .filter(({ enabled }) => enabled !== false)
    .map(({ label, cents, isTotal }) => {
      const cells = [label, format(cents, language)];
      return isTotal ? { total: cells } : cells;
    });
}

function opening(report: YearReport, profile: Profile, language: Language): Html {
  const t = overviewText[language];
  return facts([
    [t.chamberNumber, profile.chamberOfCommerceNumber],
    [t.filesAs, filingText[language].part[report.situation.status]],
    [t.vat, t.vatExempt],
    [t.books, report.isClosed ? t.closed : t.open],
    [t.madeOn, formatDay(report.today, language)],
  ]);
}

function result(report: YearReport, language: Language): Html[] {
  const t = overviewText[language];
  const rows = rowsOf(profitSteps(report, language), formatCents, language);
  const expectedCents = sumBy(report.incomes, ({ income }) => (income.expected ? income.amountCents : 0));
  return [
    table({ heading: t.result, columns: LABEL_AND_AMOUNT, rows }),
    ...(expectedCents > 0 ? [note(t.stillExpected(formatCents(expectedCents, language)))] : []),
  ];
}

function taxSummary(report: YearReport, language: Language): Html[] {
  const profit = profitSteps(report, language).slice(-1);
  const rows = [
    ...rowsOf([...profit, ...deductionSteps(report.tax, language)], formatCents, language),
    ...rowsOf(taxSteps(report.tax, language), formatWholeEuros, language),
  ];
  return [
    table({ heading: taxHeading(report, language), columns: LABEL_AND_AMOUNT, rows }),
    note(estimateCaveat(report, language)),
  ];
}

function filing(report: YearReport, language: Language): Html {
  const { part, sections, assets, warnings, notes } = filingSheet(report, language);
  const rows = sections.flatMap(({ title, lines }) => [
    { group: title },
    ...rowsOf(lines, formatWholeEuros, language),
  ]);
  return onNewPage([
    table({ heading: `${filingText[language].title}: ${part}`, columns: LABEL_AND_AMOUNT, rows }),
    assetTable(assets, language),
    note([...warnings, ...notes].join(' ')),
  ]);
}

function contents(report: YearReport, language: Language): Html[] {
  return [
    ...result(report, language),
    monthTable(report, language),
    ...incomeTable(report, language),
    ...costsTable(report, language),
    childTable(report, language),
    ...taxSummary(report, language),
    filing(report, language),
    ...(report.trips.length > 0 ? [onNewPage([tripTable(report, language)])] : []),
  ];
}

export function overviewReport(report: YearReport, profile: Profile, language: Language): Report {
  const t = overviewText[language];
  const title = t.title(report.year);
  return {
    language,
    title,
    subtitle: profile.displayName,
    fileName: fileNameOf([title, profile.displayName], 'pdf'),
    blocks: [
      opening(report, profile, language),
      ...(report.isEmpty ? [paragraph(t.noRecords(report.year))] : contents(report, language)),
    ],
  };
}

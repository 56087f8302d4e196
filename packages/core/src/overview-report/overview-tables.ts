import { formatCents, formatKm, formatWholeEuros, sumBy } from '../amounts';
import type { AssetYear } from '../assets';
import { capitalize, formatDuration, formatTypedDay, monthName } from '../dates';
import { filingText } from '../filing-sheet';
import type { Language } from '../language';
import { figureColumn, type Html, note, table } from '../report-layout';
import type { MonthRow, YearReport } from '../year-report';
import { overviewText } from './overview-text';

export function monthTable({ months, totals }: YearReport, language: Language): Html {
  const t = overviewText[language];
  const figures = (row: Omit<MonthRow, 'month'>): string[] => [
    formatDuration(row.careMinutes, language),
    ...[row.incomeCents, row.costsCents, row.mileageCents, row.profitCents].map((cents) =>
      formatCents(cents, language),
    ),
  ];
  const total = figures({ ...totals, profitCents: sumBy(months, ({ profitCents }) => profitCents) });
  return table({
    heading: t.perMonth,
    columns: [
      { title: t.month },
      ...[t.careHours, t.income, t.costs, t.mileage, t.balance].map((title) => figureColumn(title, 17)),
    ],
    rows: [
      ...months.map((row) => [capitalize(monthName(row.month, language)), ...figures(row)]),
      { total: [t.total, ...total] },
    ],
  });
}

export function incomeTable({ incomeCategories, incomes, totals }: YearReport, language: Language): Html[] {
  if (incomes.length === 0) return [];
  const t = overviewText[language];
  const cells = (name: string, count: number, cents: number): string[] => [
    name,
    String(count),
    formatCents(cents, language),
  ];
  const rows = incomeCategories.map((row) => cells(row.category.name[language], row.count, row.amountCents));
  return [
    table({
      heading: t.incomeByCategory,
      columns: [{ title: t.category }, figureColumn(t.count, 17), figureColumn(t.amount, 17)],
      rows: [...rows, { total: cells(t.total, incomes.length, totals.incomeCents) }],
    }),
  ];
}

export function costsTable({ expenseCategories, expenses, totals }: YearReport, language: Language): Html[] {
  if (expenses.length === 0) return [];
  const t = overviewText[language];
  const cells = (name: string, count: number, ...amounts: number[]): string[] => [
    name,
    String(count),
    ...amounts.map((cents) => formatCents(cents, language)),
  ];
  const rows = expenseCategories.map((row) =>
    cells(row.category.name[language], row.count, row.amountCents, row.countedCents),
  );
  return [
    table({
      heading: t.costsByCategory,
      columns: [
        { title: t.category },
        ...[t.count, t.paid, t.deductible].map((title) => figureColumn(title, 17)),
      ],
      rows: [...rows, { total: cells(t.total, expenses.length, totals.spentCents, totals.costsCents) }],
    }),
    note(t.costsNote),
  ];
}

export function childTable({ children, totals }: YearReport, language: Language): Html {
  const t = overviewText[language];
  const rows = children.map(({ child, careMinutes }) => [
    child?.name ?? t.unknownChild,
    formatDuration(careMinutes, language),
  ]);
  return table({
    heading: t.hoursPerChild,
    columns: [{ title: t.child }, figureColumn(t.careHours, 17)],
    rows:
      rows.length > 0 ? [...rows, { total: [t.total, formatDuration(totals.careMinutes, language)] }] : [],
  });
}

export function tripTable({ trips, totals }: YearReport, language: Language): Html {
  const t = overviewText[language];
  const rows = trips.map((trip) => [
    formatTypedDay(trip.date),
    `${trip.from} – ${trip.to}${trip.returnTrip ? ` (${t.returnTrip})` : ''}`,
    trip.purpose,
    formatKm(trip.totalKm, language),
    formatCents(trip.rateCents, language),
    formatCents(trip.deductibleCents, language),
  ]);
  const total = [
    t.total,
    '',
    '',
    formatKm(totals.km, language),
    '',
    formatCents(totals.mileageCents, language),
  ];
  return table({
    heading: t.tripLog,
    columns: [
      { title: t.date, widthPct: 12 },
      { title: t.route },
      { title: t.purpose, widthPct: 20 },
      figureColumn(t.distance, 13),
      figureColumn(t.rate, 9),
      figureColumn(t.deductible, 13),
    ],
    rows: rows.length > 0 ? [...rows, { total }] : [],
  });
}

/** In whole euros, as the filing sheet gives them. */
export function assetTable(assets: readonly AssetYear[], language: Language): Html {
  const t = overviewText[language];
  const headings = filingText[language].assets;
  const euros = (cents: number): string => formatWholeEuros(cents, language);
  const rows = assets.map(({ expense, disposal, ...asset }) => [
    [
      expense.description || expense.counterparty,
      formatTypedDay(expense.date),
      disposal && t.soldOn(formatTypedDay(disposal.date), euros(disposal.proceedsCents)),
    ]
      .filter(Boolean)
      .join(', '),
    ...[
      asset.costCents,
      asset.residualCents,
      asset.openingCents,
      asset.depreciationCents,
      asset.closingCents,
    ].map(euros),
  ]);
  const figures = [
    headings.cost,
    headings.residual,
    headings.opening,
    headings.depreciation,
    headings.closing,
  ];
  return table({
    heading: headings.title,
    columns: [{ title: t.asset }, ...figures.map((title) => figureColumn(title, 14))],
    rows,
  });
}

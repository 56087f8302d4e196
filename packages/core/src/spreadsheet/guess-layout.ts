import { transactionCsvText } from '../csv-export';
import {
  cellAt,
  dayOrderOf,
  isFormulaError,
  isTotalRow,
  keyword,
  MAX_PREAMBLE_ROWS,
  parseCentsCell,
  parseDayCell,
  sideNamedBy,
  type Table,
  type TableRow,
  wordsAt,
} from '../import-tables';
import { LANGUAGES } from '../language';
import { sortedBy } from '../lists';
import { bodyOf, columnCountOf, MAX_COLUMNS, type Role, type SheetLayout } from './sheet-layout';

type Columns = SheetLayout['columns'];

const SAMPLE_ROWS = 50;

/** Tried in this order, after the headings of our own CSV. An amount with VAT goes before one without, and a sum before a price. */
const HEADINGS: readonly (readonly [Role, RegExp])[] = [
  ['date', /^(?!verval|due|geboorte).*(?:datum|date)/],
  [
    'income',
    /^(?:bedrag)?(?:inkomst(?:en)?|income|(?:te)?ontvang(?:en|sten?)|opbrengst(?:en)?|omzet|in|bij|credit|moneyin)(?:incl.*|zakelijk|euro?)?$/,
  ],
  [
    'expense',
    /^(?:bedrag)?(?:uitgaven?|kosten|expenses?|costs?|uit|af|deb[ei]t|out|moneyout)(?:incl.*|zakelijk|euro?)?$/,
  ],
  ['amount', /incl/],
  ['amount', /^(?:bedrag|amount|totaal|total)(?!ex|.*(?:btw|vat|uren|hours))/],
  ['amount', /^(?:prijs|price|eur)(?!per|.*(?:btw|vat))/],
  ['side', /^(?:afbij|bijaf|inuit|inout|debetcredit|debitcredit)$/],
  [
    'counterparty',
    /winkel|leverancier|relatie|tegenpartij|^naam|klant|ouder|wie$|^waar$|shop|store|supplier|payee|^name/,
  ],
  [
    'description',
    /schrijving|description|^wat|toelichting|opmerking|notitie|artikel|product|^note|^item|memo/,
  ],
  ['category', /categor|rubriek|soort|^post|kostenpost|^type/],
  ['businessSharePct', /zakelijk|business/],
];

function columnsNamedIn({ cells }: TableRow): Columns {
  const columns: Columns = {};
  const free = new Map(cells.slice(0, MAX_COLUMNS).map((cell, column) => [column, keyword(cell)]));
  const claim = (role: Role, fits: (heading: string) => boolean): void => {
    const column = [...free].find(([, heading]) => fits(heading))?.[0];
    if (column === undefined || columns[role] !== undefined) return;
    columns[role] = column;
    free.delete(column);
  };
  for (const language of LANGUAGES) {
    for (const [role, own] of Object.entries(transactionCsvText[language].headers))
      claim(role as Role, (heading) => heading === keyword(own));
  }
  for (const [role, pattern] of HEADINGS) claim(role, (heading) => pattern.test(heading));
  return columns;
}

const isDay = (cell: string): boolean =>
  (parseDayCell(cell, 'day-first') ?? parseDayCell(cell, 'month-first')) !== undefined;
const isAmount = (cell: string): boolean => parseCentsCell(cell).ok;

function findHeader({ rows }: Table): TableRow | undefined {
  const top = rows
    .slice(0, MAX_PREAMBLE_ROWS)
    .filter(({ cells }) => !cells.slice(0, MAX_COLUMNS).some(isDay));
  const namedCount = (row: TableRow): number => Object.keys(columnsNamedIn(row)).length;
  const [best] = sortedBy(top, (row) => -namedCount(row));
  if (best && namedCount(best) > 1) return best;

  // Headings in words of her own stand just above the first row with a date.
  const first = rows
    .slice(0, MAX_PREAMBLE_ROWS)
    .findIndex(({ cells }) => cells.some(isDay) && cells.some(isAmount));
  const above = rows[first - 1];
  return above?.cells.some((cell) => isAmount(cell) || isFormulaError(cell)) ? undefined : above;
}

/** Fills in by their content the columns that no heading gave away. */
function completed(named: Columns, sample: readonly TableRow[]): Columns {
  const columns = { ...named };
  const width = columnCountOf(sample);
  const mostly = (column: number | undefined, test: (cell: string) => unknown): boolean => {
    const filled = sample.map((row) => wordsAt(row, column)).filter(Boolean);
    return filled.filter(test).length > filled.length / 2;
  };
  const claim = (role: Role, test: (cell: string) => unknown): void => {
    const taken = Object.values(columns);
    const column = [...Array(width).keys()].find((at) => !taken.includes(at) && mostly(at, test));
    if (column !== undefined) columns[role] ??= column;
  };

  // "Soort" may say income or cost, but as often holds the category.
  if (columns.side !== undefined && !mostly(columns.side, sideNamedBy)) {
    columns.category ??= columns.side;
    delete columns.side;
  }
  // Our own extras mean nothing in a sheet that is not ours, where "Zonder btw" is just a sum.
  const isOurs = columns.inProfit !== undefined;
  if (!isOurs)
    for (const role of ['amountWithoutVat', 'vatPct', 'yearsOfUse', 'deductiblePct'] as const)
      delete columns[role];
  if (columns.income !== undefined && columns.expense !== undefined) delete columns.amount;
  if (columns.amount !== undefined) for (const role of ['income', 'expense'] as const) delete columns[role];

  claim('date', isDay);
  claim('side', sideNamedBy);
  if ((columns.amount ?? columns.income ?? columns.expense) === undefined) {
    claim('amount', (cell) => isAmount(cell) && /[.,€]/.test(cell));
    claim('amount', isAmount);
  }
  if (columns.counterparty === undefined) claim('description', (cell) => /[a-z]{2}/i.test(cell));
  return columns;
}

function amountsAreIn(table: Table, rows: readonly TableRow[], columns: Columns): SheetLayout['amountsAre'] {
  const named = (table.name ?? '')
    .split(/[^a-z]+/i)
    .filter((word) => word.length > 3)
    .map(sideNamedBy)
    .filter(Boolean);
  if (named.length === 1) return named[0];
  const minusCount = rows.filter((row) =>
    /[-−(]/.test(cellAt(row, columns.amount).replace(/,-+$/, '')),
  ).length;
  // A few minus signs may as well be refunds in a list of costs.
  return minusCount > rows.length / 4 ? 'signed' : undefined;
}

export function guessLayout(table: Table): SheetLayout {
  const header = findHeader(table);
  const named = header ? columnsNamedIn(header) : {};
  const rows = bodyOf(table, header).filter((row) => !isTotalRow(row, named.date));
  const columns = completed(named, rows.slice(0, SAMPLE_ROWS));
  const dayOrder = dayOrderOf(rows.map((row) => cellAt(row, columns.date))).order;
  return { header, columns, amountsAre: amountsAreIn(table, rows, columns), dayOrder };
}

/** Whether `01/02/2026` occurs with nothing that says which comes first. */
export function isDayOrderInDoubt(table: Table, { header, columns }: SheetLayout): boolean {
  return dayOrderOf(bodyOf(table, header).map((row) => cellAt(row, columns.date))).doubtAt !== undefined;
}

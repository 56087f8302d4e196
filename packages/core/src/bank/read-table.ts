import {
  cellAt,
  cleanText,
  dayOrderOf,
  dayReader,
  isTotalRow,
  keyword,
  mayBeFigure,
  parseCentsCell,
  plainNumber,
  readCents,
  refuseFile,
  sideNamedBy,
  type Table,
  type TableRow,
  wordsAt,
} from '../import-tables';
import { groupBy } from '../lists';
import { type Details, splitDetails } from './details';
import { type FoundLayout, findLayout } from './find-layout';
import { accountKey, emptyStatement, isEuro, type Statement } from './transaction';

const COMPLETED = ['completed', 'voltooid'];

interface BalanceStep {
  readonly account: string;
  readonly beforeCents: number;
  readonly afterCents: number;
}

function amountCentsOf(row: TableRow, { columns }: FoundLayout): number {
  const cents = readCents(cellAt(row, columns.amount), row.number);
  if (columns.direction === undefined) {
    const fee = cellAt(row, columns.fee);
    return cents - (fee ? readCents(fee, row.number) : 0);
  }
  const direction = cellAt(row, columns.direction);
  const side = sideNamedBy(direction) ?? refuseFile('side-unknown', row.number, direction);
  return side === 'income' ? cents : 0 - Math.abs(cents);
}

function descriptionOf(row: TableRow, { description, quotedDescription }: FoundLayout): string {
  const quoted =
    quotedDescription && /^'(.*?)'(?:, |$)/s.exec(row.cells.slice(description[0]).join(', '))?.[1];
  return quoted ?? description.map((column) => wordsAt(row, column)).join(' ');
}

function detailsOf(row: TableRow, layout: FoundLayout): Details {
  const text = descriptionOf(row, layout);
  const details = layout.packedDescription
    ? splitDetails(text)
    : { counterparty: '', description: cleanText(text) };
  const counterparty = cleanText(wordsAt(row, layout.columns.counterparty)) || details.counterparty;
  return { counterparty, description: details.description };
}

function balanceStepOf(row: TableRow, { columns }: FoundLayout, amountCents: number): BalanceStep[] {
  const balance = parseCentsCell(cellAt(row, columns.balanceAfter ?? columns.balanceBefore));
  if (!balance.ok) return [];
  const beforeCents = balance.value - (columns.balanceAfter === undefined ? 0 : amountCents);
  return [{ account: cellAt(row, columns.account), beforeCents, afterCents: beforeCents + amountCents }];
}

/** In whatever order the rows stand, each but the first of an account starts where another ended. */
function formOneChain(steps: readonly BalanceStep[]): boolean {
  const ends = groupBy(steps, ({ afterCents }) => afterCents);
  return steps.filter(({ beforeCents }) => !ends.get(beforeCents)?.pop()).length <= 1;
}

function transactionRows({ rows, columns }: FoundLayout): TableRow[] {
  return rows.filter((row) => row.cells.some(mayBeFigure) && !isTotalRow(row, columns.date));
}

/** Undefined when the table is no bank's. */
export function readBankTable(table: Table): Statement | undefined {
  const layout = findLayout(table);
  if (!layout) return undefined;

  const { columns } = layout;
  const rows = transactionRows(layout);
  const { order, doubtAt } = dayOrderOf(rows.map((row) => cellAt(row, columns.date)));
  const doubtful = doubtAt === undefined ? undefined : rows[doubtAt];
  if (doubtful) refuseFile('date-ambiguous', doubtful.number, cellAt(doubtful, columns.date));

  const readDay = dayReader(order);
  const statement = emptyStatement('table');
  const steps: BalanceStep[] = [];
  for (const row of rows) {
    if (!layout.fits(row)) refuseFile('row-misshapen', row.number, row.cells.join(' '));
    const currency = cellAt(row, columns.currency);
    const state = cellAt(row, columns.state);
    if (state && !COMPLETED.includes(keyword(state))) statement.notCompleted += 1;
    else if (!isEuro(currency)) statement.otherCurrencies.push(currency);
    else {
      const date = readDay(cellAt(row, columns.date), row.number);
      const amountCents = amountCentsOf(row, layout);
      const account = accountKey(plainNumber(cellAt(row, columns.account)));
      statement.transactions.push({ date, amountCents, ...detailsOf(row, layout), account });
      steps.push(...balanceStepOf(row, layout, amountCents));
    }
  }
  statement.balancesAgree = [...groupBy(steps, ({ account }) => account).values()].every(formOneChain);
  return statement;
}

import {
  cellAt,
  keyword,
  MAX_PREAMBLE_ROWS,
  mayBeFigure,
  refuseFile,
  type Table,
  type TableRow,
} from '../import-tables';
import { sortedBy } from '../lists';
import {
  DIRECTION_HEADINGS,
  type Field,
  NAMED_LAYOUTS,
  type NamedLayout,
  POSITIONAL_LAYOUTS,
  type PositionalLayout,
} from './layouts';

/** Her own list with a date, a name, a description and an amount must not pass for a bank's. */
const MIN_KNOWN_HEADINGS = 5;

/** Without one of these the figures would be wrong, where the layout has it. */
const ESSENTIAL: readonly Field[] = ['date', 'amount', 'direction', 'fee', 'state'];

/** A layout as it lies in one file. */
export interface FoundLayout
  extends Pick<PositionalLayout, 'description' | 'packedDescription' | 'quotedDescription'> {
  readonly columns: Partial<Record<Field, number>>;
  readonly rows: readonly TableRow[];
  /** False for a row whose cells have shifted. */
  readonly fits: (row: TableRow) => boolean;
}

interface Candidate {
  readonly layout: NamedLayout;
  readonly header: TableRow;
  readonly columns: Partial<Record<Field, number>>;
  readonly description: number[];
  readonly knownHeadings: number;
}

/** Gives -1 for a heading that is not there. */
function columnFinder(header: TableRow): (spellings: string) => number {
  const headings = header.cells.map(keyword);
  return (spellings) =>
    spellings
      .split('|')
      .map((spelling) => headings.indexOf(keyword(spelling)))
      .find((column) => column >= 0) ?? -1;
}

function candidate(layout: NamedLayout, header: TableRow): Candidate {
  const columnOf = columnFinder(header);
  const found = Object.entries(layout.headings)
    .map(([field, spellings]) => [field, columnOf(spellings)] as const)
    .filter(([, column]) => column >= 0);
  const description = layout.description.map(columnOf).filter((column) => column >= 0);
  const knownHeadings = new Set([...found.map(([, column]) => column), ...description]).size;
  return { layout, header, columns: Object.fromEntries(found), description, knownHeadings };
}

function missingHeading({ layout, columns }: Candidate): string | undefined {
  const field = ESSENTIAL.find((essential) => layout.headings[essential] && columns[essential] === undefined);
  return field && layout.headings[field]?.replaceAll('|', ' / ');
}

function findNamed({ rows }: Table): FoundLayout | undefined {
  const candidates = rows
    .slice(0, MAX_PREAMBLE_ROWS)
    .flatMap((header) => NAMED_LAYOUTS.map((layout) => candidate(layout, header)))
    .filter(({ knownHeadings }) => knownHeadings >= MIN_KNOWN_HEADINGS);
  const [best] = sortedBy(candidates, (one) => (missingHeading(one) ? 0.5 : 0) - one.knownHeadings);
  if (!best) return undefined;

  const { layout, header, columns, description } = best;
  const missing = missingHeading(best);
  if (missing) refuseFile('column-missing', header.number, missing);
  const width = header.cells.findLastIndex(Boolean) + 1;
  const direction = columnFinder(header)(DIRECTION_HEADINGS);
  return {
    ...layout,
    columns: direction < 0 ? columns : { direction, ...columns },
    description,
    rows: rows.filter(
      (row) => row.number > header.number && cellAt(row, columns.date) !== cellAt(header, columns.date),
    ),
    fits: (row) =>
      row.cells.findLastIndex(Boolean) < width ||
      (layout.quotedDescription === true && cellAt(row, description[0]).startsWith("'")),
  };
}

function findPositional({ rows }: Table): FoundLayout | undefined {
  for (const layout of POSITIONAL_LAYOUTS) {
    const shape = Object.entries(layout.shape);
    const fits = (row: TableRow): boolean =>
      shape.every(([column, pattern]) => pattern.test(cellAt(row, Number(column))));
    const first = rows.slice(0, MAX_PREAMBLE_ROWS).find(fits);
    if (!first) continue;
    // Only a row without an amount can be a title: a damaged first transaction must not vanish.
    const isTitle = (row: TableRow): boolean =>
      row.number < first.number && !mayBeFigure(cellAt(row, layout.columns.amount));
    return { ...layout, fits, rows: rows.filter((row) => !isTitle(row)) };
  }
  return undefined;
}

export function findLayout(table: Table): FoundLayout | undefined {
  return findNamed(table) ?? findPositional(table);
}

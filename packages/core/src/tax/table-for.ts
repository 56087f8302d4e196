import type { TaxTable } from './table';
import { BUNDLED_TABLES } from './tables';

export function bundledTable(year: number): TaxTable | undefined {
  return BUNDLED_TABLES.find((table) => table.year === year);
}

function isNewer(table: TaxTable, other: TaxTable): boolean {
  return table.year === other.year ? Number(table.version) > Number(other.version) : table.year > other.year;
}

/**
 * The year's table, or else the latest one, which is then "assumed". A fetched table replaces the bundled one,
 * unless an update of the app has brought a higher version since.
 */
export function tableFor(year: number, fetched: readonly TaxTable[] = []): TaxTable {
  const tables = [...fetched, ...BUNDLED_TABLES];
  const own = tables.filter((table) => table.year === year);
  return (own.length > 0 ? own : tables).reduce((best, table) => (isNewer(table, best) ? table : best));
}

export type TableStanding = 'enacted' | 'provisional' | 'assumed';

export function tableStanding(table: TaxTable, year: number): TableStanding {
  if (table.year !== year) return 'assumed';
  return table.provisional ? 'provisional' : 'enacted';
}

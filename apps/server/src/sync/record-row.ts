import type { SyncTables } from './tables';

export const RECORD_COLUMNS = ['id', 'revision', 'deleted', 'body'] as const;

export type RecordRow = Pick<SyncTables['records'], (typeof RECORD_COLUMNS)[number]>;

/** The rows as a JSON array of the protocol's server records. A body is JSON already, and goes out unparsed. */
export function rowsAsJson(rows: readonly RecordRow[]): string {
  const items = rows.map(
    ({ body, deleted, revision }) => `{"record":${body},"deleted":${deleted === 1},"revision":${revision}}`,
  );
  return `[${items.join(',')}]`;
}

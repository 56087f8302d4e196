import type { AnyRecord, Change, Kind } from '../records';

/** What setting up and looking around leave behind. */
const SETTINGS: ReadonlySet<Kind> = new Set(['profile', 'situation', 'deductionChoice', 'exportJob']);

/** A download is loaded only into an empty account, so that nothing is overwritten or counted twice. */
export function isEmptyAccount(records: readonly AnyRecord[]): boolean {
  return records.every(({ kind }) => SETTINGS.has(kind));
}

/** The download takes the place of what Setup made, whose tax situation would overrule her real one. */
export function restoreChange(
  archived: readonly AnyRecord[],
  present: readonly AnyRecord[],
  userId: string,
): Change {
  const archivedIds = new Set(archived.map(({ id }) => id));
  return {
    save: archived.map((record) => (record.kind === 'profile' ? { ...record, userId } : record)),
    remove: present.filter(({ id, kind }) => kind !== 'profile' && !archivedIds.has(id)).map(({ id }) => id),
  };
}

import type { PushedRecord, WireRecord } from './protocol';

/**
 * A version vector: how many edits of each writer a version includes. It tells which of two versions
 * builds on the other without asking any clock.
 */
export type Edits = Readonly<Record<string, number>>;

/** The side of a conflict that does not count for now. `fields` are the ones in dispute. */
export interface Rival {
  readonly record: WireRecord;
  readonly fields: readonly string[];
}

export interface Content {
  readonly record: WireRecord;
  readonly deleted: boolean;
  readonly rivals?: readonly Rival[];
}

export interface Version extends Content {
  readonly edits: Edits;
}

export function contentOf(record: WireRecord, deleted: boolean, rivals?: readonly Rival[]): Content {
  return rivals?.length ? { record, deleted, rivals } : { record, deleted };
}

export function versionOf({ record, deleted, rivals }: Content, edits: Edits): Version {
  return rivals?.length ? { record, deleted, rivals, edits } : { record, deleted, edits };
}

export function includesEdits(edits: Edits, other: Edits): boolean {
  return Object.entries(other).every(([writer, count]) => (edits[writer] ?? 0) >= count);
}

export function commonEdits(edits: Edits, other: Edits): Edits {
  const shared = Object.entries(other).filter(([writer]) => writer in edits);
  return Object.fromEntries(shared.map(([writer, count]) => [writer, Math.min(count, edits[writer] ?? 0)]));
}

export function joinEdits(edits: Edits, other: Edits): Edits {
  const joined = { ...edits };
  for (const [writer, count] of Object.entries(other)) joined[writer] = Math.max(count, joined[writer] ?? 0);
  return joined;
}

/** Edits and rivals travel inside the record, so the server stores them without knowing of them. */
export function toWire({ record, deleted, edits, rivals }: Version): Omit<PushedRecord, 'baseRevision'> {
  return { record: rivals ? { ...record, edits, rivals } : { ...record, edits }, deleted };
}

export function fromWire({ record: packed, deleted }: Omit<PushedRecord, 'baseRevision'>): Version {
  const { edits = {}, rivals, ...record } = packed as WireRecord & Pick<Partial<Version>, 'edits' | 'rivals'>;
  return versionOf({ record, deleted, rivals }, edits);
}

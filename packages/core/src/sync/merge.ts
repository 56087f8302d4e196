import { dequal } from 'dequal';
import { fieldGroups, isMinorField } from './merge-rules';
import type { WireRecord } from './protocol';
import { type Content, contentOf, type Rival } from './version';

const UNKNOWN = Symbol('unknown');

export function differsIn(fields: readonly string[], one: WireRecord, other: WireRecord): boolean {
  return fields.some((field) => !dequal(one[field], other[field]));
}

/** `record` with these fields as `source` has them, also where it has none. */
export function withFields(record: WireRecord, fields: readonly string[], source: WireRecord): WireRecord {
  const result = { ...record };
  for (const field of fields) {
    if (source[field] === undefined) delete result[field];
    else result[field] = source[field];
  }
  return result;
}

function changedGroups(before: WireRecord, after: WireRecord): (readonly string[])[] {
  const fields = new Set([...Object.keys(before), ...Object.keys(after)]);
  return fieldGroups(after.kind, fields).filter((group) => differsIn(group, before, after));
}

/** Lays the other side's changes over the standing record, except where that one changed as well. */
function mergeFields(
  base: WireRecord,
  standing: WireRecord,
  other: WireRecord,
): { record: WireRecord; disputed: string[] } {
  const taken: string[] = [];
  const disputed: string[] = [];
  for (const group of changedGroups(base, other)) {
    if (!differsIn(group, base, standing)) taken.push(...group);
    else if (differsIn(group, standing, other)) disputed.push(...group);
  }
  return {
    record: withFields(standing, taken, other),
    disputed: disputed.filter((field) => !isMinorField(standing.kind, field)),
  };
}

/** A rival stays unless either side settled it, and comes in when either side added it. */
function mergeRivals(base: Content, standing: Content, other: Content): Rival[] {
  const has = ({ rivals = [] }: Content, rival: Rival): boolean => rivals.some((own) => dequal(own, rival));
  return [
    ...(standing.rivals ?? []).filter((rival) => has(other, rival) || !has(base, rival)),
    ...(other.rivals ?? []).filter((rival) => !has(standing, rival) && !has(base, rival)),
  ];
}

/** The deletion counts for now, and the edit waits beside it. */
function mergeWithDeletion(base: Content, deletion: Content, edit: Content): Content {
  const fields = changedGroups(base.record, edit.record).flat();
  const { record } = mergeFields(base.record, edit.record, deletion.record);
  const rivals = mergeRivals(base, deletion, edit);
  return contentOf(deletion.record, true, fields.length > 0 ? [...rivals, { record, fields }] : rivals);
}

/** Stands in for a common version that nobody has. It differs from both, so each difference is a dispute. */
export function unknownBase(one: Content, other: Content, { didExist }: { didExist: boolean }): Content {
  const fields = Object.keys({ ...one.record, ...other.record }).map((field) => [field, UNKNOWN]);
  const { id, kind } = one.record;
  return { record: { ...Object.fromEntries(fields), id, kind }, deleted: !didExist };
}

/**
 * Merges two descendants of `base`, field by field. Where both changed the same thing, `standing` counts
 * and the other side is kept as a rival, so nothing is lost and nothing counts twice.
 */
export function merge(base: Content, standing: Content, other: Content): Content {
  if (standing.deleted !== other.deleted) {
    const [deletion, living] = standing.deleted ? [standing, other] : [other, standing];
    if (!base.deleted) return mergeWithDeletion(base, deletion, living);
    return contentOf(living.record, false, mergeRivals(base, standing, other));
  }
  // Whoever makes a record or puts it back vouches for all of it, also for what the deleted one said.
  const common = base.deleted ? unknownBase(standing, other, { didExist: false }) : base;
  const { record, disputed } = mergeFields(common.record, standing.record, other.record);
  const rivals = mergeRivals(base, standing, other);
  if (disputed.length > 0 && !standing.deleted) {
    rivals.push({ record: withFields(record, disputed, other.record), fields: disputed });
  }
  return contentOf(record, standing.deleted, rivals);
}

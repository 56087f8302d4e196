import * as z from 'zod';
import { isKnownKind, type Kind, recordSchemas } from '../records';
import { type ServerRecord, type WireRecord, wireRecord } from './protocol';

const compiled: Partial<Record<Kind, z.ZodType>> = {};

/**
 * A first sync checks thousands of records, which compiled code does in a third of the time. `compile` ignores
 * `jitless`, which the web app sets.
 */
function quickSchemaOf(kind: Kind): z.ZodType {
  if (z.config().jitless) return recordSchemas[kind];
  compiled[kind] ??= z.compile(recordSchemas[kind]);
  return compiled[kind];
}

/** A kind that this app does not know is never shown or counted, so it passes. */
export function fitsItsKind(record: WireRecord): boolean {
  return !isKnownKind(record.kind) || quickSchemaOf(record.kind).validate(record);
}

const readableRivals = z.array(
  z.object({ record: wireRecord.refine(fitsItsKind), fields: z.array(z.string()) }),
);

/**
 * False when a newer app wrote what this one would show or count wrongly. What a deleted record said
 * matters only where it is about to be merged with an edit of hers.
 */
export function isReadable({ record, deleted }: ServerRecord, isEditedHere: boolean): boolean {
  if (record.rivals !== undefined && !readableRivals.validate(record.rivals)) return false;
  return (deleted && !isEditedHere) || fitsItsKind(record);
}

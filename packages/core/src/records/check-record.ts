import { accept, type Result, refuse } from '../result';
import { isKnownKind } from './kind-names';
import { type AnyRecord, recordSchemas } from './record-kinds';

type Fields = Record<string, unknown>;

function hasFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Copies to `next` whatever `stored` has and the schema dropped from it, at any depth. */
function copyUnknownFields(stored: Fields, known: Fields, next: Fields): void {
  for (const [field, value] of Object.entries(stored)) {
    const [knownValue, nextValue] = [known[field], next[field]];
    if (!(field in known)) next[field] = value;
    else if (hasFields(value) && hasFields(knownValue) && hasFields(nextValue)) {
      copyUnknownFields(value, knownValue, nextValue);
    }
  }
}

/**
 * The record as it will be stored: checked against its schema, as plain JSON, and with the fields that a
 * newer app put in the `stored` version.
 */
export function checkRecord(record: AnyRecord, stored?: Fields): Result<AnyRecord, 'record-invalid'> {
  if (!isKnownKind(record.kind)) return refuse('record-invalid');
  const schema = recordSchemas[record.kind];
  const checked = schema.safeParse(record);
  if (!checked.success) return refuse('record-invalid');

  const next: AnyRecord = JSON.parse(JSON.stringify(checked.data));
  if (stored) copyUnknownFields(stored, schema.safeParse(stored).data ?? schema.shape, next);
  return accept(next);
}

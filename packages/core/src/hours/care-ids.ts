import { derivedId, type HourEntry } from '../records';
import { type CareSpan, childDayKey } from './time-span';

/** For care that she copies or confirms instead of typing: doing so on two devices makes one entry. */
export function careEntryId({ childId, date, start }: Omit<CareSpan, 'end'>): string {
  return derivedId('care', childId, date, start);
}

/** An entry takes its id along to another day or child, so new care in its old place needs the next one. */
export function idForCare(
  care: CareSpan & { id: string },
  entriesById: ReadonlyMap<string, HourEntry>,
): string {
  const holder = entriesById.get(care.id);
  if (!holder || childDayKey(holder) === childDayKey(care)) return care.id;
  return idForCare({ ...care, id: derivedId('after-move', care.id) }, entriesById);
}

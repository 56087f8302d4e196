import { type AnyRecord, type Books, booksOf, type Child, type HourEntry } from '../../records';
import { type EntryDraft, makeEntries } from '../entries';

export function aChild(fields: Partial<Child> = {}): Child {
  return {
    id: 'emma',
    kind: 'child',
    name: 'Emma',
    birthDate: '2023-05-04',
    rateCents: 750,
    startDate: '2025-01-01',
    archived: false,
    ...fields,
  };
}

/** `when` reads `2026-03-02 08:00-13:30`. */
export function aDraft(when: string, fields: Partial<EntryDraft> = {}): EntryDraft {
  const [date = '', start = '', end = ''] = when.split(/ |-(?=\d\d:)/);
  const childId = fields.childId ?? 'emma';
  return { id: `${childId}.${date}.${start}`, childId, date, start, end, ...fields };
}

export function anEntry(when: string, child: Child = aChild(), fields: Partial<EntryDraft> = {}): HourEntry {
  const made = makeEntries([aDraft(when, { childId: child.id, ...fields })], booksOf([child]));
  if (!made.ok || !made.value[0]) throw new Error(`No entry can be made of ${when}`);
  return made.value[0];
}

export function booksWith(...records: AnyRecord[]): Books {
  return booksOf(records);
}

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { merge } from './merge';
import type { WireRecord } from './protocol';
import { afterEdit, afterReceiving, afterServerRestore, type Replica, toPushed } from './replica';
import { type Content, contentOf } from './version';

const EXPENSE = { id: 'e', kind: 'expense', description: 'Fruit', amountCents: 100, counterparty: 'Markt' };
const ENTRY = { id: 'h', kind: 'hourEntry', start: '08:00', end: '12:00', minutes: 240, amountCents: 3000 };

const living = (fields = {}, base: WireRecord = EXPENSE): Content =>
  contentOf(JSON.parse(JSON.stringify({ ...base, ...fields })), false);
const deleted = (fields = {}): Content => ({ ...living(fields), deleted: true });

describe('merging', () => {
  test('changes to different fields both survive, a removed and an unknown field included', () => {
    const merged = merge(
      living(),
      living({ amountCents: 200, later: 1 }),
      living({ counterparty: undefined }),
    );
    expect(merged).toStrictEqual(living({ amountCents: 200, later: 1, counterparty: undefined }));
  });

  test('of two amounts one counts and the other is kept', () => {
    const merged = merge(
      living(),
      living({ amountCents: 200 }),
      living({ amountCents: 300, description: 'Brood' }),
    );
    expect(merged.record).toMatchObject({ amountCents: 200, description: 'Brood' });
    expect(merged.rivals).toMatchObject([{ record: { amountCents: 300 } }]);
  });

  test('an earlier start and a later end are not combined into hours that nobody entered', () => {
    const earlier = living({ start: '07:00', minutes: 300, amountCents: 3750 }, ENTRY);
    const later = living({ end: '13:00', minutes: 300, amountCents: 3750 }, ENTRY);
    const merged = merge(living({}, ENTRY), earlier, later);
    expect([merged.record, merged.rivals?.[0]?.record]).toEqual([earlier.record, later.record]);
  });

  test('switching the year in view on two devices asks her nothing', () => {
    const profile = (taxYear: number): Content => living({ taxYear }, { id: 'profile', kind: 'profile' });
    expect(merge(profile(2026), profile(2025), profile(2027))).toEqual(profile(2025));
  });

  test('a deletion counts and the edit waits beside it, whichever came first', () => {
    const edit = living({ amountCents: 200 });
    for (const merged of [merge(living(), deleted(), edit), merge(living(), edit, deleted())]) {
      expect(merged).toMatchObject({ deleted: true, rivals: [{ record: edit.record }] });
    }
  });

  test('a record that two devices put back differently keeps both versions', () => {
    const merged = merge(deleted(), living({ amountCents: 200 }), living());
    expect(merged).toMatchObject({ record: { amountCents: 200 }, rivals: [{ record: EXPENSE }] });
  });

  const value = fc.constantFrom(undefined, 1, 2, 3);
  const version = fc
    .record({ amountCents: value, description: value, later: value })
    .map((fields) => living(fields));

  test('no value that either side entered is lost', () => {
    fc.assert(
      fc.property(version, version, version, (base, one, other) => {
        const { record, rivals = [] } = merge(base, one, other);
        for (const field of ['amountCents', 'description', 'later']) {
          const kept = [record, ...rivals.map((rival) => rival.record)].map((it) => it[field]);
          const entered = [one, other]
            .map((side) => side.record[field])
            .filter((it) => it !== base.record[field]);
          expect(kept).toEqual(expect.arrayContaining(entered));
        }
      }),
    );
  });

  test('a side that changed nothing, or the same, adds nothing', () => {
    fc.assert(
      fc.property(version, version, (base, edit) => {
        expect([merge(base, edit, base), merge(base, base, edit), merge(base, edit, edit)]).toEqual([
          edit,
          edit,
          edit,
        ]);
      }),
    );
  });
});

describe('a copy on a device', () => {
  const onServer = (replica: Replica, revision: number) => ({ ...toPushed(replica), revision });
  const synced = afterReceiving(undefined, onServer(afterEdit(undefined, living(), 'a'), 1));

  test('an edit after a lost reply is no conflict, even when it goes back to the old value', () => {
    const sent = afterEdit(synced, living({ amountCents: 200 }), 'a');
    const merged = afterReceiving(afterEdit(sent, living(), 'a'), onServer(sent, 2));
    expect(merged).toMatchObject({ record: EXPENSE, revision: 2, unsent: {} });
    expect(merged.rivals).toBeUndefined();
  });

  test('a record whose reply was lost stays deleted when another device deleted it meanwhile', () => {
    const sent = afterEdit(undefined, living(), 'a');
    const received = afterReceiving(sent, onServer(afterEdit(sent, deleted(), 'b'), 2));
    expect(received).toEqual({ ...deleted(), edits: { a: 1, b: 1 }, revision: 2 });
  });

  test('old news changes nothing', () => {
    const edited = afterEdit(synced, living({ amountCents: 200 }), 'a');
    expect(afterReceiving(edited, onServer(synced, 1))).toBe(edited);
  });

  test('two devices that each made the record differ on a field that only one filled in', () => {
    const theirs = afterEdit(undefined, living({ counterparty: undefined }), 'b');
    const merged = afterReceiving(afterEdit(undefined, living(), 'a'), onServer(theirs, 1));
    expect(merged.rivals).toEqual([{ record: EXPENSE, fields: ['counterparty'] }]);
  });

  test('after a restore, an undo is not overruled by an edit of the value that it took back', () => {
    const undone = afterEdit(synced, living({ amountCents: 200 }), 'b');
    const mine = afterReceiving(afterServerRestore(afterEdit(undone, living(), 'b')), onServer(synced, 1));
    const merged = afterReceiving(mine, onServer(afterEdit(undone, living({ amountCents: 300 }), 'c'), 2));
    expect(merged).toMatchObject({ record: { amountCents: 300 }, rivals: [{ record: EXPENSE }] });
  });

  test('after a restore the later version wins without a question, whichever side holds it', () => {
    const later = afterReceiving(synced, onServer(afterEdit(synced, living({ amountCents: 200 }), 'b'), 9));
    const kept = afterReceiving(afterServerRestore(later), onServer(synced, 1));
    const taken = afterReceiving(afterServerRestore(synced), onServer(later, 1));
    expect(kept).toMatchObject({ record: later.record, unsent: {} });
    expect(taken).toEqual({ ...later, revision: 1 });
    expect(kept.rivals).toBeUndefined();
  });
});

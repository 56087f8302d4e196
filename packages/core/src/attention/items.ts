import {
  type CareBooks,
  findDoubleBookings,
  findMovedBookings,
  findOverlaps,
  invoicedIncomeIds,
} from '../hours';
import { groupBy, sortedBy } from '../lists';
import { type AnyRecord, type Books, type Income, isKnownKind } from '../records';
import {
  contentOf,
  livingRecord,
  type Plan,
  planChange,
  planChoice,
  planPuttingBack,
  planTogether,
  planUndo,
  type Refusal,
  type Replica,
  recordWithRival,
} from '../sync';
import { findDeletedBookings, planHoursBack } from './deleted-hours';

type AttentionBooks = CareBooks & Pick<Books, 'movedEntry'>;

export interface Side {
  /** Absent where this side is that the record is gone. */
  readonly record: AnyRecord | undefined;
  /** Makes this side the outcome. Absent where that cannot be done in one step. */
  readonly choose?: Plan;
}

/** Something that only she can settle. Until then `first` counts and `second` does not. */
export interface AttentionItem {
  readonly type:
    | 'both-changed'
    | 'changed-and-deleted'
    | 'refused'
    | 'overlap'
    | 'booked-twice'
    | 'hours-moved'
    | 'hours-deleted'
    | 'child-deleted';
  readonly key: string;
  readonly subject: AnyRecord;
  readonly first: Side;
  readonly second: Side;
  readonly refusal?: Refusal;
}

function rivalItems(replica: Replica): AttentionItem[] {
  return (replica.rivals ?? []).map((rival, index) => {
    const other = recordWithRival(replica, rival) as AnyRecord;
    return {
      type: replica.deleted ? 'changed-and-deleted' : 'both-changed',
      key: `rival ${replica.record.id} ${index}`,
      subject: livingRecord(replica) ?? other,
      first: { record: livingRecord(replica), choose: planChoice(rival, 'standing') },
      second: { record: other, choose: planChoice(rival, 'rival') },
    };
  });
}

function refusedItems(replica: Replica): AttentionItem[] {
  const { record, revision, unsent } = replica;
  if (!unsent?.refusal) return [];
  const onServer = (revision > 0 && unsent.ancestors[0]) || contentOf(record, true);
  return [
    {
      type: 'refused',
      key: `refused ${record.id}`,
      subject: record as AnyRecord,
      first: { record: livingRecord(replica) },
      second: { record: livingRecord(onServer), choose: planUndo([{ from: onServer, to: replica }]) },
      refusal: unsent.refusal,
    },
  ];
}

const removing = ({ id }: AnyRecord): Plan => planChange({ remove: [id] });

function overlapItems(books: CareBooks): AttentionItem[] {
  const locks = invoicedIncomeIds(books.income);
  return (
    findOverlaps(books)
      // When both are locked, she first settles the income that holds them.
      .filter(({ extra }) => !locks.has(extra.id))
      .map(({ kept, extra }) => ({
        type: 'overlap',
        key: `overlap ${extra.id}`,
        subject: kept,
        first: { record: kept, choose: removing(extra) },
        second: { record: extra, choose: locks.has(kept.id) ? undefined : removing(kept) },
      }))
  );
}

function bookedTwiceItems(books: CareBooks): AttentionItem[] {
  return findDoubleBookings(books.income).map(({ kept, extra }) => {
    const repeatsItself = kept.id === extra.id;
    return {
      type: 'booked-twice',
      key: `booked-twice ${extra.id}`,
      subject: kept,
      first: { record: kept, choose: repeatsItself ? undefined : removing(extra) },
      second: { record: repeatsItself ? undefined : extra, choose: removing(kept) },
    };
  });
}

function withoutHours(booked: Income, corrected: Income | undefined): Side {
  return { record: corrected, choose: corrected ? planChange({ save: [corrected] }) : removing(booked) };
}

function movedHoursItems(books: AttentionBooks): AttentionItem[] {
  return findMovedBookings(books).map(({ booked, corrected, moves }) => ({
    type: 'hours-moved',
    key: `hours-moved ${booked.id}`,
    subject: booked,
    first: withoutHours(booked, corrected),
    second: {
      record: booked,
      choose: planTogether([
        planChange({ remove: moves.map(({ id }) => id) }),
        planHoursBack(booked, moves, books),
      ]),
    },
  }));
}

function deletedHoursItems(books: AttentionBooks): AttentionItem[] {
  return findDeletedBookings(books).map(({ booked, corrected, moves }) => ({
    type: 'hours-deleted',
    key: `hours-deleted ${booked.id}`,
    subject: booked,
    first: { record: booked, choose: planHoursBack(booked, moves, books) },
    second: withoutHours(booked, corrected),
  }));
}

/** One device deleted a child without hours while another entered the first. */
function deletedChildItems(books: CareBooks): AttentionItem[] {
  const childIds = new Set(books.child.map(({ id }) => id));
  const locks = invoicedIncomeIds(books.income);
  const orphans = sortedBy(
    books.hourEntry.filter(({ childId }) => !childIds.has(childId)),
    ({ date, id }) => date + id,
  );
  return [...groupBy(orphans, ({ childId }) => childId)].map(([childId, entries]) => {
    const remove = entries.map(({ id }) => id);
    const subject = entries[0] as AnyRecord;
    return {
      type: 'child-deleted',
      key: `child-deleted ${childId}`,
      subject,
      first: { record: subject, choose: planPuttingBack(childId) },
      second: {
        record: undefined,
        choose: remove.some((id) => locks.has(id)) ? undefined : planChange({ remove }),
      },
    };
  });
}

/** `troubled` are the refused and disputed records of all years; `books` are one year's. */
export function attentionItems(troubled: readonly Replica[], books: AttentionBooks): AttentionItem[] {
  // A kind from a newer app waits for a device that can show it.
  const known = troubled.filter(({ record }) => isKnownKind(record.kind));
  return [
    ...known.flatMap(refusedItems),
    ...known.flatMap(rivalItems),
    ...movedHoursItems(books),
    ...bookedTwiceItems(books),
    ...deletedHoursItems(books),
    ...overlapItems(books),
    ...deletedChildItems(books),
  ];
}

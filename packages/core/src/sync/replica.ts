import { dequal } from 'dequal';
import { merge, unknownBase } from './merge';
import type { PushedRecord, ServerRecord } from './protocol';
import {
  type Content,
  commonEdits,
  fromWire,
  includesEdits,
  joinEdits,
  toWire,
  type Version,
  versionOf,
} from './version';

/** Why the server would not store a record. */
export interface Refusal {
  readonly field: string;
  readonly problem: string;
}

/** A device's copy of one record, with all that syncing it takes, so that each step is a single write. */
export interface Replica extends Version {
  /** The server's revision that this copy builds on; 0 for none. */
  readonly revision: number;
  /** Present while this version is not known to be on the server. */
  readonly unsent?: {
    /** Earlier versions, oldest first. Any of them may have reached the server while its reply got lost. */
    readonly ancestors: readonly Version[];
    readonly refusal?: Refusal;
  };
}

function replicaOf(version: Version, revision: number, unsent?: Replica['unsent']): Replica {
  const replica = Object.assign(versionOf(version, version.edits), { revision });
  return unsent ? Object.assign(replica, { unsent }) : replica;
}

export function afterEdit(replica: Replica | undefined, content: Content, writer: string): Replica {
  if (!replica) return replicaOf(versionOf(content, { [writer]: 1 }), 0, { ancestors: [] });
  const edits = { ...replica.edits, [writer]: (replica.edits[writer] ?? 0) + 1 };
  const ancestors = [...(replica.unsent?.ancestors ?? []), versionOf(replica, replica.edits)];
  return replicaOf(versionOf(content, edits), replica.revision, { ancestors });
}

export function toPushed(replica: Replica): PushedRecord {
  return { ...toWire(replica), baseRevision: replica.revision };
}

function reconcile(mine: Version, ancestors: readonly Version[], theirs: Version): Content {
  const common = commonEdits(mine.edits, theirs.edits);
  // Against an earlier version than the last common one, going back to an old value would look like no edit.
  const base = ancestors.filter(({ edits }) => dequal(edits, common)).pop();
  if (base) return merge(base, theirs, mine);
  if (includesEdits(mine.edits, theirs.edits)) return mine;
  // Two devices each made this record, or a restore took their common version away.
  return merge(unknownBase(theirs, mine, { didExist: Object.keys(common).length > 0 }), theirs, mine);
}

/** The copy after hearing how the server holds the record. Old news gives the same copy back. */
export function afterReceiving(replica: Replica | undefined, received: ServerRecord): Replica {
  if (replica && received.revision <= replica.revision) return replica;
  const theirs = fromWire(received);
  if (!replica?.unsent || includesEdits(theirs.edits, replica.edits)) {
    return replicaOf(theirs, received.revision);
  }
  const content = reconcile(replica, replica.unsent.ancestors, theirs);
  const version = versionOf(content, joinEdits(replica.edits, theirs.edits));
  return replicaOf(version, received.revision, { ancestors: [theirs] });
}

/** A refusal holds only for the version that was sent: she may have mended the record since. */
export function afterRefusal(replica: Replica, sent: Version, refusal: Refusal): Replica {
  if (!replica.unsent || !includesEdits(sent.edits, replica.edits)) return replica;
  return replicaOf(replica, replica.revision, { ancestors: replica.unsent.ancestors, refusal });
}

/** A restored server may lack any version and counts its revisions anew, so everything is offered again. */
export function afterServerRestore(replica: Replica): Replica {
  return replicaOf(replica, 0, { ancestors: replica.unsent?.ancestors ?? [] });
}

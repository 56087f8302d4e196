import type { ApiClient } from '@childminder/api';
import { accept, type Result, refuse } from '@childminder/core/result';
import {
  afterReply,
  afterServerRestore,
  idsInReply,
  isReadable,
  MAX_PULL_RECORDS,
  MAX_PUSH_RECORDS,
  type PushedRecord,
  type ServerRecord,
  SYNC_PROTOCOL_VERSION,
  type SyncReply,
  type SyncRequest,
  toPushed,
} from '@childminder/core/sync';
import { dequal } from 'dequal';
import type { OpenRows } from '../books/open-rows';
import type { Clock } from '../clock';
import { answerTo, type Failure } from '../connection';
import type { Database } from '../storage/database';
import { rowOf } from '../storage/record-row';
import type { Arrivals } from './arrivals';
import { atStartOf, movedTo, type Progress, positionIn, syncProgress } from './progress';

/** Well under the server's limit, and sent within the time-out on a poor connection. */
const MAX_PUSH_CHARACTERS = 400_000;
/** A record that keeps meeting newer versions waits for the next run. */
const MAX_PUSHES_PER_RUN = 5;
/** Storing a page holds up the screen, so what comes in behind her back comes in small ones. */
const QUIET_PULL_RECORDS = 1000;
/** The client's time-out ends when the reply starts; this one ends a reply that stalls. */
const ROUND_TIMEOUT_MS = 60_000;

export interface ReplicationParts {
  readonly database: Database;
  readonly openRows: OpenRows;
  readonly arrivals: Arrivals;
  readonly api: ApiClient;
  readonly clock: Clock;
}

/** Exchanges records with `/sync`. Every step may be cut short or repeated without harm. */
export class Replication {
  /** Refused records that have had their offer since the start, or since she last asked. */
  private readonly offeredIds = new Set<string>();

  constructor(private readonly parts: ReplicationParts) {}

  get epoch(): string | undefined {
    return this.parts.database.device.get(syncProgress)?.epoch;
  }

  /** A refused record is offered once at each start, and again when she asks. */
  offerRefusedAgain(): void {
    this.offeredIds.clear();
  }

  /** Before records are removed, so that a removal that stops halfway leaves no gap for good. */
  forgetProgress(): Promise<void> {
    return this.parts.database.device.update(syncProgress, () => undefined);
  }

  /** Runs rounds until both sides have everything. Throws if storage fails. */
  async run(afterRound: () => void): Promise<Result<{ readonly hadChanges: boolean }, Failure>> {
    const pushCounts = new Map<string, number>();
    let push = this.nextPush(pushCounts);
    let hadChanges = false;
    for (;;) {
      const reply = await this.runRound(push);
      if (!reply.ok) return reply;
      afterRound();
      for (const { id } of reply.value.refused) this.offeredIds.add(id);
      hadChanges ||= reply.value.changes.length > 0;
      push = this.nextPush(pushCounts);
      if (push.length === 0 && !reply.value.hasMore && this.parts.arrivals.has()) break;
    }
    return accept({ hadChanges });
  }

  private nextPush(pushCounts: Map<string, number>): PushedRecord[] {
    const push: PushedRecord[] = [];
    let characters = 0;
    for (const [id, row] of this.parts.openRows.unsent) {
      if (push.length === MAX_PUSH_RECORDS || characters > MAX_PUSH_CHARACTERS) break;
      const count = pushCounts.get(id) ?? 0;
      if (count >= MAX_PUSHES_PER_RUN || (row.unsent?.refusal && this.offeredIds.has(id))) continue;
      const pushed = toPushed(row);
      push.push(pushed);
      pushCounts.set(id, count + 1);
      characters += JSON.stringify(pushed).length;
    }
    return push;
  }

  private async runRound(push: PushedRecord[]): Promise<Result<SyncReply, Failure>> {
    const { arrivals, database, openRows } = this.parts;
    const asked = database.device.get(syncProgress);
    const year = arrivals.awaitedYear;
    const checkpoint = asked && { epoch: asked.epoch, revision: positionIn(asked, year).revision };
    const answer = await this.send({ checkpoint, push, year });
    if (!answer.ok) return answer;

    const reply = answer.value;
    const { epoch, revision } = reply.checkpoint;
    const progress = asked?.epoch === epoch ? asked : await this.enterEpoch(epoch, asked);
    const canRead = (received: ServerRecord): boolean =>
      isReadable(received, openRows.unsent.has(received.record.id));
    if (!reply.changes.every(canRead) || !reply.conflicts.every(canRead)) {
      // Her books stay as they were, and the checkpoint too: the updated app goes on from here.
      await this.store({ ...reply, changes: [], conflicts: reply.conflicts.filter(canRead) }, push);
      return refuse({ code: 'data-too-new' });
    }

    // The checkpoint moves only after the records are stored.
    await this.store(reply, push);
    const hasCaughtUp = positionIn(progress, year).hasCaughtUp || !reply.hasMore;
    await this.advance(progress, movedTo(progress, year, { revision, hasCaughtUp }));
    return answer;
  }

  private async send(request: Omit<SyncRequest, 'protocol' | 'limit'>): Promise<Result<SyncReply, Failure>> {
    const { api, clock } = this.parts;
    const limit = request.year === undefined ? QUIET_PULL_RECORDS : MAX_PULL_RECORDS;
    const body = { ...request, protocol: SYNC_PROTOCOL_VERSION, limit };
    const timeout = new AbortController();
    const cancelTimeout = clock.after(ROUND_TIMEOUT_MS, () => timeout.abort());
    return answerTo<SyncReply>(api.POST('/sync', { body, signal: timeout.signal })).finally(cancelTimeout);
  }

  private store(reply: SyncReply, push: readonly PushedRecord[]): Promise<void> {
    return this.parts.database.records.update(idsInReply(reply), (stored) =>
      afterReply(stored, reply, push).map(rowOf),
    );
  }

  private async enterEpoch(epoch: string, earlier: Progress | undefined): Promise<Progress> {
    const { records } = this.parts.database;
    const ids = (await records.select(['day'], {})).map(({ id }) => id);
    await records.update(ids, (stored) => [...stored.values()].map(afterServerRestore).map(rowOf));
    const progress = atStartOf(epoch, earlier);
    await this.advance(earlier, progress);
    return progress;
  }

  /** Leaves the checkpoint alone if another tab has moved it, or has cleared the device. */
  private async advance(from: Progress | undefined, to: Progress): Promise<void> {
    if (dequal(from, to)) return;
    await this.parts.database.device.update(syncProgress, (stored) => (dequal(stored, from) ? to : stored));
  }
}

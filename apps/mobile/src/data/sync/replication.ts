import type { ApiClient } from '@childminder/api';
import { accept, type Result } from '@childminder/core/result';
import {
  afterReply,
  afterServerRestore,
  idsInReply,
  MAX_PULL_RECORDS,
  MAX_PUSH_RECORDS,
  type PushedRecord,
  SYNC_PROTOCOL_VERSION,
  type SyncCheckpoint,
  type SyncReply,
  toPushed,
} from '@childminder/core/sync';
import { dequal } from 'dequal';
import type { OpenRows } from '../books/open-rows';
import type { Clock } from '../clock';
import { answerTo, type Failure } from '../connection';
import { deviceValue } from '../device-values';
import type { Database } from '../storage/database';
import { rowOf } from '../storage/record-row';

/** Well under the server's limit, and sent within the time-out on a poor connection. */
const MAX_PUSH_CHARACTERS = 400_000;
/** A record that keeps meeting newer versions waits for the next run. */
const MAX_PUSHES_PER_RUN = 5;
/** The client's time-out ends when the reply starts; this one ends a reply that stalls. */
const ROUND_TIMEOUT_MS = 60_000;

interface Progress extends SyncCheckpoint {
  /** False until this device has once read all that the server has. */
  readonly hasCaughtUp: boolean;
}

const syncProgress = deviceValue<Progress | undefined>('sync-progress', undefined);

export interface ReplicationParts {
  readonly database: Database;
  readonly openRows: OpenRows;
  readonly api: ApiClient;
  readonly clock: Clock;
}

/** Exchanges records with `/sync`. Every step may be cut short or repeated without harm. */
export class Replication {
  /** Refused records that have had their offer since the start, or since she last asked. */
  private readonly offeredIds = new Set<string>();

  constructor(private readonly parts: ReplicationParts) {}

  get hasCaughtUp(): boolean {
    return this.parts.database.device.get(syncProgress)?.hasCaughtUp ?? false;
  }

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
  async run(): Promise<Result<{ readonly hadChanges: boolean }, Failure>> {
    const pushCounts = new Map<string, number>();
    let push = this.nextPush(pushCounts);
    let hadChanges = false;
    for (;;) {
      const reply = await this.runRound(push);
      if (!reply.ok) return reply;
      for (const { id } of reply.value.refused) this.offeredIds.add(id);
      hadChanges ||= reply.value.changes.length > 0;
      push = this.nextPush(pushCounts);
      if (push.length === 0 && !reply.value.hasMore) break;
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
    const { api, clock, database } = this.parts;
    const progress = database.device.get(syncProgress);
    const checkpoint = progress && { epoch: progress.epoch, revision: progress.revision };
    const body = { protocol: SYNC_PROTOCOL_VERSION, checkpoint, push, limit: MAX_PULL_RECORDS };

    const timeout = new AbortController();
    const cancelTimeout = clock.after(ROUND_TIMEOUT_MS, () => timeout.abort());
    const reply = await answerTo<SyncReply>(api.POST('/sync', { body, signal: timeout.signal }));
    cancelTimeout();
    if (reply.ok) await this.takeIn(reply.value, push, progress);
    return reply;
  }

  /** The checkpoint moves only after the records are stored. */
  private async takeIn(reply: SyncReply, push: PushedRecord[], asked: Progress | undefined): Promise<void> {
    const { epoch, revision } = reply.checkpoint;
    const progress = asked?.epoch === epoch ? asked : await this.enterEpoch(epoch, asked);
    await this.parts.database.records.update(idsInReply(reply), (stored) =>
      afterReply(stored, reply, push).map(rowOf),
    );
    await this.advance(progress, { epoch, revision, hasCaughtUp: progress.hasCaughtUp || !reply.hasMore });
  }

  private async enterEpoch(epoch: string, earlier: Progress | undefined): Promise<Progress> {
    const { records } = this.parts.database;
    const ids = (await records.select(['day'], {})).map(({ id }) => id);
    await records.update(ids, (stored) => [...stored.values()].map(afterServerRestore).map(rowOf));
    const progress = { epoch, revision: 0, hasCaughtUp: earlier?.hasCaughtUp ?? false };
    await this.advance(earlier, progress);
    return progress;
  }

  /** Leaves the checkpoint alone if another tab has moved it, or has cleared the device. */
  private async advance(from: Progress | undefined, to: Progress): Promise<void> {
    if (dequal(from, to)) return;
    await this.parts.database.device.update(syncProgress, (stored) => (dequal(stored, from) ? to : stored));
  }
}

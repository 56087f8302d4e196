import type { Profile, WriteResult } from '@childminder/core/records';
import { accept, type Result } from '@childminder/core/result';
import type { Plan } from '@childminder/core/sync';
import { Library } from './books/library';
import { OpenRows } from './books/open-rows';
import { Writer } from './books/writer';
import type { Clock } from './clock';
import type { Connection } from './connection';
import { CatchingUp } from './queue/catching-up';
import type { DataExtension, JobContext } from './queue/job';
import { Queue } from './queue/queue';
import { type Database, openDatabase } from './storage/database';
import type { DeviceStorage } from './storage/device-storage.types';
import type { Store } from './store';
import { Arrivals } from './sync/arrivals';
import { Replication } from './sync/replication';
import { SyncSchedule } from './sync/sync-schedule';

const WRITER_ID_LENGTH = 10;

export interface AccountParts {
  readonly userId: string;
  readonly connection: Connection;
  readonly storage: DeviceStorage;
  readonly clock: Clock;
  readonly extensions: readonly DataExtension[];
  newId(): string;
}

/** One childminder's database on this device, with all that reads, writes and sends it. */
export class Account {
  readonly arrivals: Arrivals;
  readonly library: Library;
  readonly openRows: OpenRows;
  readonly store: Store;
  readonly replication: Replication;
  readonly sync: SyncSchedule;
  readonly jobContext: JobContext;
  private readonly writer: Writer;
  private readonly catchingUp: CatchingUp;

  private constructor(
    private readonly parts: AccountParts,
    private readonly database: Database,
    { arrivals, library, openRows }: Pick<Account, 'arrivals' | 'library' | 'openRows'>,
  ) {
    this.arrivals = arrivals;
    this.library = library;
    this.openRows = openRows;
    const { userId, connection, clock, extensions } = parts;
    const { records, device } = database;
    // New at each start: a database put back from a phone's backup would reuse a lasting id's counts.
    const writerId = parts.newId().slice(-WRITER_ID_LENGTH);
    this.writer = new Writer(records, library, writerId);
    this.replication = new Replication({ database, openRows, arrivals, api: connection.api, clock });
    this.sync = new SyncSchedule(this.replication, clock);

    const jobTypes = extensions.flatMap(({ jobs = [] }) => jobs);
    this.store = {
      userId,
      write: (change) => this.sendAfter(this.writer.write(change)),
      books: (year) => library.books(year),
      find: (id) => library.find(id),
      recordsOfKind: (kind) => library.recordsOfKind(kind),
      allRecords: () => library.allRecords(),
      recordsInParts: (year) => library.recordsInParts(year),
      device,
      queue: new Queue({ device, clock, jobTypes, context: () => this.jobContext }),
    };
    this.jobContext = { ...connection, userId, store: this.store };
    this.catchingUp = new CatchingUp(extensions);
    this.followSync();
    this.fetchYearInViewFirst();
  }

  static async open(parts: AccountParts): Promise<Result<Account, 'data-too-new'>> {
    const opened = await openDatabase(parts.storage, parts.userId);
    if (!opened.ok) return opened;
    const database = opened.value;
    try {
      const arrivals = new Arrivals(database.device);
      const library = await Library.open(database.records, arrivals);
      const openRows = await OpenRows.open(database.records);
      return accept(new Account(parts, database, { arrivals, library, openRows }));
    } catch (error) {
      await database.close();
      throw error;
    }
  }

  get connection(): Connection {
    return this.parts.connection;
  }

  get profile(): Profile | undefined {
    return this.library.standingBooks().profile[0];
  }

  /**
   * True while she cannot go on without more of the first sync. A single year is soon there, so a screen waits
   * for that by itself, unless the sync has failed.
   */
  get isAwaitingFirstSync(): boolean {
    const { arrivals, profile, sync } = this;
    const isYearStuck = sync.failure !== undefined && arrivals.awaitedYear !== undefined;
    return !arrivals.has(profile?.taxYear) || arrivals.isAllAwaited || isYearStuck;
  }

  /** Records, uploads and messages that exist only on this device. */
  get unsentCount(): number {
    return this.openRows.unsent.size + this.store.queue.size;
  }

  /** For what is no plain save or removal, such as choosing between two versions. */
  carryOut(plan: Plan): Promise<WriteResult> {
    return this.sendAfter(this.writer.carryOut(plan));
  }

  /** Tries to send everything now. */
  async flush(): Promise<void> {
    await Promise.all([this.sync.now(), this.store.queue.wake()]);
    await this.catchingUp.finished;
    await this.store.queue.finished();
  }

  /** The same, with the records that the server refused before. True if all went through. */
  async retryAll(): Promise<boolean> {
    this.replication.offerRefusedAgain();
    await this.flush();
    return this.unsentCount === 0 && !this.sync.failure;
  }

  start(): void {
    this.sync.start();
    this.store.queue.start();
  }

  stop(): void {
    this.sync.stop();
    this.store.queue.stop();
  }

  close(): Promise<void> {
    this.stop();
    return this.database.close();
  }

  /** Takes everything of hers off the device. */
  async remove(): Promise<void> {
    this.stop();
    // On a full disk this write fails, and the removal is what makes room.
    await this.replication.forgetProgress().catch(() => {});
    await this.database.remove();
    // One that fails must not keep the others from clearing, or keep her signed in.
    await Promise.allSettled(this.parts.extensions.map(async ({ clear }) => clear?.(this.parts.userId)));
  }

  private async sendAfter(writing: Promise<WriteResult>): Promise<WriteResult> {
    const written = await writing;
    if (!written.ok) return written;
    this.sync.afterSave();
    return accept({ undo: () => this.sendAfter(written.value.undo()) });
  }

  private fetchYearInViewFirst(): void {
    const ask = (): void => {
      const year = this.profile?.taxYear;
      if (year !== undefined && !this.arrivals.has(year)) this.library.books(year).catch(() => {});
    };
    this.library.changed.subscribe(ask);
    ask();
  }

  private followSync(): void {
    let hadFailed = false;
    this.sync.changed.subscribe(() => {
      const hasFailed = this.sync.failure !== undefined;
      if (!hasFailed) this.catchingUp.afterSync(this.replication.epoch, this.jobContext);
      // A server that comes back sends no signal the way the network does.
      if (hadFailed && !hasFailed) void this.store.queue.wake();
      hadFailed = hasFailed;
    });
  }
}

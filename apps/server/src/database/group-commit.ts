import { SqliteAdapter } from 'kysely';
import PQueue from 'p-queue';
import type { Database } from './database';

/** Keeps a burst of large writes from holding the lock, and the first one's answer, for long. */
const MAX_GROUP_MS = 10;
/** Of the pool's ten connections, so that some are left for reading while commits wait for the disk. */
const POSTGRES_WRITES_AT_ONCE = 6;

/** Runs `work` in a transaction and resolves once that is durable. `work` must touch only the database. */
type Transact = <Value>(work: (transaction: Database) => Promise<Value>) => Promise<Value>;

interface Write {
  /** Returns what tells the caller, for after the commit. */
  readonly run: (transaction: Database) => Promise<() => void>;
  readonly reject: (error: unknown) => void;
}

/**
 * SQLite commits one at a time and waits for the disk. So the writes that arrive during one wait share the
 * next commit, and a slow disk makes groups larger instead of making a queue. PostgreSQL does this itself.
 */
export function groupCommits(db: Database): Transact {
  if (!(db.getExecutor().adapter instanceof SqliteAdapter)) {
    const queue = new PQueue({ concurrency: POSTGRES_WRITES_AT_ONCE });
    return (work) => queue.add(() => db.transaction().execute(work), { throwOnTimeout: true });
  }

  const waiting: Write[] = [];
  let isScheduled = false;

  function schedule(): void {
    if (isScheduled || waiting.length === 0) return;
    isScheduled = true;
    setImmediate(async () => {
      await commitSome(db, waiting);
      isScheduled = false;
      schedule();
    });
  }

  return (work) =>
    new Promise((resolve, reject) => {
      const run: Write['run'] = (transaction) => work(transaction).then((value) => () => resolve(value));
      waiting.push({ run, reject });
      schedule();
    });
}

/** Takes writes from the front of `waiting`, at least one, and settles each of them. */
async function commitSome(db: Database, waiting: Write[]): Promise<void> {
  const group = waiting.splice(0, 1);
  try {
    const answers = await db.transaction().execute(async (transaction) => {
      const deadlineMs = performance.now() + MAX_GROUP_MS;
      const done = [];
      for (const write of group) {
        done.push(await write.run(transaction));
        if (performance.now() < deadlineMs) group.push(...waiting.splice(0, 1));
      }
      return done;
    });
    for (const answer of answers) answer();
  } catch (error) {
    // One write's fault must not fail the others.
    if (group.length === 1) group[0]?.reject(error);
    else for (const write of group) await commitSome(db, [write]);
  }
}

import { hash, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '@childminder/api';
import { openFileStore, readWhole, USERS_PREFIX } from '../files';
import { type Environment, readSettings } from '../settings/settings';
import { download, newPhoto, upload } from './receipt-files';
import { newExpense, pullAll, sync } from './records';
import { spawnServer } from './server-process';
import { signIn, type TestUser } from './sign-in';

const RECORDS_PER_PUSH = 20;

export interface KillReport {
  readonly acknowledgedRecords: number;
  readonly acknowledgedFiles: number;
  readonly faults: string[];
}

type Device = Pick<TestUser, 'token' | 'api'> & { readonly url: string };

/** What was sent, and whether the server said that it had it. */
interface Ledger {
  readonly pushes: { ids: string[]; isAcknowledged: boolean }[];
  readonly files: { id: string; digest: string; isAcknowledged: boolean }[];
}

async function pushOnce(device: Device, ledger: Ledger): Promise<void> {
  const push = Array.from({ length: RECORDS_PER_PUSH }, () => newExpense());
  const entry = { ids: push.map(({ record }) => record.id), isAcknowledged: false };
  ledger.pushes.push(entry);
  entry.isAcknowledged = (await sync(device, { push, limit: 0 })).accepted.length === push.length;
}

async function uploadOnce(device: Device, ledger: Ledger): Promise<void> {
  const bytes = await newPhoto(500);
  const entry = { id: randomUUID(), digest: hash('sha256', bytes), isAcknowledged: false };
  ledger.files.push(entry);
  const { problem } = await upload(device, entry.id, bytes);
  if (problem) throw new Error(`/uploads answered ${problem.status} ${problem.code}`);
  entry.isAcknowledged = true;
}

/**
 * Writes from four sides until `kill` has ended the server. `kill` is told how long an upload takes just now,
 * so that it can strike at every stage of one, on a fast machine and on a slow one.
 */
async function writeUntilKilled(
  device: Device,
  ledger: Ledger,
  kill: (uploadMs: number) => Promise<unknown>,
): Promise<void> {
  const writers = [pushOnce, pushOnce, uploadOnce, uploadOnce];
  // The first upload also starts the process that checks files.
  await uploadOnce(device, ledger);
  const startMs = performance.now();
  await Promise.all(writers.map((write) => write(device, ledger)));
  await Promise.all([
    kill(performance.now() - startMs),
    ...writers.map(async (write) => {
      try {
        for (;;) await write(device, ledger);
      } catch (error) {
        // This is how fetch reports a broken connection.
        if (!(error instanceof TypeError)) throw error;
      }
    }),
  ]);
}

async function findFaults(device: Device, { pushes, files }: Ledger): Promise<string[]> {
  const faults: string[] = [];
  const storedIds = new Set((await pullAll(device)).map(({ record }) => record.id));
  for (const { ids, isAcknowledged } of pushes) {
    const count = ids.filter((id) => storedIds.has(id)).length;
    if (count < ids.length && (isAcknowledged || count > 0))
      faults.push(`${count} of a push of ${ids.length}`);
  }
  for (const { id, digest, isAcknowledged } of files) {
    const bytes = await download(device, id);
    if (bytes ? hash('sha256', bytes) !== digest : isAcknowledged) faults.push(`file ${id} is lost or cut`);
  }
  return faults;
}

/** Looks in the store itself, where a file may lie that the API does not know yet. */
async function findHalfFiles(env: Environment, { files }: Ledger): Promise<string[]> {
  const digests = new Set(files.map(({ digest }) => digest));
  const store = await openFileStore(readSettings(env));
  const faults: string[] = [];
  for await (const { key } of store.list(USERS_PREFIX)) {
    if (!digests.has(hash('sha256', await readWhole(store, key)))) faults.push(`${key} is not a whole file`);
  }
  store.close();
  return faults;
}

/** Kills a real server during writes, again and again, and then compares what it holds with what it promised. */
export async function killRepeatedly(env: Environment, kills: number): Promise<KillReport> {
  let server = await spawnServer(env);
  try {
    const { token } = await signIn(server);
    const device = (): Device => ({
      url: server.url,
      token,
      api: createApiClient({ baseUrl: server.url, getToken: () => token }),
    });
    const ledger: Ledger = { pushes: [], files: [] };
    for (let round = 0; round < kills; round++) {
      const uploadsFirst = 0.2 + ((round * 37) % 100) / 40;
      await writeUntilKilled(device(), ledger, (uploadMs) =>
        sleep(uploadsFirst * uploadMs).then(() => server.kill('SIGKILL')),
      );
      server = await spawnServer(env);
    }
    const acknowledged = (entries: { isAcknowledged: boolean }[]): number =>
      entries.filter(({ isAcknowledged }) => isAcknowledged).length;
    return {
      acknowledgedRecords: acknowledged(ledger.pushes) * RECORDS_PER_PUSH,
      acknowledgedFiles: acknowledged(ledger.files),
      faults: [...(await findFaults(device(), ledger)), ...(await findHalfFiles(env, ledger))],
    };
  } finally {
    await server.kill('SIGKILL');
  }
}

import { hash, randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { createApiClient } from '@childminder/api';
import type { Environment } from '../settings/settings';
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

/** Writes from four sides, and kills the server some time after each has been answered once. */
async function writeUntilKilled(device: Device, ledger: Ledger, kill: () => Promise<unknown>): Promise<void> {
  const writers = [pushOnce, pushOnce, uploadOnce, uploadOnce];
  await Promise.all(writers.map((write) => write(device, ledger)));
  await Promise.all([
    kill(),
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
      const delayMs = 5 + ((round * 37) % 120);
      await writeUntilKilled(device(), ledger, () => sleep(delayMs).then(() => server.kill('SIGKILL')));
      server = await spawnServer(env);
    }
    const acknowledged = (entries: { isAcknowledged: boolean }[]): number =>
      entries.filter(({ isAcknowledged }) => isAcknowledged).length;
    return {
      acknowledgedRecords: acknowledged(ledger.pushes) * RECORDS_PER_PUSH,
      acknowledgedFiles: acknowledged(ledger.files),
      faults: await findFaults(device(), ledger),
    };
  } finally {
    await server.kill('SIGKILL');
  }
}

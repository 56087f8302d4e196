import { mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { backUp } from '../../../../../server/src/backup/back-up';
import { restore } from '../../../../../server/src/backup/restore';
import { readSettings } from '../../../../../server/src/settings/settings';
import {
  makeTestPlace,
  type ServerProcess,
  signIn,
  spawnServer,
  startTestServer,
  type TestServer,
  type TestUser,
} from '../../../../../server/src/testing';

/** What the devices talk to. */
export interface Servers {
  /** The instances that are up. */
  urls(): string[];
  signIn(email?: string): Promise<TestUser>;
  disrupt(): Promise<void>;
  /** Takes a backup, and gives the way to go back to it. */
  backUp?(): Promise<() => Promise<void>>;
  stop(): Promise<void>;
}

/** Gives the way to go back to this moment. The backup lasts as long as the server's data. */
export async function backUpServer(server: TestServer): Promise<() => Promise<void>> {
  const settings = readSettings(server.env);
  const backup = await mkdtemp(join(server.dataDir, 'backup-'));
  await backUp(settings, backup, new Date());
  return () => server.restart(async () => void (await restore(backup, settings, { overwrite: true })));
}

export async function oneServer(): Promise<Servers> {
  const server = await startTestServer();
  return {
    urls: () => [server.url],
    signIn: server.signIn,
    disrupt: () => server.restart(),
    backUp: () => backUpServer(server),
    stop: server.stop,
  };
}

/** Two processes on the same data. A disruption kills the second, which comes back while the run goes on. */
export async function twoInstances(): Promise<Servers & { readonly kills: number }> {
  const place = await makeTestPlace();
  const first = await spawnServer(place.env);
  let second: ServerProcess | undefined = await spawnServer(place.env);
  let comeback: Promise<void> | undefined;
  let kills = 0;
  return {
    get kills() {
      return kills;
    },
    urls: () => (second ? [first.url, second.url] : [first.url]),
    signIn: (email) => signIn(first, email),
    async disrupt() {
      const victim = second;
      if (!victim) return;
      second = undefined;
      kills += 1;
      await victim.kill('SIGKILL');
      comeback = spawnServer(place.env).then((started) => {
        second = started;
      });
    },
    async stop() {
      await comeback;
      await Promise.all([first.kill('SIGTERM'), second?.kill('SIGTERM')]);
      await place.remove();
    },
  };
}

import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findOrCreateUser } from '../accounts/users';
import type { Services } from '../services';
import { type Environment, readSettings } from '../settings/settings';
import { startServer } from '../start-server';
import { newEmail, signIn, type TestUser } from './sign-in';

export interface TestServer {
  readonly url: string;
  readonly dataDir: string;
  /** Give this to a second server or to a command to have it work on the same data. */
  readonly env: Environment;
  readonly services: Services;
  /** A new childminder, unless the address is given. */
  signIn(email?: string): Promise<TestUser>;
  signInAgent(email?: string): Promise<TestUser>;
  advanceClock(ms: number): void;
  /** Stops, does `meanwhile`, and starts on the same address and data. */
  restart(meanwhile?: () => Promise<void>): Promise<void>;
  /** Also removes the data that it made. */
  stop(): Promise<void>;
}

/** A real server in this process, on a free port and on data of its own. Rate limits are out of the way. */
export async function startTestServer(overrides: Environment = {}): Promise<TestServer> {
  const dataDir = overrides.DATA_DIR ?? (await mkdtemp(join(tmpdir(), 'childminder-')));
  const env = { DATA_DIR: dataDir, RATE_LIMIT_FACTOR: '100000', ...overrides, PORT: '0' };
  let clockOffsetMs = 0;
  const surroundings = { nowMs: () => Date.now() + clockOffsetMs, print: () => {} };
  let running = await startServer(readSettings(env), surroundings);
  const { url } = running;

  return {
    url,
    dataDir,
    env,
    get services() {
      return running.services;
    },
    signIn: (email) => signIn({ url, dataDir }, email),
    async signInAgent(email = newEmail()) {
      await findOrCreateUser(running.services.db, { email, role: 'agent' }, Date.now());
      return signIn({ url, dataDir }, email, 'agent');
    },
    advanceClock(ms) {
      clockOffsetMs += ms;
    },
    async restart(meanwhile) {
      await running.stop();
      await meanwhile?.();
      running = await startServer(readSettings({ ...env, PORT: new URL(url).port }), surroundings);
    },
    async stop() {
      await running.stop();
      if (!overrides.DATA_DIR) await rm(dataDir, { recursive: true, force: true });
    },
  };
}

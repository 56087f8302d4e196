import { findOrCreateUser } from '../accounts/users';
import type { Services } from '../services';
import { type Environment, readSettings } from '../settings/settings';
import { startServer } from '../start-server';
import { newEmail, signIn, type TestUser } from './sign-in';
import { makeTestPlace } from './test-place';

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

/** A real server in this process, on a free port. Unless `DATA_DIR` is given, it has a test place of its own. */
export async function startTestServer(overrides: Environment = {}): Promise<TestServer> {
  const place = overrides.DATA_DIR ? undefined : await makeTestPlace();
  const env: Environment = { ...place?.env, ...overrides, PORT: '0' };
  const { dataDir } = readSettings(env);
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
      await place?.remove();
    },
  };
}

import { onTestFinished } from 'vitest';
import type { TestServer, TestUser } from '../../../../server/src/testing';
import { serverForTest } from '../../../../server/src/testing/test-scope';
import type { SessionParts } from '../session/session';
import { TestDevice } from './test-device';

export interface Household {
  readonly server: TestServer;
  readonly user: TestUser;
  /** Another device of hers, signed in and synced. */
  addDevice(overrides?: Partial<SessionParts>): Promise<TestDevice>;
}

/** A new account on a real server, until the end of the running vitest test. */
export async function householdForTest(): Promise<Household> {
  const server = await serverForTest();
  const user = await server.signIn();
  return {
    server,
    user,
    addDevice: async (overrides) =>
      deviceForTest(server.url, overrides).signIn(await server.signIn(user.email)),
  };
}

export function deviceForTest(url: string, overrides?: Partial<SessionParts>): TestDevice {
  const device = new TestDevice(url, overrides);
  onTestFinished(() => device.session.close());
  return device;
}

/** Until each has what all the others had. */
export async function syncAll(...devices: TestDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) await device.sync();
}

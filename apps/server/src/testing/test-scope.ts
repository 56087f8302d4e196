import { onTestFinished } from 'vitest';
import type { Environment } from '../settings/settings';
import { type LaunchOptions, type ServerProcess, spawnServer } from './server-process';
import { makeTestPlace, type TestPlace } from './test-place';
import { startTestServer, type TestServer } from './test-server';

// Each of these lasts until the end of the running vitest test.

export async function serverForTest(env?: Environment): Promise<TestServer> {
  const server = await startTestServer(env);
  onTestFinished(() => server.stop());
  return server;
}

export async function placeForTest(options?: { sqliteOnly: boolean }): Promise<TestPlace> {
  const place = await makeTestPlace(options);
  onTestFinished(() => place.remove());
  return place;
}

export async function folderForTest(): Promise<string> {
  return (await placeForTest({ sqliteOnly: true })).dataDir;
}

export async function processForTest(env: Environment, options?: LaunchOptions): Promise<ServerProcess> {
  const server = await spawnServer(env, options);
  onTestFinished(async () => void (await server.kill('SIGKILL')));
  return server;
}

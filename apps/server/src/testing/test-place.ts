import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Environment } from '../settings/settings';

const { TEST_DATABASE_URL, TEST_S3_ENDPOINT, TEST_S3_ACCESS_KEY_ID, TEST_S3_SECRET_ACCESS_KEY } = process.env;

/** Set by `.ci/test-postgres-s3`, whose servers are thrown away afterwards. */
export const isOnPostgres = Boolean(TEST_DATABASE_URL);

export interface TestPlace {
  readonly dataDir: string;
  /** The settings that lead a server or a command here. */
  readonly env: Environment;
  remove(): Promise<void>;
}

/** Empty storage: a temp folder, and when testing on PostgreSQL a database and a bucket too. */
export async function makeTestPlace({ sqliteOnly = false } = {}): Promise<TestPlace> {
  const dataDir = await mkdtemp(join(tmpdir(), 'childminder-'));
  const remote = TEST_DATABASE_URL && !sqliteOnly ? await makeRemotePlace(TEST_DATABASE_URL) : {};
  return {
    dataDir,
    env: { DATA_DIR: dataDir, RATE_LIMIT_FACTOR: '100000', ...remote },
    remove: () => rm(dataDir, { recursive: true, force: true }),
  };
}

export async function runOnPostgres(url: string, statement: string): Promise<void> {
  const { Client } = await import('pg');
  const client = new Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

async function makeRemotePlace(adminUrl: string): Promise<Environment> {
  const name = `test${randomUUID().replaceAll('-', '')}`;
  await runOnPostgres(adminUrl, `create database ${name}`);
  return {
    DATABASE_URL: new URL(`/${name}`, adminUrl).href,
    S3_ENDPOINT: TEST_S3_ENDPOINT,
    S3_BUCKET: name,
    S3_ACCESS_KEY_ID: TEST_S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: TEST_S3_SECRET_ACCESS_KEY,
  };
}

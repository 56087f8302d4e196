import { randomUUID } from 'node:crypto';
import type { AnyRecord } from '@childminder/core/records';
import { type ServerRecord, SYNC_PROTOCOL_VERSION, type SyncReply } from '@childminder/core/sync';
import { readMailedCode } from '../../apps/server/src/testing/outbox';
import { aProfile } from '../../packages/core/src/profile/testing/profiles';
import { pushRecords } from '../../scripts/demo/push-records';
import { DEFAULT_NOW, type Start } from './driver';

export interface ServerAddress {
  readonly url: string;
  readonly dataDir: string;
}

declare global {
  /** Set by the phone tests' environment. */
  var testHost: { readonly server: ServerAddress; readonly fetch: typeof globalThis.fetch } | undefined;
}

// In a phone test the global fetch is the phone's, which goes offline with it.
const { fetch } = globalThis.testHost ?? globalThis;

export function profileFor(taxYear: number, changes = {}): AnyRecord {
  return aProfile({
    displayName: 'Anna de Vries',
    taxYear,
    createdAt: '2023-01-01T09:00:00.000Z',
    ...changes,
  });
}

/** Her account as the server holds it, reached over HTTP like any other device of hers. */
export class Account {
  readonly email = `${randomUUID().slice(0, 13)}@example.nl`;
  token = '';

  constructor(readonly server: ServerAddress) {}

  static async create(
    server: ServerAddress,
    { now = DEFAULT_NOW, records = [], isNew }: Start,
  ): Promise<Account> {
    const account = new Account(server);
    await account.post('/auth/start', { email: account.email });
    account.token = (
      await account.post<{ token: string }>('/auth/verify', {
        email: account.email,
        code: await account.mailedCode(),
      })
    ).token;
    const hasProfile = isNew || records.some(({ kind }) => kind === 'profile');
    await account.add(hasProfile ? records : [profileFor(Number(now.slice(0, 4))), ...records]);
    return account;
  }

  mailedCode(): Promise<string> {
    return readMailedCode(this.server.dataDir, this.email);
  }

  async post<Reply>(path: string, body: object): Promise<Reply> {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${this.token}` };
    const response = await fetch(this.server.url + path, {
      method: 'POST',
      headers,
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${path} answered ${response.status}: ${text}`);
    return text && JSON.parse(text);
  }

  async add(records: readonly AnyRecord[]): Promise<void> {
    await pushRecords(records, (request) => this.post('/sync', request));
  }

  async records(kind: string): Promise<ServerRecord['record'][]> {
    const { changes } = await this.post<SyncReply>('/sync', { protocol: SYNC_PROTOCOL_VERSION });
    return changes
      .filter(({ record, deleted }) => record.kind === kind && !deleted)
      .map(({ record }) => record);
  }
}

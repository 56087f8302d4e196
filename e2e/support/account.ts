import { randomUUID } from 'node:crypto';
import { type AnyRecord, PROFILE_ID } from '@childminder/core/records';
import { MAX_PUSH_RECORDS, SYNC_PROTOCOL_VERSION, type SyncReply } from '@childminder/core/sync';
import { readMailedCode } from '../../apps/server/src/testing/outbox';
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
  return {
    id: PROFILE_ID,
    kind: 'profile',
    userId: 'seeded',
    displayName: 'Anna de Vries',
    taxYear,
    defaultRateCents: 750,
    createdAt: '2023-01-01T09:00:00.000Z',
    ...changes,
  };
}

/** Her account as the server holds it, reached over HTTP like any other device of hers. */
export class Account {
  readonly email = `${randomUUID().slice(0, 13)}@example.nl`;
  token = '';

  constructor(readonly server: ServerAddress) {}

  static async create(server: ServerAddress, { now = DEFAULT_NOW, records = [], isNew }: Start) {
    const account = new Account(server);
    await account.post('/auth/start', { email: account.email });
    account.token = (
      await account.post('/auth/verify', { email: account.email, code: await account.mailedCode() })
    ).token;
    const hasProfile = isNew || records.some(({ kind }) => kind === 'profile');
    await account.add(hasProfile ? records : [profileFor(Number(now.slice(0, 4))), ...records]);
    return account;
  }

  mailedCode() {
    return readMailedCode(this.server.dataDir, this.email);
  }

  async post(path: string, body: object) {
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

  async add(records: readonly AnyRecord[]) {
    for (let start = 0; start < records.length; start += MAX_PUSH_RECORDS) {
      const push = records
        .slice(start, start + MAX_PUSH_RECORDS)
        .map((record) => ({ record, deleted: false, baseRevision: 0 }));
      const { refused } = await this.post('/sync', { protocol: SYNC_PROTOCOL_VERSION, push, limit: 0 });
      if (refused.length > 0) throw new Error(`The server refused ${JSON.stringify(refused)}`);
    }
  }

  async records(kind: string) {
    const { changes }: SyncReply = await this.post('/sync', { protocol: SYNC_PROTOCOL_VERSION });
    return changes
      .filter(({ record, deleted }) => record.kind === kind && !deleted)
      .map(({ record }) => record);
  }
}

import { randomUUID } from 'node:crypto';
import type { AnyRecord, Change, WriteResult } from '@childminder/core/records';
import type { SessionVault } from '@/platform/session-vault.types';
import type { Account } from '../account';
import type { SavedSession } from '../session/saved-session';
import { Session, type SessionParts } from '../session/session';
import type { DeviceStorage } from '../storage/device-storage.types';
import { sqliteStorage } from '../storage/sqlite-storage';
import { ManualClock } from './manual-clock';
import { sqliteInMemory } from './node-sqlite';

export function memoryVault(): SessionVault {
  let saved: string | null = null;
  return {
    read: async () => saved,
    write: async (text) => {
      saved = text;
    },
    clear: async () => {
      saved = null;
    },
    watch: () => () => {},
  };
}

/** RxDB opens a database name once for each storage name, and these devices share a process. */
export function asOwnDevice({ rxStorage, isShared }: DeviceStorage): DeviceStorage {
  const createStorageInstance = rxStorage.createStorageInstance.bind(rxStorage);
  return { isShared, rxStorage: { ...rxStorage, name: randomUUID(), createStorageInstance } };
}

/** Stands between a device and the server. `deliver` passes the request on. */
export type Network = (request: Request, deliver: () => Promise<Response>) => Promise<Response>;

export const ONLINE: Network = (_, deliver) => deliver();
export const OFFLINE: Network = () => Promise.reject(new TypeError('Network request failed'));
export const LOSING_REPLIES: Network = async (request, deliver) => {
  await (await deliver()).arrayBuffer();
  return OFFLINE(request, deliver);
};

/** Lets a new device fetch the years that it asks for, and cuts it off before the rest. */
export function onlySingleYears(network: Network): Network {
  return async (request, deliver) => {
    const isRest = request.url.endsWith('/sync') && (await request.clone().json()).year === undefined;
    return (isRest ? OFFLINE : network)(request, deliver);
  };
}

/** The real data layer on SQLite, with a network and a clock that the test controls. */
export class TestDevice {
  readonly clock = new ManualClock();
  readonly sqlite = sqliteInMemory();
  network = ONLINE;
  session: Session;
  private readonly parts: SessionParts;

  constructor(baseUrl: string, overrides: Partial<SessionParts> = {}) {
    this.parts = {
      server: { baseUrl, fetch: (request, init) => this.network(request, () => fetch(request, init)) },
      vault: memoryVault(),
      storage: asOwnDevice(sqliteStorage(this.sqlite)),
      clock: this.clock,
      extensions: [],
      newId: randomUUID,
      ...overrides,
    };
    this.session = new Session(this.parts);
  }

  get account(): Account {
    if (!this.session.account) throw new Error(`No account is open: ${this.session.state.status}`);
    return this.session.account;
  }

  /** Resolves after the first attempt to sync. */
  async signIn({ userId, email, token }: SavedSession): Promise<this> {
    await this.session.signIn({ userId, email, token });
    await this.session.retry();
    return this;
  }

  /** Ends the app and starts it again on the same storage. */
  async restart(): Promise<void> {
    await this.session.close();
    this.sqlite.commitsLeft = Infinity;
    this.session = new Session(this.parts);
    await this.session.start();
  }

  /** Throws if the change is refused. Gives the way to undo it. */
  async write(change: Change): Promise<() => Promise<WriteResult>> {
    const written = await this.account.store.write(change);
    if (!written.ok) throw new Error(`The change was refused: ${written.problem}`);
    return written.value.undo;
  }

  save(...records: AnyRecord[]): Promise<() => Promise<WriteResult>> {
    return this.write({ save: records });
  }

  find(id: string): Promise<AnyRecord | undefined> {
    return this.account.store.find(id);
  }

  /** Sends and fetches all that can be, and lets the session act on what came of it. */
  async sync(): Promise<void> {
    await this.account.flush();
    await this.session.settled();
  }
}

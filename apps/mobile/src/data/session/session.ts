import { type ApiClient, createApiClient } from '@childminder/api';
import { accept, type Result, refuse } from '@childminder/core/result';
import { dequal } from 'dequal';
import type { PresenceEvent } from '@/platform/presence.types';
import type { SessionVault } from '@/platform/session-vault.types';
import { Account, type AccountParts } from '../account';
import { answerTo, connect, type Failure, type ServerAccess } from '../connection';
import { Signal } from '../signal';
import { storageProblemOf } from '../storage/storage-problem';
import { takeTurns } from '../turns';
import { readSession, type SavedSession, writeSession } from './saved-session';
import type { SessionState } from './session-state';

export interface SessionParts extends Omit<AccountParts, 'userId' | 'connection'> {
  readonly server: ServerAccess;
  readonly vault: SessionVault;
}

/** The whole data layer: who is signed in, and her account. It needs neither React nor a phone. */
export class Session {
  readonly changed = new Signal();
  state: SessionState = { status: 'starting' };
  account: Account | undefined;
  private saved: SavedSession | undefined;
  private readonly inTurn = takeTurns();
  private readonly publicApi: ApiClient;

  constructor(private readonly parts: SessionParts) {
    this.publicApi = createApiClient(parts.server);
  }

  /** Takes up the saved session, without waiting for the network. */
  readonly start = (): Promise<void> => this.transition(() => this.adoptSaved());

  readonly requestCode = async (email: string): Promise<Result<void, Failure>> => {
    const answer = await answerTo(this.publicApi.POST('/auth/start', { body: { email } }));
    return answer.ok ? accept(undefined) : answer;
  };

  readonly verify = async (email: string, code: string): Promise<Result<void, Failure>> => {
    const body = { email, code, role: 'childminder' } as const;
    const answer = await answerTo(this.publicApi.POST('/auth/verify', { body }));
    return answer.ok ? this.signIn({ ...answer.value, email: email.trim() }) : answer;
  };

  async signIn(session: SavedSession): Promise<Result<void, Failure>> {
    try {
      await this.inTurn(() => writeSession(this.parts.vault, session));
    } catch (error) {
      return refuse({ code: storageProblemOf(error) });
    }
    await this.start();
    return accept(undefined);
  }

  /** After a failed first sync, or a database that would not open. */
  readonly retry = async (): Promise<void> => {
    await this.start();
    await this.account?.sync.now();
    await this.settled();
  };

  /** Tries to send everything, and tells how much is then left on this device alone. */
  readonly countUnsent = async (): Promise<number> => {
    await this.account?.flush();
    return this.account?.unsentCount ?? 0;
  };

  /** Clears the device, unless it holds unsent work: that waits here until she signs in again. */
  readonly signOut = (): Promise<void> =>
    this.transition(async () => {
      const token = this.saved?.token;
      await this.leave({ isAccountDeleted: false });
      const api = createApiClient({ ...this.parts.server, getToken: () => token });
      if (token) void answerTo(api.POST('/auth/logout'));
    });

  /** Clears the device, unsent work and all, once the server has deleted her account. */
  readonly forgetDeletedAccount = (): Promise<void> =>
    this.transition(() => this.leave({ isAccountDeleted: true }));

  readonly noticeActivity = (): void => this.account?.sync.afterActivity();

  noticePresence(event: PresenceEvent): void {
    if (event === 'reconnected') this.account?.sync.wake();
    else this.account?.sync.setInView(event === 'foreground');
    if (event !== 'background') void this.account?.store.queue.wake();
  }

  /** Resolves when the changes of state that are under way have ended. */
  settled(): Promise<void> {
    return this.transition(async () => {});
  }

  close(): Promise<void> {
    return this.transition(() => this.release({ status: 'starting' })?.close() ?? Promise.resolve());
  }

  private transition(work: () => Promise<void>): Promise<void> {
    return this.inTurn(work).catch((error: unknown) =>
      this.setState({ status: 'storage-unusable', problem: storageProblemOf(error) }),
    );
  }

  private async adoptSaved(): Promise<void> {
    const saved = await readSession(this.parts.vault);
    if (this.account?.store.userId !== saved?.userId) await this.release({ status: 'starting' })?.close();
    this.saved = saved;
    if (!saved) return this.setState({ status: 'signed-out', isAccountDeleted: false });

    this.account ??= await this.openAccount(saved.userId);
    if (!this.account) return this.setState({ status: 'data-too-new' });
    await this.showAccount();
    if (saved.token) this.account.start();
    else this.account.stop();
  }

  private async openAccount(userId: string): Promise<Account | undefined> {
    const connection = connect(this.parts.server, {
      // A request that is still on its way for one user must never get the token of the next.
      getToken: () => (this.saved?.userId === userId ? this.saved.token : undefined),
      onRefused: (token, code) => void this.transition(() => this.endSession(token, code)),
    });
    const opened = await Account.open({ ...this.parts, userId, connection });
    if (!opened.ok) return undefined;
    const account = opened.value;
    const followFirstSync = (): void => {
      const isUnderWay = this.state.status === 'first-sync' || !account.arrivals.has();
      if (isUnderWay) void this.transition(() => this.showAccount());
    };
    account.sync.changed.subscribe(followFirstSync);
    account.arrivals.changed.subscribe(followFirstSync);
    return account;
  }

  private async showAccount(): Promise<void> {
    const { account, saved } = this;
    if (!account || !saved) return;
    const { email, userId, token } = saved;
    if (!token) return this.setState({ status: 'must-sign-in', email });
    if (account.isAwaitingFirstSync) {
      // A 401 is no reason for the retry screen: signing in again deals with it.
      const failure = account.sync.failure?.code === 'signed-out' ? undefined : account.sync.failure;
      return this.setState({ status: 'first-sync', email, failure });
    }
    if (account.profile) await account.library.books(account.profile.taxYear);
    this.setState({ status: 'ready', email, userId });
  }

  private async endSession(token: string, code: 'signed-out' | 'account-deleted'): Promise<void> {
    const saved = await readSession(this.parts.vault);
    // She may have signed in again since that request left.
    if (saved?.token !== token) return;
    if (code === 'account-deleted') return this.leave({ isAccountDeleted: true });
    await writeSession(this.parts.vault, { ...saved, token: undefined });
    await this.adoptSaved();
  }

  /** The token goes last, so that a deleted account is cleared at the next start if this is cut short. */
  private async leave({ isAccountDeleted }: { isAccountDeleted: boolean }): Promise<void> {
    const account = this.release({ status: 'signed-out', isAccountDeleted });
    if (isAccountDeleted || account?.unsentCount === 0) await account?.remove();
    else await account?.close();
    await this.parts.vault.clear();
  }

  /** Lets the screens go before their database does. */
  private release(state: SessionState): Account | undefined {
    const { account } = this;
    this.account = undefined;
    this.saved = undefined;
    this.setState(state);
    return account;
  }

  private setState(state: SessionState): void {
    if (dequal(state, this.state)) return;
    this.state = state;
    this.changed.emit();
  }
}

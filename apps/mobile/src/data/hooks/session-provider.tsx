import type { ApiClient } from '@childminder/api';
import {
  createContext,
  type ReactNode,
  use,
  useLayoutEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { newId } from '@/platform/ids';
import { currentLanguage } from '@/platform/language';
import { watchPresence } from '@/platform/presence';
import { serverAddress } from '@/platform/server-address';
import { sessionVault } from '@/platform/session-vault';
import type { Account } from '../account';
import { systemClock } from '../clock';
import type { DataExtension, JobContext } from '../queue/job';
import { Session } from '../session/session';
import type { SessionState } from '../session/session-state';
import { deviceStorage } from '../storage/device-storage';
import type { Store } from '../store';

type SessionActions = Pick<
  Session,
  'requestCode' | 'verify' | 'retry' | 'countUnsent' | 'signOut' | 'forgetDeletedAccount' | 'noticeActivity'
>;

export interface SessionView extends SessionActions {
  readonly state: SessionState;
}

const SessionContext = createContext<SessionView | undefined>(undefined);
const AccountContext = createContext<Account | undefined>(undefined);

function createSession(extensions: readonly DataExtension[]): Session {
  return new Session({
    server: { baseUrl: serverAddress(), getLanguage: currentLanguage },
    vault: sessionVault,
    storage: deviceStorage,
    clock: systemClock,
    newId,
    extensions,
  });
}

/** Android mounts the app anew when she changes the text size, and RxDB opens a database only once. */
let previousSessionClosed = Promise.resolve();

interface SessionProviderProps {
  readonly extensions: readonly DataExtension[];
  readonly children: ReactNode;
}

export function SessionProvider({ extensions, children }: SessionProviderProps): ReactNode {
  const [session] = useState(() => createSession(extensions));
  const state = useSyncExternalStore(session.changed.subscribe, () => session.state);
  const account = useSyncExternalStore(session.changed.subscribe, () => session.account);

  useLayoutEffect(() => {
    const started = previousSessionClosed.then(session.start);
    const stopWatchingVault = sessionVault.watch(session.start);
    const stopWatchingPresence = watchPresence((event) => session.noticePresence(event));
    return () => {
      stopWatchingVault();
      stopWatchingPresence();
      previousSessionClosed = started.then(() => session.close());
    };
  }, [session]);

  const view = useMemo((): SessionView => {
    const { requestCode, verify, retry, countUnsent, signOut, forgetDeletedAccount, noticeActivity } =
      session;
    return { state, requestCode, verify, retry, countUnsent, signOut, forgetDeletedAccount, noticeActivity };
  }, [session, state]);

  return (
    <SessionContext value={view}>
      <AccountContext value={account}>{children}</AccountContext>
    </SessionContext>
  );
}

export function useSession(): SessionView {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession needs a SessionProvider around it.');
  return session;
}

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('Her data can only be read while the session is ready.');
  return account;
}

export function useStore(): Store {
  return useAccount().store;
}

export function useJobContext(): JobContext {
  return useAccount().jobContext;
}

export function useApi(): ApiClient {
  return useAccount().connection.api;
}

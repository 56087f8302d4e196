import { type ReactNode, useEffect, useState } from 'react';
import { useOptionalProfile, useSession } from '@/data';
import { ChatWatcher } from '@/features/chat/chat-watcher';
import { SetupScreen } from '@/features/setup/setup-screen';
import { CannotOpenScreen, FirstSyncScreen } from '@/features/sign-in/opening-screens';
import { SignInScreen } from '@/features/sign-in/sign-in-screen';
import { ReminderSchedule } from '@/features/today/reminder-schedule';
import { page } from '@/platform/page';
import { Shown } from '@/ui';
import { Navigator } from './navigator';
import { WhenIdle } from './when-idle';

function SignedIn({ userId }: { readonly userId: string }): ReactNode {
  // Whoever signs in next starts at the dashboard.
  useEffect(() => page.forgetAddress, []);
  if (!useOptionalProfile()) return <SetupScreen userId={userId} />;
  return (
    <>
      <Navigator />
      <WhenIdle>
        <ChatWatcher />
        <ReminderSchedule />
      </WhenIdle>
    </>
  );
}

export function SessionGate(): ReactNode {
  const { state } = useSession();
  // A form that she is halfway through waits behind the sign-in screen, or behind the rest of the first sync.
  const [openFor, setOpenFor] = useState<string>();
  const isInterrupted = state.status === 'must-sign-in' || state.status === 'first-sync';
  const userId = state.status === 'ready' ? state.userId : isInterrupted ? openFor : undefined;
  if (userId !== openFor) setOpenFor(userId);

  return (
    <>
      {userId !== undefined && (
        <Shown key={userId} when={state.status === 'ready'}>
          <SignedIn userId={userId} />
        </Shown>
      )}
      {(state.status === 'signed-out' || state.status === 'must-sign-in') && <SignInScreen />}
      {state.status === 'first-sync' && <FirstSyncScreen failure={state.failure} />}
      {state.status === 'data-too-new' && <CannotOpenScreen reason={{ code: state.status }} />}
      {state.status === 'storage-unusable' && <CannotOpenScreen reason={{ code: state.problem }} />}
    </>
  );
}

import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AppState, Keyboard } from 'react-native';
import { ownerCheck } from '@/platform/owner-check';
import { holdBackSheets } from '@/platform/presenting';
import { EmptyState, useText } from '@/ui';
import { Cover, Coverable } from '@/ui/cover';
import { isLockEnabled } from './lock-preference';
import { accountText } from './text';

/** Long enough to fetch a file or a code from another app. */
const GRACE_MS = 60_000;

/** `covered` hides her records from the app switcher, and lifts by itself if she is back in time. */
type Guard = 'open' | 'covered' | 'locked';

function useGuard(): { guard: Guard; open: () => void } {
  const [guard, setGuard] = useState<Guard>(() => (isLockEnabled() ? 'locked' : 'open'));

  useEffect(() => {
    let leftAtMs: number | undefined;
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS is `inactive` under its own prompts, Face ID among them; only `background` is leaving.
      if (state === 'background') leftAtMs ??= Date.now();
      if (!isLockEnabled()) leftAtMs = undefined;
      else if (state !== 'active') return setGuard((now) => (now === 'open' ? 'covered' : now));

      const awayMs = Date.now() - (leftAtMs ?? Date.now());
      leftAtMs = undefined;
      // A clock that was put back must not keep the lock open.
      const isLate = awayMs > GRACE_MS || awayMs < 0;
      setGuard((now) => (now === 'locked' || (now === 'covered' && isLate) ? 'locked' : 'open'));
    });
    return () => subscription.remove();
  }, []);

  return { guard, open: useCallback(() => setGuard('open'), []) };
}

export function AppLock({ children }: { readonly children: ReactNode }): ReactNode {
  const t = useText(accountText).lock;
  const { guard, open } = useGuard();
  const unlock = useCallback(async (): Promise<void> => {
    // Whoever removed the phone's code had to know it, and without one she could never get in again.
    if ((await ownerCheck.ask(t)) !== 'refused') open();
  }, [t, open]);

  useEffect(() => {
    if (guard !== 'locked') return;
    Keyboard.dismiss();
    void unlock();
  }, [guard, unlock]);

  // A long export can end while the app is locked.
  const isOpen = guard === 'open';
  useEffect(() => (isOpen ? undefined : holdBackSheets()), [isOpen]);

  const content = guard === 'locked' && (
    <EmptyState icon={Lock} title={t.locked} action={{ label: t.unlock, onPress: unlock }} />
  );
  return (
    <Cover value={isOpen ? undefined : { content }}>
      <Coverable>{children}</Coverable>
    </Cover>
  );
}

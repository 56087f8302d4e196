import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AppState, Keyboard, StyleSheet, View } from 'react-native';
import { ownerCheck } from '@/platform/owner-check';
import { EmptyState, layoutStyles, useColors, useText } from '@/ui';
import { Concealed } from '@/ui/concealed';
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

function UnlockPrompt({ onUnlocked }: { readonly onUnlocked: () => void }): ReactNode {
  const t = useText(accountText).lock;
  const unlock = useCallback(async (): Promise<void> => {
    // Whoever removed the phone's code had to know it, and without one she could never get in again.
    if ((await ownerCheck.ask(t)) !== 'refused') onUnlocked();
  }, [t, onUnlocked]);

  useEffect(() => {
    Keyboard.dismiss();
    void unlock();
  }, [unlock]);

  return <EmptyState icon={Lock} title={t.locked} action={{ label: t.unlock, onPress: unlock }} />;
}

/** The app stays mounted under the cover, so that a half-filled form is still there afterwards. */
export function AppLock({ children }: { readonly children: ReactNode }): ReactNode {
  const colors = useColors();
  const { guard, open } = useGuard();

  return (
    <View style={layoutStyles.fill}>
      <View aria-hidden={guard !== 'open' || undefined} collapsable={false} style={layoutStyles.fill}>
        <Concealed value={guard === 'locked'}>{children}</Concealed>
      </View>
      {guard !== 'open' && (
        <View style={[StyleSheet.absoluteFill, styles.cover, { backgroundColor: colors.ground }]}>
          {guard === 'locked' && <UnlockPrompt onUnlocked={open} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { justifyContent: 'center' } });

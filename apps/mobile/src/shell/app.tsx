import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { SessionProvider, useSession } from '@/data';
import { AppLock } from '@/features/account/app-lock';
import { splash } from '@/platform/splash';
import { ConfirmHost, layoutStyles, ThemeProvider, useColors } from '@/ui';
import { CrashBoundary } from './crash-boundary';
import { extensions } from './extensions';
import { SessionGate } from './session-gate';

function Ground({ children }: { readonly children: ReactNode }): ReactNode {
  const { state, noticeActivity } = useSession();
  const isStarting = state.status === 'starting';
  useEffect(() => {
    if (!isStarting) splash.hide();
  }, [isStarting]);
  const noticeTouch = (): boolean => {
    noticeActivity();
    return false;
  };
  return (
    <View
      onStartShouldSetResponderCapture={noticeTouch}
      style={[layoutStyles.fill, { backgroundColor: useColors().ground }]}
    >
      {children}
    </View>
  );
}

export function App(): ReactNode {
  return (
    // Outermost, so that her records are read while the rest is first laid out.
    <SessionProvider extensions={extensions}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar style="auto" />
        <ThemeProvider>
          <AppLock>
            <Ground>
              <CrashBoundary>
                <SessionGate />
              </CrashBoundary>
              <ConfirmHost />
            </Ground>
          </AppLock>
        </ThemeProvider>
      </SafeAreaProvider>
    </SessionProvider>
  );
}

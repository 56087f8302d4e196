import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { Button, EmptyState, Screen, useText } from '@/ui';
import { shellText } from './text';

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const t = useText(shellText);
  return (
    <Screen title={t.crashTitle} footer={<Button label={t.tryAgain} onPress={resetErrorBoundary} />}>
      <EmptyState icon={LifeBuoy} title={t.crashHeading} text={t.crashText} />
    </Screen>
  );
}

/** A screen that throws leaves the tabs and the back button working. */
export function CrashBoundary({ children }: { readonly children: ReactNode }): ReactNode {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>;
}

import { type ReactNode, Suspense, useSyncExternalStore } from 'react';
import { useAccount } from './session-provider';

/** Shows its children as soon as the years that they read have loaded. A bare `Suspense` waits 300 ms at least. */
export function WhenLoaded({ children }: { readonly children: ReactNode }): ReactNode {
  const { library } = useAccount();
  useSyncExternalStore(library.loadEnded.subscribe, () => library.endedLoadCount);
  return <Suspense>{children}</Suspense>;
}

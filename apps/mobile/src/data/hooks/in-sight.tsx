import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { Signal } from '../signal';
import { useAccount } from './session-provider';

const ChangesInSight = createContext<Signal | undefined>(undefined);

interface InSightProps {
  readonly when: boolean;
  readonly children: ReactNode;
}

/** What is out of sight is not redrawn for each write. It catches up before it is shown again. */
export function InSight({ when, children }: InSightProps): ReactNode {
  const { library } = useAccount();
  const [changed] = useState(() => new Signal());
  useLayoutEffect(() => {
    if (!when) return;
    changed.emit();
    return library.changed.subscribe(() => changed.emit());
  }, [when, library, changed]);
  return <ChangesInSight value={changed}>{children}</ChangesInSight>;
}

export function useRecordChanges(): Signal {
  const { library } = useAccount();
  return use(ChangesInSight) ?? library.changed;
}

import { createContext, type ReactNode, use, useLayoutEffect, useState } from 'react';
import { Signal } from '../signal';
import { useAccount } from './session-provider';

type Hold = <Value>(work: () => Promise<Value>) => Promise<Value>;

/** The changes that one screen hears of. */
class ScreenChanges extends Signal {
  private holds = 0;

  readonly passOn = (): void => {
    if (this.holds === 0) this.emit();
  };

  readonly holdDuring: Hold = async (work) => {
    this.holds++;
    try {
      return await work();
    } finally {
      this.holds--;
      this.passOn();
    }
  };
}

const ChangesInSight = createContext<ScreenChanges | undefined>(undefined);

interface InSightProps {
  readonly when: boolean;
  readonly children: ReactNode;
}

/** What is out of sight is not redrawn for each write. It catches up before it is shown again. */
export function InSight({ when, children }: InSightProps): ReactNode {
  const { library } = useAccount();
  const [changes] = useState(() => new ScreenChanges());
  useLayoutEffect(() => {
    if (!when) return;
    changes.passOn();
    return library.changed.subscribe(changes.passOn);
  }, [when, library, changes]);
  return <ChangesInSight value={changes}>{children}</ChangesInSight>;
}

export function useRecordChanges(): Signal {
  const { library } = useAccount();
  return use(ChangesInSight) ?? library.changed;
}

/** Runs work without redrawing this screen for what it writes, until it is over. */
export function useWithoutRedraw(): Hold | undefined {
  return use(ChangesInSight)?.holdDuring;
}

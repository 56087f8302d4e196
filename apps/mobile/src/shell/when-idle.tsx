import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** The first screen has been drawn by then, and she is still reading it. */
const HEAD_START_MS = 400;

interface WhenIdleProps {
  /** Draws it at once after all. */
  readonly isNeeded?: boolean;
  readonly children: ReactNode;
}

/** Draws what the first screen does not need a little later, in slices that give way to her taps. */
export function WhenIdle({ isNeeded = false, children }: WhenIdleProps): ReactNode {
  const [isDrawn, setDrawn] = useState(isNeeded);
  if (isNeeded && !isDrawn) setDrawn(true);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setDrawn(true)), HEAD_START_MS);
    return () => clearTimeout(timer);
  }, []);
  return isDrawn && children;
}

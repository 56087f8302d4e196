import { type ReactNode, startTransition, useEffect, useState } from 'react';

/** The first screen has been drawn by then, and she is still reading it. */
const HEAD_START_MS = 300;
/** One at a time: React starts a draw over after each interruption, and in the end does it without giving way. */
const TURN_MS = 150;

let nextTurnAtMs = 0;

function waitForTurnMs(): number {
  const nowMs = performance.now();
  nextTurnAtMs = Math.max(nowMs + HEAD_START_MS, nextTurnAtMs + TURN_MS);
  return nextTurnAtMs - nowMs;
}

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
    if (isDrawn) return;
    const timer = setTimeout(() => startTransition(() => setDrawn(true)), waitForTurnMs());
    return () => clearTimeout(timer);
  }, [isDrawn]);
  return isDrawn && children;
}

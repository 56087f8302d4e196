/** Syncing needs timers only: nothing in it depends on what time a device believes it is. */
export interface Clock {
  /** Returns the way to cancel. */
  after(delayMs: number, callback: () => void): () => void;
}

export const systemClock: Clock = {
  after(delayMs, callback): () => void {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

const RETRY_DELAYS_MS = [5_000, 30_000, 120_000];

/** How long to wait after this many failures in a row; undefined once the ladder has run out. */
export function retryDelayMs(failures: number): number | undefined {
  return RETRY_DELAYS_MS[failures - 1];
}

import type { Clock } from '../clock';

/** Timers that go off only when a test moves the time. */
export class ManualClock implements Clock {
  nowMs = 0;
  private readonly timers = new Set<{ atMs: number; callback: () => void }>();

  after(delayMs: number, callback: () => void): () => void {
    const timer = { atMs: this.nowMs + delayMs, callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** How long until the next timer goes off. */
  get nextDelayMs(): number | undefined {
    return this.timers.size === 0
      ? undefined
      : Math.min(...[...this.timers].map(({ atMs }) => atMs)) - this.nowMs;
  }

  advance(ms: number): void {
    this.nowMs += ms;
    for (const timer of [...this.timers]) {
      if (timer.atMs <= this.nowMs && this.timers.delete(timer)) timer.callback();
    }
  }
}

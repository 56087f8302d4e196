import { accept, type Result, refuse } from '@childminder/core/result';
import { type Clock, retryDelayMs } from '../clock';
import type { Failure } from '../connection';
import { Signal } from '../signal';
import { storageProblemOf } from '../storage/storage-problem';
import { takeTurns } from '../turns';
import type { Replication } from './replication';

/** Lets a burst of saves leave in one request. */
const AFTER_SAVE_MS = 300;
/** While nothing happens, the pause between looks doubles from the first to the second. */
const SHORTEST_PAUSE_MS = 5_000;
const LONGEST_PAUSE_MS = 15 * 60_000;

/** Decides when to sync: soon after something happened, ever more rarely when idle, never in the background. */
export class SyncSchedule {
  readonly changed = new Signal();
  /** Why the last run failed. */
  failure: Failure | undefined;
  private readonly inTurn = takeTurns();
  private waitingRun: Promise<Result<void, Failure>> | undefined;
  private timer: { readonly delayMs: number; readonly cancel: () => void } | undefined;
  private failures = 0;
  private pauseMs = SHORTEST_PAUSE_MS;
  private isActive = false;
  private isInView = true;

  constructor(
    private readonly replication: Replication,
    private readonly clock: Clock,
  ) {}

  /** Resolves after a run that began after this call. */
  now(): Promise<Result<void, Failure>> {
    this.waitingRun ??= this.inTurn(() => {
      this.waitingRun = undefined;
      return this.run();
    });
    return this.waitingRun;
  }

  /** The first run lets the first screen go before it. */
  start(): void {
    this.isActive = true;
    this.resetPauses();
    this.runWithin(0);
  }

  stop(): void {
    this.isActive = false;
    this.cancelTimer();
  }

  /** Syncs at once and begins the pauses anew. */
  wake(): void {
    this.resetPauses();
    void this.now();
  }

  setInView(isInView: boolean): void {
    this.isInView = isInView;
    if (isInView) this.wake();
    else if (this.timer?.delayMs === AFTER_SAVE_MS) void this.now();
    else if (!this.failure) this.cancelTimer();
  }

  afterSave(): void {
    this.runWithin(AFTER_SAVE_MS);
  }

  /** She is using the app, so after a quiet spell it looks for news at once. */
  afterActivity(): void {
    if (!this.failure && this.pauseMs > 4 * SHORTEST_PAUSE_MS) this.wake();
  }

  private async run(): Promise<Result<void, Failure>> {
    if (!this.isActive) return refuse({ code: 'signed-out' });
    this.cancelTimer();
    const outcome = await this.replication
      // A first sync is a long run, and the screens that open during it must not hear of a failure that is over.
      .run(() => {
        this.failure = undefined;
      })
      .catch((error: unknown) => refuse<Failure>({ code: storageProblemOf(error) }));

    this.failure = outcome.ok ? undefined : outcome.problem;
    this.failures = outcome.ok ? 0 : this.failures + 1;
    if (outcome.ok && outcome.value.hadChanges) this.pauseMs = SHORTEST_PAUSE_MS;
    this.planNextRun();
    this.changed.emit();
    return outcome.ok ? accept(undefined) : outcome;
  }

  private resetPauses(): void {
    this.failures = 0;
    this.pauseMs = SHORTEST_PAUSE_MS;
  }

  private planNextRun(): void {
    const retryMs = retryDelayMs(this.failures);
    if (retryMs) this.runWithin(retryMs);
    else if (this.isInView) this.runWithin(this.failure ? LONGEST_PAUSE_MS : this.pauseMs);
    if (!this.failure) this.pauseMs = Math.min(2 * this.pauseMs, LONGEST_PAUSE_MS);
  }

  private runWithin(delayMs: number): void {
    if (!this.isActive || (this.timer && this.timer.delayMs <= delayMs)) return;
    this.cancelTimer();
    const cancel = this.clock.after(delayMs, () => {
      this.timer = undefined;
      void this.now();
    });
    this.timer = { delayMs, cancel };
  }

  private cancelTimer(): void {
    this.timer?.cancel();
    this.timer = undefined;
  }
}

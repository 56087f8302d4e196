import { type Clock, retryDelayMs } from '../clock';
import type { Job, JobOutcome, StoredJob } from './job';

export interface LaneParts {
  readonly clock: Clock;
  readonly inOrder: boolean;
  /** Oldest first. */
  jobs(): readonly StoredJob[];
  attempt(job: StoredJob): Promise<JobOutcome>;
  onChange(): void;
}

/** Runs the jobs of one type, one at a time. What it knows of failures lasts until the app stops. */
export class Lane {
  private readonly failures = new Map<string, number>();
  /** Failed, and waiting for the timer or for a reason to try again. */
  private readonly resting = new Set<string>();
  private runningId: string | undefined;
  private working: Promise<void> | undefined;
  private rung = 0;
  private wakings = 0;
  private cancelTimer: (() => void) | undefined;
  private isActive = false;

  constructor(private readonly parts: LaneParts) {}

  describe(job: StoredJob): Job<unknown> {
    return { ...job, state: this.stateOf(job), failures: this.failures.get(job.id) ?? 0 };
  }

  start(): void {
    this.isActive = true;
    void this.wake();
  }

  stop(): void {
    this.isActive = false;
    this.stopTimer();
  }

  /** Tries everything at once and begins the pauses anew. */
  wake(): Promise<void> {
    this.rung = 0;
    return this.tryAgain();
  }

  /** Runs whatever has not failed yet. */
  work(): Promise<void> {
    this.working ??= Promise.resolve().then(() => this.runJobs());
    return this.working;
  }

  private stateOf(job: StoredJob): Job<unknown>['state'] {
    if (job.problem) return 'refused';
    if (job.id === this.runningId) return 'running';
    const hasGivenUp = this.resting.size > 0 && !this.cancelTimer && !this.working;
    return hasGivenUp ? 'failed' : 'waiting';
  }

  private tryAgain(): Promise<void> {
    this.wakings += 1;
    this.stopTimer();
    this.resting.clear();
    return this.work();
  }

  private nextJob(): StoredJob | undefined {
    if (!this.isActive) return undefined;
    const isDue = ({ id }: StoredJob): boolean => !this.resting.has(id);
    const open = this.parts.jobs().filter((job) => !job.problem);
    return (this.parts.inOrder ? open.slice(0, 1) : open).find(isDue);
  }

  private async runJobs(): Promise<void> {
    for (let job = this.nextJob(); job; job = this.nextJob()) await this.runJob(job);
    this.working = undefined;

    const ids = new Set(this.parts.jobs().map(({ id }) => id));
    for (const id of this.resting) if (!ids.has(id)) this.resting.delete(id);
    if (this.resting.size === 0) this.rung = 0;
    else if (this.isActive && !this.cancelTimer) this.startTimer();
    this.parts.onChange();
  }

  private async runJob(job: StoredJob): Promise<void> {
    const { wakings } = this;
    this.runningId = job.id;
    this.parts.onChange();
    const outcome = await this.parts.attempt(job).catch((): JobOutcome => 'retry');
    this.runningId = undefined;
    if (outcome !== 'retry') return void this.failures.delete(job.id);

    this.failures.set(job.id, (this.failures.get(job.id) ?? 0) + 1);
    // An attempt that began before the network came back says nothing about the network now.
    if (wakings === this.wakings) this.resting.add(job.id);
  }

  private startTimer(): void {
    this.rung += 1;
    const delayMs = retryDelayMs(this.rung);
    if (delayMs) this.cancelTimer = this.parts.clock.after(delayMs, () => void this.tryAgain());
  }

  private stopTimer(): void {
    this.cancelTimer?.();
    this.cancelTimer = undefined;
  }
}

import { sortedBy } from '@childminder/core/lists';
import type { StorageProblem } from '@childminder/core/records';
import { accept, type Result } from '@childminder/core/result';
import type { Clock } from '../clock';
import { type DeviceValue, type DeviceValues, deviceValue } from '../device-values';
import { Signal } from '../signal';
import { refuseForStorage } from '../storage/storage-problem';
import type { Job, JobContext, JobOutcome, JobType, StoredJob } from './job';
import { Lane } from './lane';

const PREFIX = 'job:';

function storedJob(id: string): DeviceValue<StoredJob | undefined> {
  return deviceValue(PREFIX + id, undefined);
}

export interface QueueParts {
  readonly device: DeviceValues;
  readonly clock: Clock;
  readonly jobTypes: readonly JobType[];
  context(): JobContext;
}

/** Uploads and messages that have yet to reach the server. A job is stored before it runs and never dropped. */
export class Queue {
  readonly changed = new Signal();
  private readonly lanes = new Map<string, Lane>();
  private readonly views = new Map<string, readonly Job<unknown>[]>();
  private stored: readonly StoredJob[] = [];
  private lastPosition = 0;
  private isActive = false;

  constructor(private readonly parts: QueueParts) {
    this.readJobs();
    parts.device.changed.subscribe(() => this.readJobs());
    for (const jobType of parts.jobTypes) this.laneOf(jobType);
  }

  get size(): number {
    return this.stored.length;
  }

  get hasRefused(): boolean {
    return this.stored.some((job) => job.problem);
  }

  /** Oldest first. The array keeps its identity until something in the queue changes. */
  jobs<Payload>(jobType: JobType<Payload>): readonly Job<Payload>[] {
    const lane = this.laneOf(jobType);
    const view = this.views.get(jobType.type) ?? this.storedOf(jobType).map((job) => lane.describe(job));
    this.views.set(jobType.type, view);
    return view as readonly Job<Payload>[];
  }

  /** Replaces a job with the same id. */
  async add<Payload>(
    jobType: JobType<Payload>,
    id: string,
    payload: Payload,
  ): Promise<Result<void, StorageProblem>> {
    this.lastPosition += 1;
    const job = { id, type: jobType.type, payload, position: this.lastPosition };
    const added = await this.parts.device.set(storedJob(id), job);
    void this.laneOf(jobType).work();
    return added;
  }

  async retry(id: string): Promise<Result<void, StorageProblem>> {
    const cleared = await this.parts.device
      .update(storedJob(id), (job) => job && { ...job, problem: undefined })
      .then(accept, refuseForStorage);
    void this.wake();
    return cleared;
  }

  async remove(id: string): Promise<Result<void, StorageProblem>> {
    const removed = await this.parts.device.remove(storedJob(id));
    void this.finished();
    return removed;
  }

  /** Tries all but the refused jobs now, and resolves when each has had its turn. */
  async wake(): Promise<void> {
    await Promise.all([...this.lanes.values()].map((lane) => lane.wake()));
  }

  /** Resolves when no job is running or due. */
  async finished(): Promise<void> {
    await Promise.all([...this.lanes.values()].map((lane) => lane.work()));
  }

  start(): void {
    this.isActive = true;
    for (const lane of this.lanes.values()) lane.start();
  }

  stop(): void {
    this.isActive = false;
    for (const lane of this.lanes.values()) lane.stop();
  }

  private storedOf({ type }: JobType): StoredJob[] {
    return this.stored.filter((job) => job.type === type);
  }

  private laneOf(jobType: JobType): Lane {
    const known = this.lanes.get(jobType.type);
    if (known) return known;
    const lane = new Lane({
      clock: this.parts.clock,
      inOrder: jobType.inOrder ?? false,
      jobs: () => this.storedOf(jobType),
      attempt: (job) => this.attempt(jobType, job),
      onChange: () => this.announce(),
    });
    this.lanes.set(jobType.type, lane);
    if (this.isActive) lane.start();
    return lane;
  }

  private async attempt(jobType: JobType, job: StoredJob): Promise<JobOutcome> {
    const outcome = await jobType.run(job.payload as never, this.parts.context());
    if (outcome === 'retry') return outcome;
    await this.parts.device.update(storedJob(job.id), (stored) => {
      const isReplaced = stored?.position !== job.position;
      if (isReplaced) return stored;
      return outcome === 'done' ? undefined : { ...job, problem: outcome.refused };
    });
    return outcome;
  }

  private readJobs(): void {
    const jobs = sortedBy(this.parts.device.valuesNamed(PREFIX) as StoredJob[], (job) => job.position);
    if (jobs.length === this.size && jobs.every((job, index) => job === this.stored[index])) return;
    this.stored = jobs;
    this.lastPosition = Math.max(this.lastPosition, jobs.at(-1)?.position ?? 0);
    this.announce();
  }

  private announce(): void {
    this.views.clear();
    this.changed.emit();
  }
}

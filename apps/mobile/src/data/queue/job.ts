import type { Connection } from '../connection';
import type { Store } from '../store';

export interface JobContext extends Connection {
  readonly userId: string;
  readonly store: Store;
}

/** A refused job is kept, and runs again only when she asks. */
export type JobOutcome = 'done' | 'retry' | { readonly refused: string };

/** Something to send besides records. It may run more than once, so the server must take repeats. */
export interface JobType<Payload = never> {
  /** Stored with each job, so it stays the same from release to release. */
  readonly type: string;
  /** When true, a job that has to be tried again holds up those behind it. */
  readonly inOrder?: boolean;
  /** A throw counts as `retry`. */
  readonly run: (payload: Payload, context: JobContext) => Promise<JobOutcome>;
}

export function defineJob<Payload>(jobType: JobType<Payload>): JobType<Payload> {
  return jobType;
}

export interface StoredJob<Payload = unknown> {
  readonly id: string;
  readonly type: string;
  readonly payload: Payload;
  readonly position: number;
  /** The code of its refusal. */
  readonly problem?: string;
}

export interface Job<Payload> extends StoredJob<Payload> {
  /** `failed` once the retries have run out; it goes again on reconnecting and at the next start. */
  readonly state: 'waiting' | 'running' | 'failed' | 'refused';
  /** Failed attempts since the app started. */
  readonly failures: number;
}

/** What a feature adds to the data layer. */
export interface DataExtension {
  readonly jobs?: readonly JobType[];
  /**
   * Runs after the first good sync of each start, and again when the server went back to a backup: the
   * moment to queue what it lacks. If it throws, it runs again after the next sync.
   */
  readonly afterCatchingUp?: (context: JobContext) => Promise<void>;
  /** Removes what it keeps of this account outside the database. */
  readonly clear?: (userId: string) => Promise<void>;
}

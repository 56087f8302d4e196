import type { DataExtension, JobContext } from './job';

/** Lets the extensions compare with the server: once after each start, and again after it was restored. */
export class CatchingUp {
  /** Resolves when no comparison is under way. */
  finished: Promise<void> = Promise.resolve();
  private comparedEpoch: string | undefined;

  constructor(private readonly extensions: readonly DataExtension[]) {}

  afterSync(epoch: string | undefined, context: JobContext): void {
    this.finished = this.finished.then(async () => {
      if (epoch === this.comparedEpoch) return;
      try {
        for (const { afterCatchingUp } of this.extensions) await afterCatchingUp?.(context);
        this.comparedEpoch = epoch;
      } catch {
        // The next sync brings another attempt.
      }
    });
  }
}

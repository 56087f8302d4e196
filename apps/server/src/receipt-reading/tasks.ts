import type { Day } from '@childminder/core/dates';
import type { FileProblem, Proposal, ReceiptMimeType } from '@childminder/core/receipts';
import type { Result } from '@childminder/core/result';

/** What the sandbox can do. Each loads its libraries when first asked. */
export const tasks = {
  async check({ bytes }: { bytes: Uint8Array }): Promise<Result<ReceiptMimeType, FileProblem>> {
    return (await import('./check-file')).checkFile(bytes);
  },
  async read({ bytes, today }: { bytes: Uint8Array; today: Day }): Promise<Result<Proposal, FileProblem>> {
    return (await import('./read-file')).readFile(bytes, today);
  },
};

export type TaskName = keyof typeof tasks;
export type TaskInput<Name extends TaskName> = Parameters<(typeof tasks)[Name]>[0];
export type TaskOutput<Name extends TaskName> = Awaited<ReturnType<(typeof tasks)[Name]>>;

export interface TaskMessage {
  readonly name: TaskName;
  readonly input: TaskInput<TaskName>;
}

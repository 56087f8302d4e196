import type { AnyRecord, Change, WriteProblem, WriteResult } from '@childminder/core/records';
import { accept, type Result, refuse } from '@childminder/core/result';
import {
  afterEdit,
  type Content,
  livingRecord,
  type Plan,
  planChange,
  planUndo,
  type Step,
  type Steps,
} from '@childminder/core/sync';
import { closedYearAlteredBy } from '@childminder/core/year-closing';
import { type RecordRow, rowOf } from '../storage/record-row';
import { refuseForStorage } from '../storage/storage-problem';
import type { Table } from '../storage/table';
import type { Library } from './library';

/** Every edit of hers goes through here, as one transaction that can be undone. */
export class Writer {
  constructor(
    private readonly table: Table<RecordRow>,
    private readonly library: Library,
    /** Names this run of the app in each record's edits. */
    private readonly writerId: string,
  ) {}

  async write(change: Change): Promise<WriteResult> {
    // With the next year in view at hand, no screen has to wait for it.
    const profile = change.save?.find((record) => record.kind === 'profile');
    if (profile) await this.library.books(profile.taxYear).catch(() => {});
    return this.carryOut(planChange(change));
  }

  async carryOut(plan: Plan): Promise<WriteResult> {
    let planned: Result<readonly Step[], WriteProblem> = accept([]);
    // Rows that another tab got to first are planned again; the rest are written by then.
    const steps = new Map<string, Step>();
    try {
      await this.table.update(plan.ids, (stored) => {
        planned = this.allow(plan.stepsFrom(stored), stored);
        if (!planned.ok) return [];
        return planned.value.map((step) => {
          steps.set(step.to.record.id, step);
          return rowOf(afterEdit(stored.get(step.to.record.id), step.to, this.writerId));
        });
      });
    } catch (error) {
      return refuseForStorage(error);
    }
    if (!planned.ok) return planned;
    return accept({ undo: () => this.carryOut(planUndo([...steps.values()])) });
  }

  private allow(planned: Steps, stored: ReadonlyMap<string, Content>): Result<readonly Step[], WriteProblem> {
    if (!planned.ok) return planned;
    const outcomes = planned.value.map(({ to }) => to);
    const change: Change = {
      save: outcomes.filter((to) => !to.deleted).map((to) => to.record as AnyRecord),
      remove: outcomes.filter((to) => to.deleted).map((to) => to.record.id),
    };
    const closings = this.library.standingBooks().yearClosing;
    const closedYear = closedYearAlteredBy(change, closings, (id) => livingRecord(stored.get(id)));
    return closedYear === undefined ? planned : refuse('year-closed');
  }
}

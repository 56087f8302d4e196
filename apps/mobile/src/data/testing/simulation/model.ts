import assert from 'node:assert/strict';
import type { Expense } from '@childminder/core/records';

export const FIELDS = ['amountCents', 'description'] as const;
type Field = (typeof FIELDS)[number];
type Value = Expense[Field];

/** An expense as a device shows it: the version that counts, if any, and those under Needs attention. */
export interface Shown {
  readonly standing: Expense | undefined;
  readonly rivals: readonly Expense[];
}

interface History {
  /** For each value ever typed: how often someone who saw it replaced or deleted it. */
  readonly dismissals: Map<Value, number>;
  readonly writers: Set<string>;
  deletions: number;
  wasPutBack: boolean;
}

function valuesOf(expenses: readonly (Expense | undefined)[]): Value[] {
  return expenses.flatMap((expense) => (expense ? FIELDS.map((field) => expense[field]) : []));
}

/**
 * What must be true of the expenses, with no notion of revisions or merging. Every typed value is unique.
 * One that nobody saw and dismissed must still be there; a deleted expense stays gone until someone puts
 * it back; and a single writer never conflicts with herself.
 */
export class Model {
  private readonly histories = new Map<string, History>();

  get ids(): string[] {
    return [...this.histories.keys()];
  }

  /** Each of these returns how to take the event back. */
  typed(writer: string, id: string, values: readonly Value[], replaced: readonly Value[]): () => void {
    const history = this.historyOf(id, writer);
    for (const value of values) history.dismissals.set(value, 0);
    this.dismiss(history, replaced, 1);
    return () => {
      this.dismiss(history, values, 1);
      this.dismiss(history, replaced, -1);
    };
  }

  deleted(writer: string, id: string, { standing, rivals }: Shown): () => void {
    const history = this.historyOf(id, writer);
    const seen = valuesOf([standing, ...rivals]);
    history.deletions += 1;
    this.dismiss(history, seen, 1);
    return () => {
      history.wasPutBack = true;
      this.dismiss(history, seen, -1);
    };
  }

  chose(writer: string, id: string, winner: Expense | undefined, loser: Expense | undefined): void {
    const history = this.historyOf(id, writer);
    const kept = valuesOf([winner]);
    this.dismiss(
      history,
      valuesOf([loser]).filter((value) => !kept.includes(value)),
      1,
    );
    history.wasPutBack ||= loser === undefined;
  }

  /** A restore takes away the version that two devices had in common, so they may have to ask her. */
  check(id: string, { standing, rivals }: Shown, { wasRestored }: { wasRestored: boolean }): void {
    const { dismissals, writers, deletions, wasPutBack } = this.historyOf(id);
    const present = valuesOf([standing, ...rivals]);
    for (const [value, count] of dismissals) {
      assert(count > 0 || present.includes(value), `The edit "${value}" of ${id} is lost.`);
    }
    assert(!(standing && deletions > 0 && !wasPutBack), `${id} is back from the dead.`);
    assert(rivals.length === 0 || writers.size > 1 || wasRestored, `${id} is in conflict with itself.`);
  }

  private dismiss({ dismissals }: History, values: readonly Value[], step: number): void {
    for (const value of values) dismissals.set(value, (dismissals.get(value) ?? 0) + step);
  }

  private historyOf(id: string, writer?: string): History {
    const history = this.histories.get(id) ?? {
      dismissals: new Map(),
      writers: new Set(),
      deletions: 0,
      wasPutBack: false,
    };
    this.histories.set(id, history);
    if (writer) history.writers.add(writer);
    return history;
  }
}

import type { Day } from '../dates';
import type { Proposal } from '../receipts';
import { findDate } from './date';
import { linesOf } from './lines';
import { findShop } from './shop';
import { type Vote, winner } from './tally';
import { findTotal } from './total';

const AGREEING_READINGS = 2;

/** What one text says. A file can be read in several ways, each with mistakes of its own. */
export function readReceiptText(text: string, today: Day): Proposal {
  const lines = linesOf(text);
  return {
    date: findDate(lines, today)?.value ?? null,
    totalCents: findTotal(lines)?.value ?? null,
    shop: findShop(lines)?.value ?? null,
  };
}

function votesFor<Value>(values: readonly (Value | null)[]): Vote<Value>[] {
  return values.flatMap((value) => (value === null ? [] : [{ value, weight: 1 }]));
}

/** Whether reading once more could hardly change the date or the total. */
export function isSettled(readings: readonly Proposal[]): boolean {
  return (['date', 'totalCents'] as const).every((field) =>
    winner(votesFor(readings.map((reading) => reading[field])), AGREEING_READINGS),
  );
}

/** What most readings say; blank where they are divided. */
export function combineReadings(readings: readonly Proposal[]): Proposal {
  const agreed = <Field extends keyof Proposal>(field: Field): Proposal[Field] | null =>
    winner(votesFor(readings.map((reading) => reading[field])), 1)?.value ?? null;
  return { date: agreed('date'), totalCents: agreed('totalCents'), shop: agreed('shop') };
}

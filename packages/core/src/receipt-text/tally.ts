import { sumBy } from '../amounts';
import { groupBy, sortedBy } from '../lists';

export interface Vote<Value> {
  readonly value: Value;
  readonly weight: number;
}

/** Each value with the sum of its votes, the heaviest first. */
export function tally<Value>(votes: Iterable<Vote<Value>>): Vote<Value>[] {
  const totals = Array.from(
    groupBy(votes, ({ value }) => value),
    ([value, group]) => ({ value, weight: sumBy(group, ({ weight }) => weight) }),
  );
  return sortedBy(totals, ({ weight }) => -weight);
}

/** Nothing wins a close race, since a blank is better than a wrong value. */
export function winner<Value>(votes: Iterable<Vote<Value>>, minLead: number): Vote<Value> | undefined {
  const [first, second] = tally(votes);
  return first && first.weight - (second?.weight ?? 0) >= minLead ? first : undefined;
}

import { type Day, dayNumberOf } from '../dates';
import { groupBy, groupByEach, mapValues } from '../lists';

/** How many days after the date in her books the bank may show the money. */
export interface Delay {
  readonly least: number;
  readonly usual: number;
  readonly most: number;
}

export const CARD_PAYMENT: Delay = { least: -4, usual: 0, most: 5 };
export const INVOICE: Delay = { least: -7, usual: 0, most: 45 };
/** Fixed hours may be paid ahead, and actual hours once the parent has approved them. */
export const PAYOUT: Delay = { least: -45, usual: 10, most: 100 };

export const isWithin = (days: number, { least, most }: Delay): boolean => days >= least && days <= most;

/** By `dayNumberOf`, so that a row looks only at the days that a delay allows. */
export type ByDay<Item> = ReadonlyMap<number, Item[]>;

export function byLabelAndDay<Item extends { readonly date: Day }>(
  items: readonly Item[],
  labelsOf: (item: Item) => readonly string[],
): Map<string, ByDay<Item>> {
  return mapValues(groupByEach(items, labelsOf), (alike) => groupBy(alike, ({ date }) => dayNumberOf(date)));
}

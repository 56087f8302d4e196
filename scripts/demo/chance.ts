import { addDays, type Day, type DayRange, daysBetween } from '@childminder/core/dates';
import { derivedId } from '@childminder/core/records';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** The same seed gives the same draws and ids. */
export interface Chance {
  /** Both ends count. */
  between(low: number, high: number): number;
  happens(pct: number): boolean;
  pick<Item>(items: readonly Item[]): Item;
  dayIn(range: DayRange): Day;
  id(): string;
}

export function seededChance(seed: number): Chance {
  const generator = mersenne(seed);
  const between = (low: number, high: number): number => uniformInt(generator, low, high);
  let idCount = 0;
  return {
    between,
    happens: (pct) => between(1, 100) <= pct,
    pick: <Item>(items: readonly Item[]) => items[between(0, items.length - 1)] as Item,
    dayIn: ({ from, to }) => addDays(from, between(0, daysBetween(from, to))),
    id: () => derivedId('generated', seed, idCount++),
  };
}

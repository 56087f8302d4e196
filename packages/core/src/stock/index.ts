import { weakMapMemoize } from 'reselect';
import { groupBy, groupByEach } from '../lists';

/** Each looks only in the places that it is given. */
export interface Stock<Seeker, Item> {
  /** The earliest item that fits. */
  find(seeker: Seeker, places: readonly string[]): Item | undefined;
  /** The same, and nobody gets it again. */
  take(seeker: Seeker, places: readonly string[]): Item | undefined;
  /** All that fit, in no order. Stopping early saves the rest of the work. */
  filter(seeker: Seeker, places: readonly string[]): Iterable<Item>;
}

interface Pairing<Seeker, Item> {
  readonly fits: (seeker: Seeker, item: Item) => boolean;
  readonly placesOf: (item: Item) => readonly string[];
  /** An item that fits must have a label that is sought. */
  readonly labelsOf: (item: Item) => readonly string[];
  readonly labelsSoughtBy: (seeker: Seeker) => readonly string[];
  /** What `fits` looks at besides places and labels. Under each label, only the earliest of a likeness is tried. */
  readonly likenessOf?: (item: Item) => string;
}

interface Lot<Item> {
  readonly item: Item;
  readonly position: number;
  isTaken: boolean;
}

/** For pairing two long lists without trying every pair. */
export function stockOf<Seeker, Item>(
  items: readonly Item[],
  { fits, placesOf, labelsOf, labelsSoughtBy, likenessOf }: Pairing<Seeker, Item>,
): Stock<Seeker, Item> {
  const lots = items.map((item, position): Lot<Item> => ({ item, position, isTaken: false }));
  const byPlace = groupByEach(lots, ({ item }) => placesOf(item));
  // Labels are costly, and most places hold one item or are never visited. A stack has its earliest on top.
  const stacksByLabel = weakMapMemoize((there: Lot<Item>[]) => {
    const alike = [...groupBy(there, ({ item }) => likenessOf?.(item)).values()];
    const stacks = alike.flatMap((some) => [...groupByEach(some.reverse(), ({ item }) => labelsOf(item))]);
    return groupBy(stacks, ([label]) => label);
  });
  const stacksFor = (seeker: Seeker, places: readonly string[]): Lot<Item>[][] =>
    places.flatMap((place) => {
      const there = byPlace.get(place) ?? [];
      if (there.length <= 1) return [there];
      const filed = stacksByLabel(there);
      return labelsSoughtBy(seeker).flatMap((label) => filed.get(label)?.map(([, stack]) => stack) ?? []);
    });

  const earliest = (seeker: Seeker, places: readonly string[]): Lot<Item> | undefined => {
    let best: Lot<Item> | undefined;
    for (const stack of stacksFor(seeker, places)) {
      while (stack.at(-1)?.isTaken) stack.pop();
      const top = stack.at(-1);
      if (top && top.position < (best?.position ?? Infinity) && fits(seeker, top.item)) best = top;
    }
    return best;
  };
  return {
    find: (seeker, places) => earliest(seeker, places)?.item,
    take(seeker, places): Item | undefined {
      const lot = earliest(seeker, places);
      if (lot) lot.isTaken = true;
      return lot?.item;
    },
    *filter(seeker, places): Iterable<Item> {
      const seen = new Set<Lot<Item>>();
      for (const stack of stacksFor(seeker, places)) {
        for (const lot of stack) {
          if (!lot.isTaken && !seen.has(lot) && fits(seeker, lot.item)) yield lot.item;
          seen.add(lot);
        }
      }
    },
  };
}

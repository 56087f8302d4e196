import { groupBy, groupByEach } from '../lists';

export interface Stock<Item> {
  /** The earliest item under any of these labels that fits. */
  find(labels: readonly string[], fits: (item: Item) => boolean): Item | undefined;
  /** The same, and nobody gets it again. */
  take(labels: readonly string[], fits: (item: Item) => boolean): Item | undefined;
}

interface Filing<Item> {
  /** All that labels and `fits` may look at: of items that are alike, only the earliest is tried. */
  readonly likenessOf: (item: Item) => string;
  readonly labelsOf: (item: Item) => readonly string[];
}

/** For pairing two long lists without trying every pair. */
export function stockOf<Item>(items: readonly Item[], { likenessOf, labelsOf }: Filing<Item>): Stock<Item> {
  const at = (position: number): Item => items[position] as Item;
  const alike = groupBy(items.keys(), (position) => likenessOf(at(position)));
  // Positions, with the earliest on top.
  const stacks = Array.from(alike.values(), (positions) => positions.reverse());
  const byLabel = groupByEach(stacks, ([position = 0]) => labelsOf(at(position)));

  const bestStack = (labels: readonly string[], fits: (item: Item) => boolean): number[] => {
    let best: number[] = [];
    for (const label of labels) {
      for (const stack of byLabel.get(label) ?? []) {
        const top = stack.at(-1) ?? Infinity;
        if (top < (best.at(-1) ?? Infinity) && fits(at(top))) best = stack;
      }
    }
    return best;
  };
  return {
    find: (labels, fits) => items[bestStack(labels, fits).at(-1) ?? -1],
    take: (labels, fits) => items[bestStack(labels, fits).pop() ?? -1],
  };
}

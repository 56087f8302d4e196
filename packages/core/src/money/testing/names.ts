import fc from 'fast-check';

/** Names that resemble each other in each way that there is, some that do not, and none. */
export const arbitraryName = fc.constantFrom(
  undefined,
  '',
  'AH',
  'Albert Heijn',
  'Anna Hoek',
  'Albertheijn',
  'Hoek',
  'Hema',
  'Hema Hoek',
);

/** Long enough for several to compete for one partner. */
export function manyOf<Item>(item: fc.Arbitrary<Item>, maxLength = 25): fc.Arbitrary<Item[]> {
  return fc.array(item, { maxLength, size: 'max' });
}

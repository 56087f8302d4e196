import { ageOn } from '../children';
import type { Day, Time } from '../dates';
import type { CareSpan } from '../hours';
import type { Books } from '../records';

/** How many children the law allows at any one moment. */
export const GROUP_LIMITS = [
  { underAge: 13, most: 6 },
  { underAge: 4, most: 5 },
  { underAge: 2, most: 4 },
  { underAge: 1, most: 2 },
] as const;

export const OWN_CHILDREN_COUNT_UNTIL_AGE = 8;

export interface GroupExcess {
  readonly underAge: number;
  readonly most: number;
  readonly count: number;
  readonly from: Time;
}

/** The first moment of the day at which the group is too large, given the care that takes place. */
export function findGroupExcess(
  date: Day,
  care: readonly CareSpan[],
  books: Pick<Books, 'child' | 'ownChild'>,
): GroupExcess | undefined {
  const spans = care.filter((span) => span.date === date);
  const ownAges = books.ownChild
    .map(({ birthDate }) => ageOn(birthDate, date))
    .filter((age) => age >= 0 && age < OWN_CHILDREN_COUNT_UNTIL_AGE);

  for (const from of [...new Set(spans.map(({ start }) => start))].sort()) {
    const presentIds = new Set(
      spans.flatMap((it) => (it.start <= from && from < it.end ? [it.childId] : [])),
    );
    const guests = books.child.filter(({ id }) => presentIds.has(id));
    const ages = [...ownAges, ...guests.map(({ birthDate }) => ageOn(birthDate, date))];
    for (const limit of GROUP_LIMITS) {
      const count = ages.filter((age) => age < limit.underAge).length;
      if (count > limit.most) return { ...limit, count, from };
    }
  }
  return undefined;
}

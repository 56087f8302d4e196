import { weakMapMemoize } from 'reselect';
import { clampDay, type Day, yearOf } from '../dates';
import { sortedBy } from '../lists';
import type { Books, Child } from '../records';

const byId = weakMapMemoize(
  (children: readonly Child[]) => new Map(children.map((child) => [child.id, child])),
);

export function findChild(children: readonly Child[], id = ''): Child | undefined {
  return byId(children).get(id);
}

export function byName(children: readonly Child[]): Child[] {
  return sortedBy(children, ({ name, id }) => `${name.toLowerCase()} ${id}`);
}

/** A form keeps offering the child that it already has, even if that was archived since. */
export function activeChildren(children: readonly Child[], chosenId?: string): Child[] {
  return byName(children.filter(({ id, archived }) => !archived || id === chosenId));
}

export function areSiblings(one: Child, other: Child): boolean {
  const parent = one.parentName?.toLowerCase();
  return one.id !== other.id && parent !== undefined && parent === other.parentName?.toLowerCase();
}

/** In whole years; below zero before birth. */
export function ageOn(birthDate: Day, day: Day): number {
  return yearOf(day) - yearOf(birthDate) - (day.slice(5) < birthDate.slice(5) ? 1 : 0);
}

/** Archiving also ends the care, so that its schedule and its fixed hours stop. */
export function archiveChild(child: Child, today: Day): Child {
  const endDate = clampDay(today, { from: child.startDate, to: child.endDate ?? today });
  return { ...child, archived: true, endDate };
}

/** Needs the entries and incomes of all years. */
export function canDeleteChild(child: Child, books: Pick<Books, 'hourEntry' | 'income'>): boolean {
  return (
    !books.hourEntry.some(({ childId }) => childId === child.id) &&
    !books.income.some(({ fromHours }) => fromHours?.childId === child.id)
  );
}

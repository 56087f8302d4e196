import { sortedBy } from '../lists';
import type { CategoryRecord, Expense, Income } from '../records';
import type { Category, Side } from './category';
import { OTHER_CATEGORY_ID, SYSTEM_CATEGORIES } from './system-categories';

export interface Categories {
  /** The system's, then her own; archived ones too. */
  readonly all: readonly Category[];
  /** An id that is unknown, perhaps not synced yet, gives "other", so no amount drops out of a total. */
  readonly of: (booking: Pick<Income | Expense, 'kind' | 'categoryId'>) => Category;
  /** What a form offers, which includes the one already chosen even if it was archived since. */
  readonly offered: (side: Side, chosenId?: string) => Category[];
}

function withHerChanges(category: Category, changes: CategoryRecord | undefined): Category {
  if (!changes) return category;
  return { ...category, deductibility: changes.deductibility, archived: changes.archived };
}

function ownCategory({ id, side, name = id, deductibility, archived }: CategoryRecord): Category {
  return {
    id,
    side,
    name: { nl: name, en: name },
    deductibility,
    archived,
    returnGroup: 'other',
    system: false,
  };
}

const SYSTEM_IDS = new Set(SYSTEM_CATEGORIES.map(({ id }) => id));

/** The system categories with her changes to them, and her own. Pass `books.category`. */
export function categoriesOf(records: readonly CategoryRecord[]): Categories {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  const own = records.filter(({ id }) => !SYSTEM_IDS.has(id)).map(ownCategory);
  const all = [
    ...SYSTEM_CATEGORIES.map((category) => withHerChanges(category, recordsById.get(category.id))),
    ...sortedBy(own, ({ name, id }) => `${name.nl.toLowerCase()} ${id}`),
  ];
  const byId = new Map(all.map((category) => [category.id, category]));

  return {
    all,
    of({ kind, categoryId }): Category {
      const category = byId.get(categoryId);
      return category?.side === kind ? category : (byId.get(OTHER_CATEGORY_ID[kind]) as Category);
    },
    offered: (side, chosenId) =>
      all.filter((category) => category.side === side && (!category.archived || category.id === chosenId)),
  };
}

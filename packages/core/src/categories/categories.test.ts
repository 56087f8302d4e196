import { expect, test } from 'vitest';
import type { CategoryRecord } from '../records';
import { categoriesOf } from './categories';

const record = (fields: Partial<CategoryRecord> & { id: string }): CategoryRecord => ({
  kind: 'category',
  side: 'expense',
  deductibility: 'full',
  archived: false,
  ...fields,
});

test('a new account has the system categories, each with its own id', () => {
  const { all, offered } = categoriesOf([]);
  expect(offered('income').map(({ id }) => id)).toEqual(['care', 'allowance', 'other']);
  expect(new Set(all.map(({ id }) => id)).size).toBe(all.length);
});

test('her change to a system category keeps its name', () => {
  const categories = categoriesOf([record({ id: 'housing', deductibility: 'full' })]);
  expect(categories.of({ kind: 'expense', categoryId: 'housing' })).toMatchObject({
    name: { nl: 'Huur en energie' },
    deductibility: 'full',
    system: true,
  });
});

test('an unknown id, or one of the other side, counts as other', () => {
  const categories = categoriesOf([]);
  expect(categories.of({ kind: 'expense', categoryId: 'gone' }).id).toBe('other-costs');
  expect(categories.of({ kind: 'income', categoryId: 'toys' }).id).toBe('other');
});

test('an archived category is offered only to a booking that already has it', () => {
  const { offered } = categoriesOf([record({ id: 'own', name: 'Dieren', archived: true })]);
  expect(offered('expense').map(({ id }) => id)).not.toContain('own');
  expect(offered('expense', 'own').at(-1)?.name.en).toBe('Dieren');
});

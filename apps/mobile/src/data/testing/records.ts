import { type Expense, PROFILE_ID, type Profile } from '@childminder/core/records';

export function anExpense(id: string, fields: Partial<Expense> = {}): Expense {
  const booking = { date: '2026-03-02', categoryId: 'food', description: 'Fruit', amountCents: 1250 };
  return { id, kind: 'expense', ...booking, businessSharePct: 100, ...fields };
}

export function manyExpenses(count: number): Expense[] {
  return Array.from({ length: count }, (_, index) => anExpense(`expense-${index}`));
}

export function aProfile(fields: Partial<Profile> = {}): Profile {
  const settings = { displayName: 'Anna', taxYear: 2026, defaultRateCents: 750 };
  return {
    id: PROFILE_ID,
    kind: 'profile',
    userId: 'anna',
    ...settings,
    createdAt: '2026-01-01T09:00:00Z',
    ...fields,
  };
}

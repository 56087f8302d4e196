import type { Expense, Income } from '../../records';

let made = 0;

export function anExpense(fields: Partial<Expense> = {}): Expense {
  made += 1;
  const usual = {
    date: '2026-03-10',
    amountCents: 1250,
    categoryId: 'toys',
    description: '',
    businessSharePct: 100,
  };
  return { id: `expense-${made}`, kind: 'expense', ...usual, ...fields };
}

export function anIncome(fields: Partial<Income> = {}): Income {
  made += 1;
  const usual = { date: '2026-03-31', amountCents: 16_500, categoryId: 'care', description: '' };
  return { id: `income-${made}`, kind: 'income', ...usual, ...fields };
}

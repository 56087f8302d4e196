import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { categoriesOf } from '../categories';
import { addDays, daysBetween } from '../dates';
import { LANGUAGES } from '../language';
import { tableFor } from '../tax';
import { assetForm, assetFormValues, looksLikeAsset } from './asset-form';
import { expenseForm, expenseFormValues, USUAL_ASSET } from './booking-forms';
import { habitsOf, partiesResemble, partyKey } from './party';
import { dueCosts, isCostOf, repeatExpense, settleDueCosts } from './recurring-costs';
import { anExpense } from './testing/bookings';
import { arbitraryName, manyOf } from './testing/names';

describe('the expense form', () => {
  const values = expenseFormValues(anExpense(), 'nl');

  test.each([
    ['21', 1210],
    ['9', 1090],
    ['0', 1000],
  ])('€10 without VAT at %s percent costs %i cents', (vatPct, amountCents) => {
    expect(expenseForm.parse({ ...values, amount: '10', vatIncluded: false, vatPct })).toMatchObject({
      amountCents,
    });
  });

  test.each([
    ['0', false],
    ['-5', false],
    ['0,01', true],
    ['1000000', true],
    ['1000000,01', false],
  ])('an amount of %s is allowed: %s', (amount, isAllowed) => {
    expect(expenseForm.safeParse({ ...values, amount }).success).toBe(isAllowed);
  });

  test('VAT may not lift an amount over the limit', () => {
    const { error } = expenseForm.safeParse({ ...values, amount: '1000000', vatIncluded: false });
    expect(error?.issues).toMatchObject([{ path: ['amount'], message: 'amount-too-large' }]);
  });

  test('reopening and saving changes nothing', () => {
    const typedCents = fc.integer({ min: 1, max: 80_000_000 });
    fc.assert(
      fc.property(typedCents, fc.boolean(), fc.constantFrom(...LANGUAGES), (cents, vatIncluded, language) => {
        const saved = expenseForm.parse({ ...values, amount: (cents / 100).toFixed(2), vatIncluded });
        expect(expenseForm.parse(expenseFormValues(saved, language))).toEqual(saved);
      }),
    );
  });
});

describe('counterparties', () => {
  test.each([
    ['CCV*Albert Heijn 1403 ZAANDAM NLD', 'albert heijn'],
    ['Albert Heijn B.V.', 'albert heijn'],
    ['Hema EV123', 'hema'],
    ['Crèche-Shop via Mollie', 'creche shop'],
    ['4Kids', '4kids'],
    ['Gastouderbureau 4Kids', 'gastouderbureau 4kids'],
  ])('%s is %s', (name, key) => {
    expect(partyKey(name)).toBe(key);
  });

  test('a shared surname is a likeness, and a shared "van" or "gastouderbureau" is not', () => {
    expect(partiesResemble('eva jansen', 'hr p jansen')).toBe(true);
    expect(partiesResemble('ah', 'albert heijn')).toBe(true);
    expect(partiesResemble('van dijk', 'van dam')).toBe(false);
    expect(partiesResemble('gastouderbureau zon', 'gastouderbureau maan')).toBe(false);
  });

  test.each([
    ['Yıldız', 'MW E YILDIZ'],
    ['Małecka', 'A MALECKA'],
    ['Sørensen', 'HR SORENSEN'],
  ])('her %s is the bank’s %s', (typed, atTheBank) => {
    expect(partiesResemble(partyKey(typed), partyKey(atTheBank))).toBe(true);
  });

  test('a shop gets the category that she last gave it', () => {
    const habits = habitsOf([
      anExpense({ counterparty: 'HEMA', date: '2026-01-05', categoryId: 'toys' }),
      anExpense({ counterparty: 'Hema', date: '2026-02-05', categoryId: 'nappies' }),
    ]);
    expect(habits.get('hema')?.categoryId).toBe('nappies');
  });
});

describe('recurring costs', () => {
  const first = anExpense({ date: '2026-01-31', categoryId: 'insurance' });
  const monthly = repeatExpense(first, 1);

  test('the 31st becomes the last day of a shorter month, and the 31st again after it', () => {
    const dates = dueCosts([monthly], [first], '2026-04-29').map(({ date }) => date);
    expect(dates).toEqual(['2026-02-28', '2026-03-31']);
  });

  test('one that came in through the bank is not due', () => {
    const imported = anExpense({ date: '2026-03-02', categoryId: 'insurance' });
    expect(dueCosts([monthly], [first, imported], '2026-03-15')).toEqual([]);
  });

  test('nor is it when the price has risen', () => {
    const dearer = anExpense({
      date: '2026-03-02',
      categoryId: 'insurance',
      counterparty: 'UNIVE SCHADE',
      amountCents: 1300,
    });
    expect(dueCosts([{ ...monthly, counterparty: 'Univé' }], [dearer], '2026-03-15')).toEqual([]);
  });

  test('a quarterly cost keeps its months across the years', () => {
    const quarterly = { ...repeatExpense(first, 3), handledThrough: '2027-03-01' };
    expect(dueCosts([quarterly], [], '2027-08-01').map(({ date }) => date)).toEqual([
      '2027-04-30',
      '2027-07-31',
    ]);
  });

  test('a skipped one is neither booked nor asked again', () => {
    const due = dueCosts([monthly], [first], '2026-04-01');
    expect(settleDueCosts(due, due.slice(1)).save).toMatchObject([
      { kind: 'expense', date: '2026-03-31', amountCents: 1250 },
      { id: monthly.id, handledThrough: '2026-03-31' },
    ]);
  });
});

describe('the asset form', () => {
  const form = assetForm({ date: '2026-03-10', amountCents: 90_000 });
  const values = assetFormValues(USUAL_ASSET, 'nl');

  test('something thrown away fetched nothing', () => {
    expect(form.parse({ ...values, disposed: true, disposalDate: '1-6-2027' })).toEqual({
      ...USUAL_ASSET,
      disposal: { date: '2027-06-01', proceedsCents: 0 },
    });
  });

  test.each([
    [{ residual: '901' }, 'residual-above-cost'],
    [{ yearsOfUse: '0' }, 'years-invalid'],
    [{ disposed: true, disposalDate: '9-3-2026' }, 'disposal-before-purchase'],
  ])('%o is refused', (typed, message) => {
    expect(form.safeParse({ ...values, ...typed }).error?.issues).toMatchObject([{ message }]);
  });
});

test.each([
  ['toys', 45_000, true],
  ['toys', 44_999, false],
  ['insurance', 60_000, false],
])('%s for %i cents looks like an asset: %s', (categoryId, cents, isSo) => {
  const category = categoriesOf([]).of({ kind: 'expense', categoryId });
  expect(looksLikeAsset(cents, category, tableFor(2026))).toBe(isSo);
});

test('the recurring costs that are due are those that trying every expense would leave', () => {
  const expense = fc
    .record({
      date: fc.constantFrom(0, 1, 7, 8, 15).map((days) => addDays('2026-03-10', days)),
      amountCents: fc.constantFrom(249, 300, 1250),
      categoryId: fc.constantFrom('phone', 'toys', 'insurance'),
      counterparty: arbitraryName,
    })
    .map(anExpense);
  const series = expense.map((first) => ({ ...repeatExpense(first, 1), handledThrough: '2026-03-01' }));
  fc.assert(
    fc.property(manyOf(series), manyOf(expense), (costs, expenses) => {
      const left = dueCosts(costs, [], '2026-03-31').filter(
        ({ cost, date }) =>
          !expenses.some((one) => Math.abs(daysBetween(date, one.date)) <= 7 && isCostOf(cost, one)),
      );
      expect(dueCosts(costs, expenses, '2026-03-31')).toEqual(left);
    }),
  );
});

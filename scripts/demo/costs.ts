import type { SystemCategoryId } from '@childminder/core/categories';
import { addDays, type Day, dayOf, yearOf } from '@childminder/core/dates';
import { makeTrip } from '@childminder/core/mileage';
import type { Expense, RecurringCost, Trip } from '@childminder/core/records';
import { tableFor } from '@childminder/core/tax';
import type { Chance } from './chance';
import type { Period } from './period';

type Cost = Pick<Expense, 'counterparty' | 'description'> & { readonly categoryId: SystemCategoryId };

const PURCHASES_PER_MONTH = 14;
const TRIPS_PER_MONTH = 7;

const GROCERIES: Cost = {
  counterparty: 'Supermarkt De Hoek',
  categoryId: 'meals',
  description: 'Brood, melk en beleg',
};
const PURCHASES: readonly Cost[] = [
  GROCERIES,
  GROCERIES,
  GROCERIES,
  { counterparty: 'Groenteboer Van Dam', categoryId: 'snacks', description: 'Fruit' },
  { counterparty: 'Groenteboer Van Dam', categoryId: 'snacks', description: 'Fruit' },
  { counterparty: 'Speelgoedwinkel De Tol', categoryId: 'toys', description: 'Puzzels en boekjes' },
  { counterparty: 'Hobbyhuis Kleurrijk', categoryId: 'toys', description: 'Verf, papier en klei' },
  { counterparty: 'Drogisterij Het Kruid', categoryId: 'nappies', description: 'Billendoekjes' },
  { counterparty: 'Drogisterij Het Kruid', categoryId: 'safety', description: 'Pleisters en zonnebrand' },
];

const MONTHLY_COSTS: readonly (Cost & Pick<Expense, 'amountCents' | 'businessSharePct'>)[] = [
  {
    counterparty: 'Zeker Verzekeringen',
    categoryId: 'insurance',
    description: 'Aansprakelijkheid',
    amountCents: 1150,
    businessSharePct: 100,
  },
  {
    counterparty: 'Belnet',
    categoryId: 'phone',
    description: 'Mobiel abonnement',
    amountCents: 2250,
    businessSharePct: 40,
  },
];

const ROUTES = [
  { to: 'Kinderboerderij', purpose: 'Uitje met de kinderen', km: 4.2 },
  { to: 'Bibliotheek', purpose: 'Voorleesochtend', km: 2.8 },
  { to: 'Supermarkt De Hoek', purpose: 'Boodschappen voor de opvang', km: 1.9 },
  { to: 'Gastouderbureau', purpose: 'Overleg', km: 12.5 },
];

function expenseOf(cost: Cost, date: Day, amountCents: number, chance: Chance): Expense {
  return { id: chance.id(), kind: 'expense', date, amountCents, businessSharePct: 100, ...cost };
}

export function generatePurchases(period: Period, count: number, chance: Chance): Expense[] {
  return Array.from({ length: count }, () =>
    expenseOf(chance.pick(PURCHASES), chance.dayIn(period), chance.between(250, 3400), chance),
  );
}

/** Whole months only, so that the first days of a month do not get a month's share. */
function countFor(period: Period, perMonth: number): number {
  return (period.months.length - 1) * perMonth;
}

export function generateCosts(period: Period, chance: Chance): (Expense | RecurringCost)[] {
  const recurring = MONTHLY_COSTS.flatMap((cost): (Expense | RecurringCost)[] => [
    {
      ...cost,
      id: chance.id(),
      kind: 'recurringCost',
      everyMonths: 1,
      firstDate: period.from,
      handledThrough: period.to,
    },
    ...period.months.map((month) => expenseOf(cost, `${month}-01`, cost.amountCents, chance)),
  ]);
  const course: Cost = {
    counterparty: 'EHBO-vereniging',
    categoryId: 'training',
    description: 'Herhaling kinder-EHBO',
  };
  const courses = period.years
    .map((year) => expenseOf(course, dayOf(year, 3, 10), 6500, chance))
    .filter(({ date }) => date <= period.to);
  const cart: Cost = {
    counterparty: 'Buitenspel',
    categoryId: 'outdoor-play',
    description: 'Bolderwagen voor zes kinderen',
  };
  const asset = {
    ...expenseOf(cart, addDays(period.from, 100), 189_500, chance),
    asset: { yearsOfUse: 5, residualCents: 20_000 },
  };
  return [
    ...recurring,
    ...courses,
    asset,
    ...generatePurchases(period, countFor(period, PURCHASES_PER_MONTH), chance),
  ];
}

export function generateTrips(period: Period, chance: Chance): Trip[] {
  return Array.from({ length: countFor(period, TRIPS_PER_MONTH) }, () => {
    const journey = { ...chance.pick(ROUTES), from: 'Thuis', date: chance.dayIn(period), returnTrip: true };
    return makeTrip(chance.id(), journey, tableFor(yearOf(journey.date)).mileageRateCents);
  });
}

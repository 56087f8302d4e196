import fc from 'fast-check';
import { SYSTEM_CATEGORIES } from '../../categories';
import { dayOf } from '../../dates';
import { makeTrip } from '../../mileage';
import { type AnyRecord, RESERVE_ENTRY_TYPES, situationId } from '../../records';
import { chooseDeduction } from '../../tax';

const BOOKS_YEAR = 2026;

const CHILD_IDS = ['child-a', 'child-b'];

const dayIn = (...years: number[]) =>
  fc
    .tuple(fc.constantFrom(...years), fc.integer({ min: 1, max: 12 }), fc.integer({ min: 1, max: 28 }))
    .map((parts) => dayOf(...parts));

// Mostly inside the year, with a few records on either side that must not count.
const date = dayIn(2026, 2026, 2026, 2026, 2026, 2026, 2025, 2027);
const cents = (max: number) => fc.oneof(fc.integer({ min: 1, max }), fc.constantFrom(1, 999, 45_000));
const words = fc.constantFrom('', 'Luiers', 'Crèchebed; "groot"', '=1+1', 'A & B <c>', 'Bureau De Zon');
const categoryOn = (side: string) =>
  fc.constantFrom(
    'not-synced-yet',
    ...SYSTEM_CATEGORIES.filter((each) => each.side === side).map(({ id }) => id),
  );

const income = fc.record({
  kind: fc.constant('income'),
  date,
  amountCents: cents(900_000),
  categoryId: categoryOn('income'),
  description: words,
  counterparty: words,
});

const expenseFields = {
  kind: fc.constant('expense'),
  date,
  amountCents: cents(60_000),
  categoryId: categoryOn('expense'),
  description: words,
  counterparty: words,
  businessSharePct: fc.constantFrom(100, 100, 100, 75, 33, 0),
};

const asset = fc
  .record({
    ...expenseFields,
    date: dayIn(2022, 2025, 2026, 2026),
    amountCents: fc.integer({ min: 40_000, max: 600_000 }),
    yearsOfUse: fc.integer({ min: 1, max: 10 }),
    residualCents: fc.constantFrom(0, 0, 10_001),
    disposal: fc.option(fc.record({ date: dayIn(2026, 2027), proceedsCents: fc.nat(300_000) }), { freq: 2 }),
  })
  .map(({ yearsOfUse, residualCents, disposal, ...expense }) => ({
    ...expense,
    asset: { yearsOfUse, residualCents, ...(disposal && disposal.date >= expense.date && { disposal }) },
  }));

const trip = fc
  .record({ date, tenths: fc.integer({ min: 1, max: 900 }), returnTrip: fc.boolean() })
  .map(({ tenths, ...journey }) =>
    makeTrip('', { ...journey, from: 'Thuis', to: 'Bos', purpose: '', km: tenths / 10 }, 25),
  );

const hourEntry = fc
  .record({ childId: fc.constantFrom(...CHILD_IDS), date, hours: fc.integer({ min: 1, max: 9 }) })
  .map(({ hours, ...entry }) => ({
    ...entry,
    kind: 'hourEntry',
    start: '09:00',
    end: `${9 + hours}:00`,
    minutes: hours * 60,
    rateCents: 750,
    amountCents: hours * 750,
  }));

const reserveEntry = fc.record({
  kind: fc.constant('reserveEntry'),
  year: fc.constantFrom(2026, 2026, 2025),
  movedOn: date,
  type: fc.constantFrom(...RESERVE_ENTRY_TYPES),
  amountCents: cents(100_000),
});

const situation = fc.record({
  id: fc.constant(situationId(BOOKS_YEAR)),
  kind: fc.constant('situation'),
  year: fc.constant(BOOKS_YEAR),
  status: fc.constantFrom('entrepreneur', 'other-work'),
  meetsHoursCriterion: fc.boolean(),
  isStarter: fc.boolean(),
  wagesCents: fc.constantFrom(0, 0, 3_500_000),
  pensionCents: fc.constantFrom(0, 0, 1_800_000),
  aowAge: fc.boolean(),
  combinationCredit: fc.boolean(),
});

const children = CHILD_IDS.map((id) => ({
  id,
  kind: 'child',
  name: id,
  birthDate: '2023-05-01',
  rateCents: 750,
  startDate: '2025-01-01',
  archived: false,
}));

/** Valid records in and around 2026, of every kind that the year report reads. Pass them to `booksOf`. */
export const arbitraryRecords: fc.Arbitrary<AnyRecord[]> = fc
  .tuple(
    fc.array(
      fc.oneof(
        income,
        income,
        fc.record(expenseFields),
        fc.record(expenseFields),
        asset,
        trip,
        hourEntry,
        reserveEntry,
      ),
      {
        maxLength: 60,
        size: 'max',
      },
    ),
    situation,
    fc.subarray(['SELF', 'SME', 'KIA']),
  )
  .map(
    ([dated, stated, switchedOff]) =>
      [
        ...dated.map((record, index) => ({ ...record, id: `record-${index}` })),
        ...children,
        { ...stated },
        ...switchedOff.map((code) => chooseDeduction(BOOKS_YEAR, code, false)),
      ] as AnyRecord[],
  );

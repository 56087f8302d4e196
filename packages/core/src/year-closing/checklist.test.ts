import { describe, expect, test } from 'vitest';
import { aChild, anEntry } from '../hours/testing/care-records';
import { anExpense, anIncome } from '../money/testing/bookings';
import { aReceipt } from '../receipts/testing/receipts';
import { type AnnualStatement, type AnyRecord, acceptFinding, booksOf, type Income } from '../records';
import { aSituation, reportOf } from '../year-report/testing/reports';
import { closingChecklist, findingKey } from './checklist';
import { annualStatementForm } from './statements';

const checklistOf = (records: AnyRecord[], today = '2027-01-06') =>
  closingChecklist(booksOf(records), reportOf(records, { today }));

const fromHours = (childId: string, fields: Partial<Income> = {}) =>
  anIncome({ counterparty: 'De Zon', fromHours: { childId, month: '2026-03', entries: [] }, ...fields });

test('empty books have nothing open', () => {
  expect(checklistOf([]).openCount).toBe(0);
});

test('it finds deducted costs without a receipt, and receipts without a booking', () => {
  const [proven, unproven] = [anExpense({ amountCents: 1 }), anExpense({ amountCents: 2 })];
  const found = checklistOf([
    aSituation(2026),
    proven,
    unproven,
    anExpense({ categoryId: 'personal' }),
    aReceipt({ id: 'a', linkedId: proven.id }),
    aReceipt({ id: 'b' }),
    aReceipt({ id: 'c', linkedId: 'deleted' }),
  ]);
  expect(found.costsWithoutReceipt).toEqual([unproven]);
  expect(found.unlinkedReceipts.map(({ id }) => id)).toEqual(['b', 'c']);
  expect(found.openCount).toBe(2);
});

test('a month looks empty while she was at work, and not when its hours only wait to be booked', () => {
  const child = aChild({ startDate: '2026-08-01', endDate: '2026-11-15' });
  const records = [child, anIncome({ date: '2026-08-31' }), anEntry('2026-10-05 08:00-12:00', child)];
  expect(checklistOf(records)).toMatchObject({
    emptyMonths: ['2026-09', '2026-11'],
    unbookedHours: [{ month: '2026-10', amountCents: 3000 }],
  });
  expect(checklistOf(records, '2026-09-20').emptyMonths).toEqual([]);
  expect(
    checklistOf([anIncome({ date: '2026-10-01' }), anIncome({ date: '2026-12-01' })]).emptyMonths,
  ).toEqual(['2026-11']);
});

test('it asks about a large purchase that is deducted at once, but not about a service or an asset', () => {
  const climbingFrame = anExpense({ amountCents: 45_000 });
  const others = [
    anExpense({ amountCents: 44_999 }),
    anExpense({ amountCents: 60_000, categoryId: 'training' }),
    anExpense({ amountCents: 70_000, asset: { yearsOfUse: 5, residualCents: 0 } }),
  ];
  expect(checklistOf([climbingFrame, ...others]).possibleAssets).toEqual([climbingFrame]);
});

test('it asks for the year’s own situation', () => {
  const isOpen = (year: number) => checklistOf([anIncome(), aSituation(year)]).isSituationOpen;
  expect([2025, 2026, 2027].map(isOpen)).toEqual([true, false, true]);
});

test('what she marks as fine is no longer open, and nothing else goes with it', () => {
  const incomes = ['10-01', '10-01', '12-01'].map((day, index) =>
    anIncome({ id: `i${index}`, date: `2026-${day}` }),
  );
  const records = [aSituation(2026), ...incomes];
  const month = acceptFinding(2026, findingKey('emptyMonths', '2026-11'));
  const duplicate = acceptFinding(2026, findingKey('duplicates', 'i1'));
  expect(checklistOf(records).openCount).toBe(2);
  expect(checklistOf([...records, month])).toMatchObject({ emptyMonths: [], openCount: 1 });
  expect(checklistOf([...records, month, duplicate]).openCount).toBe(0);
});

describe('probable duplicates', () => {
  const reasons = (...records: AnyRecord[]) => checklistOf(records).duplicates.map(({ reason }) => reason);
  const bankRow = (id: string) => ({ id, date: '2026-03-10', amountCents: -1250, account: '', party: '' });
  const typed = anExpense({ counterparty: 'Albert Heijn', description: 'Fruit' });

  test('a cost that she typed and also imported', () => {
    const imported = anExpense({
      date: '2026-03-12',
      counterparty: 'CCV*Albert Heijn 1403',
      description: 'Pas 012',
      bankRow: bankRow('a'),
    });
    expect(reasons(typed, imported)).toEqual(['entered-twice']);
  });

  test('not a weekly purchase, another shop, another thing, or two rows of a bank file', () => {
    for (const fields of [{ date: '2026-03-17' }, { counterparty: 'Jumbo' }, { description: 'Brood' }]) {
      expect(reasons(typed, { ...typed, id: 'other', ...fields })).toEqual([]);
    }
    expect(reasons(anExpense({ bankRow: bankRow('a') }), anExpense({ bankRow: bankRow('b') }))).toEqual([]);
  });

  test('the bureau’s payout beside the incomes made from the same hours', () => {
    const twins = [fromHours('emma'), fromHours('noah')];
    expect(reasons(...twins)).toEqual([]);
    expect(
      reasons(...twins, anIncome({ date: '2026-04-20', amountCents: 33_000, counterparty: 'GOB De Zon' })),
    ).toEqual(['payout-of-hours']);
  });
});

describe('annual statements', () => {
  const statement = (amountCents: number, fields: Partial<AnnualStatement> = {}): AnnualStatement => ({
    id: 'statement',
    kind: 'annualStatement',
    year: 2026,
    bureau: 'Gastouderbureau De Zon',
    amountCents,
    ...fields,
  });
  const emma = aChild({ bureau: 'De Zon' });
  const books = [
    emma,
    aChild({ id: 'noah', bureau: 'Roodkapje' }),
    fromHours('emma', { amountCents: 100_040, counterparty: undefined }),
    anIncome({ date: '2026-12-31', amountCents: 50_000, counterparty: 'DE ZON B.V.', expected: true }),
    anIncome({ amountCents: 7000, counterparty: 'Roodkapje' }),
  ];
  const checkOf = (...more: AnyRecord[]) => checklistOf([...books, ...more]).statements.checks[0];
  const leadsOf = (...more: AnyRecord[]) => checkOf(...more)?.leads.map(({ type, cents }) => [type, cents]);

  test('it agrees within a euro, however the bureau is spelt, and asks for the other bureau’s', () => {
    expect(checklistOf([...books, statement(150_000)]).statements).toMatchObject({
      checks: [{ agrees: true, bookedCents: 150_040, leads: [] }],
      missingBureaus: ['Roodkapje'],
    });
  });

  test('a bureau is not credited with the income of another that is called alike', () => {
    const rival = anIncome({ counterparty: 'Kinderopvang De Maan' });
    expect(checkOf(rival, statement(150_000, { bureau: 'Kinderopvang De Zon' }))?.bookedCents).toBe(150_040);
  });

  test('too little in her books points to unbooked hours and income without a payer', () => {
    expect(
      leadsOf(statement(160_000), anEntry('2026-06-01 08:00-12:00', emma), anIncome({ amountCents: 6960 })),
    ).toEqual([
      ['unbooked-hours', 3000],
      ['no-payer', 6960],
    ]);
  });

  test('too much points to the booking of that amount and to money not yet received', () => {
    expect(leadsOf(statement(100_040))).toEqual([
      ['one-booking', 50_000],
      ['not-received', 50_000],
    ]);
  });

  test('with the statement’s months it shows which ones differ', () => {
    const monthsCents = [0, 0, 100_000, 0, 20_000, 0, 0, 0, 0, 0, 0, 50_000];
    expect(checkOf(statement(170_000, { monthsCents }))?.months.filter(({ differs }) => differs)).toEqual([
      { month: '2026-05', bookedCents: 0, statedCents: 20_000, differs: true },
    ]);
  });

  test('the form takes months only when they add up to the total', () => {
    const read = (january: string) =>
      annualStatementForm.safeParse({
        bureau: 'De Zon',
        amountCents: '100',
        months: [january, ...Array(11).fill('')],
      });
    expect(read('').data?.monthsCents).toBeUndefined();
    expect(read('100').data?.monthsCents?.slice(0, 2)).toEqual([10_000, 0]);
    expect(read('90').error?.issues).toMatchObject([
      { path: ['amountCents'], message: 'months-do-not-add-up' },
    ]);
  });
});

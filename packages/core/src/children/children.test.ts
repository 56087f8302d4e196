import { describe, expect, test } from 'vitest';
import { aChild, aContract, anEntry, bookAll, booksWith } from '../hours/testing/care-records';
import type { Child, Contract, HourEntry } from '../records';
import {
  ageOn,
  archiveChild,
  canDeleteChild,
  changesBookedBasis,
  childForm,
  contractForm,
  editedChild,
  rateCentsOn,
} from '.';

const typed = {
  name: ' Emma ',
  birthDate: '4-5-2023',
  rateCents: '7,50',
  rateFrom: '6-1-2027',
  parentName: '',
  bureau: '',
  placementNo: '',
  startDate: '1-1-2025',
  endDate: '',
};

describe('the child form', () => {
  const edit = (fields: object, entries: HourEntry[] = []): Child =>
    editedChild(aChild(), childForm.parse({ ...typed, ...fields }), { today: '2027-01-06', entries });

  test('changes nothing when she only saves', () => {
    expect(edit({})).toEqual(aChild());
  });

  test('starts a new rate on the day that she gives', () => {
    const raised = edit({ rateCents: '8', rateFrom: '1-1-2027' });
    expect([rateCentsOn(raised, '2026-12-31'), rateCentsOn(raised, '2027-01-01')]).toEqual([750, 800]);
  });

  test('corrects the first rate, unless there are earlier hours', () => {
    const fromTheStart = { rateCents: '8', rateFrom: '1-1-2025' };
    expect(edit(fromTheStart)).toEqual(aChild({ rateCents: 800 }));
    expect(rateCentsOn(edit(fromTheStart, [anEntry('2024-12-30 08:00-12:00')]), '2024-12-30')).toBe(750);
  });

  test('refuses an end before the start', () => {
    expect(childForm.safeParse({ ...typed, endDate: '31-12-2024' }).error?.issues).toMatchObject([
      { path: ['endDate'], message: 'end-before-start' },
    ]);
  });
});

describe('the contract form', () => {
  const surcharge = { centsPerHour: '', opensAt: '7:30', closesAt: '18', allWeekend: true };
  const form = {
    fromMonth: '2027-01',
    basis: 'actual',
    fixedHours: '',
    paysSickDays: true,
    paysDaysOff: false,
    paysOwnHolidays: false,
    hasSurcharge: false,
    surcharge,
  };

  test('ignores the fields that are hidden', () => {
    expect(contractForm.parse(form)).toEqual({
      from: '2027-01-01',
      paysSickDays: true,
      paysDaysOff: false,
      paysOwnHolidays: false,
    });
  });

  test('reads and checks those that show', () => {
    const shown = { ...form, basis: 'fixed', hasSurcharge: true };
    expect(contractForm.safeParse(shown).error?.issues.map(({ path }) => path.join('.'))).toEqual([
      'fixedHours',
      'surcharge.centsPerHour',
    ]);
    expect(
      contractForm.parse({ ...shown, fixedHours: '86,67', surcharge: { ...surcharge, centsPerHour: '2' } }),
    ).toMatchObject({
      fixedMonthlyMinutes: 5200,
      surcharge: { centsPerHour: 200, opensAt: '07:30', closesAt: '18:00' },
    });
  });
});

test.each([
  [{}, '2027-01-06'],
  [{ endDate: '2026-06-30' }, '2026-06-30'],
  [{ endDate: '2027-06-30' }, '2027-01-06'],
  [{ startDate: '2027-02-01' }, '2027-02-01'],
])('archiving a child with %o ends its care on %s', (dates, endDate) => {
  expect(archiveChild(aChild(dates), '2027-01-06')).toMatchObject({ archived: true, endDate });
});

test('a child with hours cannot be deleted', () => {
  const books = booksWith(anEntry('2020-03-02 08:00-12:00'));
  expect([canDeleteChild(aChild(), books), canDeleteChild(aChild({ id: 'noor' }), books)]).toEqual([
    false,
    true,
  ]);
});

test('a child is a year older on its birthday', () => {
  expect(['2024-05-03', '2024-05-04'].map((day) => ageOn('2023-05-04', day))).toEqual([0, 1]);
});

test('a month that is booked by the hour cannot become fixed hours, but the next one can', () => {
  const incomes = bookAll(booksWith(aChild(), anEntry('2026-03-02 08:00-12:00')));
  const changes = (terms: Partial<Contract>): boolean =>
    changesBookedBasis(aChild(), aContract(terms), incomes);
  expect(changes({ from: '2026-03-01', fixedMonthlyMinutes: 6000 })).toBe(true);
  expect(changes({ from: '2026-04-01', fixedMonthlyMinutes: 6000 })).toBe(false);
  expect(changes({ from: '2026-03-01', paysSickDays: true })).toBe(false);
});

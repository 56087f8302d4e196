import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumBy } from '../amounts';
import { addDays, epochMsOf, timeOf, weekRange } from '../dates';
import { type Contract, filingDay, type HourEntry } from '../records';
import { copyLastWeek } from './copy-week';
import { countedIncomes } from './double-counting';
import { clockChangeMinutes, makeEntries, repricedEntries } from './entries';
import { changeOfHourForm, hourForm } from './hour-form';
import { aChild, aContract, aDraft, anEntry, bookAll, booksWith } from './testing/care-records';

const emma = aChild();
const noor = aChild({ id: 'noor', name: 'Noor', rateCents: 650 });
const when = ({ date, start, end }: HourEntry): string => `${date} ${start}-${end}`;

describe('an entry', () => {
  test.each([
    ['2026-03-02 08:00-13:30', 750, 330, 4125],
    ['2026-03-02 08:00-08:10', 750, 10, 125],
    ['2026-03-02 08:00-09:09', 650, 69, 748],
    ['2026-03-29 01:00-04:00', 750, 120, 1500],
    ['2026-10-25 01:00-04:00', 750, 240, 3000],
    ['2026-03-02 18:00-00:00', 750, 360, 4500],
  ])('%s at %i cents lasts %i minutes and costs %i', (span, rateCents, minutes, amountCents) => {
    expect(anEntry(span, aChild({ rateCents }))).toMatchObject({ minutes, rateCents, amountCents });
  });

  test.each([
    ['2026-03-02 12:00-12:00', 'end-before-start'],
    ['2026-03-02 12:00-08:00', 'end-before-start'],
    ['2026-03-29 02:00-03:00', 'end-before-start'],
    ['2026-10-25 00:00-24:00', 'entry-too-long'],
  ])('%s is refused as %s', (span, code) => {
    expect(makeEntries([aDraft(span)], booksWith(emma))).toEqual({ ok: false, problem: { code } });
  });

  test('tells when the clocks change during it', () => {
    const spans = ['2026-03-29 01:00-04:00', '2026-10-25 01:00-04:00', '2026-10-25 08:00-17:00'];
    expect(spans.map((span) => clockChangeMinutes([anEntry(span)]))).toEqual([-60, 60, 0]);
  });

  test('may touch another, or overlap that of another child, but not one of its own child', () => {
    const morning = anEntry('2026-03-02 09:00-12:00');
    const books = booksWith(emma, noor, morning);
    expect(makeEntries([aDraft('2026-03-02 11:00-14:00')], books)).toEqual({
      ok: false,
      problem: { code: 'overlap', with: morning },
    });
    expect(makeEntries([aDraft('2026-03-02 12:00-14:00')], books).ok).toBe(true);
    expect(makeEntries([aDraft('2026-03-02 11:00-14:00', { childId: 'noor' })], books).ok).toBe(true);
    expect(makeEntries([aDraft('2026-03-02 11:00-14:00', { id: morning.id })], books).ok).toBe(true);
  });

  test('cannot be changed once it is in an income', () => {
    const books = booksWith(emma, anEntry('2026-03-02 09:00-12:00'));
    const locked = { ...books, income: bookAll(books) };
    expect(makeEntries([aDraft('2026-03-02 09:00-13:00')], locked)).toEqual({
      ok: false,
      problem: { code: 'entry-locked' },
    });
  });
});

describe('care past midnight', () => {
  const night = aDraft('2026-12-31 19:00-08:00', { endsNextDay: true });

  test('is two entries, each at the rate of its own day', () => {
    const made = makeEntries(
      [night],
      booksWith(aChild({ rateChanges: [{ from: '2027-01-01', rateCents: 800 }] })),
    );
    expect(made.ok && made.value.map((entry) => [when(entry), entry.amountCents])).toEqual([
      ['2026-12-31 19:00-24:00', 3750],
      ['2027-01-01 00:00-08:00', 6400],
    ]);
  });

  test('is refused as a whole when its morning overlaps', () => {
    const made = makeEntries([night], booksWith(emma, anEntry('2027-01-01 07:30-12:00')));
    expect(made).toMatchObject({ problem: { code: 'overlap' } });
  });

  test('loses no minute in the split', () => {
    const time = (min: number, max: number): fc.Arbitrary<string> =>
      fc.tuple(fc.integer({ min, max }), fc.nat(59)).map(([hour, minute]) => timeOf(hour, minute));
    const date = fc.constantFrom('2026-03-28', '2026-10-24', '2026-12-31', '2028-02-28');
    fc.assert(
      fc.property(date, time(4, 23), time(4, 22), (day, start, end) => {
        const made = makeEntries([aDraft(`${day} ${start}-${end}`, { endsNextDay: true })], booksWith(emma));
        const elapsedMs = epochMsOf(addDays(day, 1), end) - epochMsOf(day, start);
        expect(made.ok && sumBy(made.value, ({ minutes }) => minutes)).toBe(elapsedMs / 60_000);
      }),
    );
  });
});

describe('a contract', () => {
  const under = (terms: Partial<Contract>): typeof emma => aChild({ contracts: [aContract(terms)] });
  const surcharge = { centsPerHour: 200, opensAt: '07:30', closesAt: '18:00', allWeekend: true };

  test.each([
    ['sick', 'paysSickDays'],
    ['absent', 'paysDaysOff'],
    ['own-holiday', 'paysOwnHolidays'],
  ] as const)('pays for %s only with %s', (absence, term) => {
    const allBut = { paysSickDays: true, paysDaysOff: true, paysOwnHolidays: true, [term]: false };
    expect(anEntry('2026-03-02 08:00-12:00', under({ [term]: true }), { absence }).amountCents).toBe(3000);
    expect(anEntry('2026-03-02 08:00-12:00', under(allBut), { absence }).amountCents).toBe(0);
  });

  test.each([
    ['2026-03-02 08:00-18:00', undefined, 7500],
    ['2026-03-02 07:00-19:00', 300, 9300],
    ['2026-03-02 19:00-21:00', 400, 1900],
    ['2026-03-07 10:00-12:00', 400, 1900],
  ])('adds to %s a surcharge of %s', (span, surchargeCents, amountCents) => {
    const entry = anEntry(span, under({ surcharge }));
    expect([entry.surchargeCents, entry.amountCents]).toEqual([surchargeCents, amountCents]);
  });

  test('with fixed hours leaves only the surcharge on an entry', () => {
    expect(
      anEntry('2026-03-02 07:00-19:00', under({ surcharge, fixedMonthlyMinutes: 6000 })).amountCents,
    ).toBe(300);
  });
});

test('a rise reprices later hours, but not earlier, booked or closed ones', () => {
  const booked = anEntry('2026-02-02 08:00-12:00');
  const closed = { id: 'closed-2027', kind: 'yearClosing', year: 2027, closedOn: '2028-02-01' } as const;
  const others = ['2026-01-05', '2026-03-02', '2027-01-04'].map((day) => anEntry(`${day} 08:00-12:00`));
  const books = booksWith(booked, ...others, closed, ...bookAll(booksWith(emma, booked)));
  const raised = aChild({ rateChanges: [{ from: '2026-02-01', rateCents: 800 }] });
  expect(repricedEntries(raised, books)).toMatchObject([
    { date: '2026-03-02', rateCents: 800, amountCents: 3200 },
  ]);
});

describe('the hour form', () => {
  const typed = {
    childId: 'emma',
    alsoChildIds: [],
    date: '2-3-2026',
    start: '8',
    end: '1330',
    endsNextDay: false,
    attendance: 'present',
    note: '',
  };

  test('gives siblings the same hours, each at their own rate', () => {
    const form = hourForm.parse({ ...typed, alsoChildIds: ['noor', 'emma'] });
    expect(changeOfHourForm(form, { newId: 'new' }, booksWith(emma, noor))).toMatchObject({
      value: {
        save: [
          { childId: 'emma', amountCents: 4125 },
          { childId: 'noor', amountCents: 3575 },
        ],
      },
    });
  });

  test('counts an entry in its new year alone when an offline phone books it in the old one', () => {
    const [stays, origin] = [anEntry('2026-12-30 08:00-10:00'), anEntry('2026-12-31 08:00-12:00')];
    const form = hourForm.parse({ ...typed, date: '2-1-2027' });
    const change = changeOfHourForm(form, { newId: 'new', origin }, booksWith(emma));
    expect(change).toMatchObject({ value: { remove: [origin.id] } });

    const saved = change.ok ? (change.value.save ?? []) : [];
    const oldYear = [stays, ...saved.filter((record) => filingDay(record)?.startsWith('2026'))];
    const countedCents = (booked: HourEntry[], ...more: HourEntry[]): number[] =>
      countedIncomes(booksWith(...oldYear, ...more, ...bookAll(booksWith(emma, ...booked)))).map(
        ({ amountCents }) => amountCents,
      );
    expect(countedCents([stays, origin])).toEqual([1500]);
    expect(countedCents([origin])).toEqual([]);
    expect(countedCents([stays, origin], origin), 'once she has put it back').toEqual([4500]);
  });

  test.each([{ date: '3-3-2026' }, { childId: 'noor' }])(
    'counts an entry once that moves to %j while an offline phone books it',
    (moved) => {
      const before = [emma, aChild({ id: 'noor' })];
      const origin = anEntry('2026-03-02 08:00-12:00');
      const form = hourForm.parse({ ...typed, date: '2-3-2026', ...moved });
      const change = changeOfHourForm(form, { newId: 'new', origin }, booksWith(...before, origin));
      const after = [...before, ...(change.ok ? change.value.save : [])];
      const offline = bookAll(booksWith(...before, origin));
      expect(bookAll(booksWith(...after))).toHaveLength(1);
      expect(bookAll(booksWith(...after, ...offline))).toEqual([]);
    },
  );
});

describe('copying last week', () => {
  test.each([
    ['2026-03-23', '2026-03-30'],
    ['2026-10-19', '2026-10-26'],
    ['2026-12-28', '2027-01-04'],
  ])('keeps 08:00 at 08:00 from %s to %s', (from, to) => {
    const { entries } = copyLastWeek(weekRange(to), booksWith(emma, anEntry(`${from} 08:00-13:30`)));
    expect(entries.map(when)).toEqual([`${to} 08:00-13:30`]);
  });

  test('skips hours that are there already and children who have left, so twice is once', () => {
    const left = { ...noor, endDate: '2026-03-06' };
    const books = booksWith(
      emma,
      left,
      anEntry('2026-03-02 08:00-12:00'),
      anEntry('2026-03-03 08:00-12:00'),
      anEntry('2026-03-02 08:00-12:00', left),
      anEntry('2026-03-10 09:00-10:00'),
    );
    const week = weekRange('2026-03-09');
    const copy = copyLastWeek(week, books);
    expect([copy.entries.map(when), copy.skippedCount]).toEqual([['2026-03-09 08:00-12:00'], 2]);
    expect(
      copyLastWeek(week, { ...books, hourEntry: [...books.hourEntry, ...copy.entries] }).entries,
    ).toEqual([]);
  });

  test('does not repeat a sick day', () => {
    const sick = anEntry('2026-03-02 08:00-12:00', emma, { absence: 'sick' });
    expect(copyLastWeek(weekRange('2026-03-09'), booksWith(emma, sick)).entries).toEqual([]);
  });
});

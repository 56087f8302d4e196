import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { BankTransaction } from '../bank';
import { aPayment } from '../bank/testing/bank-files';
import { aChild, anEntry, bookAll } from '../hours/testing/care-records';
import type { Booking } from '../money';
import { anExpense, anIncome } from '../money/testing/bookings';
import { type AnyRecord, booksOf, recordSchemas } from '../records';
import { applyReview, type ReviewOutcome } from './apply-review';
import { type Choice, choose, type ReviewItem, withCategory } from './choice';
import { type Review, type ReviewContext, startReview } from './start-review';

/** Her books and her device, through one import after another. */
class Ledger {
  readonly records = new Map<string, AnyRecord>();
  privateParties: string[] = [];

  constructor(...records: AnyRecord[]) {
    for (const record of records) this.records.set(record.id, record);
  }

  get context(): ReviewContext {
    const books = booksOf(this.records.values());
    return { books, privateParties: this.privateParties, today: '2026-06-15', language: 'nl' };
  }

  review(...file: BankTransaction[]): Review {
    return startReview(file, this.context);
  }

  import(file: BankTransaction[], decide = (item: ReviewItem): Choice => item.proposal): ReviewOutcome {
    const { items } = this.review(...file);
    const outcome = applyReview(items, new Map(items.map((item) => [item.id, decide(item)])), this.context);
    for (const booking of [...outcome.added, ...outcome.matched]) {
      this.records.set(booking.id, recordSchemas[booking.kind].parse(booking));
    }
    this.privateParties = outcome.privateParties;
    return outcome;
  }
}

/** For each payment that she is asked about, what it may be. */
const questionsOf = ({ items }: Review): Booking[][] =>
  items.filter(({ standing }) => standing === 'check').map(({ candidates }) => candidates());

const asToys = (item: ReviewItem): Choice => withCategory(item, item.proposal, 'toys');
const sweets = aPayment('2026-03-04', -249, 'Kruidvat 7001');

describe('nothing twice', () => {
  test('two separate €2.49 purchases at one shop on one day, imported twice, are two expenses', () => {
    const ledger = new Ledger();
    ledger.import([sweets, sweets], asToys);
    expect(ledger.review(sweets, sweets)).toMatchObject({ items: [], importedBeforeCount: 2 });
    expect(ledger.context.books.expense).toHaveLength(2);
  });

  test('any overlapping periods of one account add up to the whole', () => {
    const payment = fc
      .tuple(
        fc.integer({ min: 1, max: 5 }),
        fc.constantFrom(-249, -500),
        fc.constantFrom('Hema', 'Action'),
        fc.constantFrom('', 'pas 1'),
      )
      .map(([day, cents, shop, message]) => aPayment(`2026-03-0${day}`, cents, shop, message));
    const period = fc.tuple(fc.integer({ min: 1, max: 5 }), fc.nat(3));
    fc.assert(
      fc.property(
        fc.array(payment, { maxLength: 20 }),
        fc.array(period, { maxLength: 4 }),
        (all, periods) => {
          const ledger = new Ledger();
          for (const [from, length] of periods) {
            ledger.import(
              all.filter(({ date }) => date >= `2026-03-0${from}` && date <= `2026-03-0${from + length}`),
              asToys,
            );
          }
          ledger.import(all, asToys);
          expect(ledger.records.size).toBe(all.length);
        },
      ),
    );
  });

  test('a row is known again in another format, and after she edits its booking', () => {
    const ledger = new Ledger();
    const [booking] = ledger.import([sweets], asToys).added as [Booking];
    ledger.records.set(booking.id, { ...booking, date: '2026-02-01', amountCents: 100 });
    expect(ledger.review({ ...sweets, counterparty: 'KRUIDVAT', description: 'BEA NR:1' }).items).toEqual([]);
  });

  test('a row that had no name is known again in a format that has one', () => {
    const ledger = new Ledger();
    const premium = aPayment('2026-03-04', -1900, '', 'Premie 2026-03, polis aansprakelijkheid');
    ledger.import([premium], asToys);
    expect(ledger.review({ ...premium, counterparty: 'Univé' }).items).toEqual([]);
  });

  test('the same amount that day at another shop, or from another account, is new', () => {
    const ledger = new Ledger();
    ledger.import([sweets], asToys);
    expect(
      ledger.review({ ...sweets, counterparty: 'Hema' }, { ...sweets, account: '7654321' }).items,
    ).toHaveLength(2);
  });
});

describe('learning', () => {
  const doctor = aPayment('2026-03-05', -8000, 'Psycholoog Visser');
  const later = (payment: BankTransaction): BankTransaction => ({ ...payment, date: '2026-04-10' });

  test('everything starts as private, and nothing of it is booked', () => {
    expect(new Ledger().import([sweets, doctor])).toMatchObject({ added: [], matched: [] });
  });

  test('the next file proposes what she chose', () => {
    const ledger = new Ledger();
    ledger.import([sweets, doctor], (item) =>
      item.id.includes('kruidvat') ? { ...asToys(item), businessSharePct: 50 } : item.proposal,
    );
    expect(ledger.review(later(sweets), later(doctor)).items.map(({ standing }) => standing)).toEqual([
      'business',
      'private',
    ]);
    expect(ledger.import([later(sweets), later(doctor)]).added).toMatchObject([
      { categoryId: 'toys', businessSharePct: 50 },
    ]);
    expect(JSON.stringify([...ledger.records.values()])).not.toMatch(/visser/i);
  });

  test('a shop where she also buys for herself is asked about each time, on another device too', () => {
    const ledger = new Ledger();
    ledger.import([sweets, { ...sweets, amountCents: -999 }], (item) => ({
      ...asToys(item),
      privateRows: new Set(item.rows.slice(1)),
    }));
    ledger.privateParties = [];
    expect(ledger.review(later(sweets)).items).toMatchObject([
      { standing: 'sometimes', proposal: { categoryId: 'toys' } },
    ]);
    expect(ledger.import([later(sweets)]).added).toEqual([]);
  });
});

describe('matching a cost', () => {
  const typed = anExpense({ date: '2026-03-03', amountCents: 249, counterparty: 'kruidvat' });

  test('the card payment at that shop takes it, before another of the same amount', () => {
    const outcome = new Ledger(typed).import([
      { ...sweets, counterparty: 'Hema', date: '2026-03-03' },
      sweets,
    ]);
    expect(outcome).toMatchObject({ added: [], matched: [{ ...typed, bankRow: { party: 'kruidvat' } }] });
  });

  test.each([
    ['under another name', typed],
    ['for a round amount, when she noted no name', { ...typed, counterparty: undefined, amountCents: 2000 }],
  ])('a payment %s is only a question', (_name, cost) => {
    expect(
      new Ledger(cost).review(aPayment('2026-03-04', -cost.amountCents, 'Geldmaat')).items,
    ).toMatchObject([{ standing: 'check', proposal: { matched: [] } }]);
  });

  test('another amount at that shop in those days is a question, and matching it adds nothing', () => {
    const ledger = new Ledger(typed);
    const dearer = { ...sweets, amountCents: -4000 };
    expect(questionsOf(ledger.review(dearer))).toEqual([[typed]]);
    const outcome = ledger.import([dearer], (item) => ({ ...item.proposal, matched: item.candidates() }));
    expect(outcome).toMatchObject({ added: [], matched: [{ amountCents: 249 }] });
  });

  test('rows in a closed year are left out', () => {
    const ledger = new Ledger({ id: 'closed-2026', kind: 'yearClosing', year: 2026, closedOn: '2027-03-01' });
    expect(ledger.review(sweets)).toMatchObject({ items: [], closedYearCount: 1 });
  });
});

describe('matching a payout', () => {
  const emma = aChild({ bureau: 'Roodkapje' });
  const noah = aChild({ id: 'noah', name: 'Noah', bureau: 'Roodkapje' });
  const hours = [
    emma,
    noah,
    anEntry('2026-03-09 08:00-13:30', emma),
    anEntry('2026-03-10 08:00-12:00', noah),
  ];
  const incomes = bookAll(booksOf(hours));
  const payout = aPayment('2026-04-08', 7125, 'Gastouderbureau Roodkapje BV');

  test.each([
    ['she made income of the hours', [...hours, ...incomes]],
    ['she has not made income of the hours yet', hours],
  ])('one payout settles two children when %s', (_name, records) => {
    const ledger = new Ledger(...records);
    expect(ledger.import([payout]).added).toEqual([]);
    const booked = ledger.context.books.income;
    expect(booked.map(({ date, amountCents, expected }) => [date, amountCents, expected]).sort()).toEqual([
      ['2026-03-09', 4125, undefined],
      ['2026-03-10', 3000, undefined],
    ]);
    expect(bookAll(ledger.context.books)).toEqual([]);
    expect(ledger.review(payout).items).toEqual([]);
  });

  test('a payout that differs is a question, and of a larger one only the surplus is added', () => {
    const ledger = new Ledger(...hours, ...incomes);
    const more = { ...payout, amountCents: 7625 };
    expect(ledger.review(more).items).toMatchObject([{ standing: 'check', proposal: { matched: [] } }]);
    const outcome = ledger.import([more], (item) => ({ ...item.proposal, matched: item.candidates() }));
    expect(outcome.added).toMatchObject([{ kind: 'income', amountCents: 500 }]);
    expect(outcome.matched).toHaveLength(2);
  });

  test('a payout that her spreadsheet had child by child is a question, and ticking them adds nothing', () => {
    const perChild = [4125, 3000].map((amountCents) => anIncome({ amountCents, counterparty: 'Roodkapje' }));
    const ledger = new Ledger(...perChild);
    expect(questionsOf(ledger.review(payout))).toEqual([perChild]);
    expect(
      ledger.import([payout], (item) => ({ ...item.proposal, matched: item.candidates() })).added,
    ).toEqual([]);
  });

  test('what another parent paid her in cash raises no question', () => {
    const ledger = new Ledger(
      emma,
      aChild({ id: 'noor', parentName: 'Jansen' }),
      anIncome({ counterparty: 'Jansen' }),
    );
    expect(ledger.review(payout).items).toMatchObject([{ standing: 'new' }]);
  });

  test('equal months are each settled by their own payout', () => {
    const months = ['2025-12-31', '2026-01-31'].map((date) =>
      anIncome({ date, counterparty: 'Jansen', expected: true }),
    );
    const { matched } = new Ledger(...months).import([aPayment('2026-02-06', 16_500, 'Hr P Jansen')]);
    expect(matched).toMatchObject([{ date: '2026-01-31' }]);
  });

  test('an income that she ticks for one payment leaves the other', () => {
    const { items } = new Ledger(...hours, ...incomes).review(
      { ...payout, amountCents: 100 },
      { ...payout, amountCents: 200 },
    );
    const tickAll = (item: ReviewItem): Choice => ({ ...item.proposal, matched: item.candidates() });
    const choices = items.reduce(
      (made, item) => choose(items, made, item.id, tickAll(item)),
      new Map() as ReadonlyMap<string, Choice>,
    );
    expect(items.map(({ id }) => choices.get(id)?.matched.length)).toEqual([0, 2]);
  });
});

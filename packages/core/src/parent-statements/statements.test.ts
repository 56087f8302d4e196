import { describe, expect, test } from 'vitest';
import { tableRows } from '../accountant-package/testing/read-back';
import { unbookedKey } from '../hours';
import { aChild, aContract, anEntry, bookAll } from '../hours/testing/care-records';
import { aProfile } from '../profile/testing/profiles';
import { type AnyRecord, acceptFinding, booksOf, type Invoice, recordSchemas } from '../records';
import { reportBody } from '../report-layout/report';
import {
  hasTakenNumber,
  invoiceForm,
  invoiceFormValues,
  invoiceNumber,
  invoiceReport,
  issueInvoice,
  paymentStateOf,
  type Statement,
  statementReport,
  statementsOf,
} from '.';

const surcharge = { centsPerHour: 200, opensAt: '07:30', closesAt: '18:00', allWeekend: false };
const emma = aChild({
  parentName: 'Fam. Łukasik',
  contracts: [aContract({ paysSickDays: true, surcharge })],
});
const march = [
  emma,
  anEntry('2026-03-02 08:00-13:30', emma, { note: 'for my eyes only' }),
  anEntry('2026-03-03 17:00-19:00', emma),
  anEntry('2026-03-04 08:00-12:00', emma, { absence: 'sick' }),
  anEntry('2026-03-05 08:00-12:00', emma, { absence: 'absent' }),
  anEntry('2026-04-01 08:00-12:00', emma),
];

const statementIn = (records: readonly AnyRecord[], month = '2026-03'): Statement =>
  statementsOf(booksOf(records), month)[0] as Statement;

test('a statement lists care, paid absence and the surcharge, and totals what the income will be', () => {
  const report = statementReport(statementIn(march), aProfile(), 'en');
  expect(tableRows(report, 'This month').map((row) => row.join('|').replaceAll('\u00a0', ' '))).toEqual([
    'Childcare|7 h 30|€7.50|€56.25',
    'Paid absence|4 h|€7.50|€30.00',
    'Surcharge outside opening hours|||€2.00',
    'Total|||€88.25',
  ]);
  expect(bookAll(booksOf(march))[0]?.amountCents).toBe(8825);
  expect(reportBody(report)).not.toContain('for my eyes only');
});

test('fixed hours are billed once, also beside an entry that was priced by the hour', () => {
  const fixed = aChild({ contracts: [aContract({ fixedMonthlyMinutes: 6000 })] });
  const { lines } = statementIn([fixed, anEntry('2026-03-02 08:00-13:30')]);
  expect(lines).toEqual([
    { type: 'fixed-hours', hours: { minutes: 6000, rateCents: 750 }, amountCents: 75_000 },
  ]);
});

test('a month goes from not booked to expected to received', () => {
  const stateWith = (...more: AnyRecord[]): string =>
    paymentStateOf(statementIn([...march, ...more]), booksOf([...march, ...more]));
  const incomes = bookAll(booksOf(march));
  expect(stateWith()).toBe('not-booked');
  const markedPaid = acceptFinding(2026, unbookedKey(statementIn(march)));
  expect(stateWith(markedPaid)).toBe('received');
  expect(stateWith(...incomes)).toBe('expected');
  expect(stateWith(...incomes.map((income) => ({ ...income, expected: false })))).toBe('received');
  expect(stateWith(...incomes, anEntry('2026-03-20 08:00-09:00', emma))).toBe('not-booked');
});

describe('an invoice', () => {
  const details = invoiceForm.parse({
    ...invoiceFormValues(emma, aProfile(), []),
    parentAddress: 'Kerkstraat 2\nEde',
    address: 'Dorpsstraat 1\nEde',
    iban: 'nl91 abna 0417 1643 00',
    booksHours: true,
  });

  function issue(
    records: readonly AnyRecord[],
    today: string,
    month = '2026-03',
  ): { invoice: Invoice; saved: readonly AnyRecord[] } {
    const statement = statementIn(records, month);
    const { invoice, change } = issueInvoice({
      statement,
      details,
      books: booksOf(records),
      profile: aProfile(),
      today,
      language: 'nl',
    });
    return { invoice, saved: change.save ?? [] };
  }

  test('names both parties, its number, the amount and the VAT exemption', () => {
    const { invoice } = issue(march, '2026-04-02');
    expect(recordSchemas.invoice.safeParse(invoice).success).toBe(true);
    const body = reportBody(invoiceReport(invoice, [invoice], 'nl')).replaceAll('\u00a0', ' ');
    expect(body).toContain('Fam. Łukasik<br>Kerkstraat 2<br>Ede');
    expect(body).toContain('Ayşe Doğan<br>Dorpsstraat 1');
    expect(body).toContain(
      '€ 88,25 uiterlijk 16 april 2026 overmaken naar NL91 ABNA 0417 1643 00, onder vermelding van 2026-001',
    );
    expect(body).toContain('Vrijgesteld van btw');
  });

  test('books its hours as income, unless they are booked already', () => {
    const incomesIn = (records: readonly AnyRecord[]): number[] =>
      booksOf(issue(records, '2026-05-02').saved).income.map(({ amountCents }) => amountCents);
    expect(incomesIn(march)).toEqual([8825]);
    expect(incomesIn([...march, ...bookAll(booksOf(march))])).toEqual([]);
  });

  test('takes the next number, starting again each year', () => {
    const { saved } = issue(march, '2026-04-02');
    expect(invoiceNumber(issue([...march, ...saved], '2026-05-01', '2026-04').invoice)).toBe('2026-002');
    expect(invoiceNumber(issue([...march, ...saved], '2027-01-02', '2026-04').invoice)).toBe('2027-001');
  });

  test('for changed hours has a number of its own and says which it replaces', () => {
    const first = issue(march, '2026-04-02');
    const { invoice } = issue(
      [...march, ...first.saved, anEntry('2026-03-20 08:00-09:00', emma)],
      '2026-04-03',
    );
    const report = invoiceReport(invoice, [first.invoice, invoice], 'en');
    expect(report.title).toBe('Invoice 2026-002');
    expect(reportBody(report)).toMatch(/Replaces invoice<\/td><td[^>]*>2026-001/);
  });

  test('made on two offline devices is one record, and a number taken twice is found', () => {
    expect(issue(march, '2026-05-01').invoice.id).toBe(issue(march, '2026-05-02').invoice.id);
    const both = ['2026-03', '2026-04'].map((month) => issue(march, '2026-05-01', month).invoice);
    expect(both.filter((invoice) => hasTakenNumber(invoice, both))).toHaveLength(1);
  });
});

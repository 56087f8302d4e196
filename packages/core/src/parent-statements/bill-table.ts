import { formatCents, scale, totalCents } from '../amounts';
import { formatDuration } from '../dates';
import { defineText, type Language } from '../language';
import type { BillLine } from '../records';
import { figureColumn, type Html, note, table } from '../report-layout';

const text = defineText({
  nl: {
    what: 'Omschrijving',
    hours: 'Uren',
    rate: 'Uurtarief',
    amount: 'Bedrag',
    total: 'Totaal',
    rounded: 'De bedragen zijn per dag op centen afgerond.',
    types: {
      'fixed-hours': 'Vaste uren volgens contract',
      care: 'Opvang',
      'paid-absence': 'Doorbetaalde afwezigheid',
      surcharge: 'Toeslag buiten openingstijden',
    } satisfies Record<BillLine['type'], string>,
  },
  en: {
    what: 'Description',
    hours: 'Hours',
    rate: 'Hourly rate',
    amount: 'Amount',
    total: 'Total',
    rounded: 'The amounts were rounded to cents day by day.',
    types: {
      'fixed-hours': 'Fixed hours by contract',
      care: 'Childcare',
      'paid-absence': 'Paid absence',
      surcharge: 'Surcharge outside opening hours',
    },
  },
});

export function billTable(heading: string, lines: readonly BillLine[], language: Language): Html[] {
  const t = text[language];
  const rows = lines.map(({ type, hours, amountCents }) => [
    t.types[type],
    hours ? formatDuration(hours.minutes, language) : '',
    hours ? formatCents(hours.rateCents, language) : '',
    formatCents(amountCents, language),
  ]);
  const bill = table({
    heading,
    columns: [{ title: t.what }, ...[t.hours, t.rate, t.amount].map((title) => figureColumn(title, 16))],
    rows: [...rows, { total: [t.total, '', '', formatCents(totalCents(lines), language)] }],
  });
  const looksOff = lines.some(
    ({ hours, amountCents }) => hours && scale(hours.minutes, hours.rateCents, 60) !== amountCents,
  );
  return looksOff ? [bill, note(t.rounded)] : [bill];
}

import { formatTypedCents } from '@childminder/core/amounts';
import { addDays, type Day, formatDay, formatTypedDay } from '@childminder/core/dates';
import fc from 'fast-check';

/** A made-up receipt. A tab parts the left of a line from its right. */
export interface PrintedReceipt {
  readonly lines: readonly string[];
  readonly date: Day;
  readonly totalCents: number;
  readonly shop: string;
}

const ARTICLES = [
  'LUIERS MAAT 4',
  'Halfvolle melk',
  'BANANEN',
  'Vingerverf 6x',
  'Rijstwafels',
  'BILLENDOEKJES',
  'Knutselkarton',
  'APPELSAP 1,5L',
  'Volkoren brood',
  'Stoepkrijt',
];

const basket = fc.record({
  date: fc.integer({ min: 0, max: 1000 }).map((days) => addDays('2024-01-01', days)),
  prices: fc.array(fc.integer({ min: 79, max: 2499 }), { minLength: 2, maxLength: ARTICLES.length }),
});

const euro = (cents: number): string => formatTypedCents(cents, 'nl');

type Layout = (sale: { date: Day; articles: string[]; sumCents: number }) => Omit<PrintedReceipt, 'date'>;

const LAYOUTS: Layout[] = [
  ({ date, articles, sumCents }) => {
    const totalCents = sumCents - 75;
    const vatCents = Math.round((totalCents * 9) / 109);
    const vatRow = `${euro(totalCents - vatCents)}     ${euro(vatCents)}`;
    return {
      shop: 'Albert Heijn',
      totalCents,
      lines: [
        'Albert Heijn',
        'Dorpsstraat 12',
        'Tel. 030-2345678',
        '',
        'OMSCHRIJVING\tBEDRAG',
        ...articles,
        `SUBTOTAAL\t${euro(sumCents)}`,
        'BONUS BANANEN\t-0,75',
        'UW VOORDEEL\t0,75',
        `SUBTOTAAL\t${euro(totalCents)}`,
        '',
        `TOTAAL\t${euro(totalCents)}`,
        'BETAALD MET:',
        `PINNEN\t${euro(totalCents)}`,
        '',
        'BTW\tOVER      EUR',
        `9%\t${vatRow}`,
        `TOTAAL\t${vatRow}`,
        '',
        `1342  12  14:07\t${formatTypedDay(date).replace(/\b0/g, '')}`,
      ],
    };
  },
  ({ date, articles, sumCents }) => {
    const cashCents = Math.ceil((sumCents + 1) / 5000) * 5000;
    return {
      shop: 'Speelgoedhuis De Tol',
      totalCents: sumCents,
      lines: [
        'Speelgoedhuis De Tol',
        'Markt 3, Zwolle',
        '',
        `${formatTypedDay(date).replaceAll('-', '/')} 10:42\tKassa 2`,
        '',
        ...articles,
        '',
        `Totaal (${articles.length})\t${euro(sumCents)}`,
        `Contant\t${euro(cashCents)}`,
        `Wisselgeld\t${euro(cashCents - sumCents)}`,
        '',
        `Ruilen kan tot ${formatTypedDay(addDays(date, 14))}`,
        'Bedankt en tot ziens',
      ],
    };
  },
  ({ date, articles, sumCents }) => {
    const total = formatTypedCents(sumCents, 'en');
    return {
      shop: 'Kruidvat',
      totalCents: sumCents,
      lines: [
        'Kruidvat',
        'Winkelcentrum Noord 8',
        '',
        ...articles.map((line) => line.replace(/,(\d\d)$/, '.$1')),
        '',
        `Te betalen\tEUR ${total}`,
        '',
        'Kopie kaarthouder',
        'Terminal: 7KD402',
        'Maestro (A0000000043060)',
        `Datum: ${formatTypedDay(date)
          .replace(/20(\d\d)$/, '$1')
          .replaceAll('-', '.')} 16:20`,
        `Totaal: ${total} EUR`,
        'Akkoord',
        '',
        'Saldo spaarkaart\t212.40',
      ],
    };
  },
  ({ date, articles, sumCents }) => {
    const vatCents = Math.round(sumCents * 0.21);
    return {
      shop: 'Kinderboek & Zo',
      totalCents: sumCents + vatCents,
      lines: [
        'Kinderboek & Zo B.V.',
        'Postbus 44, 3800 AA Amersfoort',
        '',
        'Factuur 2024-0117',
        `Besteld op\t${formatDay(addDays(date, -3), 'nl')}`,
        `Factuurdatum\t${formatDay(date, 'nl')}`,
        `Vervaldatum\t${formatDay(addDays(date, 30), 'nl')}`,
        '',
        ...articles,
        '',
        `Totaal excl. btw\t€ ${euro(sumCents)}`,
        `Btw 21%\t€ ${euro(vatCents)}`,
        `Totaal incl. btw\t€ ${euro(sumCents + vatCents)}`,
      ],
    };
  },
];

export const printedReceipt: fc.Arbitrary<PrintedReceipt> = fc
  .tuple(basket, fc.constantFrom(...LAYOUTS))
  .map(([{ date, prices }, layout]) => {
    const articles = prices.map((cents, index) => `${ARTICLES[index]}\t${euro(cents)}`);
    return { date, ...layout({ date, articles, sumCents: prices.reduce((sum, cents) => sum + cents) }) };
  });

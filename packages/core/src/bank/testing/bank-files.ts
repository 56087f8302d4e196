import { formatTypedCents, sumBy } from '../../amounts';
import { formatTypedDay } from '../../dates';
import type { BankTransaction } from '../transaction';

const IBAN = 'NL01INGB0001234567';

export function aPayment(
  date: string,
  amountCents: number,
  counterparty: string,
  description = '',
): BankTransaction {
  return { date, amountCents, counterparty, description, account: '1234567' };
}

const quoted = (cells: readonly string[], separator: string): string =>
  cells.map((cell) => `"${cell.replaceAll('"', '""')}"`).join(separator);
const unsigned = (cents: number): string => formatTypedCents(Math.abs(cents), 'nl');
const compact = (day: string): string => day.replaceAll('-', '');

export function ingCsv(payments: readonly BankTransaction[], separator = ';'): string {
  const header =
    'Datum|Naam / Omschrijving|Rekening|Tegenrekening|Code|Af Bij|Bedrag (EUR)|Mutatiesoort|Mededelingen';
  const rows = payments.map(({ date, amountCents, counterparty, description }) => [
    compact(date),
    counterparty,
    IBAN,
    '',
    'GT',
    amountCents < 0 ? 'Af' : 'Bij',
    unsigned(amountCents),
    'Online bankieren',
    description,
  ]);
  return [header.split('|'), ...rows].map((cells) => `${quoted(cells, separator)}\r\n`).join('');
}

export function triodosCsv(payments: readonly BankTransaction[]): string {
  return payments
    .map(({ date, amountCents, counterparty, description }) =>
      quoted(
        [
          formatTypedDay(date),
          IBAN,
          unsigned(amountCents),
          amountCents < 0 ? 'Debet' : 'Credit',
          counterparty,
          '',
          'ET',
          description,
        ],
        ',',
      ),
    )
    .join('\n');
}

export function mt940(payments: readonly BankTransaction[]): string {
  const mark = (cents: number): string => (cents < 0 ? 'D' : 'C');
  const entries = payments.flatMap(({ date, amountCents, counterparty, description }) => [
    `:61:${compact(date).slice(2)}${compact(date).slice(4)}${mark(amountCents)}${unsigned(amountCents)}NTRFNONREF`,
    `:86:${`/NAME/${counterparty}/REMI/${description}/`.replace(/.{65}(?=.)/g, '$&\r\n')}`,
  ]);
  const closingCents = sumBy(payments, ({ amountCents }) => amountCents);
  const closing = `:62F:${mark(closingCents)}261231EUR${unsigned(closingCents)}`;
  return [':20:1', `:25:${IBAN}EUR`, ':28C:1', ':60F:C260101EUR0,', ...entries, closing, '-'].join('\r\n');
}

export function camt053(payments: readonly BankTransaction[]): string {
  const escaped = (text: string): string =>
    text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('é', '&#233;');
  const entries = payments.map(({ date, amountCents, counterparty, description }) => {
    const [mark, role] = amountCents < 0 ? ['DBIT', 'Cdtr'] : ['CRDT', 'Dbtr'];
    return `<Ntry><Amt Ccy="EUR">${Math.abs(amountCents) / 100}</Amt><CdtDbtInd>${mark}</CdtDbtInd><Sts>BOOK</Sts>
<BookgDt><Dt>${date}</Dt></BookgDt><NtryDtls><TxDtls><RltdPties><${role}><Nm>${escaped(counterparty)}</Nm></${role}></RltdPties>
<RmtInf><Ustrd>${escaped(description)}</Ustrd></RmtInf></TxDtls></NtryDtls></Ntry>`;
  });
  return `<?xml version="1.0"?><Document xmlns="urn:iso:std:iso:20022:tech:xsd:camt.053.001.02"><BkToCstmrStmt><Stmt>
<Acct><Id><IBAN>${IBAN}</IBAN></Id></Acct>${entries.join('\n')}</Stmt></BkToCstmrStmt></Document>`;
}

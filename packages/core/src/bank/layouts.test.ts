import { strToU8 } from 'fflate';
import { expect, test } from 'vitest';
import { readBankFile } from './read-bank-file';
import { aPayment } from './testing/bank-files';

const IBAN = 'NL01BANK0001234567';
const ASN_HEADINGS =
  'Datum;Je rekening;Van / naar;Naam;Valuta saldo;Saldo voor boeking;Valuta boeking;Bedrag bij/af;Verwerkingsdatum;Valutadatum;Code;Type;Volgnummer;Betalingskenmerk;Omschrijving;Afschriftnummer;Categorie';
const ASN_ROW = `04-03-2026;${IBAN};;Hema;EUR;20.00;EUR;-12.50;04-03-2026;04-03-2026;1;BEA;1;;'Verf, lijm';1;Kado's`;
const RABOBANK_BUSINESS = `IBAN/BBAN;Valuta;Datum;Valuta datum;Bedrag;saldo na boeking;Naam tegenpartij;Omschrijving - 1
${IBAN};EUR;04-03-2026;03-03-2026;-12,50;7,50;Hema;Verf, lijm`;

test.each([
  ['ASN with headings', `${ASN_HEADINGS}\n${ASN_ROW}`],
  ['ASN with headings and commas', `${ASN_HEADINGS}\n${ASN_ROW}`.replaceAll(';', ',')],
  ['ASN without headings or address', ASN_ROW],
  [
    'ASN with few columns',
    `Datum;Je rekening;Van / naar;Naam;Omschrijving;Bedrag bij / af\n04-03-2026;${IBAN};;Hema;Verf, lijm;-12,50`,
  ],
  ['Rabobank for business', RABOBANK_BUSINESS],
  [
    'Knab with a booking date',
    `Rekeningnummer;Transactiedatum;CreditDebet;Bedrag;Tegenrekeninghouder;Omschrijving;Boekdatum
${IBAN};03-03-2026;D;12,5;Hema;Verf, lijm;04-03-2026`,
  ],
  [
    'Knab without one',
    `Rekeningnummer;Transactiedatum;CreditDebet;Bedrag;Tegenrekeninghouder;Omschrijving
${IBAN};04-03-2026;D;12,5;Hema;Verf, lijm`,
  ],
  [
    'Revolut Business',
    `Date started (UTC),Date completed (UTC),State,Description,Reference,Payment currency,Amount,Total amount,Fee,Balance,Account
2026-03-03,2026-03-04,COMPLETED,Hema,"Verf, lijm",EUR,-12.00,-12.50,-0.50,7.50,${IBAN}`,
  ],
  [
    "a table like bunq's, with the sign in a column of its own",
    `Datum;Rekening;Tegenrekening;Naam;Omschrijving;Bedrag;Bij/Af\n04-03-2026;${IBAN};;Hema;Verf, lijm;12,50;Af`,
  ],
])('reads %s', async (_name, text) => {
  expect(await readBankFile(strToU8(text))).toEqual({
    ok: true,
    value: { transactions: [aPayment('2026-03-04', -1250, 'Hema', 'Verf, lijm')], warnings: [] },
  });
});

test('a Rabobank business account in dollars is refused', async () => {
  expect(await readBankFile(strToU8(RABOBANK_BUSINESS.replace('EUR', 'USD')))).toMatchObject({
    problem: { code: 'not-in-euros' },
  });
});

import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { proposal } from '../receipts';
import { Ballot, readReceiptText } from '.';

const TODAY = '2026-06-15';
const read = (text: string): ReturnType<typeof readReceiptText> =>
  readReceiptText(text.replaceAll(' | ', '\n'), TODAY);

test.each([
  ['Totaal 12,50 | Contant 20,00 | Wisselgeld 7,50', 1250],
  ['Contant 20,00 | Terug 7,50', 1250],
  ['Subtotaal 15,00 | Totaal korting 2,50 | Totaal 12,50', 1250],
  ['Totaal 15,00 | Korting -2,50 | Totaal 12,50', 1250],
  ['Totaal 100,00 | BTW 21% 21,00 | Totaal 121,00', 12_100],
  ['Totaal excl. btw 100,00 | Totaal btw 21,00 | Totaal incl. btw 121,00', 12_100],
  ['TOTAAL 20,00 | BTW OVER EUR | 9% 18,35 1,65 | TOTAAL 18,35 1,65', 2000],
  ['Te betalen | € 1.234,56', 123_456],
  ['Total EUR 1,234.56', 123_456],
  ['Factuurbedrag € 45,-', 4500],
  ['T O T A A L 8, 95', 895],
  ['Totaal EURlO.2O', 1020],
  ['Totaal 10,00 | Nieuw saldo 14,39', 1000],
  ['Totaal 49,95 | iDEAL 49,95 | Nog te betalen 0,00', 4995],
  ['Totaal incl. verzendkosten 24,95', 2495],
  ['Totaal inclusief statiegeld 6,15', 615],
  ['Totaal 0,750 kg | PIN 3,20', 320],
  ['Totaal 40,00 | Korting 4,00 | Totaal na korting 36,00', 3600],
  ['Totaal zonder btw 30,00 | Totaal met btw 36,30', 3630],
  ['Totaal (incl. € 6,07 btw) € 34,95', 3495],
  ['Totaal € 1 249,00', 124_900],
  ['Totaal 3 249,00', 24_900],
  ['Totaal 63,12 3,67 66,79', 6679],
  ['Excl. btw\tBtw\tTe betalen | € 75,00\t€ 15,75\t€ 90,75', 9075],
  ['Totaal abonnement 42,50 | Totaal verbruik 1,20 | Totaal 43,70', 4370],
  ['Totaal 242,00 | Reeds betaald -100,00 | Nog te betalen 142,00', 24_200],
  ['Totaal 59,99 | Cadeaukaart 25,00 | Nog te betalen 34,99 | PIN 34,99 | Totaal: 34,99 EUR', 5999],
  ['Totaal 10,00 | Cadeaubon 5,00 | PIN 5,00', 1000],
  ['Totaal liters 32,15 | Bedrag € 66,20', 6620],
  ['Totaal 22,50 | Totale besparing 3,45 | Totaal aanbiedingen 3,45', 2250],
  ['Colgate Total 3,49 | Totaal 13,48', 1348],
  ['Colgate Total 3,49 | Colgate Total 3,49 | Wenskaart 2,50', null],
  ['Items total €20.00 | Shipping €3.00 | Order total €23.00', 2300],
  ['Totaal -8,99 | PIN 8,99 | Totaal: 8,99 EUR', null],
  ['Totaal € - 24,00', null],
  ['Creditfactuur 2026-12 | Totaal 24,20', null],
  ['Totaal 24,20 | Retourbon bewaren bij ruilen', 2420],
  ['Total 9.98 GBP', null],
  ['Total US$12.99', null],
  ['Melk 1,19 | Brood 2,49', null],
  ['Totaal 12,50 | Totaal 9,75', null],
  ['Retour | Totaal -12,50', null],
  ['Item $10.00 | Total $12.50', null],
  ['Totaal 12.06.2026', null],
])('the total of "%s" is %s', (text, totalCents) => {
  expect(read(text).totalCents).toBe(totalCents);
});

test.each([
  ['03-04-2026 14:05', '2026-04-03'],
  ['14:05 3/4/26', '2026-04-03'],
  ['2026-04-03T14:05', '2026-04-03'],
  ['3 mrt. 2026', '2026-03-03'],
  ['3. März 2026', '2026-03-03'],
  ['April 3rd, 2026', '2026-04-03'],
  ['Orderdatum 1 april 2026 | Factuurdatum 3 april 2026 | Vervaldatum 3 mei 2026', '2026-04-03'],
  ['Vervaldatum Factuurdatum | 03-05-2026 03-04-2026', '2026-04-03'],
  ['03-04-2026 | Ruilen kan tot 17-04-2026', '2026-04-03'],
  ['03-04-2026 | Actie van 02-03-2026 t/m 15-04-2026', '2026-04-03'],
  ['Notadatum 03-04-2026 | Ingangsdatum 01-01-2026', '2026-04-03'],
  ['Periode: 6093 03/04/2026 11:05', '2026-04-03'],
  ['O3-O4-2O26', '2026-04-03'],
  ['01-04-2026 | 03-04-2026', null],
  ['16-06-2026', null],
  ['31-02-2026', null],
  ['Tel. 030-12-34-56 | Art. 1.02.03.25', null],
])('the date of "%s" is %s', (text, date) => {
  expect(read(text).date).toBe(date);
});

test.each([
  ['Welkom bij ALBERT HEIJN 1342 | Dorpsstraat 1', 'Albert Heijn'],
  ['BAKKERIJ JANSEN | Markt 3 | Actie plus korting 1,00', 'Bakkerij Jansen'],
  ['FACTUUR\tDe Speelzolder B.V.', 'De Speelzolder'],
  ['#~ | 12 | 34 | www.knutselpret.nl', 'Knutselpret'],
  ['/ | \\ Speelgoedhuis De Tol ] i', 'Speelgoedhuis De Tol'],
  ['Mevrouw J. de Vries | Factuur', null],
  ['Kassabon | 12 | Totaal 3,00', null],
])('the shop of "%s" is %s', (text, shop) => {
  expect(read(text).shop).toBe(shop);
});

test('whatever the text, the proposal is valid, and without digits there is no total', () => {
  const word = fc.oneof(
    fc.constantFrom('Totaal', 'BTW', 'PIN', '€', '\n', '-', 'B.V.', 'www.', '1-2-26', '9,99', '999999,99'),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 60 }), (words) => {
      expect(proposal.safeParse(read(words.join(' '))).success).toBe(true);
      expect(read(words.join(' ').replace(/\d/g, '')).totalCents).toBeNull();
    }),
  );
});

describe('several readings', () => {
  const sure = (text: string): string[] => [text, text, text];
  const unsure = (text: string): string[] => [text, '', ''];
  function ballotOf(...readings: string[][]): Ballot {
    const ballot = new Ballot(TODAY);
    for (const reading of readings) ballot.add(reading);
    return ballot;
  }

  test('two sure ones that agree settle it, and one does not', () => {
    const reading = sure('1-6-2026\nTotaal 8,83');
    expect([ballotOf(reading).isSettled, ballotOf(reading, reading).isSettled]).toEqual([false, true]);
  });

  test('three that find neither a date nor a total settle it too', () => {
    const [nothing, dateOnly] = [sure('Tot ziens'), unsure('1-6-2026')];
    expect(ballotOf(nothing, nothing).isSettled).toBe(false);
    expect(ballotOf(nothing, nothing, nothing).isSettled).toBe(true);
    expect(ballotOf(nothing, nothing, dateOnly).isSettled).toBe(false);
  });

  test('a sure one beats an unsure one', () => {
    expect(ballotOf(unsure('Totaal 6,83'), sure('Totaal 8,83')).outcome.totalCents).toBe(883);
  });

  test('a single unsure one, or two that differ, give a blank', () => {
    expect(ballotOf(unsure('Totaal 6,83')).outcome.totalCents).toBeNull();
    expect(ballotOf(sure('Totaal 6,83'), sure('Totaal 8,83')).outcome.totalCents).toBeNull();
  });
});

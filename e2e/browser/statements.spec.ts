import { expect, test } from '../support/browser';
import { downloadBy, pagesOf } from '../support/downloads';
import { herYear } from '../support/her-year';

test('a month gives a statement and a numbered invoice, which books the hours', async ({ open }) => {
  const app = await open({ records: herYear() });
  await app.tap('Meer', 'Urenoverzichten en facturen');
  await app.see('Mei 2026', 'Łucja Şahin € 41,25 Familie Şahin · Nog niet geboekt');
  await app.expectAccessible();
  const [statement] = await pagesOf((await downloadBy(app, () => app.tap('Urenoverzicht'))).bytes);
  expect(statement).toContain('Maandag 4 mei 08:00–13:30 5 u 30 € 41,25');

  await app.tap('Factuur maken');
  await app.fill('Adres van de ouders', 'Kerkstraat 2\nEde');
  await app.fill('Je adres', 'Dorpsstraat 1\nEde');
  await app.fill('Je rekeningnummer (IBAN)', 'NL91 ABNA 0417 1643 01');
  await app.tap('Factuur maken');
  await app.see('Dit rekeningnummer klopt niet.');
  await app.fill('Je rekeningnummer (IBAN)', 'NL91 ABNA 0417 1643 00');
  await app.tap('Factuur maken');
  await app.see('Familie Şahin · Verwacht');

  const invoice = await downloadBy(app, () => app.tap('Factuur 2026-001'));
  const [page] = await pagesOf(invoice.bytes);
  for (const printed of [
    'Familie Şahin Kerkstraat 2 Ede',
    'Opvang van Łucja Şahin in mei 2026',
    'Totaal € 41,25',
    'Vrijgesteld van btw',
  ])
    expect(page).toContain(printed);
});

import { sumBy } from '@childminder/core/amounts';
import { makeTrip } from '@childminder/core/mileage';
import { strFromU8, unzipSync } from 'fflate';
import { centsIn, csvRows } from '../../packages/core/src/accountant-package/testing/read-back';
import { Account } from '../support/account';
import { expect, test } from '../support/browser';
import { downloadBy, pagesOf } from '../support/downloads';
import { ACCOUNTANT, addReceipt, addReceipts, herYear } from '../support/her-year';
import { photosIn } from '../support/pdf-photos';

const SEND = 'Naar de boekhouder';

const jobStates = async (account: Account): Promise<string[]> =>
  (await account.records('exportJob')).map(({ state }) => state);

test('check 10: the year reaches the accountant in at most 4 taps, with the figures of the screen', async ({
  open,
  server,
}) => {
  const account = await Account.create(server, { records: herYear() });
  await addReceipts(account);
  const app = await open({ account });

  await app.tap('Meer', 'Jaaroverzicht');
  await app.see(
    'Winst 2026 € 28.719,75',
    '€ 41,25 aan uren is nog niet als inkomsten geboekt',
    'Inkomsten € 30.000,00',
    'Aftrekbare kosten −€ 1.274,50',
    'Łucja Şahin 5 u 30',
    '25,0 km € 5,75',
  );
  const estimate = (await app.text()).match(/Geschatte belasting € [\d.]+/)?.[0];
  await app.expectAccessible();
  const zip = await downloadBy(app, () => app.tap(SEND));
  await app.see('Het pakket staat als ZIP-bestand bij je downloads.');
  await app.page.evaluate(() =>
    Object.assign(window, { open: (address: string) => document.body.setAttribute('data-opened', address) }),
  );
  await app.tap(`Mail aan ${ACCOUNTANT}`);
  expect(app.taps).toBeLessThanOrEqual(4);
  await expect(app.page.locator('body')).toHaveAttribute(
    'data-opened',
    /^mailto:boekhouder@example\.nl\?subject=Administratie%202026%20Ay%C5%9Fe/,
  );
  await expect.poll(() => jobStates(account)).toEqual(['shared']);

  const files = unzipSync(zip.bytes);
  expect([zip.name, ...Object.keys(files)]).toEqual([
    'Administratie-2026-Ayse-Dogan.zip',
    'Jaaroverzicht-2026-Ayse-Dogan.pdf',
    'Bonnenboek-2026-Ayse-Dogan.pdf',
    'Transacties-2026-Ayse-Dogan.csv',
    'Auditbestand-2026-Ayse-Dogan.xaf',
  ]);
  const [overview, book, csv, xaf] = Object.values(files);

  const pages = await pagesOf(overview);
  for (const [index, page] of pages.entries())
    expect(page).toContain(`Pagina ${index + 1} van ${pages.length}`);
  for (const printed of [
    'Ayşe Doğan',
    'Inkomsten € 30.000,00',
    'Aftrekbare kosten −€ 1.274,50',
    'Winst € 28.719,75',
    'Łucja Şahin 5 u 30',
    'Aangifteblad',
    estimate,
  ])
    expect(pages.join(' ')).toContain(printed);

  const [index, ...receipts] = await pagesOf(book);
  expect(index).toContain('B003 04-03-2026 <b>KPN</b> & co · =1+1 € 80,00 4');
  expect(receipts.map((page) => page.match(/B00\d|Voorkant|Achterkant/g)?.join(' '))).toEqual([
    'B001',
    'B002',
    'Voorkant B003',
    'Achterkant B003',
  ]);
  expect(await photosIn(book)).toEqual([
    { size: '200x400', isRedOnTop: true },
    { size: '60x40', isRedOnTop: false },
  ]);

  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  const rows = csvRows(strFromU8(csv));
  expect(rows.map((row) => [row.Datum, row.Omschrijving, row.Bedrag, row.Bon])).toEqual([
    ['2026-01-01', '', '30000,00', ''],
    ['2026-02-03', 'Crèchebed; "groot"', '-1234,50', 'B001'],
    ['2026-03-04', "'=1+1", '-80,00', 'B003'],
  ]);
  expect(sumBy(rows, (row) => centsIn(row['Telt in de winst']))).toBe(3_000_000 - 127_450);
  expect(strFromU8(xaf)).toContain('<taxRegIdent>NL001234567B01</taxRegIdent>');
});

test('a double tap opens one share sheet with all files, and logs one job', async ({ open }) => {
  const app = await open({ records: herYear({}), device: { timezoneId: 'America/Curacao' } });
  const sheets: string[][] = [];
  await app.page.exposeFunction('noteSheet', (names: string[]) => sheets.push(names));
  await app.page.evaluate(() =>
    Object.assign(navigator, {
      canShare: () => true,
      share: ({ files }) => window.noteSheet(files.map(({ name }) => name.split('.')[1])),
    }),
  );

  await app.tap('Meer', 'Jaaroverzicht');
  await app.page.getByRole('button', { name: SEND }).dblclick({ delay: 60 });
  await app.see('Het deelmenu is geopend.', 'Voor het auditbestand is je btw-nummer of BSN nodig.');
  await app.expectAccessible();
  await app.tap('Sluiten');
  await app.see('Gedeeld 3 bestanden');
  expect(sheets).toEqual([['pdf', 'pdf', 'csv']]);
  await expect.poll(() => jobStates(app.account)).toEqual(['shared']);
});

test('offline, the book holds the files on the device and she hears which are missing', async ({
  open,
  server,
}) => {
  const account = await Account.create(server, { records: herYear() });
  await addReceipts(account);
  await addReceipt(account, { date: '2026-04-01', mimeType: 'image/jpeg' });
  const app = await open({ account });
  await app.tap('Meer', 'Jaaroverzicht', 'Bonnenboek');
  await app.see('Van 1 bon ontbreekt het bestand of is het niet te openen: B004 (1 apr).');

  await app.setOnline(false);
  await app.goto('/overview');
  await app.tap(SEND);
  await app.see('B004 (1 apr)');
  const zip = await downloadBy(app, () => app.tap('Toch versturen'));
  const pages = await pagesOf(unzipSync(zip.bytes)['Bonnenboek-2026-Ayse-Dogan.pdf']);
  expect(pages).toHaveLength(6);
  expect(pages[0]).toContain('Van deze bonnen ontbreekt het bestand: B004.');
  expect(pages[5]).toContain('Het bestand van deze bon ontbreekt. B004');
});

test('cancelling stops at once and leaves no job', async ({ open, server }) => {
  const account = await Account.create(server, { records: herYear() });
  await addReceipts(account);
  const app = await open({ account, device: { serviceWorkers: 'block' } });
  await app.page.route('**/uploads/*', () => {});
  await app.tap('Meer', 'Jaaroverzicht', SEND);
  await app.see('Bestanden maken…', 'Niet af');
  await app.tap('Annuleren');
  await app.seeNo(/Bestanden maken…|Niet af/);
});

test('an empty year gives PDFs that say "no records", in her language', async ({ open }) => {
  const app = await open();
  await app.tap('Meer', 'English', 'Annual overview');
  const [overview, book] = Object.values(
    unzipSync((await downloadBy(app, () => app.tap('Send to accountant'))).bytes),
  );
  expect(await pagesOf(overview)).toEqual([
    expect.stringMatching(/No records: nothing was booked in 2026\..*Page 1 of 1/),
  ]);
  expect(await pagesOf(book)).toEqual([expect.stringContaining('No records')]);
});

test('long tables and long texts run on over the pages, and lose no row', async ({ open }) => {
  const journey = { date: '2026-04-05', from: 'Thuis', km: 1, returnTrip: false };
  for (const [count, purpose] of [
    [120, 'Uitje'],
    [12, 'Woord '.repeat(33)],
  ] as const) {
    const places = Array.from({ length: count }, (_, index) => `Plek${index}.`);
    const app = await open({ records: places.map((to) => makeTrip(to, { ...journey, to, purpose }, 23)) });
    await app.tap('Meer', 'Jaaroverzicht');
    const pages = await pagesOf((await downloadBy(app, () => app.tap('Jaaroverzicht (PDF)'))).bytes);
    expect(
      pages
        .join(' ')
        .match(/Plek\d+\./g)
        ?.sort(),
    ).toEqual(places.sort());
  }
});

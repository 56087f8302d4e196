import { recordsEntry } from '@childminder/core/archive';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { anExpense } from '../../packages/core/src/money/testing/bookings';
import { Account } from '../support/account';
import { expect, test } from '../support/browser';
import type { BrowserDriver } from '../support/browser-driver';
import { downloadBy, pagesOf } from '../support/downloads';
import { addReceipt, addReceipts, herYear } from '../support/her-year';

const load = (app: BrowserDriver, bytes: Uint8Array) =>
  app.chooseFile('Download terugzetten', bytes, { name: 'download.zip', mimeType: 'application/zip' });

test('her download can be read without the app, and brings an empty account back', async ({
  open,
  server,
}) => {
  const closed = { id: 'closed-2025', kind: 'yearClosing', year: 2025, closedOn: '2026-03-01' } as const;
  const account = await Account.create(server, {
    records: [...herYear(), anExpense({ date: '2025-12-31' }), closed],
  });
  await addReceipts(account);
  await addReceipt(account, { date: '2026-04-01', mimeType: 'image/jpeg' });
  const app = await open({ account });
  await app.tap('Meer', 'Je gegevens');
  await app.expectAccessible();
  const zip = await downloadBy(app, () => app.tap('Alles downloaden'));
  await app.see('De download is niet compleet: 1 bon kon niet worden opgehaald.');

  const files = unzipSync(zip.bytes);
  expect(Object.keys(files).filter((path) => !path.startsWith('2025/'))).toEqual([
    '2026/Jaaroverzicht-2026-Ayse-Dogan.pdf',
    '2026/Transacties-2026-Ayse-Dogan.csv',
    '2026/Auditbestand-2026-Ayse-Dogan.xaf',
    '2026/Uren-2026.csv',
    '2026/Bonnen/B001-2026-02-03.jpg',
    '2026/Bonnen/B002-2026-02-20.png',
    '2026/Bonnen/B003-2026-03-04-b-KPN-b-co.pdf',
    'records.json',
    'LEESMIJ.txt',
  ]);
  expect((await pagesOf(files['2025/Jaaroverzicht-2025-Ayse-Dogan.pdf']))[0]).toContain('Winst −€ 12,50');
  expect(strFromU8(files['2026/Uren-2026.csv'])).toContain(
    '2026-05-04;Łucja Şahin;08:00;13:30;330;7,50;41,25',
  );
  expect(strFromU8(files['LEESMIJ.txt'])).toContain('2026/Bonnen/B004-2026-04-01.jpg');

  await load(app, zip.bytes);
  await app.see('Terugzetten kan alleen in een leeg account');

  const fresh = await open();
  await fresh.tap('Meer', 'Je gegevens');
  await load(
    fresh,
    zipSync({
      'records.json': strToU8(
        String(recordsEntry([], {}).content).replace(/"version": \d+/, '"version": 999'),
      ),
    }),
  );
  await fresh.see('Deze download is gemaakt met een nieuwere versie van de app.');
  await load(fresh, zip.bytes);
  await fresh.see('Je administratie is teruggezet, maar van 1 bon');
  await fresh.tap('Terug', 'Jaaroverzicht');
  await fresh.see('Winst 2026 € 28.719,75');

  await expect.poll(async () => (await fresh.account.records('expense')).length).toBe(3);
  const pdf = (await fresh.account.records('receipt')).find(({ mimeType }) => mimeType === 'application/pdf');
  const headers = { authorization: `Bearer ${fresh.account.token}` };
  await expect
    .poll(
      async () =>
        (await (await fetch(`${server.url}/uploads/${pdf.id}`, { headers })).arrayBuffer()).byteLength,
    )
    .toBe(pdf.sizeBytes);
});

import { readFileSync } from 'node:fs';
import { PDFDocument } from '@cantoo/pdf-lib';
import * as MailComposer from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import { Platform } from 'react-native';
import { ACCOUNTANT, addReceipt, addReceipts, herYear } from '../../../../../e2e/support/her-year';
import { photosIn } from '../../../../../e2e/support/pdf-photos';
import { hand } from '../../../../../e2e/support/phone/camera';
import { phoneFiles } from '../../../../../e2e/support/phone/files';
import type { PhoneDriver } from '../../../../../e2e/support/phone/phone-driver';
import { scenario } from '../../../../../e2e/support/phone/scenario';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-mail-composer', () => ({
  MailComposerStatus: { CANCELLED: 'cancelled' },
  isAvailableAsync: jest.fn(),
  composeAsync: jest.fn(),
}));

const print = jest.mocked(printToFileAsync);
const share = jest.mocked(shareAsync);
const mail = jest.mocked(MailComposer);

// The phone's web view does the typesetting, so here the HTML is checked and a blank page comes back.
beforeEach(() => {
  print.mockReset().mockImplementation(async ({ width = 612, height = 792 } = {}) => {
    const pdf = await PDFDocument.create();
    pdf.addPage([width, height]);
    return { uri: phoneFiles.addToCache(await pdf.save()), numberOfPages: 1 };
  });
  share.mockReset().mockResolvedValue();
  mail.isAvailableAsync.mockReset().mockResolvedValue(true);
  mail.composeAsync.mockReset().mockResolvedValue({ status: 'sent' as MailComposer.MailComposerStatus });
});

const SEND = 'Naar de boekhouder';
const sharedBytes = (): Uint8Array => phoneFiles.read(share.mock.calls[0]?.[0] ?? '');

function expectJobs(app: PhoneDriver, states: string): Promise<void> {
  const jobStates = async (): Promise<string> =>
    (await app.account.records('exportJob')).map(({ state }) => state).join();
  return app.until(async () => (await jobStates()) === states, `the export jobs ${states}`);
}

/** Her other device has added receipts, which this one hears of when it reconnects. */
async function openOverviewWithReceipts(app: PhoneDriver, count: number): Promise<void> {
  await app.setOnline(false);
  await app.setOnline(true);
  await app.tap('Meer', 'Jaaroverzicht');
  await app.see(`${count} bonnen`);
}

scenario(
  'check 10: the addressed mail opens with the PDFs and the CSV, and the job ends as shared',
  { records: herYear() },
  async (app) => {
    await addReceipts(app.account);
    await openOverviewWithReceipts(app, 3);
    await app.see('Winst 2026 € 28.719,75');
    await app.tap(SEND);
    await app.see('De mail is geopend.');
    await expectJobs(app, 'shared');

    expect(mail.composeAsync).toHaveBeenCalledTimes(1);
    const { recipients, subject, attachments = [] } = mail.composeAsync.mock.calls[0]?.[0] ?? {};
    expect([recipients, subject]).toEqual([[ACCOUNTANT], 'Administratie 2026 Ayşe Doğan']);
    expect(attachments.map((uri) => uri.replace(/^file:.*\./, ''))).toEqual(['pdf', 'pdf', 'csv', 'xaf']);
    const [, book, csv] = attachments.map(phoneFiles.read);
    const pages = (await PDFDocument.load(book)).getPages();
    expect(pages.map((page) => page.getSize())).toEqual(Array(5).fill({ width: 595, height: 842 }));
    expect((await photosIn(book))[0]).toEqual({ size: '200x400', isRedOnTop: true });
    expect(strFromU8(csv)).toContain('"Crèchebed; ""groot""";;-1234,50;100;100;-1234,50;B001');

    const html = print.mock.calls.map(([options]) => options?.html).join('');
    expect(html).toMatch(/Winst<\/td><td[^>]*>€\u00a028\.719,75/);
    expect(html).toContain('&lt;b&gt;KPN&lt;/b&gt; &amp; co');
    expect(html).not.toMatch(/<img|file:/);
    expect(html.includes('@page')).toBe(Platform.OS === 'android');
  },
);

scenario(
  'without an address the share sheet gets one ZIP, also offline and after the app has moved',
  { records: herYear({}) },
  async (app) => {
    await addReceipts(app.account);
    await addReceipt(app.account, { date: '2026-04-01', mimeType: 'image/jpeg' });
    await openOverviewWithReceipts(app, 4);
    await app.tap(SEND);
    await app.see('B004 (1 apr)');
    await app.tap('Sluiten');

    phoneFiles.moveContainer();
    await app.setOnline(false);
    await app.tap(SEND);
    await app.see('Van 1 bon ontbreekt het bestand');
    await app.tap('Toch versturen');
    await app.see('Het deelmenu is geopend.');
    expect(mail.composeAsync).not.toHaveBeenCalled();
    expect(share.mock.calls).toEqual([
      [expect.stringMatching(/^file:.*\.zip$/), { mimeType: 'application/zip' }],
    ]);
    const [, book] = Object.values(unzipSync(sharedBytes()));
    expect((await PDFDocument.load(book)).getPageCount()).toBe(6);
  },
);

scenario(
  'a mail that she cancels is not logged as shared, and a full phone logs a failure',
  { records: herYear() },
  async (app) => {
    mail.composeAsync.mockResolvedValue({ status: MailComposer.MailComposerStatus.CANCELLED });
    await app.tap('Meer', 'Jaaroverzicht', SEND);
    await app.see('Er is nog niets verstuurd.');
    await expectJobs(app, 'ready');

    phoneFiles.isFull = true;
    jest.mocked(console.error).mockImplementationOnce(() => {});
    await app.tap('Opnieuw delen');
    await app.see('Het bestand kon niet worden gemaakt.', 'Mislukt');
    jest.mocked(console.error).mockClear();
  },
);

scenario('a package too large to mail is offered to the share sheet', { records: herYear() }, async (app) => {
  const scan = await PDFDocument.create();
  const bulk = scan.context.register(scan.context.stream(new Uint8Array(11_000_000)));
  scan.addPage().node.newXObject('Scan', bulk);
  scan.getPage(0).drawText('Scan');
  for (const date of ['2026-01-05', '2026-01-06'])
    await addReceipt(app.account, { date, mimeType: 'application/pdf' }, await scan.save());
  await openOverviewWithReceipts(app, 2);
  await app.tap(SEND);
  await app.see('Het pakket is 22,0 MB, te groot voor een mail.');
  await app.tap('Delen');
  await app.see('Het deelmenu is geopend.');
  expect(mail.composeAsync).not.toHaveBeenCalled();
});

scenario('the full download goes to the share sheet', { records: herYear() }, async (app) => {
  await addReceipts(app.account);
  await openOverviewWithReceipts(app, 3);
  await app.tap('Terug', 'Je gegevens', 'Alles downloaden');
  await app.see('Het ZIP-bestand is aangeboden in het deelmenu.');
  expect(Object.keys(unzipSync(sharedBytes()))).toContain('2026/Bonnen/B001-2026-02-03.jpg');
});

scenario('a download brings an empty account back', {}, async (app) => {
  hand.picks = {
    name: 'download.zip',
    bytes: new Uint8Array(
      readFileSync(`${__dirname}/../../../../../packages/core/src/archive/fixtures/version-1.zip`),
    ),
  };
  await app.tap('Meer', 'Je gegevens', 'Download terugzetten');
  await app.see('Je administratie is teruggezet.');
  await app.tap('Terug', 'Jaaroverzicht');
  await app.see('Winst 2026 € 23,00', '1 bon');
});

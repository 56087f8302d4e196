import { anImage, aPdf } from '../apps/server/src/uploads/testing/files';
import { answer } from './support/agent';
import { expect, test } from './support/browser';
import type { BrowserDriver } from './support/browser-driver';

// The server's clock is the real one, and how often the app looks depends on a message's age.
const start = () => ({ now: new Date().toISOString() });

async function attach(app: BrowserDriver, bytes: Uint8Array) {
  const choosing = app.page.waitForEvent('filechooser');
  await app.tap('Foto toevoegen');
  await (await choosing).setFiles({ name: 'foto.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(bytes) });
}

test('a photo sent offline survives a reload, and shows on her other device', async ({ open }) => {
  const app = await open(start());
  await app.tap('Meer', 'Stel een vraag');
  await app.expectAccessible();
  await app.setOnline(false);
  await app.fill('Je bericht', 'Is dit aftrekbaar?');
  await attach(app, await aPdf());
  await app.see('alleen een foto of schermafbeelding');
  await attach(app, await anImage(300, 200, 'teal').png().toBuffer());
  await app.see('Foto weghalen');
  await app.tap('Versturen');
  await app.see('Is dit aftrekbaar? Wacht op verzenden');

  await app.page.reload();
  await app.see('Is dit aftrekbaar? Wacht op verzenden', 'Geen verbinding');
  await app.expectAccessible();
  await app.setOnline(true);
  await app.see('Verzonden');

  const tablet = await open({ ...start(), account: app.account });
  await tablet.tap('Meer', 'Stel een vraag');
  await expect(tablet.page.getByRole('log').locator('img')).toHaveJSProperty('naturalWidth', 300);
});

test('what she typed waits for her, and too much is refused with the reason', async ({ open }) => {
  const app = await open();
  await app.tap('Meer', 'Stel een vraag');
  await app.fill('Je bericht', 'x'.repeat(2001));
  await app.see('Gebruik hooguit 2000 tekens');
  await expect(app.page.getByRole('button', { name: 'Versturen' })).toBeDisabled();

  await app.fill('Je bericht', 'Half af');
  await app.tap('Terug', 'Stel een vraag');
  expect(await app.valueOf('Je bericht')).toBe('Half af');
});

test('a reply shows as unread until she opens it, and an idle app hardly asks', async ({ open }) => {
  const app = await open(start());
  await app.tap('Meer', 'Stel een vraag');
  await app.fill('Je bericht', 'Vraag');
  await app.tap('Versturen');
  await app.see('Verzonden');
  await app.tap('Terug');
  await answer(app.account, 'Het antwoord');

  await app.page.clock.fastForward('00:31');
  await app.see('Stel een vraag 1 nieuw');
  await app.goto('/');
  await app.tap('1 nieuw antwoord');
  await app.see('Het antwoord');
  await app.tap('Terug');
  await app.seeNo('nieuw antwoord');

  const lookAgain = async (after: string) => {
    const looked = app.page.waitForResponse('**/chat/messages*');
    await app.page.clock.fastForward(after);
    await (await looked).finished();
  };
  await lookAgain('45:00');
  let looks = 0;
  app.page.on('request', (request) => {
    if (request.url().includes('/chat/messages')) looks++;
  });
  for (let step = 0; step < 11; step++) await app.page.clock.fastForward('05:00');
  await lookAgain('06:00');
  expect(looks).toBe(1);
});

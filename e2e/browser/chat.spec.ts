import { anImage, aPdf } from '../../apps/server/src/uploads/testing/files';
import { answer } from '../support/agent';
import { expect, test } from '../support/browser';
import type { BrowserDriver } from '../support/browser-driver';

// The server's clock is the real one, and how often the app looks depends on a message's age.
const start = () => ({ now: new Date().toISOString() });

const attach = (app: BrowserDriver, bytes: Uint8Array) =>
  app.chooseFile('Foto toevoegen', bytes, { name: 'foto.jpg', mimeType: 'image/jpeg' });

/** On the device's clock, which it moves on in steps. */
async function minutesUntilItLooks(app: BrowserDriver) {
  let [minutes, hasLooked] = [0, false];
  const looking = app.page.waitForRequest('**/chat/messages*').then(() => {
    hasLooked = true;
  });
  await app.until(async () => {
    if (hasLooked) return true;
    await app.page.clock.fastForward('05:00');
    minutes += 5;
    return false;
  }, 'a look at the chat');
  await looking;
  return minutes;
}

test('a photo sent offline survives a reload, and shows on her other device', async ({ open }) => {
  const app = await open(start());
  await app.tap('Meer', 'Chat met de helpdesk');
  await app.expectAccessible();
  await app.setOnline(false);
  await app.fill('Je bericht', 'Is dit aftrekbaar?');
  await attach(app, await aPdf());
  await app.see('alleen een foto of schermafbeelding');
  await attach(app, await anImage(300, 200, 'teal').png().toBuffer());
  await app.see('Foto weghalen');
  await app.tap('Versturen');
  await app.see('Is dit aftrekbaar? Wacht op versturen');

  await app.page.reload();
  await app.see('Is dit aftrekbaar? Wacht op versturen', 'Geen verbinding');
  await app.expectAccessible();
  await app.setOnline(true);
  await app.see('Verstuurd');

  const tablet = await open({ ...start(), account: app.account });
  await tablet.tap('Meer', 'Chat met de helpdesk');
  await expect(tablet.page.getByRole('log').locator('img')).toHaveJSProperty('naturalWidth', 300);
});

test('what she typed waits for her, and too much is refused with the reason', async ({ open }) => {
  const app = await open();
  await app.tap('Meer', 'Chat met de helpdesk');
  await app.fill('Je bericht', 'x'.repeat(2001));
  await app.see('Gebruik hooguit 2000 tekens');
  await expect(app.page.getByRole('button', { name: 'Versturen' })).toBeDisabled();

  await app.fill('Je bericht', 'Half af');
  await app.tap('Terug', 'Chat met de helpdesk');
  expect(await app.valueOf('Je bericht')).toBe('Half af');
});

test('a reply shows as unread until she opens it, and an idle app hardly asks', async ({ open }) => {
  const app = await open(start());
  await app.tap('Meer', 'Chat met de helpdesk');
  await app.fill('Je bericht', 'Vraag');
  await app.tap('Versturen');
  await app.see('Verstuurd');
  await app.tap('Terug');
  await answer(app.account, 'Het antwoord');

  await app.page.clock.fastForward('00:31');
  await app.see('Chat met de helpdesk 1 nieuw');
  await app.goto('/');
  await app.tap('1 nieuw antwoord');
  await app.see('Het antwoord');
  await app.tap('Terug');
  await app.seeNo('nieuw antwoord');

  await app.page.clock.fastForward('45:00');
  await minutesUntilItLooks(app);
  // A slow machine can only make this longer, or by a step or two shorter.
  expect(await minutesUntilItLooks(app)).toBeGreaterThan(30);
});

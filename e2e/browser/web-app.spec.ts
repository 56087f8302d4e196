import { appendFile, cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Account } from '../support/account';
import { expect, test } from '../support/browser';
import { startBuiltServer } from '../support/built-server';

test('the app opens offline at any address, with a way back', async ({ open }) => {
  const app = await open();
  await app.setOnline(false);
  await app.goto('/profile');
  expect(await app.valueOf('Je naam')).toBe('Anna de Vries');
  await expect(app.page).toHaveTitle('Profiel · Childminder Admin');
  await app.tap('Terug');
  await app.see('Je jaar 2026');
});

test('the browser can install it', async ({ open }) => {
  const app = await open({ signedOut: true });
  await app.see('Stuur mij een code');
  const browser = await app.page.context().newCDPSession(app.page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  // A test's browser profile is a private one.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect({ errors, display: JSON.parse(data).display }).toEqual({ errors: [], display: 'standalone' });
});

test('a new version waits for her tap and keeps unsent work', async ({ open }) => {
  const apps = await mkdtemp(join(tmpdir(), 'childminder-apps-'));
  await cp('dist/web', join(apps, 'web'), {
    recursive: true,
    filter: (file) => !/worker\.js\.(br|gz)$/.test(file),
  });
  const server = await startBuiltServer({ APPS_DIR: apps });
  try {
    const app = await open({ account: await Account.create(server, {}) });
    await app.page.waitForFunction(() => navigator.serviceWorker.controller);
    await app.page.context().route('**/sync', (route) => route.abort());
    await app.tap('Meer', 'Profiel');
    await app.fill('Je naam', 'Anna van Dijk');
    await app.tap('Opslaan', 'Overzicht');

    await server.restart(() => appendFile(join(apps, 'web/service-worker.js'), '\n// the next version'));
    await app.page.reload();
    await app.see('Er is een nieuwe versie');
    await Promise.all([app.page.waitForEvent('load'), app.tap('Er is een nieuwe versie')]);
    await app.see('Je jaar 2026');
    await app.seeNo('Er is een nieuwe versie');
    expect(await app.account.records('profile')).toMatchObject([{ displayName: 'Anna de Vries' }]);

    await app.page.context().unroute('**/sync');
    await app.page.reload();
    await expect.poll(() => app.account.records('profile')).toMatchObject([{ displayName: 'Anna van Dijk' }]);
  } finally {
    await server.stop();
    await rm(apps, { recursive: true });
  }
});

test("the browser's back button asks before it drops what she typed", async ({ open }) => {
  const app = await open();
  await app.tap('Meer', 'Profiel');
  await app.fill('Je naam', 'Anna van Dijk');
  await app.page.evaluate(() => history.back());
  await app.see('Stoppen zonder opslaan?');
  await app.tap('Verder invullen');
  expect(await app.valueOf('Je naam')).toBe('Anna van Dijk');
  await expect(app.page).toHaveURL(/\/profile$/);

  await app.tap('Terug', 'Niet opslaan');
  await expect(app.page).toHaveURL(/\/more$/);
});

test('on a wide screen the side rail stays beside every screen', async ({ open }) => {
  const app = await open({ device: { viewport: { width: 1280, height: 800 } } });
  await app.tap('Meer', 'Profiel');
  await app.see('Uren Geld Agenda Meer Profiel');
  expect((await app.field('Je naam').boundingBox()).width).toBeLessThan(680);
  await app.tap('Agenda');
  await expect(app.page).toHaveURL(/\/calendar$/);
});

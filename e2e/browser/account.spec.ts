import { randomUUID } from 'node:crypto';
import { anImage, upload } from '../../apps/server/src/uploads/testing/files';
import { aChild } from '../../packages/core/src/hours/testing/care-records';
import { expect, test } from '../support/browser';
import type { BrowserDriver } from '../support/browser-driver';
import { downloadBy } from '../support/downloads';

/** Everything that the browser stores for the app, as text. */
async function storedBy({ page }: BrowserDriver) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}

test('she sees her devices and signs a lost one out', async ({ open }) => {
  const userAgent =
    'Mozilla/5.0 (iPad; CPU OS 17_0 like Mac OS X) AppleWebKit/605.1.15 Version/17.0 Mobile/15E148 Safari/604.1';
  const lost = await open({ device: { userAgent } });
  const app = await open({ account: lost.account });
  await app.tap('Meer', 'Apparaten en beveiliging');
  await app.see('Dit apparaat', 'Safari');
  await app.seeNo('App vergrendelen');
  await app.expectAccessible();

  await app.tap(/^Safari.* uitloggen/, 'Uitloggen');
  await app.see(/Safari.* is uitgelogd/);
  await expect(app.page.getByRole('button', { name: /Safari/ })).toHaveCount(0);
  await lost.page.reload();
  await lost.see('Stuur mij een code');
});

test('she downloads her books, and deleting then leaves nothing in either browser', async ({
  open,
  server,
}) => {
  const app = await open({ records: [aChild({ name: 'Noortje' })] });
  const attachmentKey = randomUUID();
  await upload(server, app.account, await anImage().jpeg().toBuffer(), attachmentKey);
  await app.account.post('/chat/messages', { id: randomUUID(), body: 'Vraagje', attachmentKey });
  const other = await open({ account: app.account });
  const traces = ['Noortje', 'Vraagje', attachmentKey, app.account.email];
  const tracesIn = async (device: BrowserDriver) => {
    const stored = await storedBy(device);
    return traces.filter((trace) => stored.includes(trace));
  };
  for (const device of [app, other]) {
    await device.tap('Meer', 'Chat met de helpdesk');
    await expect(device.page.getByRole('log').locator('img')).toHaveCount(1);
    expect(await tracesIn(device)).toEqual(traces);
  }

  await app.tap('Terug', 'Account verwijderen');
  await app.expectAccessible();
  expect((await downloadBy(app, () => app.tap('Alles downloaden'))).name).toMatch(/\.zip$/);
  await app.fill('Typ DELETE om te bevestigen', 'delete ');
  await app.tap('Verwijder alles definitief');

  for (const device of [app, other]) {
    await device.see('Je account is verwijderd');
    await expect.poll(() => tracesIn(device)).toEqual([]);
  }
});

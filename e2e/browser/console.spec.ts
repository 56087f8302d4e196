import { randomUUID } from 'node:crypto';
import { readMailedCode } from '../../apps/server/src/testing/outbox';
import { anImage, upload } from '../../apps/server/src/uploads/testing/files';
import { Account } from '../support/account';
import { addAgent, agentCommand } from '../support/agent';
import { test as base, expect } from '../support/browser';
import { BrowserDriver } from '../support/browser-driver';

async function signIn(desk: BrowserDriver, email: string) {
  await desk.fill('E-mailadres', email);
  await desk.tap('Stuur mij een code');
  await desk.see('We hebben een code gestuurd');
  await desk.fill('Code', await readMailedCode(desk.account.server.dataDir, email));
  await desk.tap('Inloggen');
}

/** The console's sign-in page, and a childminder's account to talk to. */
const test = base.extend<{ desk: BrowserDriver; agentEmail: string }>({
  desk: async ({ page, server, errors }, use) => {
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) errors.push(message.text());
    });
    await page.setViewportSize({ width: 1200, height: 800 });
    const desk = new BrowserDriver(await Account.create(server, {}), page);
    await desk.goto('/console');
    await use(desk);
  },
  agentEmail: ({ server }, use) => use(addAgent(server)),
});

const ask = (account: Account, body: string, attachmentKey?: string) =>
  account.post('/chat/messages', { id: randomUUID(), body, attachmentKey });

test('an agent answers a question with a photo, and the reply shows in her open chat', async ({
  desk,
  agentEmail,
  open,
  server,
}) => {
  const { account, page } = desk;
  const photoId = randomUUID();
  await upload(server, account, await anImage(300, 200, 'teal').jpeg().toBuffer(), photoId);
  await ask(account, 'Is <b>dit</b> aftrekbaar?', photoId);
  const app = await open({ account });
  await app.tap('Meer', 'Chat met de helpdesk');

  await desk.expectAccessible();
  await signIn(desk, agentEmail);
  await page
    .getByRole('list', { name: 'Wacht op antwoord' })
    .getByRole('link', { name: account.email })
    .click();
  await expect(page.getByRole('log')).toContainText('Is <b>dit</b> aftrekbaar?');
  await expect(page.getByRole('img', { name: 'Foto' })).toHaveJSProperty('naturalWidth', 300);

  await desk.fill('Je antwoord', 'Ja, als speelgoed.');
  await desk.field('Je antwoord').press('Control+Enter');
  await app.see('Ja, als speelgoed.');
  await expect(page.getByRole('list', { name: 'Beantwoord' })).toContainText(account.email);

  await app.fill('Je bericht', 'Dank je!');
  await app.tap('Versturen');
  await expect(page.getByRole('log')).toContainText('Dank je!');
  await desk.expectAccessible();
  await desk.tap('Geen antwoord nodig');
  await expect(page.getByRole('list', { name: 'Beantwoord' })).toContainText('Dank je!');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 360, height: 640 });
  await desk.tap('English');
  await desk.see('All threads');
  await desk.expectAccessible();
});

test('a reply whose answer is lost is kept, and arrives once', async ({ desk, agentEmail }) => {
  const { account, page } = desk;
  await ask(account, 'Vraag');
  await signIn(desk, agentEmail);
  await desk.tap(account.email);
  await page.route('**/messages', (route) => route.fetch().then(() => route.abort()), { times: 1 });

  await desk.fill('Je antwoord', 'Antwoord');
  await desk.tap('Versturen');
  await desk.see('De server is niet bereikbaar');
  await page.reload();
  await expect(desk.field('Je antwoord')).toHaveValue('Antwoord');
  await desk.tap('Versturen');
  await expect(desk.field('Je antwoord')).toHaveValue('');
  await page.reload();
  await expect(page.getByRole('log').getByRole('listitem')).toHaveText([/^Vraag/, /^Antwoord/]);
});

test('her thread leaves an open console when she deletes her account', async ({ desk, agentEmail }) => {
  await ask(desk.account, 'Iets persoonlijks');
  await signIn(desk, agentEmail);
  await desk.tap(desk.account.email);
  await desk.see('Je antwoord');

  await desk.account.post('/account/delete', {});
  await desk.see('Dit gesprek bestaat niet meer');
  await desk.seeNo('Iets persoonlijks');
});

test('a childminder reaches nothing of the console', async ({ desk }) => {
  await ask(desk.account, 'Vraag');
  await signIn(desk, desk.account.email);
  await expect(desk.page.getByRole('alert')).toContainText('geen toegang');

  const session = JSON.stringify({ state: { token: desk.account.token, drafts: {} }, version: 0 });
  await desk.page.evaluate((saved) => sessionStorage.setItem('console-session', saved), session);
  await desk.page.reload();
  await desk.see('Je hebt hier geen toegang toe');
  await desk.seeNo(desk.account.email);
});

test('an agent’s session reaches nothing of her books, and ends when the agent is removed', async ({
  desk,
  agentEmail,
  server,
}) => {
  const receiptId = randomUUID();
  await upload(server, desk.account, await anImage().jpeg().toBuffer(), receiptId);
  const inboxRequest = desk.page.waitForRequest('**/support/threads*');
  await signIn(desk, agentEmail);
  const headers = { authorization: (await inboxRequest).headers().authorization ?? '' };

  const { request } = desk.page;
  expect((await request.post(`${server.url}/sync`, { headers, data: { protocol: 1 } })).status()).toBe(403);
  expect((await request.get(`${server.url}/uploads/${receiptId}`, { headers })).status()).toBe(403);

  agentCommand(server, 'remove', agentEmail);
  await desk.see('Inloggen voor medewerkers');
});

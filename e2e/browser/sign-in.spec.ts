import { expect, test } from '../support/browser';

test('a wrong code is refused beside the field, and the right one still works', async ({ open }) => {
  const app = await open({ signedOut: true });
  await app.fill('E-mailadres', 'anna');
  await app.tap('Stuur mij een code');
  await app.see('Dit is geen e-mailadres');
  await app.expectAccessible();

  await app.fill('E-mailadres', ` ${app.account.email.toUpperCase()} `);
  await app.tap('Stuur mij een code');
  await app.see('Vul je code in');
  const code = await app.account.mailedCode();
  await app.fill('Code', code === '000000' ? '111111' : '000000');
  await app.tap('Inloggen');
  await app.see('Code ongeldig of verlopen');
  await app.expectAccessible();

  await app.fill('Code', `${code.slice(0, 3)} ${code.slice(3)}`);
  await app.page.keyboard.press('Enter');
  await app.see('Je jaar 2026');
});

test('without a server the retry screen appears and keeps her address', async ({ open }) => {
  const app = await open({ signedOut: true });
  await app.fill('E-mailadres', app.account.email);
  await app.setOnline(false);
  await app.tap('Stuur mij een code');
  await app.see('We kunnen de server niet bereiken');
  await app.expectAccessible();

  await app.setOnline(true);
  await app.tap('Opnieuw proberen');
  await app.see(`gestuurd naar ${app.account.email}`);
});

test('the language follows the browser, and her own choice lasts', async ({ open }) => {
  const app = await open({ signedOut: true, device: { locale: 'en-GB' } });
  await app.see('Send me a code');
  await app.tap('Nederlands');
  await app.page.reload();
  await app.see('Stuur mij een code');
  await expect(app.page.locator('html')).toHaveAttribute('lang', 'nl');
});

test('when the server ends her session, the form that she was filling in waits for her', async ({ open }) => {
  const app = await open();
  await app.tap('Meer', 'Profiel');
  await app.fill('Je naam', 'Anna van Dijk');

  const token = await app.page.evaluate(
    () =>
      Object.values(localStorage)
        .join()
        .match(/"token":"([^"]+)"/)?.[1],
  );
  await app.page.request.post(`${app.account.server.url}/auth/logout`, {
    headers: { authorization: `Bearer ${token}` },
  });
  await app.setOnline(false);
  await app.setOnline(true);
  await app.see('Log opnieuw in');
  await app.signIn();

  await app.see('Voor facturen');
  expect(await app.valueOf('Je naam')).toBe('Anna van Dijk');
});

test('signing out clears the browser; unsent work waits for her alone', async ({ open }) => {
  const app = await open();
  await app.setOnline(false);
  await app.tap('Meer', 'Profiel');
  await app.fill('Je naam', 'Anna van Dijk');
  await app.tap('Opslaan', 'Uitloggen');
  await app.see('1 wijziging is nog niet verstuurd');
  await app.tap('Uitloggen');
  await app.see('Stuur mij een code');

  await app.setOnline(true);
  await app.signIn();
  await app.see('Je jaar 2026');
  await app.tap('Meer', 'Uitloggen');
  await app.see('Alles is veilig bewaard');
  expect(await app.account.records('profile')).toMatchObject([{ displayName: 'Anna van Dijk' }]);
  expect(await app.storedRowCount()).toBeGreaterThan(0);
  await app.tap('Uitloggen');
  await expect.poll(() => app.storedRowCount()).toBe(0);
});

import { expect, test } from '../support/browser';

test('a browser that blocks site data says what to allow', async ({ open }) => {
  const app = await open({ signedOut: true });
  await app.page.addInitScript(() => {
    const deny = (): never => {
      throw new DOMException('Access is denied', 'SecurityError');
    };
    Object.defineProperty(window, 'localStorage', { get: deny });
    IDBFactory.prototype.open = deny;
  });
  await app.goto('/');
  await app.see('Sta dan cookies en sitegegevens toe');
});

test('a screen that throws leaves a way back, and opens once the cause is gone', async ({ open, errors }) => {
  const app = await open();
  await app.tap('Meer');
  // The trip form starts by making an id.
  await app.page.evaluate(() => {
    crypto.getRandomValues = crypto.randomUUID = () => {
      throw new Error('Planted fault');
    };
  });
  await app.visit('/mileage/trip');
  await app.see('Dit scherm kon niet worden getoond');
  await app.page.evaluate(() =>
    ['getRandomValues', 'randomUUID'].map((name) => Reflect.deleteProperty(crypto, name)),
  );
  await expect(app.page.getByRole('button', { name: 'Terug' })).toBeVisible();
  await app.tap('Opnieuw proberen');
  await app.see('Opslaan');
  for (const error of errors.splice(0)) expect(error).toContain('Planted fault');
});

test('an unknown address opens the dashboard, and an unknown id opens no empty form', async ({ open }) => {
  const app = await open();
  await app.goto('/nothing/here');
  await app.see('Overzicht 2026');
  for (const form of [
    'hours/entry',
    'hours/other-work',
    'calendar/event',
    'categories/category',
    'children/child',
    'tax/reserve/entry',
    'closing/statement/edit',
  ]) {
    await app.visit(`/${form}?id=unknown`);
    await app.see('is verwijderd');
    await app.tap('Terug');
    await app.seeNo('is verwijderd');
  }
});

test('a server that no longer takes this version of the app is not passed over in silence', async ({
  open,
}) => {
  const app = await open({ device: { serviceWorkers: 'block' } });
  await app.page.route('**/sync', (route) => route.continue({ postData: { protocol: 0 } }));
  await app.goto('/attention');
  await app.see('De server is nieuwer dan deze app');
});

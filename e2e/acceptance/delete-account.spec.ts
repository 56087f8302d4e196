import { aChild } from '../../packages/core/src/hours/testing/care-records';
import { expect, scenario } from '../support/scenario';

const start = { records: [aChild({ name: 'Noor' })] };

scenario(
  'check 12: after deleting her account and signing in again, the app is empty',
  start,
  async (app) => {
    await app.tap('Meer', 'Chat met de helpdesk');
    await app.fill('Je bericht', 'Een oude vraag');
    await app.tap('Versturen');
    await app.see('Verstuurd');

    await app.tap('Terug', 'Account verwijderen');
    await app.see(/Bewaar eerst je administratie .*Alles downloaden 2. Verwijder je account/);
    await app.fill('Typ DELETE om te bevestigen', 'ja');
    await app.tap('Verwijder alles definitief');
    await app.see('Typ het woord DELETE');
    expect(await app.account.records('child')).toHaveLength(1);

    await app.fill('Typ DELETE om te bevestigen', 'DELETE');
    await app.tap('Verwijder alles definitief');
    await app.see('Je account is verwijderd');
    await app.signIn();
    await app.fill('Je uurtarief', '7,50');
    await app.tap('Verder', 'Aan de slag');
    await app.see('Voeg je eerste kind toe', 'Winst € 0,00');
    await app.tap('Meer', 'Chat met de helpdesk');
    await app.see('Waar kunnen we je mee helpen?');
  },
);

scenario('offline, deleting says why it cannot and removes nothing', start, async (app) => {
  await app.tap('Meer', 'Account verwijderen');
  await app.setOnline(false);
  await app.fill('Typ DELETE om te bevestigen', 'DELETE');
  await app.tap('Verwijder alles definitief');
  await app.see('Hiervoor heb je verbinding nodig');

  await app.tap('Terug', 'Kinderen');
  await app.see('Noor');
});

scenario(
  'a device with unsent work clears itself when the account was deleted elsewhere',
  start,
  async (app) => {
    await app.setOnline(false);
    await app.tap('Agenda', 'Zet iets in je agenda');
    await app.fill('Omschrijving', 'Oude afspraak');
    await app.tap('Opslaan');
    await app.see('Oude afspraak');

    await app.account.post('/account/delete', {});
    await app.setOnline(true);
    await app.see('Je account is verwijderd');
    await app.signIn();
    await app.fill('Je uurtarief', '7,50');
    await app.tap('Verder', 'Aan de slag');
    await app.see('Voeg je eerste afspraak toe');
  },
);

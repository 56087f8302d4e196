import { shareAsync } from 'expo-sharing';
import { hand } from '../../../../../e2e/support/phone/camera';
import { phoneFiles } from '../../../../../e2e/support/phone/files';
import { scenario } from '../../../../../e2e/support/phone/scenario';
import { anImage } from '../../../../server/src/uploads/testing/files';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

scenario('a chat photo and the last shared file leave the phone with her account', {}, async (app) => {
  hand.picks = { name: 'scherm.png', bytes: await anImage(300, 200, 'teal').png().toBuffer() };
  await app.tap('Meer', 'Chat met de helpdesk', 'Foto toevoegen');
  await app.see('Foto weghalen');
  await app.tap('Versturen');
  await app.see('Verstuurd');
  expect(phoneFiles.paths()).toHaveLength(1);

  await app.tap('Terug', 'Agenda', 'Zet 2026 in een andere agenda');
  await app.until(() => jest.mocked(shareAsync).mock.calls.length === 1, 'the share sheet');
  expect(phoneFiles.paths()).toHaveLength(2);

  await app.tap('Meer', 'Account verwijderen');
  await app.fill('Typ DELETE om te bevestigen', 'DELETE');
  await app.tap('Verwijder alles definitief');
  await app.see('Je account is verwijderd');
  await app.until(() => phoneFiles.paths().length === 0, 'her files to go');
});

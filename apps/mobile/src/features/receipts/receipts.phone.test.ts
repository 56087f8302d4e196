import { webcrypto } from 'node:crypto';
import { screen } from '@testing-library/react-native/pure';
import { startActivityAsync } from 'expo-intent-launcher';
import { Image, Linking, Platform } from 'react-native';
import sharp from 'sharp';
import { hand } from '../../../../../e2e/support/phone/camera';
import { phoneFiles } from '../../../../../e2e/support/phone/files';
import type { PhoneDriver } from '../../../../../e2e/support/phone/phone-driver';
import { expect, scenario } from '../../../../../e2e/support/phone/scenario';
import { aPdf, colourAt, sidewaysPhoto } from '../../../../server/src/uploads/testing/files';

// jest-expo's own stand-in for this predates React Native's present call.
jest.spyOn(Image, 'getSize').mockImplementation(async (_uri, onSize) => onSize?.(200, 400));

/** Making one takes the Web Crypto that a phone lacks. Opening it must not. */
async function anEncryptedPdf(lines: string[], userPassword: string): Promise<Uint8Array> {
  Reflect.set(globalThis, 'crypto', webcrypto);
  return aPdf([lines], userPassword).finally(() => Reflect.deleteProperty(globalThis, 'crypto'));
}

async function onServer({ account }: PhoneDriver): Promise<Buffer> {
  const [{ id }] = await account.records('receipt');
  const headers = { authorization: `Bearer ${account.token}` };
  return Buffer.from(
    await (await testHost.fetch(`${account.server.url}/uploads/${id}`, { headers })).arrayBuffer(),
  );
}

scenario(
  'check 6: a receipt taken offline is pending, and is uploaded on reconnecting, also after the documents folder moved',
  {},
  async (app) => {
    hand.photographs = await sidewaysPhoto();
    await app.setOnline(false);
    await app.tap('Bon', 'Maak de foto');
    await app.see('Wacht op uploaden', 'De bon staat op dit apparaat');
    await app.fill('Bedrag', '4,50');
    await app.tap('Boek als kosten');
    await app.see('€ 4,50 geboekt als kosten');

    phoneFiles.moveContainer();
    await app.tap('Meer', 'Bonnen', /^Bon € 4,50/, 'Bon bekijken');
    await app.see('Inzoomen');
    const shown = phoneFiles.read(screen.getByLabelText('Bon, pagina 1').props.source.uri);
    await app.tap('Sluiten');
    await app.setOnline(true);
    await app.see('Geüpload');
    await app.until(async () => (await app.account.records('receipt')).length > 0, 'the receipt to sync');

    const stored = await onServer(app);
    const { width, height, exif } = await sharp(stored).metadata();
    expect([width, height, exif, await colourAt(stored, 100, 50)]).toEqual([200, 400, undefined, 'red']);
    expect(stored.equals(shown)).toBe(true);
    // The camera's original, which holds her location, is gone too.
    expect(phoneFiles.paths()).toEqual([expect.stringMatching(/^Documents\/files\//)]);
  },
);

scenario('check 7: without the camera she gets a link to Settings and the file picker', {}, async (app) => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  hand.allowsCamera = false;
  await app.tap('Bon');
  await app.see('De app mag je camera niet gebruiken');
  await app.tap('Instellingen openen');
  expect(openSettings).toHaveBeenCalledTimes(1);

  hand.picks = { name: 'bon.pdf', bytes: await anEncryptedPdf(['Factuur'], 'geheim') };
  await app.tap('Bestand kiezen');
  await app.see('Deze PDF heeft een wachtwoord');

  const invoice = await anEncryptedPdf(['Lobbes B.V.', 'Factuurdatum 2 juni 2026', 'Te betalen 31,90'], '');
  hand.picks = { name: 'factuur.pdf', bytes: invoice };
  await app.tap('Bestand kiezen');
  await app.see('Van de bon gelezen');
  expect([await app.valueOf('Bedrag'), await app.valueOf('Datum')]).toEqual(['31,90', '02-06-2026']);

  await app.tap('Bon bekijken');
  if (Platform.OS === 'ios') {
    await app.until(() => screen.UNSAFE_queryByType('WebView') !== null, 'the PDF');
    expect(
      Buffer.from(phoneFiles.read(screen.UNSAFE_getByType('WebView').props.source.uri)).equals(invoice),
    ).toBe(true);
  } else {
    const intent = { data: expect.stringMatching(/^content:.*\.pdf$/), type: 'application/pdf', flags: 1 };
    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', intent);
  }
});

scenario('a full phone says so, and takes the photo once there is room', {}, async (app) => {
  hand.photographs = await sidewaysPhoto();
  phoneFiles.isFull = true;
  await app.tap('Bon', 'Maak de foto');
  await app.see('Je apparaat is vol');
  expect(phoneFiles.paths()).toEqual([]);

  phoneFiles.isFull = false;
  await app.tap('Foto maken', 'Maak de foto');
  await app.see('Geüpload');
});

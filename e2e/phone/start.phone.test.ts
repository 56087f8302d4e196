import { hide } from 'expo-splash-screen';
import { serverAddress } from '@/platform/server-address';
import { device } from '../support/phone/device';
import { scenario } from '../support/phone/scenario';

afterEach(() => {
  globalThis.__DEV__ = true;
});

scenario('the splash screen stays until the keychain has answered', {}, async (app) => {
  jest.mocked(hide).mockClear();
  const saved = device.keychain.get('session');
  let answer: (saved: string) => void;
  device.keychain.set(
    'session',
    new Promise((resolve) => {
      answer = resolve;
    }),
  );

  await app.launch();
  expect(hide).not.toHaveBeenCalled();

  answer(saved);
  await app.see('Uren Geld Agenda');
  expect(hide).toHaveBeenCalled();
});

scenario('an app that Android mounts anew opens her records again', {}, async (app) => {
  await app.launch();
  await app.see('Uren Geld Agenda');
});

scenario('an app that is installed anew does not use the session that iOS kept', {}, async (app) => {
  device.preferences.clear();

  await app.launch();
  await app.see('Stuur mij een code');
});

test('a release build refuses a server without HTTPS', () => {
  expect(serverAddress()).toMatch(/^http:/);
  globalThis.__DEV__ = false;
  expect(serverAddress).toThrow('https://');
});

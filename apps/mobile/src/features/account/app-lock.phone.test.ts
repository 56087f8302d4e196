import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native/pure';
import { authenticateAsync } from 'expo-local-authentication';
import { createElement } from 'react';
import { AppState, type AppStateStatus, Platform, Text } from 'react-native';
import { device } from '../../../../../e2e/support/phone/device';
import { scenario } from '../../../../../e2e/support/phone/scenario';
import { presentAlone } from '../../platform/presenting';
import { AppLock } from './app-lock';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));

const LOCKED = 'Je administratie is vergrendeld';
const NO_SCREEN_LOCK = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';
const listeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  jest.mocked(authenticateAsync).mockReset();
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

function phoneAnswers(error?: 'user_cancel' | typeof NO_SCREEN_LOCK): void {
  jest.mocked(authenticateAsync).mockResolvedValue(error ? { success: false, error } : { success: true });
}

function becomes(state: AppStateStatus): void {
  for (const listener of [...listeners]) listener(state);
}

/** Moves the time of leaving into the past. */
function leftAgo(ms: number): void {
  const RealDate = Date;
  globalThis.Date = new Proxy(RealDate, {
    get: (target, key) => (key === 'now' ? () => RealDate.now() - ms : Reflect.get(target, key)),
  });
  becomes('background');
  globalThis.Date = RealDate;
}

scenario(
  'the lock covers the app when she leaves, asks after a minute and keeps her form',
  {},
  async (app) => {
    phoneAnswers();
    await app.tap('Meer', 'Apparaten en beveiliging', 'App vergrendelen');
    await app.until(() => device.preferences.get('app-lock') === 'on', 'the lock to be on');
    await app.tap('Terug', 'Agenda', 'Zet iets in je agenda');
    await app.fill('Omschrijving', 'Half af');

    phoneAnswers('user_cancel');
    leftAgo(30_000);
    await app.seeNo('Omschrijving');
    becomes('active');
    await app.see('Omschrijving');
    expect(authenticateAsync).toHaveBeenCalledTimes(1);

    leftAgo(61_000);
    becomes('active');
    await app.until(() => jest.mocked(authenticateAsync).mock.calls.length === 2, 'the prompt');
    // The prompt itself takes the app out of the foreground for a moment.
    becomes(Platform.OS === 'ios' ? 'inactive' : 'background');
    becomes('active');
    await app.see(new RegExp(`^${LOCKED} Ontgrendelen$`));

    const shareSheet = jest.fn(async () => {});
    void presentAlone(shareSheet);
    await app.see(LOCKED);
    expect(shareSheet).not.toHaveBeenCalled();

    phoneAnswers();
    await app.tap('Ontgrendelen');
    await app.until(() => shareSheet.mock.calls.length === 1, 'the share sheet that waited');
    expect(await app.valueOf('Omschrijving')).toBe('Half af');

    // A sheet floats above the app, so it needs a cover of its own.
    await app.tap('Terug');
    await app.see('Stoppen zonder opslaan?');
    phoneAnswers('user_cancel');
    leftAgo(61_000);
    becomes('active');
    await app.until(
      () => screen.queryAllByText(LOCKED, { includeHiddenElements: true }).length === 2,
      'both covers',
    );
    phoneAnswers();
    await fireEventAsync.press(screen.getAllByText('Ontgrendelen', { includeHiddenElements: true })[0]);
    await app.tap('Verder invullen');
  },
);

test('a locked app starts locked, and opens once the phone has no code left to ask for', async () => {
  device.preferences.set('app-lock', 'on');
  phoneAnswers('user_cancel');
  await renderAsync(createElement(AppLock, null, createElement(Text, null, 'Winst')));
  expect(screen.queryByText('Winst')).toBeNull();

  phoneAnswers(NO_SCREEN_LOCK);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Ontgrendelen' }));
  expect(await screen.findByText('Winst')).toBeTruthy();
});

scenario('the lock stays off on a phone without a code', {}, async (app) => {
  phoneAnswers(NO_SCREEN_LOCK);
  await app.tap('Meer', 'Apparaten en beveiliging', 'App vergrendelen');
  await app.see('Stel eerst een toegangscode in');
  expect(device.preferences.get('app-lock')).toBeUndefined();
});

import { device } from './device';
import { becomeLikeHermes } from './hermes';
import { installPhoneNetwork } from './network';

// Only device modules are replaced. A feature's own tests add the camera, files and the share sheet.

jest.mock('expo-sqlite', () => require('./device').device.sqlite);

jest.mock('expo-sqlite/kv-store', () => {
  const { preferences } = require('./device').device;
  return {
    Storage: {
      getItemSync: (key) => preferences.get(key) ?? null,
      setItemSync: (key, value) => void preferences.set(key, value),
    },
  };
});

jest.mock('expo-secure-store', () => {
  const { keychain } = require('./device').device;
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-network', () => {
  const { networkListeners } = require('./device').device;
  return {
    addNetworkStateListener(listener) {
      networkListeners.add(listener);
      return { remove: () => networkListeners.delete(listener) };
    },
  };
});

jest.mock('expo/src/winter/fetch/ExpoFetchModule', () => require('./network').fetchModule);
jest.mock('@exodus/bytes/encoding-lite.js', () =>
  require('./hermes').loadAsOnHermes('@exodus/bytes/encoding-lite.js'),
);
jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('expo-notifications', () => ({ cancelAllScheduledNotificationsAsync: async () => {} }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'nl-NL' }] }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Nothing is laid out here, so the list is told that it has room.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: size(2000),
    measureFirstChildLayout: size(2000),
    measureItemLayout: size(60),
  };
});

installPhoneNetwork();
becomeLikeHermes();
beforeEach(() => device.wipe());

// As in the browser, a logged error fails the test.
const logError = jest.spyOn(console, 'error');
afterEach(() => {
  const errors = logError.mock.calls.map(([message]) => String(message));
  logError.mockClear();
  expect(errors).toEqual([]);
});

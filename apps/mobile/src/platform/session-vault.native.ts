import * as SecureStore from 'expo-secure-store';
import { preferences } from './preferences';
import type { SessionVault } from './session-vault.types';

const KEY = 'session';
/** iOS keeps the keychain when the app is removed. Installing it again must not get past the app lock. */
const WRITTEN_BY_THIS_INSTALLATION = 'has-signed-in';

// Not in backups: a token that moved to a new phone would make two devices look like one.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionVault: SessionVault = {
  read: async () =>
    preferences.get(WRITTEN_BY_THIS_INSTALLATION) ? SecureStore.getItemAsync(KEY, OPTIONS) : null,
  async write(text): Promise<void> {
    await SecureStore.setItemAsync(KEY, text, OPTIONS);
    preferences.set(WRITTEN_BY_THIS_INSTALLATION, 'yes');
  },
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
  watch: () => () => {},
};

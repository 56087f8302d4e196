import * as SecureStore from 'expo-secure-store';
import type { SessionVault } from './session-vault.types';

const KEY = 'session';

// Not in backups: a token that moved to a new phone would make two devices look like one.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionVault: SessionVault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
  watch: () => () => {},
};

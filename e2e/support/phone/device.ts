import { sqliteInMemory } from '@/data/testing/node-sqlite';

/** What stands in for the phone itself. */
export const device = {
  sqlite: sqliteInMemory(),
  keychain: new Map<string, string>(),
  preferences: new Map<string, string>(),
  networkListeners: new Set<(state: { isConnected: boolean }) => void>(),
  isOnline: true,

  setOnline(isConnected: boolean) {
    this.isOnline = isConnected;
    for (const listener of this.networkListeners) listener({ isConnected });
  },

  wipe() {
    this.sqlite.files.clear();
    this.keychain.clear();
    this.preferences.clear();
    this.isOnline = true;
  },
};

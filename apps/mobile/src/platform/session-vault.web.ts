import type { SessionVault } from './session-vault.types';

const KEY = 'session';

export const sessionVault: SessionVault = {
  read: async () => localStorage.getItem(KEY),
  write: async (text) => localStorage.setItem(KEY, text),
  clear: async () => localStorage.removeItem(KEY),
  watch(onChange): () => void {
    const listener = ({ key }: StorageEvent): void => {
      if (key === KEY) onChange();
    };
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
  },
};

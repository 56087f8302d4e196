import type { Preferences } from './preferences.types';

// A browser whose storage is blocked or full throws. The session tells her so, which takes an app that runs.
export const preferences: Preferences = {
  get(key): string | null {
    try {
      return localStorage.getItem(key);
    } catch {
      return null;
    }
  },
  set(key, value): void {
    try {
      localStorage.setItem(key, value);
    } catch {
      // Her choice lasts until the tab closes.
    }
  },
};

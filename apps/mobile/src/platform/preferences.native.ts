import { Storage } from 'expo-sqlite/kv-store';
import type { Preferences } from './preferences.types';

export const preferences: Preferences = {
  get: (key) => Storage.getItemSync(key),
  set: (key, value) => Storage.setItemSync(key, value),
};

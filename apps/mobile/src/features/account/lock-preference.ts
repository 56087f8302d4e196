import { preferences } from '@/platform/preferences';

// A setting of the phone and not of her account, since it must be known before anything of hers is opened.
const KEY = 'app-lock';

export function isLockEnabled(): boolean {
  return preferences.get(KEY) === 'on';
}

export function setLockEnabled(enabled: boolean): void {
  preferences.set(KEY, enabled ? 'on' : 'off');
}

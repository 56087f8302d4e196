import { authenticateAsync } from 'expo-local-authentication';
import { Platform } from 'react-native';
import type { OwnerCheck, OwnerCheckOutcome } from './owner-check.types';

/** What each system answers when it has no code at all. A missing fingerprint falls back on the code. */
const NO_SCREEN_LOCK = Platform.OS === 'ios' ? 'passcode_not_set' : 'not_enrolled';

export const ownerCheck: OwnerCheck = {
  isSupported: true,
  async ask({ prompt, cancel }): Promise<OwnerCheckOutcome> {
    // Android rejects when the app has no activity in front.
    const result = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      requireConfirmation: false,
    }).catch(() => undefined);
    if (result?.success) return 'confirmed';
    return result?.error === NO_SCREEN_LOCK ? 'no-screen-lock' : 'refused';
  },
};

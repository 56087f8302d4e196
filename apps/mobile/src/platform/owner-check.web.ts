import type { OwnerCheck } from './owner-check.types';

/** A page cannot ask for the device's screen lock. */
export const ownerCheck: OwnerCheck = { isSupported: false, ask: async () => 'no-screen-lock' };

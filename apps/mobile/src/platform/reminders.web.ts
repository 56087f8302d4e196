import type { Reminders } from './reminders.types';

/** A browser cannot show a notification at a set time without a push service. */
export const reminders: Reminders = {
  isSupported: false,
  askPermission: async () => false,
  replaceAll: async () => {},
  cancelAll: async () => {},
};

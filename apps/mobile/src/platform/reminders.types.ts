interface ReminderWords {
  /** What Android's settings call these notifications. */
  readonly channel: string;
  readonly title: string;
  readonly body: string;
}

/** Notifications that the device itself shows at a set time, with the app closed and offline. */
export interface Reminders {
  readonly isSupported: boolean;
  askPermission(channel: string): Promise<boolean>;
  /** Moments that have passed are left out. */
  replaceAll(momentsMs: readonly number[], words: ReminderWords): Promise<void>;
  cancelAll(): Promise<void>;
}

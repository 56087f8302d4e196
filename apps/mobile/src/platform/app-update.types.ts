export interface AppUpdate {
  /** Makes the app open offline, and starts looking for new versions. */
  install(): void;
  /** Gives a way to switch once a new version is ready. Her records and unsent work stay on the device. */
  useSwitch(): (() => void) | undefined;
}

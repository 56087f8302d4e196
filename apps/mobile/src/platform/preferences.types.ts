/** Small settings of this device that are needed before anyone has signed in. */
export interface Preferences {
  get(key: string): string | null;
  set(key: string, value: string): void;
}

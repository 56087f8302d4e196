/** `no-screen-lock`: the device has no fingerprint, face or code to ask for. */
export type OwnerCheckOutcome = 'confirmed' | 'refused' | 'no-screen-lock';

export interface OwnerCheck {
  readonly isSupported: boolean;
  /** Asks for her fingerprint or face. The system falls back on the device's code. */
  ask(words: { readonly prompt: string; readonly cancel: string }): Promise<OwnerCheckOutcome>;
}

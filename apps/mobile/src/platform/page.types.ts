import type { Language } from '@childminder/core/language';

/** The browser tab around the web app. */
export interface Page {
  describe(title: string, language: Language): void;
  forgetAddress(): void;
  /** Has the browser ask before a reload or close, until the returned function is called. */
  guardUnload(): () => void;
}

import type { Language } from '@childminder/core/language';
import type { View } from 'react-native';

/** The browser tab around the web app. */
export interface Page {
  describe(title: string, language: Language): void;
  /** Puts the focus back where it was on this screen, or else on its title. */
  focusWithin(screen: View | null): void;
  /** For a screen that is drawn out of sight, so that showing it is quick. */
  layOutAhead(screen: View | null): void;
  forgetAddress(): void;
  /** Has the browser ask before a reload or close, until the returned function is called. */
  guardUnload(): () => void;
}

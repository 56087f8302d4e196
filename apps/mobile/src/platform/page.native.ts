import type { Page } from './page.types';

/** A phone has no tab to name, reload or close. */
export const page: Page = {
  describe: () => undefined,
  focusWithin: () => undefined,
  layOutAhead: () => undefined,
  forgetAddress: () => undefined,
  guardUnload: () => () => undefined,
};

import type { Page } from './page.types';

export const page: Page = {
  describe(title, language) {
    document.title = `${title} · Childminder Admin`;
    document.documentElement.lang = language;
  },
  forgetAddress: () => history.replaceState(null, '', '/'),
  guardUnload() {
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },
};

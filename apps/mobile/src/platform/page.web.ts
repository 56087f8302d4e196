import type { Page } from './page.types';

const lastFocused = new WeakMap<Element, HTMLElement>();

document.addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLElement)) return;
  const screen = target.closest('main');
  // Going back to a text box would raise a phone's keyboard unasked.
  if (screen && !target.matches('input, textarea')) lastFocused.set(screen, target);
});

export const page: Page = {
  describe(title, language): void {
    document.title = `${title} · Childminder Admin`;
    // Setting it restyles the whole page, also when it stays the same.
    if (document.documentElement.lang !== language) document.documentElement.lang = language;
  },
  focusWithin(screen): void {
    if (!(screen instanceof HTMLElement) || screen.contains(document.activeElement)) return;
    const last = lastFocused.get(screen);
    (last?.isConnected ? last : screen.querySelector('h1'))?.focus({ preventScroll: true });
  },
  layOutAhead(screen): void {
    // Asking for a size is what makes a browser lay out something that it does not show.
    if (screen instanceof HTMLElement) setTimeout(() => screen.offsetHeight);
  },
  forgetAddress: () => history.replaceState(null, '', '/'),
  guardUnload(): () => void {
    const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  },
};

import type { Page } from '@playwright/test';

/** What sticks out of its box or button, and fields too narrow for their date, time or amount. */
export function findClipped(page: Page): Promise<string[]> {
  return page.locator('span, h1, h2, h3, button, input, textarea').evaluateAll((elements) => {
    const sticksOut = (element: Element): boolean => {
      const { left, right } = element.getBoundingClientRect();
      for (let box = element.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        if (overflowX === 'auto' && overflowY === 'hidden') return false;
        const edge = box.getBoundingClientRect();
        const isBound = overflowX !== 'visible' || box.tagName === 'BUTTON';
        if (isBound && (left < edge.left - 1 || right > edge.right + 1)) return true;
      }
      return false;
    };
    const hidesDigits = (element: Element): boolean =>
      element.matches('input[inputmode=decimal]') && element.scrollWidth > element.clientWidth + 1;

    return elements
      .filter((it) => it.checkVisibility() && !it.closest('[aria-hidden=true]'))
      .filter((it) => sticksOut(it) || hidesDigits(it))
      .map((it) => it.ariaLabel ?? it.textContent);
  });
}

/**
 * Words and figures that are squeezed onto two lines. Addresses may be, and so may compounds of more than
 * 13 letters: at twice the size those can be wider than a small phone.
 */
export function findBrokenWords(page: Page): Promise<string[]> {
  return page.locator('span, h1, h2, h3').evaluateAll((elements) =>
    elements.flatMap(({ firstChild: text }) => {
      if (!(text instanceof Text) || text.data.includes('@')) return [];
      return [...text.data.matchAll(/[\p{L}\d][\p{L}\d,.:]*/gu)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        return word.length <= 13 && range.getClientRects().length > 1 ? [word] : [];
      });
    }),
  );
}

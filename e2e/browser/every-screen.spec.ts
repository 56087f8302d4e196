import { appRoutes } from '../support/app-routes';
import { expect, test } from '../support/browser';
import type { BrowserDriver } from '../support/browser-driver';
import { fullRecords, linkWithRecord } from '../support/every-screen';

const SMALL_PHONE = { width: 360, height: 640 };
/** What a browser's zoom of 200% leaves of a phone of 390 by 844. */
const ZOOMED = { width: 195, height: 422 };

/** Words and controls that stick out of the screen, or out of a box that cuts them off. */
function findOverflow({ page }: BrowserDriver) {
  return page.evaluate(() => {
    const isCutOff = (element: Element) => {
      const { left, right } = element.getBoundingClientRect();
      for (let box = element.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        if (overflowX === 'auto' && overflowY === 'hidden') return false;
        const edge = box.getBoundingClientRect();
        if (overflowX !== 'visible' && (left < edge.left - 1 || right > edge.right + 1)) return true;
      }
      return false;
    };
    return [...document.querySelectorAll('[dir=auto], button, input, textarea')]
      .filter((it) => it.checkVisibility() && !it.closest('[aria-hidden=true]') && isCutOff(it))
      .map((it) => it.ariaLabel ?? it.textContent);
  });
}

// Contrast is the only rule that the colours can break.
const LOOKS = [
  { colorScheme: 'light', viewport: SMALL_PHONE, rules: undefined },
  { colorScheme: 'dark', viewport: ZOOMED, rules: ['color-contrast'] },
] as const;

for (const [account, records] of Object.entries({ empty: [], full: fullRecords })) {
  for (const { colorScheme, viewport, rules } of LOOKS) {
    test(`every screen is accessible and fits: ${account}, ${colorScheme}, ${viewport.width} wide`, async ({
      open,
    }) => {
      test.slow();
      const app = await open({ records, device: { colorScheme } });
      await app.page.setViewportSize(viewport);
      for (const route of appRoutes) {
        await app.visit(`/${account === 'full' ? linkWithRecord(route) : route.path}`);
        const faults = [...(await findOverflow(app)), ...(await app.accessibilityFaults(rules))];
        expect.soft(faults, route.name).toEqual([]);
      }
    });
  }
}

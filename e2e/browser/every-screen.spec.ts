import { appRoutes } from '../support/app-routes';
import { expect, test } from '../support/browser';
import { findBrokenWords, findClipped } from '../support/clipping';
import { fullRecords, linkWithRecord } from '../support/every-screen';

const SMALL_PHONE = { width: 360, height: 640 };
/** What a browser's zoom of 200% leaves of a phone of 390 by 844. */
const ZOOMED = { width: 195, height: 422 };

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
        const faults = [...(await findClipped(app.page)), ...(await app.accessibilityFaults(rules))];
        expect.soft(faults, route.name).toEqual([]);
      }
    });
  }
}

test('every screen fits a small phone with text at 200%', async ({ open }) => {
  test.slow();
  const app = await open({ records: fullRecords, device: { viewport: SMALL_PHONE } });
  const browser = await app.page.context().newCDPSession(app.page);
  await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
  await app.page.reload();
  await expect(app.page.getByText('Opvanguren')).toHaveCSS('font-size', '34px');

  for (const route of appRoutes) {
    await app.visit(`/${linkWithRecord(route)}`);
    const faults = [...(await findClipped(app.page)), ...(await findBrokenWords(app.page))];
    expect.soft(faults, route.name).toEqual([]);
  }
});

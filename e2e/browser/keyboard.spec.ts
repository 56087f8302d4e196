import type { Locator, Page } from '@playwright/test';
import { aChild, aSchedule } from '../../packages/core/src/hours/testing/care-records';
import { expect, test } from '../support/browser';

const MAX_STOPS = 60;
const LAPTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };
const records = [aChild({ schedules: [aSchedule('2026-06-15', [1, 2, 4])] })];

const control = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const title = (page: Page, name: string) => page.getByRole('heading', { level: 1, name });

/** A text box shows its focus on the frame around it. */
function showsFocus(element: Element) {
  const { outlineStyle, outlineWidth } = getComputedStyle(
    (element.matches('input') && element.parentElement) || element,
  );
  return outlineStyle !== 'none' && outlineWidth !== '0px';
}

async function tabTo(target: Locator) {
  await target.waitFor();
  const hasFocus = () => target.evaluate((element) => element === document.activeElement);
  for (let stop = 0; stop < MAX_STOPS && !(await hasFocus()); stop++)
    await target.page().keyboard.press('Tab');
  await expect(target).toBeFocused();
  await expect(target).toBeInViewport();
  await expect.poll(() => target.evaluate(showsFocus)).toBe(true);
}

async function press(target: Locator, key = 'Enter') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

async function type(target: Locator, text: string) {
  await tabTo(target);
  await target.page().keyboard.type(text);
}

test('the daily actions work by keyboard, and the focus follows her there and back', async ({ open }) => {
  const app = await open({ records, device: LAPTOP });
  const { page } = app;
  await press(control(page, 'Bevestig vandaag'));

  for (const [shortcut, fields] of [
    ['Uren toevoegen', { Van: '18:00', Tot: '19:00' }],
    ['Kosten toevoegen', { Bedrag: '12,50' }],
    ['Rit toevoegen', { Naar: 'School', 'Enkele reis': '4' }],
  ] as const) {
    await press(control(page, shortcut));
    await expect(title(page, shortcut)).toBeFocused();
    for (const [label, text] of Object.entries(fields)) await type(app.field(label), text);
    await press(control(page, 'Opslaan'));
    await expect(control(page, shortcut)).toBeFocused();
  }
  await app.see('Opvanguren 10 u', 'Kosten € 12,50', 'Kilometers 4,0 km');

  await press(control(page, 'Bon toevoegen'));
  const chooser = page.waitForEvent('filechooser');
  await press(control(page, 'Bestand kiezen'));
  await chooser;

  await press(page.getByRole('tab', { name: 'Geld' }), 'Space');
  await expect(title(page, 'Geld')).toBeFocused();
});

test('a sheet keeps the focus until Escape gives it back', async ({ open }) => {
  const app = await open({ records, device: LAPTOP });
  const { page } = app;
  const emma = control(page, /^Emma/);
  await press(emma);
  const sheet = page.getByRole('dialog');
  const stopCount = await sheet.getByRole('button').count();
  expect(stopCount).toBeGreaterThan(1);

  for (const key of ['Tab', 'Shift+Tab']) {
    for (let stop = 0; stop <= stopCount + 1; stop++) {
      await page.keyboard.press(key);
      await expect(sheet.locator(':focus')).toHaveCount(1);
    }
  }
  await page.keyboard.press('Escape');
  await expect(emma).toBeFocused();

  await press(emma);
  await press(sheet.getByRole('button', { name: 'Ziek' }));
  await app.see('Emma Ziek');
  await expect(emma).toBeFocused();
});

import { generateBooks } from '../../scripts/demo/generate-books';
import { test } from '../support/browser';
import { PHONE, writePhones } from './phones';

const TODAY = '2026-06-16';
const records = generateBooks({ userId: 'seeded', today: TODAY, years: 1 });

/** Each picture's screens. */
const PICTURES = {
  day: ['/', '/hours/entry', '/money/expense'],
  month: ['/hours/income', '/money?side=expense', '/tax'],
  year: ['/closing', '/overview', '/tax/filing-sheet'],
};
const FOR_THE_README = ['/', '/money?side=expense', '/overview'];

for (const language of ['nl', 'en']) {
  test(`the guide's pictures in ${language}`, async ({ open }) => {
    const app = await open({
      records,
      now: `${TODAY}T17:00:00+02:00`,
      device: { viewport: PHONE, deviceScaleFactor: 2 },
    });
    if (language === 'en') await app.tap('Meer', 'English');

    const take = async (paths: readonly string[], name: string) => {
      const screenshots = [];
      for (const path of paths) {
        await app.visit(path);
        // Lists and charts measure themselves before they draw.
        await app.page.waitForTimeout(500);
        screenshots.push(await app.page.screenshot());
      }
      await writePhones(screenshots, `docs/pictures/${name}.png`);
    };
    for (const [name, paths] of Object.entries(PICTURES)) await take(paths, `${name}.${language}`);
    if (language === 'en') await take(FOR_THE_README, 'app');
  });
}

import { generateBooks } from '../../scripts/demo/generate-books';
import { test } from '../support/browser';
import { PHONE, writePhones } from './phones';

const TODAY = '2026-06-16';
const records = generateBooks({ userId: 'seeded', today: TODAY, years: 1 });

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
    if (language === 'en') await take(['/', '/money?side=expense', '/overview'], 'app');
    await take(['/', '/hours/entry', '/money/expense'], `day.${language}`);
    await take(['/hours/income', '/money?side=expense', '/tax'], `month.${language}`);

    await app.tap(/^(Belastingjaar|Tax year)/, '2025');
    await app.see(/(voor|for) 2025/);
    await take(['/closing', '/overview', '/tax/filing-sheet'], `year.${language}`);
  });
}

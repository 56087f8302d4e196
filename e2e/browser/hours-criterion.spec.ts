import { type Situation, situationId } from '@childminder/core/records';
import { aChild, anEntry } from '../../packages/core/src/hours/testing/care-records';
import { SAFE_CIRCUMSTANCES } from '../../packages/core/src/tax/situation';
import { expect, test } from '../support/browser';
import { downloadBy, pagesOf } from '../support/downloads';

const noor = aChild({ id: 'noor', name: 'Noor' });
const claimsIt: Situation = {
  ...SAFE_CIRCUMSTANCES,
  id: situationId(2026),
  kind: 'situation',
  year: 2026,
  status: 'entrepreneur',
  meetsHoursCriterion: true,
};
const records = [
  claimsIt,
  aChild(),
  noor,
  anEntry('2026-03-02 08:00-13:00'),
  anEntry('2026-03-02 11:00-15:00', noor),
];

test('other work takes two taps, and is printed in the log with her own clock hours', async ({ open }) => {
  const app = await open({ records });
  await app.tap('Uren');
  app.taps = 0;
  await app.tap('Ander werk noteren', 'Cursus');
  await app.see('Cursus: 2 u genoteerd');
  expect(app.taps).toBe(2);

  await app.tap('Meer over uren', 'Urencriterium');
  await app.see('9 van 1.225 uur', 'Opvang 7 u', 'Cursus 2 u 15 jun');
  await app.expectAccessible();
  const [text] = await pagesOf((await downloadBy(app, () => app.tap('Urenregistratie als PDF'))).bytes);
  expect(text).toMatch(/Totaal\s+9\s+u.*Opvang\s+08:00–\s*15:00.*Cursus/);
});

test('she is told that her hours fall short of her switch, and can follow them', async ({ open }) => {
  const app = await open({ records });
  await app.see('7 van 1.225 uur, klopt niet met je instelling');
  await app.tap('Urencriterium', 'Reken zonder urencriterium');
  await app.seeNo('je uren wijzen daar niet op');
  await expect.poll(() => app.account.records('situation')).toMatchObject([{ meetsHoursCriterion: false }]);
});

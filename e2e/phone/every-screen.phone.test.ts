import { fireEventAsync, screen } from '@testing-library/react-native/pure';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { screens } from '@/shell/screens';
import { shellText } from '@/shell/text';
import { isTab } from '@/ui';
import { fullRecords, linkWithRecord } from '../support/every-screen';
import { scenario } from '../support/phone/scenario';

const SIGNS_OF_A_FAULT = new RegExp(`${shellText.nl.crashHeading}|is verwijderd|niet meer$|undefined|NaN`);

const hasDrawn = (name: string) =>
  screen.UNSAFE_root.findAll(({ props }) => props.route?.name === name).some(
    (route) => route.findAll(({ props }) => props.role === 'main').length > 0,
  );

/** A chart is only drawn once it knows its width. */
async function giveChartsRoom() {
  for (const chart of screen.UNSAFE_root.findAll(
    ({ type, props }) => type === 'View' && props.role === 'img',
  ))
    await fireEventAsync(chart, 'layout', { nativeEvent: { layout: { width: 326 } } });
}

scenario(
  'every screen opens from its link, with a year and a half of records',
  { records: fullRecords },
  async (app) => {
    for (const { name, path } of screens) {
      await app.openLink(linkWithRecord({ name, path }));
      await app.until(() => hasDrawn(name), `the screen ${name}`);
      await giveChartsRoom();
      const text = await app.text();

      expect(`${name}: ${text}`).not.toMatch(SIGNS_OF_A_FAULT);
      if (!isTab(name)) await app.tap('Terug');
    }
    expect(screen.UNSAFE_queryAllByType(BarChart)).not.toEqual([]);
  },
);

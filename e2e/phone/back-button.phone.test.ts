import { Platform } from 'react-native';
import { aChild } from '../../packages/core/src/hours/testing/care-records';
import { scenario } from '../support/phone/scenario';

/** iOS has no such button, so there she taps the arrow. */
const goBack = (app) => (Platform.OS === 'android' ? app.pressBack() : app.tap(/^(Terug|Sluiten)$/));

scenario(
  'going back in Setup returns to the first step, with what she typed',
  { isNew: true },
  async (app) => {
    await app.fill('Je uurtarief', '7,50');
    await app.tap('Verder');
    await app.see('Aan de slag');

    await goBack(app);
    await app.see('Stap 1 van 2');
    expect(await app.valueOf('Je uurtarief')).toBe('7,50');
  },
);

scenario(
  'going back asks before it drops a form, and closes only that question',
  { records: [aChild()] },
  async (app) => {
    await app.tap('Uren', 'Uren toevoegen');
    await app.fill('Van', '07:15');

    await goBack(app);
    await app.see('Stoppen zonder opslaan?');
    await goBack(app);
    expect(await app.valueOf('Van')).toBe('07:15');

    await goBack(app);
    await app.tap('Niet opslaan');
    await app.see('Uren Geld Agenda');
  },
);

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen } from '@testing-library/react-native/pure';
import { Platform } from 'react-native';
import { aChild } from '../../packages/core/src/hours/testing/care-records';
import type { PhoneDriver } from '../support/phone/phone-driver';
import { scenario } from '../support/phone/scenario';

/** Gives the moment at which the picker opened. Android's is a dialog, and iOS's lies in a sheet. */
async function pick(app: PhoneDriver, label: string, moment: Date): Promise<Date> {
  await app.tap(`Kiezer openen: ${label}`);
  if (Platform.OS === 'ios') await app.see(`${label} Klaar`);
  const { value, onValueChange } =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType('DateTimePicker').props
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
  await act(async () => onValueChange({}, moment));
  if (Platform.OS === 'ios') await app.tap('Klaar');
  return value;
}

scenario(
  'the pickers start at what she typed, and give what the phone showed',
  { records: [aChild()] },
  async (app) => {
    await app.tap('Uren', 'Uren toevoegen');
    await app.fill('Van', '7,45');

    expect(await pick(app, 'Datum', new Date(2026, 4, 31, 23, 59))).toEqual(new Date(2026, 5, 15, 12));
    expect(await pick(app, 'Van', new Date(2001, 0, 1, 0, 5))).toEqual(new Date(2001, 0, 1, 7, 45));
    await pick(app, 'Tot', new Date(2001, 0, 1, 13, 30));
    await app.tap('Opslaan');

    await app.until(async () => (await app.account.records('hourEntry')).length > 0, 'the hours to sync');
    expect(await app.account.records('hourEntry')).toMatchObject([
      { date: '2026-05-31', start: '00:05', end: '13:30' },
    ]);
  },
);

scenario('a picker that she closes changes nothing', { records: [aChild()] }, async (app) => {
  await app.tap('Uren', 'Uren toevoegen');
  await app.fill('Datum', '12-06-2026');
  await app.tap('Kiezer openen: Datum');
  if (Platform.OS === 'ios') {
    await app.see('Datum Klaar');
    await act(async () =>
      screen.UNSAFE_getByType('DateTimePicker').props.onValueChange({}, new Date(2026, 0, 1)),
    );
    await app.tap('Sluiten');
  }
  expect(await app.valueOf('Datum')).toBe('12-06-2026');
});

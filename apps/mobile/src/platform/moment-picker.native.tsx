import { dayOf, timeOf } from '@childminder/core/dates';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import type { MomentPickerProps } from './moment-picker.types';

// The pickers speak the device's zone, so the value goes in and out as a local wall-clock reading.
export function MomentPicker({
  mode,
  value,
  language,
  onPick,
  trigger,
  sheet,
}: MomentPickerProps): ReactNode {
  const [shown, setShown] = useState<Date>();

  const pick = (date: Date): void => {
    setShown(undefined);
    onPick(
      mode === 'date'
        ? dayOf(date.getFullYear(), date.getMonth() + 1, date.getDate())
        : timeOf(date.getHours(), date.getMinutes()),
    );
  };
  const open = (): void => {
    const date = new Date(mode === 'date' ? `${value}T12:00:00` : `2001-01-01T${value}:00`);
    if (Platform.OS !== 'android') setShown(date);
    else
      DateTimePickerAndroid.open({
        mode,
        value: date,
        is24Hour: true,
        firstDayOfWeek: 1,
        onValueChange: (_, picked) => pick(picked),
      });
  };

  return (
    <>
      {trigger(open)}
      {shown &&
        sheet(
          <DateTimePicker
            mode={mode}
            value={shown}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={language === 'nl' ? 'nl-NL' : 'en-GB'}
            onValueChange={(_, picked) => setShown(picked)}
          />,
          () => pick(shown),
          () => setShown(undefined),
        )}
    </>
  );
}

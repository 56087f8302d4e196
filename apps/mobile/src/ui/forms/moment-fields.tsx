import { formatTypedDay, parseDay, parseTime, yearOf } from '@childminder/core/dates';
import type { Result } from '@childminder/core/result';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { useLanguage } from '@/platform/language';
import { MomentPicker } from '@/platform/moment-picker';
import { Button, IconButton } from '../button';
import { Sheet } from '../sheet';
import { uiText } from '../text';
import { useText } from '../use-text';
import { useToday } from '../use-today';
import { type FieldProps, useFormField } from './field-frame';
import { NumberField } from './text-fields';

type MomentFieldProps = FieldProps & { readonly readOnly?: boolean };

interface Notation {
  readonly mode: 'date' | 'time';
  readonly placeholder: string;
  /** Where the picker starts while the field cannot be read. */
  readonly fallback: string;
  readonly read: (typed: string) => Result<string>;
  readonly write: (value: string) => string;
}

/** She types or picks. The form gets the complete spelling at once; the box shows it when she moves on. */
function MomentField({ notation, ...field }: MomentFieldProps & { readonly notation: Notation }): ReactNode {
  const t = useText(uiText);
  const language = useLanguage();
  const { value, setValue } = useFormField<string>(field.name);
  const [typing, setTyping] = useState<string>();
  const { mode, read, write } = notation;
  const current = read(value);

  const type = (typed: string): void => {
    const parsed = read(typed);
    setTyping(typed);
    if (parsed.ok) setValue(write(parsed.value));
  };
  const picker = (
    <MomentPicker
      mode={mode}
      language={language}
      value={current.ok ? current.value : notation.fallback}
      onPick={(picked) => {
        setTyping(undefined);
        setValue(write(picked));
      }}
      trigger={(open) => (
        <IconButton
          icon={mode === 'date' ? CalendarDays : Clock}
          label={t.pickFor(field.label)}
          onPress={open}
        />
      )}
      sheet={(content, done, cancel) => (
        <Sheet title={field.label} onClose={cancel}>
          {content}
          <Button label={t.done} onPress={done} />
        </Sheet>
      )}
    />
  );

  return (
    <NumberField
      {...field}
      value={typing ?? value}
      placeholder={notation.placeholder}
      onChangeText={type}
      onBlur={() => setTyping(undefined)}
      suffix={!field.readOnly && picker}
    />
  );
}

/** Start it with `formatTypedDay`, and read it with `typed.day`. */
export function DateField(props: MomentFieldProps): ReactNode {
  const today = useToday();
  const placeholder = useText(uiText).datePlaceholder;
  const read = (typed: string): Result<string> => parseDay(typed, yearOf(today));
  return (
    <MomentField
      {...props}
      notation={{ mode: 'date', placeholder, fallback: today, read, write: formatTypedDay }}
    />
  );
}

export function TimeField(props: MomentFieldProps): ReactNode {
  const placeholder = useText(uiText).timePlaceholder;
  return (
    <MomentField
      {...props}
      notation={{ mode: 'time', placeholder, fallback: '08:00', read: parseTime, write: String }}
    />
  );
}

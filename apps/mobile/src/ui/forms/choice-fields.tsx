import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';
import { Chips, type Option, RadioList, Segmented } from '../choices';
import { DisclosureRow } from '../disclosure';
import { SwitchRow } from '../row';
import { Section } from '../section';
import { Select } from '../select';
import { uiText } from '../text';
import { useText } from '../use-text';
import { FieldFrame, type FieldProps, useFormField } from './field-frame';

const CONTROLS = { segments: Segmented, chips: Chips, list: RadioList, select: Select };

interface ChoiceFieldProps<Value> extends FieldProps {
  readonly options: readonly Option<Value>[];
  /** `segments` for up to four short options, `chips` for more, `list` where each needs a hint, `select` for many. */
  readonly look?: keyof typeof CONTROLS;
  readonly onChange?: (value: Value) => void;
}

export function ChoiceField<Value>({
  options,
  look = 'chips',
  onChange,
  ...field
}: ChoiceFieldProps<Value>): ReactNode {
  const { value, setValue } = useFormField<Value>(field.name);
  const Control = CONTROLS[look];
  const choose = (chosen: Value): void => {
    setValue(chosen);
    onChange?.(chosen);
  };

  return (
    <FieldFrame {...field}>
      <Control label={field.label} options={options} value={value} onChange={choose} />
    </FieldFrame>
  );
}

/** A row: put one or more in a `Section`. */
export function SwitchField({ name, label, hint }: FieldProps): ReactNode {
  const { value, setValue } = useFormField<boolean>(name);
  return <SwitchRow title={label} subtitle={hint} checked={value} onChange={setValue} />;
}

interface MoreFieldsProps {
  /** The fields inside, so that it unfolds when one of them is wrong. */
  readonly names: readonly string[];
  readonly title?: string;
  readonly startOpen?: boolean;
  readonly children: ReactNode;
}

/** Keeps rarely used fields one tap away. */
export function MoreFields({ names, title, startOpen = false, children }: MoreFieldsProps): ReactNode {
  const t = useText(uiText);
  const { errors, submitCount } = useFormikContext();
  const [open, setOpen] = useState(startOpen);
  if (!open && submitCount > 0 && names.some((name) => name in errors)) setOpen(true);

  return (
    <>
      <Section>
        <DisclosureRow title={title ?? t.moreDetails} open={open} onToggle={() => setOpen(!open)} />
      </Section>
      {open && children}
    </>
  );
}

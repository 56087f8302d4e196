import { useFormikContext } from 'formik';
import { type ReactNode, useEffect, useRef } from 'react';
import { Platform, type TextInput } from 'react-native';
import { Input, type InputProps } from '../input';
import { FieldFrame, type FieldProps, useFormField } from './field-frame';

export type TextFieldProps = FieldProps & Omit<InputProps, 'ref' | 'invalid'>;

export function TextField({ name, label, hint, onChangeText, ...input }: TextFieldProps): ReactNode {
  const { value, setValue, problem } = useFormField<string>(name);
  const { errors, submitCount, isSubmitting, submitForm } = useFormikContext();
  const box = useRef<TextInput>(null);
  const handledSubmits = useRef(0);
  const isFirstProblem = Object.keys(errors)[0] === name;

  // Brings the first wrong field into view after a refused save, but never while she is typing.
  useEffect(() => {
    if (isSubmitting || handledSubmits.current === submitCount) return;
    handledSubmits.current = submitCount;
    if (isFirstProblem) box.current?.focus();
  }, [isSubmitting, submitCount, isFirstProblem]);

  return (
    <FieldFrame name={name} label={label} hint={hint}>
      <Input
        ref={box}
        label={label}
        value={value}
        invalid={problem !== undefined}
        onSubmitEditing={Platform.OS === 'web' && !input.multiline ? submitForm : undefined}
        blurOnSubmit={Platform.OS === 'web' ? false : undefined}
        {...input}
        onChangeText={(text) => {
          setValue(text);
          onChangeText?.(text);
        }}
      />
    </FieldFrame>
  );
}

/** Give the unit as `suffix`. */
export function NumberField(props: TextFieldProps): ReactNode {
  return <TextField inputMode="decimal" autoComplete="off" selectTextOnFocus {...props} />;
}

export function AmountField(props: TextFieldProps): ReactNode {
  return <NumberField prefix="€" {...props} />;
}

export function EmailField(props: TextFieldProps): ReactNode {
  return <TextField inputMode="email" autoCapitalize="none" autoCorrect={false} {...props} />;
}

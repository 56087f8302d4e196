import { useField, useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Stack } from '../layout';
import { Text } from '../typography';
import { useProblemText } from './form';

export interface FieldProps {
  readonly name: string;
  readonly label: string;
  /** One line of explanation. */
  readonly hint?: string;
}

interface FormField<Value> {
  readonly value: Value;
  readonly setValue: (value: Value) => void;
  /** In her words, and only once she has tried to save: earlier would scold her halfway through typing. */
  readonly problem: string | undefined;
}

export function useFormField<Value>(name: string): FormField<Value> {
  const describe = useProblemText();
  const { submitCount } = useFormikContext();
  const [{ value }, { error }, { setValue }] = useField<Value>(name);
  return {
    value,
    setValue,
    problem: submitCount > 0 && typeof error === 'string' ? describe(error) : undefined,
  };
}

function FieldProblem({ name }: { readonly name: string }): ReactNode {
  const { problem } = useFormField(name);
  return (
    problem && (
      <Text role="alert" aria-live="polite" variant="small" color="danger">
        {problem}
      </Text>
    )
  );
}

/** The label above a control, and its problem and hint under it. */
export function FieldFrame({
  name,
  label,
  hint,
  children,
}: FieldProps & { readonly children: ReactNode }): ReactNode {
  return (
    <Stack gap="xs">
      <Text variant="strong">{label}</Text>
      {children}
      <FieldProblem name={name} />
      {hint ? (
        <Text variant="small" color="quiet">
          {hint}
        </Text>
      ) : null}
    </Stack>
  );
}

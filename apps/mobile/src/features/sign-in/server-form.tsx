import { type Result, refuse } from '@childminder/core/result';
import { type FormikValues, useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';
import type { Failure } from '@/data';
import { Form, type FormProps, type SaveOutcome, ScreenPlace, useText } from '@/ui';
import { RetryScreen } from './retry-screen';
import { signInText } from './text';

interface ServerFormProps<Values extends FormikValues, Parsed>
  extends Pick<FormProps<Values, Parsed>, 'initialValues' | 'schema' | 'children'> {
  readonly send: (parsed: Parsed) => Promise<Result<void, Failure>>;
}

function RetrySubmit({ onBack }: { readonly onBack: () => void }): ReactNode {
  const { submitForm } = useFormikContext();
  return (
    <ScreenPlace value={{ onBack }}>
      <RetryScreen onRetry={submitForm} />
    </ScreenPlace>
  );
}

/** A sign-in step. While the server is out of reach, the retry screen stands in for it and keeps its values. */
export function ServerForm<Values extends FormikValues, Parsed>({
  send,
  children,
  ...form
}: ServerFormProps<Values, Parsed>): ReactNode {
  const t = useText(signInText);
  const [failure, setFailure] = useState<Failure>();
  const unreachable = failure?.code === 'unreachable';

  const submit = async (parsed: Parsed): Promise<SaveOutcome> => {
    const answer = await send(parsed);
    if (answer.ok) return answer;
    const { code } = answer.problem;
    setFailure(answer.problem);
    if (code === 'unreachable') return refuse({});
    return refuse(code === 'code-invalid' ? { code } : code);
  };

  return (
    <Form
      {...form}
      onSave={submit}
      problems={{ ...(failure?.detail && { [failure.code]: failure.detail }), ...t.problems }}
    >
      {unreachable ? <RetrySubmit onBack={() => setFailure(undefined)} /> : children}
    </Form>
  );
}

import { fieldProblemText } from '@childminder/core/fields';
import type { WriteProblem } from '@childminder/core/records';
import type { Result } from '@childminder/core/result';
import {
  FormikProvider,
  type FormikState,
  type FormikValues,
  getIn,
  setIn,
  useFormik,
  useFormikContext,
} from 'formik';
import { createContext, type ReactNode, use, useRef, useState } from 'react';
import type * as z from 'zod';
import { Button } from '../button';
import { Notice } from '../notice';
import { uiText } from '../text';
import { useText } from '../use-text';

/** A problem code for each field that is wrong. */
type FieldProblems = Readonly<Partial<Record<string, string>>>;

/** A code that is not tied to a field shows above the main button. */
export type SaveOutcome = Result<unknown, WriteProblem | FieldProblems | string>;

export interface FormProps<Values extends FormikValues, Parsed> {
  readonly initialValues: Values;
  /** Turns what she typed into values; see `typed` in core. */
  readonly schema: z.ZodType<Parsed>;
  readonly onSave: (parsed: Parsed) => Promise<SaveOutcome>;
  /** The words for this form's own problem codes. */
  readonly problems?: Readonly<Record<string, string>>;
  /** Fields. Use `useFormikContext` inside one to follow what she types. */
  readonly children: ReactNode;
}

const OwnProblemText = createContext<Readonly<Record<string, string>>>({});

export function useProblemText(): (code: string) => string {
  const shared = useText(fieldProblemText);
  const known: Record<string, string> = {
    ...shared,
    ...useText(uiText).writeProblems,
    ...use(OwnProblemText),
  };
  return (code) => known[code] ?? shared.invalid;
}

function problemsIn(schema: z.ZodType, values: unknown): object {
  const issues = schema.safeParse(values).error?.issues ?? [];
  return issues.reduce((problems, { path, message }) => {
    const field = path.join('.') || 'form';
    return getIn(problems, field) ? problems : setIn(problems, field, message);
  }, {});
}

const SHOWN_AT_ONCE = ['values', 'errors', 'status'] as const;
const SHOWN_AT_REST = [...SHOWN_AT_ONCE, 'touched', 'submitCount', 'isSubmitting'] as const;

/** Formik changes its state several times for one key or one save, and each change would redraw every field. */
function useAsFieldsSeeIt<State extends FormikState<unknown>>(now: State): State {
  const [seen, setSeen] = useState(now);
  const parts = now.isSubmitting ? SHOWN_AT_ONCE : SHOWN_AT_REST;
  if (parts.some((part) => now[part] !== seen[part])) setSeen(now);
  return seen;
}

/** Form state without a screen around it. Whatever goes wrong, she keeps what she typed. */
export function Form<Values extends FormikValues, Parsed>({
  initialValues,
  schema,
  onSave,
  problems = {},
  children,
}: FormProps<Values, Parsed>): ReactNode {
  const saving = useRef(false);
  // Held from the first render, so that a synced change to the record does not count as her typing.
  const firstValues = useRef(initialValues).current;
  const formik = useFormik({
    initialValues: firstValues,
    validateOnBlur: false,
    validate: (values) => problemsIn(schema, values),
    onSubmit: async (values, { setErrors, setStatus }) => {
      if (saving.current) return;
      saving.current = true;
      setStatus(undefined);
      const outcome = await onSave(schema.parse(values)).finally(() => {
        saving.current = false;
      });
      if (outcome.ok) return;
      if (typeof outcome.problem === 'string') setStatus(outcome.problem);
      else setErrors(outcome.problem as object);
    },
  });

  return (
    <FormikProvider value={useAsFieldsSeeIt(formik)}>
      <OwnProblemText value={problems}>{children}</OwnProblemText>
    </FormikProvider>
  );
}

export function SubmitButton({
  label,
  look,
}: {
  readonly label?: string;
  readonly look?: 'danger';
}): ReactNode {
  const t = useText(uiText);
  const describe = useProblemText();
  const { status, errors, submitCount, submitForm } = useFormikContext<{ form?: string }>();
  const problem: string | undefined = submitCount > 0 ? (errors.form ?? status) : undefined;

  return (
    <>
      {problem && <Notice tone="danger" text={describe(problem)} />}
      <Button label={label ?? t.save} look={look} onPress={submitForm} />
    </>
  );
}

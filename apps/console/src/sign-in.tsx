import { fieldProblemText, typed } from '@childminder/core/fields';
import { useMutation } from '@tanstack/react-query';
import { type InputHTMLAttributes, type ReactNode, useState } from 'react';
import { Problem } from './problem';
import { api, dataOf } from './server';
import { usePreferences, useSession } from './session';
import { useText } from './text';

interface QuestionProps
  extends Pick<InputHTMLAttributes<HTMLInputElement>, 'inputMode' | 'autoComplete' | 'defaultValue'> {
  readonly label: string;
  readonly submitLabel: string;
  /** Resolves to what is wrong with the answer, if anything. */
  readonly onAnswer: (answer: string) => Promise<string | undefined>;
}

function Question({ label, submitLabel, onAnswer, defaultValue = '', ...input }: QuestionProps): ReactNode {
  const [answer, setAnswer] = useState(String(defaultValue));
  const sending = useMutation({ mutationFn: onAnswer });
  const problem = sending.error ?? sending.data ?? null;

  return (
    <form
      onSubmit={(event) => {
        event.preventDefault();
        if (!sending.isPending) sending.mutate(answer);
      }}
    >
      <label>
        {label}
        <input
          {...input}
          // biome-ignore lint/a11y/noAutofocus: it is the page's only field
          autoFocus
          required
          value={answer}
          aria-invalid={problem !== null}
          onChange={(event) => setAnswer(event.target.value)}
        />
      </label>
      <Problem error={problem} />
      <button type="submit" className="primary" aria-busy={sending.isPending}>
        {submitLabel}
      </button>
    </form>
  );
}

export function SignIn(): ReactNode {
  const t = useText().signIn;
  const { language } = usePreferences();
  const [{ email, codeSent }, setStep] = useState({ email: '', codeSent: false });

  const requestCode = async (answer: string): Promise<string | undefined> => {
    const { data } = typed.email.safeParse(answer);
    if (!data) return fieldProblemText[language]['email-invalid'];
    await dataOf(api.POST('/auth/start', { body: { email: data } }));
    setStep({ email: data, codeSent: true });
  };
  const verify = async (code: string): Promise<undefined> => {
    const { token } = await dataOf(api.POST('/auth/verify', { body: { email, code, role: 'agent' } }));
    useSession.setState({ token });
  };

  return (
    <main className="sign-in">
      <h2>{t.title}</h2>
      {codeSent ? (
        <>
          <p>{t.sentTo(email)}</p>
          <Question
            label={t.code}
            inputMode="numeric"
            autoComplete="one-time-code"
            submitLabel={t.submit}
            onAnswer={verify}
          />
          <button type="button" onClick={() => setStep({ email, codeSent: false })}>
            {t.startOver}
          </button>
        </>
      ) : (
        <Question
          label={t.email}
          inputMode="email"
          autoComplete="email"
          defaultValue={email}
          submitLabel={t.sendCode}
          onAnswer={requestCode}
        />
      )}
    </main>
  );
}

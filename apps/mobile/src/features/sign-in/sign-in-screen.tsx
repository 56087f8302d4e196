import type { Result } from '@childminder/core/result';
import { codeForm, emailForm } from '@childminder/core/sign-in';
import { type ReactNode, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { type Failure, useSession } from '@/data';
import { LanguageSwitch } from '@/features/settings/language-switch';
import {
  Button,
  EmailField,
  Heading,
  hideToast,
  Notice,
  Screen,
  ScreenPlace,
  Stack,
  SubmitButton,
  showToast,
  space,
  Text,
  TextField,
  useText,
} from '@/ui';
import appIcon from '../../../public/icon-192.png';
import { ServerForm } from './server-form';
import { signInText } from './text';

function CodeStep({ email, onBack }: { readonly email: string; readonly onBack: () => void }): ReactNode {
  const t = useText(signInText);
  const { requestCode, verify } = useSession();
  const resend = async (): Promise<void> => {
    const sent = await requestCode(email);
    showToast(sent.ok ? t.resent : (sent.problem.detail ?? t.checkInternet));
  };
  const signIn = ({ code }: { code: string }): Promise<Result<void, Failure>> => {
    hideToast();
    return verify(email, code);
  };

  return (
    <ServerForm initialValues={{ code: '' }} schema={codeForm} send={signIn}>
      <ScreenPlace value={{ onBack }}>
        <Screen title={t.codeTitle} footer={<SubmitButton label={t.signIn} />}>
          <Text>{t.codeSentTo(email)}</Text>
          <TextField name="code" label={t.code} inputMode="numeric" autoComplete="one-time-code" autoFocus />
          <Button label={t.resend} look="plain" onPress={resend} />
        </Screen>
      </ScreenPlace>
    </ServerForm>
  );
}

export function SignInScreen(): ReactNode {
  const t = useText(signInText);
  const { state, requestCode } = useSession();
  const [{ email, codeSent }, setStep] = useState({
    email: 'email' in state ? state.email : '',
    codeSent: false,
  });
  const sendCode = async (typed: { email: string }): Promise<Result<void, Failure>> => {
    const sent = await requestCode(typed.email);
    if (sent.ok) setStep({ email: typed.email, codeSent: true });
    return sent;
  };

  if (codeSent) return <CodeStep email={email} onBack={() => setStep({ email, codeSent: false })} />;
  return (
    <ServerForm initialValues={{ email }} schema={emailForm} send={sendCode}>
      <Screen title="Childminder Admin" footer={<SubmitButton label={t.sendCode} />}>
        {state.status === 'must-sign-in' && <Notice text={t.signInAgain} />}
        {state.status === 'signed-out' && state.isAccountDeleted && <Notice text={t.accountDeleted} />}
        <Stack gap="sm">
          <Image source={appIcon} alt="" aria-hidden style={styles.icon} />
          <Heading>{t.promise}</Heading>
          <Text color="quiet">{t.intro}</Text>
        </Stack>
        <EmailField name="email" label={t.email} hint={t.emailHint} autoComplete="email" />
        <LanguageSwitch />
      </Screen>
    </ServerForm>
  );
}

const styles = StyleSheet.create({
  icon: { width: 72, height: 72, borderRadius: space.lg, marginBottom: space.sm },
});

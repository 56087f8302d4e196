import { accept, refuse } from '@childminder/core/result';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { answerTo, useApi, useSession } from '@/data';
import { FullDownload } from '@/features/archive/full-download';
import {
  Form,
  Heading,
  Notice,
  type SaveOutcome,
  Screen,
  Stack,
  SubmitButton,
  TextField,
  useText,
} from '@/ui';
import { accountText, CONFIRMATION_WORD } from './text';

const confirmation = z.object({
  word: z.string().trim().toUpperCase().pipe(z.literal(CONFIRMATION_WORD, 'word-missing')),
});

export function DeleteAccountScreen(): ReactNode {
  const { deletion: t, offline } = useText(accountText);
  const api = useApi();
  const { forgetDeletedAccount } = useSession();

  // If only the answer gets lost, the next request hears "account-deleted" and clears this device too.
  const deleteAccount = async (): Promise<SaveOutcome> => {
    const answer = await answerTo(api.POST('/account/delete'));
    if (!answer.ok) return refuse(answer.problem.code === 'unreachable' ? 'offline' : 'failed');
    return accept(await forgetDeletedAccount());
  };

  return (
    <Form
      initialValues={{ word: '' }}
      schema={confirmation}
      onSave={deleteAccount}
      problems={{ offline, failed: t.failed, 'word-missing': t.wordMissing }}
    >
      <Screen title={t.title}>
        <Stack>
          <Heading>{t.keepTitle}</Heading>
          <FullDownload />
        </Stack>
        <Stack>
          <Heading>{t.deleteTitle}</Heading>
          <Notice tone="warning" text={t.warning} />
          <TextField
            name="word"
            label={t.field}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
          />
          <SubmitButton look="danger" label={t.submit} />
        </Stack>
      </Screen>
    </Form>
  );
}

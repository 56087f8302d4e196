import { yearOf } from '@childminder/core/dates';
import {
  type SetupBasics,
  type SituationAnswers,
  setupForm,
  situationForm,
  typedSituation,
} from '@childminder/core/profile';
import { PROFILE_ID, type WriteResult } from '@childminder/core/records';
import { accept } from '@childminder/core/result';
import { firstSituations, situationFor } from '@childminder/core/tax';
import { type ReactNode, useState } from 'react';
import { useStore } from '@/data';
import { BasicFields } from '@/features/settings/basic-fields';
import { SituationFields } from '@/features/settings/situation-fields';
import { Form, Screen, ScreenPlace, Shown, SubmitButton, Text, useLanguage, useText, useToday } from '@/ui';
import { setupText } from './text';

export function SetupScreen({ userId }: { readonly userId: string }): ReactNode {
  const t = useText(setupText);
  const store = useStore();
  const language = useLanguage();
  const thisYear = yearOf(useToday());
  const [basics, setBasics] = useState<SetupBasics>();
  const year = basics?.taxYear ?? thisYear;
  const situation = situationFor({ situation: [] }, year);

  const finish = (answers: SituationAnswers): Promise<WriteResult> =>
    store.write({
      save: basics && [
        { ...basics, id: PROFILE_ID, kind: 'profile', userId, createdAt: new Date().toISOString() },
        ...firstSituations(year, answers),
      ],
    });

  return (
    <>
      <Shown when={!basics}>
        <Form
          initialValues={{ displayName: '', defaultRateCents: '', taxYear: thisYear, accountantEmail: '' }}
          schema={setupForm}
          onSave={async (parsed) => accept(setBasics(parsed))}
        >
          <Screen title={t.welcome} footer={<SubmitButton label={t.next} />}>
            <Text color="quiet">{t.basicsIntro}</Text>
            <BasicFields year={thisYear} />
          </Screen>
        </Form>
      </Shown>
      <Shown when={basics !== undefined}>
        <ScreenPlace value={{ onBack: basics && (() => setBasics(undefined)) }}>
          <Form initialValues={typedSituation(situation, language)} schema={situationForm} onSave={finish}>
            <Screen title={t.taxTitle} footer={<SubmitButton label={t.begin} />}>
              <Text color="quiet">{t.taxIntro}</Text>
              <SituationFields year={year} />
            </Screen>
          </Form>
        </ScreenPlace>
      </Shown>
    </>
  );
}

import { parseCents } from '@childminder/core/amounts';
import { type childForm, rateCentsOn } from '@childminder/core/children';
import type { Child, RateChange } from '@childminder/core/records';
import { useFormikContext } from 'formik';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import type * as z from 'zod';
import {
  AmountField,
  DateField,
  IconButton,
  MoreFields,
  Row,
  Section,
  TextField,
  useFormat,
  useText,
  useToday,
} from '@/ui';
import { childrenText } from './text';

export type ChildValues = z.input<typeof childForm>;

/** Asks from when a changed rate holds, and lists the periods so far. */
function RatePeriods({ child }: { readonly child: Child }): ReactNode {
  const t = useText(childrenText).form;
  const format = useFormat();
  const today = useToday();
  const { values, errors, setValues } = useFormikContext<ChildValues>();
  const { rateChanges = [] } = values;
  const typedRate = parseCents(values.rateCents);
  const isNewRate = typedRate.ok && typedRate.value !== rateCentsOn({ ...child, rateChanges }, today);

  const remove = (removed: RateChange): void => {
    const remaining = rateChanges.filter((change) => change !== removed);
    const rateCents = format.typedCents(rateCentsOn({ ...child, rateChanges: remaining }, today));
    setValues({ ...values, rateCents, rateChanges: remaining });
  };

  return (
    <>
      {(isNewRate || errors.rateFrom) && (
        <DateField name="rateFrom" label={t.rateFrom} hint={t.rateFromHint} />
      )}
      {rateChanges.length > 0 && (
        <Section title={t.rates}>
          {[...rateChanges].reverse().map((change) => (
            <Row
              key={change.from}
              title={format.cents(change.rateCents)}
              subtitle={t.since(format.day(change.from))}
              action={
                <IconButton
                  icon={X}
                  label={t.removeRate(format.day(change.from))}
                  onPress={() => remove(change)}
                />
              }
            />
          ))}
          <Row title={format.cents(child.rateCents)} subtitle={t.firstRate} />
        </Section>
      )}
    </>
  );
}

export function ChildFields({ child }: { readonly child: Child | undefined }): ReactNode {
  const t = useText(childrenText).form;
  return (
    <>
      <TextField name="name" label={t.name} autoCapitalize="words" autoComplete="off" />
      <DateField name="birthDate" label={t.birthDate} />
      <AmountField name="rateCents" label={t.rate} />
      {child && <RatePeriods child={child} />}
      <TextField name="parentName" label={t.parentName} autoCapitalize="words" autoComplete="off" />
      <TextField name="bureau" label={t.bureau} hint={t.bureauHint} autoCapitalize="words" />
      <MoreFields
        names={['placementNo', 'startDate', 'endDate']}
        title={t.more}
        startOpen={child?.endDate !== undefined}
      >
        <TextField name="placementNo" label={t.placementNo} autoCorrect={false} />
        <DateField name="startDate" label={t.startDate} />
        <DateField name="endDate" label={t.endDate} />
      </MoreFields>
    </>
  );
}

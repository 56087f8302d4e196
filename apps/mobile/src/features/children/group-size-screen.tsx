import { sortedBy } from '@childminder/core/lists';
import { GROUP_LIMITS, OWN_CHILDREN_COUNT_UNTIL_AGE, ownChildForm } from '@childminder/core/schedules';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useRecords, useStore } from '@/data';
import { newId } from '@/platform/ids';
import {
  AddRow,
  DateField,
  Form,
  IconButton,
  Row,
  reportWrite,
  type SaveOutcome,
  Screen,
  Section,
  Sheet,
  SubmitButton,
  useFormat,
  useText,
} from '@/ui';
import { childrenText } from './text';

function OwnChildSheet({ onClose }: { readonly onClose: () => void }): ReactNode {
  const t = useText(childrenText);
  const store = useStore();
  const save = async ({ birthDate }: { birthDate: string }): Promise<SaveOutcome> => {
    const written = await store.write({ save: [{ id: newId(), kind: 'ownChild', birthDate }] });
    if (written.ok) onClose();
    return written;
  };
  return (
    <Sheet title={t.group.addOwn} onClose={onClose}>
      <Form initialValues={{ birthDate: '' }} schema={ownChildForm} onSave={save}>
        <DateField name="birthDate" label={t.form.birthDate} />
        <SubmitButton />
      </Form>
    </Sheet>
  );
}

export function GroupSizeScreen(): ReactNode {
  const t = useText(childrenText).group;
  const format = useFormat();
  const store = useStore();
  const ownChildren = sortedBy(useRecords('ownChild'), ({ birthDate }) => birthDate);
  const [adding, setAdding] = useState(false);
  const remove = async (id: string): Promise<boolean> =>
    reportWrite(await store.write({ remove: [id] }), t.removed);

  return (
    <Screen title={t.title}>
      <Section title={t.limits} note={t.limitsNote}>
        {GROUP_LIMITS.map(({ underAge, most }) => (
          <Row key={underAge} title={t.underAge(underAge)} value={String(most)} />
        ))}
      </Section>
      <Section title={t.own} note={t.ownNote(OWN_CHILDREN_COUNT_UNTIL_AGE)}>
        {ownChildren.map(({ id, birthDate }) => (
          <Row
            key={id}
            title={t.bornOn(format.day(birthDate))}
            action={
              <IconButton icon={X} label={t.removeOwn(format.day(birthDate))} onPress={() => remove(id)} />
            }
          />
        ))}
        <AddRow label={t.addOwn} onPress={() => setAdding(true)} />
      </Section>
      {adding && <OwnChildSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}

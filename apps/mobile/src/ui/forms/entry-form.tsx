import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type FormikValues, useFormikContext } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useState } from 'react';
import { page } from '@/platform/page';
import { IconButton } from '../button';
import { confirm } from '../confirm';
import { useGo } from '../navigation';
import { Screen } from '../screen';
import { uiText } from '../text';
import { hideToast } from '../toast';
import { useText } from '../use-text';
import { Form, type FormProps, type SaveOutcome, SubmitButton } from './form';

interface EntryFormProps<Values extends FormikValues, Parsed> extends FormProps<Values, Parsed> {
  readonly title: string;
  readonly submitLabel?: string;
  /** Shows the delete button. Resolves to whether the record is gone, as `reportWrite` does. */
  readonly onDelete?: () => Promise<boolean>;
  /** Where to go after saving or deleting; back by default. */
  readonly onDone?: () => void;
}

function LeaveGuard({ done, onDone }: { readonly done: boolean; readonly onDone: () => void }): null {
  const t = useText(uiText);
  const navigation = useNavigation();
  const { dirty } = useFormikContext();
  const unsaved = dirty && !done;

  useEffect(() => (unsaved ? page.guardUnload() : undefined), [unsaved]);
  usePreventRemove(unsaved, async ({ data }) => {
    const leave = await confirm({
      title: t.leaveTitle,
      text: t.leaveText,
      confirmLabel: t.leave,
      cancelLabel: t.stay,
      destructive: true,
    });
    if (leave) navigation.dispatch(data.action);
  });

  // Leaving waits for the render in which the guard above is off.
  // biome-ignore lint/correctness/useExhaustiveDependencies: it must leave once, whatever onDone's identity
  useEffect(() => {
    if (done) onDone();
  }, [done]);
  return null;
}

/** A whole screen that adds or edits something. It asks before she leaves with unsaved changes. */
export function EntryForm<Values extends FormikValues, Parsed>({
  title,
  submitLabel,
  onDelete,
  onDone,
  onSave,
  children,
  ...form
}: EntryFormProps<Values, Parsed>): ReactNode {
  const t = useText(uiText);
  const go = useGo();
  const [done, setDone] = useState(false);
  useEffect(hideToast, []);

  const save = async (parsed: Parsed): Promise<SaveOutcome> => {
    // A second tap can land while the screen slides away.
    if (done) return { ok: true, value: undefined };
    const outcome = await onSave(parsed);
    setDone(outcome.ok);
    return outcome;
  };

  return (
    <Form {...form} onSave={save}>
      <LeaveGuard done={done} onDone={onDone ?? go.back} />
      <Screen
        title={title}
        actions={
          onDelete && (
            <IconButton
              icon={Trash}
              color="danger"
              label={t.remove}
              onPress={async () => setDone(await onDelete())}
            />
          )
        }
        footer={<SubmitButton label={submitLabel} />}
      >
        {children}
      </Screen>
    </Form>
  );
}

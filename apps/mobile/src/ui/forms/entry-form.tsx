import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { type FormikValues, useFormikContext } from 'formik';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, use, useEffect, useRef } from 'react';
import { page } from '@/platform/page';
import { IconButton } from '../button';
import { confirm } from '../confirm';
import { useGo } from '../navigation';
import { Screen, ScreenPlace } from '../screen';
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

function LeaveGuard({ isDone }: { readonly isDone: () => boolean }): null {
  const t = useText(uiText);
  const navigation = useNavigation();
  const { dirty } = useFormikContext();

  useEffect(() => (dirty ? page.guardUnload() : undefined), [dirty]);
  usePreventRemove(dirty, async ({ data }) => {
    const leave =
      isDone() ||
      (await confirm({
        title: t.leaveTitle,
        text: t.leaveText,
        confirmLabel: t.leave,
        cancelLabel: t.stay,
        destructive: true,
      }));
    if (leave) navigation.dispatch(data.action);
  });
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
  const navigation = useNavigation();
  const { withoutRedraw } = use(ScreenPlace);
  const done = useRef(false);
  useEffect(hideToast, []);

  const leave = (): void => {
    // She may have gone elsewhere during a slow write.
    if (!navigation.isFocused()) return;
    done.current = true;
    (onDone ?? go.back)();
  };

  const save = async (parsed: Parsed): Promise<SaveOutcome> => {
    // A second tap can land while the screen slides away.
    if (done.current) return { ok: true, value: undefined };
    const outcome = await onSave(parsed);
    if (outcome.ok) leave();
    return outcome;
  };

  return (
    <Form {...form} onSave={(parsed) => withoutRedraw?.(() => save(parsed)) ?? save(parsed)}>
      <LeaveGuard isDone={() => done.current} />
      <Screen
        title={title}
        actions={
          onDelete && (
            <IconButton
              icon={Trash}
              color="danger"
              label={t.remove}
              onPress={async () => (await onDelete()) && leave()}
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

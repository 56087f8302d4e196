import {
  archiveChild,
  type ChildForm,
  canDeleteChild,
  childForm,
  editedChild,
  newChild,
  rateCentsOn,
} from '@childminder/core/children';
import { formatTypedDay } from '@childminder/core/dates';
import type { Child } from '@childminder/core/records';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useProfile, useRecords, useStore } from '@/data';
import { newId } from '@/platform/ids';
import {
  Button,
  confirm,
  EntryForm,
  Notice,
  Row,
  reportWrite,
  type SaveOutcome,
  type ScreenProps,
  Section,
  showToast,
  useFormat,
  useGo,
  useText,
  useToday,
} from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { reportSave } from '@/ui/report-save';
import { ChildFields, type ChildValues } from './child-fields';
import { scheduleSummary } from './schedule-summary';
import { childrenText } from './text';
import { loadHistory, useChildEditing } from './use-child-editing';

function useChildValues(child: Child | undefined): ChildValues {
  const format = useFormat();
  const today = useToday();
  const { defaultRateCents } = useProfile();
  const bureaus = new Set(useRecords('child').flatMap(({ bureau, archived }) => (archived ? [] : [bureau])));
  const usualBureau = bureaus.size === 1 ? [...bureaus][0] : undefined;
  return {
    name: child?.name ?? '',
    birthDate: formatTypedDay(child?.birthDate),
    rateCents: format.typedCents(child ? rateCentsOn(child, today) : defaultRateCents),
    rateFrom: formatTypedDay(today),
    rateChanges: child?.rateChanges,
    parentName: child?.parentName ?? '',
    bureau: (child ? child.bureau : usualBureau) ?? '',
    placementNo: child?.placementNo ?? '',
    startDate: formatTypedDay(child?.startDate ?? today),
    endDate: formatTypedDay(child?.endDate),
  };
}

function TermsLinks({ child }: { readonly child: Child }): ReactNode {
  const t = useText(childrenText);
  const { language } = useFormat();
  const go = useGo();
  const basis = child.contracts?.at(-1)?.fixedMonthlyMinutes ? t.contract.fixed : t.contract.actual;
  return (
    <Section>
      <Row
        icon={CalendarClock}
        title={t.schedule.title}
        subtitle={scheduleSummary(child, language)}
        onPress={() => go.to('ChildSchedule', { id: child.id })}
      />
      <Row
        icon={FileText}
        title={t.contract.title}
        subtitle={basis}
        onPress={() => go.to('ChildContract', { id: child.id })}
      />
    </Section>
  );
}

interface Archiving {
  archive(child: Child): Promise<boolean>;
  restore(child: Child): Promise<boolean>;
  /** Offers to archive a child that has hours. */
  remove(child: Child): Promise<boolean>;
}

function useArchiving(): Archiving {
  const t = useText(childrenText).form;
  const store = useStore();
  const today = useToday();
  const archive = async (child: Child): Promise<boolean> =>
    reportWrite(await store.write({ save: [archiveChild(child, today)] }), t.archivedDone(child.name));

  return {
    archive,
    restore: async (child) =>
      reportWrite(await store.write({ save: [{ ...child, archived: false }] }), t.restored(child.name)),
    remove: async (child) => {
      if (canDeleteChild(child, await loadHistory(store))) {
        return reportWrite(await store.write({ remove: [child.id] }), t.removed(child.name));
      }
      const title = t.hasHours(child.name);
      if (child.archived) showToast(title);
      return (
        !child.archived &&
        (await confirm({ title, text: t.archiveText, confirmLabel: t.archive })) &&
        archive(child)
      );
    },
  };
}

export function ChildFormScreen({ route }: ScreenProps<'ChildForm'>): ReactNode {
  const { form: t, add } = useText(childrenText);
  const go = useGo();
  const store = useStore();
  const today = useToday();
  const { child, latest, write, saveTerms } = useChildEditing(route.params?.id);
  const { archive, restore, remove } = useArchiving();
  const initialValues = useChildValues(child);
  if (route.params?.id && !child) return <GoneScreen title={add} />;

  const create = async (form: ChildForm): Promise<SaveOutcome> => {
    const id = newId();
    const written = await write({ save: [newChild(id, form)] });
    if (written.ok)
      showToast(t.saved(form.name), { label: t.fillSchedule, onPress: () => go.to('ChildSchedule', { id }) });
    return written;
  };
  const update = async (before: Child, form: ChildForm): Promise<SaveOutcome> => {
    return reportSave(
      await saveTerms(editedChild(before, form, { today, entries: await store.recordsOfKind('hourEntry') })),
      t.saved(form.name),
    );
  };

  return (
    <EntryForm
      title={child?.name ?? add}
      initialValues={initialValues}
      schema={childForm}
      onSave={(form) => (child ? update(child, form) : create(form))}
      onDelete={latest && (() => remove(latest))}
    >
      {latest?.archived && (
        <Notice text={t.isArchived} action={{ label: t.restore, onPress: () => restore(latest) }} />
      )}
      {latest && <TermsLinks child={latest} />}
      <ChildFields child={child} />
      {latest && !latest.archived && (
        <Button look="plain" label={t.archive} onPress={async () => (await archive(latest)) && go.back()} />
      )}
    </EntryForm>
  );
}

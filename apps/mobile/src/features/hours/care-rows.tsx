import { hasFixedHours } from '@childminder/core/children';
import { formatTimeSpan } from '@childminder/core/hours';
import type { HourEntry } from '@childminder/core/records';
import type { PlannedCare } from '@childminder/core/schedules';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useRecords } from '@/data';
import { Badge, Icon, Row, useFormat, useText } from '@/ui';
import type { HourFormParams } from './routes';
import { hoursText } from './text';
import { useCareWords } from './use-care-words';

export function formParamsOf({ id, childId, date, start, end, absence }: PlannedCare): HourFormParams {
  return { plannedId: id, childId, date, start, end, ...(absence && { absence }) };
}

interface EntryRowProps {
  readonly entry: HourEntry;
  readonly locked: boolean;
  readonly onPress?: () => void;
}

export function EntryRow({ entry, locked, onPress }: EntryRowProps): ReactNode {
  const t = useText(hoursText);
  const format = useFormat();
  const words = useCareWords();
  const child = useRecords('child').find(({ id }) => id === entry.childId);
  const inFixedHours = entry.amountCents === 0 && child && hasFixedHours(child, entry.date);
  const detail = entry.absence ? t.attendance[entry.absence] : words.length(entry.minutes);
  const lines = [`${formatTimeSpan(entry)} · ${detail}`, entry.note, locked && t.locked];

  return (
    <Row
      title={words.nameOf(entry.childId)}
      subtitle={lines.filter(Boolean).join('\n')}
      value={inFixedHours ? t.fixedHours : format.cents(entry.amountCents)}
      trailing={locked ? <Icon shape={Lock} color="quiet" size={18} /> : undefined}
      onPress={onPress}
    />
  );
}

export function PlannedRow({
  care,
  onPress,
}: {
  readonly care: PlannedCare;
  readonly onPress: () => void;
}): ReactNode {
  const t = useText(hoursText);
  return (
    <Row
      title={useCareWords().nameOf(care.childId)}
      subtitle={formatTimeSpan(care) + (care.absence ? ` · ${t.attendance[care.absence]}` : '')}
      badge={<Badge text={t.planned} />}
      onPress={onPress}
    />
  );
}

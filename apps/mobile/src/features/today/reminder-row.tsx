import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useDeviceValue } from '@/data';
import { reminders } from '@/platform/reminders';
import { useGo, useText } from '@/ui';
import { MenuRow } from '@/ui/menu';
import { reminderTime } from './reminder-schedule';
import { todayText } from './text';

export function ReminderRow(): ReactNode {
  const t = useText(todayText).reminder;
  const go = useGo();
  const time = useDeviceValue(reminderTime);
  return (
    reminders.isSupported && (
      <MenuRow
        icon={Bell}
        title={t.title}
        value={time ? t.at(time) : t.off}
        onPress={() => go.to('Reminder')}
      />
    )
  );
}

import Baby from 'lucide-react-native/icons/baby';
import Euro from 'lucide-react-native/icons/euro';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { HoursCriterionRow } from '@/features/hours-criterion/hours-criterion-row';
import { ReminderRow } from '@/features/today/reminder-row';
import { useGo, useText } from '@/ui';
import { Menu, MenuRow } from '@/ui/menu';
import { hoursText } from './text';

export function HoursMenu(): ReactNode {
  const t = useText(hoursText);
  const go = useGo();
  return (
    <Menu label={t.more}>
      <MenuRow icon={Euro} title={t.income.title} onPress={() => go.to('IncomeFromHours')} />
      <MenuRow icon={FileText} title={t.statements} onPress={() => go.to('Statements')} />
      <MenuRow icon={Baby} title={t.children} onPress={() => go.to('Children')} />
      <HoursCriterionRow />
      <ReminderRow />
    </Menu>
  );
}

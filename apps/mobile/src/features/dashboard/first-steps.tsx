import Baby from 'lucide-react-native/icons/baby';
import Clock from 'lucide-react-native/icons/clock';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import type { ReactNode } from 'react';
import { Row, Section, useGo, useText } from '@/ui';
import { dashboardText } from './text';

/** What a new account shows before its zeros. */
export function FirstSteps(): ReactNode {
  const t = useText(dashboardText).firstSteps;
  const go = useGo();
  return (
    <Section title={t.title}>
      <Row strong icon={Baby} title={t.child} subtitle={t.childHint} onPress={() => go.to('ChildForm')} />
      <Row icon={Clock} iconColor="outline" title={t.hours} subtitle={t.hoursHint} />
      <Row icon={PiggyBank} iconColor="outline" title={t.reserve} subtitle={t.reserveHint} />
    </Section>
  );
}

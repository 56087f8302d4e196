import Timer from 'lucide-react-native/icons/timer';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useGo, useText } from '@/ui';
import { MenuRow } from '@/ui/menu';
import { criterionText } from './text';
import { useHoursCriterion } from './use-hours-criterion';

/** With `onlyIfWrong` it shows only while her switch and her hours disagree. */
export function HoursCriterionRow({ onlyIfWrong = false }: { readonly onlyIfWrong?: boolean }): ReactNode {
  const t = useText(criterionText);
  const go = useGo();
  const { progress, summary, disagreement } = useHoursCriterion();
  if (onlyIfWrong && !disagreement) return null;

  return (
    <MenuRow
      icon={disagreement ? TriangleAlert : Timer}
      iconColor={disagreement && 'warning'}
      title={t.title}
      subtitle={`${summary}, ${disagreement ? t.differs : t.outlook[progress.outlook]}`}
      onPress={() => go.to('HoursCriterion')}
    />
  );
}

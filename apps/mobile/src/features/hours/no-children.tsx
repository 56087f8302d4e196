import Baby from 'lucide-react-native/icons/baby';
import type { ReactNode } from 'react';
import { AddButton, EmptyState, Screen, useGo, useText } from '@/ui';
import { hoursText } from './text';

export function NoChildrenScreen({ title }: { readonly title: string }): ReactNode {
  const t = useText(hoursText);
  const go = useGo();
  return (
    <Screen title={title} footer={<AddButton label={t.addChild} onPress={() => go.to('ChildForm')} />}>
      <EmptyState icon={Baby} title={t.noChildren} text={t.noChildrenText} />
    </Screen>
  );
}

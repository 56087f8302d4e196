import Baby from 'lucide-react-native/icons/baby';
import type { ReactNode } from 'react';
import { EmptyState, Screen, useText } from '@/ui';
import { childrenText } from './text';

export function ChildGoneScreen({ title }: { readonly title: string }): ReactNode {
  return (
    <Screen title={title}>
      <EmptyState icon={Baby} title={useText(childrenText).gone} />
    </Screen>
  );
}

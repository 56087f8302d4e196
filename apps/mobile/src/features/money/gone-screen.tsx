import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { EmptyState, Screen, useText } from '@/ui';
import { bookingText } from './text';

/** For an address that still points to a deleted record. */
export function GoneScreen({ title }: { readonly title: string }): ReactNode {
  return (
    <Screen title={title}>
      <EmptyState icon={Trash} title={useText(bookingText).gone} />
    </Screen>
  );
}

import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { EmptyState } from './empty-state';
import { Screen } from './screen';
import { uiText } from './text';
import { useText } from './use-text';

/** For an address that still points to a deleted record. */
export function GoneScreen({ title }: { readonly title: string }): ReactNode {
  return (
    <Screen title={title}>
      <EmptyState icon={Trash} title={useText(uiText).gone} />
    </Screen>
  );
}

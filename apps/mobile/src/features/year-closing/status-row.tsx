import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { Row, type RowProps } from '@/ui';

export function StatusRow({ isFine, ...row }: RowProps & { readonly isFine: boolean }): ReactNode {
  return <Row {...row} icon={isFine ? CircleCheck : CircleAlert} iconColor={isFine ? 'accent' : 'warning'} />;
}

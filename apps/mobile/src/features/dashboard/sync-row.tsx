import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useSyncStatus } from '@/data';
import { Row, useText } from '@/ui';
import { dashboardText } from './text';

export function SyncRow(): ReactNode {
  const t = useText(dashboardText);
  return useSyncStatus() === 'saved' ? (
    <Row icon={CloudCheck} title={t.saved} />
  ) : (
    <Row icon={CloudUpload} title={t.unsent} />
  );
}

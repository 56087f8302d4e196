import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { SyncStatus } from '@/data';
import type { IconShape } from '@/ui';

export const STATUS_ICONS: Readonly<Record<SyncStatus, IconShape>> = {
  saved: CloudCheck,
  waiting: CloudUpload,
  attention: CloudAlert,
};

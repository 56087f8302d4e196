import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { FeatureRoutes } from '@/ui';
import { ReceiptCaptureScreen } from './capture-screen';
import { ReceiptScreen } from './receipt-screen';
import { ReceiptsScreen } from './receipts-screen';

declare module '@/ui/navigation' {
  interface Routes {
    Receipts: undefined;
    ReceiptCapture: { start?: 'camera' } | undefined;
    Receipt: { id: string };
  }
}

export const receiptsRoutes: FeatureRoutes = {
  Receipts: {
    path: 'receipts',
    screen: () => ReceiptsScreen,
    menu: { section: 'records', icon: ReceiptText, label: { nl: 'Bonnen', en: 'Receipts' } },
  },
  ReceiptCapture: { path: 'receipts/new', screen: () => ReceiptCaptureScreen },
  Receipt: { path: 'receipts/view', screen: () => ReceiptScreen },
};

import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactNode } from 'react';
import { EmptyState, Screen, type ScreenProps, useGo, useIsWide, useText } from '@/ui';
import { receiptsText } from './text';
import { useCapture } from './use-capture';

export function ReceiptCaptureScreen({ route }: ScreenProps<'ReceiptCapture'>): ReactNode {
  const t = useText(receiptsText);
  const go = useGo();
  const navigation = useNavigation();
  // A laptop's camera faces her, not the receipt.
  const startWithCamera = !useIsWide() && route.params?.start === 'camera';
  const { status, buttons } = useCapture(
    ({ id }) => navigation.isFocused() && go.replace('Receipt', { id }),
    startWithCamera,
  );

  return (
    <Screen title={t.add} footer={buttons}>
      {status}
      <EmptyState icon={ReceiptText} title={t.capture.heading} text={t.capture.note} />
    </Screen>
  );
}

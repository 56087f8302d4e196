import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Screen, useGo, useText } from '@/ui';
import { CaptureOptions } from './capture-options';
import { receiptsText } from './text';

export function ReceiptCaptureScreen(): ReactNode {
  const t = useText(receiptsText);
  const go = useGo();
  const navigation = useNavigation();

  return (
    <Screen title={t.add}>
      <CaptureOptions
        note={t.capture.note}
        onAdded={({ id }) => navigation.isFocused() && go.replace('Receipt', { id })}
      />
    </Screen>
  );
}

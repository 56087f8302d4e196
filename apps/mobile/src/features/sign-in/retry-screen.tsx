import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Button, EmptyState, Screen, useText } from '@/ui';
import { signInText } from './text';

export function RetryScreen({
  onRetry,
  children,
}: {
  readonly onRetry: () => unknown;
  readonly children?: ReactNode;
}): ReactNode {
  const t = useText(signInText);
  return (
    <Screen title={t.noConnection} footer={<Button label={t.tryAgain} onPress={onRetry} />}>
      <EmptyState icon={CloudOff} title={t.unreachable} text={t.checkInternet} />
      {children}
    </Screen>
  );
}

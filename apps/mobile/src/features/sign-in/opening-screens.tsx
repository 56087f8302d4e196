import CloudDownload from 'lucide-react-native/icons/cloud-download';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { type Failure, useSession } from '@/data';
import { Button, EmptyState, Screen, Section, useColors, useText } from '@/ui';
import { RetryScreen } from './retry-screen';
import { SignOutRow } from './sign-out-row';
import { signInText } from './text';

/** `reason` is a code of ours, or the server's own explanation. */
export function CannotOpenScreen({
  reason,
  children,
}: {
  readonly reason: Failure;
  readonly children?: ReactNode;
}): ReactNode {
  const t = useText(signInText);
  const { retry } = useSession();
  const known: Record<string, string> = { 'data-too-new': t.tooNew, 'storage-full': t.storageFull };
  return (
    <Screen title="Childminder Admin" footer={<Button label={t.tryAgain} onPress={retry} />}>
      <EmptyState
        icon={HardDrive}
        title={t.cannotOpen}
        text={reason.detail ?? known[reason.code] ?? t.storageFailed}
      />
      {children}
    </Screen>
  );
}

export function FirstSyncScreen({ failure }: { readonly failure?: Failure }): ReactNode {
  const t = useText(signInText);
  const colors = useColors();
  const { retry } = useSession();
  const wayOut = (
    <Section>
      <SignOutRow />
    </Section>
  );

  if (failure?.code === 'unreachable') return <RetryScreen onRetry={retry}>{wayOut}</RetryScreen>;
  if (failure) return <CannotOpenScreen reason={failure}>{wayOut}</CannotOpenScreen>;
  return (
    <Screen title="Childminder Admin">
      <EmptyState icon={CloudDownload} title={t.fetching} text={t.fetchingHint} />
      <ActivityIndicator aria-label={t.fetching} color={colors.accent} />
    </Screen>
  );
}

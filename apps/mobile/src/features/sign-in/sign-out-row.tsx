import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactNode } from 'react';
import { useSession } from '@/data';
import { confirm, Row, useText } from '@/ui';
import { signInText } from './text';

export function SignOutRow(): ReactNode {
  const t = useText(signInText);
  const { state, countUnsent, signOut } = useSession();
  const askAndSignOut = async (): Promise<void> => {
    const unsent = await countUnsent();
    const text = unsent > 0 ? t.unsent(unsent) : t.allSent;
    if (await confirm({ title: t.signOutTitle, text, confirmLabel: t.signOut, destructive: unsent > 0 }))
      await signOut();
  };

  return (
    <Row
      icon={LogOut}
      title={t.signOut}
      subtitle={'email' in state ? state.email : undefined}
      onPress={askAndSignOut}
    />
  );
}

import { type ReactNode, useState } from 'react';
import { ownerCheck } from '@/platform/owner-check';
import { Section, SwitchRow, showToast, useText } from '@/ui';
import { isLockEnabled, setLockEnabled } from './lock-preference';
import { accountText } from './text';

export function LockSetting(): ReactNode {
  const t = useText(accountText).lock;
  const [enabled, setEnabled] = useState(isLockEnabled);

  // Asking before switching on proves that she can get in again.
  const change = async (wanted: boolean): Promise<void> => {
    const outcome = await ownerCheck.ask(t);
    if (outcome === 'refused') return;
    if (wanted && outcome === 'no-screen-lock') return showToast(t.needsScreenLock);
    setLockEnabled(wanted);
    setEnabled(wanted);
  };

  return (
    <Section note={t.hint}>
      <SwitchRow title={t.setting} checked={enabled} onChange={change} />
    </Section>
  );
}

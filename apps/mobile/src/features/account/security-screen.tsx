import type { ReactNode } from 'react';
import { ownerCheck } from '@/platform/owner-check';
import { Screen, useText } from '@/ui';
import { DeviceList } from './device-list';
import { LockSetting } from './lock-setting';
import { accountText } from './text';

export function SecurityScreen(): ReactNode {
  return (
    <Screen title={useText(accountText).security}>
      {ownerCheck.isSupported && <LockSetting />}
      <DeviceList />
    </Screen>
  );
}

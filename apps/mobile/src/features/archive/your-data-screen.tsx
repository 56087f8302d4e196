import type { ReactNode } from 'react';
import { Screen, useText } from '@/ui';
import { FullDownload } from './full-download';
import { LoadDownload } from './load-download';
import { archiveText } from './text';

export function YourDataScreen(): ReactNode {
  return (
    <Screen title={useText(archiveText).title}>
      <FullDownload />
      <LoadDownload />
    </Screen>
  );
}

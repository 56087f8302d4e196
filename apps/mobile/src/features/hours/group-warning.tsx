import type { GroupExcess } from '@childminder/core/schedules';
import type { ReactNode } from 'react';
import { Notice, useText } from '@/ui';
import { hoursText } from './text';

export function GroupWarning({ excess }: { readonly excess: GroupExcess | undefined }): ReactNode {
  const t = useText(hoursText);
  return (
    excess && (
      <Notice
        tone="warning"
        text={t.groupTooLarge(excess.from, excess.count, excess.underAge, excess.most)}
      />
    )
  );
}

import { formatMoment } from '@childminder/core/chat';
import type { ReactNode } from 'react';
import { usePreferences } from './session';

export function Moment({ at }: { readonly at: string }): ReactNode {
  return <time dateTime={at}>{formatMoment(at, Date.now(), usePreferences().language)}</time>;
}

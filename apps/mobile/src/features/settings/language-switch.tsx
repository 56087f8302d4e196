import type { ReactNode } from 'react';
import { chooseLanguage } from '@/platform/language';
import { Segmented, useLanguage } from '@/ui';

// Each in its own language, so that she can find hers from the other.
const OPTIONS = [
  { value: 'nl', label: 'Nederlands' },
  { value: 'en', label: 'English' },
] as const;

export function LanguageSwitch(): ReactNode {
  return (
    <Segmented label="Taal / Language" options={OPTIONS} value={useLanguage()} onChange={chooseLanguage} />
  );
}

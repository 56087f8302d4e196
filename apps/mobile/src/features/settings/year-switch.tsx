import type { ReactNode } from 'react';
import { useProfile, useStore } from '@/data';
import { reportWrite, Select, useText } from '@/ui';
import { settingsText } from './text';
import { useYearOptions } from './use-year-options';

export function useViewYear(): (year: number) => Promise<void> {
  const store = useStore();
  const profile = useProfile();
  return async (taxYear) => {
    // Loaded first, so that no screen goes blank in between.
    await Promise.all([store.books(taxYear), store.books(taxYear - 1)]);
    reportWrite(await store.write({ save: [{ ...profile, taxYear }] }));
  };
}

/** For a screen's `actions`. Changes the year that every screen shows. */
export function YearSwitch(): ReactNode {
  const t = useText(settingsText);
  const { taxYear } = useProfile();
  return (
    <Select
      compact
      label={t.year}
      options={useYearOptions(taxYear)}
      value={taxYear}
      onChange={useViewYear()}
    />
  );
}

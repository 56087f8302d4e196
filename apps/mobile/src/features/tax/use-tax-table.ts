import type { Day } from '@childminder/core/dates';
import { type TaxTable, tableFor } from '@childminder/core/tax';
import { useEffect } from 'react';
import { type Store, useApi, useDeviceValue, useStore } from '@/data';
import { useToday } from '@/ui/use-today';
import { fetchedTables, refreshTable } from './fetched-tables';

/** Many screens ask for a table; the server hears it once a day for each year, and once after each start. */
const refreshedOn = new WeakMap<Store, Map<number, Day>>();

/** The year's table at once, also offline. Its `year` differs when the latest one is assumed. */
export function useTaxTable(year: number): TaxTable {
  const api = useApi();
  const store = useStore();
  const today = useToday();

  useEffect(() => {
    const days = refreshedOn.get(store) ?? new Map<number, Day>();
    if (days.get(year) === today) return;
    refreshedOn.set(store, days.set(year, today));
    void refreshTable(year, { api, store }).then((settled) => settled || days.delete(year));
  }, [api, store, today, year]);

  return tableFor(year, useDeviceValue(fetchedTables));
}

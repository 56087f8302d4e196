import { mileageRateFor, situationFor, tableFor } from '@childminder/core/tax';
import { useDeviceValue, useRecords } from '@/data';
import { fetchedTables } from '@/features/tax/fetched-tables';

/** The rate in cents for any year, since she may date a trip in another year than the one in view. */
export function useMileageRate(): (year: number) => number {
  const situation = useRecords('situation');
  const tables = useDeviceValue(fetchedTables);
  return (year) => mileageRateFor(situationFor({ situation }, year), tableFor(year, tables));
}

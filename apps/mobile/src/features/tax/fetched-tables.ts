import { type TaxTable, taxTableSchema } from '@childminder/core/tax';
import { dequal } from 'dequal';
import type { JobContext } from '@/data';
import { answerTo } from '@/data/connection';
import { deviceValue } from '@/data/device-values';
import { pause } from '@/platform/pause';

export const fetchedTables = deviceValue<readonly TaxTable[]>('tax-tables', []);

/** Keeps the server's table for a year on the device. False when it is worth asking again soon. */
export async function refreshTable(
  year: number,
  { api, store }: Pick<JobContext, 'api' | 'store'>,
): Promise<boolean> {
  await pause();
  const answer = await answerTo(api.GET('/tax-params/{year}', { params: { path: { year } } }));
  if (!answer.ok) return answer.problem.code === 'no-tax-table';

  // A table that this version cannot read leaves the one that it has in use.
  const table = taxTableSchema.safeParse(answer.value).data;
  const kept = store.device.get(fetchedTables);
  if (table?.year !== year || kept.some((other) => dequal(other, table))) return true;
  return (await store.device.set(fetchedTables, [...kept.filter((other) => other.year !== year), table])).ok;
}

import { sortedBy } from '../lists';
import type { ExportJob } from '../records';

/** The year's jobs, newest first. */
export function exportHistory(jobs: readonly ExportJob[], year: number): ExportJob[] {
  const ofYear = jobs.filter((job) => job.year === year);
  return sortedBy(ofYear, ({ createdAt, id }) => `${createdAt} ${id}`).reverse();
}

import type { Books } from '@childminder/core/records';
import {
  fullYearProfitCents,
  type ReportInput,
  wantsLastYear,
  type YearReport,
  yearReport,
} from '@childminder/core/year-report';
import { useBooks } from '@/data';
import { useToday } from '@/ui/use-today';
import { useTaxTable } from './use-tax-table';

const reports = new WeakMap<Books, Map<string, YearReport>>();

/** Books keep their identity until they change, so every screen shares one report for each change. */
function sharedReport(input: ReportInput): YearReport {
  const { books, year, table, today, lastYearProfitCents } = input;
  const key = `${year} ${today} ${lastYearProfitCents}`;
  const made = reports.get(books) ?? new Map<string, YearReport>();
  const known = made.get(key);
  if (known?.table === table) return known;
  const report = yearReport(input);
  reports.set(books, made.set(key, report));
  return report;
}

function useReportInput(year: number): ReportInput {
  return { books: useBooks(year), year, table: useTaxTable(year), today: useToday() };
}

/** Suspends while the year loads, and in its first month also for the year before. */
export function useYearReport(year: number): YearReport {
  const input = useReportInput(year);
  const report = sharedReport(input);
  const lastYear = sharedReport(useReportInput(wantsLastYear(report) ? year - 1 : year));
  if (lastYear.year === year) return report;
  return sharedReport({ ...input, lastYearProfitCents: fullYearProfitCents(lastYear) });
}

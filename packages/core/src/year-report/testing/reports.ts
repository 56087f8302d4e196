import { type AnyRecord, booksOf, type Situation, situationId } from '../../records';
import { tableFor } from '../../tax';
import { SAFE_CIRCUMSTANCES } from '../../tax/situation';
import { type ReportInput, type YearReport, yearReport } from '../year-report';

export function aSituation(year: number, fields: Partial<Situation> = {}): Situation {
  return { ...SAFE_CIRCUMSTANCES, id: situationId(year), kind: 'situation', year, ...fields };
}

export const FULL_TIME = { status: 'entrepreneur', meetsHoursCriterion: true } as const;

/** Of 2026, seen from the January after, unless told otherwise. */
export function reportOf(records: readonly AnyRecord[], input: Partial<ReportInput> = {}): YearReport {
  const { year = 2026 } = input;
  return yearReport({
    books: booksOf(records),
    year,
    table: tableFor(year),
    today: `${year + 1}-01-06`,
    ...input,
  });
}

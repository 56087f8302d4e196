import { type Day, dayOf, monthRange } from '../dates';

export interface TaxDeadline {
  readonly date: Day;
  readonly code: 'annual-statement' | 'filing-opens' | 'filing-due' | 'extension-ends';
  /** The year that the return is about. */
  readonly taxYear: number;
}

/** The dates in `year`, all of which concern the return for the year before. */
export function taxDeadlines(year: number): TaxDeadline[] {
  const taxYear = year - 1;
  return [
    { code: 'annual-statement', date: monthRange(`${year}-02`).to, taxYear },
    { code: 'filing-opens', date: dayOf(year, 3, 1), taxYear },
    // The rule says "before 1 May" and "before 1 September", so these are the last days that are in time.
    { code: 'filing-due', date: dayOf(year, 4, 30), taxYear },
    { code: 'extension-ends', date: dayOf(year, 8, 31), taxYear },
  ];
}

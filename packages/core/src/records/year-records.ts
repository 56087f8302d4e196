import { derivedId } from './derived-id';
import type { AcceptedFinding, YearClosing } from './kinds/tax';

// What there is one of in a year has a fixed id, so that two devices make the same record.

export const situationId = (year: number): string => `situation-${year}`;
export const expectedProfitId = (year: number): string => `expected-profit-${year}`;
export const yearClosingId = (year: number): string => `closed-${year}`;

export function acceptFinding(year: number, key: string): AcceptedFinding {
  return { id: derivedId('acceptedFinding', year, key), kind: 'acceptedFinding', year, key };
}

export function isYearClosed(closings: readonly YearClosing[], year: number): boolean {
  return closings.some((closing) => closing.year === year);
}

import type { Day } from '../dates';
import type { Child, Contract } from '../records';

interface Period {
  readonly from: Day;
}

/** What holds until she says otherwise: she is paid for the hours that the child was there. */
const ACTUAL_HOURS_ONLY: Omit<Contract, 'from'> = {
  paysSickDays: false,
  paysDaysOff: false,
  paysOwnHolidays: false,
};

export function inForceOn<Item extends Period>(
  periods: readonly Item[] | undefined,
  day: Day,
): Item | undefined {
  return periods?.findLast(({ from }) => from <= day);
}

/** The new period holds from its first day on, so it replaces those that start then or later. */
export function withPeriod<Item extends Period>(periods: readonly Item[] | undefined, period: Item): Item[] {
  return [...(periods ?? []).filter(({ from }) => from < period.from), period];
}

/** From when an edit holds unless she says otherwise: today, or the start of a period that is yet to begin. */
export function proposedStart(periods: readonly Period[] | undefined, today: Day): Day {
  return periods?.findLast(({ from }) => from > today)?.from ?? today;
}

export function rateCentsOn(child: Child, day: Day): number {
  return (inForceOn(child.rateChanges, day) ?? child).rateCents;
}

export function contractOn(child: Child, day: Day): Omit<Contract, 'from'> {
  return inForceOn(child.contracts, day) ?? ACTUAL_HOURS_ONLY;
}

export function hasFixedHours(child: Child, day: Day): boolean {
  return contractOn(child, day).fixedMonthlyMinutes !== undefined;
}

export function isInCareOn(child: Child, day: Day): boolean {
  return day >= child.startDate && day <= (child.endDate ?? day);
}

/** Who pays her for this child. */
export function payerOf(child: Child): string | undefined {
  return child.bureau ?? child.parentName;
}

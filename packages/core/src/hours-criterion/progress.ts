import { scale, sumBy } from '../amounts';
import { type Day, daysBetween, yearRange } from '../dates';
import type { Situation } from '../records';
import { type WorkBooks, type WorkDay, workLog } from './work-log';

/** Per calendar year, also for someone who starts in August. */
export const CRITERION_MINUTES = 1225 * 60;

/** Less than this says too little about a year. */
const DAYS_BEFORE_A_PACE = 28;

export type Outlook = 'met' | 'on-course' | 'too-early' | 'behind' | 'missed';

export interface HoursCriterion {
  readonly log: readonly WorkDay[];
  readonly careMinutes: number;
  readonly otherMinutes: number;
  readonly totalMinutes: number;
  /** By the end of the year, at the pace since her first working day of it. */
  readonly projectedMinutes: number;
  /** What she has to work in each remaining week to get there, rounded up to whole hours. */
  readonly neededMinutesPerWeek: number;
  readonly outlook: Outlook;
}

/** Counts up to and including today: hours entered ahead are not worked yet. */
export function hoursCriterion(books: WorkBooks, year: number, today: Day): HoursCriterion {
  const { from, to: yearEnd } = yearRange(year);
  const to = today < yearEnd ? today : yearEnd;
  const log = workLog(books, { from, to });
  const careMinutes = sumBy(log, (day) => day.careMinutes);
  const otherMinutes = sumBy(log, (day) => day.otherMinutes);
  const totalMinutes = careMinutes + otherMinutes;

  const daysAtWork = log[0] ? daysBetween(log[0].date, to) + 1 : 0;
  const daysLeft = today < from ? daysBetween(from, yearEnd) + 1 : daysBetween(to, yearEnd);
  const projectedMinutes = totalMinutes + scale(totalMinutes, daysLeft, Math.max(daysAtWork, 1));
  const shortMinutes = Math.max(0, CRITERION_MINUTES - totalMinutes);
  const neededMinutesPerWeek = 60 * Math.ceil((shortMinutes * 7) / Math.max(daysLeft, 7) / 60);

  const outlook = ((): Outlook => {
    if (shortMinutes === 0) return 'met';
    if (today > yearEnd) return 'missed';
    if (daysAtWork < DAYS_BEFORE_A_PACE) return 'too-early';
    return projectedMinutes >= CRITERION_MINUTES ? 'on-course' : 'behind';
  })();
  return { log, careMinutes, otherMinutes, totalMinutes, projectedMinutes, neededMinutesPerWeek, outlook };
}

export type Disagreement = 'claimed-but-short' | 'reached-but-not-claimed';

/** How her "I meet the hours criterion" switch differs from what her hours say, if it does. */
export function disagreementWith(
  situation: Pick<Situation, 'status' | 'meetsHoursCriterion'>,
  outlook: Outlook,
): Disagreement | undefined {
  if (situation.status !== 'entrepreneur') return undefined;
  if (situation.meetsHoursCriterion)
    return outlook === 'behind' || outlook === 'missed' ? 'claimed-but-short' : undefined;
  return outlook === 'met' || outlook === 'on-course' ? 'reached-but-not-claimed' : undefined;
}

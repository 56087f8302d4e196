import { dayOf } from '@childminder/core/dates';
import { STANDING } from '../storage/record-row';

/** This one and the seven that she must keep. */
const YEARS_KEPT = 8;
const QUARTERS_BACKWARDS = [10, 7, 4, 1];

type Stretch = Partial<Record<'$eq' | '$gt' | '$gte' | '$lt', string>>;

/** Divides all living rows by their `day`: the standing ones, and then a quarter at a time. */
export function stretchesBackFrom(year: number): Stretch[] {
  const starts = Array.from({ length: YEARS_KEPT }, (_, back) =>
    QUARTERS_BACKWARDS.map((month) => dayOf(year - back, month, 1)),
  ).flat();
  return [
    { $eq: STANDING },
    ...starts.map((start, index) => ({ $gte: start, ...(index > 0 && { $lt: starts[index - 1] }) })),
    { $gt: STANDING, $lt: starts.at(-1) },
  ];
}

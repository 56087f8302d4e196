import { monthsOf } from '@childminder/core/dates';

interface Series {
  readonly label: string;
  /** January to December. */
  readonly cents: readonly number[];
}

export type SeriesPair = readonly [Series, Series];

export const MONTHS = monthsOf(2000);
export const HEIGHT = 132;
export const AXIS_WIDTH = 44;

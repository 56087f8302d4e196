import { scale } from '../amounts';

/** To the nearest euro, in cents. Estimates and the return have no use for less. */
export function roundToEuros(cents: number): number {
  return scale(cents, 1, 100) * 100;
}

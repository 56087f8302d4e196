import * as z from 'zod';
import { formatTypedNumber } from '../amounts';
import { formatTypedDay } from '../dates';
import { stored, typed } from '../fields';
import type { Language } from '../language';
import { trip } from '../records';

export const tripForm = z.object({
  date: typed.day,
  from: typed.text(stored.requiredLine),
  to: typed.text(stored.requiredLine),
  purpose: typed.text(),
  km: z
    .string()
    .transform((text) => text.replace(/km\s*$/i, ''))
    .pipe(typed.number(1, trip.shape.km)),
  returnTrip: z.boolean(),
});
export type TripFormValues = z.input<typeof tripForm>;
export type Journey = z.output<typeof tripForm>;

export function tripFormValues(journey: Partial<Journey>, language: Language): TripFormValues {
  const { date, from = '', to = '', purpose = '', km, returnTrip = false } = journey;
  const typedKm = km === undefined ? '' : formatTypedNumber(km, 1, language);
  return { date: formatTypedDay(date), from, to, purpose, km: typedKm, returnTrip };
}

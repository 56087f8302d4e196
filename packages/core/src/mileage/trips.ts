import { scale, sumBy } from '../amounts';
import { groupBy } from '../lists';
import { newestFirst } from '../money';
import type { Trip } from '../records';
import type { Journey } from './trip-form';

/** Tenths of a kilometre are whole numbers, so they add and multiply exactly. */
const tenthsOf = (km: number): number => Math.round(km * 10);

export function priceJourney(
  { km, returnTrip }: Pick<Journey, 'km' | 'returnTrip'>,
  rateCents: number,
): Pick<Trip, 'totalKm' | 'rateCents' | 'deductibleCents'> {
  const tenths = tenthsOf(km) * (returnTrip ? 2 : 1);
  return { totalKm: tenths / 10, rateCents, deductibleCents: scale(tenths, rateCents, 10) };
}

export function makeTrip(id: string, journey: Journey, rateCents: number): Trip {
  return { ...journey, id, kind: 'trip', ...priceJourney(journey, rateCents) };
}

export function mileageTotals(trips: readonly Trip[]): Pick<Trip, 'totalKm' | 'deductibleCents'> {
  return {
    totalKm: sumBy(trips, ({ totalKm }) => tenthsOf(totalKm)) / 10,
    deductibleCents: sumBy(trips, ({ deductibleCents }) => deductibleCents),
  };
}

/** The trips that were saved at another rate, as they would be at this one. */
export function repricedTrips(trips: readonly Trip[], rateCents: number): Trip[] {
  return trips
    .filter((saved) => saved.rateCents !== rateCents)
    .map((saved) => ({ ...saved, ...priceJourney(saved, rateCents) }));
}

const MAX_FAVOURITES = 3;

/** The latest of each journey that she made more than once, the most frequent first. */
export function favouriteTrips(trips: readonly Trip[]): Trip[] {
  const routeOf = ({ from, to, km, returnTrip }: Trip): string =>
    JSON.stringify([from, to, km, returnTrip]).toLowerCase();
  return [...groupBy([...trips].sort(newestFirst), routeOf).values()]
    .filter((repeats) => repeats.length > 1)
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_FAVOURITES)
    .flatMap((repeats) => repeats.slice(0, 1));
}

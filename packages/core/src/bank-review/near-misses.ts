import { CARE_CATEGORY_ID } from '../categories';
import { dayNumberOf, daysBetween } from '../dates';
import { mayBeFromAnyone } from '../hours';
import { sortedBy } from '../lists';
import { type Booking, nameLabels, nameLabelsSought, partyKey, tellingWords } from '../money';
import type { Child } from '../records';
import { type ByDay, byLabelAndDay, CARD_PAYMENT, type Delay, INVOICE, PAYOUT } from './delays';
import { isAwaited } from './matching';
import type { BankRow } from './rows';

/** Lists what a row may be for although the amounts differ. Many rows may share a long list, so it is made on demand. */
export type NearMisses = () => Booking[];
type Finder = (row: BankRow) => NearMisses | undefined;

/** A day at a time, which is enough to tell whether there are any. */
function* daysAround(row: BankRow, filed: ByDay<Booking> | undefined, delay: Delay): Generator<Booking[]> {
  if (!filed) return;
  const day = dayNumberOf(row.date);
  for (let days = delay.least; days <= delay.most; days++) {
    const bookings = filed.get(day - days);
    if (bookings) yield bookings;
  }
}

type Place = Parameters<typeof daysAround>;

const hasAny = (place: Place): boolean => !daysAround(...place).next().done;

function bookingsAt(places: readonly Place[], all: readonly Booking[]): Booking[] {
  const found = new Set(places.flatMap((place) => [...daysAround(...place)].flat()));
  return all.filter((booking) => found.has(booking));
}

/** Costs of that name in those days: a price rose, or she booked a part. */
export function nearbyCosts(unsettled: readonly Booking[]): Finder {
  const costs = unsettled.filter(({ kind }) => kind === 'expense');
  const byWord = byLabelAndDay(costs, ({ counterparty }) => tellingWords(partyKey(counterparty)));
  return (row) => {
    const places = tellingWords(row.party).map((word): Place => [row, byWord.get(word), CARD_PAYMENT]);
    if (!places.some(hasAny)) return undefined;
    return () => [...new Set(places.flatMap((place) => bookingsAt([place], costs)))];
  };
}

const AWAITED = ' awaited';

/** The expected incomes, and the care money that may be from this payer; the likeliest first. */
export function nearbyIncomes(unsettled: readonly Booking[], children: readonly Child[]): Finder {
  const incomes = unsettled.filter((one) => isAwaited(one) || one.categoryId === CARE_CATEGORY_ID);
  const filed = byLabelAndDay(incomes, (one) =>
    isAwaited(one) ? [AWAITED] : nameLabels(partyKey(one.counterparty), mayBeFromAnyone(one, children)),
  );
  return (row) => {
    const places = [AWAITED, ...nameLabelsSought(partyKey(row.counterparty))].map(
      (label): Place => [row, filed.get(label), label === AWAITED ? PAYOUT : INVOICE],
    );
    if (!places.some(hasAny)) return undefined;
    return () =>
      sortedBy(bookingsAt(places, incomes), ({ date }) =>
        Math.abs(daysBetween(date, row.date) - PAYOUT.usual),
      );
  };
}

export { type Journey, type TripFormValues, tripForm, tripFormValues } from './trip-form';
export {
  favouriteTrips,
  makeTrip,
  mileageTotals,
  priceJourney,
  repricedTrips,
} from './trips';

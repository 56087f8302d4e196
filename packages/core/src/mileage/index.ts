export {
  favouriteTrips,
  type Journey,
  makeTrip,
  mileageTotals,
  priceJourney,
  repricedTrips,
  type TripFormValues,
  tripForm,
  tripFormValues,
} from './trips';

import { yearOf } from '@childminder/core/dates';
import { favouriteTrips, makeTrip } from '@childminder/core/mileage';
import type { Trip } from '@childminder/core/records';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { type ReactNode, useMemo } from 'react';
import { useStore } from '@/data';
import { useRecentRecords } from '@/features/money/use-recent-records';
import { newId } from '@/platform/ids';
import { IconButton, Row, reportWrite, Section, useFormat, useText, useToday } from '@/ui';
import { mileageText } from './text';
import { useMileageRate } from './use-mileage-rate';

export function useFavouriteTrips(): Trip[] {
  const trips = useRecentRecords('trip');
  return useMemo(() => favouriteTrips(trips), [trips]);
}

export function FavouriteTrips(): ReactNode {
  const t = useText(mileageText);
  const format = useFormat();
  const store = useStore();
  const today = useToday();
  const rateCents = useMileageRate()(yearOf(today));
  const favourites = useFavouriteTrips();
  if (favourites.length === 0) return null;

  const driveAgain = async (trip: Trip): Promise<boolean> =>
    reportWrite(
      await store.write({ save: [makeTrip(newId(), { ...trip, date: today }, rateCents)] }),
      t.saved,
    );

  return (
    <Section title={t.favourites}>
      {favourites.map((trip) => (
        <Row
          key={trip.id}
          title={t.route(trip.from, trip.to)}
          value={format.km(trip.totalKm)}
          action={
            <IconButton
              icon={CirclePlus}
              label={t.driveAgain(t.route(trip.from, trip.to))}
              onPress={() => driveAgain(trip)}
            />
          }
        />
      ))}
    </Section>
  );
}

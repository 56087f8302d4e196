import { dayOf, yearOf } from '@childminder/core/dates';
import { favouriteTrips, makeTrip } from '@childminder/core/mileage';
import type { Trip } from '@childminder/core/records';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import { type ReactNode, useMemo } from 'react';
import { useRecords, useStore } from '@/data';
import { newId } from '@/platform/ids';
import { IconButton, Row, reportWrite, Section, useFormat, useText, useToday } from '@/ui';
import { mileageText } from './text';
import { useMileageRate } from './use-mileage-rate';

export function FavouriteTrips(): ReactNode {
  const t = useText(mileageText);
  const format = useFormat();
  const store = useStore();
  const today = useToday();
  const rateCents = useMileageRate()(yearOf(today));
  const trips = useRecords('trip', { from: dayOf(yearOf(today) - 1, 1, 1), to: today });
  const favourites = useMemo(() => favouriteTrips(trips), [trips]);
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

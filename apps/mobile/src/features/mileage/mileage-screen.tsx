import { capitalize, monthName, yearOf } from '@childminder/core/dates';
import { mileageTotals } from '@childminder/core/mileage';
import { groupByMonth } from '@childminder/core/money';
import Car from 'lucide-react-native/icons/car';
import type { ReactNode } from 'react';
import { useRecords, useYear } from '@/data';
import { YearSwitch } from '@/features/settings/year-switch';
import { AddButton, Answer, EmptyState, ListScreen, Row, useFormat, useGo, useText, useToday } from '@/ui';
import { FavouriteTrips } from './favourite-trips';
import { RateNotice } from './rate-notice';
import { mileageText } from './text';
import { useMileageRate } from './use-mileage-rate';

export function MileageScreen(): ReactNode {
  const t = useText(mileageText);
  const format = useFormat();
  const go = useGo();
  const year = useYear();
  const isThisYear = yearOf(useToday()) === year;
  const rateCents = useMileageRate()(year);
  const trips = useRecords('trip');
  const { totalKm, deductibleCents } = mileageTotals(trips);
  const sections = groupByMonth(trips).map(({ month, items }) => ({
    key: month,
    title: capitalize(monthName(month, format.language)),
    aside: format.km(mileageTotals(items).totalKm),
    items,
  }));

  return (
    <ListScreen
      title={t.title}
      actions={<YearSwitch />}
      sections={sections}
      renderItem={(trip) => (
        <Row
          title={t.route(trip.from, trip.to)}
          subtitle={[format.shortDay(trip.date), format.km(trip.totalKm), trip.purpose]
            .filter(Boolean)
            .join(' · ')}
          value={format.cents(trip.deductibleCents)}
          onPress={() => go.to('TripForm', { id: trip.id })}
        />
      )}
      empty={<EmptyState icon={Car} title={t.empty(year)} text={t.emptyHint(format.cents(rateCents))} />}
      footer={<AddButton label={t.add} onPress={() => go.to('TripForm')} />}
    >
      {trips.length > 0 && (
        <Answer
          label={t.deductibleIn(year)}
          value={format.cents(deductibleCents)}
          lines={[format.km(totalKm)]}
        />
      )}
      <RateNotice year={year} />
      {isThisYear && <FavouriteTrips />}
    </ListScreen>
  );
}

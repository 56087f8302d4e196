import { yearOf } from '@childminder/core/dates';
import {
  type Journey,
  makeTrip,
  priceJourney,
  type TripFormValues,
  tripForm,
  tripFormValues,
} from '@childminder/core/mileage';
import { useFormikContext } from 'formik';
import { type ReactNode, useState } from 'react';
import { useEditing, useYear } from '@/data';
import { FutureDateNotice } from '@/features/money/booking-fields';
import { newId } from '@/platform/ids';
import {
  Columns,
  DateField,
  EntryForm,
  NumberField,
  Row,
  reportWrite,
  type SaveOutcome,
  type ScreenProps,
  Section,
  Stack,
  Suggestions,
  SwitchField,
  TextField,
  useFormat,
  useLanguage,
  useText,
  useToday,
} from '@/ui';
import { GoneScreen } from '@/ui/gone-screen';
import { reportSave } from '@/ui/report-save';
import { useFavouriteTrips } from './favourite-trips';
import { mileageText } from './text';
import { useMileageRate } from './use-mileage-rate';

const pricedFields = tripForm.pick({ date: true, km: true, returnTrip: true });

function Price({
  rateCentsOf,
}: {
  readonly rateCentsOf: (journey: Pick<Journey, 'date'>) => number;
}): ReactNode {
  const t = useText(mileageText);
  const format = useFormat();
  const journey = pricedFields.safeParse(useFormikContext<TripFormValues>().values).data;
  if (!journey) return null;

  const { totalKm, rateCents, deductibleCents } = priceJourney(journey, rateCentsOf(journey));
  return (
    <Row
      strong
      title={t.atRate(format.km(totalKm), format.cents(rateCents))}
      value={format.cents(deductibleCents)}
    />
  );
}

/** One tap fills in all but the date. */
function UsualTrips(): ReactNode {
  const t = useText(mileageText);
  const language = useLanguage();
  const { values, setValues } = useFormikContext<TripFormValues>();
  const trips = useFavouriteTrips();
  if (trips.length === 0) return null;

  return (
    <Suggestions
      label={t.usual}
      options={trips.map((trip) => ({
        value: trip,
        label: trip.from === t.home ? trip.to : t.route(trip.from, trip.to),
      }))}
      value={trips.find(({ from, to }) => from === values.from && to === values.to)}
      onChange={(trip) => setValues({ ...tripFormValues(trip, language), date: values.date })}
    />
  );
}

export function TripFormScreen({ route }: ScreenProps<'TripForm'>): ReactNode {
  const t = useText(mileageText);
  const language = useLanguage();
  const today = useToday();
  const year = useYear();
  const rateCentsIn = useMileageRate();
  const { record: trip, write } = useEditing('trip', route.params?.id);
  const [id] = useState(() => route.params?.id ?? newId());
  if (route.params?.id && !trip) return <GoneScreen title={t.trip} />;

  // A saved trip keeps its rate until she chooses to recalculate.
  const rateCentsOf = ({ date }: Pick<Journey, 'date'>): number =>
    trip && yearOf(trip.date) === yearOf(date) ? trip.rateCents : rateCentsIn(yearOf(date));
  const save = async (journey: Journey): Promise<SaveOutcome> => {
    const result = await write({ save: [{ ...trip, ...makeTrip(id, journey, rateCentsOf(journey)) }] });
    return reportSave(result, yearOf(journey.date) === year ? t.saved : t.savedIn(yearOf(journey.date)));
  };

  return (
    <EntryForm
      title={trip ? t.trip : t.add}
      initialValues={tripFormValues(trip ?? { date: today, from: t.home }, language)}
      schema={tripForm}
      onSave={save}
      onDelete={trip && (async () => reportWrite(await write({ remove: [id] }), t.deleted))}
    >
      <Stack gap="xs">
        <Columns>
          <TextField name="from" label={t.from} />
          <TextField name="to" label={t.to} />
        </Columns>
        {!trip && <UsualTrips />}
      </Stack>
      <Columns minWidth={150}>
        <NumberField name="km" label={t.km} suffix="km" />
        <DateField name="date" label={t.date} />
      </Columns>
      <FutureDateNotice />
      <Section>
        <SwitchField name="returnTrip" label={t.returnTrip} />
        <Price rateCentsOf={rateCentsOf} />
      </Section>
      <TextField name="purpose" label={t.purpose} placeholder={t.purposeExample} />
    </EntryForm>
  );
}

import { sumBy } from '@childminder/core/amounts';
import { hasFixedHours } from '@childminder/core/children';
import { changeOfHourForm, clockChangeMinutes, hourForm, isPaidByTheHour } from '@childminder/core/hours';
import { groupBy } from '@childminder/core/lists';
import type { Child, HourEntry } from '@childminder/core/records';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Notice, Row, Section, useFormat, useText } from '@/ui';
import { hoursText } from './text';
import type { HoursBooks } from './use-books-for';
import { useCareWords } from './use-care-words';

interface PriceRowProps {
  readonly child: Child;
  readonly entries: readonly HourEntry[];
  readonly named: boolean;
}

function PriceRow({ child, entries, named }: PriceRowProps): ReactNode {
  const t = useText(hoursText).form;
  const format = useFormat();
  const words = useCareWords();
  const basisOf = ({ date, absence, rateCents }: HourEntry): string => {
    if (isPaidByTheHour(child, date, absence)) return t.perHour(format.cents(rateCents));
    return hasFixedHours(child, date) ? t.inFixedHours : t.unpaid;
  };
  const surchargeCents = sumBy(entries, (entry) => entry.surchargeCents ?? 0);
  const details = [
    named && child.name,
    ...new Set(entries.map(basisOf)),
    surchargeCents > 0 && t.surcharge(format.cents(surchargeCents)),
  ];

  return (
    <Row
      strong
      title={words.length(sumBy(entries, ({ minutes }) => minutes))}
      subtitle={details.filter(Boolean).join(', ')}
      value={format.cents(sumBy(entries, ({ amountCents }) => amountCents))}
    />
  );
}

/** What she is about to save, while she types. Overlaps are checked when she saves. */
export function HourPreview({ books }: { readonly books: HoursBooks }): ReactNode {
  const t = useText(hoursText).form;
  const form = hourForm.safeParse(useFormikContext().values).data;
  const change =
    form && changeOfHourForm(form, { newId: 'preview' }, { ...books, hourEntry: [], income: [] });
  if (!form || !change?.ok) return null;

  const byChild = groupBy(change.value.entries, ({ childId }) => childId);
  const own = byChild.get(form.childId) ?? [];
  const clockChange = clockChangeMinutes(own);
  return (
    <>
      <Section note={own.length > 1 ? t.split : undefined}>
        {books.child.map((child) => {
          const entries = byChild.get(child.id);
          return (
            entries && <PriceRow key={child.id} child={child} entries={entries} named={byChild.size > 1} />
          );
        })}
      </Section>
      {clockChange !== 0 && <Notice text={clockChange < 0 ? t.clockForward : t.clockBack} />}
    </>
  );
}

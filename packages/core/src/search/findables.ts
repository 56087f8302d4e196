import { totalCents } from '../amounts';
import { categoriesOf } from '../categories';
import type { Day, Month } from '../dates';
import { formatTimeSpan } from '../hours';
import type { Language } from '../language';
import { invoiceNumber } from '../parent-statements';
import type { Books, RecordOf } from '../records';

type Words = readonly (string | undefined)[];

interface Description {
  /** The first that is filled in is the title; the others are shown under it. */
  readonly shown: Words;
  /** Searched, but not shown. */
  readonly hidden?: Words;
  readonly date?: Day;
  /** The month that an invoice is for. */
  readonly month?: Month;
  readonly amountCents?: number | undefined;
}

export type FindableKind =
  | 'expense'
  | 'income'
  | 'receipt'
  | 'trip'
  | 'hourEntry'
  | 'otherWork'
  | 'child'
  | 'calendarEvent'
  | 'invoice'
  | 'recurringCost'
  | 'reserveEntry'
  | 'annualStatement';

export interface Findable extends Description {
  readonly id: string;
  readonly kind: FindableKind;
}

type Describers = { readonly [Kind in FindableKind]: (record: RecordOf<Kind>) => Description };

/** What other records are named after. */
export type Names = Pick<Books, 'category' | 'child'>;

function describers(books: Names, language: Language): Describers {
  const categories = categoriesOf(books.category);
  const childNames = new Map<string | undefined, string>(books.child.map(({ id, name }) => [id, name]));
  const describeBooking = (booking: RecordOf<'expense' | 'income'>): Description => ({
    shown: [booking.counterparty, booking.description, categories.of(booking).name[language]],
    date: booking.date,
    amountCents: booking.amountCents,
  });

  return {
    expense: describeBooking,
    income: describeBooking,
    receipt: ({ shop, date, amountCents }) => ({ shown: [shop], date, amountCents }),
    trip: ({ from, to, purpose, date, deductibleCents }) => ({
      shown: [`${from} – ${to}`, purpose],
      date,
      amountCents: deductibleCents,
    }),
    hourEntry: (entry) => ({
      shown: [childNames.get(entry.childId), formatTimeSpan(entry), entry.note],
      date: entry.date,
      amountCents: entry.amountCents,
    }),
    otherWork: ({ note, date }) => ({ shown: [note], date }),
    child: ({ name, parentName, bureau, placementNo }) => ({
      shown: [name, parentName, bureau],
      hidden: [placementNo],
    }),
    calendarEvent: ({ title, childId, date }) => ({ shown: [title, childNames.get(childId)], date }),
    invoice: (invoice) => ({
      shown: [invoiceNumber(invoice), invoice.to.name, invoice.childName],
      date: invoice.issuedOn,
      month: invoice.month,
      amountCents: totalCents(invoice.lines),
    }),
    recurringCost: ({ counterparty, description, amountCents }) => ({
      shown: [counterparty, description],
      amountCents,
    }),
    reserveEntry: ({ note, movedOn, amountCents }) => ({ shown: [note], date: movedOn, amountCents }),
    annualStatement: ({ bureau, year, amountCents }) => ({ shown: [bureau, String(year)], amountCents }),
  };
}

/** Everything that she entered and can open again. Settings are left out. */
export function findablesOf(books: Books, names: Names, language: Language): Findable[] {
  const describe = describers(names, language);
  const ofKind = <Kind extends FindableKind>(kind: Kind): Findable[] =>
    (books[kind] as readonly RecordOf<Kind>[]).map((record) => {
      const { id } = record as RecordOf<FindableKind>;
      return { id, kind, ...describe[kind](record) };
    });
  return (Object.keys(describe) as FindableKind[]).flatMap(ofKind);
}

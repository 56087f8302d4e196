import { totalCents } from '../amounts';
import type { BankTransaction } from '../bank';
import { CARE_CATEGORY_ID, type Side } from '../categories';
import { payerOf } from '../children';
import { type Day, type DayRange, monthOf, yearOf } from '../dates';
import { stored } from '../fields';
import { countedIncomes, incomeFromHours, unbookedMonths } from '../hours';
import type { Language } from '../language';
import { groupBy, sortedBy } from '../lists';
import { type Booking, habitsOf, partyKey, resemblesAnyOf } from '../money';
import { type Books, type Income, isYearClosed } from '../records';
import { type Choice, PRIVATE, type ReviewItem } from './choice';
import { type Match, matchRows } from './matching';
import { type NearMisses, nearbyCosts, nearbyIncomes } from './near-misses';
import { type BankRow, bankRows, importedBefore } from './rows';

export interface ReviewContext {
  /** Of all years. */
  readonly books: Books;
  /** Ids of the items in which she left something private last time. They stay on the device. */
  readonly privateParties: readonly string[];
  readonly today: Day;
  readonly language: Language;
}

export interface Review {
  /** Of the whole file, for her to hold beside her bank's app. */
  readonly file: { readonly count: number; readonly sumCents: number; readonly period?: DayRange };
  readonly items: readonly ReviewItem[];
  readonly importedBeforeCount: number;
  readonly closedYearCount: number;
}

const partyId = ({ side, party }: { side: Side; party: string }): string => `${side} ${party}`;

/** A payout may arrive before she has made income of the hours. Matching it then makes that income. */
function incomesStillToMake(years: ReadonlySet<number>, { books, today, language }: ReviewContext): Income[] {
  return [...years]
    .filter((year) => !isYearClosed(books.yearClosing, year))
    .flatMap((year) => {
      const hourEntry = books.hourEntry.filter(({ date }) => yearOf(date) === year);
      return unbookedMonths({ ...books, hourEntry }, year, today);
    })
    .filter(({ month, fixedHours }) => fixedHours || month < monthOf(today))
    .map((unbooked) => incomeFromHours(unbooked, language));
}

function openBookings(rows: readonly BankRow[], context: ReviewContext): Booking[] {
  const rowYears = new Set(rows.map(({ date }) => yearOf(date)));
  const years = new Set([...rowYears].flatMap((year) => [year - 1, year, year + 1]));
  const { books } = context;
  const counted = new Set(countedIncomes(books).map(({ id }) => id));
  const incomes = books.income.filter(({ id }) => counted.has(id));
  return [...incomes, ...incomesStillToMake(years, context), ...books.expense].filter(
    ({ bankRow, date }) => !bankRow && years.has(yearOf(date)),
  );
}

interface Learned {
  /** By `partyId`: her latest booking that came from, or was matched to, a row of that party. */
  readonly latest: ReadonlyMap<string, Booking>;
  readonly typed: Record<Side, ReturnType<typeof habitsOf>>;
  readonly privateParties: ReadonlySet<string>;
  readonly isPayer: (party: string) => boolean;
}

function learn({ books, privateParties }: ReviewContext): Learned {
  const fromBank = [...books.income, ...books.expense].filter(({ bankRow }) => bankRow);
  const names = [
    ...books.child.map(payerOf),
    ...books.income
      .filter(({ expected, categoryId }) => expected || categoryId === CARE_CATEGORY_ID)
      .map(({ counterparty }) => counterparty),
  ];
  return {
    latest: new Map(
      sortedBy(fromBank, ({ date }) => date).map((booking) => [
        partyId({ side: booking.kind, party: booking.bankRow?.party ?? '' }),
        booking,
      ]),
    ),
    typed: { income: habitsOf(books.income), expense: habitsOf(books.expense) },
    privateParties: new Set(privateParties),
    isPayer: resemblesAnyOf([...new Set(names)].map(partyKey)),
  };
}

function partyItem(id: string, rows: ReviewItem['rows'], learned: Learned): ReviewItem {
  const [{ side, party }] = rows;
  const latest = learned.latest.get(id);
  const habit = latest ?? learned.typed[side].get(party);
  const wasPrivate = learned.privateParties.has(id);
  const item = { id, side, rows, candidates: (): Booking[] => [] };
  if (!habit) return { ...item, standing: wasPrivate ? 'private' : 'new', proposal: PRIVATE };

  const businessSharePct = 'businessSharePct' in habit ? habit.businessSharePct : 100;
  const proposal: Choice = { ...PRIVATE, categoryId: habit.categoryId, businessSharePct };
  // One typed receipt from the supermarket does not make her own groceries a cost.
  return latest?.bankRow?.always && !wasPrivate
    ? { ...item, standing: 'business', proposal }
    : { ...item, standing: 'sometimes', proposal: { ...proposal, privateRows: new Set(rows) } };
}

/** What her open bookings have for a row. */
interface Findings {
  readonly match: Match | undefined;
  readonly nearMisses: NearMisses | undefined;
}

function finderFor(
  rows: readonly BankRow[],
  context: ReviewContext,
  learned: Learned,
): (row: BankRow) => Findings {
  const open = openBookings(rows, context);
  const matches = matchRows(rows, open);
  const settled = new Set([...matches.values()].flatMap(({ bookings }) => bookings));
  const unsettled = open.filter((booking) => !settled.has(booking));
  const costsNear = nearbyCosts(unsettled);
  const incomesNear = nearbyIncomes(unsettled, context.books.child);
  return (row) => {
    const match = matches.get(row);
    if (row.side === 'expense') return { match, nearMisses: match ? undefined : costsNear(row) };
    const isFromPayer = match || learned.latest.has(partyId(row)) || learned.isPayer(row.party);
    return { match, nearMisses: isFromPayer ? incomesNear(row) : undefined };
  };
}

/** Undefined for a row that cannot be in her books yet. */
function paymentItem(
  row: BankRow,
  { match, nearMisses }: Findings,
  learned: Learned,
): ReviewItem | undefined {
  const latest = row.side === 'income' ? learned.latest.get(partyId(row)) : undefined;
  const paysForHours = latest?.kind === 'income' && latest.fromHours !== undefined;
  if (!match && !nearMisses && !paysForHours) return undefined;

  const matched = match && (match.isSure || paysForHours) ? match.bookings : [];
  return {
    id: `row ${row.index}`,
    standing: matched.length > 0 ? 'matched' : 'check',
    side: row.side,
    rows: [row],
    candidates: () => [...(match?.bookings ?? []), ...(nearMisses?.() ?? [])],
    proposal: { ...PRIVATE, matched },
  };
}

function summaryOf(transactions: readonly BankTransaction[]): Review['file'] {
  const days = [...new Set(transactions.map(({ date }) => date))].sort();
  const [from, to] = [days[0], days.at(-1)];
  const sumCents = totalCents(transactions);
  return { count: transactions.length, sumCents, ...(from && to && { period: { from, to } }) };
}

/** Sorts a bank file's rows by what she has to decide. Everything that is not known starts as private. */
export function startReview(transactions: readonly BankTransaction[], context: ReviewContext): Review {
  const { income, expense, yearClosing } = context.books;
  const rows = bankRows(transactions).filter(
    ({ amountCents }) => amountCents !== 0 && Math.abs(amountCents) <= stored.MAX_AMOUNT_CENTS,
  );
  const imported = importedBefore(rows, [...income, ...expense]);
  const fresh = rows.filter((row) => !imported.has(row));
  const learned = learn(context);
  const findingsFor = finderFor(fresh, context, learned);

  const payments: ReviewItem[] = [];
  const others: BankRow[] = [];
  const bookable = fresh.filter(({ date }) => !isYearClosed(yearClosing, yearOf(date)));
  for (const row of bookable) {
    const item = paymentItem(row, findingsFor(row), learned);
    if (item) payments.push(item);
    else others.push(row);
  }
  const parties = [...groupBy(others, partyId)].map(([id, alike]) =>
    partyItem(id, alike as [BankRow, ...BankRow[]], learned),
  );

  return {
    file: summaryOf(transactions),
    items: [...payments, ...sortedBy(parties, ({ side, id }) => `${Number(side === 'expense')} ${id}`)],
    importedBeforeCount: imported.size,
    closedYearCount: fresh.length - bookable.length,
  };
}

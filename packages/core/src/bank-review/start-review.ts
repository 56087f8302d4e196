import { totalCents } from '../amounts';
import type { BankTransaction } from '../bank';
import { CARE_CATEGORY_ID, type Side } from '../categories';
import { payerOf } from '../children';
import { type Day, type DayRange, monthOf, yearOf } from '../dates';
import { stored } from '../fields';
import { countedIncomes, incomeFromHours, mayBeFrom, unbookedMonths } from '../hours';
import type { Language } from '../language';
import { groupBy, sortedBy } from '../lists';
import { type Booking, habitsOf, partiesResemble, partyKey } from '../money';
import { type Books, type Income, isYearClosed } from '../records';
import { type Choice, PRIVATE, type ReviewItem } from './choice';
import { isAwaited, type Matcher, matchRows } from './matching';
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
  readonly payers: readonly string[];
  readonly children: Books['child'];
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
    payers: [...new Set(names)].map(partyKey),
    children: books.child,
  };
}

function partyItem(id: string, rows: ReviewItem['rows'], learned: Learned): ReviewItem {
  const [{ side, party }] = rows;
  const latest = learned.latest.get(id);
  const habit = latest ?? learned.typed[side].get(party);
  const wasPrivate = learned.privateParties.has(id);
  const item = { id, side, rows, candidates: [] };
  if (!habit) return { ...item, standing: wasPrivate ? 'private' : 'new', proposal: PRIVATE };

  const businessSharePct = 'businessSharePct' in habit ? habit.businessSharePct : 100;
  const proposal: Choice = { ...PRIVATE, categoryId: habit.categoryId, businessSharePct };
  // One typed receipt from the supermarket does not make her own groceries a cost.
  return latest?.bankRow?.always && !wasPrivate
    ? { ...item, standing: 'business', proposal }
    : { ...item, standing: 'sometimes', proposal: { ...proposal, privateRows: new Set(rows) } };
}

/** What the row may be for although the amounts differ. */
function nearMisses(row: BankRow, matcher: Matcher, learned: Learned): Booking[] {
  if (row.side === 'expense') return matcher.matches.has(row) ? [] : matcher.costsAround(row);
  const isPayer =
    learned.latest.has(partyId(row)) || learned.payers.some((payer) => partiesResemble(payer, row.party));
  if (!isPayer && !matcher.matches.has(row)) return [];
  return matcher
    .incomesAround(row)
    .filter((income) => isAwaited(income) || mayBeFrom(row.counterparty, income, learned.children));
}

/** Undefined for a row that cannot be in her books yet. */
function paymentItem(row: BankRow, matcher: Matcher, learned: Learned): ReviewItem | undefined {
  const match = matcher.matches.get(row);
  const candidates = [...(match?.bookings ?? []), ...nearMisses(row, matcher, learned)];
  const latest = row.side === 'income' ? learned.latest.get(partyId(row)) : undefined;
  const paysForHours = latest?.kind === 'income' && latest.fromHours !== undefined;
  if (candidates.length === 0 && !paysForHours) return undefined;

  const matched = match && (match.isSure || paysForHours) ? match.bookings : [];
  return {
    id: `row ${row.index}`,
    standing: matched.length > 0 ? 'matched' : 'check',
    side: row.side,
    rows: [row],
    candidates,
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
  const matcher = matchRows(fresh, openBookings(fresh, context));
  const learned = learn(context);

  const payments: ReviewItem[] = [];
  const others: BankRow[] = [];
  const bookable = fresh.filter(({ date }) => !isYearClosed(yearClosing, yearOf(date)));
  for (const row of bookable) {
    const item = paymentItem(row, matcher, learned);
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

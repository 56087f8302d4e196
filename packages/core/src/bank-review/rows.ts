import { weakMapMemoize } from 'reselect';
import type { BankTransaction } from '../bank';
import type { Side } from '../categories';
import { type Booking, nameLabels, nameLabelsSought, partiesResemble, partyKey } from '../money';
import { type BankRowRef, derivedId } from '../records';
import { type Stock, stockOf } from '../stock';

const MAX_NAME_LENGTH = 60;

export interface BankRow extends BankTransaction {
  /** Its place in the file. */
  readonly index: number;
  readonly side: Side;
  readonly party: string;
  /** How many identical rows stand before it: each is a real payment. */
  readonly occurrence: number;
}

/** Bank charges and some card payments name nobody, but their words are the same each time. */
function nameOf({ counterparty, description }: BankTransaction): string {
  return counterparty || description.replace(/(^|\s)[^\s\d]*\d\S*/g, '$1').slice(0, MAX_NAME_LENGTH);
}

export function bankRows(transactions: readonly BankTransaction[]): BankRow[] {
  const parties = new Map<string, string>();
  const occurrences = new Map<string, number>();
  return transactions.map((transaction, index) => {
    const { date, amountCents, counterparty, description, account } = transaction;
    const name = nameOf(transaction);
    const party = parties.get(name) ?? partyKey(name);
    parties.set(name, party);

    const content = [account, date, amountCents, counterparty, description].join('\n');
    const occurrence = occurrences.get(content) ?? 0;
    occurrences.set(content, occurrence + 1);
    const side = amountCents > 0 ? 'income' : 'expense';
    return { date, amountCents, counterparty, description, account, index, side, party, occurrence };
  });
}

/** The id is the same on every device, so two that import one file offline make one booking. */
export function refOf(row: BankRow): BankRowRef {
  const { account, date, amountCents, counterparty, description, occurrence, party } = row;
  const id = derivedId('bankRow', account, date, amountCents, counterparty, description, occurrence);
  return { id, date, amountCents, account, party };
}

/** A row without a name was noted by the words of its description. */
const partyIfNameless = (row: BankRow): string => partyKey(nameOf({ ...row, counterparty: '' }));

/** Another format words the same payment differently. */
function isWordedDifferently(row: BankRow, ref: BankRowRef): boolean {
  return (
    !row.counterparty ||
    partiesResemble(ref.party, row.party) ||
    row.description.toLowerCase().includes(ref.party) ||
    partyIfNameless(row) === ref.party
  );
}

/** Which of these parties a text includes, without trying each. */
function partyFinder(parties: ReadonlySet<string>): (text: string) => string[] {
  const beginnings = new Set(
    [...parties].flatMap((party) => party.split('').map((_, last) => party.slice(0, last + 1))),
  );
  return (text) => {
    const found: string[] = [];
    for (let start = 0; start < text.length; start++) {
      for (let end = start + 1; end <= text.length && beginnings.has(text.slice(start, end)); end++) {
        found.push(text.slice(start, end));
      }
    }
    return found.filter((words) => parties.has(words));
  };
}

const ANY_ACCOUNT = 'any';
const placeOf = ({ date, amountCents }: BankRow | BankRowRef, account = ANY_ACCOUNT): string =>
  `${date} ${amountCents} ${account}`;

function refStock(refs: readonly BankRowRef[]): Stock<BankRow, BankRowRef> {
  const finder = weakMapMemoize(() => partyFinder(new Set(refs.map(({ party }) => party))));
  const quoted = (party: string): string => `"${party}"`;
  return stockOf(refs, {
    fits: isWordedDifferently,
    placesOf: (ref) => [placeOf(ref), placeOf(ref, ref.account)],
    labelsOf: ({ party }) => [...nameLabels(party, party === ''), quoted(party)],
    labelsSoughtBy: (row) => [
      ...nameLabelsSought(row.party, !row.counterparty),
      ...[...finder()(row.description.toLowerCase()), partyIfNameless(row)].map(quoted),
    ],
  });
}

/** The rows that an earlier import booked or matched. Each earlier row accounts for just one. */
export function importedBefore(rows: readonly BankRow[], bookings: readonly Booking[]): Set<BankRow> {
  const refs = new Map(bookings.flatMap(({ bankRow }) => (bankRow ? [[bankRow.id, bankRow] as const] : [])));
  const places = new Set(Array.from(refs.values(), (ref) => placeOf(ref)));
  const suspects = refs.size === 0 ? [] : rows.filter((row) => places.has(placeOf(row)));

  const imported = new Set(suspects.filter((row) => refs.delete(refOf(row).id)));
  const rest = suspects.filter((row) => !imported.has(row));
  const sought = new Set(rest.map((row) => placeOf(row)));
  const unclaimed = refStock([...refs.values()].filter((ref) => sought.has(placeOf(ref))));
  for (const row of rest) {
    // Not every file tells the account.
    const accounts = row.account ? [row.account, ''] : [ANY_ACCOUNT];
    if (
      unclaimed.take(
        row,
        accounts.map((account) => placeOf(row, account)),
      )
    )
      imported.add(row);
  }
  return imported;
}

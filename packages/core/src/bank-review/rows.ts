import type { BankTransaction } from '../bank';
import type { Side } from '../categories';
import { type Booking, partiesResemble, partyKey } from '../money';
import { type BankRowRef, derivedId } from '../records';
import { stockOf } from '../stock';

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
  return counterparty || description.replace(/\S*\d\S*/g, '').slice(0, MAX_NAME_LENGTH);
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

/** Another format words the same payment differently. */
function isWordedDifferently(ref: BankRowRef, row: BankRow): boolean {
  if (ref.account && row.account && ref.account !== row.account) return false;
  return (
    !row.counterparty ||
    partiesResemble(ref.party, row.party) ||
    row.description.toLowerCase().includes(ref.party) ||
    // A row without a name was noted by the words of its description.
    partyKey(nameOf({ ...row, counterparty: '' })) === ref.party
  );
}

/** The rows that an earlier import booked or matched. Each earlier row accounts for just one. */
export function importedBefore(rows: readonly BankRow[], bookings: readonly Booking[]): Set<BankRow> {
  const keyOf = ({ date, amountCents }: BankRow | BankRowRef): string => `${date} ${amountCents}`;
  const refs = new Map(bookings.flatMap(({ bankRow }) => (bankRow ? [[bankRow.id, bankRow] as const] : [])));
  const days = new Set([...refs.values()].map(keyOf));
  const suspects = refs.size === 0 ? [] : rows.filter((row) => days.has(keyOf(row)));

  const imported = new Set(suspects.filter((row) => refs.delete(refOf(row).id)));
  const unclaimed = stockOf([...refs.values()], {
    likenessOf: (ref) => JSON.stringify([keyOf(ref), ref.account, ref.party]),
    labelsOf: (ref) => [keyOf(ref)],
  });
  for (const row of suspects.filter((suspect) => !imported.has(suspect))) {
    if (unclaimed.take([keyOf(row)], (ref) => isWordedDifferently(ref, row))) imported.add(row);
  }
  return imported;
}

import type { Day } from '../dates';
import type { Proposal } from '../receipts';
import { findDate } from './date';
import { linesOf } from './lines';
import { findShop } from './shop';
import { type Vote, winner } from './tally';
import { findTotal } from './total';

/** A sure reading gives a value three votes and an unsure one gives it one. */
const LEAD_TO_SETTLE = 5;
const LEAD_TO_PROPOSE = 2;
const READINGS_TO_GIVE_UP = 3;

/** What one text says. */
export function readReceiptText(text: string, today: Day): Proposal {
  const lines = linesOf(text);
  return {
    date: findDate(lines, today)?.value ?? null,
    totalCents: findTotal(lines)?.value ?? null,
    shop: findShop(lines)?.value ?? null,
  };
}

/** A picture can be read in several ways, each with mistakes of its own. This counts what they say. */
export class Ballot {
  private readonly votes: Proposal[] = [];
  private readingCount = 0;

  constructor(private readonly today: Day) {}

  /** One reading: all its text, then the same with ever more of its doubtful words left out. */
  add(texts: readonly string[]): void {
    const [whole, ...surer] = texts.map((text) => readReceiptText(text, this.today));
    if (!whole) return;
    // Leaving words out may only confirm a value. Without its total, a receipt would offer its subtotal.
    const confirmations = surer.map(({ date, totalCents, shop }) => ({
      date: date === whole.date ? date : null,
      totalCents: totalCents === whole.totalCents ? totalCents : null,
      shop: shop === whole.shop ? shop : null,
    }));
    this.readingCount++;
    this.votes.push(whole, ...confirmations);
  }

  /** Whether reading once more could hardly change the date or the total. */
  get isSettled(): boolean {
    const hasFoundNothing = this.votes.every(({ date, totalCents }) => date === null && totalCents === null);
    if (hasFoundNothing) return this.readingCount >= READINGS_TO_GIVE_UP;
    return this.leader('date', LEAD_TO_SETTLE) !== null && this.leader('totalCents', LEAD_TO_SETTLE) !== null;
  }

  /** Blank where the readings are divided. */
  get outcome(): Proposal {
    return {
      date: this.leader('date', LEAD_TO_PROPOSE),
      totalCents: this.leader('totalCents', LEAD_TO_PROPOSE),
      shop: this.leader('shop', LEAD_TO_PROPOSE),
    };
  }

  private leader<Field extends keyof Proposal>(field: Field, minLead: number): Proposal[Field] | null {
    const votes = this.votes.flatMap(({ [field]: value }): Vote<Proposal[Field]>[] =>
      value === null ? [] : [{ value, weight: 1 }],
    );
    return winner(votes, minLead)?.value ?? null;
  }
}

import { sumBy } from '../amounts';
import { stored } from '../fields';
import { type PrintedAmount, printedAmounts } from './amounts';
import { tally, type Vote, winner } from './tally';

const VAT = /\b(b\.?t\.?w|vat|tax|mwst|ust|tva)\b|btw-?bedrag|omzetbel/;
const INCLUDING = /\b[il1]n[ck][l1i]\S* ?(\d+ ?% ?)?\S*/;

/** Dutch, English and German. The first that fits a label says what its amount is. */
const MEANINGS = [
  [
    'other',
    /korting|voordeel|bespaar|gespaard|rabatt|discount|saving|saldo|balance(?! due)|punten|zegels|statiegeld|emballage|verzend|shipping|tegoed|guthaben|\bex(cl|kl|\b)|netto|\bnet\b|zonder btw/,
  ],
  ['change', /wissel|terug|retour|change|r.ckgeld|zur.ck/],
  ['subtotal', /b[- ]?[tl][o0][tl]a|zwischensumme|tussen/],
  [
    'due',
    /te ?be[tl]a[l1i]en|te voldoen|zu ?za[hn] ?[l1]en|(amount|total|balance) due|to pay|grand total|eind(bedrag|totaal)|factuur(bedrag|totaal)|(rechnungs|gesamt|end)betrag/,
  ],
  ['total', /t ?[o0] ?t ?a ?a? ?[l1i!|]|[fl1i]otaa[l1i]|to[fl1i]aal|totaa|su[mn]{1,2}e\b|gesamt/],
  [
    'paid',
    /\bpin(nen|pas|betaling)?\b|betaald|betaling|bedrag|maestro|v ?pay|visa|ideal|pas\b|card\b|kaart\b|karte|\bec\b|payment|paid|amount|betrag|zahlung|\bcc\b/,
  ],
  ['cash', /[ck]ontant|cash|\bbar(geld)?\b|gegeben|ontvangen|gegeven/],
] as const;

type Meaning = (typeof MEANINGS)[number][0] | 'vat';

const WEIGHTS: Partial<Record<Meaning, number>> = { due: 5, total: 3, paid: 2, subtotal: 1, cash: 1 };
const SUM_WEIGHT = 2;
const MIN_WEIGHT = 2;
const OTHER_CURRENCY = /[$£]\s?\d+[.,]\d\d|\b(usd|gbp|chf|dkk|sek|nok|pln|czk)\s?\d+[.,]\d\d/gi;

type Amount = PrintedAmount & { readonly meaning: Meaning | undefined };

function meaningOf(label: string): Meaning | undefined {
  // What a total includes says nothing about what it is.
  const subject = label.replace(INCLUDING, '');
  const meaning = MEANINGS.find(([, pattern]) => pattern.test(subject))?.[0];
  return VAT.test(subject) && meaning !== 'due' ? 'vat' : meaning;
}

/** A row of a VAT table holds the net amount and the VAT, and often their sum. */
function vatRowVote(row: readonly number[]): Vote<number> {
  const largest = Math.max(...row);
  const sum = sumBy(row, Number);
  return { value: sum === 2 * largest ? largest : sum, weight: 1 };
}

function labelVote({ meaning, cents, row }: Amount, next: Amount | undefined): Vote<number>[] {
  const weight = meaning && WEIGHTS[meaning];
  if (!weight) return [];
  const isTableRow = meaning === 'total' && next?.row === row && !/[a-z]{4}/.test(next.label);
  return [isTableRow ? vatRowVote(row) : { value: cents, weight }];
}

function cashVotes(amounts: readonly Amount[]): Vote<number>[] {
  const cash = amounts.find(({ meaning }) => meaning === 'cash');
  const change = amounts.find(
    ({ meaning, lineIndex }) => meaning === 'change' && cash && lineIndex > cash.lineIndex,
  );
  return cash && change ? [{ value: cash.cents - Math.abs(change.cents), weight: SUM_WEIGHT }] : [];
}

/** Of two totals, the real one is the other plus VAT, or the other after a discount or a charge. */
function settleVotes(amounts: readonly Amount[], votes: readonly Vote<number>[]): Vote<number>[] {
  const [one, other] = tally(votes).map(({ value }) =>
    amounts.find(({ cents, meaning }) => cents === value && meaning),
  );
  if (!one || !other) return [];
  const [earlier, later] = one.lineIndex < other.lineIndex ? [one, other] : [other, one];
  const difference = amounts.find(({ cents }) => Math.abs(cents) === Math.abs(one.cents - other.cents));
  if (difference?.meaning === 'vat') return [{ value: Math.max(one.cents, other.cents), weight: SUM_WEIGHT }];

  const liesBetween =
    difference && difference.lineIndex > earlier.lineIndex && difference.lineIndex < later.lineIndex;
  return liesBetween && later.meaning === 'total' ? [{ value: later.cents, weight: SUM_WEIGHT }] : [];
}

/** What she paid, in cents, with the weight of the evidence. Not for a refund or another currency. */
export function findTotal(lines: readonly string[]): Vote<number> | undefined {
  if ((lines.join('\n').match(OTHER_CURRENCY)?.length ?? 0) > 1) return undefined;

  const amounts = printedAmounts(lines)
    .filter(({ cents }) => cents !== 0)
    .map((amount) => ({ ...amount, meaning: meaningOf(amount.label) }));
  const votes = [
    ...amounts.flatMap((amount, index) => labelVote(amount, amounts[index + 1])),
    ...cashVotes(amounts),
  ];

  const total = winner([...votes, ...settleVotes(amounts, votes)], 1);
  return total && total.weight >= MIN_WEIGHT && stored.positiveCents.safeParse(total.value).success
    ? total
    : undefined;
}

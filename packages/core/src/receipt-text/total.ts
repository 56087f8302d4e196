import { sumBy } from '../amounts';
import { stored } from '../fields';
import { type PrintedAmount, printedAmounts } from './amounts';
import { tally, type Vote, winner } from './tally';

const VAT = /\b(b\.?t\.?w|vat|tax|mwst|ust|tva)\b|btw-?bedrag|omzetbel/;
const INCLUDING = /\b[il1]n[ck][l1i]\S* ?(\d+ ?% ?)?\S*|\b(met btw|na korting|after discount)/;

/** Dutch, English and German. The first that fits a label says what its amount is. */
const MEANINGS = [
  [
    'other',
    /korting|voordeel|bespaa?r|aanbieding|liters?\b|\bduur\b|gespaard|rabatt|discount|saving|saldo|balance(?! due)|punten|zegels|statiegeld|emballage|verzend|shipping|tegoed|guthaben|\bex(cl|kl|\b)|netto|\bnet\b|zonder btw/,
  ],
  ['change', /wissel|terug|retour|change|r.ckgeld|zur.ck/],
  ['subtotal', /b[- ]?[tl][o0][tl]a|zwischensumme|tussen/],
  // As in Colgate Total.
  ['product', /\b(?!order|invoice|grand|your|sale|purchase|payment|take)[a-z]{4,} total\b(?! due| to pay)/],
  [
    'due',
    /te ?be[tl]a[l1i]en|te voldoen|zu ?za[hn] ?[l1]en|(amount|total|balance) due|to pay|grand total|eind(bedrag|totaal)|factuur(bedrag|totaal)|(rechnungs|gesamt|end)betrag/,
  ],
  ['total', /t ?[o0] ?t ?a ?a? ?[l1i!|]|[fl1i]otaa[l1i]|to[fl1i]aal|totaa|su[mn]{1,2}e\b|gesamt/],
  [
    'paid',
    /\bpin(nen|pas|betaling)?\b|betaald|betaling|bedrag|maestro|v ?pay|visa|ideal|(\b|bank|betaal|chip|credit)(pas|kaart)\W*(euro?)?$|(cadeau|kado)(kaart|bon)|card\b|karte|\bec\b|payment|paid|amount|betrag|zahlung|\bcc\b/,
  ],
  ['cash', /[ck]ontant|cash|\bbar(geld)?\b|gegeben|ontvangen|gegeven/],
] as const;

type Meaning = (typeof MEANINGS)[number][0] | 'vat';

const WEIGHTS: Partial<Record<Meaning, number>> = {
  due: 5,
  total: 3,
  paid: 2,
  subtotal: 1,
  cash: 1,
};
const SUM_WEIGHT = 2;
const MIN_WEIGHT = 2;
/** More than what is left to pay gets, with its card slip. */
const PAID_IN_PARTS_WEIGHT = 10;
const CURRENCY_CODE = '(?:usd|gbp|chf|dkk|sek|nok|pln|czk)';
const OTHER_CURRENCY = new RegExp(
  String.raw`(?:[$£]|\b${CURRENCY_CODE})\s?\d+[.,]\d\d|\d[.,]\d\d ?${CURRENCY_CODE}\b`,
  'gi',
);
const SIGN_OF_EUROS = /€|eur|btw|mwst|totaal|summe/i;
const REFUND_HEADING =
  /(?:^|\t)(?:credit ?(?:factuur|nota|note)|gutschrift|retour(?:bon|pinnen))[^a-z\n\t]*(?:$|\t)/im;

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
  const addsUp = row.length > 2 && sum === 2 * largest;
  return { value: sum === 2 * largest ? largest : sum, weight: addsUp ? SUM_WEIGHT : 1 };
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

const isTotal = ({ meaning }: Amount): boolean => meaning === 'total' || meaning === 'due';

/** An invoice may give a total for each section, and then their sum. */
function sectionVotes(amounts: readonly Amount[]): Vote<number>[] {
  const sections = amounts.filter(isTotal).map(({ cents }) => cents);
  const last = sections.pop();
  return sections.length > 1 && last === sumBy(sections, Number) ? [{ value: last, weight: SUM_WEIGHT }] : [];
}

/**
 * Of two totals, the real one is the other plus VAT, the other after a discount or a charge,
 * or the other before a deposit or a gift card paid part of it.
 */
function settleVotes(amounts: readonly Amount[], votes: readonly Vote<number>[]): Vote<number>[] {
  const [one, other] = tally(votes).map(({ value }) =>
    amounts.find(({ cents, meaning }) => cents === value && meaning),
  );
  if (!one || !other) return [];
  const [earlier, later] = one.lineIndex < other.lineIndex ? [one, other] : [other, one];
  const difference = amounts.find(({ cents }) => Math.abs(cents) === Math.abs(one.cents - other.cents));
  if (difference?.meaning === 'vat') return [{ value: Math.max(one.cents, other.cents), weight: SUM_WEIGHT }];

  if (difference?.meaning === 'paid' && isTotal(earlier) && earlier.cents > later.cents && later.cents > 0)
    return [{ value: earlier.cents, weight: PAID_IN_PARTS_WEIGHT }];

  const liesBetween =
    difference && difference.lineIndex > earlier.lineIndex && difference.lineIndex < later.lineIndex;
  return liesBetween && later.meaning === 'total' ? [{ value: later.cents, weight: SUM_WEIGHT }] : [];
}

function isInOtherCurrency(text: string): boolean {
  // OCR now and then takes a € for a £.
  return (text.match(OTHER_CURRENCY)?.length ?? 0) > (SIGN_OF_EUROS.test(text) ? 1 : 0);
}

/** What the purchase cost, in cents, with the weight of the evidence. Not for a refund or another currency. */
export function findTotal(lines: readonly string[]): Vote<number> | undefined {
  const text = lines.join('\n');
  if (isInOtherCurrency(text) || REFUND_HEADING.test(text)) return undefined;

  const amounts = printedAmounts(lines)
    .filter(({ cents }) => cents !== 0)
    .map((amount) => ({ ...amount, meaning: meaningOf(amount.label) }));
  const votes = [
    ...amounts.flatMap((amount, index) => labelVote(amount, amounts[index + 1])),
    ...cashVotes(amounts),
    ...sectionVotes(amounts),
  ];

  const total = winner([...votes, ...settleVotes(amounts, votes)], 1);
  if (!total || total.weight < MIN_WEIGHT) return undefined;
  // The card slip of a refund prints the amount without its minus.
  const isRefund = amounts.find(isTotal)?.cents === -total.value;
  return !isRefund && stored.positiveCents.safeParse(total.value).success ? total : undefined;
}

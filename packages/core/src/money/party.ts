import { withoutAccents } from '../language';
import { groupBy } from '../lists';
import { type Booking, newestFirst } from './booking';

const PAYMENT_PROVIDER =
  /^(?:ccv|bck|sumup|zettle_?|iz|sq|pay\.nl|paypal|mol|nya|sepay) ?\* ?| (?:via|by) .*$/g;
const LEGAL_FORM = /\b(?:b\.? ?v|n\.? ?v|v\.?o\.?f)\b\.?/g;
const BRANCH_NUMBER_ONWARDS = /^(\P{L}*\p{L}.*?) [a-z]{0,2}\d{2,}.*$/u;

/** One spelling for a counterparty: `CCV*Albert Heijn 1403 ZAANDAM` and `Albert Heijn B.V.` give `albert heijn`. */
export function partyKey(name: string | undefined): string {
  return withoutAccents(name ?? '')
    .toLowerCase()
    .replace(PAYMENT_PROVIDER, '')
    .replace(LEGAL_FORM, '')
    .replace(BRANCH_NUMBER_ONWARDS, '$1')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .trim()
    .slice(0, 100);
}

const TELLS_NOTHING = new Set(
  `van der den het aan voor the and mevr dhr fam familie stichting nederland
  gastouder gastouders gastouderbureau gastouderopvang gob kinderopvang opvang bureau`.split(/\s+/),
);

export function tellingWords(key: string): string[] {
  return key.split(' ').filter((word) => word.length > 2 && !TELLS_NOTHING.has(word));
}

const mayBeInitials = ({ length }: string): boolean => length > 1 && length < 4;

/** `ah` resembles `albert heijn`, but `anna hoek` does not, so initials have a mark for either end. */
function marks(key: string, asShort: string, asFull: string): string[] {
  if (!key) return [];
  const words = key.split(' ');
  const initials = words.map((word) => word.charAt(0)).join('');
  const found = [`=${words.join('')}`, ...tellingWords(key)];
  if (mayBeInitials(key)) found.push(asShort + key);
  if (mayBeInitials(initials)) found.push(asFull + initials);
  return found;
}

/** What to file a key under, so that those that resemble it find it without trying every name. */
export const marksOf = (key: string): string[] => marks(key, '<', '>');
/** Where the keys that resemble this one are filed. */
export const marksSoughtBy = (key: string): string[] => marks(key, '>', '<');

// No mark of a name has a space.
const EVERY_NAME = ' all';
const FITS_OTHER_NAMES = ' other names';

/** Its marks, for lists in which some, such as those without a name, also fit names that they do not resemble. */
export function nameLabels(key: string, fitsOtherNames = false): string[] {
  return [EVERY_NAME, ...(fitsOtherNames ? [FITS_OTHER_NAMES] : []), ...marksOf(key)];
}

/** Shares one with `nameLabels` when the keys resemble each other, or either fits other names. */
export function nameLabelsSought(key: string, fitsOtherNames = false): string[] {
  return [fitsOtherNames ? EVERY_NAME : FITS_OTHER_NAMES, ...marksSoughtBy(key)];
}

/** Whether two keys are spelled alike or share a telling word, as her `jansen` does with the bank's `hr p jansen`. */
export function partiesResemble(a: string, b: string): boolean {
  return resemblesAnyOf([a])(b);
}

/** `partiesResemble` for many keys at once. */
export function resemblesAnyOf(keys: readonly string[]): (key: string) => boolean {
  const filed = new Set(keys.flatMap(marksOf));
  return (key) => marksSoughtBy(key).some((mark) => filed.has(mark));
}

/** How she last booked a counterparty, which is the best guess for the next time. */
export interface Habit {
  readonly counterparty: string;
  readonly categoryId: string;
  readonly businessSharePct: number;
}

function habitOf(booking: Booking): Habit {
  const { counterparty = '', categoryId } = booking;
  return {
    counterparty,
    categoryId,
    businessSharePct: booking.kind === 'expense' ? booking.businessSharePct : 100,
  };
}

/** By `partyKey`, the most recent first. Pass bookings of one side. */
export function habitsOf(bookings: readonly Booking[]): Map<string, Habit> {
  const byName = groupBy([...bookings].sort(newestFirst), ({ counterparty }) => counterparty);
  const habits = new Map<string, Habit>();
  for (const [name, [latest]] of byName) {
    const key = partyKey(name);
    if (key && latest && !habits.has(key)) habits.set(key, habitOf(latest));
  }
  return habits;
}

const MAX_SUGGESTIONS = 3;

/** The latest counterparties that fit what she has typed so far. */
export function suggestedHabits(habits: ReadonlyMap<string, Habit>, typedName: string): Habit[] {
  const typedKey = partyKey(typedName);
  return [...habits]
    .filter(([key]) => key.includes(typedKey))
    .slice(0, MAX_SUGGESTIONS)
    .map(([, habit]) => habit);
}

import { type Day, parseDay } from '../dates';
import { type Vote, winner } from './tally';

const MONTH_NAME = '(?:jan|feb|mrt|maa|m[aä]r|apr|mei|ma[iy]|jun|jul|aug|sep|o[ck]t|nov|de[cz])[a-z]{0,6}';
const START = String.raw`(?<![\d/]|\d[-.,])`;
const YEAR = String.raw`(?<year>20\d\d|\d\d)(?!\d|[-./:,]\d)`;
const NOTATIONS = [
  String.raw`${START}(?<day>\d\d?) ?(?<mark>[-/]) ?(?<month>\d\d?) ?\k<mark> ?${YEAR}`,
  String.raw`${START}(?<day>\d\d?)[.,] ?(?<month>\d\d?)[.,] ?${YEAR}`,
  String.raw`${START}(?<year>20\d\d)[-/.](?<month>\d\d)[-/.](?<day>\d\d)(?![\d/]|[-.]\d)`,
  String.raw`${START}(?<day>\d\d?)(?:st|nd|rd|th)?[-./ ]{0,2}(?<month>${MONTH_NAME})[-.,/ '’]{0,3}${YEAR}`,
  String.raw`\b(?<month>${MONTH_NAME})\.? ?(?<day>[\do]\d|\d)(?:st|nd|rd|th)?(?:,? (?=20\d\d)| ?['’‘"”] ?)${YEAR}`,
].map((notation) => new RegExp(notation, 'g'));

const OTHER_MONTH_SPELLINGS: Record<string, string> = { mär: 'mrt', mai: 'mei', dez: 'dec' };
const START_OF_PERIOD = /^ ?(?:t\/m|tot|to|bis) \d/;
const CLOCK = /\b\d\d?:[0-5]\d\b/;

/** The first that fits the words before a date says how likely that is the day of the purchase. */
const LABEL_WEIGHTS = [
  [
    /verval|geldig|ruil|retour|uiterlijk|\b(v[oó]{2}r|tot|t\/m|tht|due|until|by|bis|vanaf)\b|exp|valid|g.ltig|f.llig|geboor|ingang|periode(?!:? ?\d{4} )/,
    0,
  ],
  [/(factuur|nota) ?da|datum factuur|invoice date|date of issue|rechnungsdatum|bondatum|aankoopdatum/, 8],
  [/order|bestel|lever|bezorg|verzend|liefer|deliver|ship/, 1],
  [/\b(datum|date)\b/, 4],
] as const;
const PLAIN_WEIGHT = 2;
const CLOCK_WEIGHT = 2;

interface PrintedDate {
  readonly day: Day;
  readonly start: number;
  readonly end: number;
}

/** Undoes OCR's letter for a zero, where a date must be meant. */
function mendZeros(line: string): string {
  return line.replace(/\b[\do]{2}[-/.][\do]{2}[-/.][\do]{2,4}\b/g, (date) => date.replaceAll('o', '0'));
}

function datesOnLine(line: string): PrintedDate[] {
  return NOTATIONS.flatMap((notation) => Array.from(line.matchAll(notation)))
    .flatMap(({ 0: printed, index, groups: { day = '', month = '', year } = {} }) => {
      const shortMonth = month.slice(0, 3);
      const parsed = parseDay(
        `${day.replace('o', '0')} ${OTHER_MONTH_SPELLINGS[shortMonth] ?? shortMonth} ${year}`,
      );
      return parsed.ok ? [{ day: parsed.value, start: index, end: index + printed.length }] : [];
    })
    .sort((a, b) => a.start - b.start);
}

/** An invoice may put a row of headings above a row of dates. */
function headingsAbove(above: string, count: number): string[] {
  const headings = /\d/.test(above) ? [] : (above.match(/\S+ date\b|\S*datum\b/g) ?? []);
  return headings.length === count ? headings : [];
}

function votesOnLine(line: string, above: string): Vote<Day>[] {
  const dates = datesOnLine(line);
  const headings = headingsAbove(above, dates.length);
  return dates.map(({ day, start, end }, index) => {
    if (START_OF_PERIOD.test(line.slice(end))) return { value: day, weight: 0 };
    const label = `${headings[index] ?? ''} ${line.slice(dates[index - 1]?.end ?? 0, start).slice(-30)}`;
    const weight = LABEL_WEIGHTS.find(([pattern]) => pattern.test(label))?.[1] ?? PLAIN_WEIGHT;
    return { value: day, weight: weight > 0 && CLOCK.test(line) ? weight + CLOCK_WEIGHT : weight };
  });
}

/** The day of the purchase, which is never after `today`. Numbers are read day first. */
export function findDate(lines: readonly string[], today: Day): Vote<Day> | undefined {
  const lowered = lines.map((line) => mendZeros(line.toLowerCase()));
  const votes = lowered.flatMap((line, index) => votesOnLine(line, lowered[index - 1] ?? ''));
  return winner(
    votes.filter(({ value }) => value <= today),
    1,
  );
}

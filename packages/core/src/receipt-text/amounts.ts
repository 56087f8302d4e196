import { parseCents } from '../amounts';

export interface PrintedAmount {
  readonly cents: number;
  /** In lower case: the words between the amount before it, or the start of the line, and this one. */
  readonly label: string;
  readonly lineIndex: number;
  /** All the amounts on its line. */
  readonly row: readonly number[];
}

const AMOUNT = new RegExp(
  [
    String.raw`(?<![\d.,/])(?<minus>[-−](?:€ ?)?(?=\d)|(?<=€ ?)[-−] )?`,
    String.raw`(?<euros>[1-9]\d{0,2}(?:[.,]\d{3})+|(?<=€ ?)[1-9]\d? \d{3}|[1-9]\d{0,5}|0)`,
    String.raw` ?(?:[.,] ?(?<cents>\d\d)|,[-–=])`,
    // Not the start of a date or a longer number, a percentage, a weight or a time.
    String.raw`(?![\d]|[-./:,]\d| ?(?:%|kg\b|uur\b|uhr\b))(?<minusAfter>-(?!-))?`,
  ].join(''),
  'g',
);

const INCLUDED_PART = /\((?:in[ck]l|waarvan)[^)]*\)/g;

/** Undoes OCR's letters for digits, where an amount must be meant. */
function mendDigits(line: string): string {
  return line.replace(/(?<=eur ?|€ ?|\s)[\doil]{1,4}[.,] ?[\doil]{2}(?![a-z])/g, (amount) =>
    /\d/.test(amount) ? amount.replace(/o/g, '0').replace(/[il]/g, '1') : amount,
  );
}

function amountsOnLine(line: string): Pick<PrintedAmount, 'cents' | 'label'>[] {
  let labelStart = 0;
  return Array.from(line.matchAll(AMOUNT)).flatMap(({ 0: printed, index, groups = {} }) => {
    const label = line.slice(labelStart, index).trim();
    labelStart = index + printed.length;
    const size = parseCents(`${groups.euros?.replace(/\D/g, '')},${groups.cents ?? '00'}`);
    return size.ok ? [{ label, cents: groups.minus || groups.minusAfter ? -size.value : size.value }] : [];
  });
}

/** An invoice may put a row of headings above a row of nothing but figures. */
function underHeadings(line: string, above: string): string {
  const headings = above.split('\t');
  const cells = line.split('\t');
  if (cells.length < 2 || cells.length !== headings.length || /[a-z]{4}/.test(line) || /\d[.,]\d/.test(above))
    return line;
  return cells.map((cell, column) => `${headings[column]} ${cell}`).join('\t');
}

export function printedAmounts(lines: readonly string[]): PrintedAmount[] {
  const lowered = lines.map((line) => mendDigits(line.toLowerCase().replace(INCLUDED_PART, '')));
  return lowered.flatMap((line, lineIndex) => {
    const above = lowered[lineIndex - 1] ?? '';
    const amounts = amountsOnLine(underHeadings(line, above));
    const row = amounts.map(({ cents }) => cents);
    return amounts.map(({ cents, label }) => {
      // An amount by itself belongs to the words above it.
      const standsAlone = row.length === 1 && /^\W*(euro?)?\W*$/.test(label) && !/\d[.,]\d/.test(above);
      return { cents, lineIndex, row, label: standsAlone ? `${above} ${label}` : label };
    });
  });
}

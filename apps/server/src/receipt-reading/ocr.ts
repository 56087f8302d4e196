import { readReceiptText } from '@childminder/core/receipt-text';
import {
  cropToPaper,
  edit,
  eraseRows,
  evenOut,
  type Picture,
  shrink,
  straighten,
  thickenPrint,
  toPicture,
  turn,
} from './picture';
import { type Line, recognize, type Word, workerFor } from './tesseract';

const FIRST_LOOK_PIXELS = 2_500_000;
const MAX_LOOK_PIXELS = 8_000_000;
const FIRM_CONFIDENCE = 75;
const CONFIDENCE_LEVELS = [0, 50, FIRM_CONFIDENCE];
const SURE_CONFIDENCE = 80;
const ENOUGH_SURE_WORDS = 8;
/** A date in the future is misread, and so worth another look. */
const ANY_DAY = '2099-12-31';

/** Tesseract's mistakes differ with the model and with the size of the print, so its readings check each other. */
const CLOSER_LOOKS = [
  { model: 'nld', wordHeight: 19, stretch: 0.9, thicken: true },
  { model: 'eng', wordHeight: 22, stretch: 1, thicken: false },
  { model: 'nld', wordHeight: 23, stretch: 0.85, thicken: true },
  { model: 'eng', wordHeight: 24, stretch: 1.25, thicken: true },
  { model: 'nld', wordHeight: 15, stretch: 1, thicken: true },
  { model: 'eng', wordHeight: 28, stretch: 1.25, thicken: false },
] as const;

function textOf(lines: readonly Line[], minConfidence = 0): string {
  return lines
    .map(({ words }) =>
      words.flatMap(({ text, confidence }) => (confidence >= minConfidence ? [text] : [])).join(' '),
    )
    .join('\n');
}

function sureWordsOf(lines: readonly Line[]): Word[] {
  return lines
    .flatMap(({ words }) => words)
    .filter(({ text, confidence }) => confidence >= SURE_CONFIDENCE && /\w{4}/.test(text));
}

/** Without what Tesseract makes of specks and of the paper's edge. */
function printOf({ words }: Line): Word[] {
  return words.filter(({ text }) => /\w\w/.test(text));
}

function deservesAnotherLook(line: Line): boolean {
  if (printOf(line).some(({ confidence }) => confidence < FIRM_CONFIDENCE)) return true;
  const { date, totalCents } = readReceiptText(textOf([line]), ANY_DAY);
  return date !== null || totalCents !== null;
}

/** The lines that need no other look, which is most of a clear receipt. A line is read best among its neighbours. */
function linesDone(lines: readonly Line[]): Line[] {
  const deserving = lines.map(deservesAnotherLook);
  return lines.filter(
    (line, index) =>
      printOf(line).length > 0 && !deserving.slice(Math.max(0, index - 1), index + 2).includes(true),
  );
}

/** A phone held flat above a table does not know which way is up. */
async function lookUpright(evened: Picture): Promise<{ picture: Picture; lines: Line[] } | undefined> {
  let best: { picture: Picture; lines: Line[]; sureCount: number } | undefined;
  for (const degrees of [0, 90, 270, 180]) {
    const picture = await straighten(await turn(evened, degrees));
    const lines = await recognize(await shrink(picture, FIRST_LOOK_PIXELS), 'nld', picture.height);
    const sureCount = sureWordsOf(lines).length;
    if (sureCount > (best?.sureCount ?? 0)) best = { picture, lines, sureCount };
    if (sureCount >= ENOUGH_SURE_WORDS) break;
  }
  return best;
}

/** The text of a picture, read in another way each time. Stop asking once the readings agree. */
export async function* readingsOf(original: Picture): AsyncIterable<readonly string[]> {
  const [evened] = await Promise.all([cropToPaper(original).then(evenOut), workerFor('nld')]);
  const first = await lookUpright(evened);
  if (!first) return;
  const { picture } = first;
  let open = first.lines;
  yield CONFIDENCE_LEVELS.map((level) => textOf(open, level));

  const heights = sureWordsOf(open)
    .map(({ height }) => height)
    .sort((a, b) => a - b);
  const usualHeight = heights[heights.length >> 1] ?? 1;
  const largestScale = Math.sqrt(MAX_LOOK_PIXELS / (picture.width * picture.height));
  const thickened = await thickenPrint(picture, usualHeight);
  const done: Line[] = [];
  for (const { model, wordHeight, stretch, thicken } of CLOSER_LOOKS) {
    done.push(...linesDone(open));
    open = open.filter((line) => !done.includes(line));

    const scale = Math.min(wordHeight / usualHeight, largestScale);
    const size = {
      width: Math.ceil(picture.width * scale * stretch),
      height: Math.ceil(picture.height * scale),
    };
    const rest = eraseRows(thicken ? thickened : picture, done, open);
    const resized = await toPicture(edit(rest).resize({ ...size, fit: 'fill' }));
    open = await recognize(resized, model, picture.height);
    const lines = [...done, ...open].sort((a, b) => a.top + a.bottom - b.top - b.bottom);
    yield CONFIDENCE_LEVELS.map((level) => textOf(lines, level));
  }
}

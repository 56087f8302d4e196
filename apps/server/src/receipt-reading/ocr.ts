import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM, type Word, type Worker } from 'tesseract.js';
import { edit, evenOut, type Picture, shrink, straighten, toPicture, turn } from './picture';

const DATA_FOLDER = dirname(createRequire(import.meta.url).resolve('@tesseract.js-data/nld/package.json'));
const FIRST_LOOK_PIXELS = 2_500_000;
const MAX_LOOK_PIXELS = 8_000_000;
const SURE_CONFIDENCE = 80;
const ENOUGH_SURE_WORDS = 8;

/** Tesseract's mistakes differ with the size of the print and the layout it expects, so looks can be compared. */
const CLOSER_LOOKS = [
  { wordHeight: 26, stretch: 1.3, layout: PSM.SINGLE_BLOCK },
  { wordHeight: 36, stretch: 1, layout: PSM.SINGLE_COLUMN },
  { wordHeight: 20, stretch: 1.15, layout: PSM.SINGLE_BLOCK },
  { wordHeight: 30, stretch: 1, layout: PSM.SPARSE_TEXT },
] as const;

interface Look {
  readonly text: string;
  readonly sureWords: readonly Word[];
}

let worker: Promise<Worker> | undefined;

async function look(picture: Picture, layout: PSM): Promise<Look> {
  // With a path and no cache, nothing is downloaded or written.
  worker ??= createWorker('nld', OEM.LSTM_ONLY, {
    langPath: join(DATA_FOLDER, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  const tesseract = await worker;
  await tesseract.setParameters({
    tessedit_pageseg_mode: layout,
    user_defined_dpi: '300',
    tessedit_do_invert: '0',
  });
  const png = await edit(picture).toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
  const { data } = await tesseract.recognize(png, {}, { text: true, blocks: true });
  const sureWords = (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .flatMap(({ words }) => words)
    .filter(({ text, confidence }) => confidence >= SURE_CONFIDENCE && /\w{4}/.test(text));
  return { text: data.text, sureWords };
}

interface UprightLook extends Look {
  readonly picture: Picture;
  /** From the words' boxes to `picture`. */
  readonly zoom: number;
}

/** A phone held flat above a table does not know which way is up. */
async function lookUpright(evened: Picture): Promise<UprightLook | undefined> {
  let best: UprightLook | undefined;
  for (const degrees of [0, 90, 270, 180]) {
    const picture = await straighten(await turn(evened, degrees));
    const small = await shrink(picture, FIRST_LOOK_PIXELS);
    const seen = await look(small, PSM.SINGLE_BLOCK);
    if (seen.sureWords.length > (best?.sureWords.length ?? 0)) {
      best = { ...seen, picture, zoom: picture.width / small.width };
    }
    if (seen.sureWords.length >= ENOUGH_SURE_WORDS) break;
  }
  return best;
}

/** The text of a picture, read in another way each time. Stop asking once the readings agree. */
export async function* readingsOf(original: Picture): AsyncIterable<string> {
  const first = await lookUpright(await evenOut(original));
  if (!first) return;
  yield first.text;

  const { picture, sureWords, zoom } = first;
  const heights = sureWords.map(({ bbox }) => (bbox.y1 - bbox.y0) * zoom).sort((a, b) => a - b);
  const usualHeight = heights[heights.length >> 1] ?? 1;
  const largestScale = Math.sqrt(MAX_LOOK_PIXELS / (picture.width * picture.height));
  for (const { wordHeight, stretch, layout } of CLOSER_LOOKS) {
    const scale = Math.min(wordHeight / usualHeight, largestScale);
    const size = {
      width: Math.ceil(picture.width * scale * stretch),
      height: Math.ceil(picture.height * scale),
    };
    yield (await look(await toPicture(edit(picture).resize({ ...size, fit: 'fill' })), layout)).text;
  }
}

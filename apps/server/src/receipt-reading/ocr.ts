import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM, type Word, type Worker } from 'tesseract.js';
import {
  cropToPaper,
  edit,
  evenOut,
  type Picture,
  shrink,
  straighten,
  thickenPrint,
  toPicture,
  turn,
} from './picture';

type Model = 'nld' | 'eng';

const FIRST_LOOK_PIXELS = 2_500_000;
const MAX_LOOK_PIXELS = 8_000_000;
const CONFIDENCE_LEVELS = [0, 50, 75];
const SURE_CONFIDENCE = 80;
const ENOUGH_SURE_WORDS = 8;

/** Tesseract's mistakes differ with the model and with the size of the print, so its readings check each other. */
const CLOSER_LOOKS = [
  { model: 'nld', wordHeight: 19, stretch: 0.9, thicken: true },
  { model: 'eng', wordHeight: 22, stretch: 1, thicken: false },
  { model: 'nld', wordHeight: 23, stretch: 0.85, thicken: true },
  { model: 'eng', wordHeight: 24, stretch: 1.25, thicken: true },
  { model: 'nld', wordHeight: 15, stretch: 1, thicken: true },
  { model: 'eng', wordHeight: 28, stretch: 1.25, thicken: false },
] as const;

interface Look {
  /** One for each of `CONFIDENCE_LEVELS`. */
  readonly texts: readonly string[];
  readonly sureWords: readonly Word[];
}

const workers: Partial<Record<Model, Promise<Worker>>> = {};

async function startWorker(model: Model): Promise<Worker> {
  const folder = dirname(createRequire(import.meta.url).resolve(`@tesseract.js-data/${model}/package.json`));
  // With a path and no cache, nothing is downloaded or written.
  const worker = await createWorker(model, OEM.LSTM_ONLY, {
    langPath: join(folder, '4.0.0_best_int'),
    cacheMethod: 'none',
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_BLOCK,
    user_defined_dpi: '300',
    tessedit_do_invert: '0',
  });
  return worker;
}

async function look(picture: Picture, model: Model): Promise<Look> {
  workers[model] ??= startWorker(model);
  const png = await edit(picture).toColourspace('b-w').png({ compressionLevel: 1 }).toBuffer();
  const { data } = await (await workers[model]).recognize(png, {}, { text: false, blocks: true });
  const lines = (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap((paragraph) => paragraph.lines);

  const textFrom = (minConfidence: number): string =>
    lines
      .map(({ words }) =>
        words.flatMap(({ text, confidence }) => (confidence >= minConfidence ? [text] : [])).join(' '),
      )
      .join('\n');
  return {
    texts: CONFIDENCE_LEVELS.map(textFrom),
    sureWords: lines
      .flatMap(({ words }) => words)
      .filter(({ text, confidence }) => confidence >= SURE_CONFIDENCE && /\w{4}/.test(text)),
  };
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
    const seen = await look(small, 'nld');
    if (seen.sureWords.length > (best?.sureWords.length ?? 0))
      best = { ...seen, picture, zoom: picture.width / small.width };
    if (seen.sureWords.length >= ENOUGH_SURE_WORDS) break;
  }
  return best;
}

/** The text of a picture, read in another way each time. Stop asking once the readings agree. */
export async function* readingsOf(original: Picture): AsyncIterable<readonly string[]> {
  const first = await lookUpright(await evenOut(await cropToPaper(original)));
  if (!first) return;
  yield first.texts;

  const { picture, sureWords, zoom } = first;
  const heights = sureWords.map(({ bbox }) => (bbox.y1 - bbox.y0) * zoom).sort((a, b) => a - b);
  const usualHeight = heights[heights.length >> 1] ?? 1;
  const largestScale = Math.sqrt(MAX_LOOK_PIXELS / (picture.width * picture.height));
  const thickened = await thickenPrint(picture, usualHeight);
  for (const { model, wordHeight, stretch, thicken } of CLOSER_LOOKS) {
    const scale = Math.min(wordHeight / usualHeight, largestScale);
    const size = {
      width: Math.ceil(picture.width * scale * stretch),
      height: Math.ceil(picture.height * scale),
    };
    yield (
      await look(await toPicture(edit(thicken ? thickened : picture).resize({ ...size, fit: 'fill' })), model)
    ).texts;
  }
}

import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { Picture, Rows } from './picture';

export type Model = 'nld' | 'eng';

export interface Word {
  readonly text: string;
  /** From 0 to 100. */
  readonly confidence: number;
  readonly height: number;
}

export interface Line extends Rows {
  readonly words: readonly Word[];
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

/** Starts on a thread of its own at the first call. */
export function workerFor(model: Model): Promise<Worker> {
  workers[model] ??= startWorker(model);
  return workers[model];
}

/** The lines of a picture, measured as if it were `fullHeight` high. */
export async function recognize(
  { pixels, width, height }: Picture,
  model: Model,
  fullHeight: number,
): Promise<Line[]> {
  // A PGM file, which takes no time to write or to read.
  const image = Buffer.concat([Buffer.from(`P5 ${width} ${height} 255\n`), pixels]);
  const { data } = await (await workerFor(model)).recognize(image, {}, { text: false, blocks: true });
  const zoom = fullHeight / height;
  return (data.blocks ?? [])
    .flatMap(({ paragraphs }) => paragraphs)
    .flatMap(({ lines }) => lines)
    .map(({ bbox, words }) => ({
      top: Math.floor(bbox.y0 * zoom),
      bottom: Math.ceil(bbox.y1 * zoom),
      words: words.map(({ text, confidence, bbox: { y0, y1 } }) => ({
        text,
        confidence,
        height: (y1 - y0) * zoom,
      })),
    }));
}

import type { PhotoOptions, PhotoResult } from './photo.types';
import { askWorker } from './web-worker';

/** Long enough to serve the next photo of a receipt book. */
const IDLE_MS = 500;

const idle: { worker: Worker; timer: ReturnType<typeof setTimeout> }[] = [];

function takeWorker(): Worker {
  const waiting = idle.pop();
  clearTimeout(waiting?.timer);
  return waiting?.worker ?? new Worker(new URL('./photo.worker', window.location.href));
}

function keepForNow(worker: Worker): void {
  idle.push({ worker, timer: setTimeout(() => idle.shift()?.worker.terminate(), IDLE_MS) });
}

/** Draws an image afresh as an upright JPEG, which leaves its location and other metadata behind. */
export async function preparePhoto(bytes: Uint8Array, options: PhotoOptions): Promise<PhotoResult> {
  const worker = takeWorker();
  try {
    const photo = await askWorker<PhotoResult>(worker, [bytes, options]);
    keepForNow(worker);
    return photo;
  } catch (error) {
    worker.terminate();
    throw error;
  }
}

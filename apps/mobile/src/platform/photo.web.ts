import type { PreparePhoto } from './photo.types';
import { workerPool } from './web-worker';

const ask = workerPool(() => new Worker(new URL('./photo.worker', window.location.href)));

export const preparePhoto: PreparePhoto = (bytes, options) => ask([bytes, options], [bytes.buffer]);

import { test } from './browser';
import type { Driver, Start } from './driver';

export { expect } from './browser';

/** Runs in Chromium. Jest swaps this module for its phone twin and runs the same file as iOS and Android. */
export function scenario(name: string, start: Start, play: (app: Driver) => Promise<void>): void {
  test(name, async ({ open }) => play(await open(start)));
}

import { type BrowserContext, type BrowserContextOptions, test as base, expect } from '@playwright/test';
import { Account } from './account';
import { BrowserDriver } from './browser-driver';
import { type BuiltServer, startBuiltServer } from './built-server';
import { DEFAULT_NOW, type Start } from './driver';

export { expect };

interface Opening extends Start {
  /** Another browser for an account that exists. */
  readonly account?: Account;
  /** Stops at the sign-in screen. */
  readonly signedOut?: boolean;
  readonly device?: BrowserContextOptions;
}

// Chromium logs every refused or unanswered request, and those are part of working offline.
const NETWORK_NOISE = /^Failed to load resource/;

export const test = base.extend<
  { errors: string[]; open: (opening?: Opening) => Promise<BrowserDriver> },
  { server: BuiltServer }
>({
  server: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const server = await startBuiltServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** Any console error fails the test. A test that expects one takes it out of this list. */
  // biome-ignore lint/correctness/noEmptyPattern: as above
  errors: async ({}, use) => {
    const errors: string[] = [];
    await use(errors);
    expect(errors).toEqual([]);
  },

  /** Opens the app in a browser of its own. */
  open: async ({ browser, server, errors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (opening = {}) => {
      const context = await browser.newContext(opening.device);
      contexts.push(context);
      context.on('weberror', (event) => errors.push(String(event.error().stack)));
      context.on('console', (message) => {
        if (message.type() === 'error' && !NETWORK_NOISE.test(message.text())) errors.push(message.text());
      });
      await context.clock.setSystemTime(opening.now ?? DEFAULT_NOW);

      const app = new BrowserDriver(
        opening.account ?? (await Account.create(server, opening)),
        await context.newPage(),
      );
      await app.goto('/');
      if (!opening.signedOut) await app.begin(opening);
      return app;
    });
    for (const context of contexts) await context.close();
  },
});

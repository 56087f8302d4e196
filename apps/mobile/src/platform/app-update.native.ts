import type { AppUpdate } from './app-update.types';

/** On a phone the store installs and updates the app. */
export const appUpdate: AppUpdate = { install: () => undefined, useSwitch: () => undefined };

// Zod would compile schemas with `new Function`, which the web app's content security policy forbids.
// This is its way to be told so before it has loaded; the dashboard does not need it.
Object.assign(globalThis, { __zod_globalConfig: { jitless: true } });

/**
 * Starts outside the bundle's own call. React makes a few errors as it loads, and for a stack trace that runs
 * through that call, Chromium with a debugger attached parses the whole bundle again.
 */
export function launch(start: () => void): void {
  queueMicrotask(start);
}

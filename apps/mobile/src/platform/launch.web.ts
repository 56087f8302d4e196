/**
 * Starts outside the bundle's own call. React makes a few errors as it loads, and for a stack trace that runs
 * through that call, Chromium with a debugger attached parses the whole bundle again.
 */
export function launch(start: () => void): void {
  queueMicrotask(start);
}

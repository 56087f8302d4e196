/** The phone runs the root component as soon as the bundle returns, so it must be registered by then. */
export function launch(start: () => void): void {
  start();
}

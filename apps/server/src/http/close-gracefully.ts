import type { App } from './app';

/** Below the 30 seconds after which most process managers kill. */
const GRACE_MS = 25_000;

/** Takes no new connections, lets running requests finish, and cuts off what still hangs after the grace time. */
export async function closeGracefully(app: App): Promise<void> {
  // Node closes only the connections that are idle at the start; one that is kept alive after its reply stays.
  const closingIdle = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
  try {
    await app.close();
  } finally {
    clearInterval(closingIdle);
    clearTimeout(deadline);
  }
}

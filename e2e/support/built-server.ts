import { AS_BUILT, spawnServer } from '../../apps/server/src/testing/server-process';
import { makeTestPlace } from '../../apps/server/src/testing/test-place';

export interface BuiltServer {
  readonly url: string;
  readonly dataDir: string;
  /** Stops, does `meanwhile`, and starts on the same address and data. */
  restart(meanwhile?: () => Promise<void>): Promise<void>;
  /** Also removes its data. */
  stop(): Promise<void>;
}

/** The built server, as `npm start` runs it, on a free port and an empty data folder. */
export async function startBuiltServer(settings: Record<string, string> = {}): Promise<BuiltServer> {
  const place = await makeTestPlace({ sqliteOnly: true });
  const env = { ...place.env, ...settings };
  let running = await spawnServer(env, { command: AS_BUILT });
  const { url, dataDir } = running;

  async function endProcess(): Promise<void> {
    await running.kill('SIGTERM');
    process.stderr.write(running.output.stderr);
  }

  return {
    url,
    dataDir,
    async restart(meanwhile): Promise<void> {
      await endProcess();
      try {
        await meanwhile?.();
      } finally {
        running = await spawnServer({ ...env, PORT: new URL(url).port }, { command: AS_BUILT });
      }
    },
    async stop(): Promise<void> {
      await endProcess();
      await place.remove();
    },
  };
}

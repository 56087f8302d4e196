import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

async function serve(env: Record<string, string>) {
  const child = spawn(process.execPath, ['dist/server/main.js', 'serve'], {
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', (line) => {
      const address = /http:\/\/\S+/.exec(line)?.[0];
      if (address) resolve(new URL(address).origin);
    });
    exited.then(() => reject(new Error('The server did not start. Run `npm run build` first.')));
  });
  return {
    url,
    async stop() {
      child.kill();
      await exited;
    },
  };
}

/** The built server, as `npm start` runs it, on a free port and an empty data folder. */
export async function startBuiltServer(settings: Record<string, string> = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'childminder-'));
  const env = { DATA_DIR: dataDir, RATE_LIMIT_FACTOR: '100000', PORT: '0', ...settings };
  let running = await serve(env);
  const { url } = running;

  return {
    url,
    dataDir,
    async restart(meanwhile?: () => Promise<void>) {
      await running.stop();
      try {
        await meanwhile?.();
      } finally {
        running = await serve({ ...env, PORT: new URL(url).port });
      }
    },
    async stop() {
      await running.stop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type BuiltServer = Awaited<ReturnType<typeof startBuiltServer>>;

import { once } from 'node:events';
import { Worker, type WorkerOptions } from 'node:worker_threads';
import PQueue from 'p-queue';
import type { WriteName, Writer } from './writer';

export type Order = { readonly id: number; readonly name: WriteName; readonly input: unknown } | 'close';

export interface Answer {
  readonly id: number;
  readonly output?: unknown;
  /** Its fields, since an error that is cloned loses the code that tells a full disk. */
  readonly failure?: Pick<NodeJS.ErrnoException, 'name' | 'message' | 'stack' | 'code'>;
}

/** V8 would take up to 48 MB, for objects that live for one write. */
const YOUNG_HEAP_MB = 8;
/** Another route's write may have to wait until the thread has nothing left, and SQLite gives up after 5 seconds. */
const MAX_ORDERS_AT_THREAD = 10;

function startThread(options: WorkerOptions): Worker {
  // The build has the script as an entry point of its own. Tests and `npm run cli` run the source.
  if (!import.meta.url.endsWith('.ts'))
    return new Worker(new URL('./writer-thread.js', import.meta.url), options);
  // On Node 20, a thread does not inherit the loader.
  const [loader, script] = [import.meta.resolve('tsx/esm/api'), import.meta.resolve('./writer-thread.ts')];
  const source = `import(${JSON.stringify(loader)}).then(({ register }) => (register(), import(${JSON.stringify(script)})))`;
  return new Worker(source, { ...options, eval: true, execArgv: [] });
}

/**
 * SQLite stops its thread while it waits for the disk, which now and then takes a tenth of a second. With the
 * writes on a thread and a connection of their own, reading goes on meanwhile. Nobody listens for a crash of
 * that thread, so it ends the server, as one on the main thread does.
 */
export async function threadWriter(dataDir: string): Promise<Writer> {
  const thread = startThread({
    workerData: dataDir,
    resourceLimits: { maxYoungGenerationSizeMb: YOUNG_HEAP_MB },
  });
  await once(thread, 'message');

  const queue = new PQueue({ concurrency: MAX_ORDERS_AT_THREAD });
  const waiting = new Map<number, (answer: Answer) => void>();
  let lastId = 0;
  thread.on('message', (answer: Answer) => {
    waiting.get(answer.id)?.(answer);
    waiting.delete(answer.id);
  });

  function ask(name: WriteName, input: unknown): Promise<Answer> {
    const id = ++lastId;
    thread.postMessage({ id, name, input } satisfies Order);
    return new Promise((resolve) => waiting.set(id, resolve));
  }

  return {
    async write(name, input): Promise<never> {
      const { output, failure } = await queue.add(() => ask(name, input), { throwOnTimeout: true });
      if (failure) throw Object.assign(new Error(), failure);
      return output as never;
    },
    async close(): Promise<void> {
      await queue.onIdle();
      thread.postMessage('close' satisfies Order);
      await once(thread, 'exit');
    },
  };
}

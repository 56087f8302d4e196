import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { getPriority, setPriority } from 'node:os';
import { pathToFileURL } from 'node:url';
import { refuse } from '@childminder/core/result';
import PQueue from 'p-queue';
import { defineProblem, ProblemError } from '../http/problem';
import type { TaskInput, TaskMessage, TaskName, TaskOutput } from './tasks';

export const SANDBOX_LIMITS = { timeMs: 45_000, memoryBytes: 1024 ** 3, waitingTasks: 50, extraNiceness: 0 };
const MAX_NICENESS = 19;
const IDLE_MS = 60_000;

const BUSY = defineProblem(503, 'server-busy', {
  nl: 'Het is even te druk. Probeer het zo opnieuw.',
  en: 'It is too busy right now. Try again in a moment.',
});

type Run = <Name extends TaskName>(name: Name, input: TaskInput<Name>) => Promise<TaskOutput<Name>>;

/**
 * Opens files that anyone may have made, in a process of its own: one that hangs, crashes or eats memory
 * costs that file alone. The process starts on demand and ends when idle.
 */
export interface Sandbox {
  /** One at a time. Load the file inside `work`, so that those who wait hold no memory. */
  inTurn<Value>(work: (run: Run) => Promise<Value>): Promise<Value>;
  close(): Promise<void>;
}

function startProcess({ memoryBytes, extraNiceness }: typeof SANDBOX_LIMITS): ChildProcess {
  // The build has the script as an entry point of its own. Tests and `npm run cli` run the source.
  const isSource = import.meta.url.endsWith('.ts');
  const script = new URL(`./sandbox-process.${isSource ? 'ts' : 'js'}`, import.meta.url);
  const loader = isSource
    ? ['--import', pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href]
    : [];
  const child = fork(script, [String(memoryBytes)], {
    // Left alone, V8 compiles Tesseract on four threads at once.
    execArgv: ['--v8-pool-size=1', ...loader],
    serialization: 'advanced',
    // It gets none of the server's secrets, and the libraries' chatter about a file stays out of the log.
    env: {},
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  // At once: on Linux only the threads that start afterwards inherit it.
  if (child.pid) setPriority(child.pid, Math.min(getPriority() + extraNiceness, MAX_NICENESS));
  return child;
}

export function openSandbox(limits = SANDBOX_LIMITS): Sandbox {
  const queue = new PQueue({ concurrency: 1 });
  let child: ChildProcess | undefined;
  let timer: NodeJS.Timeout | undefined;

  function killAfter(ms: number): void {
    clearTimeout(timer);
    timer = setTimeout(() => child?.kill('SIGKILL'), ms).unref();
  }

  const run: Run = async (name, input) => {
    if (!child?.connected || child.killed) child = startProcess(limits);
    const finished = new AbortController();
    const answered = once(child, 'message', finished).then(([output]) =>
      output instanceof Error ? Promise.reject(output) : output,
    );
    const died = once(child, 'exit', finished).then(([code, signal]) =>
      // Both limits end in SIGKILL.
      signal === 'SIGKILL'
        ? refuse('file-too-complex')
        : Promise.reject(new Error(`The sandbox ended: ${signal ?? code}`)),
    );
    killAfter(limits.timeMs);
    // A message that cannot be sent means that the process has died, which `died` reports.
    child.send({ name, input } satisfies TaskMessage, () => undefined);
    return Promise.race([answered, died]).finally(() => {
      finished.abort();
      killAfter(IDLE_MS);
    });
  };

  return {
    async inTurn<Value>(work: (run: Run) => Promise<Value>): Promise<Value> {
      if (queue.size >= limits.waitingTasks) throw new ProblemError(BUSY, { retryAfterMs: 5000 });
      return queue.add(() => work(run), { throwOnTimeout: true });
    },
    async close(): Promise<void> {
      await queue.onIdle();
      clearTimeout(timer);
      child?.kill('SIGKILL');
    },
  };
}

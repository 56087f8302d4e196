import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Environment } from '../settings/settings';

// Tests, scripts and benchmarks all run from the repository's root.
const FROM_SOURCE = [process.execPath, '--import', 'tsx', 'apps/server/src/cli/main.ts'];
export const AS_BUILT = [process.execPath, 'dist/server/main.js'];

interface Launched {
  readonly child: ChildProcessWithoutNullStreams;
  readonly output: { stdout: string; stderr: string };
  readonly exitCode: Promise<number | null>;
}

/** Takes nothing from this process's settings, so that a test cannot reach a real installation. */
function launch([program = '', ...args]: readonly string[], env: Environment): Launched {
  const child = spawn(program, args, { env: { PATH: process.env.PATH, ...env } });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name].setEncoding('utf8').on('data', (text: string) => {
      output[name] += text;
    });
  }
  const killChild = (): void => void child.kill('SIGKILL');
  process.once('exit', killChild);
  const exitCode = once(child, 'close').then(([code]) => {
    process.off('exit', killChild);
    return code;
  });
  return { child, output, exitCode };
}

/** Runs `childminder-admin` to its end. */
export async function runCommand(
  args: readonly string[],
  env: Environment = {},
): Promise<{ exitCode: number | null; stdout: string; stderr: string }> {
  const { output, exitCode } = launch([...FROM_SOURCE, ...args], env);
  return { exitCode: await exitCode, ...output };
}

export interface ServerProcess {
  readonly url: string;
  readonly dataDir: string;
  readonly pid: number;
  readonly output: { readonly stdout: string; readonly stderr: string };
  /** Resolves with the exit code once the process has ended. */
  kill(signal: 'SIGTERM' | 'SIGKILL'): Promise<number | null>;
}

export interface LaunchOptions {
  /** A command that sets something up, and then becomes the command that follows it. */
  readonly wrapper?: readonly string[];
  /** Another way to run `childminder-admin` than from source. */
  readonly command?: readonly string[];
}

/** `serve` in a process of its own, on a free port unless `env` names one. */
export async function spawnServer(
  env: Environment,
  { wrapper = [], command = FROM_SOURCE }: LaunchOptions = {},
): Promise<ServerProcess> {
  const { child, output, exitCode } = launch([...wrapper, ...command, 'serve'], { PORT: '0', ...env });
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /running at (\S+)\n/.exec(output.stdout)?.[1];
      if (address) resolve(address);
    });
    void exitCode.then(() => reject(new Error(`The server ended before it listened: ${output.stderr}`)));
  });
  return {
    url,
    dataDir: String(env.DATA_DIR),
    pid: Number(child.pid),
    output,
    kill(signal) {
      child.kill(signal);
      return exitCode;
    },
  };
}

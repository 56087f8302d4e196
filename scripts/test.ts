import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa } from 'execa';
import { installChromiumIfMissing } from './chromium';

interface Tally {
  readonly passed: number;
  readonly failed: number;
  readonly skipped: number;
}

/** Vitest writes Jest's format; Playwright has `stats`. */
interface Report {
  readonly numPassedTests: number;
  readonly numFailedTests: number;
  readonly numPendingTests: number;
  readonly stats?: { readonly expected: number; readonly unexpected: number; readonly skipped: number };
}

const folder = await mkdtemp(join(tmpdir(), 'childminder-tests-'));

function tallyOf({ stats, ...report }: Report): Tally {
  return stats
    ? { passed: stats.expected, failed: stats.unexpected, skipped: stats.skipped }
    : { passed: report.numPassedTests, failed: report.numFailedTests, skipped: report.numPendingTests };
}

async function runSuite(runner: string, argsFor: (reportFile: string) => string[]): Promise<Tally> {
  const reportFile = join(folder, `${runner}.json`);
  const env = { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile };
  const { failed: crashed } = await execa(runner, argsFor(reportFile), {
    stdio: 'inherit',
    preferLocal: true,
    reject: false,
    env,
  });
  const tally = tallyOf(JSON.parse(await readFile(reportFile, 'utf8')));
  // A file that does not load fails the run without failing a test.
  return crashed ? { ...tally, failed: Math.max(1, tally.failed) } : tally;
}

await installChromiumIfMissing();
const tallies = [
  await runSuite('vitest', (file) => [
    'run',
    '--reporter=default',
    '--reporter=json',
    `--outputFile=${file}`,
  ]),
  await runSuite('jest', (file) => ['--config=apps/mobile/jest.config.js', '--json', `--outputFile=${file}`]),
  await runSuite('playwright', () => ['test', '--reporter=list,json']),
];
await rm(folder, { recursive: true });

const total = (key: keyof Tally): number => tallies.reduce((sum, tally) => sum + tally[key], 0);
const skipped = total('skipped') > 0 ? `, ${total('skipped')} skipped` : '';
console.log(`\n${total('passed')} passed, ${total('failed')} failed${skipped}`);
process.exitCode = total('failed') > 0 ? 1 : 0;

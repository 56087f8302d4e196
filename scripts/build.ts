import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

// Builds the parts named on the command line, or all of them, unless their sources are unchanged.

interface Part {
  readonly folder: string;
  readonly build: () => Promise<void>;
}

const PARTS: Record<string, Part> = {
  server: { folder: 'apps/server', build: async () => (await import('./build-server')).buildServer() },
  console: { folder: 'apps/console', build: async () => (await import('./build-console')).buildConsole() },
  web: { folder: 'apps/mobile', build: async () => (await import('./build-web')).buildWeb() },
  licences: { folder: 'package.json', build: async () => (await import('./build-licences')).buildLicences() },
};

const NOT_A_SOURCE = /^(\..*|node_modules|dist|ios|android|testing)$|\.test\.tsx?$/;

function sourcesIn(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path).flatMap((name) => (NOT_A_SOURCE.test(name) ? [] : sourcesIn(join(path, name))));
}

function fingerprint(name: string, { folder }: Part): string {
  const hash = createHash('sha256');
  for (const file of [folder, 'packages', 'package-lock.json', `scripts/build-${name}.ts`].flatMap(
    sourcesIn,
  )) {
    hash.update(file).update(readFileSync(file));
  }
  return hash.digest('hex');
}

const wanted = process.argv.slice(2);
mkdirSync('dist', { recursive: true });

for (const [name, part] of Object.entries(PARTS)) {
  const stamp = `dist/.${name}-built-from`;
  if (wanted.length > 0 && !wanted.includes(name)) continue;
  if (
    existsSync(`dist/${name}`) &&
    existsSync(stamp) &&
    readFileSync(stamp, 'utf8') === fingerprint(name, part)
  )
    continue;

  // In a process of its own, so that the build sees a list that it has just rewritten.
  execFileSync(process.execPath, [...process.execArgv, 'scripts/list-tax-tables.ts'], { stdio: 'inherit' });
  const builtFrom = fingerprint(name, part);
  if (wanted.length === 0) console.log(`Building the ${name}…`);
  await part.build();
  writeFileSync(stamp, builtFrom);
}

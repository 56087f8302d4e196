import { readFile, rm } from 'node:fs/promises';
import { build } from 'esbuild';

const TARGET = 'dist/server';

/**
 * Bundles the command with its libraries, at the versions that were tested. Those with native code or data
 * files cannot be bundled: they are the root package's `dependencies`, and all that an installation fetches.
 */
export async function buildServer(): Promise<void> {
  const { dependencies } = JSON.parse(await readFile('package.json', 'utf8'));
  await rm(TARGET, { recursive: true, force: true });
  await build({
    entryPoints: {
      main: 'apps/server/src/cli/main.ts',
      'sandbox-process': 'apps/server/src/receipt-reading/sandbox-process.ts',
      'writer-thread': 'apps/server/src/writer/writer-thread.ts',
    },
    outdir: TARGET,
    external: Object.keys(dependencies),
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    // CommonJS libraries inside the bundle still call require() for Node's own modules.
    banner: {
      js: "import { createRequire as bundleRequire } from 'node:module'; const require = bundleRequire(import.meta.url);",
    },
    logLevel: 'warning',
  });
}

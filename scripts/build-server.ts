import { readFile, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const SERVER_DIR = new URL('../apps/server/', import.meta.url);
const OUTPUT_DIR = fileURLToPath(new URL('../dist/server', import.meta.url));

/** Bundles the command with core into `dist/server/main.js`. The server's own libraries stay in node_modules. */
export async function buildServer(): Promise<void> {
  const { dependencies } = JSON.parse(await readFile(new URL('package.json', SERVER_DIR), 'utf8'));
  await rm(OUTPUT_DIR, { recursive: true, force: true });
  await build({
    absWorkingDir: fileURLToPath(SERVER_DIR),
    entryPoints: { main: 'src/cli/main.ts', 'sandbox-process': 'src/receipt-reading/sandbox-process.ts' },
    outdir: OUTPUT_DIR,
    external: Object.keys(dependencies).filter((name) => !name.startsWith('@childminder/')),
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

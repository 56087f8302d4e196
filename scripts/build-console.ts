import { fileURLToPath } from 'node:url';
import { build } from 'vite';

/** Builds the support console into `dist/console`. */
export async function buildConsole(): Promise<void> {
  await build({
    configFile: false,
    root: fileURLToPath(new URL('../apps/console', import.meta.url)),
    base: '/console/',
    logLevel: 'warn',
    build: {
      outDir: fileURLToPath(new URL('../dist/console', import.meta.url)),
      emptyOutDir: true,
      // Its content security policy allows no data: addresses.
      assetsInlineLimit: 0,
      rollupOptions: {
        onwarn(warning, warn) {
          // react-query marks its files "use client", which means nothing without server rendering.
          if (warning.code !== 'MODULE_LEVEL_DIRECTIVE') warn(warning);
        },
      },
    },
  });
}

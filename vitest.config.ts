import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: {
    alias: { '@': fileURLToPath(new URL('./apps/mobile/src', import.meta.url)) },
    extensions: ['.native.ts', '.ts', '.tsx', '.mjs', '.js', '.json'],
  },
  test: {
    include: ['{packages,apps}/*/src/**/*.test.ts', 'scripts/**/*.test.ts'],
    exclude: ['**/*.phone.test.ts'],
    setupFiles: ['./scripts/testing/seed-property-tests.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});

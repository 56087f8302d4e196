import type { KnipConfig } from 'knip';

// `knip` finds what nothing uses, and `knip --production` what only tests use. The second run reads only the
// patterns that end in "!".
const config: KnipConfig = ({ production }) => ({
  // A module may export a limit that it applies itself, so that its test can try the boundary.
  ignoreExportsUsedInFile: production,
  workspaces: {
    '.': {
      entry: [
        'scripts/*.{ts,mjs}',
        'bench/*/{main,worker}.ts',
        'bench/peer/{ours,actual}.ts',
        'e2e/phone/*.phone.test.{ts,tsx}',
        'e2e/support/phone/{environment,setup,setup-files}.ts',
      ],
      project: ['{scripts,bench,e2e}/**/*.{ts,tsx,mjs}', '!{scripts,bench,e2e}/**!'],
      paths: { '@/*': ['apps/mobile/src/*'] },
      ignoreDependencies: [
        // The built server loads these from the installed package; see scripts/build-server.ts.
        '@napi-rs/canvas',
        '@tesseract.js-data/*',
        'better-sqlite3',
        'heic-decode',
        'tesseract.js',
        ...(production ? ['pdfjs-dist', 'sharp'] : []),
        // Listed in bench/package.json, which only the benchmark installs.
        '@actual-app/api',
      ],
      // Expo's commands run in apps/mobile, which lists them. Only the benchmark needs micromamba.
      ignoreBinaries: ['expo', 'expo-modules-autolinking', 'micromamba'],
    },
    'packages/api': { project: ['src/**/*.ts!', 'scripts/*.ts'], includeEntryExports: true },
    'packages/core': {
      project: ['src/**/*.ts!', '!src/**/testing/**!'],
      includeEntryExports: true,
      // A system program; its test skips without it.
      ignoreBinaries: ['xmllint'],
    },
    'apps/server': {
      entry: [
        // Knip calls this one redundant, but its second run needs it.
        'src/cli/main.ts!',
        'src/receipt-reading/sandbox-process.ts!',
        'src/writer/writer-thread.ts!',
        'src/receipt-reading/testing/measure.ts',
      ],
      project: ['src/**/*.ts!', '!src/**/testing/**!'],
    },
    'apps/mobile': {
      entry: ['src/**/*.{native,web}.{ts,tsx}!', 'src/**/*.worker.ts!', 'src/**/*.phone.test.{ts,tsx}'],
      project: ['src/**/*.{ts,tsx,mts}!', '!src/**/testing/**!'],
      // Knip cannot follow a Jest set-up outside the workspace, so its files are entries of the root.
      jest: { config: [] },
      // Metro's config puts lucide-react in the place of lucide-react-native on the web.
      ignoreDependencies: ['jest-expo', 'lucide-react'],
    },
  },
  ignoreIssues: {
    // These run inside apps/mobile, with its dependencies, and stand in for its device modules.
    'e2e/{phone,support/phone}/**': ['unlisted', 'unresolved'],
    '**/*.generated.ts': ['types'],
  },
});

export default config;

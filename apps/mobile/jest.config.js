// Packages that ship as ES modules or Flow only.
const NEEDS_BABEL = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@exodus',
  'gifted-charts-core',
  'lucide-react-native',
  'mingo',
  'image-meta',
  'uuid',
  'react-error-boundary',
];

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    rootDir: __dirname,
    roots: ['<rootDir>/src', '<rootDir>/../../e2e'],
    testMatch: ['**/*.phone.test.{ts,tsx}', '**/acceptance/*.spec.ts'],
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!(${NEEDS_BABEL.join('|')}))`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '/support/scenario$': '<rootDir>/../../e2e/support/phone/scenario.ts',
    },
    testEnvironment: '<rootDir>/../../e2e/support/phone/environment.ts',
    setupFilesAfterEnv: [
      '<rootDir>/../../e2e/support/phone/setup.ts',
      '<rootDir>/../../e2e/support/phone/setup-files.ts',
    ],
  };
}

module.exports = { projects: [phone('ios'), phone('android')], testTimeout: 180_000 };

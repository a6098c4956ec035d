const TEST_DIRECTORIES = ['rules', 'session', 'prompts', 'display', 'commands'];

export default {
  mutate: ['src/lib/rules/**/*.ts', '!**/__tests__/**'],
  thresholds: { high: 97, low: 97, break: 97 },

  buildCommand: [
    'esbuild',
    ...TEST_DIRECTORIES.map((directory) => `src/lib/${directory}/__tests__/*.test.ts`),
    '--bundle --splitting --format=esm --platform=node --packages=external',
    '--inject:./test/mutation/jest-globals.mjs',
    '--outdir=build/mutation --out-extension:.js=.mjs',
  ].join(' '),
  testRunner: 'mocha',
  mochaOptions: {
    spec: ['build/mutation/**/*.test.mjs'],
    require: ['./test/mutation/test-order.mjs'],
  },
  // A timeout counts as a detected mutant, so a busy machine must not cause one.
  timeoutMS: 60_000,
  dryRunTimeoutMinutes: 15,

  ignorePatterns: ['/android', '/ios', '/build'],
  tempDirName: 'build/stryker',
  cleanTempDir: 'always',
  reporters: ['progress', 'clear-text', 'html'],
  clearTextReporter: { reportTests: false, logTests: false },
  htmlReporter: { fileName: 'build/mutation-report.html' },
};

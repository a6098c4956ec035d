import { defineConfig } from '@playwright/test';

import { SHORT_CONTEXT_ARGS } from './e2e/support/chromium-args';
import { CHROMIUM_ARGS, findChromium } from './scripts/find-chromium.mjs';

const port = process.env.E2E_PORT ?? '8199';

const launchOptions = {
  executablePath: findChromium(),
  args: [
    ...CHROMIUM_ARGS,
    '--autoplay-policy=no-user-gesture-required',
    '--font-render-hinting=none',
  ],
};

export default defineConfig({
  outputDir: 'build/test-results',
  reporter: 'list',
  fullyParallel: true,
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  projects: [
    {
      name: 'e2e',
      testMatch: 'e2e/*.spec.ts',
      use: {
        launchOptions: { ...launchOptions, args: [...launchOptions.args, ...SHORT_CONTEXT_ARGS] },
      },
    },
    { name: 'screenshots', testMatch: 'e2e/screenshots/*.spec.ts' },
    { name: 'benchmark', testMatch: 'benchmark/*.spec.ts' },
  ],
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 375, height: 667 },
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions,
  },
  webServer: {
    command: `npm run build:preview && npx sirv build/preview --single --quiet --host localhost --port ${port}`,
    url: `http://localhost:${port}`,
    reuseExistingServer: Boolean(process.env.E2E_PORT),
    timeout: 600_000,
  },
});

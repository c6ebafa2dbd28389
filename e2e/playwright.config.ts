import {defineConfig} from '@playwright/test';
import which from 'which';

const PORT = 4179;

export default defineConfig({
  outputDir: '../build/e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: {width: 390, height: 844},
    locale: 'en-CA',
    actionTimeout: 15_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    {name: 'tests', testMatch: '*.spec.ts'},
    {
      name: 'screenshots',
      testMatch: 'screenshots.ts',
      use: {deviceScaleFactor: 2},
    },
    {
      name: 'bench',
      testDir: '../bench/screens',
      testMatch: '*.bench.ts',
      workers: 1,
      timeout: 600_000,
    },
  ],
  webServer: {
    command: `npm run preview -- --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 300_000,
  },
});

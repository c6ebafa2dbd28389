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
  webServer: {
    command: `npm run preview -- --port ${PORT} --strictPort`,
    port: PORT,
    timeout: 300_000,
  },
});

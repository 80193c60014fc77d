import {defineConfig} from '@playwright/test';
import {findChromium} from './tools/library/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: {timeout: 20_000},
  reporter: 'dot',
  use: {
    baseURL: process.env.APP_URL,
    actionTimeout: 30_000,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'pl-PL',
    timezoneId: 'Europe/Warsaw',
    launchOptions: {executablePath: findChromium()},
  },
});

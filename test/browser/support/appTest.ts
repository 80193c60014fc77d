import {expect, test as baseTest} from '@playwright/test';
import {AppDriver} from './AppDriver';

const FOREIGN_MESSAGES = [
  // Paper asks for the native animation driver, which only a phone has.
  'useNativeDriver',
  // SQLite wasm tries a file system driver that the app does not use.
  'Ignoring inability to install OPFS sqlite3_vfs',
  // The browser's own report of a file that a test has left out.
  'Failed to load resource',
];

/** Every test that uses `app` also fails on a console warning or an outside request. */
export const test = baseTest.extend<{app: AppDriver; expectsErrors: boolean}>({
  expectsErrors: [false, {option: true}],
  app: async ({page, baseURL, expectsErrors}, runTest) => {
    const errors: string[] = [];
    const outsideRequests: string[] = [];
    page.on('pageerror', error => errors.push(error.message));
    page.on('console', message => {
      if (
        ['warning', 'error'].includes(message.type()) &&
        !FOREIGN_MESSAGES.some(text => message.text().includes(text))
      ) {
        errors.push(message.text());
      }
    });
    page.context().on('request', request => {
      if (!request.url().startsWith(`${baseURL}/`)) {
        outsideRequests.push(request.url());
      }
    });
    await runTest(new AppDriver(page));
    expect(outsideRequests).toEqual([]);
    if (!expectsErrors) {
      expect(errors).toEqual([]);
    }
  },
});

export {expect};

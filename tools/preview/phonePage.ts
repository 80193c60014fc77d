import {
  chromium,
  type Browser,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import {findChromium} from '@tools/library/chromium';
import {buildWebApp} from './buildWebApp';
import {serveDirectories} from './serveDirectories';

export function launchChromium(): Promise<Browser> {
  return chromium.launch({executablePath: findChromium()});
}

/** Opens the app's Home in a fresh profile, with the content in `bundleDirectory`. */
export async function openPhonePage(
  browser: Browser,
  bundleDirectory: string,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const page = await browser.newPage({
    viewport: {width: 390, height: 844},
    isMobile: true,
    hasTouch: true,
    locale: 'pl-PL',
    ...options,
  });
  page.setDefaultTimeout(120_000);
  const server = await serveDirectories(bundleDirectory, await buildWebApp());
  page.on('close', server.close);
  await page.goto(server.url);
  await page.getByRole('tab', {name: 'Start'}).waitFor();
  return page;
}

/** Goes to a URL of dev/linking.ts without reloading the app. */
export async function navigateInApp(
  page: Page,
  urlPath: string,
): Promise<void> {
  await page.evaluate(target => {
    history.pushState(null, '', target);
    dispatchEvent(new PopStateEvent('popstate'));
  }, urlPath);
}

import {expect, type Locator, type Page} from '@playwright/test';

interface HostWindow {
  hostMessages?: string[];
}

export function readHostMessages(page: Page): Promise<string[] | undefined> {
  return page.evaluate(() => (window as HostWindow).hostMessages);
}

/** Loads `html` into a fresh window, as the app does on opening and on Reset. */
export async function openExamplePage(page: Page, html: string): Promise<void> {
  await page.goto('about:blank');
  await page.evaluate(() => {
    const hostMessages: string[] = [];
    Object.assign(window, {
      hostMessages,
      ReactNativeWebView: {
        postMessage: (message: string) => hostMessages.push(message),
      },
    });
  });
  await page.setContent(html);
  expect(await readHostMessages(page)).toEqual(['ready']);
}

export function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', {name, exact: true});
}

export function getStepSlider(page: Page): Locator {
  return page
    .getByRole('group', {name: 'Odtwarzanie'})
    .getByRole('slider', {name: 'Krok'});
}

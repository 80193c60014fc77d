import {once} from 'node:events';
import http from 'node:http';
import type {AddressInfo} from 'node:net';
import type {Page} from '@playwright/test';
import {AppDriver} from './support/AppDriver';
import {expect, test} from './support/appTest';

/** Opens the real bubble sort example, and returns its frame. */
async function openExample(page: Page) {
  await new AppDriver(page).launch('/example/bubble-sort');
  await page.frameLocator('iframe').getByRole('status').waitFor();
  return page.mainFrame().childFrames()[0];
}

test.describe('a script error', () => {
  test.use({expectsErrors: true});

  test('shows the error state, and Reset restarts the example', async ({
    app,
    page,
  }) => {
    const frame = await openExample(page);
    await frame.evaluate('setTimeout(() => { throw new Error("failure"); })');
    await expect(
      app.getByText('Przykład nie mógł zostać uruchomiony'),
    ).toBeVisible();
    await app.getButton('Resetuj').last().tap();
    await expect(page.frameLocator('iframe').getByRole('status')).toBeVisible();
  });
});

const ATTEMPTS = {
  fetch: "fetch(url, {mode: 'no-cors'})",
  XHR: "const request = new XMLHttpRequest(); request.open('GET', url); request.send()",
  WebSocket: "new WebSocket(url.replace('http', 'ws'))",
  beacon: "navigator.sendBeacon(url, 'data')",
  image: 'new Image().src = url',
  script:
    "document.body.append(Object.assign(document.createElement('script'), {src: url}))",
  form: "document.body.appendChild(Object.assign(document.createElement('form'), {action: url})).submit()",
  popup: 'open(url)',
  navigation: 'location.href = url',
};

test.describe('against a loopback server', () => {
  const receivedPaths: string[] = [];
  const server = http.createServer((request, response) => {
    receivedPaths.push(request.url!.split('?')[0]);
    response.end();
  });
  test.beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  test.afterAll(() => server.close().closeAllConnections());

  for (const [name, attempt] of Object.entries(ATTEMPTS)) {
    test(`an example's ${name} sends nothing`, async ({page, context}) => {
      const origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
      const createScript = (path: string) =>
        `setTimeout(() => { const url = '${origin}${path}'; ${attempt}; })`;
      const frame = await openExample(page);
      const refusal = page.waitForEvent('console', message =>
        /Content Security Policy|sandboxed/.test(message.text()),
      );
      await frame.evaluate(createScript(`/example/${name}`));
      await refusal;

      // The same script does get through from an ordinary page.
      const controlPage = await context.newPage();
      await controlPage.goto(origin);
      await controlPage.evaluate(createScript(`/control/${name}`));
      await expect.poll(() => receivedPaths).toContain(`/control/${name}`);
      expect(receivedPaths).not.toContain(`/example/${name}`);
    });
  }
});

test('an example cannot read a file outside its directory', async ({
  page,
  baseURL,
}) => {
  const frame = await openExample(page);
  await expect(
    frame.evaluate(
      url => fetch(url, {mode: 'no-cors'}),
      `${baseURL}/content/manifest.json`,
    ),
  ).rejects.toThrow('Failed to fetch');
});

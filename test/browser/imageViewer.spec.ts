import type {Locator} from '@playwright/test';
import {expect, test} from './support/appTest';
import {dragBy, moveFingers} from './support/touch';

let image: Locator;
let stage: Locator;

const getImageBox = async () => (await image.boundingBox())!;
const pinchOut = () =>
  moveFingers(
    stage,
    [-1, 1].map(sign => ({
      from: {x: 30 * sign, y: 0},
      to: {x: 130 * sign, y: 0},
    })),
  );

test.beforeEach(async ({app, page}) => {
  await app.launch('/article/bubble-sort');
  await app.tapButton(/^Powiększ rysunek/);
  await app.getButton('Pomniejsz').waitFor();
  image = page.getByRole('img').first();
  stage = app.getByTestId('screen-body');
});

test('a pinch zooms in', async () => {
  const {width} = await getImageBox();
  await pinchOut();
  expect((await getImageBox()).width).toBeGreaterThan(width * 1.5);
});

test('a drag pans the zoomed image', async () => {
  await pinchOut();
  const {y} = await getImageBox();
  await expect(async () => {
    await dragBy(stage, {x: 0, y: 150});
    expect((await getImageBox()).y).toBeGreaterThan(y + 50);
  }).toPass();
});

test('a double tap zooms in', async ({page}) => {
  const {width} = await getImageBox();
  // On a busy machine the two taps may be too far apart, so they are retried.
  await expect(async () => {
    await page.touchscreen.tap(195, 400);
    await page.touchscreen.tap(195, 400);
    await expect
      .poll(async () => (await getImageBox()).width, {timeout: 2000})
      .toBeGreaterThan(width * 1.5);
  }).toPass();
});

test('the zoom button is an alternative to the gestures', async ({app}) => {
  const {width} = await getImageBox();
  await app.tapButton('Powiększ');
  await expect
    .poll(async () => (await getImageBox()).width)
    .toBeGreaterThan(width * 1.5);
});

test('Close returns to the article', async ({app}) => {
  await app.tapButton('Zamknij');
  await expect(app.getByTestId('article-scroll')).toBeVisible();
});

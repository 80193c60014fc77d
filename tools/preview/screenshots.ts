// Writes the README's strip of screenshots.
import path from 'node:path';
import {BUNDLE_DIRECTORY, PROJECT_ROOT} from '@tools/library/paths';
import {joinImages} from './joinImages';
import {launchChromium, navigateInApp, openPhonePage} from './phonePage';

const SETTLE_MS = 1000;

async function main(): Promise<void> {
  const browser = await launchChromium();
  const page = await openPhonePage(browser, BUNDLE_DIRECTORY, {
    reducedMotion: 'reduce',
  });
  const images: Buffer[] = [];
  async function captureScreen(): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    images.push(await page.screenshot());
  }

  await captureScreen();
  await navigateInApp(page, '/article/dijkstra');
  await page
    .getByTestId('figure')
    .first()
    .evaluate(figure => figure.scrollIntoView({block: 'center'}));
  await captureScreen();
  await navigateInApp(page, '/example/quicksort');
  for (let step = 0; step < 5; step++) {
    await page
      .frameLocator('iframe')
      .getByRole('button', {name: 'Dalej'})
      .tap();
  }
  await captureScreen();
  await page.emulateMedia({colorScheme: 'dark'});
  await navigateInApp(page, '/code/euclid/python');
  await captureScreen();
  await navigateInApp(page, '/search');
  await page.getByRole('searchbox').fill('kopca');
  await captureScreen();

  await joinImages(images, path.join(PROJECT_ROOT, 'docs/screenshots.png'));
  await browser.close();
}

main();

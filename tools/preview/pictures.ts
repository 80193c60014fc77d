import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import {parseArgs} from 'node:util';
import type {Page} from '@playwright/test';
import {
  findArticleDirectories,
  type ArticleDirectory,
} from '@tools/library/articleDirectories';
import {BUILD_DIRECTORY} from '@tools/library/paths';
import {compileBundle} from './compileBundle';
import {joinImages} from './joinImages';
import {launchChromium, navigateInApp, openPhonePage} from './phonePage';

const OUTPUT_DIRECTORY = path.join(BUILD_DIRECTORY, 'pictures');
const VIEWPORT = {width: 360, height: 1400};
const COLUMNS_PER_SHEET = 5;

async function captureArticle(
  page: Page,
  articleId: string,
): Promise<Buffer[]> {
  await navigateInApp(page, `/article/${articleId}`);
  await page.getByTestId('article-footer').waitFor();
  await page
    .getByTestId('figure')
    .last()
    .getByRole('button')
    .locator('svg')
    .waitFor();
  await page.evaluate(() => document.fonts.ready);
  const scroller = page.getByTestId('article-scroll');
  const columnCount = await scroller.evaluate(element =>
    Math.round(element.scrollHeight / element.clientHeight),
  );
  const columns: Buffer[] = [];
  for (let index = 0; index < columnCount; index++) {
    columns.push(await page.screenshot());
    await scroller.evaluate(
      element => (element.scrollTop += element.clientHeight),
    );
  }
  return columns;
}

/** Captures the middle and the last step, or the only state of an explorer. */
async function captureExample(
  page: Page,
  articleId: string,
): Promise<Buffer[]> {
  await navigateInApp(page, `/example/${articleId}`);
  const frame = page.frameLocator('iframe');
  await frame.locator('svg').first().waitFor();
  const slider = frame.getByRole('slider', {name: 'Krok', exact: true});
  if ((await slider.count()) === 0 || (await slider.isDisabled())) {
    return [await page.screenshot()];
  }
  const lastStep = Number(await slider.getAttribute('max'));
  const columns: Buffer[] = [];
  for (const step of [Math.ceil(lastStep / 2), lastStep]) {
    await slider.fill(String(step));
    columns.push(await page.screenshot());
  }
  return columns;
}

async function writeSheets(
  page: Page,
  article: ArticleDirectory,
): Promise<void> {
  const columns = await captureArticle(page, article.id);
  if (fs.existsSync(path.join(article.path, 'example.ts'))) {
    columns.push(...(await captureExample(page, article.id)));
  }
  await navigateInApp(page, '/');
  await page.getByRole('tab', {name: 'Start'}).waitFor();
  const sheetCount = Math.ceil(columns.length / COLUMNS_PER_SHEET);
  for (let index = 0; index < sheetCount; index++) {
    const file = path.join(
      OUTPUT_DIRECTORY,
      `${article.id}-page-${index + 1}.png`,
    );
    await joinImages(
      columns.splice(0, Math.ceil(columns.length / (sheetCount - index))),
      file,
    );
    console.log(file);
  }
}

async function main(): Promise<void> {
  const {values, positionals: selectors} = parseArgs({
    allowPositionals: true,
    options: {dark: {type: 'boolean'}},
  });
  const bundleDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'algownik-pictures-'),
  );
  process.on('exit', () => fs.rmSync(bundleDirectory, {recursive: true}));
  fs.mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  await compileBundle(bundleDirectory, {selectors});
  const browser = await launchChromium();
  const page = await openPhonePage(browser, bundleDirectory, {
    viewport: VIEWPORT,
    colorScheme: values.dark ? 'dark' : 'light',
    reducedMotion: 'reduce',
  });
  for (const article of findArticleDirectories(selectors)) {
    await writeSheets(page, article);
  }
  await browser.close();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});

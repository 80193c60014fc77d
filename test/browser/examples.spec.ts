import fs from 'node:fs';
import path from 'node:path';
import {expect, test, type Locator, type Page} from '@playwright/test';
import {CONTENT_OUTPUT_DIRECTORY} from '@tools/library/paths';
import {
  getButton,
  getStepSlider,
  openExamplePage,
  readHostMessages,
} from './examplePage';

const EXAMPLES_DIRECTORY = path.join(CONTENT_OUTPUT_DIRECTORY, 'examples');
// Not a number, and too long for a text field.
const BAD_INPUT = '@?'.repeat(300);

/** Clicks inside the page, because a round trip for each step would take too long. */
async function clickRepeatedly(
  button: Locator,
  clickCount: number,
): Promise<void> {
  await button.evaluate(async (element: HTMLElement, count) => {
    for (let index = 0; index < count; index++) {
      element.click();
      // The player renders in a microtask.
      await Promise.resolve();
    }
  }, clickCount);
}

async function stepToEndAndBack(page: Page): Promise<void> {
  const slider = getStepSlider(page);
  const stepCount = Number(await slider.getAttribute('max'));
  await slider.fill('1');
  const firstMessage = await page.getByRole('status').innerText();
  await clickRepeatedly(getButton(page, 'Dalej'), stepCount - 1);
  await expect(slider).toHaveValue(String(stepCount));
  await clickRepeatedly(getButton(page, 'Wstecz'), stepCount - 1);
  await expect(page.getByRole('status')).toHaveText(firstMessage);
}

async function enterBadThenOwnInput(
  page: Page,
  textBox: Locator,
): Promise<void> {
  const ownText = await textBox.inputValue();
  const message = await page.getByRole('status').innerText();
  await textBox.fill(BAD_INPUT);
  await getButton(page, 'Zastosuj').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await expect(page.getByRole('status')).toHaveText(message);
  await textBox.fill(ownText);
  await getButton(page, 'Zastosuj').click();
  await expect(page.getByRole('alert')).toBeHidden();
}

async function runEachOperation(
  page: Page,
  operationBar: Locator,
): Promise<void> {
  for (const button of await operationBar
    .getByRole('button')
    .filter({hasText: /./})
    .all()) {
    await button.click();
  }
  for (const textBox of await operationBar.getByRole('textbox').all()) {
    await textBox.fill(BAD_INPUT);
    await textBox.press('Enter');
    await expect(page.getByRole('alert')).toBeVisible();
  }
}

test.use({contextOptions: {reducedMotion: 'reduce'}});

const exampleIds = fs.existsSync(EXAMPLES_DIRECTORY)
  ? fs.readdirSync(EXAMPLES_DIRECTORY)
  : [];

test('the compiled content has examples', () => {
  expect(exampleIds, 'Run `npm run content` first.').not.toHaveLength(0);
});

for (const id of exampleIds) {
  test(`${id} runs, takes input and resets`, async ({page}) => {
    const html = fs.readFileSync(
      path.join(EXAMPLES_DIRECTORY, id, 'index.html'),
      'utf8',
    );
    // The page seeds its generator with the time.
    await page.addInitScript('Date.now = () => 1');
    await openExamplePage(page, html);
    const initialMessage = await page.getByRole('status').innerText();
    const textBox = page
      .getByRole('region', {name: 'Twoje dane'})
      .getByRole('textbox')
      .first();
    const operationBar = page.getByRole('group', {name: 'Operacje'});

    if (await getStepSlider(page).isVisible()) {
      await stepToEndAndBack(page);
    }
    if (await getButton(page, 'Losuj dane').isVisible()) {
      await getButton(page, 'Losuj dane').click();
      await expect(page.getByRole('alert')).toBeHidden();
    }
    if (await textBox.isVisible()) {
      await enterBadThenOwnInput(page, textBox);
    }
    if (await operationBar.isVisible()) {
      await runEachOperation(page, operationBar);
    }
    expect(await readHostMessages(page)).toEqual(['ready']);

    await openExamplePage(page, html);
    await expect(page.getByRole('status')).toHaveText(initialMessage);
  });
}

import type {Page} from '@playwright/test';
import {FIXTURE_LIBRARY} from '../support/libraryRecords';
import {expect, test} from './support/appTest';
import {dragBy} from './support/touch';

const CLOSE_ACTIONS = {
  'a tap outside': (page: Page) => page.touchscreen.tap(195, 200),
  'a swipe down': (page: Page) =>
    dragBy(page.getByTestId('sheet-handle'), {x: 0, y: 200}),
};

test.beforeEach(async ({app}) => {
  await app.useLibrary(FIXTURE_LIBRARY);
  await app.launch('/article/dfs');
});

for (const [name, closeSheet] of Object.entries(CLOSE_ACTIONS)) {
  test(`${name} asks before dropping typed text`, async ({app, page}) => {
    await app.tapButton('Dodaj notatkę');
    await page.getByRole('textbox').fill('szkic');
    await closeSheet(page);
    await app.tapButton('Edytuj dalej');
    await expect(page.getByRole('textbox')).toHaveValue('szkic');
  });
}

test('pasting 5,001 characters that end in emoji leaves no half character', async ({
  app,
  page,
}) => {
  await app.tapButton('Dodaj notatkę');
  await page.getByRole('textbox').fill(`${'a'.repeat(4999)}😀😀`);
  await expect(page.getByRole('textbox')).toHaveValue(`${'a'.repeat(4999)}😀`);
});

test('Undo brings back a deleted note', async ({app, page}) => {
  await app.saveNote('ważne');
  await app.tapButton('Edytuj notatkę');
  await app.tapButton('Usuń');
  await app.tapButton('Cofnij');
  await app.tapButton('Edytuj notatkę');
  await expect(page.getByRole('textbox')).toHaveValue('ważne');
});

test('the list of notes opens a note', async ({app, page}) => {
  await app.saveNote('<b>ważne</b>');
  await app.launch('/bookmarks');
  await app.tapButton('Notatki');
  await app.tapButton(/<b>ważne<\/b>$/);
  await expect(page.getByRole('textbox')).toHaveValue('<b>ważne</b>');
});

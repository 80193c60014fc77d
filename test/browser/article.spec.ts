import type {Locator} from '@playwright/test';
import {FIXTURE_LIBRARY} from '../support/libraryRecords';
import {expect, test} from './support/appTest';

const getScrollOffset = (scroller: Locator) =>
  scroller.evaluate(element => Math.round(element.scrollTop));

test('a breadcrumb opens its category', async ({app, page}) => {
  await app.launch('/article/bubble-sort');
  await page.getByRole('link', {name: 'Metody proste'}).tap();
  await expect(app.getByTestId('screen-header')).toContainText('Metody proste');
});

test('the three font steps resize the text', async ({app}) => {
  await app.useLibrary(FIXTURE_LIBRARY);
  await app.launch('/article/dfs');
  await app.tapButton('Rozmiar tekstu');
  for (const [label, size] of Object.entries({
    Mały: '15px',
    Duży: '20px',
    Średni: '17px',
  })) {
    await app.tapButton(label);
    await expect(app.getByText('Treść.')).toHaveCSS('font-size', size);
  }
});

test('the table of contents jumps to a heading', async ({app, page}) => {
  await app.launch('/article/bubble-sort');
  await app.tapButton('Spis treści');
  await page.getByRole('link', {name: 'Sprawdź się'}).tap();
  await expect(
    page.getByRole('heading', {name: 'Sprawdź się'}),
  ).toBeInViewport();
});

test('an answer opens on a tap', async ({app}) => {
  await app.launch('/article/bubble-sort');
  const answer = app.getByText(/^3, 6, 2, 5, 8/);
  await app.getButton('Odpowiedź').first().waitFor();
  await expect(answer).toBeHidden();
  await app.tapButton('Odpowiedź');
  await expect(answer).toBeVisible();
});

test('Back from a linked article returns to the same scroll offset', async ({
  app,
  page,
}) => {
  await app.launch('/article/bubble-sort');
  const link = page.getByRole('link', {name: /quicksort/});
  await link.scrollIntoViewIfNeeded();
  const offset = await getScrollOffset(app.getByTestId('article-scroll'));
  await link.tap();
  await expect(app.getByTestId('screen-header')).toContainText(
    'Sortowanie szybkie',
  );
  await app.tapButton('Wstecz');
  await expect
    .poll(() => getScrollOffset(app.getByTestId('article-scroll')))
    .toBe(offset);
});

test('Back returns to the same row of a category', async ({app, page}) => {
  await app.launch('/category/sorting');
  const lastRow = page.getByRole('button').last();
  await app.getButton(/^Sortowanie bąbelkowe/).waitFor();
  await lastRow.tap();
  await app.getByTestId('article-scroll').waitFor();
  await app.tapButton('Wstecz');
  await expect(lastRow).toBeInViewport();
});

test('"Czytaj dalej" resumes at the same offset after a restart', async ({
  app,
}) => {
  await app.launch('/article/bubble-sort');
  await app.getByTestId('article-footer').waitFor();
  await app
    .getByTestId('article-scroll')
    .evaluate(element => (element.scrollTop = 2500));
  await app.waitForVisit();
  await app.launch();
  await app.tapButton('Sortowanie bąbelkowe');
  await expect
    .poll(() => getScrollOffset(app.getByTestId('article-scroll')))
    .toBeCloseTo(2500, -1);
});

test('the next link crosses into the following subcategory', async ({app}) => {
  await app.useLibrary(FIXTURE_LIBRARY);
  await app.launch('/article/bubble-sort');
  await app.tapButton(/Następny artykuł/);
  await expect(app.getByTestId('screen-header')).toContainText(
    'Sortowanie szybkie',
  );
});

test('a missing image shows a placeholder with its caption', async ({app}) => {
  await app.useLibrary(FIXTURE_LIBRARY);
  await app.launch('/article/bubble-sort');
  await expect(app.getByTestId('figure')).toContainText(
    'Nie udało się wczytać rysunkuPierwszy przebieg',
  );
});

test('a tick in a reading path shows as progress after a restart', async ({
  app,
  page,
}) => {
  await app.useLibrary(FIXTURE_LIBRARY);
  await app.launch();
  await app.tapButton(/^Szkoła/);
  await page.getByRole('checkbox').first().tap();
  await expect(page.getByRole('checkbox').first()).toBeChecked();
  await app.launch();
  await expect(app.getByText('Ukończono 1 z 2')).toBeVisible();
});

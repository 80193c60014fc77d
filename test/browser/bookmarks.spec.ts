import {FIXTURE_LIBRARY} from '../support/libraryRecords';
import {expect, test} from './support/appTest';
import {dragBy} from './support/touch';

test.beforeEach(({app}) => app.useLibrary(FIXTURE_LIBRARY));

test('a long press and drag reorders the list for good', async ({app}) => {
  await app.bookmarkArticles('dfs', 'quicksort', 'bubble-sort');
  const rows = app.getByTestId('bookmark-row');
  await dragBy(rows.first(), {x: 0, y: 190}, {holdMs: 800});
  await expect(rows).toHaveText([/szybkie/, /DFS/, /bąbelkowe/]);
  await app.launch('/bookmarks');
  await expect(rows).toHaveText([/szybkie/, /DFS/, /bąbelkowe/]);
});

test('a row held at the edge scrolls the list', async ({app, page}) => {
  await app.bookmarkArticles('dfs', 'quicksort', 'bubble-sort');
  await page.setViewportSize({width: 390, height: 360});
  const rows = app.getByTestId('bookmark-row');
  await dragBy(
    rows.first(),
    {x: 0, y: 80},
    {
      holdMs: 800,
      beforeRelease: () =>
        expect(page.getByText(/^Przesuń w lewo/)).toBeInViewport(),
    },
  );
  await expect(rows).toHaveText([/szybkie/, /DFS/, /bąbelkowe/]);
});

test('the options dialog reorders without a gesture', async ({app}) => {
  await app.bookmarkArticles('dfs', 'quicksort');
  await app.tapButton(/^Opcje zakładki: Przeszukiwanie/);
  await app.tapButton('Przenieś wyżej');
  await expect(app.getByTestId('bookmark-row')).toHaveText([/DFS/, /szybkie/]);
});

test('the options dialog deletes without a gesture', async ({app}) => {
  await app.bookmarkArticles('dfs');
  await app.tapButton(/^Opcje zakładki/);
  await app.tapButton('Usuń zakładkę');
  await expect(app.getByText('Nie masz jeszcze zakładek')).toBeVisible();
});

test('a code bookmark opens its language', async ({app}) => {
  await app.launch('/code/quicksort/python');
  await app.tapButton('Dodaj zakładkę');
  await app.tapButton('Wstecz');
  await app.tapButton('Zakładki 1 zakładka');
  await app.tapButton(/Kod: Python$/);
  await expect(app.getSelectedTab()).toHaveText('Python');
});

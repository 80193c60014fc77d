import {createArticle, FIXTURE_LIBRARY} from '../support/libraryRecords';
import {expect, test} from './support/appTest';

const HEAP_ARTICLES = Array.from({length: 101}, (_, index) =>
  createArticle(`heap-${index}`, `Kopiec ${index}`),
);

test.beforeEach(async ({app}) => {
  await app.useLibrary({
    ...FIXTURE_LIBRARY,
    articles: [...FIXTURE_LIBRARY.articles, ...HEAP_ARTICLES],
  });
  await app.launch('/search');
});

test('remembers only the query whose result was opened', async ({app}) => {
  await app.search('kopiec');
  await expect(app.getByTestId('search-result').first()).toBeVisible();
  await app.search('dfs');
  await app.tapButton(/^Przeszukiwanie/);
  await app.tapButton('Wstecz');
  await app.tapButton('Wyczyść pole');
  await expect(app.getButton('dfs')).toBeVisible();
  await expect(app.getButton('kopiec')).toBeHidden();
});

test('Settings clears the recent queries', async ({app}) => {
  await app.search('dfs');
  await app.openFirstResult();
  await app.getByTestId('article-footer').waitFor();
  await app.launch('/settings');
  await app.tapButton('Wyczyść ostatnie wyszukiwania');
  await app.tapButton('Wstecz');
  await app.getTab('Szukaj').tap();
  await expect(app.getByText('Czego szukasz?')).toBeVisible();
});

test('searches from the second character on', async ({app}) => {
  await app.search('df');
  await expect(app.getByTestId('search-result')).toHaveText([/DFS/]);
  await app.search(' d ');
  await expect(app.getByText('Czego szukasz?')).toBeVisible();
});

test('a capped list ends with a footer', async ({app}) => {
  await app.search('kopiec');
  await expect(async () => {
    await app
      .getByTestId('search-results')
      .evaluate(list => (list.scrollTop = list.scrollHeight));
    await expect(app.getByText(/Doprecyzuj zapytanie/)).toBeInViewport({
      timeout: 1000,
    });
  }).toPass();
});

test('Back returns to the same offset in the results', async ({app, page}) => {
  await app.search('kopiec');
  await expect(app.getByTestId('search-result').nth(5)).toContainText(
    'Krótki opis.',
  );
  const list = app.getByTestId('search-results');
  await list.evaluate(element => (element.scrollTop = 1500));
  const row = app.getButton(/^Kopiec 21 /);
  await row.tap({trial: true});
  const box = await row.boundingBox();
  await row.tap();
  await page.getByTestId('article-footer').waitFor();
  await app.tapButton('Wstecz');
  await expect.poll(() => row.boundingBox()).toEqual(box);
});

test('offers the results of a corrected spelling', async ({app}) => {
  await app.search('babelkwoe');
  await expect(app.getByText(/^Czy chodziło o/)).toBeVisible();
  await expect(app.getByTestId('search-result')).toHaveText([/bąbelkowe/]);
});

test('refuses a pasted page, and keeps it in the field', async ({
  app,
  page,
}) => {
  await app.search('kopiec '.repeat(500));
  await expect(app.getByText('Skróć je do 100 znaków.')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('kopiec '.repeat(500));
});

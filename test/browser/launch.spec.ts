import {FIXTURE_LIBRARY, removeArticle} from '../support/libraryRecords';
import {expect, test} from './support/appTest';

function reportFullDiskOnce() {
  navigator.storage.estimate = async () => {
    Reflect.deleteProperty(navigator.storage, 'estimate');
    return {quota: 0, usage: 0};
  };
}

test.beforeEach(({app}) => app.useLibrary(FIXTURE_LIBRARY));

test('the first launch shows only progress until the copy ends', async ({
  page,
}) => {
  await page.route('**/library.db', () => {});
  await page.goto('/');
  await expect(
    page.getByRole('progressbar', {name: 'Przygotowujemy bibliotekę…'}),
  ).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test('full storage says how much is needed, and Retry succeeds', async ({
  app,
  page,
}) => {
  await page.addInitScript(reportFullDiskOnce);
  await page.goto('/');
  await expect(app.getByText(/potrzebuje 6 MB/)).toBeVisible();
  await app.tapButton('Spróbuj ponownie');
  await expect(app.getTab('Start')).toBeVisible();
});

test('full storage during an update leaves the old library readable', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.useLibrary(removeArticle(FIXTURE_LIBRARY, 'dfs'));
  await page.addInitScript(reportFullDiskOnce);
  await app.launch('/article/dfs');
  await app.tapButton('Rozumiem');
  await expect(app.getByText('Treść.')).toBeVisible();
});

test('a second tab asks to close the first', async ({app, context}) => {
  await app.launch();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByRole('alert')).toContainText('innej karcie');
});

test('a dark theme draws no light frame on a light system', async ({
  app,
  page,
}) => {
  await app.launch('/settings');
  await app.tapButton('Ciemny');
  await expect(page.locator('html')).toHaveAttribute('data-theme', 'dark');
  const colors = new Set<string>();
  await page.exposeFunction('reportColor', (color: string) =>
    colors.add(color),
  );
  await page.addInitScript(`
    requestAnimationFrame(function sampleFrame() {
      const layers = document.elementsFromPoint(2, 400).map(element => getComputedStyle(element).backgroundColor);
      reportColor(layers.find(color => color !== 'rgba(0, 0, 0, 0)'));
      requestAnimationFrame(sampleFrame);
    })`);
  await app.useLibrary({...FIXTURE_LIBRARY, version: 'v2'});
  await app.launch();
  expect([...colors]).toEqual(['rgb(11, 18, 32)']);
});

test.describe('after an update removes an article', () => {
  test.beforeEach(async ({app}) => {
    await app.launch('/article/dfs');
    await app.tapButton('Dodaj zakładkę');
    await app.saveNote('moja notatka');
    await app.waitForVisit();
    await app.useLibrary(removeArticle(FIXTURE_LIBRARY, 'dfs'));
  });

  test('Home neither counts its bookmark nor offers to continue it', async ({
    app,
  }) => {
    await app.launch();
    await expect(app.getByText('Ukończono 0 z 2')).toBeVisible();
    await expect(app.getByTestId('screen-body')).not.toContainText(
      /1 zakładka|Czytaj dalej/,
    );
  });

  test('its note can still be read', async ({app}) => {
    await app.launch('/bookmarks');
    await app.tapButton('Notatki');
    await app.tapButton('Niedostępne (1)');
    await expect(app.getByText('moja notatka')).toBeVisible();
  });

  for (const url of ['/bookmarks', '/history']) {
    test(`its row in ${url} can be deleted under its last title`, async ({
      app,
    }) => {
      await app.launch(url);
      await app.tapButton('Niedostępne (1)');
      await app.tapButton('Usuń: Przeszukiwanie w głąb (DFS)');
      await expect(app.getButton('Niedostępne (1)')).toBeHidden();
    });
  }
});

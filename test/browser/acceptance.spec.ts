import fs from 'node:fs';
import {queryCompiledLibrary} from '@tools/library/compiledLibrary';
import {expect, test} from './support/appTest';
import {dragBy} from './support/touch';

const MIN_COUNTS = {
  articleCount: 300,
  assetCount: 400,
  formulaCount: 300,
  exampleCount: 60,
  implementationCount: 1100,
  totalLines: 120_001,
};

test('1. Offline launch', async ({app}) => {
  await app.launch();
  await expect(app.getButton(/^Sortowanie \d+ artyku/)).toBeVisible();
  await app.tapButton('Ustawienia');
  await app.tapButton(/^O treści/);
  const [rowCounts] = queryCompiledLibrary<Record<string, number>>(`SELECT
    (SELECT count(*) FROM article) AS articleCount,
    (SELECT count(*) FROM asset) AS assetCount,
    (SELECT count(*) FROM formula WHERE is_display) AS formulaCount,
    (SELECT count(*) FROM example) AS exampleCount,
    (SELECT count(*) FROM implementation) AS implementationCount,
    (SELECT sum(line_count) FROM implementation) AS totalLines`);
  for (const [name, minCount] of Object.entries(MIN_COUNTS)) {
    const rowCount = rowCounts[name];
    expect(rowCount, name).toBeGreaterThanOrEqual(minCount);
    await expect(app.getByTestId(name)).toHaveText(
      rowCount.toLocaleString('pl-PL'),
    );
  }
});

test('2. Browsing', async ({app, page}) => {
  await app.launch();
  await app.tapButton(/^Sortowanie \d+/);
  await app.tapButton(/^Sortowanie bąbelkowe/);
  await expect(
    app.getByTestId('figure').locator('svg text').first(),
  ).toBeVisible();
  await expect(
    page.getByRole('img', {name: 'O(n²)'}).locator('path').first(),
  ).toBeVisible();
  await app.tapButton('Wstecz');
  await app.tapButton('Wstecz');
  await expect(app.getSelectedTab()).toHaveAccessibleName('Start');
});

test('3. Diacritic-insensitive search', async ({app}) => {
  await app.launch();
  await app.tapButton('Szukaj algorytmu lub kodu');
  await app.search('babelkowe');
  const firstResult = app.getByTestId('search-result').first();
  await expect(firstResult).toContainText('Sortowanie bąbelkowe');
  await expect(firstResult.getByTestId('highlight').first()).toHaveText(
    'bąbelkowe',
  );
});

test('4. Scoped search', async ({app}) => {
  await app.launch('/search');
  await app.tapButton('Implementacje');
  await app.tapButton('Python');
  await app.search('quicksort');
  await expect(app.getByTestId('search-result').first()).toBeVisible();
  await expect(
    app.getByTestId('search-result').filter({hasNotText: 'Python'}),
  ).toHaveCount(0);
  await app.openFirstResult();
  await expect(app.getSelectedTab()).toHaveText('Python');
  await expect(app.getByTestId('marked-code-line')).toContainText(/quicksort/i);
  await expect(app.getByTestId('marked-code-line')).toBeInViewport();
});

test('5. Empty search', async ({app}) => {
  await app.launch('/search');
  await app.search('zzqx');
  await expect(app.getByText('Brak wyników')).toBeVisible();
  await expect(app.getByTestId('search-result')).toHaveCount(0);
});

test('6. Add bookmark', async ({app}) => {
  await app.launch('/bookmarks');
  await expect(app.getByText('Nie masz jeszcze zakładek')).toBeVisible();
  await app.bookmarkArticles('bubble-sort');
  await expect(app.getByTestId('bookmark-row')).toHaveText([/bąbelkowe/]);
  await app.launch('/bookmarks');
  await expect(app.getByTestId('bookmark-row')).toHaveText([/bąbelkowe/]);
});

test('7. Delete bookmark', async ({app}) => {
  await app.bookmarkArticles('euclid', 'dijkstra', 'bubble-sort');
  const rows = app.getByTestId('bookmark-row');
  await dragBy(rows.nth(1), {x: -180, y: 0});
  await expect(rows).toHaveText([/bąbelkowe/, /Euklidesa/]);
  await app.tapButton('Cofnij');
  await expect(rows).toHaveText([/bąbelkowe/, /Dijkstry/, /Euklidesa/]);
});

test('8. Note limits', async ({app, page}) => {
  await app.launch('/article/bubble-sort');
  await app.tapButton('Dodaj notatkę');
  const field = page.getByRole('textbox');
  await field.fill('a'.repeat(4999));
  await field.pressSequentially('bc');
  await expect(app.getByText(/5000 \/ 5000/)).toBeVisible();
  await app.tapButton('Zapisz');
  await app.tapButton('Edytuj notatkę');
  await expect(field).toHaveValue(`${'a'.repeat(4999)}b`);
  await field.clear();
  await app.tapButton('Zapisz');
  await expect(app.getButton('Dodaj notatkę')).toBeVisible();
});

test('9. Interactive example', async ({app, page}) => {
  await app.launch('/article/bubble-sort');
  await app.tapButton('Przykład interaktywny');
  const example = page.frameLocator('iframe');
  const firstMessage = await example.getByRole('status').innerText();
  await example.getByRole('button', {name: 'Dalej'}).tap();
  await expect(example.getByRole('status')).not.toHaveText(firstMessage);
  await app.tapButton('Resetuj');
  await expect(example.getByRole('status')).toHaveText(firstMessage);
});

test('10. Copy code', async ({app, page, context}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.launch('/article/bubble-sort');
  await app.tapButton(/^Python · \d+ lini/);
  await app.tapButton('Kopiuj');
  await expect(app.getByText('Skopiowano kod do schowka')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    fs.readFileSync('content/sorting/simple/bubble-sort/code/main.py', 'utf8'),
  );
});

test('11. Preferred language', async ({app}) => {
  await app.launch('/article/bubble-sort');
  await app.tapButton('Otwórz kod: C');
  await app.getTab('Java').tap();
  await app.tapButton('Wstecz');
  await expect(app.getButton('Otwórz kod: Java')).toBeVisible();
  await app.launch('/article/dijkstra');
  await app.tapButton('Kod');
  await expect(app.getSelectedTab()).toHaveText('Java');
});

test('12. Clear history', async ({app}) => {
  await app.launch('/article/bubble-sort');
  await app.tapButton('Dodaj zakładkę');
  await app.waitForVisit();
  await app.launch('/history');
  await expect(app.getByTestId('history-row')).toHaveCount(1);
  await app.tapButton('Wyczyść wszystko');
  await app.tapButton('Wyczyść');
  await expect(app.getByText('Historia jest pusta')).toBeVisible();
  await app.getTab('Zakładki').tap();
  await expect(app.getByTestId('bookmark-row')).toHaveCount(1);
});

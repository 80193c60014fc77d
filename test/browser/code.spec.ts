import {createImplementation, FIXTURE_LIBRARY} from '../support/libraryRecords';
import {expect, test} from './support/appTest';

function createLibraryWithCode(lines: string[]) {
  return {
    ...FIXTURE_LIBRARY,
    implementations: [
      createImplementation('dfs', 'python', `${lines.join('\n')}\n`),
    ],
  };
}

for (const lineCount of [2000, 2001, 20_000]) {
  test(`a result opens line ${lineCount} with few lines mounted`, async ({
    app,
  }) => {
    await app.useLibrary(
      createLibraryWithCode([
        ...Array(lineCount - 1).fill('pass'),
        'sentinel = 1',
      ]),
    );
    await app.launch('/search');
    await app.search('sentinel');
    await app.openFirstResult();
    await expect(app.getByTestId('marked-code-line')).toHaveText(
      `${lineCount}sentinel = 1`,
    );
    await expect(app.getByTestId('marked-code-line')).toBeInViewport();
    expect(await app.getByTestId('code-line').count()).toBeLessThan(200);
  });
}

test('wrapping fits a long line to the screen', async ({app}) => {
  await app.useLibrary(createLibraryWithCode(['value + '.repeat(12)]));
  await app.launch('/code/dfs');
  const getLineBox = () => app.getByTestId('code-line').boundingBox();
  await expect.poll(getLineBox).toMatchObject({height: 20});
  await app.tapButton('Zawijaj wiersze');
  await expect.poll(getLineBox).toMatchObject({width: 390, height: 60});
});

test.describe('with the fixture library', () => {
  test.beforeEach(({app}) => app.useLibrary(FIXTURE_LIBRARY));

  test('shows the sample input and output', async ({app}) => {
    await app.launch('/code/bubble-sort');
    await app.tapButton('Przykładowe dane');
    await expect(app.getByTestId('screen-body')).toContainText(
      'Wejście2 9 4Wyjście4 9',
    );
  });

  test('opens the first language when the preferred one is absent', async ({
    app,
  }) => {
    await app.launch('/article/quicksort');
    await app.tapButton(/^Java · /);
    await app.tapButton('Wstecz');
    await app.tapButton(/Poprzedni artykuł/);
    await app.tapButton('Kod');
    await expect(app.getSelectedTab()).toHaveText('C');
  });

  test('a search result leaves the preferred language unchanged', async ({
    app,
  }) => {
    await app.launch('/search');
    await app.search('bubble sort');
    await app.tapButton(/kod w języku Python$/);
    await expect(app.getSelectedTab()).toHaveText('Python');
    await app.tapButton('Otwórz artykuł');
    await expect(app.getButton('Otwórz kod: C')).toBeVisible();
  });
});

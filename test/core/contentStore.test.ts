import type {ContentStore} from '@core/content/ContentStore';
import {createArticle, FIXTURE_LIBRARY} from '../support/libraryRecords';
import {STORE_FACTORIES} from '../support/storeFactories';

const listIds = (items: {id: string}[]) => items.map(item => item.id);

describe.each(STORE_FACTORIES)('$name ContentStore', ({createStores}) => {
  let store: ContentStore;
  beforeAll(async () => {
    store = (await createStores()).contentStore;
  });

  test('returns the content metadata', async () => {
    expect(await store.getContentMeta()).toEqual({
      version: 'v1',
      articleCount: 3,
      assetCount: 1,
      formulaCount: 0,
      exampleCount: 1,
      implementationCount: 4,
      totalLines: 9,
    });
  });

  test('lists the top-level categories without articles', async () => {
    expect(await store.getCategoryChildren(null)).toEqual({
      categories: [
        FIXTURE_LIBRARY.categories[0],
        FIXTURE_LIBRARY.categories[3],
      ],
      articles: [],
    });
  });

  test('lists the articles of all subcategories in reading order', async () => {
    expect(
      listIds((await store.getCategoryChildren('sorting')).articles),
    ).toEqual(['bubble-sort', 'quicksort']);
  });

  test('lists only its own articles for a subcategory', async () => {
    expect(
      listIds((await store.getCategoryChildren('sorting/fast')).articles),
    ).toEqual(['quicksort']);
  });

  test('returns an article with its related records', async () => {
    expect(await store.getArticle('bubble-sort')).toMatchObject({
      ...FIXTURE_LIBRARY.articles[0],
      breadcrumbs: [{title: 'Sortowanie'}, {title: 'Metody proste'}],
      assets: {'bubble-sort/pass': FIXTURE_LIBRARY.assets[0]},
      implementations: [
        {language: 'c', lineCount: 2},
        {language: 'python', lineCount: 2},
      ],
      example: FIXTURE_LIBRARY.examples[0],
      previous: null,
      next: {id: 'quicksort'},
    });
  });

  test('returns null for unknown ids', async () => {
    expect([
      await store.getArticle('missing'),
      await store.getCategory('missing'),
    ]).toEqual([null, null]);
  });

  test('returns summaries in the requested order', async () => {
    expect(
      listIds(await store.getArticleSummaries(['quicksort', 'missing', 'dfs'])),
    ).toEqual(['quicksort', 'dfs']);
  });

  test('returns code unchanged', async () => {
    expect(await store.getImplementations('quicksort')).toEqual(
      FIXTURE_LIBRARY.implementations.slice(2),
    );
  });

  test('returns the reading paths', async () => {
    expect(await store.getReadingPaths()).toEqual(FIXTURE_LIBRARY.paths);
  });

  test.each([
    ['babelkowe', 'bubble-sort'],
    ['  SORTOWANIE BĄBELKOWE ', 'bubble-sort'],
    ['w glab', 'dfs'],
  ])('folds the query %j', async (query, articleId) => {
    expect((await store.search(query, 'all', null)).results).toMatchObject([
      {articleId},
    ]);
  });

  test('ranks a title match above a body match', async () => {
    expect(
      (await store.search('quicksort', 'articles', null)).results,
    ).toMatchObject([
      {articleId: 'quicksort', languages: []},
      {articleId: 'bubble-sort'},
    ]);
  });

  test('filters implementations by language', async () => {
    expect(
      (await store.search('quicksort', 'implementations', 'python')).results,
    ).toMatchObject([{docType: 'implementation', languages: ['python']}]);
  });

  test("groups an article's matching programs in the All scope", async () => {
    expect((await store.search('pivot', 'all', null)).results).toMatchObject([
      {docType: 'implementation', languages: ['java', 'python']},
    ]);
  });

  test('gives the first matching line of a program', async () => {
    const {results, stems} = await store.search(
      'quicksort',
      'implementations',
      'python',
    );
    expect(await store.getSnippet(results[0], stems)).toEqual({
      text: 'def quick_sort(): pivot = 0',
      matches: [{start: 4, end: 14}],
      lineNumber: 3,
    });
  });

  test.each([
    [100, false],
    [101, true],
  ])('with %i matches, isCapped is %s', async (length, isCapped) => {
    const articles = [
      ...FIXTURE_LIBRARY.articles,
      ...Array.from({length}, (_, index) =>
        createArticle(`heap-${index}`, 'Kopiec'),
      ),
    ];
    const {contentStore} = await createStores({...FIXTURE_LIBRARY, articles});
    const response = await contentStore.search('kopiec', 'all', null);
    expect([response.results.length, response.isCapped]).toEqual([
      100,
      isCapped,
    ]);
  });
});

import fc from 'fast-check';
import {
  openCompiledLibrary,
  queryCompiledLibrary,
} from '@tools/library/compiledLibrary';
import {readLabelledQueries} from '@tools/search/labelledQueries';

const store = openCompiledLibrary();
const searchAll = (query: string) => store.search(query, 'all', null);

async function findMisses(queries: {query: string; expectedIds: string[]}[]) {
  const misses: string[] = [];
  for (const {query, expectedIds} of queries) {
    const firstId = (await searchAll(query)).results[0]?.articleId;
    if (!expectedIds.includes(firstId)) {
      misses.push(`${query}: ${firstId}`);
    }
  }
  return misses;
}

test('every title finds its article first', async () => {
  const articles = queryCompiledLibrary<{id: string; title: string}>(
    'SELECT id, title FROM article',
  );
  expect(
    await findMisses(
      articles.map(({id, title}) => ({query: title, expectedIds: [id]})),
    ),
  ).toEqual([]);
});

test('at most 5% of the labelled queries miss', async () => {
  const queries = readLabelledQueries();
  expect((await findMisses(queries)).slice(queries.length * 0.05)).toEqual([]);
});

test('decomposed Unicode gives the same results', async () => {
  expect(await searchAll('bąbelkowe'.normalize('NFD'))).toEqual(
    await searchAll('bąbelkowe'),
  );
});

test.each(['bubblesort', 'bubble_sort', 'bubbleSort'])(
  '%s finds the programs in every language',
  async query => {
    expect((await searchAll(query)).results[0].languages).toHaveLength(10);
  },
);

test.each([
  ['dijkstra python', 'python'],
  ['C# Dijkstra', 'csharp'],
  ['dijkstra w C++', 'cpp'],
  ['dijkstra w języku C', 'c'],
])('%j puts that program first', async (query, language) => {
  expect((await searchAll(query)).results[0]).toMatchObject({
    docType: 'implementation',
    articleId: 'dijkstra',
    languages: [language],
  });
});

test('a typo gets a suggestion with its results', async () => {
  const {suggestion, results} = await searchAll('djikstra');
  expect([suggestion, results[0].articleId]).toEqual(['dijkstra', 'dijkstra']);
});

test('"zzqx" gets no suggestion', async () => {
  expect(await searchAll('zzqx')).toMatchObject({
    results: [],
    suggestion: null,
  });
});

test.each(['dijkstra OR zzqx', 'dijkstra NOT zzqx'])(
  '%j holds no operator',
  async query => {
    expect((await searchAll(query)).results).toEqual([]);
  },
);

test.each([
  [100, 'dijkstra'],
  [101, undefined],
])('a query of %i characters finds %s', async (length, expectedId) => {
  expect(
    (await searchAll('dijkstra'.padEnd(length, '!'))).results[0]?.articleId,
  ).toBe(expectedId);
});

test('any text gives distinct results with highlights inside their snippets', async () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'std::sort',
      "Vigenère'a",
      'O(n log n)',
      '%%',
      '""',
      '"',
      'AND',
      'NEAR(',
      'names:',
      '*',
      '^',
      '-',
      '\0',
      '😀',
      '\ud83d',
      'c++',
      'python',
      'constructor',
      '__proto__',
      ' ',
    ),
    fc.string({unit: 'binary', maxLength: 5}),
    fc.string({maxLength: 8}),
  );
  const property = fc.asyncProperty(
    fc.array(fragment, {maxLength: 5}),
    async fragments => {
      const {results, stems} = await searchAll(fragments.join(''));
      expect(new Set(results.map(result => result.articleId)).size).toBe(
        results.length,
      );
      for (const result of results.slice(0, 3)) {
        const {text, matches} = await store.getSnippet(result, stems);
        expect(
          matches.filter(
            ({start, end}) => start < 0 || start >= end || end > text.length,
          ),
        ).toEqual([]);
      }
    },
  );
  await fc.assert(property, {seed: 2027, numRuns: 1000});
});

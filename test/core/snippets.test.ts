import {createArticleSnippet, findMatches} from '@core/search/snippets';
import {stemWord} from '@core/search/stemWord';
import {splitWords} from '@core/search/tokenize';

const listStems = (query: string) => splitWords(query).map(stemWord);

test.each([
  ['zolw', '😀 İ Żółwia i zająca', ['Żółwia']],
  [
    'babelkowe',
    'ża bąbelkowe'.normalize('NFD'),
    ['bąbelkowe'.normalize('NFD')],
  ],
  ['quicksort', 'quick_sort(quickSort) quick', ['quick_sort', 'quickSort']],
  ['sort', 'void bubbleSort()', ['Sort']],
  ['A*', 'a*b, a, A* i B+', ['A*']],
  ['c++', 'C, C# i C++', ['C++']],
])('the query %j in %j highlights %j', (query, text, expected) => {
  expect(
    findMatches(text, listStems(query)).map(({start, end}) =>
      text.slice(start, end),
    ),
  ).toEqual(expected);
});

test('a body match is shown with whole words around it', () => {
  const filler = 'słowo '.repeat(40);
  expect(
    createArticleSnippet(
      'Opis.',
      `Wstęp\n${filler}kopca ${filler}`,
      listStems('kopiec'),
    ).text,
  ).toMatch(/^…(słowo )+kopca( słowo)+…$/);
});

import {findMatches} from '@core/search/findMatches';
import {createArticleSnippet} from '@core/search/snippets';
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

describe('createArticleSnippet', () => {
  const filler = 'słowo '.repeat(40);
  const article = {
    aliases: ['heap'],
    summary: 'Opis.',
    bodyText: `Kopiec\n${filler}korzenia ${filler}`,
  };
  const createText = (query: string, isTitleMatch: boolean) =>
    createArticleSnippet(
      {
        docType: 'article',
        articleId: 'heap',
        title: 'Kopiec',
        isTitleMatch,
        languages: [],
      },
      article,
      listStems(query),
    ).text;

  test('shows the summary for a title match', () => {
    expect(createText('kopiec', true)).toBe('Opis.');
  });

  test('names the alias that matched', () => {
    expect(createText('heap', true)).toBe('heap · Opis.');
  });

  test('shows whole words around the word that the title lacks', () => {
    expect(createText('kopiec korzeń', false)).toMatch(
      /^…(słowo )+korzenia( słowo)+…$/,
    );
  });
});

import {listRecentArticles} from '@features/home/listRecentArticles';

describe('listRecentArticles', () => {
  const createEntry = (articleId: string) => ({
    id: articleId,
    articleId,
    title: articleId,
    isAvailable: articleId !== 'x',
    visitedAt: '',
  });

  test.each([
    {name: 'keeps five articles', visits: 'abcde', expected: 'abcde'},
    {name: 'drops the sixth', visits: 'abcdef', expected: 'abcde'},
    {name: 'lists an article once', visits: 'abac', expected: 'abc'},
    {name: 'skips an unavailable article', visits: 'axb', expected: 'ab'},
  ])('$name', ({visits, expected}) => {
    expect(listRecentArticles([...visits].map(createEntry))).toEqual(
      [...expected].map(createEntry),
    );
  });
});

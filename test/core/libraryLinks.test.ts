import {queryCompiledLibrary} from '@tools/library/compiledLibrary';

test('every article is linked from another', () => {
  const articles = queryCompiledLibrary<{id: string; bodyHtml: string}>(
    'SELECT id, body_html AS bodyHtml FROM article',
  );
  const linkedIds = new Set(
    articles.flatMap(({id, bodyHtml}) =>
      bodyHtml
        .match(/(?<=href="article:)[^"]+/g)
        ?.filter(target => target !== id),
    ),
  );
  expect(articles.map(({id}) => id).filter(id => !linkedIds.has(id))).toEqual(
    [],
  );
});

import {navigateInApp} from '@tools/preview/phonePage';
import {queryCompiledLibrary} from '@tools/library/compiledLibrary';
import {expect, test} from './support/appTest';
import {findClippedElements} from './support/layoutFaults';

const articles = queryCompiledLibrary<{
  id: string;
  category: string;
  figureCount: number;
}>(`
  SELECT id, substr(category_id, 1, instr(category_id, '/') - 1) AS category,
    (SELECT count(*) FROM asset WHERE article_id = article.id) AS figureCount
  FROM article`);

/** Runs inside the page. Monospaced text may hold backslashes and dollar signs. */
function findRawTex(): string[] {
  return [
    ...document.querySelectorAll(
      '[data-testid="article-scroll"] :is(div, span, h1)',
    ),
  ]
    .flatMap(element => [...element.childNodes])
    .filter(
      node =>
        node instanceof Text &&
        /\\[a-zA-Z]{2,}|[_^]\{|\$\S+\$/.test(node.data) &&
        !getComputedStyle(node.parentElement!).fontFamily.includes('Mono'),
    )
    .map(node => node.textContent!);
}

test.use({viewport: {width: 360, height: 740}});

for (const category of new Set(articles.map(article => article.category))) {
  test(`every article in ${category} draws whole in both themes`, async ({
    app,
    page,
  }) => {
    test.setTimeout(600_000);
    await app.launch();
    for (const {id, figureCount} of articles.filter(
      article => article.category === category,
    )) {
      await navigateInApp(page, `/article/${id}`);
      await page.getByTestId('article-footer').waitFor();
      for (const [colorScheme, background] of [
        ['dark', 'rgb(11, 18, 32)'],
        ['light', 'rgb(243, 244, 246)'],
      ] as const) {
        await page.emulateMedia({colorScheme});
        await expect(page.getByTestId('article-footer'), id).toHaveCSS(
          'background-color',
          background,
        );
        await expect(
          page.locator('[data-testid="figure"] button div > svg'),
          id,
        ).toHaveCount(figureCount);
        expect.soft(await page.evaluate(findClippedElements), id).toEqual([]);
      }
      expect.soft(await page.evaluate(findRawTex), id).toEqual([]);
      await navigateInApp(page, '/');
      await page.getByTestId('article-footer').waitFor({state: 'detached'});
    }
  });
}

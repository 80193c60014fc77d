import {highlightPseudocode} from '@tools/compiler/markdown/highlightPseudocode';
import {
  createRenderContext,
  type Fragment,
  type RenderContext,
} from '@tools/compiler/markdown/renderContext';
import {renderMarkdown} from '@tools/compiler/markdown/renderMarkdown';

/** In the returned HTML, a formula's reading replaces its id, and ~ a no-break space. */
function renderSource(markdown: string): Fragment & RenderContext {
  const context = createRenderContext();
  const {html, text} = renderMarkdown(
    {articleId: 'stack', markdown, firstLine: 1},
    context,
  );
  const readableHtml = context.formulas
    .reduce((result, formula) => result.replace(formula.id, formula.text), html)
    .replaceAll('\u00A0', '~');
  return {...context, html: readableHtml, text};
}

describe('the HTML of', () => {
  test.each([
    [
      'emphasis and code',
      '**b** *e* `c<d`',
      '<p><strong>b</strong> <em>e</em> <code>c&lt;d</code></p>',
    ],
    ['raw HTML', '<script>x</script>', '<p>&lt;script&gt;x&lt;/script&gt;</p>'],
    ['line breaks', 'raz\ndwa\\\ntrzy', '<p>raz dwa<br>trzy</p>'],
    ['an escaped dollar', 'znak \\$', '<p>znak $</p>'],
    [
      'headings',
      '## Złożoność\n### Czas',
      '<h2 id="zlozonosc">Złożoność</h2><h3>Czas</h3>',
    ],
    [
      'equal headings',
      '## Krok\n## Krok',
      '<h2 id="krok">Krok</h2><h2 id="krok-2">Krok</h2>',
    ],
    [
      'a tight list',
      '- raz\n  - dwa',
      '<ul><li><p>raz</p><ul><li><p>dwa</p></li></ul></li></ul>',
    ],
    [
      'a list that starts at 0',
      '0. raz',
      '<ol start="0"><li><p>raz</p></li></ol>',
    ],
    ['a callout', '> Uwaga', '<blockquote><p>Uwaga</p></blockquote>'],
    [
      'a table',
      '| k | v |\n|---|--:|\n| 1 | 2 |',
      '<table><thead><tr><th align="left">k</th><th align="right">v</th></tr></thead>' +
        '<tbody><tr><td align="left">1</td><td align="right">2</td></tr></tbody></table>',
    ],
    ['a text block', '```text\ndla a < b\n```', '<pre>dla a &lt; b</pre>'],
    [
      'a pseudocode block',
      '```pseudocode\nzwróć x\n```',
      '<pre><b>zwróć</b> x</pre>',
    ],
    [
      'punctuation after a formula',
      '$n^2$, bo',
      '<p><span data-formula="n²,"></span> bo</p>',
    ],
    ['a display formula', '$$\nn^2\n$$', '<div data-formula="n²"></div>'],
    [
      'a figure',
      '![Szczyt $s$](figure:top)',
      '<figure data-asset="stack/top"><figcaption>Szczyt <span data-formula="s"></span></figcaption></figure>',
    ],
    [
      'a question',
      '::: question Ile to $n$?\nDwa.\n:::',
      '<details><summary>Ile to <span data-formula="n?"></span></summary><p>Dwa.</p></details>',
    ],
  ])('%s', (_name, markdown, html) => {
    expect(renderSource(markdown)).toMatchObject({html, faults: []});
  });
});

describe('a no-break space', () => {
  test.each([
    [
      'follows each one-letter word',
      'W lesie i w polu (z psem)',
      'W~lesie i~w~polu (z~psem)',
    ],
    ['replaces a line end', 'dom z\nogrodem', 'dom z~ogrodem'],
    ['precedes a formula', 'z $n$', 'z~<span data-formula="n"></span>'],
    [
      'does not follow an inflection',
      "Hoare'a **graf**u jest",
      "Hoare'a <strong>graf</strong>u jest",
    ],
    [
      'does not follow a variable',
      '$i$ oraz',
      '<span data-formula="i"></span> oraz',
    ],
    ['is not put in code', '`a + i * 2`', '<code>a + i * 2</code>'],
  ])('%s', (_name, markdown, expected) => {
    expect(renderSource(markdown).html).toBe(`<p>${expected}</p>`);
  });
});

test('the plain text has a line for each block, and no pseudocode', () => {
  const markdown = [
    '## Koszt',
    'Działa w **czasie** $O(n^2)$.',
    '```pseudocode\nzwróć x\n```',
    '$$a \\le b$$',
    '![Pierwszy przebieg.](figure:pass)',
    '| k | v |\n|---|---|\n| 1 | 2 |',
  ].join('\n\n');
  expect(renderSource(markdown).text).toBe(
    'Koszt\nDziała w czasie O(n²).\na ≤ b\nPierwszy przebieg.\nk v\n1 2',
  );
});

test('only a display formula over 19 em is listed as wide', () => {
  const {wideFormulas} = renderSource(
    '$$\\rule{19em}{1em}$$\n\n$$\\rule{20em}{1em}$$',
  );
  expect(wideFormulas).toEqual([{line: 3, widthEm: 20}]);
});

describe('the fault of', () => {
  test.each([
    [
      'bad TeX inside a paragraph',
      'raz\n$a +\nb$ dwa\n$\\bad$',
      4,
      'Undefined control sequence \\bad',
    ],
    ['bad TeX in a table', '| k |\n|---|\n| 1 |\n| $\\bad$ |', 4, '\\bad'],
    ['bad display TeX', 'raz\n\n$$\n\\bad\n$$', 3, '\\bad'],
    ['an unmatched dollar', 'raz\n$n dwa', 2, 'Unmatched $'],
    [
      'an unclosed display formula',
      '$$x$$.\n\nraz\n\n$$y$$',
      1,
      'Unclosed display formula',
    ],
    ['an external link', 'raz\n[dwa](https://example.com)', 2, 'article:<id>'],
    ['a script link', '[raz](vbscript:x)', 1, 'article:<id>'],
    ['an external image', '![Opis](photo.png)', 1, 'figure:<name>'],
    ['a figure without a caption', '![](figure:top)', 1, 'no caption'],
    [
      'a figure inside text',
      'raz\n![Opis](figure:top)',
      2,
      'paragraph of its own',
    ],
    [
      'a repeated figure',
      '![Raz](figure:top)\n\n![Dwa](figure:top)',
      3,
      'used twice',
    ],
    ['a level 1 heading', '# Tytuł', 1, 'Use ## or ###'],
    ['an unknown fence language', '```python\nx\n```', 1, 'not "python"'],
    ['a horizontal rule', 'raz\n\n---', 3, 'horizontal rule'],
    ['an unknown container', '::: note\nraz\n:::', 1, 'only container'],
    ['an unclosed last question', '::: question Ile?\nDwa.', 1, 'no closing'],
    [
      'an unclosed earlier question',
      '::: question Ile?\nDwa.\n\n::: question Co?\nNic.\n:::',
      1,
      'no closing',
    ],
    ['a question without an answer', '::: question Ile?\n:::', 1, 'its answer'],
  ])('%s has its line and cause', (_name, markdown, line, cause) => {
    expect(renderSource(markdown).faults).toEqual([
      {line, message: expect.stringContaining(cause)},
    ]);
  });
});

describe('pseudocode keywords', () => {
  test.each([
    '<b>dla</b> i <b>od</b> 1 <b>do</b> n <b>wykonuj</b> dodaj i do s',
    '<b>dla</b> i ← 1 <b>do</b> n <b>wykonuj</b>',
    '<b>dla</b> i = 0, …, n <b>wykonuj</b> dodaj i do s',
    '<b>dla</b> <b>każdej</b> krawędzi od u do v <b>wykonuj</b>',
    'dodaj x do kolejki',
    '<b>jeżeli</b> v to liść <b>to</b> // zwróć to',
    '<b>jeżeli</b> x <b>lub</b> y <b>to</b> <b>zwróć</b> x',
    '<b>jeżeli</b> x\n    <b>oraz</b> y <b>to</b>',
    'niech s to suma',
    '<b>w przeciwnym razie</b>',
    '<b>aż</b> ważny(v.dla)',
    '<b>wypisz</b> „tak lub nie”',
  ])('%s', expected => {
    expect(highlightPseudocode(expected.replace(/<\/?b>/g, ''))).toBe(expected);
  });
});

import {compileArticle} from '@tools/compiler/compileArticle';
import {findArticleDirectories} from '@tools/library/articleDirectories';
import {
  CASES,
  CATEGORIES,
  EXAMPLE,
  FIGURES,
  FixtureLibrary,
  formatArticle,
} from './FixtureLibrary';

const PROGRAM_FILES = {'cases.ts': CASES, 'code/main.py': 'x = 1\nprint(x)\n'};

let library: FixtureLibrary;

beforeEach(() => {
  library = new FixtureLibrary();
});

afterEach(() => library.removeFiles());

function getArticleColumn(column: string): string {
  const [row] = library.queryRows<Record<string, string>>(
    `SELECT ${column} FROM article WHERE id = 'bubble-sort'`,
  );
  return row[column];
}

describe('the bundle', () => {
  test('holds the front matter and the body', async () => {
    library.writeArticle('bubble-sort', 'Tekst.');
    await library.compileContent();
    expect(library.queryRows('SELECT * FROM article')).toEqual([
      {
        id: 'bubble-sort',
        category_id: 'sorting/simple',
        title: 'Sortowanie bąbelkowe',
        summary: 'Zamienia sąsiadów.',
        sort_order: 1,
        example_id: null,
        updated_at: '2027-01-09',
        aliases: '["bubble sort"]',
        costs: '[]',
        sample: null,
        body_text: 'Tekst.',
        body_html: '<p>Tekst.</p>',
      },
    ]);
  });

  test('holds only the categories that have articles, with their counts', async () => {
    library.writeArticle('bubble-sort', 'Tekst.');
    library.writeFile(
      'sorting/fast/quicksort/article.md',
      formatArticle('Tekst.'),
    );
    await library.compileContent();
    expect(
      library.queryRows(
        'SELECT id, parent_id, sort_order, article_count FROM category',
      ),
    ).toEqual([
      {id: 'sorting', parent_id: null, sort_order: 1, article_count: 2},
      {
        id: 'sorting/simple',
        parent_id: 'sorting',
        sort_order: 1,
        article_count: 1,
      },
      {
        id: 'sorting/fast',
        parent_id: 'sorting',
        sort_order: 2,
        article_count: 1,
      },
    ]);
  });

  test('leaves out a directory without article.md', async () => {
    library.writeArticle('bubble-sort', 'Tekst.');
    library.writeFile('sorting/fast/quicksort/figures.ts', 'export const');
    await library.compileContent();
    expect(library.queryRows('SELECT id FROM article')).toEqual([
      {id: 'bubble-sort'},
    ]);
  });

  test('leaves out an unselected article, even a broken one', async () => {
    library.writeArticle('bubble-sort', 'Tekst.');
    library.writeArticle('comb-sort', '$\\bad$');
    await library.compileContent({selectors: ['bubble-sort']});
    expect(library.queryRows('SELECT id FROM article')).toEqual([
      {id: 'bubble-sort'},
    ]);
  });

  test('holds a long cost as one inline formula of its article', async () => {
    const source = formatArticle(
      'Tekst.',
      'complexity:',
      '  Czas: O(a + b + c + d + e + f + g + h)',
    );
    library.writeArticle('bubble-sort', '', {'article.md': source});
    await library.compileContent();
    const [{label, formulaId}] = JSON.parse(getArticleColumn('costs'));
    expect(label).toBe('Czas');
    expect(
      library.queryRows(
        'SELECT id, text, is_display FROM article_formula JOIN formula ON id = formula_id',
      ),
    ).toEqual([{id: formulaId, text: 'O(a+b+c+d+e+f+g+h)', is_display: 0}]);
  });

  test('holds a glyph once for each scale', async () => {
    library.writeArticle('bubble-sort', '$xx$');
    library.writeArticle('comb-sort', '$x^x$');
    await library.compileContent();
    expect(library.queryRows('SELECT id FROM glyph')).toHaveLength(2);
  });

  test('holds a figure as a row and an SVG file', async () => {
    library.writeArticle('bubble-sort', '![Pole $n^2$.](figure:box)', {
      'figures.ts': FIGURES,
    });
    await library.compileContent();
    const filePath = 'figures/bubble-sort/box.svg';
    expect(library.queryRows('SELECT * FROM asset')).toEqual([
      {
        id: 'bubble-sort/box',
        article_id: 'bubble-sort',
        kind: 'image',
        path: filePath,
        caption: 'Pole n².',
        width: 42,
        height: 22,
      },
    ]);
    expect(library.readOutputFile(filePath).toString()).toMatch(/^<svg.*<rect/);
  });

  test('holds an example as a row and a page', async () => {
    library.writeArticle('bubble-sort', 'Tekst.', {'example.ts': EXAMPLE});
    await library.compileContent();
    const filePath = 'examples/bubble-sort/index.html';
    expect(
      library.queryRows(
        'SELECT html_path, example.title FROM article JOIN example ON example.id = example_id',
      ),
    ).toEqual([{html_path: filePath, title: 'Prostokąt'}]);
    expect(library.readOutputFile(filePath).toString()).toMatch(
      /^<!doctype html>/,
    );
  });

  test('holds code byte for byte', async () => {
    const code = '\uFEFF# żółć \r\n\tprint(1)';
    library.writeArticle('bubble-sort', 'Tekst.', {
      ...PROGRAM_FILES,
      'code/main.py': code,
    });
    await library.compileContent();
    expect(
      library.queryRows('SELECT id, code, line_count FROM implementation'),
    ).toEqual([{id: 'bubble-sort/python', code, line_count: 2}]);
  });

  test('counts its rows, and of formulas only the distinct display ones', async () => {
    library.writeArticle('bubble-sort', '$n$\n\n$$x$$\n\n$$y$$', PROGRAM_FILES);
    library.writeArticle('comb-sort', '$$ x $$\n\n![Opis.](figure:box)', {
      ...PROGRAM_FILES,
      'figures.ts': FIGURES,
    });
    const {meta} = await library.compileContent();
    expect(library.queryRows('SELECT * FROM content_meta')).toEqual([
      {
        version: meta.version,
        article_count: 2,
        asset_count: 1,
        formula_count: 2,
        example_count: 0,
        implementation_count: 2,
        total_lines: 4,
      },
    ]);
  });

  test('describes its database in the manifest', async () => {
    library.writeArticle('bubble-sort', 'Tekst.');
    const {meta} = await library.compileContent();
    expect(
      JSON.parse(library.readOutputFile('manifest.json').toString()),
    ).toEqual({
      version: meta.version,
      databaseBytes: library.readOutputFile('library.db').length,
    });
  });

  test('uses a rollback journal', async () => {
    await library.compileContent();
    expect(library.queryRows('PRAGMA journal_mode')).toEqual([
      {journal_mode: 'delete'},
    ]);
  });
});

describe('the section on input and output', () => {
  beforeEach(async () => {
    library.writeArticle('bubble-sort', 'Tekst.', PROGRAM_FILES);
    await library.compileContent();
  });

  test('ends the body', () => {
    const [formula] = library.queryRows(
      "SELECT id FROM formula WHERE text = 'n.'",
    );
    expect(getArticleColumn('body_html')).toBe(
      '<p>Tekst.</p><h2 id="wejscie-i-wyjscie-programow">Wejście i\u00A0wyjście programów</h2>' +
        `<h3>Wejście</h3><p>Liczba <span data-formula="${formula.id}"></span></p>` +
        '<h3>Wyjście</h3><p>Słowo <strong>TAK</strong>.</p>' +
        '<h3>Przykładowe wejście</h3><pre>1 &lt; 2</pre>' +
        '<h3>Przykładowe wyjście</h3><pre>TAK</pre>',
    );
  });

  test('is left out of the plain text', () => {
    expect(getArticleColumn('body_text')).toBe('Tekst.');
  });

  test('gives the article its sample', () => {
    expect(JSON.parse(getArticleColumn('sample'))).toEqual({
      input: '1 < 2\n',
      output: 'TAK\n',
    });
  });
});

describe('a link', () => {
  beforeEach(() =>
    library.writeArticle('bubble-sort', '[**kopiec**](article:heapsort)'),
  );

  test('in a cached article starts to work when its target is written', async () => {
    await expect(library.compileContent()).rejects.toThrow(
      'unknown article "heapsort"',
    );
    library.writeArticle('heapsort', 'Tekst.');
    await library.compileContent();
    expect(getArticleColumn('body_html')).toBe(
      '<p><a href="article:heapsort"><strong>kopiec</strong></a></p>',
    );
  });

  test('to an unselected article is plain text', async () => {
    library.writeArticle('heapsort', 'Tekst.');
    await library.compileContent({selectors: ['bubble-sort']});
    expect(getArticleColumn('body_html')).toBe(
      '<p><strong>kopiec</strong></p>',
    );
  });
});

describe('a diagnostic', () => {
  const validArticle = formatArticle('Tekst.');

  test.each<[string, Record<string, string | Buffer>, RegExp]>([
    [
      'missing front matter',
      {'article.md': 'Tekst.'},
      /^article.md:1: .*front matter/,
    ],
    [
      'invalid YAML',
      {'article.md': validArticle.replace('Zamienia', 'Idea: zamienia')},
      /^article.md:3: Invalid YAML/,
    ],
    [
      'a wrong date',
      {'article.md': validArticle.replace('01-09', '02-30')},
      /^article.md:5: updated: /,
    ],
    [
      'a missing field',
      {'article.md': validArticle.replace('order: 1\n', '')},
      /^article.md:1: order: /,
    ],
    [
      'an unknown field',
      {'article.md': formatArticle('Tekst.', 'author: Jan')},
      /^article.md:7: .*"author"/,
    ],
    [
      'bad TeX in a cost',
      {
        'article.md': formatArticle(
          'Tekst.',
          'complexity:',
          '  Czas: O(\\bad)',
        ),
      },
      /^article.md:8: .*\\bad/,
    ],
    [
      'an unknown link',
      {'article.md': formatArticle('[raz](article:missing)')},
      /^article.md:8: .*unknown article "missing"/,
    ],
    [
      'an unknown figure',
      {'article.md': formatArticle('![Opis.](figure:box)')},
      /^article.md:8: Figure "box" is not exported/,
    ],
    [
      'an unused figure',
      {'figures.ts': FIGURES},
      /^figures.ts:3: Figure "box" is not used/,
    ],
    [
      'an export that is no drawing',
      {'figures.ts': '\nexport const size = 3;'},
      /^figures.ts:2: .*must be a Drawing/,
    ],
    [
      'figures that throw',
      {'figures.ts': "\nthrow new Error('No room.');"},
      /^figures.ts:2: No room/,
    ],
    [
      'a syntax error in an example',
      {'example.ts': '\n\nexport default );'},
      /^example.ts:3: /,
    ],
    [
      'bad TeX in the cases',
      {...PROGRAM_FILES, 'cases.ts': CASES.replace('**TAK**', '$x^$')},
      /^cases.ts:5: Formula "x\^"/,
    ],
    [
      'programs without cases',
      {'code/main.py': 'pass\n'},
      /^article.md:1: .*needs cases.ts/,
    ],
    [
      'two programs in one language',
      {...PROGRAM_FILES, 'code/old.py': 'pass\n'},
      /^old.py:1: .*already has a program in Python/,
    ],
    [
      'a program that is not UTF-8',
      {...PROGRAM_FILES, 'code/main.py': Buffer.from([0x23, 0xb3])},
      /^main.py:1: .*UTF-8/,
    ],
  ])('gives the file, line and cause of %s', async (_name, files, expected) => {
    library.writeArticle('bubble-sort', 'Tekst.', files);
    expect(await library.listFaults()).toEqual([
      expect.stringMatching(expected),
    ]);
  });

  test('names an unknown icon', async () => {
    library.writeFile('categories.yaml', CATEGORIES.replace('bolt', 'github'));
    expect(await library.listFaults()).toEqual([
      expect.stringMatching(
        /^categories.yaml:7: .*"github" is not a free solid/,
      ),
    ]);
  });

  test('names an unknown category', async () => {
    library.writeFile('sorting/slow/bogosort/article.md', validArticle);
    expect(await library.listFaults()).toEqual([
      expect.stringContaining('Category "sorting/slow"'),
    ]);
  });

  test('names a duplicate article id', async () => {
    library.writeArticle('bubble-sort', 'Tekst.');
    library.writeFile('sorting/fast/bubble-sort/article.md', validArticle);
    expect(await library.listFaults()).toContainEqual(
      expect.stringContaining('also used in sorting/fast'),
    );
  });
});

test('compileArticle reports all faults of an article at once, in line order', async () => {
  const body = '[raz](article:missing)\n\n$\\bad$\n\n![Opis.](figure:missing)';
  library.writeArticle('bubble-sort', '', {
    'article.md': formatArticle(body, 'author: Jan'),
  });
  const [article] = findArticleDirectories([], library.contentDirectory);
  const {compiled, diagnostics} = await compileArticle(article, library);
  expect(compiled).toBeNull();
  expect(diagnostics.map(({line}) => line)).toEqual([7, 9, 11, 13]);
});

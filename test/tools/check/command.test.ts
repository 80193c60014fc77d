import fs from 'node:fs';
import path from 'node:path';
import {ARTICLE, ContentFixture, FIGURES} from './ContentFixture';

const PASS = {status: 0, output: 'Articles: 1, faults: 0.\n'};

let content: ContentFixture;

beforeEach(() => {
  content = new ContentFixture();
  content.writeArticle('second');
});

function expectFault(message: string): void {
  expect(content.runCheck('first', '--no-lint')).toEqual({
    status: 1,
    output: expect.stringContaining(message),
  });
}

test('a valid article passes beside a half-written one', () => {
  content.writeArticle('first');
  content.writeArticle('second', {
    'article.md': '---\ntitle: [',
    'figures.ts': 'export const = ;',
  });
  fs.mkdirSync(path.join(content.directory, 'sorting/simple/empty'));
  expect(content.runCheck('first')).toEqual(PASS);
});

test('a misspelling is reported with its line', () => {
  content.writeEditedArticle('first', 'Początek', 'Poczontek');
  expectFault('Poczontek (article.md:9)');
});

test('a word without its diacritics is a misspelling', () => {
  content.writeEditedArticle(
    'first',
    'Zamienia sąsiednie',
    'Zamienia sasiednie',
  );
  expectFault('sasiednie (article.md:3)');
});

test('the words of `aliases` and `words` are allowed', () => {
  content.writeEditedArticle(
    'first',
    '---\n\nPoczątek',
    'words: [Iversona]\n---\n\nBubble Iversona',
  );
  expect(content.runCheck('first', '--no-lint')).toEqual(PASS);
});

test('a misspelled figure label is reported', () => {
  content.writeArticle('first', {
    'figures.ts': FIGURES.replace('liczb', 'licbz'),
  });
  expectFault('licbz (figures.ts:3)');
});

test('a misspelled comment is reported once for all programs', () => {
  content.writeArticle('first', {
    'code/main.c': '// Tablca liczb.\n',
    'code/main.py': '# Tablca liczb.\n',
  });
  expectFault('Tablca (main.c:1 +1)');
});

test('a misspelled step of the example is reported', () => {
  content.writeArticle('first', {
    'example.ts': `import {defineExplorer} from '@player';
import {pair} from './figures';
export default defineExplorer({
  title: 'Para liczb',
  fields: {},
  run: () => ({state: 0, message: 'Poruwnujemy liczby.'}),
  draw: () => pair,
});`,
  });
  expectFault('Poruwnujemy (example.ts:6)');
});

test('a clipped label is reported', () => {
  content.writeArticle('first', {
    'figures.ts': `import {drawText} from '@kit';
const label = drawText('para liczb', {x: 0, y: 0});
export const pair = {...label, bounds: {...label.bounds, width: 20}};`,
  });
  expectFault('is clipped');
});

test('a sentence from an unselected article is reported', () => {
  const sentence = 'Ten algorytm jest bardzo ważny i ma wiele zastosowań';
  content.writeEditedArticle('first', 'Początek', sentence);
  content.writeEditedArticle('second', 'Początek', sentence);
  expectFault(`A sentence is also in second: "${sentence}`);
});

test('a missing part is reported', () => {
  fs.rmSync(path.join(content.writeArticle('first').path, 'figures.ts'));
  expectFault('Missing files: figures.ts.');
});

test('fewer than five cases are reported', () => {
  content.writeArticle('first', {
    'cases.ts': `import {defineCases} from '@cases';
const cases = Array(4).fill({name: 'one', input: '1', expected: '1'});
export default defineCases({input: 'Liczba.', output: 'Liczba.', cases});`,
  });
  expectFault('Expected at least 5 cases, found 4.');
});

test("the compiler's diagnostics are reported", () => {
  content.writeEditedArticle('first', 'article:second', 'article:absent');
  expectFault('article.md:9: Link to unknown article "absent".');
});

test('an exception that two stages meet is reported once', () => {
  content.writeArticle('first', {'figures.ts': "throw new Error('Bad data');"});
  const {output} = content.runCheck('first', '--no-lint');
  expect(output.match(/Bad data/g)).toHaveLength(1);
});

test('a wide formula gets advice and passes', () => {
  content.writeEditedArticle(
    'first',
    'Początek.',
    `$$\n${'a + '.repeat(20)}a\n$$\n\n`,
  );
  expect(content.runCheck('first', '--no-lint')).toEqual({
    status: 0,
    output: expect.stringContaining('article.md:9: Advice: The formula is'),
  });
});

test('one run reports formatting, lint and type faults together', () => {
  content.writeArticle('first', {
    'algorithm.ts': "const  count: number = 'one';\nexport {};\n",
  });
  const {output} = content.runCheck('first');
  expect(output).toContain('algorithm.ts: Not formatted');
  expect(output).toMatch(/algorithm\.ts:1: .*no-unused-vars/);
  expect(output).toMatch(/algorithm\.ts:1: .*TS2322/);
});

test('--fix formats a module', () => {
  const article = content.writeArticle('first', {
    'figures.ts': FIGURES.replace(' = ', '='),
  });
  expect(content.runCheck('first', '--fix')).toEqual(PASS);
  expect(fs.readFileSync(path.join(article.path, 'figures.ts'), 'utf8')).toBe(
    FIGURES,
  );
});

test('a BOM, CRLF and decomposed letters do not change the result', () => {
  content.writeArticle('first', {
    'article.md': `\uFEFF${ARTICLE.replaceAll('\n', '\r\n').normalize('NFD')}`,
  });
  expect(content.runCheck('first', '--no-lint')).toEqual(PASS);
});

test('CR line ends and trailing spaces do not change the result', () => {
  content.writeEditedArticle('first', /\n/g, ' \r');
  expect(content.runCheck('first', '--no-lint')).toEqual(PASS);
});

test('an encoding other than UTF-8 is reported', () => {
  const article = content.writeArticle('first');
  fs.writeFileSync(path.join(article.path, 'article.md'), ARTICLE, 'utf16le');
  expectFault('article.md:1: The file is not valid UTF-8.');
});

import type {Finding} from '@tools/check/stage';
import {checkParts} from '@tools/check/stages/parts';
import {checkLength, findRepeatedSentences} from '@tools/check/stages/prose';
import {checkStructure} from '@tools/check/stages/structure';
import {ContentFixture} from './ContentFixture';

let content: ContentFixture;

beforeEach(() => {
  content = new ContentFixture();
});

function joinMessages(findings: Finding[]): string {
  return findings.map(({message}) => message).join('\n');
}

describe('parts', () => {
  test('cases require programs in all ten languages', () => {
    const article = content.writeArticle('first', {'cases.ts': ''});
    expect(joinMessages(checkParts(article)).match(/code\//g)).toHaveLength(10);
  });

  test('one program requires cases and the other nine', () => {
    const article = content.writeArticle('first', {'code/main.c': ''});
    expect(joinMessages(checkParts(article))).toMatch(
      /^Missing files: cases\.ts(, code\/\w+\.\w+){9}\.$/,
    );
  });
});

describe('structure', () => {
  const question = '::: question Ile?\nDwa.\n:::\n\n';

  test.each([
    ['no alias', '[bubble sort]', '[]', '`aliases` needs'],
    ['no figure', /^!\[.*/m, '', 'no figure'],
    [
      'only a link to itself',
      'article:second',
      'article:first',
      'no other article',
    ],
    ['a section after the questions', /$/, '\n## Koniec\n', 'The last section'],
    ['one question', /::: question.*?:::/s, '', 'questions, found 1'],
    ['four questions', /$/, `\n${question.repeat(2)}`, 'questions, found 4'],
  ])('an article with %s fails', (_, oldText, newText, message) => {
    const article = content.writeEditedArticle('first', oldText, newText);
    expect(joinMessages(checkStructure(article))).toContain(message);
  });

  test.each([
    ['pseudocode', false],
    ['text', true],
  ])('a %s line over 38 columns has isAdvice %s', (language, isAdvice) => {
    const fence = ['```' + language, '←'.repeat(38), '←'.repeat(39), '```\n'];
    const article = content.writeEditedArticle(
      'first',
      'Początek.',
      fence.join('\n'),
    );
    expect(checkStructure(article)).toMatchObject([{line: 11, isAdvice}]);
  });
});

describe('length', () => {
  test('400 words pass', () => {
    const article = content.writeArticle('first', {
      'article.md': 'słowo '.repeat(400),
    });
    expect(checkLength(article)).toEqual([]);
  });

  test.each([
    ['front matter', '---\ntitle: Tytuł\n---'],
    ['a fenced block', '```text\nsłowo\n```'],
    ['a display formula', '$$\na + b\n$$'],
    ['an inline formula', '$a + b$'],
    ['a row of numbers', '| 1 | 2 |'],
  ])('%s adds no word', (_, markdown) => {
    const article = content.writeArticle('first', {
      'article.md': `${markdown}\n\n${'słowo '.repeat(399)}`,
    });
    expect(joinMessages(checkLength(article))).toContain('has 399 words');
  });
});

describe('repeated sentences', () => {
  const sentence = 'Ten algorytm jest bardzo ważny i ma wiele zastosowań.';

  function countFindings(texts: string[]): number {
    const articles = texts.map((text, index) =>
      content.writeArticle(`article-${index}`, {'article.md': text}),
    );
    return findRepeatedSentences([articles[0]]).length;
  }

  test('a sentence of eight words may repeat', () => {
    const shortSentence = sentence.replace('bardzo ', '');
    expect(countFindings([shortSentence, shortSentence])).toBe(0);
  });

  test('a sentence may repeat within one article', () => {
    expect(countFindings([`${sentence} ${sentence}`])).toBe(0);
  });

  test('a line break and decomposed letters do not hide a repetition', () => {
    const variant = sentence.replace(' ', '\r\n').normalize('NFD');
    expect(
      countFindings([sentence, `## Wstęp\r\n\r\n${variant} Koniec.`]),
    ).toBe(1);
  });

  test.each([
    [3, 0],
    [4, 1],
  ])(
    'a short specification in %i articles gives %i findings',
    (articleCount, findingCount) => {
      const specification = '**Dane:** liczba $n \\ge 0$ i tablica liczb $a$.';
      expect(countFindings(Array(articleCount).fill(specification))).toBe(
        findingCount,
      );
    },
  );
});

import {decodeTokens} from '@core/content/codeLines';
import type {LanguageId} from '@core/content/languages';
import {highlightCode} from '@tools/compiler/parts/highlightCode';

test.each<[LanguageId, string]>([
  ['c', 'while (x > 42) f("s"); // pętla'],
  ['cpp', 'while (x > 42) f("s"); // pętla'],
  ['csharp', 'while (x > 42) F("s"); // pętla'],
  ['java', 'while (x > 42) f("s"); // pętla'],
  ['python', 'while x > 42: f("s")  # pętla'],
  ['javascript', "while (x > 42) f('s'); // pętla"],
  ['php', "while ($x > 42) f('s'); // pętla"],
  ['pascal', "while x > 42 do F('s'); { pętla }"],
  ['visual-basic', 'While x > 42 : F("s") \' pętla'],
  ['ruby', "f('s') while x > 42 # pętla"],
])('finds the keyword, number, string and comment in %s', (language, code) => {
  const kinds = decodeTokens(code, highlightCode(code, language)).map(
    token => token.kind,
  );
  expect(kinds).toEqual(
    expect.arrayContaining(['keyword', 'number', 'string', 'comment']),
  );
});

test('splits a token that spans lines into one run a line', () => {
  expect(highlightCode('/* a\n\nb */ int x;', 'c')).toBe('f4\n\nf4a1c3a3');
});

test('counts lengths in UTF-16 units', () => {
  expect(highlightCode('"ż😀"', 'python')).toBe('d5');
});

import {parseBlocks} from '@tools/check/parseArticle';
import {readAllowedWords} from '@tools/check/spelling/checkSpelling';
import {listCommentWords} from '@tools/check/spelling/commentWords';
import {listMarkdownWords} from '@tools/check/spelling/markdownWords';
import {listStringWords} from '@tools/check/spelling/stringWords';
import {expandVocabulary} from '@tools/check/spelling/vocabulary';
import type {Word} from '@tools/check/spelling/words';
import {ContentFixture} from './ContentFixture';

function joinWords(words: Word[]): string {
  return words.map(({text}) => text).join(' ');
}

test.each([
  ['Czas $\\log n$ oraz `swap`', 'Czas oraz'],
  ['[Kopiec](article:binary-heap)', 'Kopiec'],
  ['![Pierwszy **krok**](figure:pass)', 'Pierwszy krok'],
  ['::: question Ile $x$?\nDwa.\n:::', 'Ile Dwa'],
  ['```pseudocode\ndist ← 0\n```\nKoniec', 'Koniec'],
  ['Osiowy (ang. *pivot*) to *klucz*', 'Osiowy klucz'],
  ['BFS-em, siftDown, sift_down, ChaCha20, wszerz', 'wszerz'],
  ['Bellmana-Forda, Hoare’a', "Bellmana Forda Hoare'a"],
])('the Markdown %j has the words %j', (markdown, expected) => {
  expect(joinWords(listMarkdownWords(parseBlocks(markdown, 1), ''))).toBe(
    expected,
  );
});

test('a word in a table has the line of its row', () => {
  const blocks = parseBlocks('| a |\n| - |\n| b |\n| klucz |', 10);
  expect(listMarkdownWords(blocks, '')).toMatchObject([
    {text: 'klucz', line: 13},
  ]);
});

test.each([
  ['c', '/* Nowy\n   klucz */ puts("// string");'],
  ['cpp', 'int pivot; // Nowy pivot, `size`, std::sort, klucz'],
  ['csharp', '/// <summary>Nowy klucz</summary>'],
  ['java', '/**\n * Nowy klucz\n * @param values array\n */'],
  ['python', 'def run():\n    """Nowy\n    klucz"""'],
  ['javascript', "const url = 'http://host'; // Nowy klucz"],
  ['php', '<?php\n/** @return list<int> */\n// Nowy klucz'],
  ['pascal', '{$mode objfpc}\n{ Nowy } // klucz'],
  ['visual-basic', "Dim count As Integer ' Nowy klucz"],
  ['ruby', '# frozen_string_literal: true\nputs "#{count}" # Nowy klucz'],
] as const)(
  'only the prose of a %s comment is looked up',
  (language, source) => {
    expect(joinWords(listCommentWords(source, {file: '', language}))).toBe(
      'Nowy klucz',
    );
  },
);

test.each([
  ['f(`Dodajemy ${n} element${ending} naraz`)', 'Dodajemy naraz'],
  ["f({tone: 'primary', anchor: 'top-left', label: 'klucz'})", 'klucz'],
  ["f({legend: {warning: 'sprawdzana'}})", 'sprawdzana'],
  ['f({counters: {Zamiany: 0}})', 'Zamiany'],
  ["f({pseudocode: ['dist ← 0'], title: 'Kopiec'})", 'Kopiec'],
  [
    "f(new Error('Empty heap'), new InputError('Pusty kopiec'))",
    'Pusty kopiec',
  ],
  ["const low = f('Zmieniamy low')", 'Zmieniamy'],
])('the module %j has the words %j', (source, expected) => {
  expect(joinWords(listStringWords(source, 'example.ts'))).toBe(expected);
});

test('a vocabulary group stands for every prefix, stem and ending', () => {
  const source = "- {prefixes: '- pod', stems: graf ciąg, endings: '- u'}";
  expect(expandVocabulary(source).join(' ')).toBe(
    'graf grafu ciąg ciągu podgraf podgrafu podciąg podciągu',
  );
});

test('invalid front matter still gives its allowed words', () => {
  const article = new ContentFixture().writeEditedArticle(
    'first',
    'order: 1',
    'words: [Iversona]',
  );
  expect(readAllowedWords(article)).toEqual(['bubble', 'sort', 'iversona']);
});

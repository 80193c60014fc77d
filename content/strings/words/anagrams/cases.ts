import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type WordPair = [string, string];

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz';

const random = createRandom(1);

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function shuffleLetters(word: string): string {
  return random.shuffle([...word]).join('');
}

function createCase(name: string, pairs: WordPair[]): TestCase {
  return {
    name,
    input: formatLines([pairs.length, ...pairs]),
    expected: formatLines(
      pairs.map(([first, second]) =>
        sortLetters(first) === sortLetters(second) ? 'TAK' : 'NIE',
      ),
    ),
  };
}

const longWord = random.string(100000, ALPHABET);

export default defineCases({
  input:
    'Liczba $q$, a pod nią $q$ wierszy, w każdym dwa słowa oddzielone spacją. Słowo ma od $1$ do $100\\,000$ małych liter od `a` do `z`.',
  output: 'Dla każdej pary `TAK`, jeżeli słowa są anagramami, albo `NIE`.',
  cases: [
    createCase('worked example', [
      ['kartka', 'kratka'],
      ['kartka', 'tartak'],
      ['algorytm', 'logarytm'],
    ]),
    createCase('no pairs', []),
    createCase('one distinct letter', [
      ['a', 'a'],
      ['a', 'z'],
      ['aaaa', 'aaaa'],
      ['z'.repeat(256), 'z'.repeat(256)],
    ]),
    createCase('different lengths', [
      ['kartka', 'karta'],
      ['karta', 'kartka'],
      ['aaaa', 'a'],
    ]),
    createCase('equal sums of character codes', [
      ['ad', 'bc'],
      ['abc', 'bbb'],
    ]),
    createCase(
      'short random words',
      random.array(300, (): WordPair => [
        random.string(5, 'abz'),
        random.string(5, 'abz'),
      ]),
    ),
    createCase('words of the maximum length', [
      [longWord, shuffleLetters(longWord)],
      [`${longWord.slice(1)}a`, `${shuffleLetters(longWord.slice(1))}b`],
    ]),
  ],
});

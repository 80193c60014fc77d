import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Query = [text: string, pattern: string];

const random = createRandom(8);

function convertToRegExp(pattern: string): RegExp {
  const source = pattern
    .replace(/[^\w*?]/g, '\\$&')
    .replace(/\?/g, '.')
    .replace(/\*/g, '.*');
  return new RegExp(`^${source}$`);
}

function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatLines([queries.length, ...queries.flat()]),
    expected: formatLines(
      queries.map(([text, pattern]) =>
        convertToRegExp(pattern).test(text) ? 'TAK' : 'NIE',
      ),
    ),
  };
}

export default defineCases({
  input:
    'W pierwszym wierszu liczba zapytań $q$. Każde zapytanie zajmuje dwa następne wiersze: tekst i wzorzec, oba złożone z najwyżej $10\\,000$ znaków ASCII. Wiersz może być pusty.',
  output:
    'Dla każdego zapytania wiersz `TAK`, jeśli cały tekst pasuje do wzorca, albo `NIE`.',
  cases: [
    createCase('worked example', [
      ['kakao.txt', '*ka?.*t'],
      ['kakao.txt', 'kao'],
      ['kakao.txt', '*kao*'],
    ]),
    createCase('empty texts and patterns', [
      ['', '***'],
      ['', '?'],
      ['', '*a'],
      ['a', ''],
      ['', ''],
    ]),
    createCase('patterns longer than the text', [
      ['a', 'aaaa'],
      ['a', '**a**'],
      ['a', 'a*a'],
      ['aaaa', 'aa*aa'],
      ['aaaa', 'aaa*aa'],
      ['aaaa', '?????'],
    ]),
    createCase('spaces and wildcard characters in the text', [
      ['*a', '*'],
      ['a*b*c', 'a*c'],
      ['*', 'a'],
      ['?', 'a'],
      [' a b ', '?a*b?'],
      ['a ', 'a'],
      ['[a]\\', '[?]\\'],
    ]),
    createCase(
      'random short queries',
      random.array<Query>(1500, () => [
        random.string(random.integer(0, 9), 'ab'),
        random.string(random.integer(0, 7), 'aabb?**'),
      ]),
    ),
    {
      name: 'exponential input for recursive backtracking',
      input: formatLines([1, 'a'.repeat(40), `${'*a'.repeat(10)}b`]),
      // The text has no "b". A RegExp would time out on this input.
      expected: 'NIE\n',
    },
    createCase('lines of the maximum length', [
      ['a'.repeat(10_000), `*${'a'.repeat(15)}b`],
      [`${'a'.repeat(9999)}b`, `*${'a?'.repeat(7)}b`],
      ['a'.repeat(10_000), '?'.repeat(10_000)],
    ]),
  ],
});

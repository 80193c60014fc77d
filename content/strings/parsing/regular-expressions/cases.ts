import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Query = [pattern: string, text: string];

const random = createRandom(1968);

function formatInput(queries: Query[]): string {
  return formatLines([queries.length, ...queries.flat()]);
}

/** The built-in RegExp is the reference. */
function createCase(name: string, queries: Query[]): TestCase {
  return {
    name,
    input: formatInput(queries),
    expected: formatLines(
      queries.map(([pattern, text]) =>
        new RegExp(`^(?:${pattern})$`).test(text) ? 'TAK' : 'NIE',
      ),
    ),
  };
}

function createRandomPattern(depth: number): string {
  function createRepetition(): string {
    const atom =
      depth > 0 && random.boolean(0.4)
        ? `(${createRandomPattern(depth - 1)})`
        : random.pick([...'aabb.']);
    return atom + random.pick(['', '', '*', '+', '?']);
  }
  return random
    .array(random.integer(1, 2), () =>
      random.array(random.integer(0, 3), createRepetition).join(''),
    )
    .join('|');
}

const INVALID_PATTERNS = [
  '(',
  ')',
  '(a',
  'a)',
  'a)(b',
  '*',
  'a|+b',
  '(?a)',
  'a**',
  'a+?',
  '((a)',
];

export default defineCases({
  input:
    'Liczba $q$, a pod nią $q$ par wierszy ASCII: wzorzec (do 200 znaków) i tekst (do $100\\,000$ znaków). Oba mogą być puste. Znaki specjalne wzorca to `.`, `|`, `*`, `+`, `?` i nawiasy okrągłe, a każdy inny oznacza sam siebie.',
  output:
    'Dla każdej pary `TAK`, gdy cały tekst pasuje do wzorca, albo `NIE`. Błędny wzorzec daje `BRAK`: ma nawias bez pary, powtórzenie bez argumentu lub dwa znaki powtórzenia z rzędu.',
  cases: [
    createCase('worked example', [
      ['(a|b)*ab', 'baab'],
      ['(a|b)*ab', 'aba'],
    ]),
    createCase(
      'precedence',
      ['a', 'abb', 'abab', 'ac', 'c'].map(text => ['ab*|c', text]),
    ),
    createCase('empty patterns and texts', [
      ['', ''],
      ['', 'a'],
      ['a', ''],
      ['a*', ''],
      ['a+', ''],
      ['a|', ''],
      ['(|a)b', 'b'],
      ['.', ''],
      ['|'.repeat(200), ''],
    ]),
    createCase('epsilon cycles', [
      ['(a*)*', 'aaaa'],
      ['()*', ''],
      ['(a?|b*)+c', 'abbac'],
      ['(a*b)*', 'a'],
      ['(ab+)?', 'b'],
    ]),
    createCase('literals and wildcards', [
      ['.*(ab|ba).*', 'to baran'],
      ['a b', 'a b'],
      [' a ', 'a'],
      ['a', '.'],
      ['a', 'A'],
      ['0+1', '001'],
      ['...', '(*)'],
      ['aaaa', 'a'],
    ]),
    {
      name: 'invalid patterns',
      input: formatInput(INVALID_PATTERNS.map(pattern => [pattern, 'a'])),
      expected: formatLines(INVALID_PATTERNS.map(() => 'BRAK')),
    },
    createCase(
      'random patterns',
      random.array<Query>(400, () => [
        createRandomPattern(2),
        random.string(random.integer(0, 6), 'ab'),
      ]),
    ),
    {
      // RegExp backtracks, so these answers follow from the last letter instead.
      name: 'exponential for backtracking',
      input: formatInput([
        ['(a|aa)*b', 'a'.repeat(3_000)],
        ['(a+)+b', `${'a'.repeat(3_000)}b`],
      ]),
      expected: 'NIE\nTAK\n',
    },
  ],
});

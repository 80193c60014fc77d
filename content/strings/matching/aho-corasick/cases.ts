import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** Tests every distinct pattern at every end index, longest first. */
function createCase(name: string, text: string, patterns: string[]): TestCase {
  const distinctPatterns = [...new Set(patterns)].sort(
    (a, b) => b.length - a.length,
  );
  const matches: string[] = [];
  for (let end = 1; end <= text.length; end++) {
    for (const pattern of distinctPatterns) {
      if (text.endsWith(pattern, end)) {
        matches.push(`${end - pattern.length} ${pattern}`);
      }
    }
  }
  return {
    name,
    input: formatLines([text, patterns.length, ...patterns]),
    expected: formatLines([matches.length, ...matches]),
  };
}

export default defineCases({
  input:
    'Wiersz z tekstem ASCII, wiersz z liczbą wzorców $k \\ge 0$ i $k$ wierszy z niepustymi wzorcami. Powtórzony wzorzec liczy się raz.',
  output:
    'Liczba wystąpień, a potem każde w osobnym wierszu: indeks początku, liczony od $0$, i wzorzec. Kolejność wyznaczają końce wystąpień, a przy wspólnym końcu dłuższe poprzedza krótsze.',
  cases: [
    createCase('worked example', 'barak barka', ['bark', 'ar', 'arak', 'rak']),
    createCase('empty text', '', ['a']),
    createCase('no patterns', 'abc', []),
    createCase('pattern longer than the text', 'a', ['aa', 'a']),
    createCase('nested and duplicate patterns', 'aaaa', [
      'aa',
      'a',
      'aaa',
      'aa',
    ]),
    createCase('output link skips nodes', 'abcdy', [
      'abcde',
      'bcdx',
      'cdy',
      'd',
    ]),
    createCase('digits and spaces', ' 10 A 007 a', [
      '0',
      ' 1',
      '0 A',
      '007',
      '7 ',
    ]),
    createCase(
      '500 random patterns',
      random.string(10000, 'acgt'),
      random.array(500, () => random.string(random.integer(4, 12), 'acgt')),
    ),
  ],
});

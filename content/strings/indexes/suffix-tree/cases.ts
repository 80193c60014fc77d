import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1995);

function hasRepeat(text: string, length: number): boolean {
  const substrings = Array.from({length: text.length - length + 1}, (_, i) =>
    text.slice(i, i + length),
  );
  return new Set(substrings).size < substrings.length;
}

function findOccurrences(text: string, pattern: string): number[] {
  const starts = Array.from(text, (_, start) => start);
  return starts.filter(start => text.startsWith(pattern, start));
}

function createCase(name: string, text: string, patterns: string[]): TestCase {
  let repeatLength = 0;
  while (hasRepeat(text, repeatLength + 1)) {
    repeatLength++;
  }
  const answers = patterns
    .map(pattern => findOccurrences(text, pattern))
    .map(positions => [positions.length, ...positions]);
  return {
    name,
    input: formatLines([text, patterns.length, ...patterns]),
    expected: formatLines([repeatLength, ...answers]),
  };
}

export default defineCases({
  input:
    'W pierwszym wierszu tekst, który może być pusty, w drugim liczba $q$, a dalej $q$ niepustych wzorców, po jednym w wierszu. Napisy mają do $100\\,000$ małych liter od `a` do `z`. Wartownika dopisuje program.',
  output:
    'Długość najdłuższego podsłowa, które występuje co najmniej dwa razy. Potem dla każdego wzorca wiersz z liczbą wystąpień i ich pozycjami w kolejności rosnącej.',
  cases: [
    {
      name: 'worked example',
      input: 'barbara\n3\nar\na\nbab\n',
      expected: '3\n2 1 4\n3 1 4 6\n0\n',
    },
    createCase('empty text', '', ['a']),
    createCase('pattern longer than the text', 'a', ['a', 'aa', 'aaaaaa']),
    createCase('overlapping matches', 'aaaa', ['a', 'aa', 'aaaa']),
    createCase('no patterns', 'mississippi', []),
    createCase(
      'two-letter alphabet',
      random.string(1500, 'az'),
      random.array(200, () => random.string(random.integer(1, 13), 'az')),
    ),
    createCase(
      'full alphabet',
      random.string(5000),
      random.array(100, () => random.string(random.integer(1, 3))),
    ),
    {
      name: 'tree of height 15,000',
      input: formatLines(['a'.repeat(15_000), 1, 'a']),
      expected: formatLines([14_999, [15_000, ...Array(15_000).keys()]]),
    },
  ],
});

import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(3);

/** Searches `b` for the substrings of `a`, and keeps the first longest one. */
function findByBruteForce(a: string, b: string): string {
  let longest = '';
  for (let start = 0; start < a.length; start++) {
    let end = start + longest.length + 1;
    while (end <= a.length && b.includes(a.slice(start, end))) {
      longest = a.slice(start, end);
      end++;
    }
  }
  return longest;
}

function createCase(name: string, a: string, b: string): TestCase {
  const substring = findByBruteForce(a, b);
  return {
    name,
    input: formatLines([a, b]),
    expected: formatLines([substring.length, substring]),
  };
}

export default defineCases({
  input:
    'Wiersz z napisem $a$ i wiersz z napisem $b$. Każdy ma od $0$ do $10\\,000$ znaków ASCII.',
  output:
    'Długość najdłuższego wspólnego podsłowa, a pod nią to podsłowo. Z kilku równie długich programy wybierają najwcześniejsze w $a$.',
  cases: [
    createCase('worked example', 'katarakta', 'tartak'),
    createCase('empty first text', '', 'abc'),
    createCase('empty second text', '0', ''),
    createCase('no shared characters', 'abc', 'ABC'),
    createCase('one repeated letter', 'a', 'aaaa'),
    createCase('tie between substrings with spaces', ' ab-cd ', 'cd + ab'),
    createCase(
      'first text of the maximum length',
      `${'a'.repeat(9999)}b`,
      'baaab',
    ),
    createCase(
      'random texts over two letters',
      random.string(500, 'ab'),
      random.string(450, 'ab'),
    ),
  ],
});

import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [type: number, u: number, v: number];

const UNITE = 0;
const QUERY = 1;
const random = createRandom(11);

/** The reference keeps a label for each element, and relabels a whole set. */
function createCase(name: string, size: number, commands: Command[]): TestCase {
  const labels = Array.from({length: size}, (_, index) => index);
  const answers: number[] = [];
  for (const [type, u, v] of commands) {
    const [newLabel, oldLabel] = [labels[u], labels[v]];
    if (type === QUERY) {
      answers.push(newLabel === oldLabel ? 1 : 0);
      continue;
    }
    for (let index = 0; index < size; index++) {
      if (labels[index] === oldLabel) {
        labels[index] = newLabel;
      }
    }
  }
  return {
    name,
    input: formatLines([[size, commands.length], ...commands]),
    expected: formatLines(answers),
  };
}

function createRandomCase(name: string, size: number): TestCase {
  const commands = random.array(3 * size, (): Command => [
    random.pick([UNITE, QUERY]),
    random.integer(0, size - 1),
    random.integer(0, size - 1),
  ]);
  return createCase(name, size, commands);
}

export default defineCases({
  input:
    'Liczba elementów $n$ i liczba operacji $q$. Potem $q$ trójek: `0 u v` łączy zbiory elementów $u$ i $v$, a `1 u v` pyta, czy to ten sam zbiór. Elementy mają numery od 0 do $n - 1$.',
  output:
    'Dla każdego pytania wiersz z liczbą `1`, jeśli elementy są w jednym zbiorze, albo `0`, jeśli w różnych.',
  cases: [
    {
      name: 'worked example',
      input:
        '8 9\n0 0 1\n0 2 3\n0 4 5\n0 6 7\n0 1 3\n0 5 7\n1 1 5\n0 2 6\n1 7 1\n',
      expected: '0\n1\n',
    },
    createCase('no elements', 0, []),
    createCase('an element united with itself', 1, [
      [QUERY, 0, 0],
      [UNITE, 0, 0],
      [QUERY, 0, 0],
    ]),
    createCase('repeated unions do not overflow the size', 3, [
      ...Array.from({length: 70}, (): Command => [UNITE, 0, 1]),
      [QUERY, 1, 0],
      [QUERY, 1, 2],
    ]),
    createCase('a path of 2,000 elements', 2001, [
      ...Array.from({length: 1999}, (_, v): Command => [UNITE, v + 1, v]),
      [QUERY, 0, 1999],
      [QUERY, 0, 2000],
    ]),
    createRandomCase('small random', 10),
    createRandomCase('large random', 6000),
  ],
});

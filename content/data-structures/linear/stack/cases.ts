import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [name: string, ...parameters: number[]];

const random = createRandom(4);

/** The built-in array is the reference. */
function createCase(name: string, commands: Command[]): TestCase {
  const values: number[] = [];
  const answers: (number | string)[] = [];
  for (const [command, value] of commands) {
    if (command === 'push') {
      values.push(value);
    } else if (command === 'size') {
      answers.push(values.length);
    } else {
      answers.push(
        (command === 'pop' ? values.pop() : values.at(-1)) ?? 'BRAK',
      );
    }
  }
  return {
    name,
    input: formatLines([commands.length, ...commands]),
    expected: formatLines(answers),
  };
}

function createRandomCommand(pushProbability: number): Command {
  return random.boolean(pushProbability)
    ? ['push', random.integer(-1e12, 1e12)]
    : [random.pick(['pop', 'pop', 'top', 'size'])];
}

export default defineCases({
  input:
    'Liczba $q$, a pod nią $q$ poleceń: `push x` wkłada liczbę całkowitą $x$, `pop` zdejmuje element, `top` odczytuje szczyt, a `size` pyta o liczbę elementów. Moduły elementów są mniejsze niż $2^{53}$.',
  output:
    'Po jednym wierszu dla `pop`, `top` i `size`. Na pustym stosie `pop` i `top` dają `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input: '9\npush 1\npush 2\npush 3\npop\npop\npush 4\npop\npop\ntop\n',
      expected: '3\n2\n4\n1\nBRAK\n',
    },
    {name: 'no commands', input: '0\n', expected: ''},
    {
      name: 'operations on an empty stack',
      input: '3\npop\ntop\nsize\n',
      expected: 'BRAK\nBRAK\n0\n',
    },
    {
      name: 'top does not remove',
      input: '4\npush 7\ntop\ntop\nsize\n',
      expected: '7\n7\n1\n',
    },
    {
      name: '0 and -1 are ordinary values',
      input: '5\npush 0\npush -1\npop\ntop\npop\n',
      expected: '-1\n0\n0\n',
    },
    createCase('order survives growth', [
      ...random.array<Command>(33, index => ['push', index]),
      ...random.array<Command>(33, () => ['pop']),
    ]),
    createCase(
      'often empty',
      random.array(300, () => createRandomCommand(0.3)),
    ),
    createCase(
      'large, with 64-bit values',
      random.array(15_000, () => createRandomCommand(0.7)),
    ),
  ],
});

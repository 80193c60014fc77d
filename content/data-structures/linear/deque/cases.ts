import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [name: string, ...parameters: number[]];

const random = createRandom(6);

/** The built-in array is the reference. */
function createCase(name: string, commands: Command[]): TestCase {
  const values: number[] = [];
  const answers: (number | undefined)[] = [];
  for (const [command, parameter] of commands) {
    if (command === 'push_front') {
      values.unshift(parameter);
    } else if (command === 'push_back') {
      values.push(parameter);
    } else if (command === 'front') {
      answers.push(values.at(0));
    } else if (command === 'back') {
      answers.push(values.at(-1));
    } else if (command === 'get') {
      answers.push(values[parameter]);
    } else {
      answers.push(command === 'pop_front' ? values.shift() : values.pop());
    }
  }
  return {
    name,
    input: formatLines([commands.length, ...commands]),
    expected: formatLines([...answers.map(answer => answer ?? 'BRAK'), values]),
  };
}

function createRandomCommand(
  pushProbability: number,
  maxIndex: number,
): Command {
  const end = random.pick(['front', 'back']);
  if (random.boolean(pushProbability)) {
    return [`push_${end}`, random.integer(-1e12, 1e12)];
  }
  return random.boolean(0.7)
    ? [`pop_${end}`]
    : random.pick<Command>([[end], ['get', random.integer(-1, maxIndex)]]);
}

export default defineCases({
  input:
    'W pierwszym wierszu $q$, w następnych $q$ poleceń. `push_front x` i `push_back x` dodają liczbę całkowitą z przodu i z tyłu, `pop_front` i `pop_back` pobierają skrajny element, `front` i `back` tylko go odczytują, a `get i` odczytuje element o numerze $i$, licząc od zera. Moduły elementów są mniejsze niż $2^{53}$.',
  output:
    'Każda pobrana lub odczytana wartość w osobnym wierszu, a jeśli nie istnieje, `BRAK`. Ostatni wiersz to zawartość kolejki od przodu do tyłu.',
  cases: [
    {
      name: 'worked example',
      input:
        '9\npush_back 3\npush_back 8\npush_front 5\npush_front 1\npush_back 6\npush_front 9\nget 2\npop_back\npop_front\n',
      expected: '5\n6\n9\n1 5 3 8\n',
    },
    {name: 'no commands', input: '0\n', expected: '\n'},
    {
      name: 'operations on an empty deque',
      input: '5\npop_front\npop_back\nfront\nback\nget 0\n',
      expected: 'BRAK\nBRAK\nBRAK\nBRAK\nBRAK\n\n',
    },
    {
      name: 'front and back do not remove',
      input: '4\npush_back 1\npush_front 2\nfront\nback\n',
      expected: '2\n1\n2 1\n',
    },
    {
      name: 'one element leaves by the opposite end',
      input: '4\npush_front 0\npop_back\npush_back -1\npop_front\n',
      expected: '0\n-1\n\n',
    },
    createCase(
      'growth from the front only',
      random.array<Command>(40, index => ['push_front', index % 7]),
    ),
    createCase(
      'often empty',
      random.array(400, () => createRandomCommand(0.35, 3)),
    ),
    createCase(
      'large, with 64-bit values',
      random.array(15_000, () => createRandomCommand(0.6, 1000)),
    ),
  ],
});

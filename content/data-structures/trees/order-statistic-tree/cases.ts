import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [type: string, argument: number];

const random = createRandom(10);

/** A sorted array, searched linearly, is the reference. */
function createCase(name: string, commands: Command[]): TestCase {
  const keys: number[] = [];
  const answers: (number | string)[] = [];
  for (const [type, argument] of commands) {
    const rank = keys.filter(key => key < argument).length;
    if (type === 'insert') {
      keys.splice(rank, 0, argument);
    } else if (type === 'rank') {
      answers.push(rank);
    } else if (type === 'select') {
      answers.push(keys[argument] ?? 'BRAK');
    } else if (keys[rank] === argument) {
      keys.splice(rank, 1);
    }
  }
  return {
    name,
    input: formatLines([commands.length, ...commands]),
    expected: formatLines(answers),
  };
}

function createCommands(type: string, values: number[]): Command[] {
  return values.map(value => [type, value]);
}

function createRandomCommands(commandCount: number, keys: number[]): Command[] {
  return random.array(commandCount, index => {
    const type = random.pick(['insert', 'insert', 'remove', 'rank', 'select']);
    return type === 'select'
      ? [type, random.integer(0, Math.floor(index / 4))]
      : [type, random.pick(keys)];
  });
}

const ascendingKeys = Array.from({length: 2000}, (_, index) => index);
const descendingKeys = ascendingKeys.map(key => -1 - key);

export default defineCases({
  input:
    'Liczba poleceń $q$, a potem $q$ wierszy: `insert x` (wstaw liczbę całkowitą), `remove x` (usuń jedno jej wystąpienie, jeśli istnieje), `select k` (wybierz) albo `rank x` (podaj rangę). Moduły elementów są mniejsze niż $2^{53}$.',
  output:
    'Dla `select` klucz o indeksie $k$, licząc od 0, albo `BRAK`, gdy takiego indeksu nie ma. Dla `rank` liczba kluczy mniejszych od $x$.',
  cases: [
    {
      name: 'worked example',
      input: formatLines([
        14,
        ...createCommands('insert', [52, 45, 61, 41, 48, 57, 66, 47, 50, 55]),
        'select 4',
        'rank 58',
        'remove 41',
        'select 4',
      ]),
      expected: '50\n8\n52\n',
    },
    createCase('no commands', []),
    createCase('operations on an empty tree', [
      ['remove', 1],
      ['rank', 1],
      ['select', 0],
    ]),
    createCase('indexes around a single key', [
      ['insert', 0],
      ...createCommands('select', [-1, 0, 1, 2 ** 32]),
    ]),
    createCase('many duplicates', createRandomCommands(1000, [-2, 0, 1, 7])),
    createCase('sorted insertions and removals', [
      ...createCommands('insert', [...ascendingKeys, ...descendingKeys]),
      ...createCommands('select', random.integers(200, 0, 4000)),
      ...createCommands('remove', ascendingKeys),
      ...createCommands('rank', random.integers(200, -2100, 100)),
    ]),
    createCase(
      'random 64-bit keys',
      createRandomCommands(5000, random.integers(800, -1e12, 1e12)),
    ),
  ],
});

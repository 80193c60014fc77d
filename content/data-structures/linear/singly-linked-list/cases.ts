import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [name: string, ...parameters: number[]];

const random = createRandom(2);

/** The built-in array is the reference. */
function createCase(name: string, commands: Command[]): TestCase {
  const values: number[] = [];
  const answers: (number | string)[] = [];
  for (const [command, value, insertedValue] of commands) {
    if (command === 'push_front') {
      values.unshift(value);
    } else if (command === 'push_back') {
      values.push(value);
    } else if (command === 'pop_front') {
      answers.push(values.shift() ?? 'BRAK');
    } else if (command === 'reverse') {
      values.reverse();
    } else if (command === 'find') {
      answers.push(values.includes(value) ? 'TAK' : 'NIE');
    } else if (!values.includes(value)) {
      answers.push('BRAK');
    } else if (command === 'remove') {
      values.splice(values.indexOf(value), 1);
    } else {
      values.splice(values.indexOf(value) + 1, 0, insertedValue);
    }
  }
  return {
    name,
    input: formatLines([commands.length, ...commands]),
    expected: formatLines([...answers, values]),
  };
}

function createRandomCommand(): Command {
  const value = random.integer(-9, 9);
  return random.pick<Command>([
    ['push_front', value],
    ['push_back', value],
    ['insert_after', value, random.integer(-9, 9)],
    ['pop_front'],
    ['remove', value],
    ['find', value],
    ['reverse'],
  ]);
}

export default defineCases({
  input:
    'Liczba poleceń $q$ i po jednym poleceniu w wierszu: `push_front x` i `push_back x` dodają liczbę całkowitą z przodu i z tyłu, `insert_after y x` wstawia $x$ za pierwszym $y$, `pop_front` usuwa głowę, `remove x` usuwa pierwsze $x$, `find x` go szuka, a `reverse` odwraca listę. Moduły elementów są mniejsze niż $2^{53}$.',
  output:
    'Usunięta wartość dla `pop_front`, `TAK` albo `NIE` dla `find` oraz `BRAK` dla każdego wstawienia lub usunięcia, którego nie da się wykonać. W ostatnim wierszu lista od głowy do ogona.',
  cases: [
    {
      name: 'worked example',
      input:
        '7\npush_back 12\npush_back 30\npush_front 7\ninsert_after 12 9\nremove 12\nreverse\nremove 5\n',
      expected: 'BRAK\n30 9 7\n',
    },
    {name: 'no commands', input: '0\n', expected: '\n'},
    {
      name: 'operations on an empty list',
      input: '5\npop_front\nremove 1\nfind 1\ninsert_after 1 2\nreverse\n',
      expected: 'BRAK\nBRAK\nNIE\nBRAK\n\n',
    },
    createCase('push_back after each change of the tail', [
      ['push_front', 1],
      ['remove', 1],
      ['push_back', 2],
      ['insert_after', 2, 3],
      ['push_back', 4],
      ['remove', 4],
      ['push_back', 5],
      ['reverse'],
      ['push_back', 6],
    ]),
    {
      name: '64-bit values',
      input:
        '4\npush_back -9000000000000\npush_back 4294967296\nfind 0\npop_front\n',
      expected: 'NIE\n-9000000000000\n4294967296\n',
    },
    createCase(
      'random commands with duplicates',
      random.array(1500, createRandomCommand),
    ),
    createCase('reversal of 20,000 nodes', [
      ...random.array<Command>(20_000, index => ['push_back', index]),
      ['reverse'],
      ['remove', 0],
    ]),
  ],
});

import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Command = [name: string, ...parameters: number[]];

const random = createRandom(1);

/** The built-in array gives the answers, and the article's rule the capacity. */
function createCase(name: string, commands: Command[]): TestCase {
  const values: number[] = [];
  const answers: (number | string)[] = [];
  let capacity = 1;
  for (const [command, ...parameters] of commands) {
    const [index, value] = parameters;
    const maxIndex = command === 'insert' ? values.length : values.length - 1;
    if (command === 'append') {
      values.push(...parameters);
    } else if (index < 0 || index > maxIndex) {
      answers.push('BRAK');
    } else if (command === 'insert') {
      values.splice(index, 0, value);
    } else if (command === 'remove') {
      answers.push(...values.splice(index, 1));
    } else if (command === 'set') {
      values[index] = value;
    } else {
      answers.push(values[index]);
    }
    if (values.length > capacity) {
      capacity *= 2;
    } else if (4 * values.length <= capacity) {
      capacity = Math.max(1, capacity / 2);
    }
  }
  return {
    name,
    input: formatLines([commands.length, ...commands]),
    expected: formatLines([...answers, [values.length, capacity], values]),
  };
}

function createRandomCommand(): Command {
  const index = random.integer(-1, 20);
  const value = random.integer(-1e12, 1e12);
  return random.pick<Command>([
    ['append', value],
    ['insert', index, value],
    ['set', index, value],
    ['get', index],
    ['remove', index],
    ['remove', 0],
  ]);
}

export default defineCases({
  input:
    'Liczba poleceń $q$, a w kolejnych wierszach polecenia: `append x` (dopisz), `insert i x` (wstaw), `remove i` (usuń), `get i` (odczytaj) lub `set i x` (zmień). Indeksy liczymy od zera, a $x$ jest liczbą całkowitą. Moduły elementów są mniejsze niż $2^{53}$.',
  output:
    'Wartość elementu dla każdego `get` i `remove` oraz `BRAK` dla każdego polecenia z indeksem poza zakresem. Na końcu wiersz z rozmiarem i pojemnością oraz wiersz z elementami.',
  cases: [
    {
      name: 'worked example',
      input:
        '11\nappend 7\nappend 3\nappend 9\nappend 4\nappend 6\ninsert 1 5\nremove 5\nremove 4\nremove 3\nremove 0\nget 2\n',
      expected: '6\n4\n9\n7\nBRAK\n2 4\n5 3\n',
    },
    {name: 'no commands', input: '0\n', expected: '0 1\n\n'},
    {
      name: 'operations on an empty array',
      input: '4\nremove 0\nget 0\nset 0 1\ninsert 1 1\n',
      expected: 'BRAK\nBRAK\nBRAK\nBRAK\n0 1\n\n',
    },
    {
      name: 'negative indexes',
      input: '5\nappend 0\nget -1\nset -1 2\ninsert -1 2\nremove -1\n',
      expected: 'BRAK\nBRAK\nBRAK\nBRAK\n1 1\n0\n',
    },
    {
      name: 'growth after the array was emptied',
      input:
        '7\nappend 1\nappend 1\nremove 0\nremove 0\ninsert 0 0\ninsert 1 2\nget 0\n',
      expected: '1\n1\n0\n2 2\n0 2\n',
    },
    createCase(
      'random commands with 64-bit values',
      random.array(600, createRandomCommand),
    ),
    createCase('10,000 appends, then removals from the end', [
      ...random.array<Command>(10_000, index => ['append', index]),
      ...random.array<Command>(9900, index => ['remove', 9999 - index]),
    ]),
  ],
});

import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(5);

/** An array with `push` and `shift` is the reference. */
function createRandomCase(
  name: string,
  capacity: number,
  commandCount: number,
): TestCase {
  const values: number[] = [];
  const commands: string[] = [];
  const answers: (number | string)[] = [];
  while (commands.length < commandCount) {
    if (random.boolean(0.4)) {
      const value = random.integer(-1e12, 1e12);
      commands.push(`enqueue ${value}`);
      if (values.length < capacity) {
        values.push(value);
      } else {
        answers.push('NIE');
      }
    } else if (random.boolean(0.6)) {
      commands.push('dequeue');
      answers.push(values.shift() ?? 'BRAK');
    } else if (random.boolean()) {
      commands.push('front');
      answers.push(values.at(0) ?? 'BRAK');
    } else {
      commands.push('size');
      answers.push(values.length);
    }
  }
  return {
    name,
    input: formatLines([[capacity, commandCount], ...commands]),
    expected: formatLines(answers),
  };
}

export default defineCases({
  input:
    'Pojemność $c \\ge 1$ i liczba poleceń $q$. W każdym z $q$ następnych wierszy `enqueue x` (dodaj liczbę całkowitą $x$), `dequeue` (pobierz), `front` (odczytaj początek) albo `size` (podaj długość). Zakładamy, że $c \\le 10^6$ oraz $|x| < 2^{53}$.',
  output:
    'Odpowiedzi na `dequeue`, `front` i `size` w osobnych wierszach. Gdy kolejka jest pusta, dwa pierwsze dają `BRAK`. Odrzucone `enqueue` daje `NIE`, a udane niczego nie wypisuje.',
  cases: [
    {
      name: 'worked example',
      input:
        '5 11\nenqueue 4\nenqueue 7\nenqueue 2\nenqueue 9\ndequeue\ndequeue\nenqueue 5\nenqueue 8\nenqueue 3\nenqueue 6\ndequeue\n',
      expected: '4\n7\nNIE\n2\n',
    },
    {name: 'no commands', input: '3 0\n', expected: ''},
    {
      name: 'operations on an empty queue',
      input: '2 3\ndequeue\nfront\nsize\n',
      expected: 'BRAK\nBRAK\n0\n',
    },
    {
      name: 'capacity 1',
      input: '1 6\nenqueue 1\nenqueue 2\ndequeue\ndequeue\nenqueue 3\nfront\n',
      expected: 'NIE\n1\nBRAK\n3\n',
    },
    {
      name: 'duplicate zeros',
      input: '2 5\nenqueue 0\nenqueue 0\ndequeue\ndequeue\ndequeue\n',
      expected: '0\n0\nBRAK\n',
    },
    createRandomCase('frequent wraparound', 3, 500),
    createRandomCase('large, with 64-bit values', 300, 15_000),
  ],
});

import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(1);

/** The reference stores each key's last use time, and scans for the minimum. */
function createRandomCase(
  name: string,
  capacity: number,
  commandCount: number,
): TestCase {
  const keys = random.integers(2 * capacity, -1e9, 1e9);
  const entries = new Map<number, {value: number; lastUse: number}>();
  const commands: string[] = [];
  const answers: (number | string)[] = [];
  for (let time = 0; time < commandCount; time++) {
    const key = random.pick(keys);
    if (random.boolean()) {
      const value = random.integer(-1e9, 1e9);
      commands.push(`put ${key} ${value}`);
      entries.set(key, {value, lastUse: time});
    } else {
      commands.push(`get ${key}`);
      const entry = entries.get(key);
      answers.push(entry?.value ?? 'BRAK');
      if (entry) {
        entry.lastUse = time;
      }
    }
    if (entries.size > capacity) {
      const [oldestKey] = [...entries].reduce((oldest, candidate) =>
        candidate[1].lastUse < oldest[1].lastUse ? candidate : oldest,
      );
      entries.delete(oldestKey);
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
    'Pojemność $c \\ge 1$ i liczba poleceń $q$. Potem $q$ wierszy: `put k x` zapisuje wartość $x$ pod kluczem $k$, a `get k` ją odczytuje. Klucze i wartości są całkowite, od $-10^9$ do $10^9$. Pojemność nie przekracza $10^6$.',
  output:
    'Dla każdego `get` wiersz z zapamiętaną wartością albo, po chybieniu, ze słowem `BRAK`.',
  cases: [
    {
      name: 'worked example',
      input:
        '3 9\nput 1 40\nput 2 75\nput 3 18\nget 1\nput 4 60\nput 3 15\nget 2\nput 2 75\nget 3\n',
      expected: '40\nBRAK\n15\n',
    },
    {
      name: 'read from an empty cache',
      input: '2 1\nget 0\n',
      expected: 'BRAK\n',
    },
    {
      name: 'capacity 1, with a zero key and value',
      input: '1 5\nput 0 0\nget 0\nput -7 -1\nget 0\nget -7\n',
      expected: '0\nBRAK\n-1\n',
    },
    {
      name: 'an update of a full cache evicts nothing',
      input: '2 5\nput 1 10\nput 2 20\nput 2 21\nget 1\nget 2\n',
      expected: '10\n21\n',
    },
    {
      name: 'an update counts as a use',
      input: '2 6\nput 1 10\nput 2 20\nput 1 11\nput 3 30\nget 1\nget 2\n',
      expected: '11\nBRAK\n',
    },
    createRandomCase('frequent evictions', 3, 600),
    createRandomCase('large', 200, 12_000),
  ],
});

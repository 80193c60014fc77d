import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const HALF_SIZE = 10_000;

const random = createRandom(1);

function findMajorityByCounting(values: number[]): number | undefined {
  const counts = new Map<number, number>();
  for (const value of values) {
    const count = (counts.get(value) ?? 0) + 1;
    if (count > values.length / 2) {
      return value;
    }
    counts.set(value, count);
  }
  return undefined;
}

function createCase(name: string, values: number[]): TestCase {
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([findMajorityByCounting(values) ?? 'BRAK']),
  };
}

export default defineCases({
  input:
    'Liczba głosów $n \\ge 0$, a po niej $n$ liczb całkowitych od $-10^9$ do $10^9$.',
  output: 'Lider albo słowo `BRAK`, jeśli ciąg nie ma lidera.',
  cases: [
    createCase('worked example', [4, 7, 2, 2, 7, 7, 7, 7, 4, 7, 7]),
    createCase('empty array', []),
    createCase('one element equal to -1', [-1]),
    createCase('zero at every second index', [0, 1, 0, 2, 0, 3, 0]),
    createCase('majority only at the start', [5, 5, 5, 5, 1, 2]),
    createCase('last candidate is the rarest value', [1, 1, 2, 2, 3]),
    createCase('exactly half', [1, 2, 3, 3]),
    createCase(
      'large, majority by one element',
      random.shuffle([
        ...new Array<number>(HALF_SIZE + 1).fill(-1e9),
        ...random.integers(HALF_SIZE, 1e9 - 1, 1e9),
      ]),
    ),
  ],
});

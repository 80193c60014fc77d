import {defineCases, formatLines, type TestCase} from '@cases';

function* listPartitions(total: number, maxPart = total): Generator<number[]> {
  if (total === 0) {
    yield [];
  }
  for (let part = Math.min(total, maxPart); part >= 1; part--) {
    for (const rest of listPartitions(total - part, part)) {
      yield [part, ...rest];
    }
  }
}

function countByPentagonalTheorem(n: number): bigint {
  const counts = [1n];
  for (let total = 1; total <= n; total++) {
    let count = 0n;
    for (let j = 1; j <= total; j++) {
      const sign = j % 2 === 1 ? 1n : -1n;
      const first = counts[total - (j * (3 * j - 1)) / 2] ?? 0n;
      const second = counts[total - (j * (3 * j + 1)) / 2] ?? 0n;
      count += sign * (first + second);
    }
    counts.push(count);
  }
  return counts[n];
}

function createListingCase(name: string, n: number): TestCase {
  const partitions = [...listPartitions(n)];
  return {
    name,
    input: formatLines([n]),
    expected: formatLines([partitions.length, ...partitions]),
  };
}

function createCountingCase(name: string, n: number): TestCase {
  return {
    name,
    input: formatLines([n]),
    expected: formatLines([countByPentagonalTheorem(n)]),
  };
}

export default defineCases({
  input: 'Dzielona liczba $n$, od 0 do 405.',
  output:
    'Liczba podziałów $p(n)$. Dla $n$ od 1 do 20 w kolejnych wierszach stoją wszystkie podziały w odwrotnym porządku leksykograficznym, każdy zapisany od największego składnika.',
  cases: [
    createListingCase('worked example', 6),
    createCountingCase('zero', 0),
    createListingCase('one', 1),
    createListingCase('largest n with a listing', 20),
    createCountingCase('first n above the listing limit', 21),
    createCountingCase('first count above 2^31', 122),
    createCountingCase('last count below 2^63', 405),
  ],
});

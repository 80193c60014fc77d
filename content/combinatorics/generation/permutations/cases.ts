import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

function listPermutations(values: number[]): number[][] {
  if (values.length === 0) {
    return [[]];
  }
  const distinctValues = [...new Set(values)].sort((a, b) => a - b);
  return distinctValues.flatMap(first => {
    const remaining = values.toSpliced(values.indexOf(first), 1);
    return listPermutations(remaining).map(suffix => [first, ...suffix]);
  });
}

function createCase(name: string, values: number[]): TestCase {
  const permutations = listPermutations(values);
  return {
    name,
    input: formatLines([values.length, values]),
    expected: formatLines([...permutations, permutations.length]),
  };
}

export default defineCases({
  input:
    'Liczba $n$ (od 0 do 9), a po niej $n$ liczb całkowitych od $-10^9$ do $10^9$ w dowolnej kolejności. Liczby mogą się powtarzać.',
  output:
    'Wszystkie różne permutacje w porządku leksykograficznym, po jednej w wierszu, a pod nimi ich liczba. Dla $n = 0$ jedyną permutacją jest pusty wiersz.',
  cases: [
    createCase('three values', [2, 3, 1]),
    createCase('worked example', [2, 3, 6, 5, 4, 1]),
    createCase('empty input', []),
    createCase('one value', [7]),
    createCase('all equal', [4, 4, 4, 4]),
    createCase('one duplicate', [1, 2, 2, 3]),
    createCase('numeric order', [10, -1e9, 9, 1e9, -2]),
    createCase('random with duplicates', createRandom(3).integers(9, -1, 1)),
  ],
});

import {defineCases, formatLines, type TestCase} from '@cases';

/** Lists the combinations with the first value, then those without it. */
function listCombinations(values: number[], k: number): number[][] {
  if (k === 0) {
    return [[]];
  }
  if (k > values.length) {
    return [];
  }
  const [first, ...remaining] = values;
  return [
    ...listCombinations(remaining, k - 1).map(suffix => [first, ...suffix]),
    ...listCombinations(remaining, k),
  ];
}

function createCase(name: string, n: number, k: number): TestCase {
  const values = Array.from({length: n}, (_, index) => index + 1);
  const combinations = listCombinations(values, k);
  return {
    name,
    input: formatLines([[n, k]]),
    expected: formatLines([...combinations, combinations.length]),
  };
}

export default defineCases({
  input:
    'Liczby $n$ i $k$, obie od 0 do 100, dla których kombinacji jest najwyżej $100\\,000$.',
  output:
    'Kombinacje $k$ liczb od 1 do $n$ w porządku leksykograficznym, po jednej w wierszu, a pod nimi ich liczba. Dla $k = 0$ jedyną kombinacją jest pusty wiersz, a dla $k > n$ wynikiem jest samo `0`.',
  cases: [
    createCase('worked example', 5, 3),
    createCase('k equal to 0', 4, 0),
    createCase('empty set', 0, 0),
    createCase('k equal to 1', 6, 1),
    createCase('k equal to n', 40, 40),
    createCase('k greater than n', 3, 4),
    createCase('n too large for a bit mask', 100, 99),
    createCase('half of the set', 13, 6),
  ],
});

import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

const random = createRandom(6);

/** Dynamic programming over all split points, with no greedy step. */
function findMinCapacity(weights: number[], tripLimit: number): number {
  // best[end] is the minimum capacity for the first `end` weights.
  const best = [0, ...weights.map(() => Infinity)];
  for (let trip = 0; trip < tripLimit; trip++) {
    for (let end = weights.length; end > 0; end--) {
      let load = 0;
      for (let start = end - 1; start >= 0; start--) {
        load += weights[start];
        best[end] = Math.min(best[end], Math.max(best[start], load));
      }
    }
  }
  return best[weights.length];
}

function createCase(
  name: string,
  weights: number[],
  tripLimit: number,
): TestCase {
  return {
    name,
    input: formatLines([[weights.length, tripLimit], weights]),
    expected: formatLines([findMinCapacity(weights, tripLimit)]),
  };
}

export default defineCases({
  input:
    'Liczba pojazdów $n$ (od 0 do $10^5$) i limit kursów $k$ (od 1 do $10^9$), a potem $n$ całkowitych mas od 1 do $10^9$.',
  output:
    'Najmniejsza wystarczająca ładowność promu. Dla pustej kolejki jest to 0.',
  cases: [
    createCase('worked example', [7, 2, 5, 10, 8, 4, 6, 3], 3),
    createCase('no vehicles', [], 2),
    createCase('one vehicle', [5], 1),
    createCase('answer equals the maximum weight', [1, 9], 2),
    createCase('more trips than vehicles', [4, 4, 4], 7),
    {name: 'maximum trip limit', input: '3 1000000000\n2 9 4\n', expected: '9'},
    createCase('one trip above 32 bits', [1e9, 1e9, 1e9, 1e9, 1e9], 1),
    createCase('small random weights', random.integers(60, 1, 20), 17),
    createCase('1,000 large weights', random.integers(1000, 1, 1e9), 9),
  ],
});

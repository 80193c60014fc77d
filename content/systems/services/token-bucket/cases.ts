import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type Request = [timeMs: number, cost: number];

const random = createRandom(1);

/**
 * The reference keeps no token count. It finds the earliest time at which each
 * interval that starts at an accepted request satisfies K ≤ b + r · T.
 */
function computeAnswers(
  capacity: number,
  rate: number,
  requests: Request[],
): string[] {
  const acceptedNewestFirst: Request[] = [];
  return requests.map(([timeMs, cost]) => {
    let totalCost = cost;
    let earliestMs = timeMs;
    for (const [startMs, acceptedCost] of acceptedNewestFirst) {
      totalCost += acceptedCost;
      const durationMs = Math.ceil((1000 * (totalCost - capacity)) / rate);
      earliestMs = Math.max(earliestMs, startMs + durationMs);
    }
    if (earliestMs > timeMs) {
      return `NIE ${earliestMs - timeMs}`;
    }
    acceptedNewestFirst.unshift([timeMs, cost]);
    return 'TAK';
  });
}

function createRandomCase(
  name: string,
  capacity: number,
  rate: number,
  requestCount: number,
): TestCase {
  const fillMs = Math.ceil((1000 * capacity) / rate);
  let timeMs = 0;
  const requests = random.array(requestCount, (): Request => {
    const maxGapMs = random.boolean(0.1) ? 2 * fillMs : Math.ceil(fillMs / 4);
    timeMs += random.integer(0, maxGapMs);
    return [timeMs, random.integer(1, capacity)];
  });
  return {
    name,
    input: formatLines([[capacity, rate, requestCount], ...requests]),
    expected: formatLines(computeAnswers(capacity, rate, requests)),
  };
}

export default defineCases({
  input:
    'Pojemność $b$, tempo $r$ w żetonach na sekundę (obie liczby całkowite od 1 do $10^6$) oraz liczba żądań $q$. Potem $q$ wierszy z czasem w milisekundach, od 0 do $10^{15}$, i całkowitym kosztem od 1 do $b$. Czasy nie maleją.',
  output:
    'Dla przyjętego żądania `TAK`. Dla odrzuconego `NIE` oraz czas oczekiwania na brakujące żetony, zaokrąglony w górę do pełnych milisekund.',
  cases: [
    {
      name: 'worked example',
      input: '4 2 7\n500 3\n750 1\n1000 2\n1500 2\n4000 3\n4500 2\n4800 1\n',
      expected: 'TAK\nTAK\nNIE 500\nTAK\nTAK\nTAK\nNIE 200\n',
    },
    {name: 'no requests', input: '1 1 0\n', expected: ''},
    {
      name: 'simultaneous requests at time 0',
      input: '3 1 4\n0 2\n0 2\n0 1\n0 1\n',
      expected: 'TAK\nNIE 1000\nTAK\nNIE 1000\n',
    },
    {
      name: 'fractions of a token accumulate across rejections',
      input: '1 3 5\n0 1\n100 1\n200 1\n333 1\n334 1\n',
      expected: 'TAK\nNIE 234\nNIE 134\nNIE 1\nTAK\n',
    },
    {
      name: 'rate times elapsed time exceeds 64 bits',
      input: formatLines([
        [1e6, 1e6, 3],
        [0, 1e6],
        [1e15, 1e6],
        [1e15, 1],
      ]),
      expected: 'TAK\nTAK\nNIE 1\n',
    },
    createRandomCase('slow refill of a large bucket', 1e6, 7, 300),
    createRandomCase('large', 20, 13, 5000),
  ],
});

import {createRandom, defineCases, formatLines, type TestCase} from '@cases';

type ProcessEvent = [process: number, source: number];

const NO_SOURCE = -1;
const random = createRandom(1);

/**
 * The reference uses no clocks. For each event, it builds the explicit set of
 * its ancestors and measures the longest chain that ends in it.
 */
function analyzeHistory(events: ProcessEvent[]) {
  const ancestors: Set<number>[] = [];
  const chainLengths: number[] = [];
  for (const [index, [process, source]] of events.entries()) {
    const previous = events
      .slice(0, index)
      .map(([owner]) => owner)
      .lastIndexOf(process);
    const reachable = [previous, source]
      .filter(parent => parent >= 0)
      .flatMap(parent => [parent, ...ancestors[parent]]);
    ancestors.push(new Set(reachable));
    chainLengths.push(
      1 + Math.max(0, ...reachable.map(event => chainLengths[event])),
    );
  }
  return {ancestors, chainLengths};
}

function createRandomCase(
  name: string,
  processCount: number,
  eventCount: number,
): TestCase {
  const events: ProcessEvent[] = [];
  const sendIndexes: number[] = [];
  for (let index = 0; index < eventCount; index++) {
    const process = random.integer(0, processCount - 1);
    if (index > 0 && random.boolean()) {
      events.push([process, random.pick(sendIndexes.slice(-20))]);
    } else {
      events.push([process, NO_SOURCE]);
      sendIndexes.push(index);
    }
  }
  const queries = random.array(4 * eventCount, () =>
    random.integers(2, 0, eventCount - 1),
  );

  const {ancestors, chainLengths} = analyzeHistory(events);
  const timestamps = chainLengths.map((chainLength, index) => {
    const counts = new Array<number>(processCount).fill(0);
    for (const event of [index, ...ancestors[index]]) {
      const [process] = events[event];
      counts[process]++;
    }
    return [chainLength, ...counts];
  });
  const answers = queries.map(([x, y]) =>
    ancestors[y].has(x) ? 'TAK' : 'NIE',
  );
  return {
    name,
    input: formatLines([
      [processCount, eventCount, queries.length],
      ...events,
      ...queries,
    ]),
    expected: formatLines([...timestamps, ...answers]),
  };
}

export default defineCases({
  input:
    'Liczby procesów $n \\ge 1$, zdarzeń $m$ i pytań $q$. Potem $m$ wierszy `p s`: zdarzenie w procesie $p$ odbiera wiadomość wysłaną we wcześniejszym zdarzeniu $s$, a dla $s = -1$ jest wysłaniem lub pracą lokalną. Na końcu $q$ par zdarzeń `x y`. Procesy i zdarzenia mają numery od 0, więc $a$ z przykładu to 0, a $h$ to 7.',
  output:
    'Dla każdego zdarzenia wiersz ze znacznikiem Lamporta, po którym następuje $n$ liczników wektora. Następnie dla każdej pary `TAK`, jeśli $x \\to y$, a w przeciwnym razie `NIE`.',
  cases: [
    {
      name: 'worked example',
      input:
        '3 8 3\n0 -1\n2 -1\n1 0\n0 -1\n1 -1\n2 4\n2 -1\n0 6\n2 5\n3 5\n5 3\n',
      expected:
        '1 1 0 0\n1 0 0 1\n2 1 1 0\n2 2 0 0\n3 1 2 0\n4 1 2 2\n5 1 2 3\n6 3 2 3\nTAK\nNIE\nNIE\n',
    },
    {name: 'no events', input: '2 0 0\n', expected: ''},
    {
      name: 'an event does not precede itself',
      input: '1 1 1\n0 -1\n0 0\n',
      expected: '1 1\nNIE\n',
    },
    {
      name: 'messages delivered out of order',
      input: '2 4 2\n0 -1\n0 -1\n1 1\n1 0\n1 3\n3 2\n',
      expected: '1 1 0\n2 2 0\n3 2 1\n4 2 2\nTAK\nNIE\n',
    },
    {
      name: 'receipts of one broadcast are concurrent',
      input: '3 3 2\n0 -1\n1 0\n2 0\n1 2\n2 1\n',
      expected: '1 1 0 0\n2 1 1 0\n2 1 0 1\nNIE\nNIE\n',
    },
    createRandomCase('few processes', 3, 60),
    createRandomCase('large', 20, 800),
  ],
});

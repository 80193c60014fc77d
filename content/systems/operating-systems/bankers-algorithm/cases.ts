import {createRandom, defineCases, formatLines, type TestCase} from '@cases';
import {
  SAMPLE_REQUESTS,
  SAMPLE_STATE,
  addVectors,
  applyRequest,
  getNeeds,
  isWithin,
  type ResourceRequest,
  type SystemState,
} from './algorithm';

const random = createRandom(363);

function formatInput(state: SystemState, requests: ResourceRequest[]): string {
  return formatLines([
    [state.processes.length, state.available.length, requests.length],
    state.available,
    ...state.processes.map(({allocation, maximum}) => [
      ...allocation,
      ...maximum,
    ]),
    ...requests.map(({id, amounts}) => [id, ...amounts]),
  ]);
}

/** In lexicographic order, provided that `ids` is sorted. */
function listPermutations(ids: number[]): number[][] {
  if (ids.length === 0) {
    return [[]];
  }
  return ids.flatMap(first =>
    listPermutations(ids.filter(id => id !== first)).map(rest => [
      first,
      ...rest,
    ]),
  );
}

/** The reference tests every permutation against the definition. */
function findSafePermutation(state: SystemState): number[] | undefined {
  return listPermutations([...state.processes.keys()]).find(sequence => {
    let pool = state.available;
    return sequence.every(id => {
      pool = addVectors(pool, state.processes[id].allocation);
      return isWithin(state.processes[id].maximum, pool);
    });
  });
}

function decideRequest(state: SystemState, request: ResourceRequest): string {
  if (!isWithin(request.amounts, getNeeds(state)[request.id])) {
    return 'LIMIT';
  }
  if (!isWithin(request.amounts, state.available)) {
    return 'BRAK';
  }
  return findSafePermutation(applyRequest(state, request)) ? 'TAK' : 'NIE';
}

function createCase(
  name: string,
  initialState: SystemState,
  requests: ResourceRequest[],
): TestCase {
  const sequence = findSafePermutation(initialState) ?? 'BRAK';
  const decisions: string[] = [];
  let state = initialState;
  for (const request of requests) {
    const decision = decideRequest(state, request);
    decisions.push(decision);
    if (decision === 'TAK') {
      state = applyRequest(state, request);
    }
  }
  return {
    name,
    input: formatInput(initialState, requests),
    expected: formatLines([sequence, ...decisions]),
  };
}

function createRandomCase(name: string, n: number, m: number): TestCase {
  const processes = random.array(n, () => ({
    allocation: random.integers(m, 0, 1),
    maximum: random.integers(m, 3, 12),
  }));
  const requests = random.array(60, () => ({
    id: random.integer(0, n - 1),
    amounts: random.integers(m, 0, 2),
  }));
  const available = random.integers(m, 12, 16);
  return createCase(name, {available, processes}, requests);
}

/** Process `id` needs `n - id` more units, so only the descending order is safe. */
function createChainCase(n: number): TestCase {
  const ids = Array.from({length: n}, (_, id) => id);
  const processes = ids.map(id => ({
    allocation: [1, 1],
    maximum: [1, n - id + 1],
  }));
  return {
    name: 'large, with a single safe sequence',
    input: formatInput({available: [0, 1], processes}, [
      {id: 0, amounts: [0, 1]},
      {id: n - 1, amounts: [0, 1]},
    ]),
    expected: formatLines([ids.toReversed(), 'NIE', 'TAK']),
  };
}

export default defineCases({
  input:
    'W pierwszym wierszu $n \\ge 1$, $m \\ge 1$ i liczba żądań $q$, w drugim wektor $D$. Dalej $n$ wierszy z przydziałem $A_i$ i maksimum $M_i$ oraz $q$ wierszy z numerem procesu i jego żądaniem. Każdego zasobu jest łącznie najwyżej $10^9$ sztuk.',
  output:
    'Najmniejszy leksykograficznie ciąg bezpieczny stanu początkowego albo `BRAK`. Potem decyzje: `TAK` (przydział zostaje na kolejne żądania), `NIE` (stan byłby niebezpieczny), `BRAK` (za mało wolnych zasobów) lub `LIMIT` (przekroczona deklaracja).',
  cases: [
    createCase('worked example', SAMPLE_STATE, SAMPLE_REQUESTS),
    createCase('no requests', SAMPLE_STATE, []),
    createCase('rejected requests leave the state unchanged', SAMPLE_STATE, [
      {id: 1, amounts: [3, 0, 0]},
      {id: 0, amounts: [3, 0, 0]},
      {id: 3, amounts: [2, 0, 0]},
      {id: 1, amounts: [1, 2, 1]},
    ]),
    createCase(
      'unsafe initial state in which one process can finish',
      {
        available: [1],
        processes: [
          {allocation: [2], maximum: [5]},
          {allocation: [1], maximum: [1]},
          {allocation: [2], maximum: [5]},
        ],
      },
      [{id: 0, amounts: [1]}],
    ),
    createCase(
      'one process claims everything',
      {available: [1e9], processes: [{allocation: [0], maximum: [1e9]}]},
      [
        {id: 0, amounts: [1e9]},
        {id: 0, amounts: [0]},
        {id: 0, amounts: [1]},
      ],
    ),
    createRandomCase('random, one resource type', 4, 1),
    createRandomCase('random, three resource types', 5, 3),
    createChainCase(150),
  ],
});

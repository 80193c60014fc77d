export interface SystemState {
  available: number[];
  processes: {allocation: number[]; maximum: number[]}[];
}

export interface ResourceRequest {
  id: number;
  amounts: number[];
}

export interface SafetyStep {
  id: number;
  workBefore: number[];
  workAfter: number[];
}

export const SAMPLE_STATE: SystemState = {
  available: [2, 2, 1],
  processes: [
    {allocation: [1, 1, 0], maximum: [5, 3, 2]},
    {allocation: [2, 0, 1], maximum: [3, 2, 2]},
    {allocation: [1, 2, 1], maximum: [4, 3, 3]},
    {allocation: [1, 0, 1], maximum: [4, 1, 1]},
  ],
};

export const SAMPLE_REQUESTS: ResourceRequest[] = [
  {id: 3, amounts: [1, 0, 0]},
  {id: 0, amounts: [0, 1, 0]},
];

export function addVectors(a: number[], b: number[]): number[] {
  return a.map((value, index) => value + b[index]);
}

function subtractVectors(a: number[], b: number[]): number[] {
  return a.map((value, index) => value - b[index]);
}

export function isWithin(amounts: number[], limits: number[]): boolean {
  return amounts.every((amount, index) => amount <= limits[index]);
}

export function getNeeds({processes}: SystemState): number[][] {
  return processes.map(({allocation, maximum}) =>
    subtractVectors(maximum, allocation),
  );
}

/** Returns the state after the request, whether or not that state is safe. */
export function applyRequest(
  {available, processes}: SystemState,
  {id, amounts}: ResourceRequest,
): SystemState {
  return {
    available: subtractVectors(available, amounts),
    processes: processes.map(({allocation, maximum}, index) => ({
      allocation: index === id ? addVectors(allocation, amounts) : allocation,
      maximum,
    })),
  };
}

/** Yields the processes that can finish, the lowest id first. */
export function* runSafetyTest(state: SystemState): Generator<SafetyStep> {
  const needs = getNeeds(state);
  const finished = new Set<number>();
  let work = state.available;
  function findRunnable(): number {
    return needs.findIndex(
      (need, id) => !finished.has(id) && isWithin(need, work),
    );
  }

  for (let id = findRunnable(); id !== -1; id = findRunnable()) {
    const workBefore = work;
    work = addVectors(work, state.processes[id].allocation);
    finished.add(id);
    yield {id, workBefore, workAfter: work};
  }
}

export type Dependency = [from: number, to: number];

export interface Schedule {
  totalTime: number;
  earliest: number[];
  latest: number[];
}

export const SAMPLE_DURATIONS = [3, 4, 5, 2, 2, 4, 1];

export const SAMPLE_DEPENDENCIES: Dependency[] = [
  [0, 1],
  [0, 2],
  [1, 3],
  [2, 4],
  [2, 5],
  [3, 5],
  [4, 6],
  [5, 6],
];

/** `dependencies` must be sorted in a topological order of their sources. */
export function computeSchedule(
  durations: number[],
  dependencies: Dependency[],
): Schedule {
  const earliest = durations.map(() => 0);
  for (const [u, v] of dependencies) {
    earliest[v] = Math.max(earliest[v], earliest[u] + durations[u]);
  }
  const totalTime = Math.max(
    ...durations.map((duration, v) => earliest[v] + duration),
  );
  const latest = durations.map(duration => totalTime - duration);
  for (const [u, v] of [...dependencies].reverse()) {
    latest[u] = Math.min(latest[u], latest[v] - durations[u]);
  }
  return {totalTime, earliest, latest};
}

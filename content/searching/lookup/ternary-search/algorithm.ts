export interface Iteration {
  leftProbe: number;
  rightProbe: number;
  kept: [start: number, end: number];
  discarded: [start: number, end: number];
}

const ITERATION_COUNT = 100;

export function traceTernarySearch(
  objective: (x: number) => number,
  start: number,
  end: number,
): {iterations: Iteration[]; minimizer: number} {
  const iterations: Iteration[] = [];
  let left = start;
  let right = end;
  for (let i = 0; i < ITERATION_COUNT; i++) {
    const leftProbe = left + (right - left) / 3;
    const rightProbe = right - (right - left) / 3;
    let discarded: Iteration['discarded'];
    if (objective(leftProbe) < objective(rightProbe)) {
      discarded = [rightProbe, right];
      right = rightProbe;
    } else {
      discarded = [left, leftProbe];
      left = leftProbe;
    }
    iterations.push({leftProbe, rightProbe, kept: [left, right], discarded});
  }
  return {iterations, minimizer: (left + right) / 2};
}

export interface Line {
  slope: number;
  intercept: number;
  /** The sensor that the line belongs to. */
  index: number;
}

/** The result of processing one sensor. */
export interface State {
  cost: number;
  /** The lowest line at the sensor's position; null for the first sensor. */
  lowestLine: Line | null;
  addedLine: Line;
  queue: Line[];
}

export function evaluateLine({slope, intercept}: Line, x: number): number {
  return slope * x + intercept;
}

export function findIntersectionX(first: Line, second: Line): number {
  return (second.intercept - first.intercept) / (first.slope - second.slope);
}

function isLastRedundant(queue: Line[], line: Line): boolean {
  const [previous, last] = queue.slice(-2);
  return findIntersectionX(last, line) <= findIntersectionX(previous, last);
}

export function* findRouteCosts(
  positions: readonly number[],
  fixedCost: number,
): Generator<State> {
  const queue: Line[] = [];
  for (const [index, x] of positions.entries()) {
    while (
      queue.length >= 2 &&
      evaluateLine(queue[1], x) <= evaluateLine(queue[0], x)
    ) {
      queue.shift();
    }
    const lowestLine = index > 0 ? queue[0] : null;
    const cost = lowestLine
      ? x * x + fixedCost + evaluateLine(lowestLine, x)
      : 0;
    const addedLine = {slope: -2 * x, intercept: cost + x * x, index};
    while (queue.length >= 2 && isLastRedundant(queue, addedLine)) {
      queue.pop();
    }
    queue.push(addedLine);
    yield {cost, lowestLine, addedLine, queue: [...queue]};
  }
}

export interface Sides {
  x: number;
  y: number;
}

/** Lists the sides before the loop and after each iteration, for `a` > 0. */
export function listSides(a: number, epsilon: number): Sides[] {
  let x = Math.max(a, 1);
  let y = a / x;
  const sequence = [{x, y}];
  while (x - y > epsilon * x) {
    x = (x + y) / 2;
    y = a / x;
    sequence.push({x, y});
  }
  return sequence;
}

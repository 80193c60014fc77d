export interface Division {
  a: number;
  b: number;
  quotient: number;
  remainder: number;
}

export function* euclid(a: number, b: number): Generator<Division> {
  while (b !== 0) {
    const remainder = a % b;
    yield {a, b, quotient: Math.floor(a / b), remainder};
    [a, b] = [b, remainder];
  }
}

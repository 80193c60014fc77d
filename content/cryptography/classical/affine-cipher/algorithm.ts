export const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface Key {
  a: number;
  b: number;
}

export interface Trace {
  inputIndexes: number[];
  /** The values of `a * x + b` before the reduction modulo 26. */
  sums: number[];
  outputIndexes: number[];
  output: string;
}

/** Encrypts `letters`, which must all be in `ALPHABET`. */
export function traceAffine(letters: string, {a, b}: Key): Trace {
  const inputIndexes = [...letters].map(letter => ALPHABET.indexOf(letter));
  const sums = inputIndexes.map(x => a * x + b);
  const outputIndexes = sums.map(sum => sum % ALPHABET.length);
  const output = outputIndexes.map(y => ALPHABET[y]).join('');
  return {inputIndexes, sums, outputIndexes, output};
}

export function invertKey({a, b}: Key): Key {
  const size = ALPHABET.length;
  for (let c = 1; c < size; c++) {
    if ((a * c) % size === 1) {
      return {a: c, b: (c * (size - b)) % size};
    }
  }
  throw new RangeError(`a = ${a} has no inverse modulo ${size}`);
}

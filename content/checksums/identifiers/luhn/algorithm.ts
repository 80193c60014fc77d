export interface Term {
  index: number;
  digit: number;
  /** Null for a digit that is not doubled. */
  doubled: number | null;
  value: number;
  /** The running total, including `value`. */
  sum: number;
}

export function doubleDigit(digit: number): number {
  return digit < 5 ? 2 * digit : 2 * digit - 9;
}

/** Yields the terms of the Luhn sum, from the last digit to the first. */
export function* generateTerms(digits: string): Generator<Term> {
  let sum = 0;
  for (let index = digits.length - 1; index >= 0; index--) {
    const digit = Number(digits[index]);
    const isDoubled = (digits.length - index) % 2 === 0;
    const value = isDoubled ? doubleDigit(digit) : digit;
    sum += value;
    yield {index, digit, doubled: isDoubled ? 2 * digit : null, value, sum};
  }
}

export function computeLuhnSum(digits: string): number {
  return [...generateTerms(digits)].reduce((sum, {value}) => sum + value, 0);
}

export function appendCheckDigit(payload: string): string {
  return `${payload}${(10 - (computeLuhnSum(`${payload}0`) % 10)) % 10}`;
}

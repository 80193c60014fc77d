export const DIGITS = '0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface HornerStep {
  index: number;
  digit: number;
  previousValue: number;
  value: number;
}

export interface Division {
  dividend: number;
  quotient: number;
  remainder: number;
}

/** `digits` is upper-case and has no sign. */
export function* parseDigits(
  digits: string,
  base: number,
): Generator<HornerStep> {
  let value = 0;
  for (let index = 0; index < digits.length; index++) {
    const previousValue = value;
    const digit = DIGITS.indexOf(digits[index]);
    value = value * base + digit;
    yield {index, digit, previousValue, value};
  }
}

/** Yields the digits of a non-negative `value`, least significant first. */
export function* extractDigits(
  value: number,
  base: number,
): Generator<Division> {
  do {
    const quotient = Math.floor(value / base);
    yield {dividend: value, quotient, remainder: value % base};
    value = quotient;
  } while (value > 0);
}

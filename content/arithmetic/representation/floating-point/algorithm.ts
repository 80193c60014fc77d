export const EXPONENT_BIT_COUNT = 8;
export const MANTISSA_BIT_COUNT = 23;
export const EXPONENT_BIAS = 127;

export interface Fraction {
  numerator: bigint;
  denominator: bigint;
}

export interface EncodingStep {
  phase: 'sign' | 'halve' | 'double' | 'exponent' | 'bit' | 'round';
  sign: number;
  exponent: number;
  mantissa: number;
  /** The number of mantissa bits computed so far. */
  bitCount: number;
  /** The scaled magnitude; from the `exponent` phase on, its fractional part. */
  fraction: Fraction;
}

/** `value` is non-zero and in the normal range, with a positive denominator. */
export function* encodeFloat(value: Fraction): Generator<EncodingStep> {
  const sign = value.numerator < 0n ? 1 : 0;
  let numerator = sign === 1 ? -value.numerator : value.numerator;
  let denominator = value.denominator;
  let exponent = 0;
  let mantissa = 0;
  let bitCount = 0;

  function createStep(phase: EncodingStep['phase']): EncodingStep {
    const fraction = {numerator, denominator};
    return {phase, sign, exponent, mantissa, bitCount, fraction};
  }

  yield createStep('sign');
  while (numerator >= 2n * denominator) {
    denominator *= 2n;
    exponent++;
    yield createStep('halve');
  }
  while (numerator < denominator) {
    numerator *= 2n;
    exponent--;
    yield createStep('double');
  }
  numerator -= denominator;
  yield createStep('exponent');

  while (bitCount < MANTISSA_BIT_COUNT) {
    numerator *= 2n;
    mantissa = 2 * mantissa + Number(numerator / denominator);
    numerator %= denominator;
    bitCount++;
    yield createStep('bit');
  }

  const isTie = 2n * numerator === denominator;
  if (2n * numerator > denominator || (isTie && mantissa % 2 === 1)) {
    mantissa++;
  }
  if (mantissa === 2 ** MANTISSA_BIT_COUNT) {
    mantissa = 0;
    exponent++;
  }
  yield createStep('round');
}

/** Formats a non-negative fraction as a decimal; `…` marks truncation. */
export function formatFraction(
  {numerator, denominator}: Fraction,
  maxFractionDigits = 12,
): string {
  let remainder = numerator % denominator;
  let digits = '';
  while (remainder !== 0n && digits.length < maxFractionDigits) {
    remainder *= 10n;
    digits += remainder / denominator;
    remainder %= denominator;
  }
  const integerPart = String(numerator / denominator);
  const ellipsis = remainder === 0n ? '' : '…';
  return digits === '' ? integerPart : `${integerPart},${digits}${ellipsis}`;
}

import type {Random} from '@tools/cases/random';
import {formatDecimal} from '../model/formatting';
import {InputError} from '../model/InputError';

const MAX_FRACTION_DIGITS = 20;
const MAX_PLAIN_LENGTH = 22;

export interface NumberLimits {
  min: number;
  max: number;
  /** Allows fractions. */
  real?: boolean;
}

/** Formats `value` without rounding, so that parsing restores it. */
export function formatExact(value: number | bigint): string {
  const text = String(value);
  return text.includes('e')
    ? text.replace('.', ',')
    : formatDecimal(value, MAX_FRACTION_DIGITS);
}

function formatGrouped(value: number | bigint): string {
  return formatExact(value).replace(/^−?\d{5,}/, digits =>
    digits.replace(/\B(?=(\d{3})+$)/g, '\u00a0'),
  );
}

export function describeRange(
  min: number | bigint,
  max: number | bigint,
): string {
  return `od ${formatGrouped(min)} do ${formatGrouped(max)}`;
}

export function validateRange<Value extends number | bigint>(
  value: Value,
  min: Value,
  max: Value,
): void {
  if (value >= min && value <= max) {
    return;
  }
  const text = formatExact(value);
  const isExact =
    typeof value === 'bigint' || Math.abs(value) <= Number.MAX_SAFE_INTEGER;
  const subject =
    isExact && text.length <= MAX_PLAIN_LENGTH ? `Liczba ${text}` : 'Ta liczba';
  throw new InputError(
    `${subject} jest za ${value < min ? 'mała' : 'duża'}. Dozwolony zakres: ${describeRange(min, max)}.`,
  );
}

export function validateNumber(
  value: number,
  {min, max, real}: NumberLimits,
): void {
  validateRange(value, min, max);
  if (!real && !Number.isInteger(value)) {
    throw new InputError(`Liczba ${formatExact(value)} nie jest całkowita.`);
  }
}

/** `items` is a genitive plural, such as `liczb`. */
export function validateCount(
  count: number,
  min: number,
  max: number,
  items: string,
): void {
  if (count >= min && count <= max) {
    return;
  }
  const bound = count < min ? `Minimum to ${min}.` : `Maksimum to ${max}.`;
  const limit = min === max ? `Wymagana liczba to ${min}.` : bound;
  throw new InputError(
    `Za ${count < min ? 'mało' : 'dużo'} ${items} (${count}). ${limit}`,
  );
}

export function clampNumber(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function roundToStep(value: number, step: number): number {
  // toPrecision removes the binary rounding error, as in 3 * 0.1.
  return Number((Math.round(value / step) * step).toPrecision(12));
}

export function generateNumber(
  random: Random,
  {min, max, real}: NumberLimits,
): number {
  if (!real) {
    return random.integer(min, max);
  }
  const step = 10 ** (Math.floor(Math.log10(max - min)) - 2);
  return clampNumber(roundToStep(random.real(min, max), step), min, max);
}

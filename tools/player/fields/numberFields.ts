import type {Random} from '@tools/cases/random';
import {InputError} from '../model/InputError';
import {resolveOptions} from './baseField';
import {
  describeRange,
  formatExact,
  generateNumber,
  validateCount,
  validateNumber,
  validateRange,
  type NumberLimits,
} from './limits';
import {
  parseBigInteger,
  parseInteger,
  parseNumbers,
  parseReal,
} from './numberParsing';
import type {FieldOptions, TypedField} from './types';

const MAX_DRAWS_PER_ITEM = 100;

interface NumberOptions<Value> extends FieldOptions<Value> {
  min: Value;
  max: Value;
}

export function defineIntegerField(
  options: NumberOptions<number>,
): TypedField<number> {
  return {
    ...resolveOptions(options, {
      hint: `Liczba całkowita ${describeRange(options.min, options.max)}.`,
      random: random => generateNumber(random, options),
    }),
    kind: 'typed',
    inputMode: options.min < 0 ? 'text' : 'numeric',
    boundaryValues: [options.min, options.max],
    parse: parseInteger,
    format: formatExact,
    validate: value => validateNumber(value, options),
  };
}

export function defineBigIntegerField(
  options: NumberOptions<bigint>,
): TypedField<bigint> {
  const {min, max} = options;
  return {
    ...resolveOptions(options, {
      hint: `Liczba całkowita ${describeRange(min, max)}.`,
      random: random => random.bigInteger(min, max),
    }),
    kind: 'typed',
    inputMode: min < 0 ? 'text' : 'numeric',
    boundaryValues: [min, max],
    parse: parseBigInteger,
    format: formatExact,
    validate: value => validateRange(value, min, max),
  };
}

export function defineRealField(
  options: NumberOptions<number>,
): TypedField<number> {
  const {min, max} = options;
  return {
    ...resolveOptions(options, {
      hint: `Liczba ${describeRange(min, max)}, może być z przecinkiem.`,
      random: random => generateNumber(random, {min, max, real: true}),
    }),
    kind: 'typed',
    inputMode: min < 0 ? 'text' : 'decimal',
    boundaryValues: [min, max],
    parse: parseReal,
    format: formatExact,
    validate: value => validateRange(value, min, max),
  };
}

interface ListOptions extends FieldOptions<number[]> {
  min: number;
  max: number;
  /** Default: 1. */
  minLength?: number;
  maxLength: number;
  distinct?: boolean;
  /** Requires non-decreasing order. */
  sorted?: boolean;
}

function validateList(
  values: number[],
  options: ListOptions & NumberLimits,
): void {
  validateCount(
    values.length,
    options.minLength ?? 1,
    options.maxLength,
    'liczb',
  );
  values.forEach((value, index) => {
    validateNumber(value, options);
    if (options.distinct && values.indexOf(value) < index) {
      throw new InputError(
        `Liczba ${formatExact(value)} się powtarza, a wszystkie muszą być różne.`,
      );
    }
    if (options.sorted && value < values[index - 1]) {
      throw new InputError(
        `Liczby muszą być uporządkowane od najmniejszej, a ${formatExact(value)} stoi po ${formatExact(values[index - 1])}.`,
      );
    }
  });
}

function generateList(
  random: Random,
  options: ListOptions & NumberLimits,
): number[] {
  const length = options.default.length || options.maxLength;
  const values: number[] = [];
  for (
    let draw = 0;
    values.length < length && draw < length * MAX_DRAWS_PER_ITEM;
    draw++
  ) {
    const value = generateNumber(random, options);
    if (!options.distinct || !values.includes(value)) {
      values.push(value);
    }
  }
  return options.sorted
    ? values.sort((first, second) => first - second)
    : values;
}

function defineListField(
  options: ListOptions & NumberLimits,
): TypedField<number[]> {
  const {min, max, maxLength, real} = options;
  const quantity = options.minLength === maxLength ? 'dokładnie' : 'najwyżej';
  return {
    ...resolveOptions(options, {
      hint: `Liczby ${real ? '' : 'całkowite '}${describeRange(min, max)} (${quantity} ${maxLength}), oddzielone spacjami.`,
      random: random => generateList(random, options),
    }),
    kind: 'typed',
    inputMode: 'text',
    boundaryValues: [
      options.default.slice(0, options.minLength ?? 1),
      Array.from({length: maxLength}, () => max),
      Array.from({length: maxLength}, (_, index) => Math.min(max, min + index)),
    ],
    parse: text => parseNumbers(text, real),
    format: values => values.map(formatExact).join(' '),
    validate: values => validateList(values, options),
  };
}

export function defineIntegerListField(
  options: ListOptions,
): TypedField<number[]> {
  return defineListField(options);
}

export function defineRealListField(
  options: ListOptions,
): TypedField<number[]> {
  return defineListField({...options, real: true});
}

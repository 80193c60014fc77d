import type {Random} from '@tools/cases/random';
import type {AnyInput, Counters, Example, Step} from './definition';
import {cloneDeep} from './cloneDeep';
import {InputError, addErrorContext, catchInputError} from './InputError';

const DEFAULT_MAX_STEPS = 2000;
const MAX_RANDOM_ATTEMPTS = 200;

/** An accepted input and a snapshot of each step that it yields. */
export interface Trace {
  input: AnyInput;
  steps: Step[];
}

export function getDefaultInput({fields}: Example): AnyInput {
  return Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [name, field.default]),
  );
}

export function validateFields({fields}: Example, values: AnyInput): void {
  for (const [fieldName, value] of Object.entries(values)) {
    if (!(fieldName in fields)) {
      throw new Error(`The example has no field named "${fieldName}".`);
    }
    addErrorContext({fieldName}, () =>
      fields[fieldName].validate(value as never),
    );
  }
}

/** Throws an InputError when a field, `run` or the step limit rejects `input`. */
export function recordTrace(example: Example, input: AnyInput): Trace {
  validateFields(example, input);
  const {maxSteps = DEFAULT_MAX_STEPS} = example;
  const steps: Step[] = [];
  let counters: Counters = {};
  for (const step of example.run(cloneDeep(input))) {
    if (steps.length === maxSteps) {
      throw new InputError(
        `Dla tych danych liczba kroków przekracza ${maxSteps}. Podaj mniejsze dane.`,
      );
    }
    counters = {...counters, ...step.counters};
    steps.push({...step, state: cloneDeep(step.state), counters});
  }
  if (steps.length === 0) {
    throw new Error('run() yielded no step.');
  }
  // Every step lists every counter, so that the list never changes its size.
  const placeholders = Object.fromEntries(
    Object.keys(counters).map(label => [label, '–']),
  );
  return {
    input,
    steps: steps.map(step => ({
      ...step,
      counters: {...placeholders, ...step.counters},
    })),
  };
}

/** Randomizes `fieldNames` in `baseInput` until the example accepts the result. */
export function recordRandomTrace(
  example: Example,
  baseInput: AnyInput,
  fieldNames: readonly string[],
  random: Random,
): Trace {
  for (let attempt = 1; ; attempt++) {
    const input = {...baseInput};
    for (const name of fieldNames) {
      input[name] = example.fields[name].random?.(random) ?? input[name];
    }
    const result = catchInputError(() =>
      recordTrace(example, {...input, ...example.random?.(random, input)}),
    );
    if (!(result instanceof InputError)) {
      return result;
    }
    if (attempt === MAX_RANDOM_ATTEMPTS) {
      throw result;
    }
  }
}

/** Returns the index of the first step that `previous` lacks, or else the last index. */
export function findFirstNewStep(previous: Trace, next: Trace): number {
  const index = next.steps.findIndex(
    (step, stepIndex) => step.message !== previous.steps[stepIndex]?.message,
  );
  return index === -1 ? next.steps.length - 1 : index;
}

/** Returns at most `sampleSize` evenly spaced indices, with the first and the last. */
export function sampleIndices(length: number, sampleSize: number): number[] {
  const count = Math.min(length, sampleSize);
  return Array.from({length: count}, (_, index) =>
    Math.round((index * (length - 1)) / Math.max(1, count - 1)),
  );
}

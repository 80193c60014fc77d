import type {Random} from '@tools/cases/random';
import {formatDecimal, quoteText} from '../model/formatting';
import {InputError} from '../model/InputError';
import {resolveOptions} from './baseField';
import {clampNumber, validateRange} from './limits';
import type {BaseField, FieldOptions} from './types';

export interface ChoiceField<Key extends string> extends BaseField<Key> {
  kind: 'choice';
  options: Record<string, string>;
}

export function defineChoiceField<Key extends string>(
  options: FieldOptions<NoInfer<Key>> & {options: Record<Key, string>},
): ChoiceField<NoInfer<Key>> {
  const keys = Object.keys(options.options) as Key[];
  return {
    ...resolveOptions(options, {random: random => random.pick(keys)}),
    kind: 'choice',
    boundaryValues: keys,
    options: options.options,
    validate(key) {
      if (!keys.includes(key)) {
        throw new InputError(`Nie ma opcji ${quoteText(key)}.`);
      }
    },
  };
}

export interface ToggleField extends BaseField<boolean> {
  kind: 'toggle';
}

export function defineToggleField(options: FieldOptions<boolean>): ToggleField {
  return {
    ...resolveOptions(options, {random: random => random.boolean()}),
    kind: 'toggle',
    validate() {},
  };
}

interface SliderOptions extends FieldOptions<number> {
  min: number;
  max: number;
  /** Default: 1. */
  step?: number;
  formatValue?(value: number): string;
}

export interface SliderField extends BaseField<number> {
  kind: 'slider';
  min: number;
  max: number;
  step: number;
  formatValue(value: number): string;
}

export function defineSliderField(options: SliderOptions): SliderField {
  const {min, max, step = 1, formatValue = formatDecimal} = options;
  const generateValue = (random: Random): number => {
    const value =
      min + step * random.integer(0, Math.round((max - min) / step));
    return clampNumber(Number(value.toFixed(12)), min, max);
  };
  return {
    ...resolveOptions(options, {random: generateValue}),
    kind: 'slider',
    boundaryValues: [min, max],
    min,
    max,
    step,
    formatValue,
    validate: value => validateRange(value, min, max),
  };
}

export interface HiddenField<Value> extends BaseField<Value> {
  kind: 'hidden';
}

/** A value with no control. Taps, actions, presets and `random` change it. */
export function defineHiddenField<Value>(
  options: Pick<FieldOptions<Value>, 'default' | 'random'>,
): HiddenField<Value> {
  return {
    ...resolveOptions({...options, label: ''}, {}),
    kind: 'hidden',
    validate() {},
  };
}

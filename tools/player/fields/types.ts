import type {Random} from '@tools/cases/random';
import type {GraphField} from './graphField';
import type {GridField} from './gridField';
import type {OperationsField} from './operationsField';
import type {PointsField} from './pointsField';
import type {
  ChoiceField,
  HiddenField,
  SliderField,
  ToggleField,
} from './settingFields';

export interface FieldOptions<Value> {
  label: string;
  default: Value;
  /** Replaces the generated description of the format and the limits. */
  hint?: string;
  /** Replaces the generator. False keeps the value when the reader randomizes. */
  random?: ((random: Random) => Value) | false;
}

export interface BaseField<Value> {
  label: string;
  default: Value;
  hint?: string;
  random?(random: Random): Value;
  /** Extreme values that the checker runs, such as the longest list. */
  boundaryValues?: readonly Value[];
  /** Throws an InputError when `value` is outside the field's limits. */
  validate(value: Value): void;
}

export interface TextCodec<Value> {
  /** Numeric keypads lack the minus sign and the space, so most fields use `text`. */
  inputMode: 'text' | 'numeric' | 'decimal';
  isMultiline?: boolean;
  /** Throws an InputError for bad syntax. `validate` checks the limits. */
  parse(text: string, previous?: Value): Value;
  format(value: Value): string;
}

export interface TypedField<Value> extends BaseField<Value>, TextCodec<Value> {
  kind: 'typed';
}

export type Field =
  | TypedField<unknown>
  | ChoiceField<string>
  | ToggleField
  | SliderField
  | HiddenField<unknown>
  | GraphField
  | GridField
  | PointsField
  | OperationsField;

export type Fields = Record<string, Field>;

export type InputOf<Schema extends Record<string, {default: unknown}>> = {
  [Name in keyof Schema]: Schema[Name]['default'];
};

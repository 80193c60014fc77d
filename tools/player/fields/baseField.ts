import type {Random} from '@tools/cases/random';
import type {BaseField, FieldOptions, TextCodec} from './types';

/** Merges the author's options over the hint and generator of a field kind. */
export function resolveOptions<Value>(
  options: FieldOptions<Value>,
  defaults: {hint?: string; random?(random: Random): Value},
): Omit<BaseField<Value>, 'validate'> {
  return {
    label: options.label,
    default: options.default,
    hint: options.hint ?? defaults.hint,
    random:
      options.random === false
        ? undefined
        : (options.random ?? defaults.random),
  };
}

export function parseFieldText<Value>(
  field: BaseField<Value> & TextCodec<Value>,
  text: string,
  previous?: Value,
): Value {
  const value = field.parse(text, previous);
  field.validate(value);
  return value;
}

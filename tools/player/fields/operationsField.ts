import type {Random} from '@tools/cases/random';
import {InputError, addErrorContext} from '../model/InputError';
import {resolveOptions} from './baseField';
import type {BaseField, FieldOptions, TypedField} from './types';

const DEFAULT_MAX_LENGTH = 40;
const MIN_RANDOM_LENGTH = 6;

type ParameterFields = Record<string, TypedField<unknown>>;

interface OperationButton<ParameterName> {
  label: string;
  parameters?: readonly ParameterName[];
}

type OperationOf<
  Parameters extends ParameterFields,
  Buttons extends Record<string, OperationButton<keyof Parameters>>,
> = {
  [Type in keyof Buttons]: {type: Type} & (Buttons[Type] extends {
    parameters: readonly (infer Names extends keyof Parameters)[];
  }
    ? {[Name in Names]: Parameters[Name]['default']}
    : unknown);
}[keyof Buttons];

export interface AnyOperation {
  type: string;
  [parameterName: string]: unknown;
}

export interface OperationsField<Operation = AnyOperation> extends BaseField<
  Operation[]
> {
  kind: 'operations';
  parameters: ParameterFields;
  operations: Record<string, OperationButton<string>>;
}

interface OperationsOptions<Parameters, Buttons, Operation> extends Omit<
  FieldOptions<Operation[]>,
  'label'
> {
  /** The value boxes. */
  parameters: Parameters;
  /** The buttons. The first should be the one that fills the structure. */
  operations: Buttons;
  /** The longest history. Default: 40. */
  maxLength?: number;
}

type Schema = Pick<OperationsField, 'parameters' | 'operations'>;

export function createOperation(
  {operations}: Schema,
  type: string,
  getArgument: (parameterName: string) => unknown,
): AnyOperation {
  const names = operations[type].parameters ?? [];
  return {
    ...Object.fromEntries(names.map(name => [name, getArgument(name)])),
    type,
  };
}

export function formatOperation(
  {parameters, operations}: Schema,
  operation: AnyOperation,
): string {
  const {label, parameters: names = []} = operations[operation.type];
  return [
    label,
    ...names.map(name => parameters[name].format(operation[name])),
  ].join(' ');
}

/** Fills the structure first. Later operations often reuse a key, so that some find it. */
function generateHistory(
  random: Random,
  schema: Schema,
  length: number,
): AnyOperation[] {
  const types = Object.keys(schema.operations);
  const history: AnyOperation[] = [];
  while (history.length < length) {
    const type =
      history.length < (2 * length) / 3 ? types[0] : random.pick(types);
    history.push(
      createOperation(schema, type, name => {
        const field = schema.parameters[name];
        const reused =
          type !== types[0] && random.boolean()
            ? random.pick(history)[name]
            : undefined;
        return reused ?? field.random?.(random) ?? field.default;
      }),
    );
  }
  return history;
}

/** The value is the history, such as `[{type: 'insert', key: 5}, {type: 'pop'}]`. */
export function defineOperationsField<
  Parameters extends ParameterFields,
  const Buttons extends Record<
    string,
    OperationButton<keyof Parameters & string>
  >,
>(
  options: OperationsOptions<
    Parameters,
    Buttons,
    NoInfer<OperationOf<Parameters, Buttons>>
  >,
): OperationsField<NoInfer<OperationOf<Parameters, Buttons>>>;
export function defineOperationsField(
  options: OperationsOptions<
    ParameterFields,
    Schema['operations'],
    AnyOperation
  >,
): OperationsField {
  const {parameters, operations, maxLength = DEFAULT_MAX_LENGTH} = options;
  const randomLength = Math.min(
    maxLength,
    Math.max(MIN_RANDOM_LENGTH, options.default.length),
  );
  return {
    ...resolveOptions(
      {...options, label: 'Historia operacji'},
      {random: random => generateHistory(random, options, randomLength)},
    ),
    kind: 'operations',
    // The empty structure, and each operation on it.
    boundaryValues: [
      [],
      ...Object.keys(operations).map(type => [
        createOperation(options, type, name => parameters[name].default),
      ]),
    ],
    parameters,
    operations,
    validate(history) {
      if (history.length > maxLength) {
        throw new InputError(
          `Historia jest pełna (limit operacji: ${maxLength}). Cofnij operację albo wyczyść historię.`,
        );
      }
      for (const operation of history) {
        for (const name of operations[operation.type].parameters ?? []) {
          const field = parameters[name];
          addErrorContext({prefix: field.label}, () =>
            field.validate(operation[name]),
          );
        }
      }
    },
  };
}

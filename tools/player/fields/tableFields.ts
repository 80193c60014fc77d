import {InputError, addErrorContext} from '../model/InputError';
import {resolveOptions} from './baseField';
import {
  describeRange,
  formatExact,
  generateNumber,
  validateCount,
  validateNumber,
  type NumberLimits,
} from './limits';
import {
  parseNumbers,
  parseTuple,
  splitRows,
  splitTuples,
} from './numberParsing';
import type {FieldOptions, TypedField} from './types';

interface RowLimits {
  /** Default: 1. */
  minRows?: number;
  maxRows: number;
}

function mapRows<Row, Result>(
  rows: readonly Row[],
  convert: (row: Row) => Result,
): Result[] {
  return rows.map((row, index) =>
    addErrorContext({prefix: `Wiersz ${index + 1}`}, () => convert(row)),
  );
}

function formatRows(rows: readonly number[][]): string {
  return rows.map(row => row.map(formatExact).join(' ')).join('\n');
}

interface MatrixOptions
  extends FieldOptions<number[][]>, NumberLimits, RowLimits {
  /** Default: 1. */
  minColumns?: number;
  maxColumns: number;
  square?: boolean;
}

function validateMatrix(rows: number[][], options: MatrixOptions): void {
  validateCount(rows.length, options.minRows ?? 1, options.maxRows, 'wierszy');
  mapRows(rows, row => {
    validateCount(
      row.length,
      options.minColumns ?? 1,
      options.maxColumns,
      'liczb',
    );
    if (row.length !== rows[0].length) {
      throw new InputError(
        `Ma długość ${row.length}, a pierwszy wiersz ${rows[0].length}. Wiersze muszą być równe.`,
      );
    }
    row.forEach(value => validateNumber(value, options));
  });
  if (options.square && rows.some(row => row.length !== rows.length)) {
    throw new InputError(
      `Macierz musi być kwadratowa, a ma wymiary ${rows.length} × ${rows[0].length}.`,
    );
  }
}

export function defineMatrixField(
  options: MatrixOptions,
): TypedField<number[][]> {
  const {min, max, maxRows, maxColumns, real} = options;
  return {
    ...resolveOptions(options, {
      hint: `Każdy wiersz w osobnej linii. Liczby ${describeRange(min, max)}, wymiary do ${maxRows} × ${maxColumns}.`,
      random: random =>
        options.default.map(row =>
          row.map(() => generateNumber(random, options)),
        ),
    }),
    kind: 'typed',
    inputMode: 'text',
    isMultiline: true,
    parse: text => mapRows(splitRows(text), row => parseNumbers(row, real)),
    format: formatRows,
    validate: rows => validateMatrix(rows, options),
  };
}

interface RowsOptions<Key extends string>
  extends FieldOptions<Record<NoInfer<Key>, number>[]>, RowLimits {
  /** In typing order. Labels are lower-case Polish nouns. */
  columns: Record<Key, NumberLimits & {label: string}>;
}

export function defineRowsField<Key extends string>(
  options: RowsOptions<Key>,
): TypedField<Record<Key, number>[]> {
  type Row = Record<Key, number>;
  const {columns, minRows = 1, maxRows} = options;
  const keys = Object.keys(columns) as Key[];
  const hasRealColumn = keys.some(key => columns[key].real);
  const createRow = (getValue: (key: Key, index: number) => number): Row =>
    Object.fromEntries(
      keys.map((key, index) => [key, getValue(key, index)]),
    ) as Row;
  const columnHints = keys.map(
    key =>
      `${columns[key].label} (${describeRange(columns[key].min, columns[key].max)})`,
  );
  return {
    ...resolveOptions<Row[]>(options, {
      hint: `W każdym wierszu: ${columnHints.join(', ')}. Limit wierszy: ${maxRows}.`,
      random: random =>
        options.default.map(() =>
          createRow(key => generateNumber(random, columns[key])),
        ),
    }),
    kind: 'typed',
    inputMode: 'text',
    isMultiline: true,
    boundaryValues: [
      options.default.slice(0, minRows),
      Array.from(
        {length: maxRows},
        (_, index) => options.default[index % options.default.length],
      ),
    ],
    parse: text =>
      mapRows(splitTuples(text, hasRealColumn), row => {
        const values = parseTuple(row, hasRealColumn);
        validateCount(values.length, keys.length, keys.length, 'liczb');
        return createRow((_, index) => values[index]);
      }),
    format: rows => formatRows(rows.map(row => keys.map(key => row[key]))),
    validate(rows) {
      validateCount(rows.length, minRows, maxRows, 'wierszy');
      rows.forEach((row, index) => {
        for (const key of keys) {
          const prefix = `Wiersz ${index + 1}, ${columns[key].label}`;
          addErrorContext({prefix}, () =>
            validateNumber(row[key], columns[key]),
          );
        }
      });
    },
  };
}

import type {Tone} from '@kit';
import type {Random} from '@tools/cases/random';
import {quoteText} from '../model/formatting';
import {InputError} from '../model/InputError';
import {resolveOptions} from './baseField';
import {validateCount} from './limits';
import type {BaseField, FieldOptions} from './types';

export interface Brush {
  /** The cell's one character in the grid's rows. */
  symbol: string;
  label: string;
  tone?: Tone;
  solid?: boolean;
  /** Exactly one cell has it, so painting moves it. */
  unique?: boolean;
}

interface GridOptions extends FieldOptions<string[]> {
  /** The first brush is the empty cell. The second is selected at the start. */
  brushes: readonly [Brush, Brush, ...Brush[]];
  /** Limits for presets and test cases. Default: the size of `default`. */
  maxRows?: number;
  maxColumns?: number;
}

export interface GridField extends BaseField<string[]> {
  kind: 'grid';
  brushes: GridOptions['brushes'];
}

export interface GridCell {
  row: number;
  column: number;
}

/** Returns the first cell that holds `symbol`. */
export function findGridCell(
  rows: readonly string[],
  symbol: string,
): GridCell {
  const row = rows.findIndex(cells => cells.includes(symbol));
  if (row === -1) {
    throw new Error(`No cell holds the symbol "${symbol}".`);
  }
  return {row, column: rows[row].indexOf(symbol)};
}

/** Shuffling keeps the density of each brush, and each unique cell. */
function shuffleCells(random: Random, rows: readonly string[]): string[] {
  const cells = random.shuffle([...rows.join('')]);
  return rows.map(row => cells.splice(0, row.length).join(''));
}

export function defineGridField(options: GridOptions): GridField {
  const {
    brushes,
    maxRows = options.default.length,
    maxColumns = options.default[0].length,
  } = options;
  return {
    ...resolveOptions(options, {
      random: random => shuffleCells(random, options.default),
    }),
    kind: 'grid',
    brushes,
    validate(rows) {
      validateCount(rows.length, 1, maxRows, 'wierszy');
      validateCount(rows[0].length, 1, maxColumns, 'kolumn');
      if (rows.some(row => row.length !== rows[0].length)) {
        throw new InputError('Wiersze planszy muszą mieć równą długość.');
      }
      const cells = [...rows.join('')];
      const invalid = cells.find(
        cell => !brushes.some(brush => brush.symbol === cell),
      );
      if (invalid) {
        throw new InputError(
          `Znak ${quoteText(invalid)} nie oznacza żadnego pola.`,
        );
      }
      for (const {symbol, label, unique} of brushes) {
        if (unique) {
          validateCount(
            cells.filter(cell => cell === symbol).length,
            1,
            1,
            `pól ${quoteText(label)}`,
          );
        }
      }
    },
  };
}

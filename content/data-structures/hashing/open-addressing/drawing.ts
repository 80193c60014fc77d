import {drawArray, type CellValue, type Drawing, type Tone} from '@kit';
import type {Cell} from './algorithm';

export function formatCell(cell: Cell): CellValue {
  if (cell === 'empty') {
    return null;
  }
  return cell === 'tombstone' ? '✗' : cell;
}

/** Numbers the probed cells from 1. `tones` overrides their default tone. */
export function drawProbes(
  cells: Cell[],
  probedIndexes: number[],
  tones: Record<number, Tone | undefined>,
): Drawing {
  return drawArray(cells.map(formatCell), {
    indexSide: 'top',
    tones: index =>
      tones[index] ?? (probedIndexes.includes(index) && 'warning'),
    notes: Object.fromEntries(
      probedIndexes.map((index, probe) => [index, `${probe + 1}.`]),
    ),
  });
}

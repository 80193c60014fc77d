import {drawGrid, type CellTone} from '@kit';
import {OUTLINE, findFillIndex, type State} from './algorithm';

interface ImageOptions {
  cellSize: number;
  /** The index in `filled` of the pixel to highlight. */
  currentIndex?: number;
  /** Shows the coordinates and the fill order. */
  isNumbered: boolean;
}

export function drawImage(
  image: readonly string[],
  state: State,
  {cellSize, currentIndex, isNumbered}: ImageOptions,
): ReturnType<typeof drawGrid> {
  function getLabel(x: number, y: number): number | null {
    const index = findFillIndex(state, x, y);
    return isNumbered && index !== -1 ? index + 1 : null;
  }

  function getTone(x: number, y: number): CellTone {
    if (image[y][x] === OUTLINE) {
      return {tone: 'neutral', solid: true};
    }
    const index = findFillIndex(state, x, y);
    if (index === -1) {
      return undefined;
    }
    if (index === currentIndex) {
      return {tone: 'primary', solid: true};
    }
    return index < state.queueHead ? 'success' : 'warning';
  }

  return drawGrid(
    image.map((row, y) => [...row].map((_, x) => getLabel(x, y))),
    {
      variant: 'lines',
      cellWidth: cellSize,
      cellHeight: cellSize,
      rowHeaders: isNumbered,
      columnHeaders: isNumbered,
      tones: (row, column) => getTone(column, row),
    },
  );
}

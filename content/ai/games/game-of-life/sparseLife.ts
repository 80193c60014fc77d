import {NEIGHBOR_OFFSETS} from './algorithm';

/**
 * Advances a torus that is stored as the row-major indexes of its live cells.
 * Live cells increment their neighbors' counters, so empty areas cost nothing.
 */
export function advanceLiveCells(
  liveCells: Set<number>,
  rowCount: number,
  columnCount: number,
): Set<number> {
  const neighborCounts = new Map<number, number>();
  for (const cell of liveCells) {
    const row = Math.floor(cell / columnCount);
    const column = cell % columnCount;
    for (const [rowOffset, columnOffset] of NEIGHBOR_OFFSETS) {
      const neighbor =
        ((row + rowOffset + rowCount) % rowCount) * columnCount +
        ((column + columnOffset + columnCount) % columnCount);
      neighborCounts.set(neighbor, (neighborCounts.get(neighbor) ?? 0) + 1);
    }
  }
  const nextCells = new Set<number>();
  for (const [cell, count] of neighborCounts) {
    if (count === 3 || (count === 2 && liveCells.has(cell))) {
      nextCells.add(cell);
    }
  }
  return nextCells;
}

export interface SymbolCount {
  symbol: string;
  count: number;
}

/** The range `[start, end)` divided at `middle`. */
export interface Split {
  start: number;
  middle: number;
  end: number;
}

export const SAMPLE = 'ACABDAEBACDAABECDA';

/** Sorts by descending count, then by character code. */
export function countSymbols(text: string): SymbolCount[] {
  return [...new Set(text)]
    .sort()
    .map(symbol => ({symbol, count: text.split(symbol).length - 1}))
    .sort((a, b) => b.count - a.count);
}

export function sumCounts(group: SymbolCount[]): number {
  return group.reduce((sum, {count}) => sum + count, 0);
}

/** Tries every position, and returns the first with the least difference. */
export function findSplit(group: SymbolCount[]): number {
  const differences = group
    .slice(1)
    .map((_, index) =>
      Math.abs(sumCounts(group) - 2 * sumCounts(group.slice(0, index + 1))),
    );
  return 1 + differences.indexOf(Math.min(...differences));
}

/** Lists the splits in preorder. */
export function listSplits(
  counts: SymbolCount[],
  start = 0,
  end = counts.length,
): Split[] {
  if (end - start <= 1) {
    return [];
  }
  const middle = start + findSplit(counts.slice(start, end));
  return [
    {start, middle, end},
    ...listSplits(counts, start, middle),
    ...listSplits(counts, middle, end),
  ];
}

/** Returns the bits that `splits` assign to the symbol at `index`. */
export function getCodeword(index: number, splits: Split[]): string {
  return splits
    .filter(({start, end}) => start <= index && index < end)
    .map(({middle}) => (index < middle ? '0' : '1'))
    .join('');
}

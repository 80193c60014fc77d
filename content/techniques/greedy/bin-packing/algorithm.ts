/** The sizes in a bin, in insertion order. */
export type Bin = number[];

export type Rule = 'firstFit' | 'nextFit';

/** The state after inserting an item of `size` into `bins[binIndex]`. */
export interface State {
  size: number;
  binIndex: number;
  bins: Bin[];
}

export function sumSizes(sizes: readonly number[]): number {
  return sizes.reduce((sum, size) => sum + size, 0);
}

/** Packs `sizes` in the given order. */
export function* packItems(
  sizes: readonly number[],
  capacity: number,
  rule: Rule,
): Generator<State> {
  const bins: Bin[] = [];
  for (const size of sizes) {
    const firstOpenIndex = rule === 'nextFit' ? bins.length - 1 : 0;
    let binIndex = bins.findIndex(
      (bin, index) =>
        index >= firstOpenIndex && sumSizes(bin) + size <= capacity,
    );
    if (binIndex === -1) {
      binIndex = bins.length;
      bins.push([]);
    }
    bins[binIndex].push(size);
    yield {size, binIndex, bins: bins.map(bin => [...bin])};
  }
}

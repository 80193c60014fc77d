export interface Interval {
  start: number;
  end: number;
}

/** What a subtree covers on each level, relative to its root's center. */
export type Contour = readonly Interval[];

export function shiftInterval(
  {start, end}: Interval,
  offset: number,
): Interval {
  return {start: start + offset, end: end + offset};
}

export function uniteIntervals(intervals: readonly Interval[]): Interval {
  return {
    start: Math.min(...intervals.map(({start}) => start)),
    end: Math.max(...intervals.map(({end}) => end)),
  };
}

export function mergeContours(
  contours: readonly Contour[],
  offsets: readonly number[],
): Contour {
  const depth = Math.max(0, ...contours.map(contour => contour.length));
  return Array.from({length: depth}, (_, level) =>
    uniteIntervals(
      contours.flatMap((contour, index) =>
        contour[level] ? [shiftInterval(contour[level], offsets[index])] : [],
      ),
    ),
  );
}

function packFromStart(contours: readonly Contour[], gap: number): number[] {
  let packed: Contour = [];
  return contours.map(contour => {
    const offset = Math.max(
      0,
      ...contour
        .slice(0, packed.length)
        .map(({start}, level) => packed[level].end + gap - start),
    );
    packed = mergeContours([packed, contour], [0, offset]);
    return offset;
  });
}

/**
 * Returns the offsets of sibling subtrees, centered on 0. The mean of packing
 * from both ends spaces small subtrees evenly between large ones.
 */
export function packContours(
  contours: readonly Contour[],
  gap: number,
): number[] {
  const mirrored = contours
    .map(contour => contour.map(({start, end}) => ({start: -end, end: -start})))
    .reverse();
  const offsetsFromEnd = packFromStart(mirrored, gap).reverse();
  return packFromStart(contours, gap).map(
    (offset, index) => (offset - offsetsFromEnd[index]) / 2,
  );
}

import {drawGrid, type Drawing} from '@kit';

/** Highlights the last value in the bucket `activeDigit`, if it is given. */
export function drawBucketColumns(
  buckets: number[][],
  activeDigit?: number,
): Drawing {
  const rowCount = Math.max(1, ...buckets.map(bucket => bucket.length));
  const rows = Array.from({length: rowCount}, (_, row) =>
    buckets.map(bucket => bucket[row] ?? null),
  );
  return drawGrid(rows, {
    columnHeaders: true,
    columnTitle: 'kubełki',
    cellHeight: 24,
    tones(row, digit) {
      const {length} = buckets[digit];
      if (row >= length) {
        return 'muted';
      }
      return digit === activeDigit && row === length - 1
        ? 'primary'
        : 'warning';
    },
  });
}

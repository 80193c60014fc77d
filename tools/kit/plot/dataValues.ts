import type {Point} from '../core';
import {
  getBarTops,
  toPoint,
  type Coordinates,
  type Interval,
  type Mark,
} from '../plane/marks';

const SAMPLE_COUNT = 97;

function sampleInterval([min, max]: Interval): number[] {
  return Array.from(
    {length: SAMPLE_COUNT + 1},
    (_, index) => min + ((max - min) * index) / SAMPLE_COUNT,
  );
}

function sampleGraph(
  fn: (x: number) => number,
  range: Interval | undefined,
): Coordinates[] {
  if (!range) {
    throw new Error(
      'A function needs a `range`, on its mark or on the x axis.',
    );
  }
  return sampleInterval(range).map(x => [x, fn(x)]);
}

function listCoordinates(
  mark: Mark,
  xRange: Interval | undefined,
): readonly Coordinates[] {
  if ('fn' in mark) {
    return sampleGraph(mark.fn, mark.range ?? xRange);
  }
  if ('area' in mark) {
    return typeof mark.area === 'function'
      ? sampleGraph(mark.area, mark.range ?? xRange)
      : mark.area;
  }
  if ('curve' in mark) {
    return sampleInterval(mark.range ?? [0, 1]).map(t => mark.curve(t));
  }
  if ('bars' in mark) {
    return getBarTops(mark.bars).flatMap(top => [top, {x: top.x, y: 0}]);
  }
  if ('polyline' in mark) {
    return mark.polyline;
  }
  if ('polylines' in mark) {
    return mark.polylines.flat();
  }
  if ('steps' in mark) {
    return mark.steps;
  }
  if ('points' in mark) {
    return mark.points;
  }
  return 'point' in mark ? [mark.point] : [];
}

/** Lists the values that an automatic range of `axis` must contain. */
export function listDataValues(
  marks: readonly Mark[],
  axis: keyof Point,
  xRange: Interval | undefined,
): number[] {
  return marks.flatMap(mark => {
    if ('horizontal' in mark && axis === 'y') {
      return [mark.horizontal];
    }
    if ('vertical' in mark && axis === 'x') {
      return [mark.vertical];
    }
    return listCoordinates(mark, xRange).map(
      coordinates => toPoint(coordinates)[axis],
    );
  });
}

/** Returns an x range that ends just past the outer bars, if there are any bars. */
export function getBarRange(marks: readonly Mark[]): Interval | undefined {
  const edges = marks
    .filter(mark => 'bars' in mark)
    .flatMap(({bars, width = 1}) =>
      getBarTops(bars).flatMap(({x}) => [x - 0.6 * width, x + 0.6 * width]),
    );
  return edges.length === 0
    ? undefined
    : [Math.min(...edges), Math.max(...edges)];
}

import fc from 'fast-check';
import {
  createPlane,
  drawPlane,
  getDistance,
  type Coordinates,
  type Mark,
} from '@kit';
import {findDrawingFaults} from '@tools/kit/checks/findDrawingFaults';
import {listSubpaths, listTexts} from './drawingQueries';

const plane = createPlane({x: [0, 10], y: [0, 8]});

function getWorldStrokes(mark: Mark): number[][][] {
  return listSubpaths(
    drawPlane(plane, [{...mark, tone: 'primary'}]),
    'primary',
  ).map(points =>
    points
      .map(plane.toWorld)
      .map(({x, y}) => [x, y].map(value => Math.round(value * 100) / 100 + 0)),
  );
}

test('both axes have the same scale', () => {
  const [origin, right, top] = (
    [
      [0, 0],
      [1, 0],
      [0, 1],
    ] as const
  ).map(plane.toDrawing);
  expect(getDistance(origin, right)).toBeCloseTo(getDistance(origin, top));
});

test.each([false, true])('toWorld inverts toDrawing with yDown %s', yDown => {
  const {toWorld, toDrawing} = createPlane({x: [-3, 5], y: [2, 9], yDown});
  expect(toWorld(toDrawing([1, 4]))).toEqual({
    x: expect.closeTo(1),
    y: expect.closeTo(4),
  });
});

test('a line spans the window', () => {
  expect(
    getWorldStrokes({
      line: [
        [3, 2],
        [4, 3],
      ],
    }),
  ).toEqual([
    [
      [1, 0],
      [9, 8],
    ],
  ]);
});

test('a ray runs from its start to the edge of the window', () => {
  expect(
    getWorldStrokes({
      ray: [
        [3, 2],
        [4, 2],
      ],
    }),
  ).toEqual([
    [
      [3, 2],
      [10, 2],
    ],
  ]);
});

test('a clipped polygon has no stroke along the cut', () => {
  expect(
    getWorldStrokes({
      polygon: [
        [12, 2],
        [8, 4],
        [12, 6],
      ],
    }),
  ).toEqual([
    [
      [10, 3],
      [8, 4],
      [10, 5],
    ],
  ]);
});

test('many polygons become one shape', () => {
  const polygons = Array.from({length: 9}, (_, x): Coordinates[] => [
    [x, 1],
    [x + 1, 1],
    [x, 2],
  ]);
  expect(
    drawPlane({x: [0, 10], y: [0, 3], grid: false, axes: false}, [{polygons}])
      .shapes,
  ).toHaveLength(1);
});

test('a point outside the window has no label', () => {
  expect(
    listTexts(drawPlane(plane, [{point: [11, 1], label: 'A'}])),
  ).not.toContain('A');
});

test('a label at the edge does not change the bounds', () => {
  expect(
    drawPlane(plane, [{point: [10, 8], label: 'długa etykieta'}]).bounds,
  ).toEqual(drawPlane(plane, []).bounds);
});

test('any labeled quadrilateral, even a degenerate one, has no faults', () => {
  const point = fc.tuple(
    fc.integer({min: -6, max: 6}),
    fc.integer({min: -6, max: 6}),
  );
  fc.assert(
    fc.property(fc.tuple(point, point, point, point), points => {
      const [a, b, c, d] = points;
      const drawing = drawPlane({fit: points}, [
        {polygon: points, tone: 'primary'},
        {line: [a, c], label: 'k'},
        {vector: [b, d], label: 'v'},
        {angle: [a, b, c], label: 'α'},
        {points, labels: [...'ABCD']},
      ]);
      expect(findDrawingFaults(drawing)).toEqual([]);
    }),
    {seed: 1, numRuns: 150},
  );
});

test('an empty interval is rejected', () => {
  expect(() => createPlane({x: [2, 2], y: [0, 1]})).toThrow('min < max');
});

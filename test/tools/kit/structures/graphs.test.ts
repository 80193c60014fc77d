import {
  drawGraph,
  getDistance,
  getViewBox,
  layoutGraph,
  type Point,
} from '@kit';
import {createRandom} from '@tools/cases/random';
import {containsPoint, intersectsOutlines} from '@tools/kit/core/outlines';
import {getArrowTips, getLabel, getLabelBox, getTexts} from '../queries';
import {createConnectedGraph, getLineStrokes, getLines} from './fixtures';

const WEIGHTED_GRAPH = createConnectedGraph(createRandom(1), 7, 11);
const SQUARE = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];

function separatesEnds([from, to]: Point[], ends: Point[]): boolean {
  const [first, second] = ends.map(
    ({x, y}) => (to.x - from.x) * (y - from.y) - (x - from.x) * (to.y - from.y),
  );
  return first * second < 0;
}

describe('layoutGraph', () => {
  test('is deterministic', () => {
    expect(layoutGraph(WEIGHTED_GRAPH)).toEqual(layoutGraph(WEIGHTED_GRAPH));
  });

  test('ignores the units of positions', () => {
    const graph = {vertices: 4, edges: []};
    const positions = SQUARE.map(([x, y]) => [1024 * x - 7, 1024 * y + 3]);
    expect(layoutGraph(graph, {positions})).toEqual(
      layoutGraph(graph, {positions: SQUARE}),
    );
  });

  test('lays out a 3 × 3 grid without crossings', () => {
    const edges = 'ab bc de ef gh hi ad dg be eh cf fi'
      .split(' ')
      .map(pair => [...pair]);
    const {centers} = layoutGraph({edges});
    const segments = edges.map(edge => edge.map(vertex => centers[vertex]));
    const crossed = segments.filter(first =>
      segments.some(
        second => separatesEnds(first, second) && separatesEnds(second, first),
      ),
    );
    expect(crossed).toEqual([]);
  });

  test('points every edge of a layered DAG to the right', () => {
    const edges = [
      [3, 1],
      [1, 0],
      [3, 0],
      [2, 0],
      [0, 4],
    ];
    const {centers} = layoutGraph(
      {vertices: 5, edges, directed: true},
      {method: 'layered'},
    );
    expect(
      edges.filter(([from, to]) => centers[from].x >= centers[to].x),
    ).toEqual([]);
  });

  test('puts the sides of a bipartite graph in two columns', () => {
    const {centers} = layoutGraph(
      {
        edges: [
          ['a', 'x'],
          ['b', 'x'],
          ['b', 'y'],
        ],
      },
      {method: 'bipartite'},
    );
    expect(
      Object.keys(centers).filter(vertex => centers[vertex].x === centers.a.x),
    ).toEqual(['a', 'b']);
  });

  test('rejects positions that lack a vertex', () => {
    expect(() =>
      layoutGraph({vertices: 5, edges: []}, {positions: SQUARE}),
    ).toThrow('no entry for vertex 4');
  });
});

describe('drawGraph', () => {
  test('keeps its view box when tones and notes change', () => {
    const layout = layoutGraph(WEIGHTED_GRAPH);
    const styled = drawGraph(WEIGHTED_GRAPH, {
      layout,
      tones: () => 'primary',
      edges: () => 'success',
      notes: () => '1234 / 5678',
    });
    expect(getViewBox(styled)).toEqual(
      getViewBox(drawGraph(WEIGHTED_GRAPH, {layout})),
    );
  });

  test('keeps the centers of a layout for a subgraph', () => {
    const layout = layoutGraph(WEIGHTED_GRAPH);
    const center = drawGraph({edges: [[2, 5]]}, {layout}).getVertexCenter(5);
    expect(getDistance(center, layout.centers[5])).toBeCloseTo(0);
  });

  test.each([
    ['opposite', [1, 0]],
    ['parallel', [0, 1]],
  ])('bends %s edges apart', (_, secondEdge) => {
    const drawing = drawGraph({directed: true, edges: [[0, 1], secondEdge]});
    expect(
      getDistance(drawing.getEdgeMidpoint(0), drawing.getEdgeMidpoint(1)),
    ).toBeGreaterThan(15);
  });

  test('bends an edge around a vertex in its way', () => {
    const drawing = drawGraph(
      {vertices: 3, edges: [[0, 2]]},
      {
        positions: [
          [0, 0],
          [1, 1],
          [2, 2],
        ],
        radius: 15,
      },
    );
    expect(
      getDistance(drawing.getEdgeMidpoint(0), drawing.getVertexCenter(1)),
    ).toBeGreaterThan(18);
  });

  test('moves a weight off the edge that crosses its own', () => {
    const drawing = drawGraph(
      {
        vertices: 4,
        edges: [
          [0, 2, 77],
          [1, 3],
        ],
      },
      {positions: SQUARE},
    );
    expect(
      intersectsOutlines(getLabelBox(drawing, '77'), [getLines(drawing)[1]]),
    ).toBe(false);
  });

  test('puts a negative weight beside its edge', () => {
    const drawing = drawGraph({edges: [[0, 1, -4]]});
    expect(
      intersectsOutlines(getLabelBox(drawing, '−4'), getLines(drawing)),
    ).toBe(false);
  });

  test('puts a note on the side that has no edges', () => {
    const drawing = drawGraph(
      {edges: [[0, 1]]},
      {method: 'line', notes: {1: Infinity}},
    );
    expect(getLabel(drawing, '∞').x).toBeGreaterThan(
      drawing.getVertexCenter(1).x + 15,
    );
  });

  test('shows a weight and a note of zero', () => {
    expect(
      getTexts(drawGraph({edges: [['a', 'b', 0]]}, {notes: {a: 0}})),
    ).toEqual(['a', 'b', '0', '0']);
  });

  test.each([
    {directed: false, expected: 'success'},
    {directed: true, expected: 'line'},
  ])(
    'gives a reversed edge key the stroke $expected when directed is $directed',
    ({directed, expected}) => {
      expect(
        getLineStrokes(
          drawGraph({directed, edges: [[0, 1]]}, {edges: {'1-0': 'success'}}),
        ),
      ).toEqual([expected]);
    },
  );

  test('points the start arrow at the left of its state', () => {
    const drawing = drawGraph({vertices: 1, edges: []}, {start: 0, radius: 15});
    const {x, y} = drawing.getVertexCenter(0);
    expect(getDistance(getArrowTips(drawing)[0], {x: x - 15, y})).toBeLessThan(
      2,
    );
  });

  test('gives an accepting state a second ring', () => {
    const {shapes} = drawGraph({vertices: 1, edges: []}, {accepting: [0]});
    expect(shapes.filter(({type}) => type === 'circle')).toHaveLength(2);
  });

  test('keeps an outsider out of the area of a group', () => {
    const drawing = drawGraph(
      {vertices: 3, edges: []},
      {method: 'line', groups: [[0, 2]]},
    );
    const areas = drawing.shapes.flatMap(shape =>
      shape.type === 'polygon' ? [shape.points] : [],
    );
    expect(
      [0, 1, 2].filter(vertex =>
        containsPoint(areas, drawing.getVertexCenter(vertex)),
      ),
    ).toEqual([0, 2]);
  });

  test('rejects an edge to an unknown vertex', () => {
    expect(() => drawGraph({vertices: 2, edges: [[0, 2]]})).toThrow(
      'Vertex 2 is not in vertices',
    );
  });
});

import fc from 'fast-check';
import {
  drawFlowchart,
  getBoundingBox,
  getShapeBounds,
  hasOverlap,
  inflateBox,
  type Box,
  type Drawing,
  type FlowchartStatement,
} from '@kit';
import {findPlacementFaults} from '@tools/kit/checks/findPlacementFaults';
import {listSubpaths, listTexts} from './drawingQueries';
import {binarySearch, euclid} from './flowchartSamples';

const conditions = fc.constantFrom('a < b', 'j ≥ 0 oraz a[j] > x');
const blocks = fc.constantFrom<FlowchartStatement>(
  'i ← 0',
  'r ← a mod b\na ← b\nb ← r',
  {output: 'wynik'},
  {call: 'scal(a, l, r)'},
);

function generateStatements(
  depth: number,
  canBreak: boolean,
): fc.Arbitrary<FlowchartStatement[]> {
  if (depth === 0) {
    return fc.array(blocks, {maxLength: 1});
  }
  const branch = generateStatements(depth - 1, canBreak);
  const body = generateStatements(depth - 1, true);
  const jump: FlowchartStatement = canBreak ? {break: true} : {return: 'x'};
  const jumpingBranch = branch.map(statements => [...statements, jump]);
  const statement = fc.oneof(
    blocks,
    fc.record({
      if: conditions,
      then: branch,
      else: generateStatements(depth - 1, false),
    }),
    fc.record({if: conditions, then: jumpingBranch, else: branch}),
    fc.record({if: conditions, then: branch, else: jumpingBranch}),
    fc.record({while: conditions, do: body}),
    fc.record({repeat: body, until: conditions}),
  );
  return fc.array(statement, {maxLength: 2});
}

// Laid out once, because four tests check the same charts.
const randomCharts = fc
  .sample(generateStatements(3, false), {seed: 1, numRuns: 60})
  .map(statements => drawFlowchart(statements));

/** Lists the straight parts of the edges, as boxes without thickness. */
function listEdgeSegments(chart: Drawing): Box[] {
  return listSubpaths(chart, 'line')
    .flatMap(points =>
      points
        .slice(1)
        .map((point, index) => getBoundingBox([points[index], point])),
    )
    .filter(({width, height}) => Math.max(width, height) > 2);
}

function findOverlaps(boxes: readonly Box[], others: readonly Box[]): Box[] {
  return boxes.filter(box =>
    others.some(
      other => other !== box && hasOverlap(inflateBox(box, -0.01), other),
    ),
  );
}

function listBlockBounds({shapes}: Drawing): Box[] {
  return shapes
    .filter(shape => 'fill' in shape && shape.fill?.endsWith('-fill'))
    .map(getShapeBounds);
}

test('no two edges cross', () => {
  randomCharts.forEach(chart => {
    const segments = listEdgeSegments(chart);
    expect(findOverlaps(segments, segments)).toEqual([]);
  });
});

test('no edge passes through a block', () => {
  randomCharts.forEach(chart => {
    expect(
      findOverlaps(listBlockBounds(chart), listEdgeSegments(chart)),
    ).toEqual([]);
  });
});

test('no two blocks overlap', () => {
  randomCharts.forEach(chart => {
    const bounds = listBlockBounds(chart);
    expect(findOverlaps(bounds, bounds)).toEqual([]);
  });
});

test('labels stay inside their blocks and clear of edges', () => {
  randomCharts.forEach(chart => {
    expect(findPlacementFaults(chart.shapes)).toEqual([]);
  });
});

test('a chart has the kind flowchart', () => {
  expect(euclid.kind).toBe('flowchart');
});

test('binary search fits on one phone screen', () => {
  expect(binarySearch.bounds.height).toBeLessThan(560);
});

test('a label that is too wide wraps', () => {
  const chart = drawFlowchart([
    'dodaj do kolejki każdego sąsiada wierzchołka v, który nie był jeszcze odwiedzony',
  ]);
  expect(chart.bounds.width).toBeLessThanOrEqual(324);
});

test('a counting loop shows its start, test and step', () => {
  const chart = drawFlowchart([
    {for: 'i', from: 'n', downTo: 1, do: [{output: 'i'}]},
  ]);
  expect(listTexts(chart)).toEqual(
    expect.arrayContaining(['i ← n', 'i ≥ 1', 'i ← i − 1']),
  );
});

test('a final return gets no second STOP', () => {
  expect(listTexts(drawFlowchart([{return: 'x'}]))).toEqual([
    'START',
    'Zwróć x',
    'STOP',
  ]);
});

test('an unreachable statement is named in the error', () => {
  expect(() => drawFlowchart([{stop: true}, 'a ← 1'])).toThrow(
    'Unreachable flowchart statement: "a ← 1"',
  );
});

test('a break outside a loop is rejected', () => {
  expect(() => drawFlowchart([{if: 'a', then: [{break: true}]}])).toThrow(
    'outside a loop',
  );
});

test('a chart that needs a crossing is rejected', () => {
  const branch: FlowchartStatement[] = [{if: 'b', then: [{break: true}]}];
  expect(() =>
    drawFlowchart([{while: 'c', do: [{if: 'a', then: branch, else: branch}]}]),
  ).toThrow('crossing edges');
});

import {
  addLegend,
  drawArrow,
  drawCircle,
  drawFlowchart,
  drawGraph,
  drawPolyline,
  drawText,
  drawTree,
  offsetPoint,
  overlay,
  type Point,
} from '@kit';
import {
  SAMPLE_TREE,
  listChildren,
  parseTree,
  traverseDepthFirst,
  type TreeNode,
  type Visit,
} from './algorithm';

const OPERATORS: Record<string, (a: number, b: number) => number> = {
  '+': (a, b) => a + b,
  '−': (a, b) => a - b,
  '×': (a, b) => a * b,
};

const CONTOUR_RADIUS = 27;

/** The angle between an edge and the contour's arc, in degrees. */
const EDGE_CLEARANCE = 20;

const ARC_SEGMENT_COUNT = 16;

/** Angles are in degrees, counterclockwise from the top of a node. */
const MARKERS = {
  preorder: {angle: 90, tone: 'primary'},
  inorder: {angle: 180, tone: 'warning'},
  postorder: {angle: 270, tone: 'success'},
} as const;

function isLeaf(node: TreeNode): boolean {
  return listChildren(node).length === 0;
}

function evaluateExpression({label, left, right}: TreeNode): number {
  return left && right
    ? OPERATORS[label](evaluateExpression(left), evaluateExpression(right))
    : Number(label);
}

export const expression = drawTree(parseTree('×−+7231'), {
  tones: node => !isLeaf(node) && 'accent',
  notes: node => !isLeaf(node) && evaluateExpression(node),
});

const root = parseTree(SAMPLE_TREE);

export const anatomy = addLegend(
  drawTree(root, {
    tones: node => (node === root ? 'accent' : isLeaf(node) && 'info'),
    levelNotes: [0, 1, 2, 3].map(depth => `głębokość ${depth}`),
  }),
  [
    {tone: 'accent', symbol: 'circle', label: 'korzeń'},
    {tone: 'info', symbol: 'circle', label: 'liście'},
  ],
);

const visits = [...traverseDepthFirst(root)];
const inorderVisits = visits.filter(({phase}) => phase === 'inorder');
const graph = drawGraph(
  {
    edges: inorderVisits.flatMap(({node}) =>
      listChildren(node).map(child => ({from: node.label, to: child.label})),
    ),
  },
  {
    positions: {
      A: [3, 0],
      B: [1.2, 1],
      C: [4.8, 1],
      D: [0, 2.2],
      E: [2.6, 2.2],
      F: [6, 2.2],
      G: [1.5, 3.4],
    },
    maxWidth: 280,
    height: 240,
    margin: 0,
  },
);

function getContourPoint(node: TreeNode, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return offsetPoint(
    graph.getVertexCenter(node.label),
    -CONTOUR_RADIUS * Math.sin(radians),
    -CONTOUR_RADIUS * Math.cos(radians),
  );
}

function getEdgeAngle(node: TreeNode, neighbor: TreeNode): number {
  const from = graph.getVertexCenter(node.label);
  const to = graph.getVertexCenter(neighbor.label);
  const angle = (Math.atan2(from.x - to.x, from.y - to.y) * 180) / Math.PI;
  return angle < -90 ? angle + 360 : angle;
}

/** The arc around a node between the edges that enter and leave the visit. */
function listArcPoints({node, phase, path}: Visit): Point[] {
  const parent = path.at(-2);
  const parentAngle = parent ? getEdgeAngle(node, parent) : 0;
  const boundaries = [
    {angle: parentAngle, clearance: EDGE_CLEARANCE},
    node.left
      ? {angle: getEdgeAngle(node, node.left), clearance: EDGE_CLEARANCE}
      : {angle: 135, clearance: 0},
    node.right
      ? {angle: getEdgeAngle(node, node.right), clearance: EDGE_CLEARANCE}
      : {angle: 225, clearance: 0},
    {angle: parentAngle + 360, clearance: EDGE_CLEARANCE},
  ];
  const [start, end] = boundaries.slice(Object.keys(MARKERS).indexOf(phase));
  const startAngle = start.angle + start.clearance;
  const sweep = end.angle - end.clearance - startAngle;
  return Array.from({length: ARC_SEGMENT_COUNT + 1}, (_, index) =>
    getContourPoint(node, startAngle + (sweep * index) / ARC_SEGMENT_COUNT),
  );
}

const contourPoints = visits.flatMap(listArcPoints);
const firstPoint = contourPoints[0];
const lastPoint = contourPoints.at(-1)!;
const contourStyle = {tone: 'accent', strokeWidth: 1.2} as const;

export const contour = addLegend(
  overlay(
    graph,
    drawPolyline(contourPoints, contourStyle),
    drawArrow(offsetPoint(firstPoint, 0, -20), firstPoint, contourStyle),
    drawArrow(lastPoint, offsetPoint(lastPoint, 0, -20), contourStyle),
    Object.entries(MARKERS).flatMap(([order, {angle, tone}]) =>
      visits
        .filter(({phase}) => phase === order)
        .map(({node}, index) => {
          const center = getContourPoint(node, angle);
          return overlay(
            drawCircle(center, 8.5, {tone}),
            drawText(index + 1, center, {tone, size: 11, font: 'semibold'}),
          );
        }),
    ),
  ),
  [
    {tone: 'primary', symbol: 'circle', label: 'z lewej: preorder'},
    {tone: 'warning', symbol: 'circle', label: 'od dołu: inorder'},
    {tone: 'success', symbol: 'circle', label: 'z prawej: postorder'},
  ],
);

export const flowchart = drawFlowchart([
  'dodaj korzeń do kolejki',
  {
    while: 'kolejka niepusta',
    do: [
      'pobierz v z kolejki',
      {output: 'v'},
      'dodaj do kolejki dzieci v,\nnajpierw lewe',
    ],
  },
]);

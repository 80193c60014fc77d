import {
  addLegend,
  drawArrayRows,
  drawTree,
  stackVertically,
  type Tone,
} from '@kit';

interface Segment {
  from: number;
  to: number;
}

// Every parent precedes its children, and the root's parent is -1.
const PARENTS = [-1, 0, 0, 1, 1, 2, 2, 3, 4, 5, 7];
const VALUES = [30, 45, 20, 90, 15, 60, 75, 25, 50, 35, 40];
const SEGMENT_TONES: Tone[] = ['primary', 'accent', 'info'];

const vertices = [...PARENTS.keys()];

function listChildren(parent: number): number[] {
  return vertices.filter(v => PARENTS[v] === parent);
}

function getSubtreeSize(v: number): number {
  return listChildren(v).reduce(
    (size, child) => size + getSubtreeSize(child),
    1,
  );
}

function getDepth(v: number): number {
  return v === 0 ? 0 : getDepth(PARENTS[v]) + 1;
}

function findHeavyChild(v: number): number | undefined {
  return listChildren(v).sort(
    (a, b) => getSubtreeSize(b) - getSubtreeSize(a),
  )[0];
}

function isHead(v: number): boolean {
  return v === 0 || findHeavyChild(PARENTS[v]) !== v;
}

function findHead(v: number): number {
  return isHead(v) ? v : findHead(PARENTS[v]);
}

const heads = vertices.filter(isHead);
const order = heads.flatMap(head => vertices.filter(v => findHead(v) === head));
const positions = vertices.map(v => order.indexOf(v));

function splitPath(u: number, v: number): Segment[] {
  const head = findHead(u);
  if (head === findHead(v)) {
    const ends = [positions[u], positions[v]];
    return [{from: Math.min(...ends), to: Math.max(...ends)}];
  }
  if (getDepth(head) < getDepth(findHead(v))) {
    return splitPath(v, u);
  }
  return [
    {from: positions[head], to: positions[u]},
    ...splitPath(PARENTS[head], v),
  ];
}

const segments = splitPath(8, 9);
const orderedValues = order.map(v => VALUES[v]);
const gapsBefore = heads.slice(1).map(head => positions[head]);

function getSegmentTone(position: number): Tone {
  const index = segments.findIndex(
    ({from, to}) => from <= position && position <= to,
  );
  return index === -1 ? 'muted' : SEGMENT_TONES[index];
}

export const chains = addLegend(
  drawTree<number>(0, {
    children: listChildren,
    levelGap: 22,
    tones: v => isHead(v) && 'primary',
    notes: v => `s = ${getSubtreeSize(v)}`,
    edges: v => (isHead(v) ? {dashed: true} : 'primary'),
  }),
  [
    {tone: 'primary', symbol: 'line', label: 'ciężka'},
    {tone: 'neutral', symbol: 'line', dashed: true, label: 'lekka'},
    {tone: 'primary', symbol: 'circle', label: 'głowa łańcucha'},
  ],
);

export const pathQuery = stackVertically([
  drawTree<number>(0, {
    children: listChildren,
    nodeSize: 28,
    levelGap: 16,
    tones: v => getSegmentTone(positions[v]),
    edges: v => ({tone: getSegmentTone(positions[v]), dashed: isHead(v)}),
  }),
  drawArrayRows(
    [
      {
        label: 'v',
        values: order,
        indexes: true,
        gapsBefore,
        tones: getSegmentTone,
      },
      {
        label: 'a[v]',
        values: orderedValues,
        gapsBefore,
        tones: getSegmentTone,
        ranges: segments.map((segment, index) => ({
          ...segment,
          label: `krok ${index + 1}`,
          tone: SEGMENT_TONES[index],
          side: 'bottom',
        })),
      },
    ],
    {rowGap: 4},
  ),
]);

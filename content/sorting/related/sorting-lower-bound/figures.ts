import {addLegend, drawArray, drawPlot, drawSteps, drawTree} from '@kit';
import {
  getLowerBound,
  getMergeSortWorstCase,
  listPermutations,
  traceInsertionSort,
  type Comparison,
  type Trace,
} from './algorithm';

/** A node of the decision tree: the comparison outcomes that lead to it. */
type Path = boolean[];

const NAMES = 'xyz';
const INPUT = [5, 9, 2];
const MAX_SIZE = 30;

const traces = listPermutations(INPUT.toSorted((a, b) => a - b)).map(
  traceInsertionSort,
);
const inputTrace = traceInsertionSort(INPUT);
const inputPath = inputTrace.comparisons.map(({isLess}) => isLess);

function followsPath({comparisons}: Trace, path: Path): boolean {
  return path.every((isLess, depth) => comparisons[depth].isLess === isLess);
}

function findTraces(path: Path): Trace[] {
  return traces.filter(trace => followsPath(trace, path));
}

function isLeaf(path: Path): boolean {
  return findTraces(path).length === 1;
}

function formatOrder({order}: Trace): string {
  return order.map(index => NAMES[index]).join(' ');
}

function formatQuestion({left, right}: Comparison): string {
  return `${NAMES[left]} < ${NAMES[right]}?`;
}

function formatAnswer(isLess: boolean): string {
  return isLess ? 'tak' : 'nie';
}

function formatNode(path: Path): string {
  const [trace] = findTraces(path);
  return isLeaf(path)
    ? formatOrder(trace)
    : formatQuestion(trace.comparisons[path.length]);
}

function createSeries(getCount: (size: number) => number) {
  return Array.from({length: MAX_SIZE + 1}, (_, size) => ({
    x: size,
    y: getCount(size),
  }));
}

export const decisionTree = drawTree<Path>([], {
  children: path =>
    isLeaf(path)
      ? []
      : [
          [...path, true],
          [...path, false],
        ],
  labels: formatNode,
  shapes: 'box',
  levelGap: 40,
  tones: path =>
    followsPath(inputTrace, path) && (isLeaf(path) ? 'success' : 'primary'),
  edges: path => ({
    label: formatAnswer(path[path.length - 1]),
    tone: followsPath(inputTrace, path) ? 'primary' : undefined,
  }),
});

export const candidates = addLegend(
  drawSteps(
    inputTrace.comparisons.map((comparison, depth) => ({
      label: `${formatQuestion(comparison)} ${formatAnswer(comparison.isLess)}`,
      drawing: drawArray(traces.map(formatOrder), {
        indexes: false,
        cellWidth: 48,
        tones: index =>
          followsPath(traces[index], inputPath.slice(0, depth + 1))
            ? 'primary'
            : 'muted',
      }),
    })),
    {columns: 1},
  ),
  [
    {tone: 'primary', label: 'wciąż możliwa'},
    {tone: 'muted', label: 'wykluczona'},
  ],
);

export const worstCases = drawPlot(
  {
    x: {range: [0, MAX_SIZE], title: 'n'},
    y: {range: [0, 150], title: 'liczba porównań'},
  },
  [
    {area: createSeries(getLowerBound), tone: 'danger'},
    {fn: size => (size * (size - 1)) / 2, tone: 'warning', label: 'wstawianie'},
    {
      polyline: createSeries(getMergeSortWorstCase),
      tone: 'primary',
    },
    {text: 'scalanie', at: [24, 110], tone: 'primary'},
    {text: 'poniżej ⌈log₂ n!⌉', at: [23, 25]},
  ],
);

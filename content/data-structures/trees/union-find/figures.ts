import {addLegend, drawArray, drawSteps, stackVertically} from '@kit';
import {
  SAMPLE_QUERY,
  SAMPLE_SIZE,
  SAMPLE_STEPS,
  createForest,
  runOperation,
  type Forest,
  type Operation,
} from './algorithm';
import {drawSets} from './drawing';

interface Snapshot extends Forest {
  /** The nodes whose parents changed in the step. */
  movedNodes: number[];
}

function traceSteps(steps: Operation[][]): Snapshot[] {
  const forest = createForest(SAMPLE_SIZE);
  return steps.map(operations => {
    const movedNodes = operations
      .flatMap(operation => [...runOperation(forest, operation)])
      .flatMap(event => ('node' in event ? [event.node] : []));
    return {...structuredClone(forest), movedNodes};
  });
}

function describeUnions(operations: Operation[]): string {
  const pairs = operations
    .filter(({type}) => type === 'unite')
    .map(({u, v}) => `${u}–${v}`);
  return `${pairs.length === 1 ? 'most' : 'mosty'} ${pairs.join(', ')}`;
}

const snapshots = traceSteps([...SAMPLE_STEPS, [SAMPLE_QUERY]]);
const compressed = snapshots[SAMPLE_STEPS.length];

export const unions = addLegend(
  drawSteps(
    SAMPLE_STEPS.map((operations, step) => ({
      label: describeUnions(operations),
      drawing: drawSets(snapshots[step], snapshots[step].movedNodes, 'warning'),
    })),
    {columns: 1},
  ),
  [{tone: 'warning', symbol: 'circle', label: 'podczepiony w tym kroku'}],
);

export const compression = addLegend(
  stackVertically([
    drawSets(compressed, compressed.movedNodes, 'warning'),
    drawArray(compressed.parents, {
      label: 'p',
      tones: index => compressed.movedNodes.includes(index) && 'warning',
    }),
  ]),
  [{tone: 'warning', symbol: 'circle', label: 'przepięty do korzenia'}],
);

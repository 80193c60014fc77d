import {addLegend, drawBeforeAfter} from '@kit';
import {
  SAMPLE_GRAPH,
  SAMPLE_RIGHT_COUNT,
  findMaximumMatching,
  type State,
} from './algorithm';
import {drawMatching, getRightLabel} from './drawing';

const FULL_SIZE = {maxWidth: 220, height: 190};
const HALF_SIZE = {maxWidth: 120, height: 190};
const MATCHING_LEGEND = {
  tone: 'success',
  symbol: 'line',
  label: 'skojarzenie',
} as const;

const states = [...findMaximumMatching(SAMPLE_GRAPH, SAMPLE_RIGHT_COUNT)];
const longPathIndex = states.findIndex(
  ({action, path}) => action === 'find' && path.length > 1,
);

function matchGreedily(): State['partners'] {
  const partners = new Array<number | null>(SAMPLE_RIGHT_COUNT).fill(null);
  SAMPLE_GRAPH.forEach((neighbors, left) => {
    const freeNeighbor = neighbors.find(right => partners[right] === null);
    if (freeNeighbor !== undefined) {
      partners[freeNeighbor] = left;
    }
  });
  return partners;
}

/** Takes a pair's right end if a failed search visited it, else its left end. */
function findVertexCover(): string[] {
  const visited = states
    .filter(({action, path}) => action === 'fail' && path.length === 0)
    .flatMap(state => state.visited);
  return states[states.length - 1].partners.flatMap((left, right) => {
    if (left === null) {
      return [];
    }
    return visited.includes(right) ? getRightLabel(right) : String(left);
  });
}

const cover = findVertexCover();

export const volunteers = addLegend(
  drawMatching(SAMPLE_GRAPH, {partners: matchGreedily(), path: []}, FULL_SIZE),
  [{...MATCHING_LEGEND, label: 'przydział zachłanny'}],
);

export const augmentation = addLegend(
  drawBeforeAfter(
    drawMatching(SAMPLE_GRAPH, states[longPathIndex], HALF_SIZE),
    drawMatching(SAMPLE_GRAPH, states[longPathIndex + 1], HALF_SIZE),
    {label: 'zamiana'},
  ),
  [
    MATCHING_LEGEND,
    {tone: 'primary', symbol: 'line', dashed: true, label: 'prośba o stoisko'},
  ],
);

export const vertexCover = addLegend(
  drawMatching(SAMPLE_GRAPH, states[states.length - 1], {
    ...FULL_SIZE,
    tones: vertex => cover.includes(vertex) && {tone: 'accent', solid: true},
  }),
  [
    MATCHING_LEGEND,
    {tone: 'accent', symbol: 'circle', solid: true, label: 'pokrycie'},
  ],
);

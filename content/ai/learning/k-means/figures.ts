import {addCaption, drawPlane, drawSteps, formatCellValue} from '@kit';
import {
  HOUSES,
  INITIAL_CENTERS,
  LOCAL_MINIMUM_CENTERS,
  computeCost,
  runKMeans,
  type State,
} from './algorithm';
import {createClusterMarks} from './marks';

const states = [...runKMeans(HOUSES, INITIAL_CENTERS)];
const localMinimumStates = [...runKMeans(HOUSES, LOCAL_MINIMUM_CENTERS)];

function getStepLabel(state: State): string {
  const name = state.action === 'assign' ? 'podział' : 'średnie';
  const cost = computeCost(state);
  const roundedCost = Number(cost.toFixed(2));
  const relation = roundedCost === cost ? '=' : '≈';
  return `${name}: J ${relation} ${formatCellValue(roundedCost)}`;
}

export const iterations = addCaption(
  drawSteps(
    states
      .filter(({action}) => action === 'assign' || action === 'move')
      .map(state => ({
        label: getStepLabel(state),
        drawing: drawPlane(
          {x: [0, 12], y: [0, 8], axes: false, maxWidth: 153, margin: 6},
          createClusterMarks(state, {isCompact: true}),
        ),
      })),
    {columns: 2},
  ),
  '● dom, ○ środek skupienia',
);

export const localMinimum = drawPlane(
  {x: [0, 12], y: [0, 8]},
  createClusterMarks(localMinimumStates[localMinimumStates.length - 1], {
    isCompact: false,
  }),
);

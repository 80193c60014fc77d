import {addLegend, drawPlane, drawSteps, formatCellValue} from '@kit';
import {
  WORKED_EXAMPLE,
  namePoints,
  runGrahamScan,
  type State,
} from './algorithm';
import {createStateMarks} from './marks';

const states = [...runGrahamScan(namePoints(WORKED_EXAMPLE))];
const {stack: hull, others: sortedPoints} = states[states.length - 1];
const pivot = hull[0];

function getStepLabel(state: State): string {
  if (state.action !== 'pop') {
    return 'gotowa otoczka';
  }
  const {previous, top, next, determinant} = state.test;
  return `det(${previous.name}, ${top.name}, ${next.name}) = ${formatCellValue(determinant)}`;
}

export const angleOrder = drawPlane({x: [0, 12], y: [0, 8]}, [
  {
    polylines: sortedPoints.map(point => [pivot, point]),
    tone: 'primary',
    strokeWidth: 1,
  },
  {
    points: sortedPoints,
    labels: sortedPoints.map(({name}, index) => `${index + 1}. ${name}`),
  },
  {
    point: pivot,
    label: `${pivot.name} = p_{0}`,
    tone: 'accent',
    labelSide: 'left',
  },
]);

export const scan = addLegend(
  drawSteps(
    states
      .filter(({action}) => action === 'pop' || action === 'finish')
      .map(state => ({
        label: getStepLabel(state),
        drawing: drawPlane(
          {x: [0, 12], y: [0, 8], axes: false, maxWidth: 153, margin: 8},
          createStateMarks(state),
        ),
      })),
    {columns: 2, numbered: false},
  ),
  [
    {tone: 'primary', label: 'na stosie', symbol: 'circle'},
    {tone: 'warning', label: 'nowy', symbol: 'circle'},
    {tone: 'danger', label: 'zdejmowany ✗', symbol: 'circle'},
  ],
);

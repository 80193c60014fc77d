import {
  addLegend,
  drawArrayRows,
  drawGrid,
  drawTable,
  type CellTone,
} from '@kit';
import {
  SAMPLE_REQUESTS,
  SAMPLE_STATE,
  applyRequest,
  getNeeds,
  runSafetyTest,
} from './algorithm';

const CARD_COUNT = 6;
const MAX_CLAIM = 5;
const ALLOCATIONS = Array.from({length: MAX_CLAIM + 1}, (_, count) => count);

/** Null when the two allocations exceed the server's cards. */
function countFreeCards(first: number, second: number): number | null {
  const freeCount = CARD_COUNT - first - second;
  return freeCount >= 0 ? freeCount : null;
}

function getSafetyTone(first: number, second: number): CellTone {
  const freeCount = countFreeCards(first, second);
  if (freeCount === null) {
    return {fill: 'none', stroke: 'none'};
  }
  const processes = [first, second].map(count => ({
    allocation: [count],
    maximum: [MAX_CLAIM],
  }));
  const steps = [...runSafetyTest({available: [freeCount], processes})];
  return steps.length === processes.length
    ? 'success'
    : {tone: 'danger', solid: true};
}

export const safeRegion = addLegend(
  drawGrid(
    ALLOCATIONS.map(first =>
      ALLOCATIONS.map(second => countFreeCards(first, second)),
    ),
    {
      rowHeaders: true,
      columnHeaders: true,
      rowTitle: 'karty pierwszego zadania',
      columnTitle: 'karty drugiego zadania',
      tones: getSafetyTone,
    },
  ),
  [
    {tone: 'success', label: 'stan bezpieczny'},
    {tone: 'danger', solid: true, label: 'grozi zakleszczenie'},
  ],
);

const initialNeeds = getNeeds(SAMPLE_STATE);

export const safetyTrace = drawTable(
  [...runSafetyTest(SAMPLE_STATE)].map(({id, workBefore, workAfter}) => [
    `P_{${id}}`,
    ...[
      initialNeeds[id],
      workBefore,
      SAMPLE_STATE.processes[id].allocation,
      workAfter,
    ].map(vector => vector.join(', ')),
  ]),
  {
    headers: ['', 'potrzeby', 'W przed', 'zwraca', 'W po'],
    tones: {'0,2': 'primary', '3,4': 'success'},
  },
);

const trialState = SAMPLE_REQUESTS.reduce(applyRequest, SAMPLE_STATE);

export const rejectedRequest = addLegend(
  drawArrayRows([
    {label: 'wolne D', values: trialState.available, tone: 'primary'},
    ...getNeeds(trialState).map((need, id) => ({
      label: `potrzeby P_{${id}}`,
      values: need,
      tones: (index: number): CellTone =>
        need[index] > trialState.available[index] && 'danger',
    })),
  ]),
  [{tone: 'danger', label: 'potrzeba większa niż zapas'}],
);

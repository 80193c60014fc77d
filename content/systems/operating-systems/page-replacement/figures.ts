import {addLegend, addTitle, drawGrid, drawSteps, stackVertically} from '@kit';
import {
  ANOMALY_PAGES,
  POLICY_NAMES,
  SAMPLE_FRAME_COUNT,
  SAMPLE_PAGES,
  countPageFaults,
  getHistory,
  replacePages,
  type Policy,
} from './algorithm';
import {drawClock, drawHistory} from './drawing';

const COMPARED_POLICIES: Policy[] = ['fifo', 'lru', 'opt'];
const FRAME_COUNTS = [1, 2, 3, 4, 5];
const CLOCK_STEP_LABELS = [
  'brakuje strony 3',
  'strona 5 dostaje drugą szansę',
  'strona 3 zastępuje stronę 1',
];

export const comparison = addLegend(
  stackVertically(
    COMPARED_POLICIES.map(policy => {
      const history = getHistory(SAMPLE_PAGES, SAMPLE_FRAME_COUNT, policy);
      return addTitle(
        drawHistory(SAMPLE_PAGES, SAMPLE_FRAME_COUNT, history),
        POLICY_NAMES[policy],
      );
    }),
  ),
  [
    {tone: 'danger', solid: true, label: 'brak strony'},
    {tone: 'success', label: 'trafienie'},
  ],
);

const faultCounts = COMPARED_POLICIES.map(policy =>
  FRAME_COUNTS.map(frameCount =>
    countPageFaults(ANOMALY_PAGES, frameCount, policy),
  ),
);

export const anomaly = addLegend(
  drawGrid(faultCounts, {
    rowHeaders: COMPARED_POLICIES.map(policy => POLICY_NAMES[policy]),
    columnHeaders: FRAME_COUNTS,
    columnTitle: 'liczba ramek',
    tones: (row, column) =>
      column > 0 &&
      faultCounts[row][column] > faultCounts[row][column - 1] &&
      'danger',
  }),
  [{tone: 'danger', label: 'więcej braków niż w mniejszej pamięci'}],
);

export const secondChance = drawSteps(
  [...replacePages(SAMPLE_PAGES, SAMPLE_FRAME_COUNT, 'clock')]
    .filter(({time}) => time === SAMPLE_PAGES.length - 2)
    .map((state, step) => ({
      label: CLOCK_STEP_LABELS[step],
      drawing: drawClock(state),
    })),
  {columns: 1},
);

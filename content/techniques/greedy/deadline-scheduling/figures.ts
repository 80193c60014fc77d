import {
  addLegend,
  addTitle,
  drawArray,
  drawArrayRows,
  drawLabel,
  overlay,
  stackVertically,
  type ArrayRow,
  type Drawing,
} from '@kit';
import {scheduleJobs, type Job, type State} from './algorithm';

const JOBS: Job[] = [
  {name: 'A', deadline: 3, profit: 900},
  {name: 'B', deadline: 3, profit: 800},
  {name: 'C', deadline: 1, profit: 700},
  {name: 'D', deadline: 2, profit: 600},
  {name: 'E', deadline: 5, profit: 500},
  {name: 'F', deadline: 3, profit: 400},
  {name: 'G', deadline: 5, profit: 300},
];
const LAST_DAY = Math.max(...JOBS.map(({deadline}) => deadline));

const states = [...scheduleJobs(JOBS)];

function createTraceRow({job, day, slots}: State, rowIndex: number): ArrayRow {
  return {
    label: `${job.name}, termin ${job.deadline}`,
    values: slots.slice(1, LAST_DAY + 1).map(slot => slot?.name ?? ''),
    indexes: rowIndex === 0 && 1,
    tones(index) {
      const cellDay = index + 1;
      if (cellDay > job.deadline) {
        return 'muted';
      }
      return cellDay > day ? 'warning' : cellDay === day && 'success';
    },
  };
}

function drawPointers({job, slots, parents}: State): Drawing {
  const visibleSlots = slots.slice(0, LAST_DAY + 1);
  return addTitle(
    drawArray(
      visibleSlots.map(slot => slot?.name ?? ''),
      {
        cellWidth: 46,
        indexSide: 'bottom',
        tones: day => (day === 0 ? 'info' : slots[day] !== null && 'success'),
        arcs: parents.map(
          (parent, day) =>
            parent !== day && {from: day, to: parent, tone: 'primary'},
        ),
      },
    ),
    `po rozpatrzeniu zlecenia ${job.name}`,
  );
}

const traceRows = drawArrayRows(states.map(createTraceRow), {
  cellWidth: 34,
  cellHeight: 30,
  rowGap: 6,
});

export const trace = addLegend(
  overlay(
    traceRows,
    states.map(({job, day}, rowIndex) =>
      drawLabel(
        day > 0 ? `+${job.profit}` : 'odpada',
        traceRows.getCellBox(rowIndex, LAST_DAY - 1),
        'right',
        {tone: day > 0 ? 'success' : 'danger'},
      ),
    ),
  ),
  [
    {tone: 'success', label: 'nowy wpis'},
    {tone: 'warning', label: 'sprawdzony, zajęty'},
    {tone: 'muted', label: 'po terminie'},
  ],
);

export const pointers = addLegend(
  stackVertically(
    states.filter(({job}) => ['C', 'F'].includes(job.name)).map(drawPointers),
  ),
  [
    {tone: 'info', label: 'wartownik'},
    {tone: 'success', label: 'dzień zajęty'},
    {tone: 'neutral', label: 'wolny'},
  ],
);

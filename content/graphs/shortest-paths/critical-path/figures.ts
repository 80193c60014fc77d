import {addLegend, drawGraph, drawSteps, drawTimeline} from '@kit';
import {
  SAMPLE_DEPENDENCIES,
  SAMPLE_DURATIONS,
  computeSchedule,
} from './algorithm';

const TASK_NAMES = [
  'zasady',
  'testy',
  'ilustracje',
  'instrukcja',
  'reklama',
  'druk',
  'wysyłka',
];

const graph = {
  vertices: SAMPLE_DURATIONS.length,
  edges: SAMPLE_DEPENDENCIES,
  directed: true,
};
const positions = [
  {x: 0, y: 1},
  {x: 0.8, y: 0},
  {x: 1.5, y: 2},
  {x: 2, y: 0},
  {x: 3, y: 2},
  {x: 2.8, y: 1},
  {x: 4, y: 1},
];

const {totalTime, earliest, latest} = computeSchedule(
  SAMPLE_DURATIONS,
  SAMPLE_DEPENDENCIES,
);

function isCritical(task: number): boolean {
  return earliest[task] === latest[task];
}

function getEarliestFinish(task: number): number {
  return earliest[task] + SAMPLE_DURATIONS[task];
}

export const tasks = drawGraph(graph, {
  positions,
  height: 230,
  margin: 34,
  notes: task => `${TASK_NAMES[task]}\nt = ${SAMPLE_DURATIONS[task]}`,
});

export const passes = addLegend(
  drawSteps([
    {
      label: 'w przód: najwcześniejsze starty',
      drawing: drawGraph(graph, {
        positions,
        height: 170,
        margin: 20,
        notes: task => `ES = ${earliest[task]}`,
      }),
    },
    {
      label: `wstecz od T = ${totalTime}: najpóźniejsze starty`,
      drawing: drawGraph(graph, {
        positions,
        height: 170,
        margin: 20,
        notes: task => `LS = ${latest[task]}`,
        tones: task => isCritical(task) && 'success',
        edges: ({from, to}) =>
          getEarliestFinish(from) === latest[to] && 'success',
      }),
    },
  ]),
  [{tone: 'success', symbol: 'arrow', label: 'ścieżka krytyczna'}],
);

const taskBars = TASK_NAMES.map((row, task) => ({
  row,
  start: earliest[task],
  end: getEarliestFinish(task),
  label: String(SAMPLE_DURATIONS[task]),
  tone: isCritical(task) ? ('success' as const) : ('info' as const),
}));

const slackBars = TASK_NAMES.map((row, task) => ({
  row,
  start: getEarliestFinish(task),
  end: latest[task] + SAMPLE_DURATIONS[task],
  dashed: true,
})).filter(({start, end}) => start < end);

export const gantt = addLegend(
  drawTimeline([...taskBars, ...slackBars], {
    rows: TASK_NAMES,
    ticks: 'endpoints',
    axisLabel: 'tygodnie od początku projektu',
  }),
  [
    {tone: 'success', label: 'krytyczne'},
    {tone: 'info', label: 'pozostałe'},
    {tone: 'neutral', dashed: true, label: 'zapas'},
  ],
);

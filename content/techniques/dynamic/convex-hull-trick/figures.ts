import {addLegend, drawPlot, drawTable, type Point} from '@kit';
import {
  evaluateLine,
  findIntersectionX,
  findRouteCosts,
  type Line,
} from './algorithm';

const POSITIONS = [0, 1, 4, 7, 9, 13];
const FIXED_COST = 16;

const states = [...findRouteCosts(POSITIONS, FIXED_COST)];
const lines = states.map(({addedLine}) => addedLine);

function formatLineName({index}: Line): string {
  return `f_{${index}}`;
}

function createLineMark(line: Line) {
  return {
    fn: (x: number) => evaluateLine(line, x),
    label: formatLineName(line),
  };
}

function findIntersection(first: Line, second: Line): Point {
  const x = findIntersectionX(first, second);
  return {x, y: evaluateLine(first, x)};
}

const intersections = [
  findIntersection(lines[1], lines[2]),
  findIntersection(lines[0], lines[1]),
];

export const redundantLine = addLegend(
  drawPlot(
    {x: {range: [0, 12], title: 'x'}, y: {range: [-16, 28]}, grid: false},
    [
      {...createLineMark(lines[0]), tone: 'neutral'},
      {...createLineMark(lines[1]), tone: 'danger', dashed: true},
      {...createLineMark(lines[2]), tone: 'primary'},
      {
        points: intersections,
        labels: intersections.map(({x}) => `x = ${x}`),
        tone: 'warning',
      },
    ],
  ),
  [
    {tone: 'danger', symbol: 'line', dashed: true, label: 'zasłonięta'},
    {tone: 'primary', symbol: 'line', label: 'nowa'},
  ],
);

const envelopeLines = [0, 2, 3, 4].map(index => lines[index]);

function evaluateEnvelope(x: number): number {
  return Math.min(...envelopeLines.map(line => evaluateLine(line, x)));
}

export const envelope = addLegend(
  drawPlot(
    {
      x: {range: [0, 15], title: 'x', ticks: POSITIONS},
      y: {range: [-120, 70]},
      height: 250,
    },
    [
      ...envelopeLines.map(line => ({
        ...createLineMark(line),
        tone: 'neutral' as const,
        strokeWidth: 1,
      })),
      {fn: evaluateEnvelope, tone: 'success', strokeWidth: 3.5},
      {
        points: envelopeLines
          .slice(1)
          .map((line, i) => findIntersection(envelopeLines[i], line)),
        tone: 'success',
        hollow: true,
        radius: 3,
      },
      {
        points: POSITIONS.slice(1).map(x => ({x, y: evaluateEnvelope(x)})),
        tone: 'primary',
      },
    ],
  ),
  [
    {tone: 'success', symbol: 'line', label: 'dolna obwiednia'},
    {tone: 'primary', symbol: 'circle', solid: true, label: 'zapytanie'},
  ],
);

function restoreRoute(index: number): number[] {
  const {lowestLine} = states[index];
  return lowestLine ? [...restoreRoute(lowestLine.index), index] : [index];
}

const route = restoreRoute(POSITIONS.length - 1);

export const trace = drawTable(
  states.map(({cost, lowestLine, queue}, i) => [
    i,
    POSITIONS[i],
    lowestLine?.index ?? '–',
    cost,
    queue.map(formatLineName).join(', '),
  ]),
  {
    headers: ['i', 'x_{i}', 'nadawca', 'd[i]', 'kolejka'],
    align: ['center', 'right', 'center', 'right', 'left'],
    tones: i => route.includes(i) && 'success',
  },
);

import {
  addLegend,
  addTitle,
  drawArrayRows,
  drawFlowchart,
  drawGraph,
  stackVertically,
  type Drawing,
} from '@kit';

const START = 4;
const TAIL_SPACING = 1.1;

type Successor = (value: number) => number;

interface Positions {
  tortoise: number;
  hare: number;
}

function getNext(value: number): number {
  return (value * value + 2) % 41;
}

/** Returns `initial` and the positions after each move, until they are equal. */
function tracePhase(
  initial: Positions,
  moveTortoise: Successor,
  moveHare: Successor,
): Positions[] {
  const phase = [initial];
  let {tortoise, hare} = initial;
  do {
    tortoise = moveTortoise(tortoise);
    hare = moveHare(hare);
    phase.push({tortoise, hare});
  } while (tortoise !== hare);
  return phase;
}

function drawPhase(title: string, phase: Positions[]): Drawing {
  const tones = {[phase.length - 1]: 'success'} as const;
  const rows = drawArrayRows(
    [
      {
        label: 'żółw',
        values: phase.map(({tortoise}) => tortoise),
        indexes: true,
        tones,
      },
      {label: 'zając', values: phase.map(({hare}) => hare), tones},
    ],
    {rowGap: 4},
  );
  return addTitle(rows, title);
}

const meetingPhase = tracePhase({tortoise: START, hare: START}, getNext, hare =>
  getNext(getNext(hare)),
);
const meetingValue = meetingPhase[meetingPhase.length - 1].hare;

const tailPhase = tracePhase(
  {tortoise: START, hare: meetingValue},
  getNext,
  getNext,
);
const tailLength = tailPhase.length - 1;
const entryValue = tailPhase[tailLength].hare;

const cyclePhase = tracePhase(
  {tortoise: entryValue, hare: entryValue},
  tortoise => tortoise,
  getNext,
);
const cycleLength = cyclePhase.length - 1;

const sequence = [
  ...tailPhase.slice(0, -1).map(({tortoise}) => tortoise),
  ...cyclePhase.slice(0, -1).map(({hare}) => hare),
];

/** The cycle lies on the unit circle, and the tail enters it from the left. */
function getVertexPosition(index: number): [number, number] {
  if (index < tailLength) {
    return [-1 - (tailLength - index) * TAIL_SPACING, 0];
  }
  const angle = (2 * Math.PI * (index - tailLength)) / cycleLength;
  return [-Math.cos(angle), -Math.sin(angle)];
}

export const sequenceGraph = addLegend(
  drawGraph(
    {
      vertices: sequence.length,
      labels: sequence.map(String),
      directed: true,
      edges: sequence.map((value, from) => ({
        from,
        to: sequence.indexOf(getNext(value)),
      })),
    },
    {
      positions: sequence.map((_, index) => getVertexPosition(index)),
      tones: sequence.map((_, index) =>
        index < tailLength ? 'neutral' : 'info',
      ),
      notes: sequence.map((_, index) => `x_{${index}}`),
    },
  ),
  [
    {tone: 'neutral', label: `ogon, μ = ${tailLength}`, symbol: 'circle'},
    {tone: 'info', label: `cykl, λ = ${cycleLength}`, symbol: 'circle'},
  ],
);

export const flowchart = drawFlowchart([
  {input: 'x_{0}'},
  'żółw ← f(x_{0})\nzając ← f(f(x_{0}))',
  {while: 'żółw ≠ zając', do: ['żółw ← f(żółw)\nzając ← f(f(zając))']},
  'żółw ← x_{0}\nogon ← 0',
  {
    while: 'żółw ≠ zając',
    do: ['żółw ← f(żółw)\nzając ← f(zając)\nogon ← ogon + 1'],
  },
  'zając ← f(żółw)\ncykl ← 1',
  {while: 'żółw ≠ zając', do: ['zając ← f(zając)\ncykl ← cykl + 1']},
  {output: 'ogon, cykl'},
]);

export const phases = addLegend(
  stackVertically(
    [
      drawPhase('etap 1: zając dwa razy szybszy', meetingPhase),
      drawPhase('etap 2: równe tempo', tailPhase),
      drawPhase('etap 3: żółw stoi', cyclePhase),
    ],
    {gap: 18},
  ),
  [{tone: 'success', label: 'spotkanie kończące etap'}],
);

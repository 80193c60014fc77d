import {
  addCaption,
  drawArrayRows,
  drawFlowchart,
  drawPlot,
  drawTable,
  type Drawing,
  type Tone,
} from '@kit';

const NUMERATOR = 127;
const DENOMINATOR = 50;
const HIGHLIGHTED_TERM_INDEX = 3;
const INITIAL_FRACTIONS: Fraction[] = [
  {p: 0, q: 1},
  {p: 1, q: 0},
];

interface Fraction {
  p: number;
  q: number;
}

interface Division {
  m: number;
  n: number;
  term: number;
  remainder: number;
}

function* expandFraction(m: number, n: number): Generator<Division> {
  while (n !== 0) {
    const term = Math.floor(m / n);
    const remainder = m - term * n;
    yield {m, n, term, remainder};
    [m, n] = [n, remainder];
  }
}

const divisions = [...expandFraction(NUMERATOR, DENOMINATOR)];
const terms = divisions.map(({term}) => term);

function computeConvergents(): Fraction[] {
  const fractions = [...INITIAL_FRACTIONS];
  for (const term of terms) {
    const [u, v] = fractions.slice(-2);
    fractions.push({p: term * v.p + u.p, q: term * v.q + u.q});
  }
  return fractions.slice(INITIAL_FRACTIONS.length);
}

const convergents = computeConvergents();

function drawRecurrence(): Drawing {
  const fractions = [...INITIAL_FRACTIONS, ...convergents];
  const column = INITIAL_FRACTIONS.length + HIGHLIGHTED_TERM_INDEX;
  const tones: Record<number, Tone> = {
    0: 'muted',
    1: 'muted',
    [column - 2]: 'info',
    [column - 1]: 'primary',
    [column]: 'success',
  };
  const rows = drawArrayRows([
    {
      label: 'a',
      values: terms,
      offset: INITIAL_FRACTIONS.length,
      tones: {[HIGHLIGHTED_TERM_INDEX]: 'accent'},
    },
    {label: 'p', values: fractions.map(({p}) => p), tones},
    {label: 'q', values: fractions.map(({q}) => q), tones},
  ]);
  const term = terms[HIGHLIGHTED_TERM_INDEX];
  const [u, v, w] = fractions.slice(column - 2);
  return addCaption(
    rows,
    `p = ${term} · ${v.p} + ${u.p} = ${w.p}\nq = ${term} · ${v.q} + ${u.q} = ${w.q}`,
  );
}

function drawConvergence(): Drawing {
  const points = convergents.map(({p, q}, index) => ({x: index, y: p / q}));
  return drawPlot(
    {
      x: {range: [0, 5.6], ticks: points.map(({x}) => x), title: 'k'},
      y: {range: [1.8, 3.2], ticks: [2, 2.54, 3], title: 'wartość reduktu'},
    },
    [
      {horizontal: NUMERATOR / DENOMINATOR, dashed: true, tone: 'success'},
      {polyline: points, tone: 'primary'},
      {
        points,
        labels: convergents.map(({p, q}) => `${p}/${q}`),
        tone: 'primary',
      },
    ],
  );
}

export const flowchart = drawFlowchart([
  {input: 'm, n'},
  {
    while: 'n ≠ 0',
    do: ['a ← ⌊m / n⌋', {output: 'a'}, 'r ← m − a · n\nm ← n\nn ← r'],
  },
]);

export const expansion = drawTable(
  divisions.map(({m, n, term, remainder}) => [
    `${m}/${n}`,
    term,
    remainder === 0 ? '0' : `${remainder}/${n}`,
  ]),
  {
    headers: ['ułamek m/n', 'wyraz a', 'zostaje r/n'],
    align: 'center',
    tones: (_, column) => column === 1 && 'accent',
  },
);

export const recurrence = drawRecurrence();

export const convergence = drawConvergence();

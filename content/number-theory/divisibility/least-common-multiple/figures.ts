import {
  drawArrayRows,
  drawFlowchart,
  drawTable,
  drawTimeline,
  type Drawing,
  type Tone,
} from '@kit';

const PERIODS = [12, 18, 20, 45];

function computeGcd(a: number, b: number): number {
  return b === 0 ? a : computeGcd(b, a % b);
}

function computeLcm(a: number, b: number): number {
  return (a / computeGcd(a, b)) * b;
}

function drawDepartures(): Drawing {
  const [a, b] = PERIODS;
  const lcm = computeLcm(a, b);
  const createIntervals = (row: string, period: number, tone: Tone) =>
    Array.from({length: (2 * lcm) / period}, (_, index) => ({
      start: index * period,
      end: (index + 1) * period,
      label: String(period),
      row,
      tone,
    }));
  return drawTimeline(
    [...createIntervals('A', a, 'primary'), ...createIntervals('B', b, 'info')],
    {
      ticks: 'endpoints',
      axisLabel: 'minuty po szóstej',
      markers: [{time: lcm, label: 'wspólny odjazd', tone: 'success'}],
    },
  );
}

function drawTrace(): Drawing {
  const rows: number[][] = [];
  let lcm = 1;
  for (const period of PERIODS) {
    const nextLcm = computeLcm(lcm, period);
    rows.push([lcm, period, computeGcd(lcm, period), nextLcm]);
    lcm = nextLcm;
  }
  return drawTable(rows, {
    headers: ['w', 'a[i]', 'NWD(w, a[i])', 'NWW(w, a[i])'],
    tones: (row, column) =>
      column === 3 && (row === rows.length - 1 ? 'success' : 'primary'),
  });
}

export const departures = drawDepartures();

export const flowchart = drawFlowchart([
  {input: 'a, b'},
  'x ← a\ny ← b',
  {while: 'y ≠ 0', do: ['r ← x mod y\nx ← y\ny ← r']},
  'w ← (a div x) · b',
  {output: 'w'},
]);

export const factors = drawArrayRows(
  [
    {
      label: '12',
      values: [2, 2, 3],
      tones: {1: 'accent', 2: 'accent'},
      ranges: [{from: 1, to: 2, label: 'NWD = 6', tone: 'accent'}],
    },
    {
      label: '18',
      values: [2, 3, 3],
      offset: 1,
      tones: {0: 'accent', 1: 'accent'},
    },
    {
      values: [2, 2, 3, 3],
      tone: 'success',
      ranges: [
        {from: 0, to: 3, label: 'NWW = 36', tone: 'success', side: 'bottom'},
      ],
    },
  ],
  {cellWidth: 48},
);

export const trace = drawTrace();

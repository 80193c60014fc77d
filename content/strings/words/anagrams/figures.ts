import {
  addLegend,
  addTitle,
  drawArrayRows,
  drawFlowchart,
  drawGrid,
  stackHorizontally,
  type Drawing,
} from '@kit';

/** Each letter of `source` must occur in it exactly once. */
function drawRearrangement(source: string, target: string): Drawing {
  const getTone = (index: number): 'neutral' | 'primary' =>
    source[index] === target[index] ? 'neutral' : 'primary';
  return drawArrayRows(
    [
      {values: source, tones: getTone},
      {values: target, tones: getTone},
    ],
    {
      font: 'mono',
      rowGap: 64,
      arrows: [...source].map((letter, index) => ({
        from: [0, index],
        to: [1, target.indexOf(letter)],
        tone: getTone(index),
      })),
    },
  );
}

interface CounterState {
  counts: number[];
  /** The letter of the target being consumed; absent in the initial state. */
  letter?: string;
  isMissing?: boolean;
}

function* traceCounters(
  source: string,
  target: string,
  alphabet: string[],
): Generator<CounterState> {
  const counts = alphabet.map(() => 0);
  for (const letter of source) {
    counts[alphabet.indexOf(letter)]++;
  }
  yield {counts: [...counts]};
  for (const letter of target) {
    const index = alphabet.indexOf(letter);
    if (counts[index] === 0) {
      yield {counts: [...counts], letter, isMissing: true};
      return;
    }
    counts[index]--;
    yield {counts: [...counts], letter};
  }
}

function drawCounters(source: string, target: string): Drawing {
  const alphabet = [...new Set(source + target)].sort();
  const states = [...traceCounters(source, target, alphabet)];
  const grid = drawGrid(
    states.map(({counts}) => counts),
    {
      columnHeaders: alphabet,
      rowHeaders: states.map(({letter}) => letter ?? 'zapas'),
      cellWidth: 28,
      cellHeight: 28,
      tones(row, column) {
        const {letter, isMissing} = states[row];
        const tone = isMissing ? 'danger' : 'primary';
        return letter === alphabet[column] && tone;
      },
    },
  );
  return addTitle(grid, `${source} → ${target}`);
}

export const rearrangement = drawRearrangement('algorytm', 'logarytm');

export const flowchart = drawFlowchart([
  {input: 's, n, t, m'},
  {if: 'n ≠ m', then: [{return: 'fałsz'}]},
  {call: 'c ← liczniki liter s'},
  {
    for: 'i',
    from: 0,
    to: 'm − 1',
    do: [
      {if: 'c[t[i]] = 0', then: [{return: 'fałsz'}]},
      'c[t[i]] ← c[t[i]] − 1',
    ],
  },
  {return: 'prawda'},
]);

export const counters = addLegend(
  stackHorizontally(
    [drawCounters('kartka', 'kratka'), drawCounters('kartka', 'tartak')],
    {align: 'start'},
  ),
  [
    {tone: 'primary', label: 'zmniejszony licznik'},
    {tone: 'danger', label: 'brak litery'},
  ],
);

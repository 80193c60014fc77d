import {
  addTitle,
  drawArrayRows,
  drawGraph,
  drawGrid,
  stackVertically,
  type Drawing,
} from '@kit';
import {
  DIVISIBILITY_AUTOMATON,
  SAMPLE_WORD,
  listEdges,
  runAutomaton,
  type Automaton,
} from './algorithm';

const ALPHABET = '01';
const NFA_START = 'A';
const NFA_ACCEPTING = 'C';
const NFA_EDGES = [
  {from: 'A', to: 'A', label: '0, 1'},
  {from: 'A', to: 'B', label: '1'},
  {from: 'B', to: 'C', label: '0, 1'},
];

/** A subset is the sorted names of its states, joined. */
function getNextSubset(subset: string, symbol: string): string {
  const edges = NFA_EDGES.filter(
    ({from, label}) => subset.includes(from) && label.includes(symbol),
  );
  return [...new Set(edges.map(({to}) => to))].sort().join('');
}

function buildPowersetAutomaton(): Automaton & {subsets: string[]} {
  const subsets = [NFA_START];
  const transitions: number[][] = [];
  // `subsets` is also the queue of the breadth-first search.
  for (const subset of subsets) {
    const targets = [...ALPHABET].map(symbol => getNextSubset(subset, symbol));
    subsets.push(
      ...new Set(targets.filter(target => !subsets.includes(target))),
    );
    transitions.push(targets.map(target => subsets.indexOf(target)));
  }
  const accepting = [...subsets.keys()].filter(index =>
    subsets[index].includes(NFA_ACCEPTING),
  );
  return {alphabet: ALPHABET, transitions, accepting, subsets};
}

function drawPowersetAutomaton(): Drawing {
  const automaton = buildPowersetAutomaton();
  return drawGraph(
    {
      vertices: automaton.subsets.length,
      edges: listEdges(automaton),
      labels: automaton.subsets,
      directed: true,
    },
    {
      positions: [
        [0, 1],
        [1.4, 0],
        [1.4, 2],
        [2.8, 1],
      ],
      radius: 22,
      margin: 30,
      height: 220,
      start: 0,
      accepting: automaton.accepting,
    },
  );
}

const states = [...runAutomaton(DIVISIBILITY_AUTOMATON, SAMPLE_WORD)];

export const divisibility = stackVertically([
  drawGraph(
    {vertices: 3, edges: listEdges(DIVISIBILITY_AUTOMATON), directed: true},
    {
      method: 'line',
      radius: 18,
      start: 0,
      accepting: DIVISIBILITY_AUTOMATON.accepting,
    },
  ),
  drawGrid(DIVISIBILITY_AUTOMATON.transitions, {
    rowHeaders: true,
    columnHeaders: [...ALPHABET],
    rowTitle: 'stan',
    columnTitle: 'znak',
    cellHeight: 28,
  }),
]);

export const trace = drawArrayRows([
  {label: 'bit', values: SAMPLE_WORD, offset: 1},
  {
    label: 'liczba',
    values: states.map((_, length) =>
      parseInt(`0${SAMPLE_WORD.slice(0, length)}`, 2),
    ),
    tone: 'muted',
  },
  {
    label: 'stan',
    values: states,
    tone: 'primary',
    tones: {[SAMPLE_WORD.length]: 'success'},
    notes: {0: 'start'},
  },
]);

export const determinization = stackVertically([
  addTitle(
    drawGraph(
      {edges: NFA_EDGES, directed: true},
      {
        method: 'line',
        radius: 18,
        start: NFA_START,
        accepting: [NFA_ACCEPTING],
      },
    ),
    'automat niedeterministyczny',
  ),
  addTitle(drawPowersetAutomaton(), 'po konstrukcji potęgowej'),
]);

import {addLegend, drawGraph, drawTree, type Tone} from '@kit';

interface State {
  length: number;
  link: number;
  transitions: Map<string, number>;
  /** The index after the last letter of one occurrence. */
  end: number;
  isClone: boolean;
}

const TEXT = 'panna';
const NO_STATE = -1;

function createState(length: number, link: number): State {
  return {length, link, transitions: new Map(), end: length, isClone: false};
}

function splitState(states: State[], source: number, letter: string): number {
  const q = states[source].transitions.get(letter)!;
  const length = states[source].length + 1;
  if (states[q].length === length) {
    return q;
  }
  const clone = states.length;
  const transitions = new Map(states[q].transitions);
  states.push({...states[q], length, transitions, isClone: true});
  states[q].link = clone;
  let p = source;
  while (p !== NO_STATE && states[p].transitions.get(letter) === q) {
    states[p].transitions.set(letter, clone);
    p = states[p].link;
  }
  return clone;
}

function buildAutomaton(text: string): State[] {
  const states = [createState(0, NO_STATE)];
  let last = 0;
  for (const letter of text) {
    let p = last;
    last = states.length;
    states.push(createState(states[p].length + 1, 0));
    while (p !== NO_STATE && !states[p].transitions.has(letter)) {
      states[p].transitions.set(letter, last);
      p = states[p].link;
    }
    if (p !== NO_STATE) {
      states[last].link = splitState(states, p, letter);
    }
  }
  return states;
}

const automaton = buildAutomaton(TEXT);

function getTone(state: number): Tone {
  return automaton[state].isClone ? 'accent' : 'neutral';
}

function listSubstrings({length, link, end}: State): string[] {
  if (link === NO_STATE) {
    return ['słowo puste'];
  }
  const minLength = automaton[link].length + 1;
  return Array.from({length: length - minLength + 1}, (_, offset) =>
    TEXT.slice(end - minLength - offset, end),
  );
}

export const transitionGraph = addLegend(
  drawGraph(
    {
      vertices: automaton.length,
      directed: true,
      edges: automaton.flatMap(({transitions}, from) =>
        [...transitions].map(([label, to]) => ({from, to, label})),
      ),
    },
    {
      positions: [
        [0, 1],
        [1, 1],
        [2, 1],
        [3, 1],
        [4, 1],
        [2.8, 2],
        [5, 1],
        [1.5, 0],
      ],
      height: 200,
      radius: 12,
      start: 0,
      tones: automaton.map((_, state) => getTone(state)),
    },
  ),
  [
    {
      tone: 'accent',
      symbol: 'circle',
      label: 'klon, wydzielony z innego stanu',
    },
  ],
);

export const linkTree = drawTree<number>(0, {
  children: parent =>
    [...automaton.keys()].filter(state => automaton[state].link === parent),
  labels: state => [state, ...listSubstrings(automaton[state])].join('\n'),
  tones: getTone,
  shapes: 'box',
  arrows: 'to-parent',
  levelGap: 26,
});

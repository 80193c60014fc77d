import {drawArray, type Drawing, type Tone} from '@kit';
import {
  defineExample,
  defineIntegerListField,
  formatCount,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  findMajority,
  type CountState,
  type State,
  type VoteState,
} from './algorithm';

const LINES: Record<State['action'], number[]> = {
  replaceCandidate: [3, 4],
  incrementSurplus: [4],
  cancelPair: [5],
  countOccurrence: [8],
  acceptCandidate: [9],
  rejectCandidate: [10],
};
const OCCURRENCE_TONES: Record<CountState['action'], Tone> = {
  countOccurrence: 'accent',
  acceptCandidate: 'success',
  rejectCandidate: 'accent',
};

function isVoteState(state: State): state is VoteState {
  return 'pairs' in state;
}

function describeVote(state: VoteState): string {
  const value = formatDecimal(state.values[state.index]);
  const candidate = formatDecimal(state.candidate);
  const surplus = state.unpairedIndexes.length;
  switch (state.action) {
    case 'replaceCandidate':
      return `Żaden głos nie czeka na parę, więc ${value} zostaje kandydatem z przewagą 1.`;
    case 'incrementSurplus':
      return `Kolejny głos na kandydata ${candidate}. Przewaga rośnie do ${surplus}.`;
    case 'cancelPair':
      return `Skreślamy parę różnych głosów: ${candidate} i ${value}. Przewaga spada do ${surplus}.`;
  }
}

function describeCount(state: CountState): string {
  const {action, values, index, occurrenceCount} = state;
  const value = formatDecimal(values[index]);
  const candidate = formatDecimal(state.candidate);
  const votes = formatCount(occurrenceCount, 'głos', 'głosy', 'głosów');
  switch (action) {
    case 'countOccurrence':
      return values[index] === state.candidate
        ? `Drugi przebieg: a[${index}] = ${value}, więc kandydat ma już ${votes}.`
        : `Drugi przebieg: a[${index}] = ${value} nie jest głosem na kandydata ${candidate}.`;
    case 'acceptCandidate':
      return `Kandydat ${candidate} ma ${votes} z ${values.length}, czyli ponad połowę. Jest liderem.`;
    case 'rejectCandidate':
      return `Kandydat ${candidate} ma ${votes} z ${values.length}, czyli nie więcej niż połowę. Lidera nie ma.`;
  }
}

function drawVote({values, index, unpairedIndexes, pairs}: VoteState): Drawing {
  return drawArray(values, {
    indexSide: 'bottom',
    tones: cellIndex =>
      unpairedIndexes.includes(cellIndex)
        ? 'info'
        : cellIndex <= index && 'muted',
    pointers: [{index, label: 'i'}],
    arcs: pairs.map(pair => ({...pair, swap: true, tone: 'danger'})),
  });
}

function drawCount({action, values, index, candidate}: CountState): Drawing {
  return drawArray(values, {
    indexSide: 'bottom',
    tones: cellIndex =>
      cellIndex <= index &&
      values[cellIndex] === candidate &&
      OCCURRENCE_TONES[action],
    pointers: [action === 'countOccurrence' && {index, label: 'i'}],
  });
}

export default defineExample({
  title: 'Wyszukiwanie lidera',
  fields: {
    values: defineIntegerListField({
      label: 'Głosy',
      default: [4, 7, 2, 2, 7, 7, 7, 7, 4, 7, 7],
      min: -99,
      max: 99,
      maxLength: 12,
      // Uniformly random values would almost never have a majority element.
      random(random) {
        const frequentValue = random.integer(1, 9);
        return random.array(11, () =>
          random.boolean(0.5) ? frequentValue : random.integer(1, 9),
        );
      },
    }),
  },
  presets: {
    'Bez lidera': {values: [1, 1, 2, 2, 3]},
    'Dokładnie połowa': {values: [1, 2, 3, 3]},
    'Co drugi głos': {values: [5, 1, 5, 2, 5, 3, 5]},
  },
  pseudocode: [
    'p ← 0',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  jeżeli p = 0 to k ← a[i]',
    '  jeżeli a[i] = k to p ← p + 1',
    '  w przeciwnym razie p ← p − 1',
    'w ← 0',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  jeżeli a[i] = k to w ← w + 1',
    'jeżeli w > n div 2 to zwróć k',
    'zwróć brak',
  ],
  *run({values}): Steps<State> {
    const counters = {Kandydat: '', Przewaga: 0, Wystąpienia: 0};
    for (const state of findMajority(values)) {
      counters.Kandydat = formatDecimal(state.candidate);
      const line = LINES[state.action];
      if (isVoteState(state)) {
        counters.Przewaga = state.unpairedIndexes.length;
        yield {state, counters, line, message: describeVote(state)};
      } else {
        counters.Wystąpienia = state.occurrenceCount;
        yield {state, counters, line, message: describeCount(state)};
      }
    }
  },
  draw: state => (isVoteState(state) ? drawVote(state) : drawCount(state)),
  legend: {
    info: 'bez pary',
    muted: 'skreślone',
    accent: 'policzone',
    success: 'lider',
  },
  programs: {
    parseInput: text => ({values: readNumbers(text).slice(1)}),
    formatOutput: ({action, candidate}) =>
      action === 'acceptCandidate' ? String(candidate) : 'BRAK',
  },
});

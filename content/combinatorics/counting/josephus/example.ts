import {
  ORIGIN,
  drawArrow,
  drawCircle,
  drawText,
  inflateBox,
  overlay,
  reserveSpace,
  type Drawing,
  type Point,
} from '@kit';
import {
  defineChoiceField,
  defineExample,
  defineIntegerField,
  readNumbers,
  type Steps,
} from '@player';
import {findSurvivorIndex, simulateJosephus} from './algorithm';

const MIN_RING_RADIUS = 90;
const MAX_RING_RADIUS = 146;
const RING_RADIUS_PER_PERSON = 6;
const MAX_PERSON_RADIUS = 17;

const ROLES = {
  starting: {label: 'zaczyna', tone: 'primary'},
  eliminated: {label: 'odpada', tone: 'danger'},
  survivor: {label: 'wygrywa', tone: 'success'},
} as const;

const PSEUDOCODE = {
  simulation: [
    'a ← [1, 2, …, n]',
    'i ← 0',
    'dla m = n, n − 1, …, 2 wykonuj',
    '  i ← (i + k − 1) mod m',
    '  usuń a[i] z tablicy',
    'zwróć a[0]',
  ],
  recurrence: [
    'j ← 0',
    'dla m = 2, 3, …, n wykonuj',
    '  j ← (j + k) mod m',
    'zwróć j + 1',
  ],
};

interface State {
  personCount: number;
  eliminated: number[];
  person: number;
  role: keyof typeof ROLES;
}

function* runSimulation(n: number, k: number): Steps<State> {
  const eliminated: number[] = [];
  const ring = {personCount: n, eliminated};
  yield {
    state: {...ring, person: 1, role: 'starting'},
    line: [1, 2],
    message: `Odliczamy do ${k}. Zaczyna osoba 1, która ma indeks 0.`,
    counters: {'W kręgu': n},
  };
  for (const {circle, startIndex, index} of simulateJosephus(n, k)) {
    const person = circle[index];
    if (circle.length === 1) {
      yield {
        state: {...ring, person, role: 'survivor'},
        line: 6,
        message: `W kręgu została tylko osoba ${person}, więc to ona wygrywa.`,
      };
      return;
    }
    const startingPerson = circle[startIndex % circle.length];
    yield {
      state: {...ring, person, role: 'eliminated'},
      line: 4,
      message: `Liczymy od osoby ${startingPerson} i kończymy na osobie ${person}. Jej indeks to (${startIndex} + ${k} − 1) mod ${circle.length} = ${index}.`,
    };
    eliminated.push(person);
    const nextPerson = circle[(index + 1) % circle.length];
    yield {
      state: {...ring, person: nextPerson, role: 'starting'},
      line: 5,
      message: `Osoba ${person} opuszcza krąg. Następna po niej jest osoba ${nextPerson}.`,
      counters: {'W kręgu': circle.length - 1},
    };
  }
}

function* runRecurrence(n: number, k: number): Steps<State> {
  const state: State = {
    personCount: 1,
    eliminated: [],
    person: 1,
    role: 'survivor',
  };
  yield {
    state,
    line: 1,
    message: 'Gdy w kręgu stoi jedna osoba, zwycięzca ma indeks j = 0.',
    counters: {'W kręgu': 1},
  };
  for (let size = 2; size <= n; size++) {
    const previousIndex = state.person - 1;
    const index = findSurvivorIndex(size, k);
    state.personCount = size;
    state.person = index + 1;
    yield {
      state,
      line: 3,
      message: `Dla ${size} osób j = (${previousIndex} + ${k}) mod ${size} = ${index}, czyli wygrywa osoba ${state.person}.`,
      counters: {'W kręgu': size},
    };
  }
  yield {
    state,
    line: 4,
    message: `Krąg jest już pełny. Indeks ${state.person - 1} to osoba numer ${state.person}.`,
  };
}

function drawRing(state: State, maxPersonCount: number): Drawing {
  const ringRadius = Math.min(
    MAX_RING_RADIUS,
    Math.max(MIN_RING_RADIUS, maxPersonCount * RING_RADIUS_PER_PERSON),
  );
  const personRadius = Math.min(
    MAX_PERSON_RADIUS,
    (Math.PI * ringRadius) / maxPersonCount - 0.5,
  );
  const textSize = personRadius < 14 ? 11 : 14;
  const {label, tone} = ROLES[state.role];

  function getPoint(person: number, radius: number): Point {
    const angle = (2 * Math.PI * (person - 1)) / state.personCount;
    return {x: radius * Math.sin(angle), y: -radius * Math.cos(angle)};
  }

  function drawPerson(person: number): Drawing {
    const center = getPoint(person, ringRadius);
    const isEliminated = state.eliminated.includes(person);
    const activeTone = person === state.person ? tone : 'neutral';
    return overlay(
      drawCircle(center, personRadius, {
        tone: isEliminated ? 'muted' : activeTone,
        dashed: isEliminated,
      }),
      drawText(isEliminated ? '✗' : String(person), center, {
        size: textSize,
        color: isEliminated ? 'text-secondary' : 'text',
      }),
    );
  }

  return overlay(
    reserveSpace(
      inflateBox({...ORIGIN, width: 0, height: 0}, ringRadius + personRadius),
    ),
    Array.from({length: state.personCount}, (_, index) =>
      drawPerson(index + 1),
    ),
    drawArrow(
      getPoint(state.person, ringRadius / 2),
      getPoint(state.person, ringRadius - personRadius - 3),
      {tone},
    ),
    drawText(`${label}\n${state.person}`, ORIGIN, {tone, font: 'semibold'}),
  );
}

export default defineExample({
  title: 'Problem Józefa Flawiusza',
  fields: {
    n: defineIntegerField({
      label: 'Liczba osób n',
      default: 8,
      min: 1,
      max: 41,
      random: random => random.integer(5, 14),
    }),
    k: defineIntegerField({
      label: 'Długość wyliczanki k',
      default: 3,
      min: 1,
      max: 1000,
      random: random => random.integer(2, 7),
    }),
    method: defineChoiceField({
      label: 'Metoda',
      default: 'simulation',
      options: {simulation: 'Symulacja', recurrence: 'Wzór'},
    }),
  },
  presets: {
    'W jaskini': {n: 41, k: 3},
    'Co druga osoba': {n: 13, k: 2},
    'Długa wyliczanka': {n: 5, k: 12},
  },
  pseudocode: ({method}) => PSEUDOCODE[method],
  run: ({n, k, method}): Steps<State> =>
    method === 'simulation' ? runSimulation(n, k) : runRecurrence(n, k),
  draw: (state, {input}) => drawRing(state, input.n),
  programs: {
    parseInput(text) {
      const [n, k] = readNumbers(text);
      return {n, k};
    },
    formatOutput: ({eliminated, person}) =>
      `${person}\n${[...eliminated, person].join(' ')}`,
  },
});

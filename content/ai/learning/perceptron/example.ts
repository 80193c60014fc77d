import {
  addCaption,
  createPlane,
  drawLabel,
  drawPlane,
  overlay,
  type Mark,
  type Point,
} from '@kit';
import {
  InputError,
  defineChoiceField,
  defineExample,
  defineIntegerField,
  definePointsField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  WORKED_EXAMPLE,
  computeScore,
  createSamples,
  trainPerceptron,
  type Sample,
  type State,
  type Weights,
} from './algorithm';
import {createStateMarks, formatVector} from './marks';

const LINES: Record<State['action'], number[]> = {
  start: [1],
  correct: [5, 6],
  mistake: [5, 6],
  update: [7, 8],
  converged: [9],
  exhausted: [10],
};

const POINT_LIMITS = {
  x: [-5, 5],
  y: [-4, 4],
  maxCount: 6,
  distinct: true,
} as const;

// The kit names its axes x and y, but here y is the label.
const AXIS_MARKS: Mark[] = [
  {horizontal: 0, stroke: 'grid', strokeWidth: 3},
  {vertical: 0, stroke: 'grid', strokeWidth: 3},
];

const plane = createPlane({
  x: [-6, 6],
  y: [-5, 5],
  axes: false,
  margin: 4,
  maxHeight: 250,
});

function describeScore(sample: Sample, weights: Weights): string {
  const point = `${sample.name}${formatVector([sample.x, sample.y])}`;
  const label = sample.label > 0 ? '+1' : '−1';
  return `Punkt ${point} ma etykietę ${label} i sumę s = ${formatDecimal(computeScore(weights, sample))}.`;
}

function describeState(state: State): string {
  const weights = formatVector(state.weights);
  switch (state.action) {
    case 'start':
      return `Zaczynamy od wag ${weights}. Każda suma jest zerem, więc granicy jeszcze nie ma.`;
    case 'correct':
      return `${describeScore(state.current, state.weights)} Znak się zgadza, wagi zostają.`;
    case 'mistake':
      return `${describeScore(state.current, state.weights)} To błąd: suma powinna być ${state.current.label > 0 ? 'dodatnia' : 'ujemna'}.`;
    case 'update': {
      const {x, y, label} = state.current;
      const operation = label > 0 ? 'Dodajemy do wag' : 'Odejmujemy od wag';
      return `${operation} wektor ${formatVector([1, x, y])} i dostajemy w = ${weights}.`;
    }
    case 'converged':
      return `Epoka ${state.epoch} minęła bez błędu. Wagi ${weights} rozdzielają obie klasy.`;
    case 'exhausted':
      return `Limit epok (${state.epoch}) się wyczerpał. Klas nie da się rozdzielić prostą albo nauka wymaga więcej epok.`;
  }
}

function validateDisjoint(positives: Point[], negatives: Point[]): void {
  const shared = positives.find(({x, y}) =>
    negatives.some(other => other.x === x && other.y === y),
  );
  if (shared) {
    throw new InputError(
      `Punkt ${formatVector([shared.x, shared.y])} nie może należeć do obu klas naraz.`,
    );
  }
}

export default defineExample({
  title: 'Uczenie perceptronu',
  fields: {
    editedField: defineChoiceField({
      label: 'Dotyk na rysunku zmienia',
      default: 'positives',
      options: {positives: 'Klasę +1', negatives: 'Klasę −1'},
    }),
    positives: definePointsField({
      label: 'Punkty klasy +1',
      default: WORKED_EXAMPLE.positives,
      ...POINT_LIMITS,
    }),
    negatives: definePointsField({
      label: 'Punkty klasy −1',
      default: WORKED_EXAMPLE.negatives,
      ...POINT_LIMITS,
    }),
    epochLimit: defineIntegerField({
      label: 'Limit epok',
      default: 20,
      min: 1,
      max: 50,
      random: false,
    }),
  },
  // Splits the random points along a random direction, so that most random
  // inputs are separable.
  random(random, {positives, negatives}) {
    const angle = random.real(0, 2 * Math.PI);
    const direction: Weights = [0, Math.cos(angle), Math.sin(angle)];
    const points = [...positives, ...negatives].sort(
      (a, b) => computeScore(direction, a) - computeScore(direction, b),
    );
    return {
      positives: random.shuffle(points.slice(0, positives.length)),
      negatives: random.shuffle(points.slice(positives.length)),
    };
  },
  presets: {
    'Wąski margines': {
      positives: [
        {x: 1, y: 3},
        {x: 3, y: 0},
        {x: 5, y: -3},
      ],
      negatives: [
        {x: 0, y: 3},
        {x: 2, y: 0},
        {x: 3, y: -2},
      ],
      epochLimit: 50,
    },
    XOR: {
      positives: [
        {x: -2, y: 2},
        {x: 2, y: -2},
      ],
      negatives: [
        {x: -2, y: -2},
        {x: 2, y: 2},
      ],
      epochLimit: 3,
    },
  },
  pseudocode: [
    'w ← (0, 0, 0)',
    'dla e = 1, 2, …, limit wykonuj',
    '  błąd ← fałsz',
    '  dla każdej pary (x, y) wykonuj',
    '    s ← w₀ + w₁ · x₁ + w₂ · x₂',
    '    jeżeli y · s ≤ 0 to',
    '      w ← w + y · (1, x₁, x₂)',
    '      błąd ← prawda',
    '  jeżeli nie błąd to zwróć w',
    'zwróć brak',
  ],
  *run({positives, negatives, epochLimit}): Steps<State> {
    validateDisjoint(positives, negatives);
    const samples = createSamples(positives, negatives);
    let updateCount = 0;
    for (const state of trainPerceptron(samples, epochLimit)) {
      if (state.action === 'update') {
        updateCount++;
      }
      yield {
        state,
        line: LINES[state.action],
        counters: {
          Epoka: state.epoch,
          Poprawki: updateCount,
          Wagi: formatVector(state.weights),
        },
        message: describeState(state),
      };
    }
  },
  draw(state, stage) {
    const {editedField} = stage.input;
    const otherField = editedField === 'positives' ? 'negatives' : 'positives';
    return addCaption(
      overlay(
        drawPlane(plane, [...AXIS_MARKS, ...createStateMarks(state)]),
        drawLabel('x_{1}', plane.frame, 'right'),
        drawLabel('x_{2}', plane.frame, 'top'),
        // The last target takes the touches. The first only keeps the form
        // from showing a second plane for `otherField`.
        stage.editPoints(otherField, plane.toDrawing),
        stage.editPoints(editedField, plane.toDrawing),
      ),
      '● klasa +1, ○ klasa −1',
    );
  },
  hint: 'Dotykiem przesuwasz, dodajesz i usuwasz punkty klasy wybranej poniżej.',
  legend: {primary: 'suma dodatnia', success: 'dobry znak', danger: 'błąd'},
  programs: {
    parseInput(text) {
      const [count, dimension, epochLimit, ...numbers] = readNumbers(text);
      if (dimension !== 2) {
        return null;
      }
      const positives: Point[] = [];
      const negatives: Point[] = [];
      for (let i = 0; i < count; i++) {
        const [x, y, label] = numbers.slice(3 * i, 3 * i + 3);
        // The fields cannot express a positive sample after a negative one.
        if (label > 0 && negatives.length > 0) {
          return null;
        }
        (label > 0 ? positives : negatives).push({x, y});
      }
      return {positives, negatives, epochLimit};
    },
    formatOutput: ({action, weights}) =>
      `${action === 'converged' ? 'TAK' : 'NIE'}\n${weights.join(' ')}`,
  },
});

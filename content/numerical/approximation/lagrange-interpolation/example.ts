import {createPlane, drawPlane, overlay, type Point} from '@kit';
import {
  InputError,
  defineExample,
  definePointsField,
  defineRealField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  SAMPLE_ARGUMENT,
  SAMPLE_POINTS,
  evaluateBasis,
  interpolateLagrange,
} from './algorithm';

interface State {
  /** The index of the point whose term is highlighted. */
  currentIndex: number | null;
  termCount: number;
  sum: number;
}

const MAX_X = 8;
const plane = createPlane({x: [0, MAX_X], y: [-2, 6]});

function validateNodes(points: Point[]): void {
  const nodes = points.map(({x}) => x);
  const duplicate = nodes.find((x, index) => nodes.indexOf(x) !== index);
  if (duplicate !== undefined) {
    throw new InputError(
      `Dwa punkty mają x = ${duplicate}, a węzły muszą być różne.`,
      'points',
    );
  }
}

export default defineExample({
  title: "Interpolacja Lagrange'a",
  fields: {
    points: definePointsField({
      label: 'Punkty',
      default: SAMPLE_POINTS,
      x: plane.x,
      y: plane.y,
      maxCount: MAX_X + 1,
    }),
    t: defineRealField({
      label: 'Argument t',
      default: SAMPLE_ARGUMENT,
      min: 0,
      max: MAX_X,
    }),
  },
  presets: {
    'Punkty na prostej': {points: [0, 2, 6, 8].map(x => ({x, y: x / 2})), t: 5},
    'Falowanie przy końcach': {
      points: [1, 1, 1, 1, 2, 1, 1, 1, 1].map((y, x) => ({x, y})),
      t: 0.5,
    },
  },
  hint: 'Przeciągaj punkty. Dotknij wolnej pionowej linii, aby dodać punkt, albo punktu, aby go usunąć.',
  afterTap: 'finish',
  pseudocode: [
    's ← 0',
    'dla i = 0, 1, …, n − 1 wykonuj',
    '  w ← ℓ_{i}(t)',
    '  s ← s + y[i] · w',
    'zwróć s',
  ],
  *run({points, t}): Steps<State> {
    validateNodes(points);
    const state: State = {currentIndex: null, termCount: 0, sum: 0};
    const argument = formatDecimal(t);
    yield {
      state,
      line: 1,
      message: `Szukamy p(${argument}) dla wielomianu stopnia co najwyżej ${points.length - 1}. Każdy punkt wniesie jeden składnik.`,
      counters: {Składniki: 0, 'Suma s': 0},
    };
    for (const [index, {x, y}] of points.entries()) {
      const weight = evaluateBasis(points, index, t);
      state.currentIndex = index;
      yield {
        state,
        line: 3,
        message: `Wielomian ℓ_{${index}} ma wartość 1 w węźle ${x} i 0 w każdym innym. Dla t = ${argument} daje wagę ${formatDecimal(weight, 4)}.`,
      };
      state.termCount++;
      state.sum += y * weight;
      yield {
        state,
        line: 4,
        message: `Mnożymy wagę przez ${formatDecimal(y)} i dodajemy ${formatDecimal(y * weight, 4)}. Wykres sumy przechodzi przez punkt (${x}; ${formatDecimal(y)}).`,
        counters: {
          Składniki: state.termCount,
          'Suma s': formatDecimal(state.sum, 4),
        },
      };
    }
    state.currentIndex = null;
    const isExtrapolation =
      points.every(({x}) => x < t) || points.every(({x}) => x > t);
    const result = `Wielomian jest gotowy, a jego wartość dla t = ${argument} to ${formatDecimal(state.sum, 4)}.`;
    yield {
      state,
      line: 5,
      message: isExtrapolation
        ? `${result} To ekstrapolacja: t leży poza zakresem węzłów.`
        : result,
    };
  },
  draw({currentIndex, termCount, sum}, stage) {
    const {points, t} = stage.input;
    return overlay(
      drawPlane(plane, [
        {vertical: t, tone: 'success', dashed: true, strokeWidth: 1},
        currentIndex !== null && {
          fn: x => evaluateBasis(points, currentIndex, x),
          tone: 'warning',
          dashed: true,
        },
        termCount > 0 && {
          fn: x => interpolateLagrange(points, x, termCount),
          tone: 'primary',
          strokeWidth: 2,
        },
        {points},
        currentIndex !== null && {
          point: points[currentIndex],
          tone: 'warning',
          radius: 6,
        },
        {point: [t, sum], tone: 'success', hollow: true},
      ]),
      stage.editPoints('points', plane.toDrawing),
    );
  },
  legend: {
    warning: 'wielomian bazowy',
    primary: 'suma składników',
    success: 'wartość dla t',
  },
  programs: {
    parseInput(text) {
      const [n, queryCount, ...values] = readNumbers(text);
      if (queryCount !== 1) {
        return null;
      }
      const points = Array.from({length: n}, (_, i) => ({
        x: values[2 * i],
        y: values[2 * i + 1],
      }));
      return {points, t: values[2 * n]};
    },
    formatOutput: ({sum}) => sum.toFixed(6),
  },
});

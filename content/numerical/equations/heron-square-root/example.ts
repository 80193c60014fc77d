import {drawRect, drawText, overlay, reserveSpace, type Drawing} from '@kit';
import {
  defineExample,
  defineRealField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {listSides, type Sides} from './algorithm';

const MAX_RECTANGLE_WIDTH = 300;
const MAX_SQUARE_SIDE = 160;
const MIN_DRAWN_HEIGHT = 1;
const LABEL_GAP = 8;

interface State extends Sides {
  isFinal: boolean;
}

function formatSide(length: number): string {
  return formatDecimal(Number(length.toPrecision(8)), 10);
}

function describeComparison({x, y}: Sides, epsilon: number): string {
  const difference = formatDecimal(Number((x - y).toPrecision(4)), 12);
  const threshold = formatDecimal(Number((epsilon * x).toPrecision(4)), 12);
  return `Boki różnią się o ${difference}, a dopuszczamy εx ≈ ${threshold}.`;
}

/** The rectangle and the square share their bottom left corner, the origin. */
function drawSides({x, y, isFinal}: State, a: number): Drawing {
  const root = Math.sqrt(a);
  const scale = Math.min(MAX_RECTANGLE_WIDTH / x, MAX_SQUARE_SIDE / root);
  const side = root * scale;
  const height = Math.max(y * scale, MIN_DRAWN_HEIGHT);
  const tone = isFinal ? 'success' : 'primary';
  return overlay(
    reserveSpace({
      x: 0,
      y: -MAX_SQUARE_SIDE,
      width: MAX_RECTANGLE_WIDTH,
      height: MAX_SQUARE_SIDE,
    }),
    drawRect({x: 0, y: -height, width: x * scale, height}, {tone, radius: 0}),
    drawRect(
      {x: 0, y: -side, width: side, height: side},
      {tone: 'accent', fill: 'none', dashed: true, radius: 0},
    ),
    drawText(
      `szerokość x = ${formatSide(x)}\nwysokość y = ${formatSide(y)}`,
      {x: 0, y: LABEL_GAP},
      {anchor: 'top-left', align: 'start', size: 14},
    ),
  );
}

export default defineExample({
  title: 'Pierwiastek metodą Herona',
  fields: {
    a: defineRealField({
      label: 'Liczba pod pierwiastkiem a',
      default: 10,
      min: 0.001,
      max: 1000000,
      random: random => random.integer(2, 200),
    }),
    epsilon: defineRealField({
      label: 'Dokładność względna ε',
      default: 0.001,
      min: 0.000001,
      max: 0.1,
      random: false,
    }),
  },
  presets: {
    'Pierwiastek z 2': {a: 2, epsilon: 0.000001},
    'Liczba mniejsza od 1': {a: 0.25},
    'Długi rozbieg': {a: 1000000},
  },
  pseudocode: [
    'x ← max(a, 1)',
    'y ← a / x',
    'dopóki x − y > ε · x wykonuj',
    '  x ← (x + y) / 2',
    '  y ← a / x',
    'zwróć x',
  ],
  *run({a, epsilon}): Steps<State> {
    const [initialSides, ...iterations] = listSides(a, epsilon);
    let state = {...initialSides, isFinal: false};
    yield {
      state,
      line: [1, 2],
      message: `Zaczynamy od prostokąta ${formatSide(state.x)} na ${formatSide(state.y)}. Skala rysunku będzie się dopasowywać, ale pole pozostanie równe ${formatSide(a)}.`,
      counters: {Iteracje: 0},
    };
    for (const [index, sides] of iterations.entries()) {
      yield {
        state,
        line: 3,
        message: `${describeComparison(state, epsilon)} Różnica jest za duża, więc liczymy dalej.`,
      };
      const message = `Średnia z ${formatSide(state.x)} i ${formatSide(state.y)} to ${formatSide(sides.x)}. Dzieląc przez nią pole, dostajemy drugi bok: ${formatSide(sides.y)}.`;
      state = {...sides, isFinal: false};
      yield {state, line: [4, 5], message, counters: {Iteracje: index + 1}};
    }
    yield {
      state: {...state, isFinal: true},
      line: [3, 6],
      message: `${describeComparison(state, epsilon)} To wystarcza: √${formatSide(a)} ≈ ${formatSide(state.x)}.`,
    };
  },
  draw: (state, {input}) => drawSides(state, input.a),
  legend: {
    primary: 'bieżący prostokąt',
    accent: 'kwadrat o tym samym polu',
    success: 'wynik',
  },
  programs: {
    parseInput(text) {
      const [count, epsilon, a] = readNumbers(text);
      return count === 1 ? {a, epsilon} : null;
    },
    formatOutput: ({x}) => x.toFixed(10),
  },
});

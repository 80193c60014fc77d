import {ORIGIN, drawPlane, getDistance, type Drawing, type Point} from '@kit';
import {
  defineExample,
  defineIntegerField,
  formatCount,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {MAX_SEED, getPath, simulateWalk, type Move} from './algorithm';

interface State {
  /** The complete path, so that all steps share one viewport. */
  path: Point[];
  index: number;
}

function formatDistance(point: Point): string {
  return formatDecimal(getDistance(ORIGIN, point), 2);
}

function describeMove({angle, to}: Move): string {
  const degrees = Math.round((angle * 180) / Math.PI);
  const position = `(${formatDecimal(to.x, 2)}; ${formatDecimal(to.y, 2)})`;
  return `Wypada kąt ${degrees}°, więc cząstka przechodzi do punktu ${position}.`;
}

function drawState({path, index}: State): Drawing {
  const finalRadius = Math.max(1, Math.sqrt(path.length - 1));
  const position = path[index];
  return drawPlane(
    {
      fit: [...path, [-finalRadius, -finalRadius], [finalRadius, finalRadius]],
      axes: false,
      margin: 4,
      maxHeight: 280,
    },
    [
      index > 0 && {
        circle: ORIGIN,
        radius: Math.sqrt(index),
        tone: 'warning',
        dashed: true,
      },
      index > 1 && {
        polyline: path.slice(0, index),
        tone: 'neutral',
        strokeWidth: 1.2,
      },
      index > 0 && {segment: [path[index - 1], position], tone: 'primary'},
      {point: ORIGIN, tone: 'accent', hollow: true},
      {point: position, tone: 'primary'},
    ],
  );
}

export default defineExample({
  title: 'Ruchy Browna',
  fields: {
    stepCount: defineIntegerField({
      label: 'Liczba kroków',
      default: 36,
      min: 0,
      max: 400,
      random: false,
    }),
    seed: defineIntegerField({
      label: 'Ziarno',
      default: 2027,
      min: 1,
      max: MAX_SEED,
    }),
  },
  presets: {
    'Sześć kroków': {stepCount: 6},
    'Długa trasa': {stepCount: 400},
  },
  pseudocode: [
    'x ← 0',
    'y ← 0',
    'dla i = 1, 2, …, n wykonuj',
    '  kąt ← 2 · π · losuj()',
    '  x ← x + cos(kąt)',
    '  y ← y + sin(kąt)',
    '  wypisz x, y',
    'wypisz pierwiastek(x · x + y · y)',
  ],
  *run({stepCount, seed}): Steps<State> {
    const moves = simulateWalk(stepCount, seed);
    const state = {path: getPath(moves), index: 0};
    const steps = formatCount(stepCount, 'krok', 'kroki', 'kroków');
    yield {
      state,
      line: [1, 2],
      message: `Cząstka stoi w punkcie (0; 0) i ma przed sobą ${steps} długości 1.`,
      counters: {Kroki: 0, Odległość: '0'},
    };
    for (const move of moves) {
      state.index++;
      yield {
        state,
        line: [4, 5, 6, 7],
        message: describeMove(move),
        counters: {Kroki: state.index, Odległość: formatDistance(move.to)},
      };
    }
    const distance = formatDistance(state.path[stepCount]);
    const typicalDistance = formatDecimal(Math.sqrt(stepCount), 2);
    yield {
      state,
      line: 8,
      message: `Końcowa odległość od startu to ${distance}, a pierwiastek z liczby kroków to ${typicalDistance}.`,
    };
  },
  draw: drawState,
  legend: {
    accent: 'start',
    primary: 'cząstka',
    warning: 'okrąg o promieniu √i',
  },
  programs: {
    parseInput(text) {
      const [stepCount, seed] = readNumbers(text);
      return {stepCount, seed};
    },
    formatOutput: ({path, index}) =>
      [
        ...path.slice(1).map(({x, y}) => `${x.toFixed(4)} ${y.toFixed(4)}`),
        getDistance(ORIGIN, path[index]).toFixed(4),
      ].join('\n'),
  },
});

import {createPlane, drawPlane, overlay, type Point} from '@kit';
import {
  InputError,
  defineExample,
  definePointsField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {SAMPLE_POINTS, computeCrossProduct, getVector} from './algorithm';

const POINT_NAMES = 'CDEFGH';
const SIDES = {
  left: {tone: 'info', line: 5, text: 'po lewej stronie', output: 'LEWO'},
  right: {tone: 'accent', line: 6, text: 'po prawej stronie', output: 'PRAWO'},
  collinear: {
    tone: 'success',
    line: 7,
    text: 'na prostej',
    output: 'NA PROSTEJ',
  },
} as const;

type Side = keyof typeof SIDES;

interface State {
  /** The sides of the points classified so far, starting with C. */
  sides: Side[];
  current: Point | null;
}

const plane = createPlane({x: [0, 12], y: [0, 8]});

function getSide(crossProduct: number): Side {
  if (crossProduct === 0) {
    return 'collinear';
  }
  return crossProduct > 0 ? 'left' : 'right';
}

function countSides(sides: Side[]): Record<string, number> {
  return {
    'Po lewej': sides.filter(side => side === 'left').length,
    'Po prawej': sides.filter(side => side === 'right').length,
    'Na prostej': sides.filter(side => side === 'collinear').length,
  };
}

function formatVector({x, y}: Point): string {
  return `(${formatDecimal(x)}, ${formatDecimal(y)})`;
}

function formatProduct(...factors: number[]): string {
  return factors
    .map(factor => (factor < 0 ? `(${formatDecimal(factor)})` : factor))
    .join(' · ');
}

export default defineExample({
  title: 'Punkt względem prostej',
  fields: {
    points: definePointsField({
      label: 'Punkty A i B, a po nich badane punkty',
      default: SAMPLE_POINTS,
      x: [1, 11],
      y: [1, 7],
      minCount: 3,
      maxCount: POINT_NAMES.length + 2,
    }),
  },
  presets: {
    'Prosta pionowa': {
      points: [
        {x: 6, y: 2},
        {x: 6, y: 5},
        {x: 2, y: 4},
        {x: 10, y: 3},
        {x: 6, y: 7},
      ],
    },
  },
  pseudocode: [
    'u ← (B.x − A.x, B.y − A.y)',
    'dla każdego punktu P wykonuj',
    '  v ← (P.x − A.x, P.y − A.y)',
    '  d ← u.x · v.y − u.y · v.x',
    '  jeżeli d > 0 to wypisz „lewo”',
    '  jeżeli d < 0 to wypisz „prawo”',
    '  jeżeli d = 0 to wypisz „na prostej”',
  ],
  *run(input): Steps<State> {
    const [a, b, ...points] = input.points;
    const u = getVector(a, b);
    if (u.x === 0 && u.y === 0) {
      throw new InputError(
        'Punkty A i B się pokrywają, więc nie wyznaczają prostej.',
        'points',
      );
    }
    const state: State = {sides: [], current: null};
    yield {
      state,
      line: 1,
      message: `Stoimy w A i patrzymy na B, czyli wzdłuż wektora u = ${formatVector(u)}.`,
      counters: countSides(state.sides),
    };
    for (const [index, point] of points.entries()) {
      const name = POINT_NAMES[index];
      const v = getVector(a, point);
      const crossProduct = computeCrossProduct(a, b, point);
      state.current = point;
      yield {
        state,
        line: [3, 4],
        message: `Do punktu ${name} prowadzi wektor v = ${formatVector(v)}, więc d = ${formatProduct(u.x, v.y)} − ${formatProduct(u.y, v.x)} = ${formatDecimal(crossProduct)}.`,
      };
      const side = getSide(crossProduct);
      state.sides.push(side);
      state.current = null;
      yield {
        state,
        line: SIDES[side].line,
        message: `Wyznacznik wynosi ${formatDecimal(crossProduct)}, zatem punkt ${name} leży ${SIDES[side].text}.`,
        counters: countSides(state.sides),
      };
    }
  },
  draw({sides, current}, stage) {
    const [a, b, ...points] = stage.input.points;
    return overlay(
      drawPlane(plane, [
        {line: [a, b], dashed: true, tone: 'primary', strokeWidth: 1},
        {vector: [a, b], tone: 'primary'},
        current && {vector: [a, current], tone: 'warning'},
        {points: [a, b], labels: ['A', 'B'], tone: 'primary', radius: 3},
        ...points.map((point, index) => ({
          point,
          label:
            index < sides.length
              ? `${POINT_NAMES[index]}: ${formatDecimal(computeCrossProduct(a, b, point))}`
              : POINT_NAMES[index],
          radius: 5,
          tone: index < sides.length ? SIDES[sides[index]].tone : undefined,
        })),
      ]),
      stage.editPoints('points', plane.toDrawing),
    );
  },
  legend: {
    primary: 'wektor u',
    warning: 'wektor v',
    info: 'po lewej',
    accent: 'po prawej',
    success: 'na prostej',
  },
  hint: 'Przeciągaj punkty. Dotknięcie dodaje punkt albo go usuwa.',
  actions: {
    'Zamień A z B': ({points: [a, b, ...others]}) => ({
      points: [b, a, ...others],
    }),
  },
  afterTap: 'finish',
  programs: {
    parseInput(text) {
      const [ax, ay, bx, by, count, ...coordinates] = readNumbers(text);
      const points = Array.from({length: count}, (_, index) => ({
        x: coordinates[2 * index],
        y: coordinates[2 * index + 1],
      }));
      return {points: [{x: ax, y: ay}, {x: bx, y: by}, ...points]};
    },
    formatOutput: ({sides}) => sides.map(side => SIDES[side].output).join('\n'),
  },
});

import {createPlane, drawPlane, overlay, type Point} from '@kit';
import {
  defineExample,
  definePointsField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  SAMPLE_POINTS,
  classifyEndpoints,
  createPoints,
  findCrossing,
  haveOppositeSigns,
  type Endpoint,
} from './algorithm';

const FIRST_ENDPOINT_TEST_LINE = 7;

interface State {
  referenceLine?: [Point, Point];
  testedPoints?: Point[];
  intersection?: Point;
}

const plane = createPlane({x: [0, 12], y: [0, 8]});

function formatPoint({x, y}: Point): string {
  const separator = Number.isInteger(x) && Number.isInteger(y) ? ',' : ';';
  return `(${formatDecimal(x, 2)}${separator} ${formatDecimal(y, 2)})`;
}

function formatDeterminant({name, determinant}: Endpoint): string {
  return `d_{${name}} = ${formatDecimal(determinant)}`;
}

/** Returns undefined for a zero-length segment, which defines no line. */
function getLine(
  {point: from}: Endpoint,
  {point: to}: Endpoint,
): [Point, Point] | undefined {
  return from.x === to.x && from.y === to.y ? undefined : [from, to];
}

function describeSigns(first: Endpoint, second: Endpoint): string {
  const values = `${formatDeterminant(first)} i ${formatDeterminant(second)}`;
  if (first.determinant === 0 || second.determinant === 0) {
    return `Mamy ${values}. W tej parze jest zero, więc znaki nie są przeciwne.`;
  }
  const position = haveOppositeSigns(first, second)
    ? 'po przeciwnych stronach'
    : 'po tej samej stronie';
  return `Mamy ${values}, więc ${first.name} i ${second.name} leżą ${position} prostej ${first.otherSegmentName}.`;
}

function* testEndpoints(endpoints: Endpoint[]): Steps<State> {
  for (const [index, endpoint] of endpoints.entries()) {
    const {name, point, otherSegmentName, determinant} = endpoint;
    const line = FIRST_ENDPOINT_TEST_LINE + index;
    if (endpoint.isOnOtherSegment) {
      yield {
        state: {intersection: point},
        line,
        message: `Koniec ${name} = ${formatPoint(point)} należy do odcinka ${otherSegmentName}, więc jest punktem wspólnym.`,
      };
      return;
    }
    const reason =
      determinant === 0
        ? 'wychodzi poza zakres jego współrzędnych'
        : `${formatDeterminant(endpoint)} ≠ 0`;
    yield {
      state: {testedPoints: [point]},
      line,
      message: `Koniec ${name} nie należy do odcinka ${otherSegmentName}, bo ${reason}.`,
    };
  }
  yield {
    state: {},
    line: FIRST_ENDPOINT_TEST_LINE + endpoints.length,
    message:
      'Odcinki AB i CD ani się nie krzyżują, ani nie stykają. Są rozłączne.',
  };
}

export default defineExample({
  title: 'Przecinanie się odcinków',
  fields: {
    points: definePointsField({
      label: 'Końce A, B, C i D',
      default: SAMPLE_POINTS,
      x: [1, 11],
      y: [1, 7],
      minCount: 4,
      maxCount: 4,
    }),
  },
  presets: {
    'Styk końcem': {points: createPoints([1, 1, 9, 5, 3, 7, 5, 3])},
    'Wspólny fragment': {points: createPoints([1, 1, 7, 4, 5, 3, 11, 6])},
    'Przerwa na prostej': {points: createPoints([1, 1, 5, 3, 7, 4, 11, 6])},
    'Za krótki odcinek': {points: createPoints([1, 1, 5, 3, 5, 6, 10, 1])},
  },
  pseudocode: [
    'd_{A} ← det(C, D, A), d_{B} ← det(C, D, B)',
    'd_{C} ← det(A, B, C), d_{D} ← det(A, B, D)',
    'jeżeli przeciwneZnaki(d_{A}, d_{B})',
    '    oraz przeciwneZnaki(d_{C}, d_{D}) to',
    '  t ← d_{A} / (d_{A} − d_{B})',
    '  zwróć A + t · (B − A)',
    'jeżeli naOdcinku(C, D, A) to zwróć A',
    'jeżeli naOdcinku(C, D, B) to zwróć B',
    'jeżeli naOdcinku(A, B, C) to zwróć C',
    'jeżeli naOdcinku(A, B, D) to zwróć D',
    'zwróć brak',
  ],
  *run({points}): Steps<State> {
    const endpoints = classifyEndpoints(points);
    const [a, b, c, d] = endpoints;
    yield {
      state: {referenceLine: getLine(c, d), testedPoints: [a.point, b.point]},
      line: 1,
      message: describeSigns(a, b),
    };
    yield {
      state: {referenceLine: getLine(a, b), testedPoints: [c.point, d.point]},
      line: 2,
      message: describeSigns(c, d),
    };
    const crossing = findCrossing(endpoints);
    if (!crossing) {
      yield {
        state: {},
        line: [3, 4],
        message:
          'Co najmniej jedna para nie ma przeciwnych znaków. Odcinki się nie krzyżują, ale mogą się jeszcze stykać.',
      };
      yield* testEndpoints(endpoints);
      return;
    }
    const numerator = Math.abs(a.determinant);
    const denominator = Math.abs(a.determinant - b.determinant);
    yield {
      state: {},
      line: [3, 4, 5],
      message: `Obie pary mają przeciwne znaki. Ułamek t = ${numerator}/${denominator} mówi, w jakiej części drogi z A do B leży przecięcie.`,
    };
    yield {
      state: {intersection: crossing},
      line: 6,
      message: `Odcinki krzyżują się w punkcie ${formatPoint(crossing)}.`,
    };
  },
  draw({referenceLine, testedPoints, intersection}, stage) {
    const {points} = stage.input;
    const [a, b, c, d] = points;
    return overlay(
      drawPlane(plane, [
        referenceLine && {line: referenceLine, dashed: true, strokeWidth: 1},
        {segment: [a, b], tone: 'primary', strokeWidth: 5},
        {segment: [c, d], tone: 'warning', strokeWidth: 2.5},
        {points, labels: ['A', 'B', 'C', 'D'], radius: 5},
        testedPoints && {points: testedPoints, tone: 'accent', radius: 6},
        intersection && {point: intersection, tone: 'success', radius: 6},
      ]),
      stage.editPoints('points', plane.toDrawing),
    );
  },
  legend: {
    primary: 'odcinek AB',
    warning: 'odcinek CD',
    accent: 'badany koniec',
    success: 'punkt wspólny',
  },
  hint: 'Przeciągaj końce odcinków.',
  afterTap: 'finish',
  programs: {
    parseInput(text) {
      const [queryCount, ...coordinates] = readNumbers(text);
      return queryCount === 1 ? {points: createPoints(coordinates)} : null;
    },
    formatOutput: ({intersection}) =>
      intersection
        ? `TAK ${intersection.x.toFixed(4)} ${intersection.y.toFixed(4)}`
        : 'NIE',
  },
});

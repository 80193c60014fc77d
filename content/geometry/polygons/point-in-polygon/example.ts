import {
  createPlane,
  drawPlane,
  overlay,
  type Box,
  type Mark,
  type Point,
} from '@kit';
import {
  defineExample,
  defineIntegerField,
  definePointsField,
  formatDecimal,
  readNumbers,
  type Step,
  type Steps,
} from '@player';
import {
  SAMPLE_POINT,
  SAMPLE_POLYGON,
  VERTEX_NAMES,
  castRay,
  describeDirection,
  type EdgeTest,
} from './algorithm';

interface State {
  current: EdgeTest | null;
  crossings: EdgeTest[];
}

const MAX_X = 12;
const MAX_Y = 8;
const DRAG_HANDLE_SIZE = 44;

const plane = createPlane({x: [0, MAX_X], y: [0, MAX_Y]});
const fields = {
  x: defineIntegerField({
    label: 'Punkt P: x',
    default: SAMPLE_POINT.x,
    min: 0,
    max: MAX_X,
  }),
  y: defineIntegerField({
    label: 'Punkt P: y',
    default: SAMPLE_POINT.y,
    min: 0,
    max: MAX_Y,
  }),
  polygon: definePointsField({
    label: 'Kolejne wierzchołki',
    default: SAMPLE_POLYGON,
    x: plane.x,
    y: plane.y,
    minCount: 3,
    maxCount: VERTEX_NAMES.length,
    distinct: true,
    // Increasing angles around the center give a star-shaped polygon.
    random: random =>
      random.array(SAMPLE_POLYGON.length, index => {
        const angle = (2 * Math.PI * index) / SAMPLE_POLYGON.length;
        const radius = random.real(0.3, 1);
        return {
          x: Math.round((MAX_X / 2) * (1 + radius * Math.cos(angle))),
          y: Math.round((MAX_Y / 2) * (1 + radius * Math.sin(angle))),
        };
      }),
  }),
};

function snapToGrid(position: Point): Point {
  const {x, y} = plane.toWorld(position);
  return {
    x: Math.min(Math.max(Math.round(x), 0), MAX_X),
    y: Math.min(Math.max(Math.round(y), 0), MAX_Y),
  };
}

function getDragHandleBox(point: Point): Box {
  const center = plane.toDrawing(point);
  return {
    x: center.x - DRAG_HANDLE_SIZE / 2,
    y: center.y - DRAG_HANDLE_SIZE / 2,
    width: DRAG_HANDLE_SIZE,
    height: DRAG_HANDLE_SIZE,
  };
}

function describeTest(test: EdgeTest): Omit<Step<State>, 'state'> {
  const {name, relation, cross} = test;
  const summary = `Bok ${name} biegnie ${describeDirection(test)} i ma d = ${formatDecimal(cross)}`;
  switch (relation) {
    case 'boundary':
      return {
        line: [3, 4],
        message: `Punkt P leży na boku ${name}, czyli na brzegu wielokąta.`,
      };
    case 'above':
      return {
        line: 5,
        message: `Oba końce boku ${name} leżą wyżej niż P. Są górne, więc go pomijamy.`,
      };
    case 'below':
      return {
        line: 5,
        message: `Żaden koniec boku ${name} nie leży wyżej niż P. Oba są dolne, więc go pomijamy.`,
      };
    case 'left':
      return {
        line: 6,
        message: `${summary}, więc przechodzi na lewo od P. Nie zaliczamy go.`,
      };
    case 'crossing':
      return {
        line: [6, 7],
        message: `${summary}, więc przechodzi na prawo od P. Zaliczamy przecięcie.`,
      };
  }
}

export default defineExample({
  title: 'Punkt w wielokącie',
  fields,
  presets: {
    'W zatoce': {x: 7, y: 6, polygon: SAMPLE_POLYGON},
    'Wzdłuż boku': {x: 0, y: 7, polygon: SAMPLE_POLYGON},
    'Na brzegu': {x: 9, y: 6, polygon: SAMPLE_POLYGON},
  },
  hint: 'Przeciągaj punkt P i wierzchołki. Dotknięcie dodaje wierzchołek albo go usuwa.',
  afterTap: 'finish',
  pseudocode: [
    'k ← 0',
    'dla każdego boku UV wykonuj',
    '  jeżeli P leży na UV to',
    '    zwróć BRZEG',
    '  jeżeli (U.y > P.y) ≠ (V.y > P.y) to',
    '    jeżeli UV jest na prawo od P to',
    '      k ← k + 1',
    'jeżeli k mod 2 = 1 to zwróć TAK',
    'zwróć NIE',
  ],
  *run({x, y, polygon}): Steps<State> {
    const state: State = {current: null, crossings: []};
    yield {
      state,
      line: 1,
      message: `Z punktu P = (${x}, ${y}) prowadzimy półprostą w prawo.`,
      counters: {'Zbadane boki': 0, Przecięcia: 0},
    };
    const tests = [...castRay(polygon, {x, y})];
    for (const [index, test] of tests.entries()) {
      state.current = test;
      if (test.relation === 'crossing') {
        state.crossings.push(test);
      }
      yield {
        state,
        ...describeTest(test),
        counters: {'Zbadane boki': index + 1, Przecięcia: test.crossingCount},
      };
    }
    const {relation, crossingCount} = tests[tests.length - 1];
    if (relation === 'boundary') {
      return;
    }
    state.current = null;
    const isInside = crossingCount % 2 === 1;
    yield {
      state,
      line: isInside ? 8 : 9,
      message: isInside
        ? `Liczba przecięć k = ${crossingCount} jest nieparzysta, więc P leży wewnątrz wielokąta.`
        : `Liczba przecięć k = ${crossingCount} jest parzysta, więc P leży na zewnątrz wielokąta.`,
    };
  },
  draw({current, crossings}, stage) {
    const {x, y, polygon} = stage.input;
    return overlay(
      drawPlane(plane, [
        {polygon},
        current && {vector: current.edge, tone: 'primary', strokeWidth: 3},
        ...crossings.map(({edge}): Mark => ({
          vector: edge,
          tone: 'success',
          strokeWidth: 3,
        })),
        {
          ray: [
            [x, y],
            [x + 1, y],
          ],
          tone: 'accent',
          dashed: true,
        },
        {points: polygon, labels: VERTEX_NAMES},
        {point: [x, y], label: 'P', tone: 'accent', radius: 6},
      ]),
      stage.editPoints('polygon', plane.toDrawing),
      stage.createTouchArea(getDragHandleBox({x, y}), {onDrag: snapToGrid}),
    );
  },
  legend: {
    accent: 'półprosta',
    primary: 'badany bok',
    success: 'zaliczony bok',
  },
  programs: {
    parseInput(text) {
      const [n, q, ...coordinates] = readNumbers(text);
      if (q !== 1) {
        return null;
      }
      const polygon = Array.from({length: n}, (_, index) => ({
        x: coordinates[2 * index],
        y: coordinates[2 * index + 1],
      }));
      const [x, y] = coordinates.slice(2 * n);
      return {x, y, polygon};
    },
    formatOutput({current, crossings}) {
      if (current?.relation === 'boundary') {
        return 'BRZEG';
      }
      return crossings.length % 2 === 1 ? 'TAK' : 'NIE';
    },
  },
});

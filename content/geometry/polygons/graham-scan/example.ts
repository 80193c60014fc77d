import {
  createPlane,
  drawArray,
  drawPlane,
  overlay,
  stackVertically,
  type Drawing,
} from '@kit';
import {
  defineExample,
  definePointsField,
  formatCount,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  WORKED_EXAMPLE,
  namePoints,
  runGrahamScan,
  type NamedPoint,
  type State,
  type TurnTest,
} from './algorithm';
import {createStateMarks} from './marks';

const LINES: Record<State['action'], number[]> = {
  pivot: [1],
  sort: [2, 3],
  keep: [6, 7],
  pop: [6, 8],
  push: [9],
  finish: [10],
};

const plane = createPlane({x: [0, 12], y: [0, 8]});

function joinNames(points: NamedPoint[]): string {
  return points.map(({name}) => name).join(', ');
}

function formatTest({previous, top, next, determinant}: TurnTest): string {
  return `det(${joinNames([previous, top, next])}) = ${formatDecimal(determinant)}`;
}

function describeState(state: State): string {
  const {stack, others} = state;
  const pivot = stack[0];
  const top = stack[stack.length - 1];
  switch (state.action) {
    case 'pivot':
      return `Zaczynamy od ${pivot.name}(${pivot.x}, ${pivot.y}): żaden punkt nie leży niżej ani na tej samej wysokości bardziej na lewo.`;
    case 'sort':
      return others.length === 0
        ? `Poza ${pivot.name} nie ma punktów, więc nie ma czego sortować.`
        : `Kolejność według kąta wokół ${pivot.name}: ${joinNames(others)}.`;
    case 'keep':
      return `Skręcamy w lewo, bo ${formatTest(state.test)}. Punkt ${top.name} zostaje na stosie.`;
    case 'pop':
      return state.test.determinant === 0
        ? `Punkty są współliniowe, bo ${formatTest(state.test)}. Zdejmujemy ${top.name}.`
        : `Skręcamy w prawo, bo ${formatTest(state.test)}. Zdejmujemy ${top.name}.`;
    case 'push':
      return `Wkładamy ${top.name}(${top.x}, ${top.y}) na stos.`;
    case 'finish':
      return `Otoczka ma ${formatCount(stack.length, 'wierzchołek', 'wierzchołki', 'wierzchołków')}: ${joinNames(stack)}.`;
  }
}

function drawStackRow({action, stack}: State): Drawing {
  return drawArray(
    stack.map(({name}) => name),
    {
      label: 'stos',
      indexes: false,
      cellWidth: 23,
      cellHeight: 28,
      tone: action === 'finish' ? 'success' : 'primary',
      tones: index =>
        action === 'pop' && index === stack.length - 1 && 'danger',
    },
  );
}

export default defineExample({
  title: 'Algorytm Grahama',
  fields: {
    points: definePointsField({
      label: 'Punkty',
      default: WORKED_EXAMPLE,
      x: plane.x,
      y: plane.y,
      maxCount: 12,
      distinct: true,
    }),
  },
  presets: {
    'Głęboka wklęsłość': {
      points: [
        {x: 1, y: 1},
        {x: 11, y: 1},
        {x: 9, y: 3},
        {x: 7, y: 4},
        {x: 5, y: 4},
        {x: 8, y: 7},
      ],
    },
    'Punkty na bokach': {
      points: [
        {x: 3, y: 1},
        {x: 6, y: 1},
        {x: 9, y: 1},
        {x: 3, y: 4},
        {x: 9, y: 4},
        {x: 3, y: 7},
        {x: 9, y: 7},
      ],
    },
    'Jedna prosta': {
      points: [
        {x: 8, y: 5},
        {x: 2, y: 1},
        {x: 11, y: 7},
        {x: 5, y: 3},
      ],
    },
  },
  pseudocode: [
    'p₀ ← najniższy punkt',
    'posortuj resztę według kąta',
    's[0] ← p₀, h ← 1',
    'dla każdego kolejnego p wykonuj',
    '  dopóki h ≥ 2 wykonuj',
    '    d ← det(s[h − 2], s[h − 1], p)',
    '    jeżeli d > 0 to przerwij',
    '    h ← h − 1',
    '  s[h] ← p, h ← h + 1',
    'zwróć s[0..h − 1]',
  ],
  *run({points}): Steps<State> {
    let testCount = 0;
    for (const state of runGrahamScan(namePoints(points))) {
      if ('test' in state) {
        testCount++;
      }
      yield {
        state,
        line: LINES[state.action],
        counters: {'Sprawdzone skręty': testCount},
        message: describeState(state),
      };
    }
  },
  draw: (state, stage) =>
    stackVertically(
      [
        overlay(
          drawPlane(plane, createStateMarks(state)),
          stage.editPoints('points', plane.toDrawing),
        ),
        drawStackRow(state),
      ],
      {align: 'start'},
    ),
  legend: {
    primary: 'na stosie',
    warning: 'nowy',
    danger: 'zdejmowany',
    success: 'otoczka',
  },
  programs: {
    parseInput(text) {
      const [count, ...coordinates] = readNumbers(text);
      return {
        points: Array.from({length: count}, (_, i) => ({
          x: coordinates[2 * i],
          y: coordinates[2 * i + 1],
        })),
      };
    },
    formatOutput: ({stack}) =>
      [stack.length, ...stack.map(({x, y}) => `${x} ${y}`)].join('\n'),
  },
});

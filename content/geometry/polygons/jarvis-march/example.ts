import {
  createPlane,
  drawPlane,
  overlay,
  type Drawing,
  type Point,
  type Tone,
} from '@kit';
import {
  defineExample,
  definePointsField,
  formatDecimal,
  readNumbers,
  type Steps,
} from '@player';
import {
  WORKED_EXAMPLE,
  getPointName,
  runJarvisMarch,
  type State,
  type Verdict,
} from './algorithm';

type Comparison = Extract<State, {action: 'compare'}>;

const ACTION_LINES = {
  start: [1, 2, 4, 5],
  advance: [12, 4, 5],
  finish: [12, 13],
};

const VERDICT_LINES: Record<Verdict, number[]> = {
  first: [10, 11],
  right: [8, 9],
  left: [7],
  farther: [10, 11],
  nearer: [10],
};

const plane = createPlane({x: [0, 12], y: [0, 8]});

function getCurrentIndex({hull}: State): number {
  return hull[hull.length - 1];
}

function describeComparison(state: Comparison): string {
  const p = getPointName(getCurrentIndex(state));
  const q = getPointName(state.candidate);
  const r = getPointName(state.tested);
  if (r === p) {
    return `W punkcie ${p} właśnie stoimy. Wyznacznik i odległość są zerami, więc nic się nie zmienia.`;
  }
  const equation = `det(${p}, ${q}, ${r}) = ${formatDecimal(state.determinant)}`;
  switch (state.verdict) {
    case 'first':
      return `${r} to pierwszy punkt różny od ${p}, więc zostaje kandydatem.`;
    case 'right':
      return `${r} leży na prawo, bo ${equation}. Zastępuje kandydata ${q}.`;
    case 'left':
      return `${r} leży na lewo, bo ${equation}. Kandydatem pozostaje ${q}.`;
    case 'farther':
      return `Remis: ${equation}. Punkt ${r} leży dalej, więc zastępuje ${q}.`;
    case 'nearer':
      return `Remis: ${equation}. Punkt ${r} leży bliżej, więc kandydatem pozostaje ${q}.`;
  }
}

function describeState(state: State): string {
  const names = state.hull.map(getPointName);
  switch (state.action) {
    case 'start':
      return `Startujemy z ${names[0]}, pierwszego z lewej wśród najniższych punktów.`;
    case 'compare':
      return describeComparison(state);
    case 'advance': {
      const [previous, current] = names.slice(-2);
      return `Nic nie leży na prawo od ${previous}${current}, więc to bok otoczki. Przechodzimy do ${current}.`;
    }
    case 'finish':
      return `Wracamy do punktu startowego ${names[0]}. Otoczka jest zamknięta: ${names.join(', ')}.`;
  }
}

function getPointTone(state: State, index: number): Tone {
  if (state.action === 'compare' && index === state.tested) {
    return 'warning';
  }
  if (state.action === 'compare' && index === state.candidate) {
    return 'primary';
  }
  return state.hull.includes(index) ? 'success' : 'neutral';
}

function drawState(state: State, points: Point[]): Drawing {
  const vertices = state.hull.map(index => points[index]);
  const current = getCurrentIndex(state);
  const isComparing = state.action === 'compare';
  return drawPlane(plane, [
    state.action === 'finish'
      ? {polygon: vertices, tone: 'success'}
      : {polyline: vertices, tone: 'success'},
    isComparing &&
      state.candidate !== current && {
        vector: [points[current], points[state.candidate]],
        tone: 'primary',
      },
    isComparing &&
      state.tested !== current && {
        segment: [points[current], points[state.tested]],
        tone: 'warning',
        dashed: true,
      },
    ...points.map((point, index) => ({
      point,
      label: getPointName(index),
      tone: getPointTone(state, index),
    })),
  ]);
}

export default defineExample({
  title: 'Algorytm Jarvisa',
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
    'Mała otoczka': {
      points: [
        {x: 6, y: 4},
        {x: 1, y: 1},
        {x: 4, y: 3},
        {x: 11, y: 2},
        {x: 8, y: 3},
        {x: 5, y: 7},
      ],
    },
    'Wszystkie na otoczce': {
      points: [
        {x: 1, y: 4},
        {x: 4, y: 1},
        {x: 4, y: 7},
        {x: 8, y: 1},
        {x: 8, y: 7},
        {x: 11, y: 4},
      ],
    },
    'Same remisy': {
      points: [
        {x: 5, y: 4},
        {x: 2, y: 4},
        {x: 11, y: 4},
        {x: 8, y: 4},
      ],
    },
  },
  pseudocode: [
    'start ← lewy z najniższych punktów',
    'p ← start',
    'powtarzaj',
    '  dopisz p do otoczki',
    '  q ← p',
    '  dla każdego punktu r wykonuj',
    '    d ← det(p, q, r)',
    '    jeżeli d < 0 to',
    '      q ← r',
    '    jeżeli d = 0 oraz |pr| > |pq| to',
    '      q ← r',
    '  p ← q',
    'aż p = start',
  ],
  *run({points}): Steps<State> {
    let determinantCount = 0;
    for (const state of runJarvisMarch(points)) {
      if (state.action === 'compare') {
        determinantCount++;
      }
      yield {
        state,
        line:
          state.action === 'compare'
            ? VERDICT_LINES[state.verdict]
            : ACTION_LINES[state.action],
        counters: {
          Wierzchołki: state.hull.length,
          Wyznaczniki: determinantCount,
        },
        message: describeState(state),
      };
    }
  },
  draw: (state, stage) =>
    overlay(
      drawState(state, stage.input.points),
      stage.editPoints('points', plane.toDrawing),
    ),
  legend: {
    success: 'otoczka',
    primary: 'kandydat q',
    warning: 'sprawdzany punkt r',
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
    formatOutput: ({hull}, {points}) =>
      [
        hull.length,
        ...hull.map(index => `${points[index].x} ${points[index].y}`),
      ].join('\n'),
  },
});

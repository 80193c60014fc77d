import {
  addLegend,
  addTitle,
  drawArrow,
  drawCircle,
  drawGraph,
  drawGrid,
  drawRect,
  drawText,
  inflateBox,
  moveToward,
  overlay,
  stackHorizontally,
  stackVertically,
  type Drawing,
  type Point,
} from '@kit';
import {ThompsonNfa} from './algorithm';

const SAMPLE_TEXT = 'baab';
const RADIUS = 7;
const STATE_POSITIONS = [
  [1.8, 0],
  [3.2, 0],
  [1.8, 2],
  [3.2, 2],
  [1, 1],
  [4, 1],
  [0, 1],
  [5, 1],
  [5, 4],
  [3.6, 4],
  [2.2, 4],
  [0.8, 4],
];

const nfa = new ThompsonNfa();
const star = nfa.addStar(
  nfa.addAlternation(nfa.addSymbol('a'), nfa.addSymbol('b')),
);
const suffix = nfa.addConcatenation(nfa.addSymbol('a'), nfa.addSymbol('b'));
const root = nfa.addConcatenation(star, suffix);
const steps = [...nfa.readText(root.start, SAMPLE_TEXT)];

function drawState(center: Point): Drawing {
  return drawCircle(center, RADIUS, {tone: 'primary', solid: true});
}

function drawTransition(
  from: Point,
  to: Point,
  options: Parameters<typeof drawArrow>[2] = {dashed: true},
): Drawing {
  return drawArrow(
    moveToward(from, to, RADIUS),
    moveToward(to, from, RADIUS),
    options,
  );
}

/** An epsilon transition that runs above its states when `side` is -1, and below for 1. */
function drawArc(
  from: Point,
  to: Point,
  side: -1 | 1,
  height: number,
  label: string,
): Drawing {
  const y = from.y + side * RADIUS;
  return overlay(
    drawArrow(
      {x: from.x, y},
      {x: to.x, y},
      {dashed: true, bend: -side * Math.sign(to.x - from.x) * height},
    ),
    drawText(
      label,
      {x: (from.x + to.x) / 2, y: y + side * (height + 11)},
      {size: 12},
    ),
  );
}

function createFragment(name: string, center: Point, width: number) {
  const start = {x: center.x - width / 2, y: center.y};
  const end = {x: center.x + width / 2, y: center.y};
  const drawing = overlay(
    drawRect(inflateBox({...start, width, height: 0}, 12, 14), {
      tone: 'info',
      radius: 14,
    }),
    drawText(name, center, {font: 'semibold'}),
    [start, end].map(point =>
      drawCircle(point, RADIUS, {tone: 'info', fill: 'surface'}),
    ),
  );
  return {start, end, drawing};
}

function drawSymbolRule(): Drawing {
  const start = {x: 0, y: 0};
  const end = {x: 70, y: 0};
  return overlay(
    drawTransition(start, end, {label: 'a'}),
    [start, end].map(drawState),
  );
}

function drawConcatenationRule(): Drawing {
  const first = createFragment('A', {x: 0, y: 0}, 44);
  const second = createFragment('B', {x: 100, y: 0}, 44);
  return overlay(
    first.drawing,
    second.drawing,
    drawTransition(first.end, second.start),
  );
}

function drawAlternationRule(): Drawing {
  const start = {x: -110, y: 0};
  const end = {x: 110, y: 0};
  const branches = [
    createFragment('A', {x: 0, y: -20}, 70),
    createFragment('B', {x: 0, y: 20}, 70),
  ];
  return overlay(
    branches.map(branch =>
      overlay(
        branch.drawing,
        drawTransition(start, branch.start),
        drawTransition(branch.end, end),
      ),
    ),
    [start, end].map(drawState),
  );
}

function drawStarRule(): Drawing {
  const start = {x: -110, y: 0};
  const end = {x: 110, y: 0};
  const inner = createFragment('A', {x: 0, y: 0}, 70);
  return overlay(
    inner.drawing,
    drawTransition(start, inner.start),
    drawTransition(inner.end, end),
    drawArc(inner.end, inner.start, -1, 22, 'powrót'),
    drawArc(start, end, 1, 26, 'pominięcie'),
    [start, end].map(drawState),
  );
}

export const constructionRules = addLegend(
  stackVertically(
    [
      stackHorizontally(
        [
          addTitle(drawSymbolRule(), 'znak a'),
          addTitle(drawConcatenationRule(), 'konkatenacja AB'),
        ],
        {gap: 36, align: 'start'},
      ),
      addTitle(drawAlternationRule(), 'alternatywa A|B'),
      addTitle(drawStarRule(), 'powtórzenie A*'),
    ],
    {gap: 22},
  ),
  [
    {tone: 'primary', solid: true, symbol: 'circle', label: 'nowy stan'},
    {
      tone: 'neutral',
      dashed: true,
      symbol: 'arrow',
      label: 'przejście puste ε',
    },
  ],
);

export const automaton = addLegend(
  drawGraph(
    {
      vertices: nfa.stateCount,
      directed: true,
      edges: nfa.transitions.map(({from, to, symbol}) => ({
        from,
        to,
        label: symbol,
        dashed: symbol === undefined,
        bend: from === star.start && to === star.end ? -84 : 0,
      })),
    },
    {
      positions: STATE_POSITIONS,
      height: 250,
      radius: 13,
      start: root.start,
      accepting: [root.end],
      edges: ({label}) => label !== undefined && 'primary',
    },
  ),
  [
    {tone: 'primary', symbol: 'arrow', label: 'przejście po znaku'},
    {
      tone: 'neutral',
      dashed: true,
      symbol: 'arrow',
      label: 'przejście puste ε',
    },
  ],
);

export const trace = addLegend(
  drawGrid(
    steps.map(({active}) =>
      Array.from({length: nfa.stateCount}, (_, state) =>
        active.has(state) ? state : null,
      ),
    ),
    {
      rowHeaders: steps.map(
        (_, length) => SAMPLE_TEXT.slice(0, length) || 'start',
      ),
      cellHeight: 28,
      tones(row, state) {
        const {entered, active} = steps[row];
        return active.has(state)
          ? {tone: 'primary', solid: entered.includes(state)}
          : 'muted';
      },
    },
  ),
  [
    {tone: 'primary', solid: true, label: 'początkowy lub po znaku'},
    {tone: 'primary', label: 'z domknięcia'},
  ],
);

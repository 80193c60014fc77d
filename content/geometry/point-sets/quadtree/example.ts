import {
  drawCircle,
  drawPlane,
  getBoundingBox,
  inflateBox,
  overlay,
  reserveSpace,
  type Drawing,
  type Point,
} from '@kit';
import {
  defineExample,
  definePointsField,
  defineRowsField,
  defineSliderField,
  formatCount,
  readNumbers,
  type InputOf,
  type Stage,
  type Steps,
} from '@player';
import {
  BOARD_SIZE,
  SAMPLE_CAPACITY,
  SAMPLE_POINTS,
  SAMPLE_QUERY,
  containsPoint,
  createNode,
  insertPoint,
  listLeaves,
  searchTree,
  type InsertionEvent,
  type QuadNode,
  type Rectangle,
  type SearchEvent,
} from './algorithm';
import {
  createBoard,
  getOuterCorners,
  markLeafBorders,
  markQuery,
  markSquare,
} from './drawing';

interface State {
  root: QuadNode;
  query: Rectangle;
  currentNode?: QuadNode;
  insertedPoint?: Point;
  scannedLeaves: QuadNode[];
  foundIndexes: number[];
}

const BOARD = createBoard(296);
const MAX_COORDINATE = BOARD_SIZE - 1;
const HANDLE_RADIUS = 6;
const HANDLE_TOUCH_RADIUS = 22;
const LINES = {descend: 1, add: 2, split: [3, 4], prune: 5, scan: 6, enter: 7};

const fields = {
  points: definePointsField({
    label: 'Punkty',
    default: SAMPLE_POINTS,
    x: [0, MAX_COORDINATE],
    y: [0, MAX_COORDINATE],
    minCount: 0,
    maxCount: 30,
  }),
  capacity: defineSliderField({
    label: 'Pojemność liścia',
    default: SAMPLE_CAPACITY,
    min: 1,
    max: 4,
  }),
  // A points field would add a second board to the form.
  corners: defineRowsField({
    label: 'Przeciwległe rogi okna',
    default: [SAMPLE_QUERY.min, SAMPLE_QUERY.max],
    columns: {
      x: {label: 'x', min: 0, max: MAX_COORDINATE},
      y: {label: 'y', min: 0, max: MAX_COORDINATE},
    },
    minRows: 2,
    maxRows: 2,
  }),
};

type Input = InputOf<typeof fields>;

function createQuery([a, b]: Point[]): Rectangle {
  return {
    min: {x: Math.min(a.x, b.x), y: Math.min(a.y, b.y)},
    max: {x: Math.max(a.x, b.x), y: Math.max(a.y, b.y)},
  };
}

function formatPoint({x, y}: Point): string {
  return `(${x}, ${y})`;
}

function formatPointCount(count: number): string {
  return formatCount(count, 'punkt', 'punkty', 'punktów');
}

function describeSquare(node: QuadNode): string {
  return `o rogu ${formatPoint(node)} i boku ${node.size}`;
}

function describeLeaf({points, size}: QuadNode, capacity: number): string {
  const content = `Liść ma teraz ${formatPointCount(points.length)}`;
  if (points.length <= capacity) {
    return `${content} przy pojemności ${capacity}.`;
  }
  return size === 1
    ? `${content}, ale kwadratu o boku 1 już nie dzielimy.`
    : `${content}, czyli o jeden za dużo.`;
}

function describeInsertion(
  {action, node}: InsertionEvent,
  point: Point,
  capacity: number,
): string {
  switch (action) {
    case 'descend':
      return `Punkt ${formatPoint(point)} należy do ćwiartki ${describeSquare(node)}, więc do niej schodzimy.`;
    case 'add':
      return `Dopisujemy ${formatPoint(point)}. ${describeLeaf(node, capacity)}`;
    case 'split':
      return node.children.some(child => child.points.length > capacity)
        ? `Dzielimy kwadrat ${describeSquare(node)}, ale wszystkie jego punkty trafiają do jednej ćwiartki.`
        : `Dzielimy kwadrat ${describeSquare(node)} i rozdajemy jego punkty ćwiartkom.`;
  }
}

function describeSearch(
  {action, node}: SearchEvent,
  matchCount: number,
): string {
  switch (action) {
    case 'prune':
      return `Kwadrat ${describeSquare(node)} jest rozłączny z oknem, więc pomijamy go w całości.`;
    case 'enter':
      return `Okno zahacza o kwadrat ${describeSquare(node)}, więc zaglądamy do jego ćwiartek.`;
    case 'scan':
      return node.points.length === 0
        ? `Okno zahacza o liść ${describeSquare(node)}, ale nie ma w nim punktów.`
        : `Liść ${describeSquare(node)} ma ${formatPointCount(node.points.length)}, z czego w oknie: ${matchCount}.`;
  }
}

function* runInsertions(state: State, {points, capacity}: Input): Steps<State> {
  for (const point of points) {
    for (const event of insertPoint(state.root, point, capacity)) {
      yield {
        state: {...state, currentNode: event.node, insertedPoint: point},
        line: LINES[event.action],
        message: describeInsertion(event, point, capacity),
        counters: {Liście: listLeaves(state.root).length},
      };
    }
  }
}

function* runSearch(state: State, {points}: Input): Steps<State> {
  let checkedCount = 0;
  for (const event of searchTree(state.root, state.query)) {
    const {action, node} = event;
    let matches: Point[] = [];
    if (action === 'scan') {
      matches = node.points.filter(point => containsPoint(state.query, point));
      checkedCount += node.points.length;
      state.scannedLeaves.push(node);
      state.foundIndexes.push(...matches.map(point => points.indexOf(point)));
    }
    yield {
      state: {...state, currentNode: node},
      line: LINES[action],
      message: describeSearch(event, matches.length),
      counters: {
        Sprawdzone: checkedCount,
        Znalezione: state.foundIndexes.length,
      },
    };
  }
  yield {
    state,
    message: `Okno zawiera ${formatPointCount(state.foundIndexes.length)}. Sprawdziliśmy ${formatPointCount(checkedCount)} z ${points.length}.`,
  };
}

function snapCoordinate(value: number): number {
  return Math.min(Math.max(Math.round(value), 0), MAX_COORDINATE);
}

/** `start` and `end` are the drag's positions in drawing coordinates. */
function moveCorner(corner: Point, start: Point, end: Point): Point {
  const from = BOARD.toWorld(start);
  const to = BOARD.toWorld(end);
  return {
    x: snapCoordinate(corner.x + to.x - from.x),
    y: snapCoordinate(corner.y + to.y - from.y),
  };
}

/** Adds or removes the point at `position`, given in drawing coordinates. */
function togglePoint(points: Point[], position: Point): Point[] {
  const {x, y} = BOARD.toWorld(position);
  const cell = {x: snapCoordinate(x), y: snapCoordinate(y)};
  const removedIndex = points.findIndex(
    point => point.x === cell.x && point.y === cell.y,
  );
  return removedIndex === -1
    ? [...points, cell]
    : points.filter((_, index) => index !== removedIndex);
}

function drawHandles(query: Rectangle, stage: Stage<Input>): Drawing[] {
  const corners = [query.min, query.max];
  return getOuterCorners(query).map((outerCorner, index) => {
    const center = BOARD.toDrawing(outerCorner);
    const touchBox = inflateBox(getBoundingBox([center]), HANDLE_TOUCH_RADIUS);
    return overlay(
      drawCircle(center, HANDLE_RADIUS, {tone: 'accent', strokeWidth: 2}),
      stage.createTouchArea(touchBox, {
        // `touchBox` covers the nearby cells, so it receives their taps.
        onTap: position => ({
          points: togglePoint(stage.input.points, position),
        }),
        onDrag: (position, start) => ({
          corners: [
            moveCorner(corners[index], start, position),
            corners[1 - index],
          ],
        }),
      }),
    );
  });
}

function drawState(state: State, stage: Stage<Input>): Drawing {
  const {root, query, currentNode, insertedPoint} = state;
  const found = state.foundIndexes.map(index => stage.input.points[index]);
  return overlay(
    // Keeps the bounds constant when a handle reaches the edge of the board.
    reserveSpace(inflateBox(BOARD.frame, HANDLE_TOUCH_RADIUS)),
    drawPlane(BOARD, [
      ...state.scannedLeaves.map(leaf =>
        markSquare(leaf, {tone: 'warning', stroke: 'none'}),
      ),
      currentNode && markSquare(currentNode, {tone: 'primary', strokeWidth: 4}),
      ...markLeafBorders(root),
      markQuery(query),
      {points: listLeaves(root).flatMap(leaf => leaf.points)},
      {points: found, tone: 'success', radius: 5.5},
      insertedPoint && {point: insertedPoint, tone: 'primary', radius: 5.5},
    ]),
    stage.editPoints('points', BOARD.toDrawing),
    drawHandles(query, stage),
  );
}

/** Returns null unless the case has the example's board size and one query. */
function parseInput(text: string): Input | null {
  const [size, capacity, n, q, ...coordinates] = readNumbers(text);
  if (size !== BOARD_SIZE || q !== 1) {
    return null;
  }
  const pairs = Array.from({length: n + 2}, (_, index) => ({
    x: coordinates[2 * index],
    y: coordinates[2 * index + 1],
  }));
  return {capacity, points: pairs.slice(0, n), corners: pairs.slice(n)};
}

export default defineExample({
  title: 'Drzewo czwórkowe',
  fields,
  presets: {
    'Ciasna trójka': {
      points: [
        {x: 6, y: 10},
        {x: 6, y: 11},
        {x: 7, y: 10},
      ],
      capacity: 2,
    },
    'Ten sam punkt': {
      points: Array.from({length: 4}, () => ({x: 5, y: 12})),
      capacity: 2,
    },
    Przekątna: {
      points: Array.from({length: BOARD_SIZE}, (_, x) => ({x, y: x})),
      capacity: 1,
    },
  },
  hint: 'Dotknij planszy, aby dodać lub usunąć punkt. Punkty i oba uchwyty okna można przeciągać.',
  afterTap: 'finish',
  pseudocode: [
    'wstaw: schodź do ćwiartki z punktem',
    '  dopisz punkt do liścia',
    '  jeżeli jest ich za dużo, a bok > 1',
    '    podziel liść i rozdaj punkty',
    'szukaj: pomiń kwadrat poza oknem',
    '  w liściu sprawdź każdy punkt',
    '  w innym węźle szukaj w ćwiartkach',
  ],
  *run(input): Steps<State> {
    const state: State = {
      root: createNode(0, 0, BOARD_SIZE),
      query: createQuery(input.corners),
      scannedLeaves: [],
      foundIndexes: [],
    };
    yield {
      state,
      message: `Cała plansza o boku ${BOARD_SIZE} jest jednym pustym liściem, który pomieści ${formatPointCount(input.capacity)}.`,
      counters: {Liście: 1, Sprawdzone: 0, Znalezione: 0},
    };
    yield* runInsertions(state, input);
    yield* runSearch(state, input);
  },
  draw: drawState,
  legend: {
    primary: 'bieżący kwadrat',
    accent: 'okno',
    warning: 'sprawdzony liść',
    success: 'znaleziony punkt',
  },
  programs: {
    parseInput,
    formatOutput: ({foundIndexes}) =>
      [foundIndexes.length, ...[...foundIndexes].sort((a, b) => a - b)].join(
        ' ',
      ),
  },
});

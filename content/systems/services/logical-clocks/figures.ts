import {
  addCaption,
  addLegend,
  drawArrow,
  drawCircle,
  drawGrid,
  drawLine,
  drawText,
  moveToward,
  offsetPoint,
  overlay,
  stackHorizontally,
  type Drawing,
  type Point,
  type Tone,
} from '@kit';

interface ProcessEvent {
  name: string;
  process: number;
  /** The name of the send event whose message this event receives. */
  source?: string;
  x: number;
}

interface Timestamp {
  lamport: number;
  vector: number[];
}

const PROCESSES = [0, 1, 2];
const EVENTS: ProcessEvent[] = [
  {name: 'a', process: 0, x: 26},
  {name: 'b', process: 2, x: 46},
  {name: 'c', process: 1, source: 'a', x: 72},
  {name: 'd', process: 0, x: 112},
  {name: 'e', process: 1, x: 134},
  {name: 'f', process: 2, source: 'e', x: 174},
  {name: 'g', process: 2, x: 232},
  {name: 'h', process: 0, source: 'g', x: 266},
];
const LINE_LENGTH = 290;
const ROW_HEIGHT = 68;
const EVENT_RADIUS = 12;
/** By process. The middle row's labels shift right, clear of the arrows. */
const LABEL_OFFSETS = [
  {x: 0, y: -23},
  {x: 14, y: -23},
  {x: 0, y: 23},
];

function computeTimestamps(): Record<string, Timestamp> {
  const zero: Timestamp = {lamport: 0, vector: PROCESSES.map(() => 0)};
  const clocks = PROCESSES.map(() => zero);
  const timestampsByName: Record<string, Timestamp> = {};
  for (const {name, process, source} of EVENTS) {
    const received = source ? timestampsByName[source] : zero;
    const lamport = Math.max(clocks[process].lamport, received.lamport) + 1;
    const vector = clocks[process].vector.map((count, index) =>
      Math.max(count, received.vector[index]),
    );
    vector[process]++;
    clocks[process] = {lamport, vector};
    timestampsByName[name] = clocks[process];
  }
  return timestampsByName;
}

const timestamps = computeTimestamps();
const centers: Record<string, Point> = Object.fromEntries(
  EVENTS.map(({name, process, x}) => [name, {x, y: process * ROW_HEIGHT}]),
);

function happenedBefore(first: string, second: string): boolean {
  return (
    first !== second &&
    timestamps[first].vector.every(
      (count, index) => count <= timestamps[second].vector[index],
    )
  );
}

function drawMessage(from: Point, to: Point): Drawing {
  return drawArrow(
    moveToward(from, to, EVENT_RADIUS),
    moveToward(to, from, EVENT_RADIUS + 1),
  );
}

function drawHistory(
  formatTimestamp: (timestamp: Timestamp) => string,
  getTone: (event: ProcessEvent) => Tone,
): Drawing {
  return overlay(
    PROCESSES.map(process => {
      const y = process * ROW_HEIGHT;
      return [
        drawLine(
          {x: 0, y},
          {x: LINE_LENGTH, y},
          {stroke: 'grid', strokeWidth: 3},
        ),
        drawText(`P${process}`, {x: -16, y}, {font: 'semibold', tone: 'muted'}),
      ];
    }),
    EVENTS.map(event => {
      const {name, process, source} = event;
      const offset = LABEL_OFFSETS[process];
      return [
        source !== undefined && drawMessage(centers[source], centers[name]),
        drawCircle(centers[name], EVENT_RADIUS, {tone: getTone(event)}),
        drawText(name, centers[name]),
        drawText(
          formatTimestamp(timestamps[name]),
          offsetPoint(centers[name], offset.x, offset.y),
          {size: 12, font: 'semibold'},
        ),
      ];
    }),
  );
}

export const lamportTimes = addLegend(
  drawHistory(
    ({lamport}) => `L = ${lamport}`,
    ({source}) => (source ? 'info' : 'neutral'),
  ),
  [
    {tone: 'neutral', symbol: 'arrow', label: 'wiadomość'},
    {tone: 'info', symbol: 'circle', label: 'odbiór'},
  ],
);

function getRelationTone(name: string, reference: string): Tone {
  if (name === reference || happenedBefore(name, reference)) {
    return 'primary';
  }
  return happenedBefore(reference, name) ? 'neutral' : 'danger';
}

export const vectorTimes = addLegend(
  drawHistory(
    ({vector}) => `(${vector.join(', ')})`,
    ({name}) => getRelationTone(name, 'f'),
  ),
  [
    {tone: 'primary', symbol: 'circle', label: 'przeszłość f'},
    {tone: 'danger', symbol: 'circle', label: 'współbieżne z f'},
    {tone: 'neutral', symbol: 'circle', label: 'po f'},
  ],
);

function getComparisonSign(first: number, second: number): string {
  if (first === second) {
    return '=';
  }
  return first < second ? '<' : '>';
}

/** `second` must not precede `first`. */
function drawComparison(first: string, second: string): Drawing {
  const rows = PROCESSES.map(process => {
    const left = timestamps[first].vector[process];
    const right = timestamps[second].vector[process];
    return [left, getComparisonSign(left, right), right];
  });
  const tonesBySign: Record<string, Tone> = {'<': 'success', '>': 'danger'};
  return addCaption(
    drawGrid(rows, {
      variant: 'plain',
      rowHeaders: PROCESSES.map(process => `P${process}`),
      columnHeaders: [`V(${first})`, '', `V(${second})`],
      tones: (row, column) => column === 1 && tonesBySign[rows[row][1]],
      cellWidth: 34,
      cellHeight: 30,
    }),
    happenedBefore(first, second)
      ? `${first} poprzedza ${second}`
      : `${first} oraz ${second} są współbieżne`,
    {tone: 'neutral', size: 12},
  );
}

export const comparisons = stackHorizontally(
  [drawComparison('c', 'f'), drawComparison('d', 'f')],
  {gap: 28},
);

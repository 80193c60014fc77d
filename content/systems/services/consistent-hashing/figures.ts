import {
  drawArrow,
  drawCircle,
  drawLabel,
  drawLine,
  drawPolyline,
  drawSteps,
  drawText,
  drawTextBox,
  overlay,
  reserveSpace,
  type Drawing,
  type Point,
  type Tone,
} from '@kit';
import {RING_SIZE, hashText} from './hash';

interface RingArc {
  server: string;
  /** Percentages of the circumference. The first arc's `start` is negative. */
  start: number;
  end: number;
}

const KEYS = ['lis', 'lew', 'wilk', 'kot', 'osa'];
const SERVER_TONES: Record<string, Tone> = {
  A: 'primary',
  B: 'warning',
  C: 'success',
  D: 'accent',
};
const LARGE_RADIUS = 82;
const SMALL_RADIUS = 60;
const SERVER_RADIUS = 11;
const ARC_SEGMENT_COUNT = 40;
const BAR_WIDTH = 268;

function getPosition(text: string): number {
  return (100 * hashText(text)) / RING_SIZE;
}

function buildRing(servers: string[], pointCount = 1): RingArc[] {
  const points = servers
    .flatMap(server =>
      Array.from({length: pointCount}, (_, index) => ({
        server,
        end: getPosition(`${server}:${index}`),
      })),
    )
    .sort((a, b) => a.end - b.end);
  const firstStart = points[points.length - 1].end - 100;
  return points.map((point, index) => ({
    ...point,
    start: index === 0 ? firstStart : points[index - 1].end,
  }));
}

function findServer(ring: RingArc[], key: string): string {
  return (ring.find(({end}) => end >= getPosition(key)) ?? ring[0]).server;
}

function getPoint(position: number, radius: number): Point {
  const angle = (2 * Math.PI * position) / 100;
  return {x: radius * Math.sin(angle), y: -radius * Math.cos(angle)};
}

function drawRing(ring: RingArc[], radius: number): Drawing {
  const extent = radius + SERVER_RADIUS + 2;
  return overlay(
    reserveSpace({
      x: -extent,
      y: -extent,
      width: 2 * extent,
      height: 2 * extent,
    }),
    ring.map(({server, start, end}) =>
      drawPolyline(
        Array.from({length: ARC_SEGMENT_COUNT + 1}, (_, index) =>
          getPoint(start + ((end - start) * index) / ARC_SEGMENT_COUNT, radius),
        ),
        {tone: SERVER_TONES[server], strokeWidth: 3},
      ),
    ),
    KEYS.map(key =>
      drawCircle(getPoint(getPosition(key), radius), 4.5, {
        tone: SERVER_TONES[findServer(ring, key)],
      }),
    ),
    ring.map(({server, end}) => [
      drawCircle(getPoint(end, radius), SERVER_RADIUS, {
        tone: SERVER_TONES[server],
        solid: true,
      }),
      drawText(server, getPoint(end, radius), {
        font: 'semibold',
        color: 'surface',
      }),
    ]),
  );
}

/** Names the keys whose owner differs between the two rings. */
function drawChange(before: RingArc[], after: RingArc[]): Drawing {
  const moves = KEYS.filter(
    key => findServer(before, key) !== findServer(after, key),
  ).map(
    key => `${key}: ${findServer(before, key)} → ${findServer(after, key)}`,
  );
  return overlay(
    drawRing(after, SMALL_RADIUS),
    drawText(moves.join('\n'), {x: 0, y: 0}, {size: 12}),
  );
}

const initial = buildRing(['A', 'B', 'C']);
const afterAddition = buildRing(['A', 'B', 'C', 'D']);
const afterRemoval = buildRing(['A', 'C', 'D']);

export const initialRing = overlay(
  drawLine(getPoint(0, LARGE_RADIUS - 6), getPoint(0, LARGE_RADIUS + 6)),
  drawText('0', getPoint(0, LARGE_RADIUS + 16), {size: 12, tone: 'muted'}),
  drawRing(initial, LARGE_RADIUS),
  initial.map(({server, end}) =>
    drawText(String(Math.floor(end)), getPoint(end, LARGE_RADIUS + 24), {
      font: 'semibold',
      tone: SERVER_TONES[server],
    }),
  ),
  KEYS.map(key => {
    const position = getPosition(key);
    return drawText(
      `${key} (${Math.floor(position)})`,
      getPoint(position, LARGE_RADIUS + 15),
      {anchor: position < 50 ? 'left' : 'right'},
    );
  }),
  drawArrow({x: -36, y: -26}, {x: 36, y: -26}, {bend: 18}),
  drawText('kierunek\nszukania', {x: 0, y: 0}, {size: 12, tone: 'muted'}),
);

export const membershipChanges = drawSteps(
  [
    {label: 'dodajemy D', drawing: drawChange(initial, afterAddition)},
    {label: 'usuwamy B', drawing: drawChange(afterAddition, afterRemoval)},
  ],
  {columns: 2},
);

function drawShareBar(pointCount: number, row: number): Drawing {
  const servers = Object.keys(SERVER_TONES);
  const ring = buildRing(servers, pointCount);
  const bar = {x: 0, y: 46 * row, width: BAR_WIDTH, height: 38};
  let x = 0;
  const segments = servers.map(server => {
    const share = ring
      .filter(arc => arc.server === server)
      .reduce((sum, {start, end}) => sum + end - start, 0);
    const width = (BAR_WIDTH * share) / 100;
    const box = {...bar, x, width: width - 2};
    x += width;
    return drawTextBox(`${server}\n${Math.round(share)}%`, box, {
      tone: SERVER_TONES[server],
      size: 11,
    });
  });
  return overlay(
    segments,
    drawLabel(`v = ${pointCount}`, bar, 'left', {size: 12}),
  );
}

export const serverShares = overlay([1, 10, 100].map(drawShareBar));

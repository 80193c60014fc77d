import {
  addCaption,
  arrangeInGrid,
  drawFlowchart,
  drawPlane,
  interpolatePoint,
  offsetPoint,
  type Drawing,
  type Point,
} from '@kit';

interface Circle extends Point {
  radius: number;
}

const LARGE_RADIUS = 3;

/** Returns the isolated common points, of which equal circles have none. */
function intersectCircles(a: Circle, b: Circle): Point[] {
  const u = {x: b.x - a.x, y: b.y - a.y};
  const squaredDistance = u.x ** 2 + u.y ** 2;
  const outerSlack = (a.radius + b.radius) ** 2 - squaredDistance;
  const innerSlack = squaredDistance - (a.radius - b.radius) ** 2;
  if (squaredDistance === 0 || outerSlack < 0 || innerSlack < 0) {
    return [];
  }
  const denominator = 2 * squaredDistance;
  const t = (squaredDistance + a.radius ** 2 - b.radius ** 2) / denominator;
  const k = Math.sqrt(outerSlack * innerSlack) / denominator;
  const midpoint = interpolatePoint(a, b, t);
  if (k === 0) {
    return [midpoint];
  }
  return [
    offsetPoint(midpoint, -k * u.y, k * u.x),
    offsetPoint(midpoint, k * u.y, -k * u.x),
  ];
}

function drawPosition(caption: string, distance: number, radius = 2): Drawing {
  const width = LARGE_RADIUS + Math.max(LARGE_RADIUS, distance + radius);
  const a = {x: LARGE_RADIUS - width / 2, y: 0, radius: LARGE_RADIUS};
  const b = {x: a.x + distance, y: 0, radius};
  return addCaption(
    drawPlane(
      {
        x: [-6, 6],
        y: [-3.2, 3.2],
        grid: false,
        axes: false,
        margin: 2,
        maxWidth: 150,
      },
      [
        {circle: a, radius: a.radius, tone: 'primary'},
        {circle: b, radius: b.radius, tone: 'warning', dashed: distance === 0},
        {points: intersectCircles(a, b), tone: 'success'},
      ],
    ),
    caption,
  );
}

function drawChord(): Drawing {
  const a = {x: 7, y: 7, radius: 6};
  const b = {x: 11, y: 10, radius: 5};
  const [p, q] = intersectCircles(a, b);
  const midpoint = interpolatePoint(p, q, 0.5);
  return drawPlane({x: [0, 17], y: [0, 16], maxHeight: 320}, [
    {circle: a, radius: a.radius, tone: 'primary'},
    {circle: b, radius: b.radius, tone: 'warning'},
    {angle: [a, midpoint, p]},
    {segment: [a, p], tone: 'primary', dashed: true, label: a.radius},
    {segment: [b, p], tone: 'warning', dashed: true, label: b.radius},
    {segment: [a, midpoint], label: 's'},
    {segment: [midpoint, b], strokeWidth: 1},
    {segment: [midpoint, p], tone: 'success', label: 'h'},
    {segment: [midpoint, q], tone: 'success', label: 'h'},
    {point: a, label: 'A', tone: 'primary'},
    {point: b, label: 'B', tone: 'warning'},
    {point: midpoint, label: 'M', radius: 3},
    {points: [p, q], labels: ['P', 'Q'], tone: 'success'},
  ]);
}

export const positions = arrangeInGrid(
  [
    drawPosition('rozłączne zewnętrznie\nd > r_{A} + r_{B}', 6),
    drawPosition('styczne zewnętrznie\nd = r_{A} + r_{B}', 5),
    drawPosition('przecinające się\n|r_{A} − r_{B}| < d < r_{A} + r_{B}', 3.5),
    drawPosition('styczne wewnętrznie\nd = |r_{A} − r_{B}|', 1),
    drawPosition('rozłączne wewnętrznie\nd < |r_{A} − r_{B}|', 0.4),
    drawPosition('pokrywające się\nd = 0, r_{A} = r_{B}', 0, LARGE_RADIUS),
  ],
  {columns: 2},
);

export const flowchart = drawFlowchart([
  {input: 'A, r_{A}, B, r_{B}'},
  {if: 'A = B oraz r_{A} = r_{B}', then: [{return: '∞'}]},
  'oblicz liczby z oraz w',
  {if: 'z < 0 lub w < 0', then: [{return: '0'}]},
  {if: 'z = 0 lub w = 0', then: [{return: '1'}]},
  {return: '2'},
]);

export const chord = drawChord();

import {
  ORIGIN,
  addTitle,
  drawFlowchart,
  drawPlane,
  offsetPoint,
  stackVertically,
  type Drawing,
  type Mark,
  type Point,
} from '@kit';

const BASE_LENGTH = 7;

/** Returns vertex C for A = (0, 0) and B = (c, 0), or null without a triangle. */
function findApex(a: number, b: number, c: number): Point | null {
  if (a + b <= c || a + c <= b || b + c <= a) {
    return null;
  }
  const p = (a + b + c) / 2;
  const area = Math.sqrt(p * (p - a) * (p - b) * (p - c));
  return {x: (b * b + c * c - a * a) / (2 * c), y: (2 * area) / c};
}

function drawConstruction(
  leftLength: number,
  rightLength: number,
  title: string,
): Drawing {
  const end = {x: BASE_LENGTH, y: 0};
  const apex = findApex(rightLength, leftLength, BASE_LENGTH);
  const leftTip = apex ?? {x: leftLength, y: 0};
  const rightTip = apex ?? {x: BASE_LENGTH - rightLength, y: 0};
  const arcStyle = {dashed: true, strokeWidth: 1};
  const marks: Mark[] = [
    {segment: [ORIGIN, end]},
    {
      arc: ORIGIN,
      radius: leftLength,
      degrees: [0, 50],
      tone: 'primary',
      ...arcStyle,
    },
    {
      arc: end,
      radius: rightLength,
      degrees: [115, 180],
      tone: 'warning',
      ...arcStyle,
    },
    {
      segment: [ORIGIN, leftTip],
      tone: 'primary',
      strokeWidth: 3,
      label: leftLength,
    },
    {
      segment: [rightTip, end],
      tone: 'warning',
      strokeWidth: 3,
      label: rightLength,
    },
    {points: [ORIGIN, end, leftTip, rightTip], radius: 3},
  ];
  return addTitle(
    drawPlane(
      {
        x: [-0.3, 7.3],
        y: [-0.3, 2.8],
        grid: false,
        axes: false,
        margin: 6,
        maxWidth: 230,
      },
      marks,
    ),
    title,
  );
}

function drawAltitude(a: number, b: number, c: number): Drawing {
  const apex = findApex(a, b, c);
  if (!apex) {
    throw new Error(`Sides a=${a}, b=${b}, c=${c} do not form a triangle.`);
  }
  const vertexA = {x: 1, y: 1};
  const vertexB = offsetPoint(vertexA, c, 0);
  const vertexC = offsetPoint(vertexA, apex.x, apex.y);
  const foot = offsetPoint(vertexA, apex.x, 0);
  return drawPlane({x: [0, 16], y: [0, 14]}, [
    {polygon: [vertexA, vertexB, vertexC], tone: 'primary'},
    {angle: [vertexB, foot, vertexC], tone: 'success'},
    {segment: [foot, vertexC], tone: 'success', dashed: true},
    {segment: [vertexA, foot], tone: 'warning', strokeWidth: 4},
    {points: [vertexA, vertexB, vertexC], labels: ['A', 'B', 'C']},
    {text: `a = ${a}`, at: [12.2, 7.6]},
    {text: `b = ${b}`, at: [2.2, 8.4]},
    {text: `c − x = ${c - apex.x}`, at: [10.2, 1.8]},
    {text: `h = ${apex.y}`, at: [7.6, 5.5]},
    {text: `x = ${apex.x}`, at: [3.8, 1.8]},
  ]);
}

export const construction = stackVertically([
  drawConstruction(5, 3, '5 + 3 > 7: trójkąt'),
  drawConstruction(4, 3, '4 + 3 = 7: tylko odcinek'),
  drawConstruction(3, 3, '3 + 3 < 7: zostaje przerwa'),
]);

export const flowchart = drawFlowchart([
  {input: 'a, b, c'},
  {
    if: 'a + b > c oraz\na + c > b oraz\nb + c > a',
    then: ['p ← (a + b + c) / 2\nk ← p(p − a)(p − b)(p − c)', {output: '√k'}],
    else: [{output: '„brak”'}],
  },
]);

export const altitude = drawAltitude(15, 13, 14);

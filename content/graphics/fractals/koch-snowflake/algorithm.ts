import {getDistance, type Point} from '@kit';

export const KOCH_ANGLE = 60;

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/**
 * Lists the vertices clockwise from the origin, with the y axis pointing up.
 * `angle` is the first turn in degrees; a negative one points the peaks inward.
 */
export function listSnowflakeVertices(
  level: number,
  side: number,
  angle = KOCH_ANGLE,
): Point[] {
  // Keeps the curve's endpoints fixed. It equals 3 for KOCH_ANGLE.
  const lengthDivisor = 2 + 2 * Math.cos(convertToRadians(angle));
  const vertices: Point[] = [];
  let position = {x: 0, y: 0};
  let heading = 0;

  function traceCurve(remainingLevel: number, length: number): void {
    if (remainingLevel === 0) {
      vertices.push(position);
      position = {
        x: position.x + length * Math.cos(convertToRadians(heading)),
        y: position.y + length * Math.sin(convertToRadians(heading)),
      };
      return;
    }
    for (const turn of [0, angle, -2 * angle, angle]) {
      heading += turn;
      traceCurve(remainingLevel - 1, length / lengthDivisor);
    }
  }

  for (let sideIndex = 0; sideIndex < 3; sideIndex++) {
    traceCurve(level, side);
    heading -= 120;
  }
  return vertices;
}

function sumOverEdges(
  vertices: Point[],
  getTerm: (from: Point, to: Point) => number,
): number {
  return vertices.reduce(
    (sum, from, index) =>
      sum + getTerm(from, vertices[(index + 1) % vertices.length]),
    0,
  );
}

export function computePerimeter(vertices: Point[]): number {
  return sumOverEdges(vertices, getDistance);
}

export function computeArea(vertices: Point[]): number {
  const doubledArea = sumOverEdges(
    vertices,
    (from, to) => from.x * to.y - from.y * to.x,
  );
  return Math.abs(doubledArea) / 2;
}

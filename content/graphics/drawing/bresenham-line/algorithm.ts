import {offsetPoint, type Point} from '@kit';

export const SAMPLE_ENDPOINTS: [Point, Point] = [
  {x: 0, y: 0},
  {x: 8, y: 3},
];

/** A plotted pixel and the decision variable that selects the next one. */
export interface TracedPixel extends Point {
  decision: number;
}

/** Returns the extents along the major axis (`n`) and the minor axis (`m`). */
export function getExtents(a: Point, b: Point): {n: number; m: number} {
  const width = Math.abs(b.x - a.x);
  const height = Math.abs(b.y - a.y);
  return {n: Math.max(width, height), m: Math.min(width, height)};
}

export function traceLine(a: Point, b: Point): TracedPixel[] {
  const {n, m} = getExtents(a, b);
  const diagonal = {x: Math.sign(b.x - a.x), y: Math.sign(b.y - a.y)};
  const straight =
    Math.abs(b.x - a.x) === n ? {x: diagonal.x, y: 0} : {x: 0, y: diagonal.y};
  let pixel = a;
  let decision = 2 * m - n;
  const pixels = [{...pixel, decision}];
  for (let i = 0; i < n; i++) {
    if (decision > 0) {
      pixel = offsetPoint(pixel, diagonal.x, diagonal.y);
      decision += 2 * (m - n);
    } else {
      pixel = offsetPoint(pixel, straight.x, straight.y);
      decision += 2 * m;
    }
    pixels.push({...pixel, decision});
  }
  return pixels;
}

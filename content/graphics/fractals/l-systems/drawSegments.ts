import {
  drawPath,
  getBoundingBox,
  getCenter,
  getDistance,
  inflateBox,
  overlay,
  reserveSpace,
  type Drawing,
  type Point,
  type Size,
} from '@kit';
import type {Segment} from './algorithm';

const STROKE_WIDTH = 1.1;

/** Scales a non-empty list of segments to fit `width` and `height`, y axis up. */
export function drawSegments(
  segments: Segment[],
  {width, height}: Size,
): Drawing {
  const bounds = getBoundingBox(segments.flat());
  const center = getCenter(bounds);
  const scale = Math.min(width / bounds.width, height / bounds.height);
  const formatPoint = ({x, y}: Point): string =>
    `${width / 2 + (x - center.x) * scale} ${height / 2 - (y - center.y) * scale}`;
  // Consecutive segments share a subpath, which halves the size of the SVG.
  const commands = segments.map(([from, to], index) => {
    const isContinuation =
      index > 0 && getDistance(segments[index - 1][1], from) === 0;
    const line = `L${formatPoint(to)}`;
    return isContinuation ? line : `M${formatPoint(from)}${line}`;
  });
  return overlay(
    reserveSpace(inflateBox({x: 0, y: 0, width, height}, STROKE_WIDTH)),
    drawPath(commands.join(''), {tone: 'primary', strokeWidth: STROKE_WIDTH}),
  );
}

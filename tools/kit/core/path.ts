import svgpath from 'svgpath';
import {drawPathSegments} from './shapes';
import type {StyleOptions} from './tones';
import type {Drawing, PathSegment, Point} from './types';

function pairCoordinates(coordinates: readonly number[]): Point[] {
  return Array.from({length: coordinates.length / 2}, (_, index) => ({
    x: coordinates[2 * index],
    y: coordinates[2 * index + 1],
  }));
}

function parsePath(pathData: string): PathSegment[] {
  const parsed = svgpath(pathData);
  if (parsed.err) {
    throw new Error(`pathData is not a valid SVG path: "${pathData}".`);
  }
  const segments: PathSegment[] = [];
  parsed
    .abs()
    .unshort()
    .unarc()
    .iterate(([command, ...coordinates], _index, x, y) => {
      if (command === 'H') {
        segments.push({
          command: 'L',
          points: pairCoordinates([...coordinates, y]),
        });
      } else if (command === 'V') {
        segments.push({
          command: 'L',
          points: pairCoordinates([x, ...coordinates]),
        });
      } else {
        segments.push({
          command: command as PathSegment['command'],
          points: pairCoordinates(coordinates),
        });
      }
    });
  return segments;
}

/** Draws SVG path data, with any absolute or relative commands. */
export function drawPath(
  pathData: string,
  options: StyleOptions = {},
): Drawing {
  return drawPathSegments(parsePath(pathData), options);
}

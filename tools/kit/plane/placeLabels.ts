import {
  drawText,
  flattenPath,
  getBoundingBox,
  getCenter,
  hasOverlap,
  inflateBox,
  overlay,
  type Box,
  type Drawing,
  type Point,
  type Size,
  type TextOptions,
  type Tone,
} from '../core';
import type {PositionGenerator} from './labelPositions';
import {clampValue} from './sampling';

export interface LabelRequest {
  text: string | number;
  tone?: Tone;
  listPositions: PositionGenerator;
}

interface Segment {
  ends: Point[];
  bounds: Box;
}

const OBSTACLE_PENALTY = 1000;
const CROSSING_PENALTY = 100;
const PROXIMITY_PENALTY = 1.5;
const PROXIMITY_MARGINS = [3, 6, 10];

/** Lists the segments of each stroked shape. Labels may cover grid lines. */
function listStrokes({shapes}: Drawing): Segment[][] {
  return shapes
    .filter(shape => shape.type === 'path')
    .filter(({stroke}) => stroke !== undefined && stroke !== 'grid')
    .map(({segments}) =>
      flattenPath(segments).flatMap(points =>
        points.slice(1).map((point, index) => {
          const ends = [points[index], point];
          return {ends, bounds: getBoundingBox(ends)};
        }),
      ),
    );
}

/** Compares the center's distance from the line with the box's reach toward it. */
function isCutByLine(box: Box, [from, to]: readonly Point[]): boolean {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const distance =
    dx * (box.y + box.height / 2 - from.y) -
    dy * (box.x + box.width / 2 - from.x);
  const reach = (Math.abs(dx) * box.height + Math.abs(dy) * box.width) / 2;
  return Math.abs(distance) <= reach;
}

function countCrossings(box: Box, strokes: readonly Segment[][]): number {
  return strokes.filter(segments =>
    segments.some(
      ({ends, bounds}) => hasOverlap(box, bounds) && isCutByLine(box, ends),
    ),
  ).length;
}

function countOverlaps(box: Box, obstacles: readonly Box[]): number {
  return obstacles.filter(obstacle => hasOverlap(box, obstacle)).length;
}

function getCollisionPenalty(
  box: Box,
  strokes: readonly Segment[][],
  obstacles: readonly Box[],
): number {
  const neighborCount = PROXIMITY_MARGINS.map(margin =>
    inflateBox(box, margin),
  ).reduce(
    (count, area) =>
      count + countCrossings(area, strokes) + countOverlaps(area, obstacles),
    0,
  );
  return (
    OBSTACLE_PENALTY * countOverlaps(inflateBox(box, 2, -2), obstacles) +
    CROSSING_PENALTY * countCrossings(box, strokes) +
    PROXIMITY_PENALTY * neighborCount
  );
}

function createBoxWithin(center: Point, {width, height}: Size, area: Box): Box {
  return {
    x: clampValue(center.x - width / 2, area.x, area.x + area.width - width),
    y: clampValue(center.y - height / 2, area.y, area.y + area.height - height),
    width,
    height,
  };
}

/**
 * Draws each label inside `area`, where it collides least with the strokes of
 * `background`, with `obstacles` and with earlier labels. A label that cannot
 * avoid a stroke gets a plate.
 */
export function placeLabels(
  requests: readonly LabelRequest[],
  background: Drawing,
  obstacles: readonly Box[],
  area: Box,
): Drawing {
  const strokes = requests.length > 0 ? listStrokes(background) : [];
  const occupied = [...obstacles];
  const labels = requests.map(({text, tone, listPositions}) => {
    const style: TextOptions = {size: 12, tone};
    const size = drawText(text, area, style).bounds;
    return {text, style, size, positions: listPositions(size)};
  });
  // The labels with the fewest positions choose first.
  labels.sort(
    (first, second) => first.positions.length - second.positions.length,
  );
  const drawings = labels.map(({text, style, size, positions}) => {
    const candidates = positions.map(position => {
      const box = createBoxWithin(position, size, area);
      return {
        box,
        penalty: position.penalty + getCollisionPenalty(box, strokes, occupied),
      };
    });
    const {box} = candidates.reduce((best, candidate) =>
      candidate.penalty < best.penalty ? candidate : best,
    );
    occupied.push(box);
    const plate =
      countCrossings(box, strokes) +
        countOverlaps(inflateBox(box, 0, -2), obstacles) >
      0;
    return {...drawText(text, getCenter(box), {...style, plate}), bounds: box};
  });
  return overlay(drawings);
}

import {
  drawBrace,
  drawLabel,
  flattenLayers,
  inflateBox,
  overlay,
  uniteBoxes,
  type Drawing,
} from '../core';
import {getOuterY, type IndexRange, type Track} from './marks';
import {assignLanes, spreadLabels} from './spans';

const MIN_LABEL_WIDTH = 64;

function drawLane(
  ranges: readonly IndexRange[],
  {slots, side, limits}: Track,
  baseY: number,
): Drawing {
  const minLabelWidth =
    ranges.length === 1 ? (limits.end - limits.start) / 2 : MIN_LABEL_WIDTH;
  const braces = ranges.map(({from, to, tone}) => {
    const box = inflateBox(uniteBoxes([slots[from], slots[to]]), -1, 0);
    return drawBrace({...box, y: baseY, height: 0}, side, {tone});
  });
  const labels = ranges.map(({label = '', tone = 'muted'}, index) => {
    const {bounds} = braces[index];
    return drawLabel(label, bounds, side, {
      tone,
      gap: 1,
      maxWidth: Math.max(bounds.width, minLabelWidth),
    });
  });
  return overlay(braces, spreadLabels(flattenLayers(labels), limits));
}

/** Draws braces; a range that overlaps an earlier one stands further out. */
export function drawRanges(
  ranges: readonly IndexRange[],
  track: Track,
  baseY: number,
): Drawing {
  const lanes = assignLanes(
    ranges.map(({from, to}) => ({start: from, end: to + 1})),
  );
  const laneDrawings: Drawing[] = [];
  let laneY = baseY;
  for (let lane = 0; lanes.includes(lane); lane++) {
    const members = ranges
      .filter((_, index) => lanes[index] === lane)
      .sort((first, second) => first.from - second.from);
    const drawing = drawLane(members, track, laneY);
    laneDrawings.push(drawing);
    laneY = getOuterY([drawing.bounds], track.side);
  }
  return overlay(laneDrawings);
}

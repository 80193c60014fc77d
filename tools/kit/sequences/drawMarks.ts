import {
  flattenLayers,
  overlay,
  uniteBoxes,
  type Box,
  type Drawing,
} from '../core';
import {drawArcs} from './arcs';
import {getOuterY, type Marks, type Track} from './marks';
import {drawPointers} from './pointers';
import {drawRanges} from './ranges';
import type {Span} from './spans';

/** Draws marks next to the slots, or beyond the `obstacles` in their x range. */
function drawClearOf(
  obstacles: readonly Drawing[],
  track: Track,
  drawAt: (baseY: number) => Drawing,
): Drawing {
  const nearest = drawAt(getOuterY(track.slots, track.side));
  const {x, width} = nearest.bounds;
  const blockingBoxes = flattenLayers(obstacles)
    .map(({bounds}) => bounds)
    .filter(box => box.x < x + width && x < box.x + box.width);
  return blockingBoxes.length === 0
    ? nearest
    : drawAt(getOuterY([...track.slots, ...blockingBoxes], track.side));
}

function drawTrack(marks: Marks, track: Track): Drawing {
  const arcs = drawArcs(
    marks.arcs.filter(({side = 'top'}) => side === track.side),
    track,
  );
  const pointers = drawClearOf([arcs], track, baseY =>
    drawPointers(
      marks.pointers.filter(({side = 'bottom'}) => side === track.side),
      track,
      baseY,
    ),
  );
  const ranges = drawClearOf([arcs, pointers], track, baseY =>
    drawRanges(
      marks.ranges.filter(({side = 'top'}) => side === track.side),
      track,
      baseY,
    ),
  );
  return overlay(arcs, pointers, ranges);
}

export function drawMarks(
  marks: Marks,
  slots: readonly Box[],
  limits: Span,
): Drawing {
  return overlay(
    drawTrack(marks, {slots, limits, side: 'top'}),
    drawTrack(marks, {slots, limits, side: 'bottom'}),
  );
}

/** Extends `cellBox` vertically over `content`: the cell with its labels. */
export function getSlot(cellBox: Box, content: Drawing): Box {
  return {
    ...uniteBoxes([cellBox, content.bounds]),
    x: cellBox.x,
    width: cellBox.width,
  };
}

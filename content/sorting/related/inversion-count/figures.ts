import {
  addLegend,
  drawArray,
  drawCircle,
  drawLabel,
  drawLine,
  drawSteps,
  getAnchorPoint,
  interpolatePoint,
  overlay,
  type Drawing,
  type FigureStep,
  type Point,
} from '@kit';
import {traceMerges} from './algorithm';

interface Segment {
  top: Point;
  bottom: Point;
}

const INPUT = [3, 1, 7, 4, 2, 8, 6, 5];

const merges = traceMerges(INPUT);

/** `segments` are ordered by `top.x`, and span the same two horizontal lines. */
function findCrossings(segments: Segment[]): Point[] {
  return segments.flatMap((first, index) =>
    segments
      .slice(index + 1)
      .filter(second => first.bottom.x > second.bottom.x)
      .map(second => {
        const topGap = second.top.x - first.top.x;
        const bottomGap = first.bottom.x - second.bottom.x;
        const ratio = topGap / (topGap + bottomGap);
        return interpolatePoint(first.top, first.bottom, ratio);
      }),
  );
}

function drawRankings(permutation: number[]): Drawing {
  const sorted = permutation.toSorted((a, b) => a - b);
  const topRow = drawArray(permutation, {indexes: false});
  const bottomRow = drawArray(sorted, {indexes: false, origin: {x: 0, y: 230}});
  const segments = permutation.map((value, index) => ({
    top: getAnchorPoint(topRow.getCellBox(index), 'bottom'),
    bottom: getAnchorPoint(bottomRow.getCellBox(sorted.indexOf(value)), 'top'),
  }));
  return overlay(
    segments.map(({top, bottom}) => drawLine(top, bottom)),
    findCrossings(segments).map(point =>
      drawCircle(point, 2.5, {tone: 'danger', solid: true}),
    ),
    topRow,
    bottomRow,
    drawLabel('ranking Bartka', topRow.bounds, 'top'),
    drawLabel('ranking Oli', bottomRow.bounds, 'bottom'),
  );
}

function createLevelStep(depth: number): FigureStep {
  const levelMerges = merges.filter(merge => merge.depth === depth);
  const notes: Record<number, string> = {};
  let total = 0;
  for (const {middle, addedCounts} of levelMerges) {
    for (const [offset, count] of addedCounts.entries()) {
      notes[middle + offset] = `+${count}`;
      total += count;
    }
  }
  return {
    label: `doliczone inwersje: ${total}`,
    drawing: drawArray(
      levelMerges.flatMap(({values}) => values),
      {
        indexes: false,
        cellWidth: 32,
        gapsBefore: levelMerges.slice(1).map(({start}) => start),
        tones: index => index in notes && 'info',
        notes,
      },
    ),
  };
}

export const crossings = drawRankings(INPUT);

export const mergeLevels = addLegend(
  drawSteps([2, 1, 0].map(createLevelStep)),
  [
    {tone: 'neutral', label: 'lewa połowa'},
    {tone: 'info', label: 'prawa połowa'},
  ],
);

import {ORIGIN, drawRect, overlay, type Box, type Drawing} from '../core';
import {GROUP_GAP, type ArrayMetrics} from './arrayMetrics';
import type {ArrayRow} from './arrayOptions';
import {drawCell, formatCellValue, getStyleAt} from './cells';
import {drawMarks, getSlot} from './drawMarks';
import {drawIndexLabel, drawRowLabel, getIndexLabels} from './labels';
import {resolveMarks, sliceMarks} from './marks';

export interface ArrayLine {
  drawing: Drawing;
  cellBoxes: Box[];
}

function drawEmptyRow(row: ArrayRow, metrics: ArrayMetrics): Drawing {
  const box = {...ORIGIN, width: metrics.cellWidth, height: metrics.cellHeight};
  return overlay(
    drawRowLabel(row.label, box),
    drawRect(box, {fill: 'none', dashed: true}),
  );
}

/** Draws the part of `row` in line `lineIndex`, with the top of its cells at y = 0. */
export function drawArrayLine(
  row: ArrayRow,
  lineIndex: number,
  metrics: ArrayMetrics,
): ArrayLine | undefined {
  const {
    offset = 0,
    indexes = false,
    indexSide = 'bottom',
    gapsBefore = [],
  } = row;
  const values = [...row.values];
  if (values.length === 0 && lineIndex === 0) {
    return {drawing: drawEmptyRow(row, metrics), cellBoxes: []};
  }
  const indexOfFirstColumn = lineIndex * metrics.columnCount - offset;
  const first = Math.max(0, indexOfFirstColumn);
  const last =
    Math.min(values.length, indexOfFirstColumn + metrics.columnCount) - 1;
  if (last < first) {
    return undefined;
  }

  const getGapsWidth = (index: number): number =>
    GROUP_GAP * gapsBefore.filter(gap => first < gap && gap <= index).length;
  const indent = (metrics.gapsWidth - getGapsWidth(last)) / 2;
  const indexLabels = getIndexLabels(indexes, values.length);
  const cells = values.slice(first, last + 1).map((value, position) => {
    const index = first + position;
    const x =
      indent +
      (index - indexOfFirstColumn) * metrics.pitch +
      getGapsWidth(index);
    const box = {x, y: 0, width: metrics.cellWidth, height: metrics.cellHeight};
    const cell = overlay(
      drawCell(value, box, getStyleAt(index, row), metrics.fontOptions),
      drawIndexLabel(indexLabels[index], box, indexSide),
    );
    return {
      box,
      content: overlay(
        cell,
        drawIndexLabel(
          formatCellValue(row.notes?.[index]),
          cell.bounds,
          'bottom',
        ),
      ),
    };
  });

  const arcEndLabels =
    indexes === false ? getIndexLabels(true, values.length) : indexLabels;
  const marks = sliceMarks(
    resolveMarks(row, values.length),
    first,
    last,
    arcEndLabels,
  );
  return {
    cellBoxes: cells.map(({box}) => box),
    drawing: overlay(
      drawRowLabel(row.label, {...cells[0].box, x: 0}),
      cells.map(({content}) => content),
      drawMarks(
        marks,
        cells.map(({box, content}) => getSlot(box, content)),
        metrics.limits,
      ),
    ),
  };
}

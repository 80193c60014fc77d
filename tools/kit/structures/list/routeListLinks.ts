import {getCenter, type Box, type Point} from '../../core';
import {removeAbsent} from '../../sequences/marks';
import {TIP_GAP} from '../common/edges';
import {clampNumber} from '../common/outline';
import {GUTTER_WIDTH, type GridCell, type ListGrid} from './listGrid';
import type {ListField, ResolvedLink} from './types';

const FIRST_LANE_OFFSET = 15;
const LANE_SPACING = 7;
const LABELED_LANE_SPACING = 15;
const GUTTER_LANE_COUNT = 3;

/** Separates the two directions of a doubly linked list. */
const FIELD_SHIFT = 6;

/** A horizontal part of `link`, `offset` below the nodes of `row`. */
export interface Lane {
  link: ResolvedLink;
  row: number;
  offset: number;
}

export interface ListGeometry extends ListGrid {
  boxes: readonly Box[];
  rowBottoms: readonly number[];
  doubly: boolean;
  lanes: readonly Lane[];
}

function isDirect(
  {from, to, field}: ResolvedLink,
  cells: readonly GridCell[],
): boolean {
  const source = cells[from];
  const target = cells[to];
  if (source.row !== target.row) {
    return false;
  }
  if (source.column === undefined || target.column === undefined) {
    return Math.abs(target.x - source.x) < source.width;
  }
  return target.column === source.column + (field === 'next' ? 1 : -1);
}

/** A link between rows has a lane under each end that does not face the gutter. */
function listLaneRanges(
  link: ResolvedLink,
  cells: readonly GridCell[],
): {row: number; start: number; end: number}[] {
  const source = cells[link.from];
  const target = cells[link.to];
  const exitX = source.x + (link.field === 'next' ? source.width : 0);
  const entryX = target.x + target.width / 2;
  if (source.row === target.row) {
    return [
      {
        row: source.row,
        start: Math.min(exitX, entryX),
        end: Math.max(exitX, entryX),
      },
    ];
  }
  return removeAbsent([
    (link.field === 'next' || source.column !== 0) && {
      row: source.row,
      start: -GUTTER_WIDTH,
      end: exitX,
    },
    (link.field === 'prev' || target.column !== 0) && {
      row: target.row,
      start: -GUTTER_WIDTH,
      end: entryX,
    },
  ]);
}

/** Gives lanes to the links that cannot be straight. Short ones run nearest to the row. */
export function assignLanes(
  links: readonly ResolvedLink[],
  cells: readonly GridCell[],
): Lane[] {
  const lanes = links
    .filter(link => !isDirect(link, cells))
    .flatMap(link =>
      listLaneRanges(link, cells).map(range => ({
        ...range,
        link,
        offset: FIRST_LANE_OFFSET,
      })),
    )
    .sort(
      (first, second) => first.end - first.start - (second.end - second.start),
    );
  const hasLabels = lanes.some(({link}) => link.style.label !== undefined);
  const spacing = hasLabels ? LABELED_LANE_SPACING : LANE_SPACING;
  lanes.forEach((lane, index) => {
    const overlapping = lanes
      .slice(0, index)
      .filter(
        ({row, start, end}) =>
          row === lane.row && start <= lane.end && lane.start <= end,
      );
    while (overlapping.some(({offset}) => offset === lane.offset)) {
      lane.offset += spacing;
    }
  });
  return lanes;
}

export function getFieldBox(
  box: Box,
  field: ListField,
  fieldWidth: number,
): Box {
  return {
    ...box,
    x: field === 'prev' ? box.x : box.x + box.width - fieldWidth,
    width: fieldWidth,
  };
}

export function getValueBox(
  index: number,
  {boxes, fieldWidth, doubly}: ListGeometry,
): Box {
  const box = boxes[index];
  const prevWidth = doubly ? fieldWidth : 0;
  return {
    ...box,
    x: box.x + prevWidth,
    width: box.width - prevWidth - fieldWidth,
  };
}

export function getFieldPoint(
  index: number,
  field: ListField,
  geometry: ListGeometry,
): Point {
  const {x, y} = getCenter(
    getFieldBox(geometry.boxes[index], field, geometry.fieldWidth),
  );
  const shift = geometry.doubly ? FIELD_SHIFT : 0;
  return {x, y: field === 'next' ? y - shift : y + shift};
}

/** Returns the corners of `link`, from its field's dot to its arrowhead. */
export function routeListLink(
  link: ResolvedLink,
  geometry: ListGeometry,
): Point[] {
  const {from, to, field} = link;
  const {cells, boxes} = geometry;
  const target = boxes[to];
  const start = getFieldPoint(from, field, geometry);
  const sideY = getFieldPoint(to, field, geometry).y;
  const valueX = getCenter(getValueBox(to, geometry)).x;
  const getEntryY = (approachY: number): number =>
    approachY < target.y
      ? target.y - TIP_GAP
      : target.y + target.height + TIP_GAP;

  if (isDirect(link, cells)) {
    if (target.y === boxes[from].y) {
      return [
        start,
        {
          x:
            start.x < target.x
              ? target.x - TIP_GAP
              : target.x + target.width + TIP_GAP,
          y: sideY,
        },
      ];
    }
    const x = clampNumber(start.x, valueX - FIELD_SHIFT, valueX + FIELD_SHIFT);
    return [start, {x, y: getEntryY(start.y)}];
  }

  const [sourceLaneY, targetLaneY] = [from, to].map(index => {
    const lane = geometry.lanes.find(
      other => other.link === link && other.row === cells[index].row,
    );
    return geometry.rowBottoms[cells[index].row] + (lane?.offset ?? 0);
  });
  const entryFromLane = [
    {x: valueX, y: targetLaneY},
    {x: valueX, y: getEntryY(targetLaneY)},
  ];
  if (cells[from].row === cells[to].row) {
    return [start, {x: start.x, y: sourceLaneY}, ...entryFromLane];
  }
  // The links that continue the list take the inner lanes of the gutter.
  const continuesList = field === 'next' ? to > from : to < from;
  const gutterLane = continuesList
    ? Number(field === 'prev')
    : GUTTER_LANE_COUNT - 1;
  const gutterX = -FIRST_LANE_OFFSET - LANE_SPACING * gutterLane;
  const exit =
    field === 'prev' && cells[from].column === 0
      ? [{x: gutterX, y: start.y}]
      : [
          {x: start.x, y: sourceLaneY},
          {x: gutterX, y: sourceLaneY},
        ];
  const entry =
    field === 'next' && cells[to].column === 0
      ? [
          {x: gutterX, y: sideY},
          {x: target.x - TIP_GAP, y: sideY},
        ]
      : [{x: gutterX, y: targetLaneY}, ...entryFromLane];
  return [start, ...exit, ...entry];
}

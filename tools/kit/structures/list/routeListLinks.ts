import {getCenter, type Box, type Point} from '../../core';
import {TIP_GAP} from '../common/edges';
import {clampNumber} from '../common/outline';
import type {GridCell, ListGrid} from './listGrid';
import type {ListField, ResolvedLink} from './types';

const FIRST_LANE_OFFSET = 15;
const LANE_SPACING = 7;
const LABELED_LANE_SPACING = 15;
const GUTTER_LANE_COUNT = 3;

/** Separates the two directions of a doubly linked list. */
const FIELD_SHIFT = 6;

export interface ListGeometry extends ListGrid {
  boxes: readonly Box[];
  doubly: boolean;
  laneOffsets: ReadonlyMap<ResolvedLink, number>;
}

function isDirect(
  {from, to, field}: ResolvedLink,
  cells: readonly GridCell[],
): boolean {
  const {row, column} = cells[from];
  return (
    column === undefined ||
    cells[to].column === undefined ||
    (cells[to].row === row &&
      cells[to].column === column + (field === 'next' ? 1 : -1))
  );
}

/** Returns the row under which the horizontal part of `link` runs. */
export function getLaneRow(
  {from, to, field}: ResolvedLink,
  cells: readonly GridCell[],
): number {
  return field === 'prev' && cells[from].column === 0
    ? cells[to].row
    : cells[from].row;
}

/** Gives each link that cannot be straight a distance below its row, short links first. */
export function assignLanes(
  links: readonly ResolvedLink[],
  cells: readonly GridCell[],
): Map<ResolvedLink, number> {
  const getRange = (link: ResolvedLink): [number, number] => {
    const [first, second] = [link.from, link.to].map(index =>
      cells[index].row === getLaneRow(link, cells) ? cells[index].x : -1,
    );
    return [Math.min(first, second), Math.max(first, second)];
  };
  const laneLinks = links
    .filter(link => !isDirect(link, cells))
    .map(link => ({link, range: getRange(link)}))
    .sort(
      (first, second) =>
        first.range[1] - first.range[0] - (second.range[1] - second.range[0]) ||
        Number(first.link.field === 'next') -
          Number(second.link.field === 'next'),
    );
  const spacing = laneLinks.some(({link}) => link.style.label !== undefined)
    ? LABELED_LANE_SPACING
    : LANE_SPACING;
  const offsets = new Map<ResolvedLink, number>();
  for (const {link, range} of laneLinks) {
    const occupied = laneLinks
      .filter(
        other => getLaneRow(other.link, cells) === getLaneRow(link, cells),
      )
      .filter(other => other.range[0] < range[1] && range[0] < other.range[1])
      .map(other => (offsets.get(other.link) ?? -Infinity) + spacing);
    offsets.set(link, Math.max(FIRST_LANE_OFFSET, ...occupied));
  }
  return offsets;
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
  const bottomEntry = {x: valueX, y: target.y + target.height + TIP_GAP};
  const laneOffset = geometry.laneOffsets.get(link);

  if (laneOffset === undefined) {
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
    return [
      start,
      {x, y: target.y > start.y ? target.y - TIP_GAP : bottomEntry.y},
    ];
  }

  const sourceLaneY = boxes[from].y + boxes[from].height + laneOffset;
  const targetLaneY = target.y + target.height + laneOffset;
  const entryFromLane = [{x: valueX, y: targetLaneY}, bottomEntry];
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

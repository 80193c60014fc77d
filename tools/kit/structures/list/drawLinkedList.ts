import {
  MAX_WIDTH,
  drawLine,
  drawPolylineArrow,
  drawRect,
  drawText,
  getAnchorPoint,
  getCenter,
  getDistance,
  getToneColors,
  overlay,
  translate,
  type Box,
  type Drawing,
  type Point,
} from '../../core';
import {
  assertIndex,
  formatCellValue,
  getBoxAt,
  resolveCellStyle,
} from '../../sequences/cells';
import {removeAbsent} from '../../sequences/marks';
import {
  findCheapest,
  getLineOptions,
  sortByEmphasis,
  type Route,
} from '../common/edges';
import {
  drawPlacedLabels,
  getArrowheadArea,
  getNoteText,
  placeLabels,
  requestEdgeLabel,
} from '../common/labels';
import {
  NODE_FONT,
  getNodeValue,
  type NodeStyle,
  type NodeText,
} from '../common/nodes';
import {drawFieldDot, drawNullSlash} from './fields';
import {
  LIST_NODE_HEIGHT,
  NULL_FONT,
  computeListGrid,
  type ListGrid,
} from './listGrid';
import {resolveLinks} from './listLinks';
import {drawListPointers} from './listPointers';
import {
  assignLanes,
  getFieldBox,
  getFieldPoint,
  getValueBox,
  routeListLink,
  type Lane,
  type ListGeometry,
} from './routeListLinks';
import type {
  LinkedListDrawing,
  LinkedListOptions,
  ListField,
  ResolvedLink,
} from './types';

const ROW_GAP = 12;
const DETACHED_GAP = 26;
const NOTE_HEIGHT = 15;

/** Draws the notes and pointers of `indexes`, outward from the line y = 0. */
function drawAnnotations(
  indexes: readonly number[],
  side: 'top' | 'bottom',
  nullIndex: number,
  {cells, fieldWidth, left}: ListGrid,
  options: LinkedListOptions,
): Drawing {
  const outward = side === 'top' ? -1 : 1;
  const getPoint = (index: number, distance: number): Point => ({
    x:
      cells[index].x +
      (cells[index].width -
        (options.doubly || index === nullIndex ? 0 : fieldWidth)) /
        2,
    y: outward * distance,
  });
  const notes = overlay(
    indexes.map(index => {
      const note =
        index === nullIndex
          ? undefined
          : getNodeValue(options.notes, index, index);
      const tone = (typeof note === 'object' && note.tone) || 'muted';
      return drawText(getNoteText(note), getPoint(index, 1 + NOTE_HEIGHT / 2), {
        size: 11,
        tone,
      });
    }),
  );
  const tipDistance = 2 + (notes.shapes.length > 0 ? NOTE_HEIGHT : 0);
  const pointers = indexes.flatMap(index =>
    removeAbsent(options.pointers)
      .filter(pointer => (pointer.index ?? nullIndex) === index)
      .map(pointer => ({...pointer, tip: getPoint(index, tipDistance)})),
  );
  return overlay(
    notes,
    drawListPointers(
      pointers,
      side,
      left,
      left + (options.maxWidth ?? MAX_WIDTH),
    ),
  );
}

/** Stacks the rows: annotations, nodes, link lanes, then detached nodes. */
function stackRows(
  grid: ListGrid,
  lanes: readonly Lane[],
  nullIndex: number,
  options: LinkedListOptions,
): {boxes: Box[]; rowBottoms: number[]; annotations: Drawing[]} {
  const {cells} = grid;
  const boxes: Box[] = [];
  const rowBottoms: number[] = [];
  const annotations: Drawing[] = [];
  let y = 0;

  function addNodes(indexes: readonly number[]): void {
    for (const index of indexes) {
      boxes[index] = {
        x: cells[index].x,
        y,
        width: cells[index].width,
        height: LIST_NODE_HEIGHT,
      };
    }
    y += LIST_NODE_HEIGHT;
  }

  function addAnnotations(
    indexes: readonly number[],
    side: 'top' | 'bottom',
  ): void {
    const drawing = drawAnnotations(indexes, side, nullIndex, grid, options);
    const {height} = drawing.bounds;
    annotations.push(translate(drawing, 0, side === 'top' ? y + height : y));
    y += height;
  }

  for (const row of new Set(cells.map(cell => cell.row))) {
    const indexes = [...cells.keys()].filter(index => cells[index].row === row);
    const chained = indexes.filter(index => cells[index].column !== undefined);
    const detached = indexes.filter(index => cells[index].column === undefined);
    addAnnotations(chained, 'top');
    addNodes(chained);
    rowBottoms.push(y);
    y += Math.max(
      0,
      ...lanes.filter(lane => lane.row === row).map(({offset}) => offset),
    );
    if (detached.length > 0) {
      y += DETACHED_GAP;
      addNodes(detached);
      addAnnotations(detached, 'bottom');
    }
    y += ROW_GAP;
  }
  return {boxes, rowBottoms, annotations};
}

function drawListNode(
  text: string,
  index: number,
  style: NodeStyle,
  links: readonly ResolvedLink[],
  geometry: ListGeometry,
): Drawing {
  const colors = getToneColors(style.tone, style.solid);
  const fields: ListField[] = geometry.doubly ? ['prev', 'next'] : ['next'];
  return overlay(
    drawRect(geometry.boxes[index], style),
    fields.map(field => {
      const box = getFieldBox(
        geometry.boxes[index],
        field,
        geometry.fieldWidth,
      );
      const side = field === 'next' ? 'left' : 'right';
      return [
        drawLine(
          getAnchorPoint(box, `top-${side}`),
          getAnchorPoint(box, `bottom-${side}`),
          {
            stroke: colors.stroke,
            strokeWidth: 1,
          },
        ),
        !links.some(link => link.from === index && link.field === field) &&
          drawNullSlash(getCenter(box)),
      ];
    }),
    drawText(text, getCenter(getValueBox(index, geometry)), {
      size: geometry.textSize,
      font: NODE_FONT,
      color: colors.text,
    }),
  );
}

function getLongestSegment(points: readonly Point[]): Route {
  const segments = points
    .slice(1)
    .map((point, index): [Point, Point] => [points[index], point]);
  return findCheapest(segments, segment => 1 / getDistance(...segment));
}

function drawLinks(
  links: readonly ResolvedLink[],
  geometry: ListGeometry,
  frame: Box,
): Drawing {
  const routed = sortByEmphasis(links).map(link => ({
    style: link.style,
    line: routeListLink(link, geometry),
  }));
  const lines = routed.map(({line}) => line);
  const arrowheads = lines.map(line =>
    getArrowheadArea(line[line.length - 2], line[line.length - 1]),
  );
  const labels = placeLabels(
    routed.flatMap(({style, line}) =>
      requestEdgeLabel(
        {style, line, route: getLongestSegment(line)},
        11,
        line.length > 2 ? 'on' : 'beside',
      ),
    ),
    {areas: [...geometry.boxes, ...arrowheads], lines, frame},
  );
  return overlay(
    routed.map(({style, line}) => [
      drawPolylineArrow(line, getLineOptions(style)),
      drawFieldDot(line[0], style.tone),
    ]),
    drawPlacedLabels(labels, lines),
  );
}

export function drawLinkedList(
  values: readonly NodeText[],
  options: LinkedListOptions = {},
): LinkedListDrawing {
  const {
    doubly = false,
    circular,
    detached = [],
    nullLabel = 'null',
    maxWidth: width = MAX_WIDTH,
  } = options;
  const texts = values.map(formatCellValue);
  const nullIndex = values.length;
  const chain = [...values.keys()].filter(index => !detached.includes(index));
  const links = resolveLinks(chain, nullIndex, options);
  const pointers = removeAbsent(options.pointers);
  for (const {index, label} of pointers) {
    assertIndex(
      `The index of pointer "${label}"`,
      index ?? nullIndex,
      0,
      nullIndex,
    );
  }
  const showsNull =
    chain.length === 0 ||
    links.some(({to}) => to === nullIndex) ||
    pointers.some(({index}) => (index ?? nullIndex) === nullIndex);
  const grid = computeListGrid({
    texts,
    chain,
    // A hidden null end keeps its cell, so that nodes do not move when it appears.
    nullLabel: showsNull || !circular ? nullLabel : undefined,
    fieldCount: doubly ? 2 : 1,
    width,
  });
  const lanes = assignLanes(links, grid.cells);
  const {boxes, rowBottoms, annotations} = stackRows(
    grid,
    lanes,
    nullIndex,
    options,
  );
  const geometry = {...grid, boxes, rowBottoms, doubly, lanes};
  const drawing = overlay(
    texts.map((text, index) =>
      drawListNode(
        text,
        index,
        resolveCellStyle(getNodeValue(options.tones, index, index)),
        links,
        geometry,
      ),
    ),
    showsNull &&
      drawText(
        nullLabel,
        {
          x: getCenter(boxes[nullIndex]).x,
          y: getFieldPoint(nullIndex, 'next', geometry).y,
        },
        {...NULL_FONT, tone: 'muted'},
      ),
    drawLinks(links, geometry, {
      x: grid.left,
      y: -NOTE_HEIGHT,
      width,
      height: Infinity,
    }),
    annotations,
  );
  return {...drawing, getNodeBox: index => getBoxAt(boxes, index)};
}

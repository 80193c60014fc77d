import {
  drawArrow,
  drawCircle,
  getBoundingBox,
  getCenter,
  getDistance,
  getShapeBounds,
  moveToward,
  offsetPoint,
  overlay,
  reserveSpace,
  type Box,
  type Drawing,
  type Point,
} from '../core';
import {drawClippedPolygons, drawClippedPolylines} from './clippedPaths';
import {clipPolygon, clipPolyline, isInsideBox} from './clipping';
import {
  positionAlongPolyline,
  positionAlongRay,
  positionAroundPoint,
  positionAtPoint,
  positionNearPoint,
  type PositionGenerator,
} from './labelPositions';
import {getMarkPolygons, getMarkPolylines} from './markGeometry';
import {AREA_OPACITY, getAreaStyle, getPointStyle} from './markStyles';
import type {Mark, Viewport} from './marks';
import {placeLabels} from './placeLabels';
import {sampleArc} from './sampling';

const POINT_RADIUS = 4;
const MARKER_RADIUS = 3;
const ANGLE_RADIUS = 20;
const RIGHT_ANGLE_SIZE = 10;

type MarkOf<Key extends string> = Extract<Mark, Record<Key, unknown>>;

interface RenderedMark {
  drawing?: Drawing;
  /** Absent if the mark lies outside the frame. */
  listPositions?: PositionGenerator;
  /** What labels must not cover, apart from strokes. */
  obstacles?: Box[];
}

/** Replaces point lists with single points. */
function expandMark(mark: Mark): Mark[] {
  if ('points' in mark) {
    const {points, labels, label, ...style} = mark;
    const texts = labels ?? [label];
    return points.map((point, index) => ({
      ...style,
      point,
      label: texts[index],
    }));
  }
  if ('polyline' in mark && mark.markers) {
    return [
      mark,
      ...mark.polyline.map(point => ({
        point,
        tone: mark.tone,
        radius: MARKER_RADIUS,
      })),
    ];
  }
  return [mark];
}

function renderPoint(
  mark: MarkOf<'point'>,
  {frame, toDrawing}: Viewport,
): RenderedMark {
  const {radius = POINT_RADIUS} = mark;
  const center = toDrawing(mark.point);
  if (!isInsideBox(center, frame)) {
    return {};
  }
  const drawing = drawCircle(center, radius, getPointStyle(mark));
  return {
    drawing,
    obstacles: [drawing.bounds],
    listPositions: positionAroundPoint(
      center,
      radius,
      getCenter(frame),
      mark.labelSide,
    ),
  };
}

function positionAlongVisiblePart(
  polylines: readonly Point[][],
  frame: Box,
  preferredRatio: number,
): PositionGenerator | undefined {
  const part = polylines.flatMap(points => clipPolyline(points, frame)).pop();
  return part && positionAlongPolyline(part, preferredRatio, getCenter(frame));
}

function renderVector(
  mark: MarkOf<'vector'>,
  {frame, toDrawing}: Viewport,
): RenderedMark {
  const ends = mark.vector.map(toDrawing);
  const [shaft] = clipPolyline(ends, frame);
  if (!shaft) {
    return {};
  }
  const heads = isInsideBox(ends[1], frame) ? 'end' : 'none';
  return {
    drawing: drawArrow(shaft[0], shaft[1], {...mark, label: undefined, heads}),
    listPositions: positionAlongPolyline(shaft, 0.5, getCenter(frame)),
  };
}

function getAngleOutline(
  first: Point,
  vertex: Point,
  second: Point,
  radius: number,
): Point[] {
  const [start, end] = [first, second].map(
    ({x, y}) => (Math.atan2(y - vertex.y, x - vertex.x) * 180) / Math.PI,
  );
  const sweep = ((end - start + 540) % 360) - 180;
  if (Math.abs(Math.abs(sweep) - 90) > 0.01) {
    return sampleArc(vertex, radius, [start, start + sweep]);
  }
  const [from, to] = [first, second].map(arm =>
    moveToward(vertex, arm, RIGHT_ANGLE_SIZE),
  );
  return [from, offsetPoint(from, to.x - vertex.x, to.y - vertex.y), to];
}

function renderAngle(
  mark: MarkOf<'angle'>,
  {frame, toDrawing}: Viewport,
): RenderedMark {
  const [first, vertex, second] = mark.angle.map(toDrawing);
  if (
    !isInsideBox(vertex, frame) ||
    [first, second].some(arm => getDistance(vertex, arm) === 0)
  ) {
    return {};
  }
  const outline = getAngleOutline(
    first,
    vertex,
    second,
    mark.radius ?? ANGLE_RADIUS,
  );
  return {
    drawing: overlay(
      drawClippedPolygons([[vertex, ...outline]], frame, {
        fillOpacity: AREA_OPACITY,
        ...mark,
        stroke: 'none',
      }),
      drawClippedPolylines([outline], frame, {strokeWidth: 1.25, ...mark}),
    ),
    listPositions: positionAlongRay(
      vertex,
      outline[Math.floor(outline.length / 2)],
    ),
  };
}

/** Returns null for a polygon without area. */
function getCentroid(polygon: readonly Point[]): Point | null {
  let weightSum = 0;
  let x = 0;
  let y = 0;
  polygon.forEach((from, index) => {
    const to = polygon[(index + 1) % polygon.length];
    const weight = from.x * to.y - to.x * from.y;
    weightSum += 3 * weight;
    x += (from.x + to.x) * weight;
    y += (from.y + to.y) * weight;
  });
  return Math.abs(weightSum) < 1 ? null : {x: x / weightSum, y: y / weightSum};
}

function renderArea(mark: Mark, viewport: Viewport): RenderedMark {
  const {frame} = viewport;
  const polygons = getMarkPolygons(mark, viewport);
  const drawing = drawClippedPolygons(polygons, frame, getAreaStyle(mark));
  if ('circle' in mark) {
    return {
      drawing,
      listPositions: positionAlongVisiblePart(polygons, frame, 0.15),
    };
  }
  if ('bars' in mark || mark.solid) {
    // Text has no contrast on a strong fill, so labels stay outside it.
    const top = {x: getCenter(drawing.bounds).x, y: drawing.bounds.y - 1};
    return {
      drawing,
      obstacles: polygons.map(getBoundingBox),
      listPositions: positionAtPoint(top, 'bottom'),
    };
  }
  const centroid = getCentroid(clipPolygon(polygons[0] ?? [], frame));
  return {
    drawing,
    listPositions: centroid ? positionNearPoint(centroid) : undefined,
  };
}

function renderMark(mark: Mark, viewport: Viewport): RenderedMark {
  const {frame, toDrawing} = viewport;
  if ('point' in mark) {
    return renderPoint(mark, viewport);
  }
  if ('vector' in mark) {
    return renderVector(mark, viewport);
  }
  if ('angle' in mark) {
    return renderAngle(mark, viewport);
  }
  if ('text' in mark) {
    const point = toDrawing(mark.at);
    return isInsideBox(point, frame)
      ? {listPositions: positionAtPoint(point, mark.anchor)}
      : {};
  }
  const polylines = getMarkPolylines(mark, viewport);
  if (!polylines) {
    return renderArea(mark, viewport);
  }
  const preferredRatio = 'segment' in mark || 'arc' in mark ? 0.5 : 0.9;
  return {
    drawing: drawClippedPolylines(polylines, frame, mark),
    listPositions: positionAlongVisiblePart(polylines, frame, preferredRatio),
  };
}

/**
 * Draws `marks` over `axes` in their order, then the points, then the labels.
 * Labels stay in `labelArea`, so the bounds do not depend on the marks.
 */
export function drawMarks(
  marks: readonly Mark[],
  viewport: Viewport,
  axes: Drawing,
  labelArea: Box,
): Drawing {
  const rendered = marks
    .flatMap(expandMark)
    .map(mark => ({mark, ...renderMark(mark, viewport)}));
  const background = overlay(
    reserveSpace(labelArea),
    axes,
    rendered.map(({mark, drawing}) => !('point' in mark) && drawing),
    rendered.map(({mark, drawing}) => 'point' in mark && drawing),
  );
  const requests = rendered.flatMap(({mark, listPositions}) => {
    const text = 'text' in mark ? mark.text : mark.label;
    return text === undefined || text === '' || !listPositions
      ? []
      : [{text, tone: mark.tone, listPositions}];
  });
  const obstacles = [
    ...axes.shapes.filter(shape => shape.type === 'text').map(getShapeBounds),
    ...rendered.flatMap(item => item.obstacles ?? []),
  ];
  return overlay(
    background,
    placeLabels(requests, background, obstacles, labelArea),
  );
}

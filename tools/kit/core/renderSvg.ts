import {FONTS} from '@shared/theme/fonts';
import {inflateBox, uniteBoxes} from './geometry';
import {getLineBox, getShapeBounds} from './shapeGeometry';
import {
  escapeText,
  formatCoordinate,
  formatElement,
  formatPaint,
  type Attributes,
} from './svgMarkup';
import {splitTextRuns, type TextRun} from './textMetrics';
import type {
  Box,
  Drawing,
  DrawingKind,
  Point,
  Shape,
  ShapeStyle,
  TextShape,
} from './types';

// Covers the usual strokes, so that a change of tone does not resize a figure.
const MIN_MARGIN = 1;
const ROUNDING_TOLERANCE = 1e-6;

export interface RenderedSvg {
  svg: string;
  width: number;
  height: number;
  kind: DrawingKind;
}

function formatPoints(points: readonly Point[]): string {
  return points
    .map(({x, y}) => `${formatCoordinate(x)},${formatCoordinate(y)}`)
    .join(' ');
}

function getStyleAttributes(style: ShapeStyle): Attributes {
  const {fill, fillOpacity, stroke, strokeWidth = 1, dashed} = style;
  return {
    fill: formatPaint(fill),
    'fill-opacity': fillOpacity,
    stroke: formatPaint(stroke),
    'stroke-width': stroke && strokeWidth !== 1 ? strokeWidth : undefined,
    'stroke-dasharray': dashed
      ? `3 ${formatCoordinate(2.5 + strokeWidth)}`
      : undefined,
  };
}

function renderTextRun(shape: TextShape, run: TextRun): string {
  const attributes = {
    x: shape.x,
    y: shape.y + run.baselineShift,
    fill: formatPaint(shape.fill),
    'font-size': run.size,
    'font-family': run.font === 'regular' ? undefined : FONTS[run.font],
    'text-anchor': shape.align === 'middle' ? undefined : shape.align,
  };
  return formatElement('text', attributes, escapeText(run.text));
}

// Separate elements, because react-native-svg drops a space between two tspans.
function renderTextRuns(shape: TextShape): string {
  const runs = splitTextRuns(shape.text, shape);
  if (runs.length === 1) {
    return renderTextRun(shape, runs[0]);
  }
  let markup = '';
  let left = getLineBox(shape).x;
  for (const run of runs) {
    if (run.text.trim() !== '') {
      markup += renderTextRun(
        {...shape, x: left + run.width / 2, align: 'middle'},
        run,
      );
    }
    left += run.width;
  }
  return markup;
}

function renderText(shape: TextShape): string {
  if (!shape.rotation) {
    return renderTextRuns(shape);
  }
  const rotation = [shape.rotation, shape.x, shape.y]
    .map(formatCoordinate)
    .join(' ');
  return formatElement(
    'g',
    {transform: `rotate(${rotation})`},
    renderTextRuns(shape),
  );
}

function renderShape(shape: Shape): string {
  switch (shape.type) {
    case 'text':
      return renderText(shape);
    case 'image': {
      const {x, y, width, height, href} = shape;
      return formatElement('image', {
        x,
        y,
        width,
        height,
        preserveAspectRatio: 'none',
        href,
      });
    }
    case 'rect': {
      const {x, y, width, height, radius} = shape;
      return formatElement('rect', {
        x,
        y,
        width,
        height,
        rx: radius || undefined,
        ...getStyleAttributes(shape),
      });
    }
    case 'circle':
      return formatElement('circle', {
        cx: shape.x,
        cy: shape.y,
        r: shape.radius,
        ...getStyleAttributes(shape),
      });
    case 'ellipse':
      return formatElement('ellipse', {
        cx: shape.x,
        cy: shape.y,
        rx: shape.radiusX,
        ry: shape.radiusY,
        ...getStyleAttributes(shape),
      });
    case 'polyline':
    case 'polygon':
      return formatElement(shape.type, {
        points: formatPoints(shape.points),
        ...getStyleAttributes(shape),
      });
    case 'path':
      return formatElement('path', {
        d: shape.segments
          .map(({command, points}) => command + formatPoints(points))
          .join(''),
        ...getStyleAttributes(shape),
      });
  }
}

function getStrokeBounds(shape: Shape): Box[] {
  return 'stroke' in shape && shape.stroke
    ? [inflateBox(getShapeBounds(shape), (shape.strokeWidth ?? 1) / 2)]
    : [];
}

/** Returns the bounds with room for strokes. react-native-svg needs whole sizes. */
export function getViewBox(drawing: Drawing): Box {
  const box = uniteBoxes([
    inflateBox(drawing.bounds, MIN_MARGIN),
    ...drawing.shapes.flatMap(getStrokeBounds),
  ]);
  return {
    ...box,
    width: Math.ceil(box.width - ROUNDING_TOLERANCE),
    height: Math.ceil(box.height - ROUNDING_TOLERANCE),
  };
}

export function renderSvg(drawing: Drawing): RenderedSvg {
  return renderSvgRegion(drawing, getViewBox(drawing));
}

export function renderSvgRegion(drawing: Drawing, viewBox: Box): RenderedSvg {
  const {x, y, width, height} = viewBox;
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width,
    height,
    viewBox: [x, y, width, height].map(formatCoordinate).join(' '),
  };
  const inheritedAttributes = {
    fill: 'none',
    'stroke-linecap': 'round',
    'stroke-linejoin': 'round',
    'font-family': FONTS.regular,
    'text-anchor': 'middle',
  };
  const content = formatElement(
    'g',
    inheritedAttributes,
    drawing.shapes.map(renderShape).join(''),
  );
  return {
    svg: formatElement('svg', attributes, content),
    width,
    height,
    kind: drawing.kind,
  };
}

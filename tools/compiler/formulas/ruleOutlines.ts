import type {LiteElement} from '@mathjax/src/js/adaptors/lite/Element.js';

// Paths here are in MathJax's coordinates (y points up) and run anticlockwise,
// as the font's do. With the opposite winding, a rule that overlaps a glyph
// would cut a hole in it.

type Point = [x: number, y: number];

// MathJax's style sheet, not its SVG, holds these values for table rules.
const TABLE_RULE_THICKNESS = 70;
const DASH_LENGTH = 140;

function formatPolygon(points: Point[]): string {
  return `M${points.map(point => point.join(' ')).join('L')}Z`;
}

function getNumbers(element: LiteElement, names: string[]): number[] {
  return names.map(name => Number(element.attributes[name] ?? 0));
}

function getThickness(element: LiteElement): number {
  return Number(element.attributes['stroke-width'] ?? TABLE_RULE_THICKNESS);
}

function outlineStroke(
  element: LiteElement,
  [x1, y1]: Point,
  [x2, y2]: Point,
): string {
  const length = Math.hypot(x2 - x1, y2 - y1);
  const halfThickness = getThickness(element) / 2;
  const getPoint = (along: number, across: number): Point => [
    x1 + ((x2 - x1) * along - (y2 - y1) * across) / length,
    y1 + ((y2 - y1) * along + (x2 - x1) * across) / length,
  ];
  const isDashed = element.attributes.class === 'mjx-dashed';
  const dashLength = isDashed ? DASH_LENGTH : length;
  let path = '';
  for (let start = 0; start < length; start += 2 * dashLength) {
    const end = Math.min(start + dashLength, length);
    path += formatPolygon([
      getPoint(start, -halfThickness),
      getPoint(end, -halfThickness),
      getPoint(end, halfThickness),
      getPoint(start, halfThickness),
    ]);
  }
  return path;
}

export function outlineLine(line: LiteElement): string {
  const [x1, y1, x2, y2] = getNumbers(line, ['x1', 'y1', 'x2', 'y2']);
  return outlineStroke(line, [x1, y1], [x2, y2]);
}

export function outlineRect(rect: LiteElement): string {
  const [left, bottom, width, height] = getNumbers(rect, [
    'x',
    'y',
    'width',
    'height',
  ]);
  const right = left + width;
  const top = bottom + height;
  const isFrame =
    rect.attributes.fill === 'none' || 'data-frame' in rect.attributes;
  if (!isFrame) {
    return formatPolygon([
      [left, bottom],
      [right, bottom],
      [right, top],
      [left, top],
    ]);
  }
  const corner = getThickness(rect) / 2;
  return [
    outlineStroke(rect, [left - corner, bottom], [right + corner, bottom]),
    outlineStroke(rect, [left - corner, top], [right + corner, top]),
    outlineStroke(rect, [left, bottom], [left, top]),
    outlineStroke(rect, [right, bottom], [right, top]),
  ].join('');
}

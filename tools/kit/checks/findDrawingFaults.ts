import {
  MAX_FIGURE_HEIGHT,
  MAX_FIGURE_WIDTH,
  MIN_TEXT_SIZE,
  findUnsupportedCharacters,
  getCorners,
  getViewBox,
  type Box,
  type Drawing,
  type Shape,
  type TextShape,
} from '../core';
import {findPlacementFaults, formatLabelFault} from './findPlacementFaults';
import {getInkOutline} from './inkBox';
import {containsPoint} from '../core/outlines';

function hasNonFiniteNumber(value: unknown): boolean {
  if (typeof value === 'number') {
    return !Number.isFinite(value);
  }
  return (
    typeof value === 'object' &&
    value !== null &&
    Object.values(value).some(hasNonFiniteNumber)
  );
}

function findInvalidValues(shape: Shape): string[] {
  const subject =
    shape.type === 'text'
      ? `The label "${shape.text}"`
      : `A shape of type ${shape.type}`;
  const faults: string[] = [];
  if (hasNonFiniteNumber(shape)) {
    faults.push(`${subject} has a NaN or infinite coordinate.`);
  }
  if ('width' in shape && (shape.width < 0 || shape.height < 0)) {
    faults.push(
      `${subject} has the negative size ${shape.width} × ${shape.height}.`,
    );
  }
  for (const paint of [
    'fill' in shape && shape.fill,
    'stroke' in shape && shape.stroke,
  ]) {
    if (paint && paint.startsWith('#') && !/^#[\da-f]{6}$/i.test(paint)) {
      faults.push(
        `${subject} has the color ${paint}; a literal color must be #rrggbb.`,
      );
    }
  }
  return faults;
}

function findSizeFaults({width, height}: Box): string[] {
  const faults: string[] = [];
  if (width > MAX_FIGURE_WIDTH) {
    faults.push(
      `The drawing is ${width} px wide; the maximum is ${MAX_FIGURE_WIDTH}.`,
    );
  }
  if (height > MAX_FIGURE_HEIGHT) {
    faults.push(
      `The drawing is ${height} px high; the maximum is ${MAX_FIGURE_HEIGHT}.`,
    );
  }
  return faults;
}

function findTextFaults(label: TextShape, viewBox: Box): string[] {
  const faults: string[] = [];
  if (label.size < MIN_TEXT_SIZE) {
    faults.push(`is ${label.size} px; the minimum is ${MIN_TEXT_SIZE}.`);
  }
  const unsupportedCharacters = findUnsupportedCharacters(label.text);
  if (unsupportedCharacters.length > 0) {
    faults.push(
      `has unsupported characters: ${unsupportedCharacters.join(' ')}.`,
    );
  }
  if (/undefined|\[object /.test(label.text)) {
    faults.push('holds a value that was not formatted as text.');
  }
  if (
    !getInkOutline(label).every(corner =>
      containsPoint([getCorners(viewBox)], corner),
    )
  ) {
    faults.push("is clipped by the drawing's bounds.");
  }
  return faults.map(fault => formatLabelFault(label, fault));
}

/** Lists what would make `drawing` hard to read on a phone, in either theme. */
export function findDrawingFaults(drawing: Drawing): string[] {
  const {shapes, bounds} = drawing;
  if (shapes.length === 0) {
    return ['The drawing has no shapes.'];
  }
  const invalidValues = shapes.flatMap(findInvalidValues);
  if (invalidValues.length > 0) {
    return [...new Set(invalidValues)];
  }
  if (hasNonFiniteNumber(bounds)) {
    return ['The drawing has NaN or infinite bounds.'];
  }
  const viewBox = getViewBox(drawing);
  const labels = shapes.filter(shape => shape.type === 'text');
  return [
    ...new Set([
      ...findSizeFaults(viewBox),
      ...labels.flatMap(label => findTextFaults(label, viewBox)),
      ...findPlacementFaults(shapes),
    ]),
  ];
}

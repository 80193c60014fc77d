import {
  getAnchorPoint,
  getBoundingBox,
  getCenter,
  hasOverlap,
  inflateBox,
  rotatePoint,
  type Box,
  type Point,
  type Shape,
  type TextShape,
} from '../core';
import {MIN_CONTRAST, getContrast} from '../core/contrast';
import {getInkBox, getInkOutline} from './inkBox';
import {containsPoint, getOutlines, intersectsOutlines} from '../core/outlines';

interface OutlinedShape {
  shape: Shape;
  outlines: (readonly Point[])[];
}

function getStrokeRadius(shape: Shape): number {
  return 'stroke' in shape && shape.stroke ? (shape.strokeWidth ?? 1) / 2 : 0;
}

function isOpaque(shape: Shape): boolean {
  if (shape.type === 'text' || shape.type === 'image') {
    return shape.type === 'image';
  }
  return shape.fill !== undefined && (shape.fillOpacity ?? 1) === 1;
}

function isContainer(shape: Shape): boolean {
  const isFramed = getStrokeRadius(shape) > 0;
  if (['rect', 'circle', 'ellipse'].includes(shape.type)) {
    return isFramed || isOpaque(shape);
  }
  return isFramed && isOpaque(shape);
}

// Lines in the grid color are too faint to hinder reading.
function hasStrongStroke(shape: Shape): boolean {
  return (
    'stroke' in shape && shape.stroke !== undefined && shape.stroke !== 'grid'
  );
}

/** Drops the shapes that an opaque shape hides across all of `inkBox`. */
function removeHiddenShapes(
  inkBox: Box,
  shapesBelow: OutlinedShape[],
): OutlinedShape[] {
  const backingIndex = shapesBelow.findLastIndex(
    ({shape, outlines}) =>
      isOpaque(shape) &&
      containsPoint(outlines, getCenter(inkBox)) &&
      !intersectsOutlines(inkBox, outlines),
  );
  return shapesBelow.slice(Math.max(0, backingIndex));
}

function findCollisionFaults(
  inkBox: Box,
  {shape, outlines}: OutlinedShape,
  order: 'below' | 'above',
): string[] {
  const crossesLabel = intersectsOutlines(
    inflateBox(inkBox, getStrokeRadius(shape) / 2),
    outlines,
  );
  const containsLabel = containsPoint(outlines, getCenter(inkBox));
  const overlapsLabel = crossesLabel || containsLabel;
  if (shape.type === 'text') {
    return order === 'above' && overlapsLabel
      ? [`overlaps the label "${shape.text}".`]
      : [];
  }
  if (order === 'above' && isOpaque(shape) && overlapsLabel) {
    return [`is covered by a later ${shape.type}.`];
  }
  if (crossesLabel && containsLabel && isContainer(shape)) {
    return [`overflows its ${shape.type}.`];
  }
  if (crossesLabel && hasStrongStroke(shape)) {
    return ['has a line through it: move it, or set `plate: true`.'];
  }
  return [];
}

function findContrastFaults(
  label: TextShape,
  shapesBelow: OutlinedShape[],
): string[] {
  const samples = (['left', 'center', 'right'] as const).map(anchor =>
    shapesBelow
      .filter(({outlines}) =>
        containsPoint(outlines, getAnchorPoint(getInkBox(label), anchor)),
      )
      .map(({shape}) => shape),
  );
  if (samples.flat().some(shape => shape.type === 'image')) {
    return ['has an unknown contrast on an image: set `plate: true`.'];
  }
  return (['light', 'dark'] as const).flatMap(scheme => {
    const contrasts = samples.map(shapes =>
      getContrast(
        label.fill,
        shapes.filter(shape => shape.type !== 'text' && shape.type !== 'image'),
        scheme,
      ),
    );
    const contrast = Math.min(...contrasts);
    return contrast < MIN_CONTRAST
      ? [
          `has a contrast of ${contrast.toFixed(2)} in the ${scheme} theme; the minimum is ${MIN_CONTRAST}.`,
        ]
      : [];
  });
}

/** Rotates `neighbor` into the frame in which `label` is horizontal. */
function alignWithLabel(
  {shape, outlines}: OutlinedShape,
  label: TextShape,
): OutlinedShape {
  const {rotation} = label;
  return {
    shape,
    outlines: rotation
      ? outlines.map(outline =>
          outline.map(point => rotatePoint(point, label, -rotation)),
        )
      : outlines,
  };
}

export function formatLabelFault(label: TextShape, fault: string): string {
  return `The label "${label.text}" ${fault}`;
}

/** Checks each label against the shapes that are painted below and above it. */
export function findPlacementFaults(shapes: readonly Shape[]): string[] {
  const outlinedShapes = shapes.map((shape, index) => {
    const outlines =
      shape.type === 'text' ? [getInkOutline(shape)] : getOutlines(shape);
    return {
      shape,
      index,
      outlines,
      bounds: inflateBox(
        getBoundingBox(outlines.flat()),
        getStrokeRadius(shape),
      ),
    };
  });
  return outlinedShapes.flatMap(({shape: label, index, bounds}) => {
    if (label.type !== 'text') {
      return [];
    }
    const inkBox = getInkBox(label);
    const neighbors = outlinedShapes.filter(other =>
      hasOverlap(other.bounds, bounds),
    );
    const shapesBelow = removeHiddenShapes(
      inkBox,
      neighbors
        .filter(other => other.index < index)
        .map(other => alignWithLabel(other, label)),
    );
    const shapesAbove = neighbors
      .filter(other => other.index > index)
      .map(other => alignWithLabel(other, label));
    return [
      ...shapesBelow.flatMap(other =>
        findCollisionFaults(inkBox, other, 'below'),
      ),
      ...shapesAbove.flatMap(other =>
        findCollisionFaults(inkBox, other, 'above'),
      ),
      ...findContrastFaults(label, shapesBelow),
    ].map(fault => formatLabelFault(label, fault));
  });
}

import {
  getShapeBounds,
  type Box,
  type Drawing,
  type Point,
  type TextShape,
} from '@kit';

export function getLabels(drawing: Drawing): TextShape[] {
  return drawing.shapes.filter(shape => shape.type === 'text');
}

export function getTexts(drawing: Drawing): string[] {
  return getLabels(drawing).map(({text}) => text);
}

export function getLabel(drawing: Drawing, text: string): TextShape {
  const label = getLabels(drawing).find(shape => shape.text === text);
  if (!label) {
    throw new Error(`The drawing has no label "${text}".`);
  }
  return label;
}

export function getLabelBox(drawing: Drawing, text: string): Box {
  return getShapeBounds(getLabel(drawing, text));
}

export function getArrowTips(drawing: Drawing): Point[] {
  return drawing.shapes.flatMap(shape =>
    shape.type === 'polygon' ? [shape.points[0]] : [],
  );
}

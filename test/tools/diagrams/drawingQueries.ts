import {flattenPath, type Drawing, type Paint, type Point} from '@kit';

export function listTexts({shapes}: Drawing): string[] {
  return shapes.flatMap(shape => (shape.type === 'text' ? [shape.text] : []));
}

export function listSubpaths({shapes}: Drawing, stroke: Paint): Point[][] {
  return shapes.flatMap(shape =>
    shape.type === 'path' && shape.stroke === stroke
      ? flattenPath(shape.segments)
      : [],
  );
}

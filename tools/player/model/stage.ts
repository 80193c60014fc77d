import type {Box, Drawing, Point} from '@kit';
import {createGridGestures} from '../fields/gridEditing';
import {createPointsTarget} from '../fields/pointsEditing';
import type {AnyInput, Example} from './definition';
import {
  createTarget,
  extractTargets,
  type Gestures,
  type Scene,
  type Target,
} from './targets';
import type {Trace} from './trace';

/** Each method returns an invisible drawing, to be overlaid on the visible one. */
export interface Stage<Input> {
  input: Input;
  /** `label` is the Polish accessible name. */
  createButton(
    box: Box,
    label: string,
    onTap: () => Partial<Input> | undefined,
  ): Drawing;
  createTouchArea(box: Box, gestures: Gestures<Partial<Input>>): Drawing;
  /** `project` converts the field's coordinates to the drawing's. */
  editPoints(
    fieldName: keyof Input & string,
    project: (point: Point) => Point,
  ): Drawing;
  /** `box` covers exactly the grid's cells. */
  editGrid(fieldName: keyof Input & string, box: Box): Drawing;
}

/** A grid field's name to the symbol of its selected brush. */
export type BrushSelection = Record<string, string | undefined>;

function createFieldTarget<Value>(
  fieldName: string,
  target: Target<Value>,
): Drawing {
  const createPatch = (value: Value | undefined): AnyInput | undefined =>
    value === undefined ? undefined : {[fieldName]: value};
  return createTarget<AnyInput>({
    ...target,
    fieldName,
    onTap: position => createPatch(target.onTap?.(position)),
    onDrag: (position, start, path) =>
      createPatch(target.onDrag?.(position, start, path)),
  });
}

export function createStage(
  {fields}: Example,
  input: AnyInput,
  brushes: BrushSelection,
): Stage<AnyInput> {
  return {
    input,
    createButton: (box, label, onTap) => createTarget({box, label, onTap}),
    createTouchArea: (box, gestures) => createTarget({box, ...gestures}),
    editPoints(fieldName, project) {
      const field = fields[fieldName];
      if (field?.kind !== 'points') {
        throw new Error(`fieldName "${fieldName}" is not a points field.`);
      }
      return createFieldTarget(
        fieldName,
        createPointsTarget(field, input[fieldName] as Point[], project),
      );
    },
    editGrid(fieldName, box) {
      const field = fields[fieldName];
      if (field?.kind !== 'grid') {
        throw new Error(`fieldName "${fieldName}" is not a grid field.`);
      }
      const gestures = createGridGestures(
        field,
        input[fieldName] as string[],
        box,
        brushes[fieldName],
      );
      return createFieldTarget(fieldName, {box, ...gestures});
    },
  };
}

export function drawStep(
  example: Example,
  {input, steps}: Trace,
  stepIndex: number,
  brushes: BrushSelection = {},
): Scene<AnyInput> {
  return extractTargets(
    example.draw(steps[stepIndex].state, createStage(example, input, brushes)),
  );
}

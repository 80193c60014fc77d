import {
  MAX_FIGURE_WIDTH,
  getViewBox,
  inflateBox,
  uniteBoxes,
  type Box,
  type Drawing,
} from '@tools/kit/core';
import type {Example} from '../../model/definition';
import {drawStep} from '../../model/stage';
import {sampleIndices, type Trace} from '../../model/trace';

const MIN_SAMPLE_SIZE = 5;
const SAMPLE_SIZES = [MIN_SAMPLE_SIZE, 30, 200];
const MEASUREMENT_BUDGET_MS = 60;
// Steps are centered when sharing coordinates would shrink them more than this.
const MAX_SHARED_WIDTH_RATIO = 1.1;

/** The area that holds the drawing of every step. */
export interface Frame {
  box: Box;
  isCentered: boolean;
}

export function measureFrame(example: Example, trace: Trace): Frame {
  const deadline = performance.now() + MEASUREMENT_BUDGET_MS;
  const boxes: Box[] = [];
  for (const stepIndex of new Set(
    SAMPLE_SIZES.flatMap(size => sampleIndices(trace.steps.length, size)),
  )) {
    if (boxes.length >= MIN_SAMPLE_SIZE && performance.now() > deadline) {
      break;
    }
    boxes.push(getViewBox(drawStep(example, trace, stepIndex).drawing));
  }
  const shared = uniteBoxes(boxes);
  const largest = uniteBoxes(boxes.map(box => ({...box, x: 0, y: 0})));
  const isCentered =
    example.centered ??
    shared.width >
      Math.max(MAX_FIGURE_WIDTH, largest.width) * MAX_SHARED_WIDTH_RATIO;
  return {box: isCentered ? largest : shared, isCentered};
}

export function widenToStage(
  box: Box,
  minWidth: number = MAX_FIGURE_WIDTH,
): Box {
  return inflateBox(box, Math.max(0, minWidth - box.width) / 2, 0);
}

/** An unmeasured step may exceed the frame. It then shrinks, and the stage keeps its size. */
export function getStepViewBox(
  {box, isCentered}: Frame,
  drawing: Drawing,
): Box {
  const own = getViewBox(drawing);
  if (!isCentered) {
    return uniteBoxes([widenToStage(box), own]);
  }
  return {
    ...widenToStage(own, widenToStage(box).width),
    height: Math.max(own.height, box.height),
  };
}

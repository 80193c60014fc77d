import {findDrawingFaults} from '@tools/kit/checks/findDrawingFaults';
import {getCenter} from '@tools/kit/core';
import type {ArticleDirectory} from '@tools/library/articleDirectories';
import {
  getCurrentLines,
  getPseudocode,
  type Example,
  type Step,
} from '../model/definition';
import {InputError, catchInputError} from '../model/InputError';
import {drawStep} from '../model/stage';
import {recordTrace, sampleIndices, type Trace} from '../model/trace';
import {describeException, type Fault} from './faults';

const DRAWN_STEP_COUNT = 40;
const INSPECTED_STEP_COUNT = 6;
const TAPPED_TARGET_COUNT = 3;
const MAX_MESSAGE_LENGTH = 220;
const BROKEN_VALUE_PATTERN = /\b(undefined|NaN|null|Infinity)\b|\[object /;
// An article on floating point may name NaN, in Polish quotation marks.
const QUOTATION_PATTERN = /„[^”]*”/g;

function findStepFaults(step: Step, lineCount: number): string[] {
  const faults: string[] = [];
  if (step.message.trim() === '') {
    faults.push('The message is empty.');
  }
  if (step.message.length > MAX_MESSAGE_LENGTH) {
    faults.push(
      `The message has ${step.message.length} characters; the limit is ${MAX_MESSAGE_LENGTH}.`,
    );
  }
  const counterTexts = Object.entries(step.counters ?? {}).map(
    ([label, value]) => `${label}: ${value}`,
  );
  for (const text of [
    step.message,
    ...counterTexts.map(counterText => counterText.replace('Infinity', '∞')),
  ]) {
    const match = BROKEN_VALUE_PATTERN.exec(
      text.replace(QUOTATION_PATTERN, ''),
    );
    if (match) {
      faults.push(`The text "${text}" contains ${match[0]}.`);
    }
  }
  for (const line of getCurrentLines(step)) {
    if (!Number.isInteger(line) || line < 1 || line > lineCount) {
      faults.push(
        `line ${line} is outside the pseudocode's range, 1 to ${lineCount}.`,
      );
    }
  }
  return faults;
}

/** Applies a sample of the last step's taps, and each action, to expose exceptions. */
function exerciseInteractions(example: Example, trace: Trace): void {
  const lastIndex = trace.steps.length - 1;
  const {targets} = drawStep(example, trace, lastIndex);
  const patches = [
    ...sampleIndices(targets.length, TAPPED_TARGET_COUNT)
      .map(index => targets[index].target)
      .map(target => target.onTap?.(getCenter(target.box))),
    ...Object.values(example.actions ?? {}).map(getPatch =>
      getPatch(trace.input, trace.steps[lastIndex].state),
    ),
  ];
  for (const patch of patches) {
    const result = catchInputError(() =>
      recordTrace(example, {...trace.input, ...patch}),
    );
    if (!(result instanceof InputError)) {
      drawStep(example, result, result.steps.length - 1);
    }
  }
}

export function findTraceFaults(
  example: Example,
  trace: Trace,
  article: ArticleDirectory,
): Fault[] {
  const {steps, input} = trace;
  const lineCount = getPseudocode(example, input).length;
  const faults: Fault[] = steps.flatMap((step, stepIndex) =>
    findStepFaults(step, lineCount).map(message => ({
      message,
      context: `step ${stepIndex + 1}`,
    })),
  );
  const inspectedIndices = sampleIndices(steps.length, INSPECTED_STEP_COUNT);
  for (const stepIndex of new Set([
    ...inspectedIndices,
    ...sampleIndices(steps.length, DRAWN_STEP_COUNT),
  ])) {
    const context = `drawing of step ${stepIndex + 1}`;
    try {
      const {drawing} = drawStep(example, trace, stepIndex);
      if (inspectedIndices.includes(stepIndex)) {
        faults.push(
          ...findDrawingFaults(drawing).map(message => ({message, context})),
        );
      }
    } catch (error) {
      return [...faults, {...describeException(error, article), context}];
    }
  }
  exerciseInteractions(example, trace);
  return faults;
}

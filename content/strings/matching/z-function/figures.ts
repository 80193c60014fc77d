import {addLegend, drawArrayRows, type ArrayRow, type CellTone} from '@kit';

const TEXT = 'aabaabaaab';
const LOOKUP_INDEX = 6;

interface Step {
  index: number;
  /** The half-open window before the step. */
  left: number;
  right: number;
  knownLength: number;
  length: number;
}

function traceZFunction(text: string): Step[] {
  const z = [text.length];
  const steps: Step[] = [];
  let left = 0;
  let right = 0;
  for (let index = 1; index < text.length; index++) {
    const knownLength =
      index < right ? Math.min(z[index - left], right - index) : 0;
    let length = knownLength;
    while (
      index + length < text.length &&
      text[length] === text[index + length]
    ) {
      length++;
    }
    z.push(length);
    steps.push({index, left, right, knownLength, length});
    if (index + length > right) {
      left = index;
      right = index + length;
    }
  }
  return steps;
}

const steps = traceZFunction(TEXT);
const zValues = [TEXT.length, ...steps.map(({length}) => length)];
const lookup = steps[LOOKUP_INDEX - 1];
const sourceIndex = lookup.index - lookup.left;

export const windowLookup = drawArrayRows([
  {
    label: 's',
    values: TEXT,
    indexes: true,
    tones: index =>
      lookup.index <= index &&
      index < lookup.right && {tone: 'primary', dashed: true},
    ranges: [
      {
        from: lookup.left,
        to: lookup.right - 1,
        label: `okno [${lookup.left}, ${lookup.right})`,
      },
      {
        from: 0,
        to: lookup.right - lookup.left - 1,
        label: 'prefiks równy oknu',
        side: 'bottom',
      },
      {
        from: lookup.index,
        to: lookup.right - 1,
        label: `r − i = ${lookup.right - lookup.index}`,
        side: 'bottom',
        tone: 'primary',
      },
    ],
  },
  {
    label: 'Z',
    values: zValues.map((value, index) =>
      index <= lookup.index ? value : null,
    ),
    tones: {[sourceIndex]: 'accent', [lookup.index]: 'primary'},
    arcs: [
      {
        from: sourceIndex,
        to: lookup.index,
        label: `min(${zValues[sourceIndex]}, ${lookup.right - lookup.index})`,
        side: 'bottom',
        tone: 'accent',
      },
    ],
  },
]);

function getTraceTone({knownLength, length}: Step, index: number): CellTone {
  if (index < knownLength) {
    return {tone: 'primary', dashed: true};
  }
  return index < length ? 'success' : {tone: 'danger', solid: true};
}

function createTraceRow(step: Step): ArrayRow {
  return {
    label: `Z[${step.index}] = ${step.length}`,
    values: TEXT.slice(0, Math.min(step.length + 1, TEXT.length - step.index)),
    offset: step.index,
    tones: index => getTraceTone(step, index),
  };
}

export const trace = addLegend(
  drawArrayRows(
    [{label: 's', values: TEXT, indexes: true}, ...steps.map(createTraceRow)],
    {rowGap: 4},
  ),
  [
    {tone: 'success', label: 'zgodny'},
    {tone: 'danger', solid: true, label: 'niezgodny'},
    {tone: 'primary', dashed: true, label: 'znany z okna'},
  ],
);

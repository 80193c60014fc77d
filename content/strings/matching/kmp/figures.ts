import {addLegend, drawArrayRows, type ArrayRow, type CellTone} from '@kit';
import {getPatternOffset, isComparison, searchKmp} from './algorithm';

const TEXT = 'ababaabaabac';
const PATTERN = 'abaaba';

const states = [...searchKmp(TEXT, PATTERN)];
const {prefixFunction} = states[states.length - 1];
const comparisons = states.filter(
  state => state.phase === 'search' && isComparison(state),
);

function createPrefixRow(borderLength: number, end: number): ArrayRow {
  return {
    label: `π[${end}] = ${borderLength}`,
    values: PATTERN.slice(0, end + 1),
    tones: index =>
      index < borderLength
        ? 'primary'
        : index > end - borderLength && {tone: 'accent', dashed: true},
  };
}

export const prefixTable = addLegend(
  drawArrayRows(prefixFunction.map(createPrefixRow), {
    cellHeight: 29,
    rowGap: 5,
  }),
  [
    {tone: 'primary', label: 'prefiks'},
    {tone: 'accent', dashed: true, label: 'równy mu sufiks'},
  ],
);

function createAlignmentRow(offset: number): ArrayRow {
  const rowStates = comparisons.filter(
    state => getPatternOffset(state) === offset,
  );
  const tones = new Array<CellTone>(rowStates[0].matched).fill({
    tone: 'primary',
    dashed: true,
  });
  for (const {action} of rowStates) {
    tones.push(action === 'extend' ? 'success' : {tone: 'danger', solid: true});
  }
  return {
    label: `od ${offset}`,
    values: PATTERN.slice(0, TEXT.length - offset),
    offset,
    tones,
    tone: 'muted',
  };
}

const offsets = [...new Set(comparisons.map(getPatternOffset))];

export const alignments = addLegend(
  drawArrayRows(
    [
      {label: 't', values: TEXT, indexes: true},
      ...offsets.map(createAlignmentRow),
    ],
    {rowGap: 5},
  ),
  [
    {tone: 'success', label: 'zgodny'},
    {tone: 'danger', solid: true, label: 'niezgodny'},
    {tone: 'primary', dashed: true, label: 'zachowany'},
  ],
);

import {
  addLegend,
  drawArrayRows,
  drawBars,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  SAMPLE_VALUES,
  SAMPLE_WINDOW_SIZE,
  traceWindowMaxima,
  type State,
} from './algorithm';

const WINDOW_VALUES = [4, 9, 3, 7, 2, 5, 1, 3];

function listOutputStates(values: number[], windowSize: number): State[] {
  return [...traceWindowMaxima(values, windowSize)].filter(
    ({action}) => action === 'output',
  );
}

function getValueTone(state: State, index: number): CellTone {
  if (index === state.candidates[0]) {
    return {tone: 'success', solid: true};
  }
  return state.candidates.includes(index)
    ? 'warning'
    : {tone: 'neutral', dashed: true};
}

function addCandidateLegend(drawing: Drawing): Drawing {
  return addLegend(drawing, [
    {tone: 'success', solid: true, label: 'maksimum'},
    {tone: 'warning', label: 'dalszy kandydat'},
    {tone: 'neutral', dashed: true, label: 'wyparty'},
  ]);
}

const [windowState] = listOutputStates(WINDOW_VALUES, WINDOW_VALUES.length);

export const candidates = addCandidateLegend(
  drawBars(WINDOW_VALUES, {
    indexes: false,
    tones: index => getValueTone(windowState, index),
    pointers: [
      {index: 0, label: 'najstarszy'},
      {index: windowState.index, label: 'najnowszy'},
    ],
  }),
);

export const trace = addCandidateLegend(
  drawArrayRows(
    [
      {label: 'a', values: SAMPLE_VALUES, indexes: true},
      ...listOutputStates(SAMPLE_VALUES, SAMPLE_WINDOW_SIZE).map(state => {
        const offset = state.index - SAMPLE_WINDOW_SIZE + 1;
        return {
          label: `i = ${state.index}`,
          values: SAMPLE_VALUES.slice(offset, state.index + 1),
          offset,
          tones: (index: number) => getValueTone(state, offset + index),
        };
      }),
    ],
    {cellHeight: 28},
  ),
);

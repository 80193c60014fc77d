import {
  addTitle,
  drawArray,
  drawArrow,
  drawPlot,
  drawTextBox,
  getAnchorPoint,
  getCenter,
  offsetPoint,
  overlay,
  stackVertically,
  type Drawing,
} from '@kit';
import {
  SAMPLE_BIT_COUNT,
  SAMPLE_HASH_COUNT,
  SAMPLE_OPERATIONS,
  isAnswer,
  runOperations,
  type State,
} from './algorithm';
import {getBitTone} from './drawing';

const states = [
  ...runOperations(SAMPLE_BIT_COUNT, SAMPLE_HASH_COUNT, SAMPLE_OPERATIONS),
];

const completedAdditions = states.filter(
  ({addedWords, word, indexes}) =>
    addedWords.includes(word) && indexes.length === SAMPLE_HASH_COUNT,
);

function drawQuery(state: State): Drawing {
  const array = drawArray(state.bits, {
    tones: index => getBitTone(state, index),
    indexSide: 'bottom',
  });
  const box = {
    x: getCenter(array.bounds).x - 95,
    y: -76,
    width: 190,
    height: 28,
  };
  const answer =
    state.action === 'absent' ? 'na pewno nie ma' : 'być może jest';
  return overlay(
    array,
    state.indexes.map(index =>
      drawArrow(
        getAnchorPoint(box, 'bottom'),
        offsetPoint(getAnchorPoint(array.getCellBox(index), 'top'), 0, -4),
        {tone: state.bits[index] === 1 ? 'success' : 'danger'},
      ),
    ),
    drawTextBox(`${state.word}: ${answer}`, box, {size: 13}),
  );
}

function getErrorPercentage(bitsPerWord: number, hashCount: number): number {
  return 100 * (1 - Math.exp(-hashCount / bitsPerWord)) ** hashCount;
}

export const insertions = stackVertically(
  completedAdditions.map(state =>
    addTitle(
      drawArray(state.bits, {tones: index => getBitTone(state, index)}),
      `${state.word}: ${state.indexes.join(', ')}`,
      {font: 'mono'},
    ),
  ),
);

export const queries = stackVertically(states.filter(isAnswer).map(drawQuery), {
  gap: 20,
});

const SERIES = [
  {bitsPerWord: 5, tone: 'accent'},
  {bitsPerWord: 10, tone: 'primary'},
  {bitsPerWord: 15, tone: 'success'},
] as const;

export const errorRates = drawPlot(
  {
    x: {range: [1, 20], title: 'liczba funkcji k', ticks: [1, 5, 10, 15, 20]},
    y: {
      range: [0.01, 100],
      log: true,
      title: 'szansa pomyłki w procentach',
    },
    height: 200,
  },
  SERIES.flatMap(({bitsPerWord, tone}) => {
    const bestCount = Math.round(bitsPerWord * Math.LN2);
    return [
      {
        fn: (hashCount: number) => getErrorPercentage(bitsPerWord, hashCount),
        tone,
        name: `m/n = ${bitsPerWord}`,
      },
      {
        point: {x: bestCount, y: getErrorPercentage(bitsPerWord, bestCount)},
        tone,
        label: `k = ${bestCount}`,
      },
    ];
  }),
);

import {
  addCaption,
  addTitle,
  drawArray,
  drawArrayRows,
  drawFlowchart,
  stackVertically,
  type Drawing,
} from '@kit';
import {
  CHECK_DIGIT_INDEX,
  SEX_INDEX,
  WEIGHTS,
  appendCheckDigit,
  computeProducts,
  computeWeightedSum,
  decodeBirthDate,
  formatDate,
} from './algorithm';

const PAYLOAD = '0831145926';

const pesel = appendCheckDigit(PAYLOAD);

function drawVariant(title: string, variant: string): Drawing {
  const digits = drawArray(variant, {
    indexes: false,
    tones: index => variant[index] !== pesel[index] && 'danger',
  });
  const date = formatDate(decodeBirthDate(variant));
  return addCaption(
    addTitle(digits, title),
    `S = ${computeWeightedSum(variant)}, data ${date}`,
  );
}

export const structure = drawArray(pesel, {
  tones: {[SEX_INDEX]: 'info', [CHECK_DIGIT_INDEX]: 'accent'},
  ranges: [
    {from: 0, to: 1, label: 'rok'},
    {from: 2, to: 3, label: 'miesiąc'},
    {from: 4, to: 5, label: 'dzień'},
    {from: 6, to: SEX_INDEX, label: 'nr porządkowy'},
  ],
  pointers: [
    {index: SEX_INDEX, label: 'płeć', tone: 'info'},
    {index: CHECK_DIGIT_INDEX, label: 'kontrolna', tone: 'accent'},
  ],
});

export const flowchart = drawFlowchart([
  {input: 'd[0..10]'},
  'S ← 0',
  {for: 'i', from: 0, to: 10, do: ['S ← S + w[i] · d[i]']},
  {if: 'S mod 10 = 0', then: [{return: 'prawda'}], else: [{return: 'fałsz'}]},
]);

export const weightedSum = addCaption(
  drawArrayRows([
    {label: 'cyfra', values: pesel, tones: {[CHECK_DIGIT_INDEX]: 'accent'}},
    {label: 'waga', values: WEIGHTS, tone: 'muted'},
    {
      label: 'iloczyn',
      values: computeProducts(pesel),
      tones: {[CHECK_DIGIT_INDEX]: 'accent'},
      ranges: [
        {
          from: 0,
          to: CHECK_DIGIT_INDEX - 1,
          label: `T = ${computeWeightedSum(PAYLOAD)}`,
          side: 'bottom',
        },
      ],
    },
  ]),
  `S = T + ${pesel[CHECK_DIGIT_INDEX]} = ${computeWeightedSum(pesel)}`,
);

export const undetectedErrors = stackVertically(
  [
    drawVariant('właściwy numer', pesel),
    drawVariant('przestawione cyfry 8 i 3', '03811459267'),
    drawVariant('rok zamieniony z dniem', '14310859267'),
  ],
  {gap: 20},
);

import {drawBarChart, drawTable} from '@kit';
import {
  computePosteriors,
  countOccurrences,
  trainModel,
  type ClassModel,
} from './algorithm';

const REGULAR = 0;
const SPAM = 1;
const QUERY = ['kliknij', 'odbierz', 'bon', 'jutro'];

const spamFilter = trainModel(
  [
    {label: REGULAR, words: ['jutro', 'kolokwium']},
    {label: REGULAR, words: ['masz', 'notatki']},
    {label: REGULAR, words: ['odbierz', 'jutro', 'notatki']},
    {label: REGULAR, words: ['masz', 'link']},
    {label: SPAM, words: ['masz', 'bon', 'kliknij', 'link']},
    {label: SPAM, words: ['kliknij', 'odbierz', 'bon']},
  ],
  2,
);

function formatLikelihood(classModel: ClassModel, word: string): string {
  const denominator = classModel.words.length + spamFilter.vocabulary.length;
  return `(${countOccurrences(classModel, word)} + 1) / ${denominator}`;
}

export const model = drawTable(
  spamFilter.vocabulary.map(word => [
    word,
    ...spamFilter.classes.map(classModel => formatLikelihood(classModel, word)),
  ]),
  {
    headers: ['słowo w', 'P(w | zwykła)', 'P(w | spam)'],
    align: ['left', 'center', 'center'],
    tones: row => QUERY.includes(spamFilter.vocabulary[row]) && 'warning',
  },
);

export const evidence = drawBarChart(
  ['a priori', ...QUERY.map(word => `+ ${word}`)].map((label, wordCount) => {
    const value = computePosteriors(spamFilter, QUERY.slice(0, wordCount))[
      SPAM
    ];
    return {label, value, tone: wordCount === 0 ? 'neutral' : 'primary'};
  }),
  {
    horizontal: true,
    title: 'prawdopodobieństwo spamu',
    max: 1,
    format: value => `${Math.round(100 * value)}%`,
  },
);

import {
  addTitle,
  drawPlot,
  drawRect,
  drawText,
  overlay,
  stackVertically,
  type Drawing,
} from '@kit';
import {ALPHABET, POLISH_FREQUENCIES} from './language';

const CIPHERTEXT = [...'DPLJGVYLT JGLRHTF UH JPLIPL UHK QLGPVYLT'];
const COLUMN_WIDTH = 12;
const BAR_WIDTH = 9;
const MAX_BAR_HEIGHT = 80;

const counts = [...ALPHABET].map(
  letter => CIPHERTEXT.filter(character => character === letter).length,
);

function scoreKey(key: number): number {
  return POLISH_FREQUENCIES.reduce(
    (score, frequency, letter) =>
      score + frequency * counts[(letter + key) % ALPHABET.length],
    0,
  );
}

const keyScores = [...counts.keys()].map(scoreKey);
const rankedKeys = [...keyScores.keys()].sort(
  (first, second) => keyScores[second] - keyScores[first],
);
const bestKey = rankedKeys[0];

/** Highlights the letters that A, E and I become under `key`. */
function drawHistogram(values: number[], key: number): Drawing {
  const highlightedIndexes = [...'AEI'].map(
    letter => (ALPHABET.indexOf(letter) + key) % ALPHABET.length,
  );
  const scale = MAX_BAR_HEIGHT / Math.max(...values);
  return overlay(
    values.map((value, index) => {
      const x = index * COLUMN_WIDTH;
      const height = value * scale;
      const isHighlighted = highlightedIndexes.includes(index);
      return overlay(
        value > 0 &&
          drawRect(
            {x: x - BAR_WIDTH / 2, y: -height, width: BAR_WIDTH, height},
            {
              fill: isHighlighted ? 'primary' : 'line',
              stroke: 'none',
              radius: 1,
            },
          ),
        drawText(
          ALPHABET[index],
          {x, y: 11},
          {
            font: 'mono',
            size: 12,
            color: isHighlighted ? 'primary' : 'text-secondary',
          },
        ),
        isHighlighted &&
          drawText(
            String(value),
            {x, y: -height - 9},
            {size: 12, tone: 'primary'},
          ),
      );
    }),
  );
}

export const histograms = stackVertically(
  [
    addTitle(
      drawHistogram(POLISH_FREQUENCIES, 0),
      'polski tekst, na 1000 liter',
    ),
    addTitle(drawHistogram(counts, bestKey), 'liścik, liczba wystąpień'),
  ],
  {gap: 18, align: 'end'},
);

export const scores = drawPlot(
  {
    x: {range: [-1, 26], title: 'klucz k', ticks: [0, 3, 7, 11, 15, 20, 25]},
    y: {range: [0, 2600], title: 'ocena S(k)'},
  },
  [
    {
      bars: rankedKeys.slice(1).map(key => ({x: key, y: keyScores[key]})),
      tone: 'neutral',
    },
    {bars: [{x: bestKey, y: keyScores[bestKey]}], tone: 'success', solid: true},
    ...rankedKeys.slice(0, 3).map(key => ({
      text: String(keyScores[key]),
      at: {x: key, y: keyScores[key]},
      anchor: 'bottom' as const,
    })),
  ],
);

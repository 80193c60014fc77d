import {
  addCaption,
  addLegend,
  addTitle,
  drawBeforeAfter,
  drawGrid,
  drawPlot,
  stackHorizontally,
  type Drawing,
  type Tone,
} from '@kit';
import {CountMinSketch, SAMPLE_UPDATES, type Update} from './algorithm';

const SONG_COUNT = 10_000;

const previousSketch = new CountMinSketch(3, 5, SAMPLE_UPDATES.slice(0, -1));
const finalSketch = new CountMinSketch(3, 5, SAMPLE_UPDATES);

/** Highlights the counters of `key`. */
function drawSketch(
  sketch: CountMinSketch,
  key: number,
  getTone: (counter: number) => Tone,
): Drawing {
  const columns = sketch.getColumns(key);
  return drawGrid(sketch.counters, {
    rowHeaders: true,
    columnHeaders: true,
    maxWidth: 136,
    cellHeight: 28,
    tones: (row, column) =>
      column === columns[row] && getTone(sketch.counters[row][column]),
  });
}

function drawQuery(key: number): Drawing {
  const estimate = finalSketch.estimateCount(key);
  const grid = drawSketch(finalSketch, key, counter =>
    counter === estimate ? 'success' : 'warning',
  );
  return addCaption(
    addTitle(grid, `utwór ${key}`),
    `min(${finalSketch.readCounters(key).join(', ')}) = ${estimate}`,
    {tone: 'neutral', size: 13},
  );
}

export const update = drawBeforeAfter(
  drawSketch(previousSketch, 7, () => 'primary'),
  drawSketch(finalSketch, 7, () => 'primary'),
  {label: '+3', direction: 'horizontal'},
);

export const queries = addLegend(
  stackHorizontally([drawQuery(7), drawQuery(2)], {gap: 28}),
  [
    {tone: 'warning', label: 'odczytany licznik'},
    {tone: 'success', label: 'najmniejszy'},
  ],
);

function getPlayCount(song: number): number {
  return Math.floor(SONG_COUNT / song);
}

const songUpdates = Array.from({length: SONG_COUNT}, (_, index): Update => [
  index + 1,
  getPlayCount(index + 1),
]);
const songSketch = new CountMinSketch(5, 272, songUpdates);
// Evenly spaced on the logarithmic axis.
const plottedSongs = Array.from({length: 61}, (_, index) =>
  Math.round(SONG_COUNT ** (index / 60)),
);

export const accuracy = drawPlot(
  {
    x: {range: [0.7, 15_000], log: true, title: 'liczba odtworzeń'},
    y: {range: [0.7, 15_000], log: true, title: 'oszacowanie'},
    height: 210,
  },
  [
    {fn: count => count, tone: 'success', dashed: true, name: 'dokładny wynik'},
    {
      points: plottedSongs.map(song => ({
        x: getPlayCount(song),
        y: songSketch.estimateCount(song),
      })),
      radius: 2.5,
      tone: 'primary',
      name: 'odczyt ze szkicu',
    },
  ],
);

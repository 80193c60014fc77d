import {
  addLegend,
  drawGrid,
  drawPlot,
  formatBits,
  type Coordinates,
  type Drawing,
  type Tone,
} from '@kit';
import {
  LENGTH_SIZE,
  createCollisionText,
  padMessage,
  traceMd5,
} from './algorithm';

const MESSAGE = 'kot';
const BYTES_PER_ROW = 8;
const SHOWN_STEPS = [0, 1, 2, 3, 63];

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, '0');
}

function drawPaddedBlock(): Drawing {
  const cells = Array.from(padMessage(Buffer.from(MESSAGE)), value =>
    formatHex(value, 2),
  );
  const offsets = Array.from(
    {length: cells.length / BYTES_PER_ROW},
    (_, row) => row * BYTES_PER_ROW,
  );
  const getByteTone = (index: number): Tone => {
    if (index < MESSAGE.length) {
      return 'primary';
    }
    if (index === MESSAGE.length) {
      return 'warning';
    }
    return index < cells.length - LENGTH_SIZE ? 'muted' : 'success';
  };
  const grid = drawGrid(
    offsets.map(offset => cells.slice(offset, offset + BYTES_PER_ROW)),
    {
      font: 'mono',
      cellHeight: 26,
      rowHeaders: offsets.map(String),
      tones: (row, column) => getByteTone(offsets[row] + column),
    },
  );
  return addLegend(grid, [
    {tone: 'primary', label: 'wiadomość'},
    {tone: 'warning', label: 'znacznik'},
    {tone: 'muted', label: 'zera'},
    {tone: 'success', label: 'długość'},
  ]);
}

function drawStepTrace(): Drawing {
  const {variables} = traceMd5(MESSAGE);
  const rows = [variables[0], ...SHOWN_STEPS.map(step => variables[step + 1])];
  const firstComputedWord = variables[1][1];
  const grid = drawGrid(
    rows.map(words => words.map(word => formatHex(word, 8))),
    {
      font: 'mono',
      cellHeight: 30,
      rowHeaders: ['start', ...SHOWN_STEPS.map(step => `po ${step}`)],
      columnHeaders: ['a', 'b', 'c', 'd'],
      tones: (row, column) =>
        rows[row][column] === firstComputedWord && 'primary',
    },
  );
  return addLegend(grid, [
    {tone: 'primary', label: 'słowo obliczone w kroku 0'},
  ]);
}

function countDifferentBits(first: number[], second: number[]): number {
  return first
    .flatMap((word, index) => [...formatBits(word ^ second[index], 32)])
    .filter(bit => bit === '1').length;
}

/** Pairs of (step count, differing bits); the last one compares the digests. */
function measureDifference(letter: string): Coordinates[] {
  const original = traceMd5(createCollisionText('A'));
  const changed = traceMd5(createCollisionText(letter));
  const samples = original.variables.map((words, stepCount): Coordinates => [
    stepCount,
    countDifferentBits(words, changed.variables[stepCount]),
  ]);
  return [
    ...samples,
    [
      samples.length - 1,
      countDifferentBits(original.finalState, changed.finalState),
    ],
  ];
}

function drawCollision(): Drawing {
  const collisionSamples = measureDifference('E');
  return drawPlot(
    {
      x: {
        range: [0, 132],
        ticks: [0, 32, 64, 96, 128],
        title: 'wykonane kroki (dwa bloki)',
      },
      y: {
        range: [0, 96],
        ticks: [0, 32, 64, 96],
        title: 'różne bity w a, b, c, d',
      },
    },
    [
      {polyline: measureDifference('C'), tone: 'primary'},
      {polyline: collisionSamples, tone: 'danger'},
      {points: collisionSamples.slice(-1), tone: 'danger'},
      {text: 'A zmienione na C', at: [64, 86], tone: 'primary'},
      {text: 'A zmienione na E: kolizja', at: [80, 15], tone: 'danger'},
    ],
  );
}

export const paddedBlock = drawPaddedBlock();

export const stepTrace = drawStepTrace();

export const collision = drawCollision();

import {
  addLegend,
  drawGrid,
  drawSteps,
  type CellTone,
  type Drawing,
} from '@kit';
import {traceRounds, xorBytes} from './algorithm';

type GetTone = (row: number, column: number) => CellTone;

const INDEXES = [0, 1, 2, 3];
const KEY = Array.from({length: 16}, (_, index) => index);
const PLAINTEXT = [...Buffer.from('Spotkanie o 9:30')];
const CHANGED_PLAINTEXT = [...Buffer.from('Spotkanie o 8:30')];

const rounds = traceRounds(PLAINTEXT, KEY);

function drawState(state: number[], getTone: GetTone): Drawing {
  const cells = state.map(value => value.toString(16).padStart(2, '0'));
  return drawGrid(
    INDEXES.map(row => INDEXES.map(column => cells[4 * column + row])),
    {tones: getTone, font: 'mono', cellWidth: 34, cellHeight: 28},
  );
}

function drawFirstRound(): Drawing {
  const {input, substituted, shifted, mixed, output} = rounds[0];
  const markDiagonal: GetTone = (row, column) => row === column && 'primary';
  const markColumn: GetTone = (_, column) => column === 0 && 'primary';
  const steps = [
    {label: 'tekst jawny', drawing: drawState(PLAINTEXT, markDiagonal)},
    {label: 'po dodaniu K[0]', drawing: drawState(input, markDiagonal)},
    {label: 'po SubBytes', drawing: drawState(substituted, markDiagonal)},
    {label: 'po ShiftRows', drawing: drawState(shifted, markColumn)},
    {label: 'po MixColumns', drawing: drawState(mixed, markColumn)},
    {label: 'po dodaniu K[1]', drawing: drawState(output, markColumn)},
  ];
  return addLegend(drawSteps(steps, {columns: 2}), [
    {tone: 'primary', label: 'śledzone bajty'},
  ]);
}

function drawDifference(first: number[], second: number[]): Drawing {
  const difference = xorBytes(first, second);
  return drawState(difference, (row, column) =>
    difference[4 * column + row] === 0 ? 'muted' : 'warning',
  );
}

function drawDiffusion(): Drawing {
  const changedRounds = traceRounds(CHANGED_PLAINTEXT, KEY);
  const steps = [0, 1].flatMap(index => {
    const original = rounds[index];
    const changed = changedRounds[index];
    return [
      {
        label: `runda ${index + 1},\npo ShiftRows`,
        drawing: drawDifference(original.shifted, changed.shifted),
      },
      {
        label: `runda ${index + 1},\npo MixColumns`,
        drawing: drawDifference(original.mixed, changed.mixed),
      },
    ];
  });
  return addLegend(drawSteps(steps, {columns: 2}), [
    {tone: 'warning', label: 'bajty różne'},
    {tone: 'muted', label: 'bajty równe'},
  ]);
}

export const firstRound = drawFirstRound();

export const diffusion = drawDiffusion();

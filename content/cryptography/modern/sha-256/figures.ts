import {
  addCaption,
  addLegend,
  drawArrow,
  drawGrid,
  drawLabel,
  drawTextBox,
  formatBits,
  getAnchorPoint,
  overlay,
  type Box,
  type Drawing,
} from '@kit';
import {INITIAL_STATE, traceRounds} from './algorithm';

const VARIABLE_NAMES = [...'abcdefgh'];
const FORMULAS = new Map([
  ['a', 'a = t_{1} + t_{2}'],
  ['e', 'e = d + t_{1}'],
]);
const SHOWN_ROUND_COUNT = 8;

const rounds = traceRounds('kot');

function formatWord(word: number): string {
  return word.toString(16).padStart(8, '0');
}

function getWordBox(row: number, column: number): Box {
  return {x: 140 * column, y: 32 * row, width: 84, height: 27};
}

function drawFirstRound(): Drawing {
  const {t1, t2, variables} = rounds[0];
  const rows = VARIABLE_NAMES.map((name, row) => [
    drawLabel(name, getWordBox(row, 0), 'left'),
    drawTextBox(formatWord(INITIAL_STATE[row]), getWordBox(row, 0), {
      font: 'mono',
    }),
    drawTextBox(formatWord(variables[row]), getWordBox(row, 1), {
      font: 'mono',
      tone: FORMULAS.has(name) ? 'primary' : 'neutral',
    }),
    drawLabel(FORMULAS.get(name) ?? name, getWordBox(row, 1), 'right'),
  ]);
  const arrows = VARIABLE_NAMES.slice(1).map((targetName, sourceRow) =>
    drawArrow(
      getAnchorPoint(getWordBox(sourceRow, 0), 'right'),
      getAnchorPoint(getWordBox(sourceRow + 1, 1), 'left'),
      FORMULAS.has(targetName) ? {tone: 'primary', dashed: true} : {},
    ),
  );
  return addCaption(
    overlay(
      drawLabel('przed rundą', getWordBox(0, 0), 'top'),
      drawLabel('po rundzie', getWordBox(0, 1), 'top'),
      rows,
      arrows,
    ),
    `t_{1} = ${formatWord(t1)}, t_{2} = ${formatWord(t2)}`,
    {font: 'mono', size: 13},
  );
}

function countSetBits(word: number): number {
  return [...formatBits(word, 32)].filter(bit => bit === '1').length;
}

function drawAvalanche(): Drawing {
  const changedRounds = traceRounds('kod');
  const bitCounts = rounds
    .slice(0, SHOWN_ROUND_COUNT)
    .map(({variables}, round) =>
      variables.map((word, index) =>
        countSetBits(word ^ changedRounds[round].variables[index]),
      ),
    );
  const grid = drawGrid(bitCounts, {
    cellHeight: 28,
    rowHeaders: true,
    rowTitle: 'po rundzie',
    columnHeaders: VARIABLE_NAMES,
    tones: (row, column) =>
      bitCounts[row][column] === 0 ? 'muted' : 'warning',
  });
  return addLegend(grid, [
    {tone: 'warning', label: 'słowa różne'},
    {tone: 'muted', label: 'słowa jeszcze równe'},
  ]);
}

export const firstRound = drawFirstRound();

export const avalanche = drawAvalanche();

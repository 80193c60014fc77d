import {
  ORIGIN,
  drawArrayRows,
  drawBrace,
  drawFlowchart,
  drawLabel,
  drawTextBox,
  overlay,
  type Drawing,
  type Tone,
} from '@kit';
import {euclid} from './algorithm';

const SCALE = 3;
const SQUARE_TONES: Tone[] = ['primary', 'warning', 'success'];

const divisions = [...euclid(96, 42)];

function drawSquares(): Drawing {
  const tiles: Drawing[] = [];
  const corner = {...ORIGIN};
  divisions.forEach(({b, quotient}, index) => {
    const side = b * SCALE;
    // The remaining rectangle is alternately wide and tall.
    const axis = index % 2 === 0 ? 'x' : 'y';
    for (let count = 0; count < quotient; count++) {
      const box = {...corner, width: side, height: side};
      tiles.push(drawTextBox(b, box, {tone: SQUARE_TONES[index], radius: 0}));
      corner[axis] += side;
    }
  });
  const {bounds} = overlay(tiles);
  return overlay(
    tiles,
    drawBrace(bounds, 'top', {label: divisions[0].a}),
    drawBrace(bounds, 'left', {label: divisions[0].b}),
  );
}

function drawTrace(): Drawing {
  const rows = drawArrayRows(
    divisions.map(({a, b, remainder}, row) => ({
      label: `obrót ${row + 1}`,
      values: [a, b, remainder],
      indexes: row === 0 && ['a', 'b', 'a mod b'],
      tones: {1: remainder === 0 && 'success'},
    })),
    {
      cellWidth: 60,
      arrows: divisions.slice(1).flatMap((_, row) => [
        {from: [row, 1], to: [row + 1, 0], tone: 'primary'},
        {from: [row, 2], to: [row + 1, 1], tone: 'primary'},
      ]),
    },
  );
  const resultBox = rows.getCellBox(divisions.length - 1, 1);
  return overlay(
    rows,
    drawLabel('ostatni dzielnik to NWD', resultBox, 'bottom', {
      tone: 'success',
    }),
  );
}

export const squares = drawSquares();

export const flowchart = drawFlowchart([
  {input: 'a, b'},
  {while: 'b ≠ 0', do: ['r ← a mod b\na ← b\nb ← r']},
  {output: 'a'},
]);

export const trace = drawTrace();

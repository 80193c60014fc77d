import {
  addCaption,
  drawArray,
  drawFlowchart,
  drawPlot,
  drawSteps,
  type Drawing,
} from '@kit';
import {
  WORKED_EXAMPLE,
  computeInverse,
  tracePower,
  type PowerTrace,
} from './algorithm';

const {p, q, e, plaintext} = WORKED_EXAMPLE;
const n = p * q;

function drawPower({steps, modulus, result}: PowerTrace): Drawing {
  const factors = steps.filter(step => step.isBitSet).map(step => step.square);
  return addCaption(
    drawArray(
      steps.map(step => step.square),
      {
        indexes: steps.map(step => String(step.weight)),
        tones: index => (steps[index].isBitSet ? 'primary' : 'muted'),
        cellWidth: 46,
      },
    ),
    `(${factors.join(' · ')}) mod ${modulus} = ${result}`,
    {maxWidth: 300},
  );
}

function drawRoundTrip(): Drawing {
  const d = computeInverse(e, (p - 1) * (q - 1));
  if (d === null) {
    throw new Error(`e = ${e} is not coprime with the totient of ${n}`);
  }
  const encryption = tracePower(plaintext, e, n);
  const decryption = tracePower(encryption.result, d, n);
  return drawSteps(
    [
      {
        label: `Czytelnik: ${plaintext} do potęgi e = ${e}`,
        drawing: drawPower(encryption),
      },
      {
        label: `Redakcja: ${encryption.result} do potęgi d = ${d}`,
        drawing: drawPower(decryption),
      },
    ],
    {columns: 1},
  );
}

function drawPermutation(): Drawing {
  const points = Array.from({length: n}, (_, x) => ({
    x,
    y: tracePower(x, e, n).result,
  }));
  const neighbors = points.slice(plaintext - 1, plaintext + 2);
  return drawPlot(
    {
      x: {range: [0, n], title: 'wiadomość m', ticks: [0, plaintext, n - 1]},
      y: {
        range: [0, n],
        title: 'szyfrogram c',
        ticks: neighbors.map(({y}) => y).toSorted((a, b) => a - b),
      },
      height: 220,
    },
    [
      {points, tone: 'neutral', radius: 1.5},
      {
        points: neighbors,
        labels: neighbors.map(({x}) => String(x)),
        tone: 'primary',
        radius: 5,
      },
    ],
  );
}

export const keyGeneration = drawFlowchart([
  {input: 'p, q, e'},
  'n ← p · q\nφ ← (p − 1) · (q − 1)',
  {if: 'NWD(e, φ) ≠ 1', then: [{return: 'brak'}]},
  {call: 'd ← odwrotność(e, φ)'},
  {return: '(n, e), (n, d)'},
]);

export const roundTrip = drawRoundTrip();

export const permutation = drawPermutation();

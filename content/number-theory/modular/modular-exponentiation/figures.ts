import {
  addLegend,
  addTitle,
  drawArray,
  drawFlowchart,
  drawLabel,
  drawTable,
  drawTextBox,
  overlay,
  stackVertically,
  type Drawing,
} from '@kit';

const SCALE = 10;
const CYCLE_POWER_COUNT = 10;

type State = [exponent: number, base: number, result: number];

function* tracePower(
  base: number,
  exponent: number,
  modulus: number,
): Generator<State> {
  let result = 1;
  yield [exponent, base, result];
  while (exponent > 0) {
    if (exponent % 2 === 1) {
      result = (result * base) % modulus;
    }
    base = (base * base) % modulus;
    exponent = Math.floor(exponent / 2);
    yield [exponent, base, result];
  }
}

/** Each side is given as a multiple of the modulus and a remainder. */
function drawProduct(widths: number[], heights: number[]): Drawing {
  return overlay(
    heights.flatMap((height, row) =>
      widths.map((width, column) => {
        const box = {
          x: column * widths[0] * SCALE,
          y: row * heights[0] * SCALE,
          width: width * SCALE,
          height: height * SCALE,
        };
        const tone = row === 1 && column === 1 ? 'success' : 'neutral';
        return overlay(
          drawTextBox(width * height, box, {tone, radius: 0}),
          row === 0 && drawLabel(String(width), box, 'top'),
          column === 0 && drawLabel(String(height), box, 'left'),
        );
      }),
    ),
  );
}

function drawTrace(): Drawing {
  const states = [...tracePower(7, 45, 1000)];
  const table = drawTable(
    states.map((state, index) => [index === 0 ? 'start' : index, ...state]),
    {
      headers: ['obrót', 'b', 'a', 'w'],
      align: 'right',
      tones(row, column) {
        const [exponent] = states[row];
        if (exponent === 0) {
          return column === 3 && 'success';
        }
        return exponent % 2 === 1 && column === 2 && 'primary';
      },
    },
  );
  return addLegend(table, [
    {tone: 'primary', label: 'wchodzi do iloczynu'},
    {tone: 'success', label: 'wynik'},
  ]);
}

function drawCycle(base: number, modulus: number): Drawing {
  const powers = Array.from(
    {length: CYCLE_POWER_COUNT},
    (_, exponent) => base ** exponent % modulus,
  );
  const end = powers.findIndex((power, index) => powers.indexOf(power) < index);
  const start = powers.indexOf(powers[end]);
  return addTitle(
    drawArray(powers, {
      indexSide: 'top',
      tones: index => index >= start && index < end && 'primary',
      ranges: [
        {
          from: start,
          to: end - 1,
          label: `cykl długości ${end - start}`,
          side: 'bottom',
          tone: 'primary',
        },
      ],
    }),
    `${base}^{b} mod ${modulus} dla kolejnych b`,
  );
}

export const product = addLegend(drawProduct([20, 7], [10, 3]), [
  {tone: 'neutral', label: 'wielokrotności 10'},
  {tone: 'success', label: 'iloczyn reszt'},
]);

export const flowchart = drawFlowchart([
  {input: 'a, b, m'},
  'w ← 1 mod m\na ← a mod m',
  {
    while: 'b > 0',
    do: [
      {if: 'b mod 2 = 1', then: ['w ← (w · a) mod m']},
      'a ← (a · a) mod m\nb ← b div 2',
    ],
  },
  {output: 'w'},
]);

export const trace = drawTrace();

export const cycles = stackVertically([drawCycle(3, 7), drawCycle(2, 20)], {
  gap: 20,
});

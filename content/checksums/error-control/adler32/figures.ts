import {
  addCaption,
  addLegend,
  drawArrayRows,
  drawLabel,
  drawPlot,
  drawTable,
  overlay,
  stackHorizontally,
  type Drawing,
} from '@kit';

const MODULUS = 65521;
const WORD = 'kot';

interface Sums {
  a: number;
  b: number;
}

/** Returns the sums after each prefix of the ASCII `text`, the empty one first. */
function traceSums(text: string): Sums[] {
  const states = [{a: 1, b: 0}];
  for (let i = 0; i < text.length; i++) {
    const a = (states[i].a + text.charCodeAt(i)) % MODULUS;
    states.push({a, b: (states[i].b + a) % MODULUS});
  }
  return states;
}

function formatChecksum({a, b}: Sums): string {
  return (b * 2 ** 16 + a).toString(16).padStart(8, '0');
}

function drawTrace(text: string): Drawing {
  const states = traceSums(text);
  const labels = [
    'start',
    ...Array.from(text, letter => `${letter}: ${letter.charCodeAt(0)}`),
  ];
  const table = drawTable(
    states.map(({a, b}, row) => [labels[row], a, b]),
    {
      headers: ['bajt', 'A', 'B'],
      align: 'right',
      tones: (row, column) => row === text.length && column > 0 && 'success',
      maxWidth: 154,
    },
  );
  return addCaption(table, `${text} → ${formatChecksum(states[text.length])}`, {
    font: 'mono',
  });
}

function drawWeights(): Drawing {
  const terms = [1, ...Array.from(WORD, letter => letter.charCodeAt(0))];
  const states = traceSums(WORD).slice(1);
  const counts = [WORD.length, ...states.map((_, i) => WORD.length - i)];
  const cells = drawArrayRows(
    states.map((_, row) => ({
      values: terms.slice(0, row + 2),
      tones: {[row + 1]: 'primary'},
      label: `i = ${row}`,
      notes: row === WORD.length - 1 ? counts.map(count => `× ${count}`) : [],
    })),
    {cellWidth: 46},
  );
  const rowSums = states.map(({a}, row) =>
    drawLabel(`A = ${a}`, cells.getCellBox(row, row + 1), 'right', {gap: 10}),
  );
  return overlay(cells, rowSums);
}

function drawShortMessages(): Drawing {
  const sums = Array.from(
    {length: 10_000},
    (_, pin) => traceSums(String(pin).padStart(4, '0'))[4],
  );
  const aValues = [...new Set(sums.map(({a}) => a))];
  return drawPlot(
    {
      x: {range: [190, 232], title: 'licznik A'},
      y: {range: [480, 580], title: 'licznik B'},
    },
    aValues.map(a => {
      // For a fixed A, the reachable values of B are consecutive integers.
      const bValues = sums.filter(sum => sum.a === a).map(({b}) => b);
      return {
        rect: [
          [a - 0.3, Math.min(...bValues) - 0.5],
          [a + 0.3, Math.max(...bValues) + 0.5],
        ],
        tone: 'primary',
        solid: true,
        stroke: 'none',
      };
    }),
  );
}

export const trace = stackHorizontally([drawTrace(WORD), drawTrace('kto')], {
  gap: 16,
});

export const weights = addLegend(drawWeights(), [
  {tone: 'primary', label: 'nowy bajt'},
]);

export const shortMessages = drawShortMessages();

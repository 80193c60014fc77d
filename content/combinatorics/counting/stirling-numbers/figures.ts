import {
  addTitle,
  arrangeInGrid,
  connectBoxes,
  drawFlowchart,
  drawLabel,
  drawText,
  drawTextBox,
  getCenter,
  overlay,
  stackHorizontally,
  stackVertically,
  type Box,
  type Drawing,
  type Tone,
} from '@kit';

const N = 5;
const K = 3;
const ELEMENTS = 'ABCD';
const LAST_ELEMENT = ELEMENTS.slice(-1);
const BELL_COLUMN = N + 1.3;
const HEADER_STYLE = {size: 12, color: 'text-secondary'} as const;

/** Returns partitions as lists of blocks, with one character an element. */
function listPartitions(elements: string, blockCount: number): string[][] {
  if (elements === '') {
    return blockCount === 0 ? [[]] : [];
  }
  const others = elements.slice(0, -1);
  const last = elements.slice(-1);
  const withSingleton = listPartitions(others, blockCount - 1).map(blocks => [
    ...blocks,
    last,
  ]);
  const withExtendedBlock = listPartitions(others, blockCount).flatMap(blocks =>
    blocks.map((block, index) => blocks.with(index, block + last)),
  );
  return [...withSingleton, ...withExtendedBlock];
}

function drawPartition(blocks: string[]): Drawing {
  return stackHorizontally(
    blocks.map(block =>
      drawTextBox(
        [...block].join(' '),
        {x: 0, y: 0, width: 20 + 18 * block.length, height: 30},
        {
          tone: block.includes(LAST_ELEMENT) ? 'primary' : 'neutral',
          radius: 15,
        },
      ),
    ),
    {gap: 4},
  );
}

function drawLastElementCases(): Drawing {
  const partitions = listPartitions(ELEMENTS, 2);
  const alone = partitions.filter(blocks => blocks.includes(LAST_ELEMENT));
  const joined = partitions.filter(blocks => !blocks.includes(LAST_ELEMENT));
  return stackVertically(
    [
      addTitle(
        stackHorizontally(alone.map(drawPartition)),
        `D osobno: S(3, 1) = ${alone.length}`,
        {maxWidth: 300},
      ),
      addTitle(
        arrangeInGrid(joined.map(drawPartition), {
          columns: 2,
          gap: 40,
          rowGap: 10,
        }),
        `D dołącza: 2 · S(3, 2) = ${joined.length}`,
      ),
    ],
    {gap: 20},
  );
}

function computeStirlingRows(n: number): number[][] {
  const rows = [[1]];
  for (let i = 1; i <= n; i++) {
    const previous = [...rows[i - 1], 0];
    rows.push(
      previous.map((above, k) => (k === 0 ? 0 : previous[k - 1] + k * above)),
    );
  }
  return rows;
}

function getCellBox(row: number, column: number): Box {
  // The last row is lowered to make room for the arrows that enter it.
  const offset = row === N ? 22 : 0;
  return {x: column * 39, y: row * 32 + offset, width: 35, height: 28};
}

function getCellTone(row: number, column: number): Tone {
  if (row === N && column === K) {
    return 'success';
  }
  const isOperand = row === N - 1 && (column === K - 1 || column === K);
  return isOperand ? 'warning' : 'neutral';
}

function drawStirlingRow(values: number[], row: number): Drawing {
  const bellNumber = values.reduce((sum, value) => sum + value);
  return overlay(
    drawLabel(`n = ${row}`, getCellBox(row, 0), 'left', HEADER_STYLE),
    values.map((value, column) =>
      drawTextBox(value, getCellBox(row, column), {
        tone: getCellTone(row, column),
      }),
    ),
    drawTextBox(bellNumber, getCellBox(row, BELL_COLUMN), {tone: 'info'}),
  );
}

function drawStirlingTable(): Drawing {
  const rows = computeStirlingRows(N);
  const resultBox = getCellBox(N, K);
  const [left, above] = rows[N - 1].slice(K - 1);
  return overlay(
    rows.map(drawStirlingRow),
    rows[N].map((_, k) =>
      drawLabel(`k = ${k}`, getCellBox(0, k), 'top', HEADER_STYLE),
    ),
    drawLabel('suma', getCellBox(0, BELL_COLUMN), 'top', HEADER_STYLE),
    connectBoxes(getCellBox(N - 1, K - 1), resultBox, {tone: 'warning'}),
    connectBoxes(getCellBox(N - 1, K), resultBox, {tone: 'warning'}),
    drawText(
      `· ${K}`,
      {x: getCenter(resultBox).x + 9, y: resultBox.y - 13},
      {anchor: 'left', tone: 'warning', font: 'semibold'},
    ),
    drawLabel(
      `${left} + ${K} · ${above} = ${rows[N][K]}`,
      resultBox,
      'bottom',
      {
        tone: 'success',
      },
    ),
  );
}

export const lastElement = drawLastElementCases();

export const flowchart = drawFlowchart([
  {input: 'n'},
  'S[0..n] ← same zera\nS[0] ← 1\ni ← 1',
  {
    while: 'i ≤ n',
    do: [
      'k ← i',
      {while: 'k ≥ 1', do: ['S[k] ← S[k − 1] + k · S[k]\nk ← k − 1']},
      'S[0] ← 0\ni ← i + 1',
    ],
  },
  {output: 'S'},
]);

export const table = drawStirlingTable();

import {
  addLegend,
  drawArrayRows,
  drawLabel,
  drawPlot,
  overlay,
  uniteBoxes,
  type Drawing,
  type Tone,
} from '@kit';

interface Block {
  values: number[];
  sum: number;
  pending: number;
}

interface Step {
  block: number;
  /** The index within the block, or null for the whole block. */
  offset: number | null;
}

const BLOCK_SIZE = 4;
const SUM_COLUMN = BLOCK_SIZE;
const PENDING_COLUMN = BLOCK_SIZE + 1;
const PLOTTED_LENGTH = 10_000;

const initialBlocks: Block[] = [
  [2, 5, 1, 3],
  [4, 2, 2, 6],
  [3, 1, 7, 1],
  [5, 2, 4, 4],
].map(values => ({values, sum: values.reduce((a, b) => a + b), pending: 0}));

function splitRange(l: number, r: number): Step[] {
  const steps: Step[] = [];
  let i = l;
  while (i < r) {
    const offset = i % BLOCK_SIZE;
    const isFullBlock = offset === 0 && i + BLOCK_SIZE <= r;
    steps.push({
      block: Math.floor(i / BLOCK_SIZE),
      offset: isFullBlock ? null : offset,
    });
    i += isFullBlock ? BLOCK_SIZE : 1;
  }
  return steps;
}

function addToRange(source: Block[], steps: Step[], delta: number): Block[] {
  const result = source.map(block => ({...block, values: [...block.values]}));
  for (const {block, offset} of steps) {
    if (offset === null) {
      result[block].pending += delta;
      result[block].sum += BLOCK_SIZE * delta;
    } else {
      result[block].values[offset] += delta;
      result[block].sum += delta;
    }
  }
  return result;
}

function getWrittenCells({block, offset}: Step): string[] {
  return [offset ?? PENDING_COLUMN, SUM_COLUMN].map(
    column => `${block},${column}`,
  );
}

function getReadCells({block, offset}: Step): string[] {
  const columns = offset === null ? [SUM_COLUMN] : [offset, PENDING_COLUMN];
  return columns.map(column => `${block},${column}`);
}

function drawBlocks(
  state: Block[],
  highlightedCells: string[] = [],
  tone: Tone = 'primary',
): Drawing {
  const rows = drawArrayRows(
    state.map(({values, sum, pending}, block) => ({
      label: `${block * BLOCK_SIZE}–${(block + 1) * BLOCK_SIZE - 1}`,
      values: [...values, sum, pending],
      gapsBefore: [SUM_COLUMN, PENDING_COLUMN],
      tones: (column: number) =>
        highlightedCells.includes(`${block},${column}`) && tone,
    })),
    {rowGap: 6, cellHeight: 30},
  );
  const valuesBox = uniteBoxes([
    rows.getCellBox(0, 0),
    rows.getCellBox(0, BLOCK_SIZE - 1),
  ]);
  return overlay(
    rows,
    drawLabel('tablica a', valuesBox, 'top'),
    drawLabel('s', rows.getCellBox(0, SUM_COLUMN), 'top'),
    drawLabel('z', rows.getCellBox(0, PENDING_COLUMN), 'top'),
  );
}

const updateSteps = splitRange(2, 13);
const updatedBlocks = addToRange(initialBlocks, updateSteps, 3);

export const blocks = drawBlocks(initialBlocks);

export const update = addLegend(
  drawBlocks(updatedBlocks, updateSteps.flatMap(getWrittenCells), 'warning'),
  [{tone: 'warning', label: 'zmienione komórki'}],
);

export const query = addLegend(
  drawBlocks(updatedBlocks, splitRange(6, 14).flatMap(getReadCells), 'success'),
  [{tone: 'success', label: 'odczytane komórki'}],
);

export const cost = drawPlot(
  {
    x: {range: [0, 300], title: 'rozmiar bloku B'},
    y: {range: [0, 800], title: 'liczba kroków'},
  },
  [
    {
      fn: size => PLOTTED_LENGTH / size,
      range: [5, 300],
      tone: 'accent',
      dashed: true,
      label: 'bloki: n/B',
    },
    {fn: size => 2 * size, tone: 'info', dashed: true, label: 'brzegi: 2B'},
    {
      fn: size => PLOTTED_LENGTH / size + 2 * size,
      range: [5, 300],
      tone: 'primary',
      label: 'razem',
    },
    {
      point: [Math.sqrt(PLOTTED_LENGTH), 3 * Math.sqrt(PLOTTED_LENGTH)],
      tone: 'primary',
      label: 'B = √n',
      labelSide: 'top',
    },
  ],
);

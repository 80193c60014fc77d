import {
  addLegend,
  addPadding,
  drawArrayRows,
  drawLine,
  drawRect,
  drawTable,
  drawText,
  formatBits,
  getAnchorPoint,
  getCenter,
  offsetPoint,
  overlay,
  type ArrayRow,
  type Box,
  type Drawing,
  type Tone,
} from '@kit';
import {assignTasks, listSetBits} from './algorithm';

const SWIMMERS = ['Ada', 'Ewa', 'Iga', 'Ola'];
const STROKES = ['grzbiet', 'żabka', 'motylek', 'kraul'];
const TIMES = [
  [38, 37, 34, 33],
  [39, 38, 36, 29],
  [37, 42, 36, 30],
  [35, 38, 31, 29],
];
const BIT_COUNT = STROKES.length;
const STATE_SIZE = {width: 46, height: 38};
const COLUMN_STEP = 54;
const ROW_STEP = 74;
const LABEL_PADDING = 10;

const {bestCosts, tasks} = assignTasks(TIMES);
const masks = [...bestCosts.keys()];
const optimalMasks = [0];
tasks.forEach((task, i) => optimalMasks.push(optimalMasks[i] | (1 << task)));

function createMaskRow(mask: number, prefix: string, tone: Tone): ArrayRow {
  const bits = formatBits(mask, BIT_COUNT);
  return {
    label: `${prefix}{${listSetBits(mask).join(', ')}}, czyli ${mask}`,
    values: bits,
    tones: index => bits[index] === '1' && tone,
  };
}

export const bitRemoval = addPadding(
  drawArrayRows([
    {...createMaskRow(0b1011, '', 'primary'), indexes: [3, 2, 1, 0]},
    createMaskRow(0b0010, 'xor ', 'danger'),
    createMaskRow(0b1011 ^ 0b0010, 'daje ', 'primary'),
  ]),
  LABEL_PADDING,
  0,
);

export const timeTable = addLegend(
  drawTable(
    TIMES.map((times, i) => [SWIMMERS[i], ...times]),
    {
      headers: ['', ...STROKES.map((stroke, j) => `${stroke}\nbit ${j}`)],
      align: 'center',
      tones: (i, column) => tasks[i] === column - 1 && 'success',
    },
  ),
  [{tone: 'success', label: 'najlepszy skład'}],
);

/** Each row holds the masks with the same number of set bits. */
function getStateBox(mask: number): Box {
  const row = listSetBits(mask).length;
  const rowMasks = masks.filter(other => listSetBits(other).length === row);
  const column = rowMasks.indexOf(mask) - rowMasks.length / 2;
  return {x: column * COLUMN_STEP, y: row * ROW_STEP, ...STATE_SIZE};
}

function drawTransition(from: number, to: number): Drawing {
  const isOptimal = optimalMasks.includes(from) && optimalMasks.includes(to);
  return drawLine(
    getAnchorPoint(getStateBox(from), 'bottom'),
    getAnchorPoint(getStateBox(to), 'top'),
    isOptimal
      ? {tone: 'success', strokeWidth: 3}
      : {stroke: 'line', strokeWidth: 0.8},
  );
}

function drawState(mask: number): Drawing {
  const box = getStateBox(mask);
  const center = getCenter(box);
  return overlay(
    drawRect(box, {tone: optimalMasks.includes(mask) ? 'success' : 'neutral'}),
    drawText(formatBits(mask, BIT_COUNT), offsetPoint(center, 0, -9), {
      size: 11,
      font: 'mono',
    }),
    drawText(`${bestCosts[mask]}`, offsetPoint(center, 0, 8), {
      font: 'semibold',
    }),
  );
}

export const lattice = addLegend(
  overlay(
    masks.flatMap(mask =>
      listSetBits(mask).map(j => drawTransition(mask ^ (1 << j), mask)),
    ),
    masks.map(drawState),
  ),
  [{tone: 'success', symbol: 'line', label: 'najlepszy skład'}],
);

import {
  addLegend,
  addTitle,
  drawArrayRows,
  drawGrid,
  drawLegend,
  stackHorizontally,
  stackVertically,
  type Drawing,
  type Tone,
} from '@kit';
import {COLUMNS, DIAGONALS, createState, generateBlock} from './algorithm';

const KEY = Buffer.from(Array.from({length: 32}, (_, index) => index));
const NONCE = Buffer.from('000000000000004a00000000', 'hex');
const MESSAGE = 'PIN 4821';
const KEY_INDEX = 4;
const COUNTER_INDEX = 12;
const GROUP_TONES: Tone[] = ['primary', 'warning', 'success', 'neutral'];
const INDEX_ROWS = [0, 4, 8, 12].map(start =>
  [0, 1, 2, 3].map(column => start + column),
);

const state = createState(KEY, NONCE, 1);

function formatBytes(bytes: Uint8Array): string[] {
  return Array.from(bytes, value => value.toString(16).padStart(2, '0'));
}

function getFieldTone(index: number): Tone {
  if (index < KEY_INDEX) {
    return 'neutral';
  }
  if (index < COUNTER_INDEX) {
    return 'accent';
  }
  return index === COUNTER_INDEX ? 'warning' : 'info';
}

function drawInitialState(): Drawing {
  const rows = INDEX_ROWS.map(row =>
    row.map(index => state[index].toString(16).padStart(8, '0')),
  );
  const grid = drawGrid(rows, {
    font: 'mono',
    cellHeight: 34,
    tones: (row, column) => getFieldTone(INDEX_ROWS[row][column]),
  });
  return addLegend(grid, [
    {tone: 'neutral', label: 'stałe'},
    {tone: 'accent', label: 'klucz'},
    {tone: 'warning', label: 'licznik'},
    {tone: 'info', label: 'liczba jednorazowa'},
  ]);
}

function drawGroups(title: string, groups: number[][]): Drawing {
  const getGroupTone = (index: number) =>
    GROUP_TONES[groups.findIndex(group => group.includes(index))];
  const grid = drawGrid(INDEX_ROWS, {
    cellWidth: 34,
    cellHeight: 34,
    tones: (row, column) => getGroupTone(INDEX_ROWS[row][column]),
  });
  const legendRows = groups.map((group, index) =>
    drawLegend([{tone: GROUP_TONES[index], label: group.join(', ')}]),
  );
  const legend = stackVertically(legendRows, {gap: 4, align: 'start'});
  return stackVertically([addTitle(grid, title), legend]);
}

function drawEncryption(): Drawing {
  const plaintext = Buffer.from(MESSAGE);
  const keystream = generateBlock(state).subarray(0, plaintext.length);
  const ciphertext = plaintext.map((value, index) => value ^ keystream[index]);
  return drawArrayRows(
    [
      {
        label: 'wiadomość',
        values: formatBytes(plaintext),
        indexes: [...MESSAGE.replace(' ', '␣')],
      },
      {label: 'strumień', values: formatBytes(keystream), tone: 'accent'},
      {label: 'szyfrogram', values: formatBytes(ciphertext), tone: 'success'},
    ],
    {font: 'mono'},
  );
}

export const initialState = drawInitialState();

export const roundGroups = stackHorizontally(
  [drawGroups('kolumny', COLUMNS), drawGroups('przekątne', DIAGONALS)],
  {gap: 24},
);

export const encryption = drawEncryption();

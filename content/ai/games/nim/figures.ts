import {
  addLegend,
  addTitle,
  drawArray,
  drawGrid,
  drawTable,
  formatBits,
  stackHorizontally,
  type Drawing,
} from '@kit';

type Move = [pileIndex: number, count: number];

const PILES = [6, 8, 11];
const OPPONENT_MOVES: Move[] = [
  [2, 9],
  [0, 3],
  [1, 1],
];
const ALLOWED_COUNTS = [1, 3, 4];
const BIT_WEIGHTS = [8, 4, 2, 1];

function computeNimSum(piles: number[]): number {
  return piles.reduce((sum, size) => sum ^ size, 0);
}

/** Requires a non-zero nim-sum. */
function findNimMove(piles: number[]): Move {
  const nimSum = computeNimSum(piles);
  const index = piles.findIndex(size => (size ^ nimSum) < size);
  return [index, piles[index] - (piles[index] ^ nimSum)];
}

function applyMove(piles: number[], [pileIndex, count]: Move): number[] {
  return piles.map((size, index) =>
    index === pileIndex ? size - count : size,
  );
}

function playGame(): number[][] {
  let piles = applyMove(PILES, findNimMove(PILES));
  const history = [PILES, piles];
  for (const move of OPPONENT_MOVES) {
    const afterOpponent = applyMove(piles, move);
    piles = applyMove(afterOpponent, findNimMove(afterOpponent));
    history.push(afterOpponent, piles);
  }
  return history;
}

function listReachableSizes(size: number): number[] {
  return ALLOWED_COUNTS.filter(count => count <= size).map(
    count => size - count,
  );
}

function computeGrundyNumbers(maxSize: number): number[] {
  const numbers: number[] = [];
  for (let size = 0; size <= maxSize; size++) {
    const reachable = listReachableSizes(size).map(next => numbers[next]);
    let mex = 0;
    while (reachable.includes(mex)) {
      mex++;
    }
    numbers.push(mex);
  }
  return numbers;
}

function drawBinaryColumns(piles: number[]): Drawing {
  const nimSum = computeNimSum(piles);
  const rows = [...piles, nimSum].map(value =>
    formatBits(value, BIT_WEIGHTS.length),
  );
  return drawGrid(rows, {
    rowHeaders: [...piles, `s = ${nimSum}`],
    columnHeaders: BIT_WEIGHTS,
    cellWidth: 27,
    cellHeight: 30,
    tones(row, column) {
      const isSet = rows[row][column] === '1';
      if (row === piles.length) {
        return isSet ? 'danger' : 'success';
      }
      return isSet && 'primary';
    },
  });
}

function getPlayerName(moveNumber: number): string {
  if (moveNumber === 0) {
    return 'początek';
  }
  return moveNumber % 2 === 1 ? 'my' : 'przeciwnik';
}

const positions = playGame();
const grundy = computeGrundyNumbers(Math.max(...PILES));

export const binaryColumns = addLegend(
  stackHorizontally([
    addTitle(drawBinaryColumns(positions[0]), 'przed ruchem'),
    addTitle(drawBinaryColumns(positions[1]), 'po ruchu'),
  ]),
  [
    {tone: 'success', label: 'parzysta liczba jedynek'},
    {tone: 'danger', label: 'nieparzysta'},
  ],
);

export const game = addLegend(
  drawTable(
    positions.map((piles, moveNumber) => [
      getPlayerName(moveNumber),
      ...piles,
      computeNimSum(piles),
    ]),
    {
      headers: ['ruch', 'stos 0', 'stos 1', 'stos 2', 's'],
      align: ['left', 'center', 'center', 'center', 'center'],
      tones(row, column) {
        if (row === 0 || column === 0) {
          return false;
        }
        if (column > PILES.length) {
          return computeNimSum(positions[row]) === 0 && 'success';
        }
        const index = column - 1;
        return positions[row][index] < positions[row - 1][index] && 'warning';
      },
    },
  ),
  [
    {tone: 'warning', label: 'zmniejszony stos'},
    {tone: 'success', label: 'zerowa nim-suma'},
  ],
);

export const grundyTable = addLegend(
  addTitle(
    drawArray(grundy, {
      tones: size =>
        size === PILES[0]
          ? 'primary'
          : listReachableSizes(PILES[0]).includes(size) && 'warning',
      arcs: ALLOWED_COUNTS.map(count => ({
        from: PILES[0],
        to: PILES[0] - count,
        tone: 'warning',
      })),
    }),
    'g dla stosów od 0 do 11 zapałek',
  ),
  [
    {tone: 'primary', label: 'obliczana wartość'},
    {tone: 'warning', label: 'osiągalne jednym ruchem'},
  ],
);

import {
  addLegend,
  drawArrayRows,
  drawGrid,
  drawText,
  getCenter,
  overlay,
} from '@kit';

const TEXT = 'rabarbar';
const PATTERN = 'bar';
const letters = [...TEXT];

/** Element `round` holds the ranks of the prefixes of length 2^round. */
function computeRankRounds(): number[][] {
  let ranks = letters.map(
    letter => letter.charCodeAt(0) - 'a'.charCodeAt(0) + 1,
  );
  const rankRounds = [ranks];
  for (let k = 1; new Set(ranks).size < TEXT.length; k *= 2) {
    ranks = combineRanks(ranks, k);
    rankRounds.push(ranks);
  }
  return rankRounds;
}

function combineRanks(ranks: number[], k: number): number[] {
  const radix = Math.max(...ranks) + 1;
  const keys = ranks.map((rank, i) => rank * radix + (ranks[i + k] ?? 0));
  const distinctKeys = [...new Set(keys)].sort((a, b) => a - b);
  return keys.map(key => distinctKeys.indexOf(key) + 1);
}

function measureCommonPrefix(first: string, second: string): number {
  let length = 0;
  while (length < first.length && first[length] === second[length]) {
    length++;
  }
  return length;
}

const rounds = computeRankRounds();
const finalRanks = rounds[rounds.length - 1];
const suffixArray = letters.map((_, row) => finalRanks.indexOf(row + 1));
const suffixes = suffixArray.map(start => TEXT.slice(start));
const lcp = suffixes.map((suffix, row) =>
  measureCommonPrefix(suffix, suffixes[row - 1] ?? ''),
);
const isMatch = suffixes.map(suffix => suffix.startsWith(PATTERN));

const suffixGrid = drawGrid(
  suffixes.map(suffix => letters.map((_, column) => suffix[column] ?? null)),
  {
    variant: 'plain',
    font: 'mono',
    cellWidth: 25,
    cellHeight: 28,
    tones: (row, column) => column < lcp[row] && 'success',
    regions: [
      {
        from: [isMatch.indexOf(true), 0],
        to: [isMatch.lastIndexOf(true), PATTERN.length - 1],
        tone: 'primary',
      },
    ],
  },
);

function drawNumberColumn(header: string, values: number[], x: number) {
  const getY = (row: number) => getCenter(suffixGrid.getCellBox(row, 0)).y;
  return overlay(
    drawText(header, {x, y: getY(0) - 26}, {font: 'mono', tone: 'primary'}),
    values.map((value, row) => drawText(String(value), {x, y: getY(row)})),
  );
}

export const sortedSuffixes = overlay(
  suffixGrid,
  drawNumberColumn('j', [...letters.keys()], -100),
  drawNumberColumn('sa', suffixArray, -66),
  drawNumberColumn('lcp', lcp, -28),
);

function isTied(round: number, index: number): boolean {
  const ranks = rounds[round];
  return ranks.indexOf(ranks[index]) !== ranks.lastIndexOf(ranks[index]);
}

export const doubling = addLegend(
  drawArrayRows(
    [
      {label: 'tekst', values: TEXT, indexes: true},
      ...rounds.map((ranks, round) => ({
        label: `r_{${2 ** round}}`,
        values: ranks,
        tones: (index: number) => isTied(round, index) && ('warning' as const),
      })),
    ],
    {
      cellWidth: 32,
      cellHeight: 30,
      rowGap: 26,
      arrows: [
        {from: [2, 2], to: [3, 2], tone: 'primary'},
        {from: [2, 4], to: [3, 2], tone: 'primary'},
      ],
    },
  ),
  [{tone: 'warning', label: 'remis: ranga się powtarza'}],
);

import {addLegend, drawGraph, drawPlot, drawTable} from '@kit';

const PAGES = [0, 1, 2, 3, 4];
const LINKS: [source: number, target: number][] = [
  [0, 1],
  [0, 2],
  [1, 2],
  [1, 4],
  [2, 3],
  [3, 1],
  [3, 2],
];
const DAMPING = 0.8;

const outDegrees = PAGES.map(
  page => LINKS.filter(([source]) => source === page).length,
);

function computeSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function measureDistance(ranks: number[], otherRanks: number[]): number {
  return computeSum(
    PAGES.map(page => Math.abs(ranks[page] - otherRanks[page])),
  );
}

function distributeRanks(ranks: number[]): number[] {
  const danglingRank = computeSum(
    ranks.filter((_, page) => outDegrees[page] === 0),
  );
  const nextRanks = PAGES.map(
    () => (1 - DAMPING + DAMPING * danglingRank) / PAGES.length,
  );
  for (const [source, target] of LINKS) {
    nextRanks[target] += (DAMPING * ranks[source]) / outDegrees[source];
  }
  return nextRanks;
}

/** Returns the initial ranks, then the ranks after each iteration. */
function tracePageRank(tolerance: number): number[][] {
  const history = [PAGES.map(() => 1 / PAGES.length)];
  let change = Infinity;
  while (change >= tolerance) {
    const ranks = history[history.length - 1];
    const nextRanks = distributeRanks(ranks);
    change = measureDistance(ranks, nextRanks);
    history.push(nextRanks);
  }
  return history;
}

function formatRank(rank: number): string {
  return rank.toFixed(3).replace('.', ',');
}

function findTopPage(ranks: number[]): number {
  return ranks.indexOf(Math.max(...ranks));
}

const sampleHistory = tracePageRank(0.001);
const sampleRanks = sampleHistory[sampleHistory.length - 1];
const preciseHistory = tracePageRank(1e-14);
const preciseRanks = preciseHistory[preciseHistory.length - 1];

export const iterations = addLegend(
  drawTable(
    sampleHistory.map((ranks, iteration) => [
      iteration,
      ...ranks.map(formatRank),
    ]),
    {
      headers: ['k', ...PAGES.map(page => `r[${page}]`)],
      align: 'center',
      tones: (row, column) =>
        row > 0 && column - 1 === findTopPage(sampleHistory[row]) && 'success',
    },
  ),
  [{tone: 'success', label: 'najwyższa ranga po k iteracjach'}],
);

export const network = addLegend(
  drawGraph(
    {vertices: PAGES, edges: LINKS, directed: true},
    {
      positions: {
        0: [0, 1],
        1: [1.5, 0],
        2: [1.5, 2],
        3: [3.5, 2],
        4: [3.5, 0],
      },
      notes: sampleRanks.map(formatRank),
      tones: {
        [findTopPage(sampleRanks)]: 'success',
        [outDegrees.indexOf(0)]: 'info',
      },
      margin: 24,
    },
  ),
  [
    {tone: 'success', label: 'najwyższa ranga', symbol: 'circle'},
    {tone: 'info', label: 'strona wisząca', symbol: 'circle'},
  ],
);

export const convergence = drawPlot(
  {
    x: {range: [0, 15], title: 'iteracja k'},
    y: {range: [1e-6, 10], log: true, title: 'błąd'},
  },
  [
    {
      fn: k => 2 * DAMPING ** k,
      dashed: true,
      tone: 'warning',
      name: 'oszacowanie 2 · 0,8^{k}',
    },
    {
      polyline: preciseHistory
        .slice(0, 16)
        .map((ranks, k) => ({x: k, y: measureDistance(ranks, preciseRanks)})),
      markers: true,
      tone: 'primary',
      name: 'rzeczywisty błąd',
    },
  ],
);

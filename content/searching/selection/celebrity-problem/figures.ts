import {
  addLegend,
  drawFlowchart,
  drawGraph,
  drawGrid,
  drawSteps,
  type CellAddress,
  type CellTone,
  type Drawing,
} from '@kit';

const KNOWS = [
  [0, 0, 1, 1, 0, 0],
  [1, 0, 0, 1, 0, 0],
  [0, 0, 0, 1, 0, 1],
  [0, 0, 0, 0, 0, 0],
  [0, 1, 0, 1, 0, 1],
  [0, 0, 0, 1, 1, 0],
];

function eliminateCandidates(knows: number[][]) {
  const queriedCells: CellAddress[] = [];
  let candidate = 0;
  for (let person = 1; person < knows.length; person++) {
    queriedCells.push([candidate, person]);
    if (knows[candidate][person] === 1) {
      candidate = person;
    }
  }
  return {candidate, queriedCells};
}

const elimination = eliminateCandidates(KNOWS);
const edges = KNOWS.flatMap((row, from) =>
  row.flatMap((cell, to) => (cell === 1 ? [{from, to}] : [])),
);

function isReadInElimination(row: number, column: number): boolean {
  return elimination.queriedCells.some(
    ([queriedRow, queriedColumn]) =>
      queriedRow === row && queriedColumn === column,
  );
}

function isReadInVerification(row: number, column: number): boolean {
  return row !== column && [row, column].includes(elimination.candidate);
}

function drawAnswers(
  getTone: (row: number, column: number) => CellTone,
): Drawing {
  const cells = KNOWS.map((answers, row) =>
    answers.map((answer, column) => (row === column ? null : answer)),
  );
  return drawGrid(cells, {
    tones: getTone,
    rowHeaders: true,
    columnHeaders: true,
    rowTitle: 'kto zna',
    columnTitle: 'kogo',
    cellWidth: 34,
    cellHeight: 26,
  });
}

export const acquaintances = addLegend(
  drawGraph(
    {
      vertices: KNOWS.length,
      directed: true,
      edges: edges.map(edge => ({
        ...edge,
        tone: edge.to === elimination.candidate ? 'success' : undefined,
      })),
    },
    {
      positions: [
        [0, -10],
        [-9.5, -3.1],
        [9.5, -3.1],
        [0, 0],
        [-5.9, 8.1],
        [5.9, 8.1],
      ],
      maxWidth: 250,
      tones: {[elimination.candidate]: 'success'},
    },
  ),
  [{tone: 'success', label: 'idol', symbol: 'circle'}],
);

export const flowchart = drawFlowchart(
  [
    'k ← 0',
    {
      for: 'i',
      from: 1,
      to: 'n − 1',
      do: [{if: 'z[k][i] = 1', then: ['k ← i']}],
    },
    {
      for: 'i',
      from: 0,
      to: 'n − 1',
      do: [
        {
          if: 'i ≠ k oraz\n(z[k][i] = 1 lub\nz[i][k] = 0)',
          then: [{return: 'brak'}],
        },
      ],
    },
    {return: 'k'},
  ],
  {start: 'idol(z, n)'},
);

export const queries = addLegend(
  drawSteps([
    {
      label: `eliminacja: zostaje osoba ${elimination.candidate}`,
      drawing: drawAnswers(
        (row, column) => isReadInElimination(row, column) && 'warning',
      ),
    },
    {
      label: `sprawdzenie osoby ${elimination.candidate}`,
      drawing: drawAnswers(
        (row, column) => isReadInVerification(row, column) && 'warning',
      ),
    },
  ]),
  [{tone: 'warning', label: 'odczytane komórki'}],
);

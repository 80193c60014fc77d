import {
  addLegend,
  addTitle,
  drawArrayRows,
  drawGrid,
  formatCellValue,
  stackVertically,
  type Drawing,
  type Tone,
} from '@kit';
import {alignNeedlemanWunsch, type Scoring} from './algorithm';

const FIRST_SEQUENCE = 'GTACGTA';
const SECOND_SEQUENCE = 'GACCTGA';
const SCORING: Scoring = {match: 2, mismatch: -1, gap: -2};

const TONES: Record<keyof Scoring, Tone> = {
  match: 'success',
  mismatch: 'danger',
  gap: 'accent',
};
const LEGEND = [
  {tone: TONES.match, label: 'zgodność'},
  {tone: TONES.mismatch, label: 'niezgodność'},
  {tone: TONES.gap, label: 'przerwa'},
];

function drawScoreTable(scoring: Scoring): Drawing {
  const {scores, path, columns} = alignNeedlemanWunsch(
    FIRST_SEQUENCE,
    SECOND_SEQUENCE,
    scoring,
  );
  return drawGrid(scores, {
    rowHeaders: ['', ...FIRST_SEQUENCE],
    columnHeaders: ['', ...SECOND_SEQUENCE],
    tones: Object.fromEntries(
      [...columns]
        .reverse()
        .map(({kind}, index) => [path[index].join(','), TONES[kind]]),
    ),
    arrows: path.slice(1).map((to, index) => ({from: path[index], to})),
  });
}

function drawAlignment(scoring: Scoring): Drawing {
  const {columns} = alignNeedlemanWunsch(
    FIRST_SEQUENCE,
    SECOND_SEQUENCE,
    scoring,
  );
  const tones = columns.map(({kind}) => TONES[kind]);
  const columnScores = columns.map(({kind}) => scoring[kind]);
  const total = columnScores.reduce((sum, score) => sum + score, 0);
  return addTitle(
    drawArrayRows(
      [
        {values: columns.map(({top}) => top), tones},
        {values: columns.map(({bottom}) => bottom), tones, notes: columnScores},
      ],
      {font: 'mono', rowGap: 4},
    ),
    `g = ${formatCellValue(scoring.gap)}, ocena ${formatCellValue(total)}`,
  );
}

export const table = addLegend(drawScoreTable(SCORING), LEGEND);

export const alignments = addLegend(
  stackVertically(
    [drawAlignment(SCORING), drawAlignment({...SCORING, gap: -4})],
    {gap: 18},
  ),
  LEGEND,
);

import {drawFlowchart, drawSteps, type Drawing} from '@kit';
import {
  applyMove,
  createPegs,
  solveHanoi,
  type Move,
  type Pegs,
} from './algorithm';
import {drawPegs} from './drawPegs';

const BOARD_SIZE = {width: 148, diskHeight: 18};

function listMoves(diskCount: number): Move[] {
  return [...solveHanoi(diskCount, 'A', 'C', 'B')].filter(
    event => event.type === 'move',
  );
}

function getPegsAfter(diskCount: number, moveCount: number): Pegs {
  return listMoves(diskCount)
    .slice(0, moveCount)
    .reduce(applyMove, createPegs(diskCount));
}

function drawPhases(diskCount: number): Drawing {
  const subcallMoveCount = listMoves(diskCount - 1).length;
  const checkpoints = [
    {label: 'początek', moveCount: 0},
    {label: 'niższa wieża na B', moveCount: subcallMoveCount},
    {label: 'największy na C', moveCount: subcallMoveCount + 1},
    {label: 'niższa wieża na C', moveCount: 2 * subcallMoveCount + 1},
  ];
  return drawSteps(
    checkpoints.map(({label, moveCount}) => ({
      label,
      drawing: drawPegs(getPegsAfter(diskCount, moveCount), {
        ...BOARD_SIZE,
        getTone: disk => (disk === diskCount ? 'accent' : 'info'),
      }),
    })),
    {columns: 2},
  );
}

function drawMoves(diskCount: number): Drawing {
  const initialStep = {
    label: 'początek',
    drawing: drawPegs(createPegs(diskCount), {
      ...BOARD_SIZE,
      getTone: () => 'neutral',
    }),
  };
  const steps = listMoves(diskCount).map((move, index) => ({
    label: `krążek ${move.disk}: ${move.source} → ${move.target}`,
    drawing: drawPegs(getPegsAfter(diskCount, index + 1), {
      ...BOARD_SIZE,
      getTone: disk => (disk === move.disk ? 'primary' : 'neutral'),
    }),
  }));
  return drawSteps([initialStep, ...steps], {columns: 2, firstNumber: 0});
}

export const phases = drawPhases(4);

export const flowchart = drawFlowchart(
  [
    {
      if: 'n > 0',
      then: [
        {call: 'hanoi(n − 1, skąd, przez, cel)'},
        {output: 'ruch skąd → cel'},
        {call: 'hanoi(n − 1, przez, cel, skąd)'},
      ],
    },
  ],
  {start: 'hanoi(n, skąd, cel, przez)'},
);

export const moves = drawMoves(3);

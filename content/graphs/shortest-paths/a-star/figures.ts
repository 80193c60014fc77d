import {addLegend, drawSteps} from '@kit';
import {formatCount} from '@player';
import {SWAMP_BOARD, WALL_BOARD, aStar, countClosedCells} from './algorithm';
import {drawState} from './drawState';

const LEGEND = [
  {tone: 'success', label: 'zamknięte'},
  {tone: 'primary', label: 'ostatnio pobrane'},
  {tone: 'warning', label: 'otwarte'},
] as const;

const HEURISTICS = [
  {name: 'h = 0', scale: 0},
  {name: 'Manhattan', scale: 1},
  {name: '2 · Manhattan', scale: 2},
];

const levelEnds = [...aStar(WALL_BOARD, 1)].filter(
  ({entry}, index, states) => entry.f !== states[index + 1]?.entry.f,
);

export const levels = addLegend(
  drawSteps(
    levelEnds.map(state => ({
      label: `poziom f = ${state.entry.f}`,
      drawing: drawState(state, WALL_BOARD),
    })),
    {columns: 1},
  ),
  LEGEND,
);

export const heuristics = addLegend(
  drawSteps(
    HEURISTICS.map(({name, scale}) => {
      const states = [...aStar(SWAMP_BOARD, scale)];
      const result = states[states.length - 1];
      const closedCells = formatCount(
        countClosedCells(result),
        'pobrane pole',
        'pobrane pola',
        'pobranych pól',
      );
      return {
        label: `${name}: ${closedCells}, koszt ${result.entry.f}`,
        drawing: drawState(result, SWAMP_BOARD),
      };
    }),
    {columns: 1, numbered: false},
  ),
  [...LEGEND, {tone: 'info', symbol: 'line', label: 'fala: bagno'}],
);

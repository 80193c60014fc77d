import {drawArray, drawGrid, type CellTone, type Drawing} from '@kit';
import type {State} from './algorithm';

const ACTION_TONES: Record<State['action'], CellTone> = {
  hit: 'success',
  fault: null,
  clearBit: 'warning',
  load: {tone: 'danger', solid: true},
};

/** One column a reference. The columns beyond `history` are empty. */
export function drawHistory(
  pages: number[],
  frameCount: number,
  history: State[],
  currentTime?: number,
): Drawing {
  const rows = Array.from({length: frameCount}, (_, frame) =>
    [...pages.keys()].map(time => history[time]?.frames[frame] ?? null),
  );
  return drawGrid(rows, {
    columnHeaders: pages,
    cellHeight: 26,
    regions: [
      currentTime !== undefined && {
        from: [0, currentTime],
        to: [frameCount - 1, currentTime],
        tone: 'primary',
      },
    ],
    tones: (frame, time) =>
      history[time]?.frame === frame && ACTION_TONES[history[time].action],
  });
}

export function drawClock(state: State): Drawing {
  return drawArray(state.frames, {
    indexes: false,
    cellWidth: 44,
    notes: state.referenced.map(isSet => `bit ${Number(isSet)}`),
    tones: frame => frame === state.frame && ACTION_TONES[state.action],
    pointers: [{index: state.hand, label: 'wskazówka', side: 'top'}],
  });
}

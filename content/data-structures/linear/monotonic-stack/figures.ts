import {
  addLegend,
  drawArrow,
  drawBars,
  drawRect,
  drawSteps,
  overlay,
  uniteBoxes,
  type CellTone,
  type Drawing,
} from '@kit';
import {
  SAMPLE_HEIGHTS,
  findLargestRectangle,
  traceNextGreater,
  type State,
} from './algorithm';

const states = [...traceNextGreater(SAMPLE_HEIGHTS)];

function getBarTone(state: State, index: number): CellTone {
  if (index === state.index) {
    return {tone: 'primary', solid: true};
  }
  if (state.stack.includes(index)) {
    return {tone: 'warning', solid: true};
  }
  if (state.popped.includes(index)) {
    return {tone: 'success', dashed: true};
  }
  return 'muted';
}

function drawNextGreater(): Drawing {
  const {stack} = states[states.length - 1];
  const bars = drawBars(SAMPLE_HEIGHTS, {
    height: 154,
    showValues: false,
    tones: index => stack.includes(index) && 'warning',
    pointers: stack.map(index => ({index, label: 'brak', tone: 'warning'})),
  });
  const arrows = states.flatMap(({index, popped}) =>
    popped.map(sourceIndex => {
      const source = bars.getCellBox(sourceIndex);
      // Longer arrows run higher, so that those from equal bars stay apart.
      const y = source.y - Math.min(14, 7 * (index - sourceIndex));
      return drawArrow(
        {x: source.x + source.width / 2, y},
        {x: bars.getCellBox(index).x - 1, y},
        {tone: 'success'},
      );
    }),
  );
  return overlay(bars, arrows);
}

function drawLargestRectangle(): Drawing {
  const {index, left, right} = findLargestRectangle(SAMPLE_HEIGHTS);
  const bars = drawBars(SAMPLE_HEIGHTS, {
    pointers: [
      {index: left, label: 'ℓ'},
      {index, label: 'j', tone: 'success'},
      {index: right, label: 'r'},
    ],
  });
  const {x, width} = uniteBoxes([
    bars.getCellBox(left + 1),
    bars.getCellBox(right - 1),
  ]);
  return overlay(
    bars,
    drawRect(
      {...bars.getCellBox(index), x, width},
      {tone: 'success', fill: 'success', fillOpacity: 0.3, radius: 2},
    ),
  );
}

export const trace = addLegend(
  drawSteps(
    states.map(state => ({
      label: `i = ${state.index}, stos: ${state.stack.join(', ')}`,
      drawing: drawBars(SAMPLE_HEIGHTS, {
        height: 42,
        maxWidth: 144,
        tones: index => getBarTone(state, index),
      }),
    })),
    {columns: 2, numbered: false},
  ),
  [
    {tone: 'primary', solid: true, label: 'włożony'},
    {tone: 'warning', solid: true, label: 'czeka na stosie'},
    {tone: 'success', dashed: true, label: 'właśnie zdjęty'},
  ],
);

export const nextGreater = drawNextGreater();

export const largestRectangle = drawLargestRectangle();

import {
  addLegend,
  drawBars,
  drawBrace,
  drawCircle,
  drawLine,
  drawSteps,
  drawText,
  overlay,
  type Drawing,
  type FigureStep,
} from '@kit';
import {bitonicSort, type Comparator, type Layer} from './algorithm';

const INPUT = [6, 3, 8, 1, 4, 7, 5, 2];
const WIRE_GAP = 28;
const COMPARATOR_GAP = 9;
const LAYER_PADDING = 21;

const layers = [...bitonicSort(INPUT)];
const blockSizes = [...new Set(layers.map(({blockSize}) => blockSize))];
const lastPhaseIndex = layers.findIndex(
  ({blockSize}) => blockSize === INPUT.length,
);

/** The length of the two ranges that a group of comparators connects. */
function getHalfSize({mask}: Layer): number {
  return 2 ** Math.floor(Math.log2(mask));
}

/** The x of the values that enter the layer at `layerIndex`. */
function getInputX(layerIndex: number): number {
  return layers
    .slice(0, layerIndex)
    .map(layer => 2 * LAYER_PADDING + (getHalfSize(layer) - 1) * COMPARATOR_GAP)
    .reduce((sum, width) => sum + width, 0);
}

function drawWire(index: number): Drawing {
  const y = index * WIRE_GAP;
  return drawLine(
    {x: 0, y},
    {x: getInputX(layers.length), y},
    {stroke: 'grid'},
  );
}

function drawComparator({low, high, swapped}: Comparator, x: number): Drawing {
  const tone = swapped ? 'primary' : 'neutral';
  const from = {x, y: low * WIRE_GAP};
  const to = {x, y: high * WIRE_GAP};
  return overlay(
    drawLine(from, to, {tone, dashed: !swapped}),
    [from, to].map(point => drawCircle(point, 2.5, {tone, solid: true})),
  );
}

function drawValues(values: number[], x: number): Drawing[] {
  return values.map((value, index) =>
    drawText(String(value), {x, y: index * WIRE_GAP}, {plate: true}),
  );
}

function drawLayer(layer: Layer, layerIndex: number): Drawing {
  const firstX = getInputX(layerIndex) + LAYER_PADDING;
  return overlay(
    layer.comparators.map(comparator => {
      const column = comparator.low % getHalfSize(layer);
      return drawComparator(comparator, firstX + column * COMPARATOR_GAP);
    }),
    drawValues(layer.values, getInputX(layerIndex + 1)),
  );
}

function drawPhaseBrace(blockSize: number): Drawing {
  const isInPhase = (layer: Layer) => layer.blockSize === blockSize;
  const left = getInputX(layers.findIndex(isInPhase)) + 4;
  const right = getInputX(layers.findLastIndex(isInPhase) + 1) - 4;
  return drawBrace({x: left, y: -10, width: right - left, height: 0}, 'top', {
    label: `k = ${blockSize}`,
  });
}

function createBarsStep(
  label: string,
  values: number[],
  groupSize: number,
): FigureStep {
  return {
    label,
    drawing: drawBars(values, {
      maxWidth: 150,
      height: 64,
      indexes: false,
      tones: index => {
        if (groupSize === 1) {
          return 'success';
        }
        return Math.floor(index / groupSize) % 2 === 0 ? 'primary' : 'neutral';
      },
    }),
  };
}

export const network = addLegend(
  overlay(
    [...INPUT.keys()].map(drawWire),
    drawValues(INPUT, 0),
    layers.map(drawLayer),
    blockSizes.map(drawPhaseBrace),
  ),
  [
    {tone: 'primary', symbol: 'line', label: 'zamiana'},
    {tone: 'neutral', symbol: 'line', dashed: true, label: 'bez zamiany'},
  ],
);

export const lastPhase = drawSteps(
  [
    createBarsStep('dwie czwórki', layers[lastPhaseIndex - 1].values, 4),
    ...layers
      .slice(lastPhaseIndex)
      .map((layer, index) =>
        createBarsStep(
          index === 0 ? 'po lustrzanej' : `po d = ${layer.mask}`,
          layer.values,
          getHalfSize(layer),
        ),
      ),
  ],
  {columns: 2},
);

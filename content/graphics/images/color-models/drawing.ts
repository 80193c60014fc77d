import {
  addTitle,
  createRaster,
  drawLabel,
  drawPolygon,
  drawRaster,
  drawRect,
  overlay,
  reserveSpace,
  stackHorizontally,
  stackVertically,
  type Drawing,
} from '@kit';
import {
  MODEL_NAMES,
  convertToRgb,
  type Color,
  type ModelName,
} from './algorithm';

const BAR = {x: 0, y: 0, width: 16, height: 96};
const COLUMN = {x: -7, y: -4, width: 30, height: BAR.height + 8};

const BYTE = {max: 255, displayFactor: 1};
const ANGLE = {max: 360, displayFactor: 1};
const PERCENTAGE = {max: 1, displayFactor: 100};

const MODELS = {
  RGB: {title: 'RGB', scales: [BYTE, BYTE, BYTE]},
  HSV: {title: 'HSV (°, %)', scales: [ANGLE, PERCENTAGE, PERCENTAGE]},
  CMYK: {
    title: 'CMYK (%)',
    scales: [PERCENTAGE, PERCENTAGE, PERCENTAGE, PERCENTAGE],
  },
};

function drawMarker(y: number): Drawing {
  const vertices = [
    {x: 0, y},
    {x: -7, y: y - 4},
    {x: -7, y: y + 4},
  ];
  return drawPolygon(vertices, {fill: 'text', stroke: 'none'});
}

/** Draws the gradient of `components[index]`, with the others held constant. */
function drawComponent(
  model: ModelName,
  components: readonly number[],
  index: number,
): Drawing {
  const {max, displayFactor} = MODELS[model].scales[index];
  const gradient = createRaster(BAR.width, BAR.height, (_, y) => {
    const changedComponents = [...components];
    changedComponents[index] = max * (1 - y / (BAR.height - 1));
    return convertToRgb(model, changedComponents);
  });
  const markerY = BAR.height * (1 - components[index] / max);
  const valueText = String(Math.round(components[index] * displayFactor));
  return overlay(
    reserveSpace(COLUMN),
    drawRaster(gradient),
    drawMarker(markerY),
    drawLabel(model[index], COLUMN, 'top', {font: 'semibold', gap: 2}),
    drawLabel(valueText, COLUMN, 'bottom', {size: 12, gap: 2}),
  );
}

function drawSwatch(rgb: readonly number[]): Drawing {
  const digits = rgb.map(channel => channel.toString(16).padStart(2, '0'));
  const hexCode = `#${digits.join('').toUpperCase()}` as const;
  const box = {x: 0, y: 0, width: 220, height: 44};
  return overlay(
    drawRect(box, {fill: hexCode, stroke: 'line'}),
    drawLabel(hexCode, box, 'right', {font: 'mono', size: 16, gap: 12}),
  );
}

export function drawColor(color: Color): Drawing {
  const groups = MODEL_NAMES.map(model => {
    const bars = color[model].map((_, index) =>
      drawComponent(model, color[model], index),
    );
    return addTitle(stackHorizontally(bars, {gap: 0}), MODELS[model].title, {
      tone: 'muted',
    });
  });
  return stackVertically([drawSwatch(color.RGB), stackHorizontally(groups)]);
}

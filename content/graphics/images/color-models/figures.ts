import {
  addCaption,
  arrangeInGrid,
  createRaster,
  drawCircle,
  drawLine,
  drawPhoto,
  drawPolyline,
  drawRaster,
  drawRect,
  drawText,
  getRgb,
  overlay,
  translate,
  type Drawing,
  type Tone,
} from '@kit';
import {loadCoffeePhoto} from '@tools/kit/photos';
import {
  SAMPLE_RGB,
  convertHsvToRgb,
  convertRgbToHsv,
  createColor,
} from './algorithm';
import {drawColor} from './drawing';

const SAMPLE_HUE = 200;
const SAMPLE_SATURATION = 0.75;
const SAMPLE_VALUE = 0.8;
const SECTOR_BOUNDARIES = [0, 60, 120, 180, 240, 300, 360];
const CHANNEL_TONES: Tone[] = ['danger', 'success', 'primary'];
const PLOT = {x: 0, y: 0, width: 270, height: 54};
const PLOT_GAP = 8;
const STRIP_HEIGHT = 22;

const photo = loadCoffeePhoto();

function getHueX(hue: number): number {
  return (PLOT.width * hue) / 360;
}

function drawChannelPlot(channel: number): Drawing {
  const tone = CHANNEL_TONES[channel];
  const getLevel = (hue: number) =>
    convertHsvToRgb([hue, SAMPLE_SATURATION, SAMPLE_VALUE])[channel];
  const getPoint = (hue: number) => ({
    x: getHueX(hue),
    y: PLOT.height * (1 - getLevel(hue) / 255),
  });
  const samplePoint = getPoint(SAMPLE_HUE);
  return overlay(
    drawRect(PLOT, {fill: 'none', stroke: 'grid', radius: 0}),
    SECTOR_BOUNDARIES.map(getHueX).map(x =>
      drawLine({x, y: 0}, {x, y: PLOT.height}, {stroke: 'grid'}),
    ),
    drawLine(
      {x: samplePoint.x, y: -PLOT_GAP},
      {x: samplePoint.x, y: PLOT.height},
      {dashed: true},
    ),
    drawPolyline(SECTOR_BOUNDARIES.map(getPoint), {tone, strokeWidth: 2.5}),
    drawCircle(samplePoint, 4, {tone, solid: true}),
    drawText(
      'RGB'[channel],
      {x: -12, y: PLOT.height / 2},
      {tone, font: 'semibold'},
    ),
    drawText(
      getLevel(SAMPLE_HUE),
      {x: PLOT.width + 6, y: samplePoint.y},
      {tone, anchor: 'left'},
    ),
  );
}

function drawHueSectors(): Drawing {
  const strip = createRaster(PLOT.width, STRIP_HEIGHT, x =>
    convertHsvToRgb([(360 * x) / PLOT.width, SAMPLE_SATURATION, SAMPLE_VALUE]),
  );
  return overlay(
    SECTOR_BOUNDARIES.map(hue =>
      drawText(`${hue}°`, {x: getHueX(hue), y: -11}, {size: 12, tone: 'muted'}),
    ),
    drawRaster(strip),
    CHANNEL_TONES.map((_, channel) =>
      translate(
        drawChannelPlot(channel),
        0,
        STRIP_HEIGHT + PLOT_GAP + channel * (PLOT.height + PLOT_GAP),
      ),
    ),
  );
}

function drawAdjustedPhoto(
  caption: string,
  adjustHsv: (hsv: number[]) => number[],
): Drawing {
  const adjusted = createRaster(photo.width, photo.height, (x, y) =>
    convertHsvToRgb(adjustHsv(convertRgbToHsv(getRgb(photo, x, y)))),
  );
  return addCaption(drawPhoto(adjusted), caption);
}

export const hueSectors = drawHueSectors();

export const adjustedPhotos = arrangeInGrid(
  [
    addCaption(drawPhoto(photo), 'oryginał'),
    drawAdjustedPhoto('H + 180°', ([h, s, v]) => [(h + 180) % 360, s, v]),
    drawAdjustedPhoto('połowa S', ([h, s, v]) => [h, s / 2, v]),
    drawAdjustedPhoto('połowa V', ([h, s, v]) => [h, s, v / 2]),
  ],
  {columns: 2, gap: 12},
);

export const components = drawColor(createColor('RGB', SAMPLE_RGB));

import {
  addLegend,
  drawLabel,
  drawLine,
  drawPolygon,
  drawRect,
  drawText,
  drawTextBox,
  getAnchorPoint,
  overlay,
  type Box,
  type Drawing,
  type Tone,
} from '@kit';
import {
  SAMPLE,
  UNIT_INTERVAL,
  encodeArithmetic,
  narrowInterval,
  type Interval,
  type Step,
} from './algorithm';

const TRACK_WIDTH = 200;
const LEVEL_HEIGHT = 26;
const LEVEL_PITCH = 54;
const STEP_HEIGHT = 14;
const STEP_PITCH = 24;

const ALPHABET = [...new Set(SAMPLE)].sort();

const STEP_STYLES: Record<Step['action'], {label: string; tone: Tone}> = {
  narrow: {label: 'znak', tone: 'primary'},
  left: {label: 'lewa', tone: 'success'},
  right: {label: 'prawa', tone: 'success'},
  middle: {label: 'środek', tone: 'warning'},
  finish: {label: 'koniec', tone: 'success'},
};

/** `track` stands for the unit interval. */
function getIntervalBox({low, high}: Interval, track: Box): Box {
  return {...track, x: low * track.width, width: (high - low) * track.width};
}

function getLevelTrack(level: number): Box {
  return {
    x: 0,
    y: level * LEVEL_PITCH,
    width: TRACK_WIDTH,
    height: LEVEL_HEIGHT,
  };
}

function getSymbolBox(symbol: string, level: number): Box {
  const part = narrowInterval(UNIT_INTERVAL, symbol, SAMPLE);
  return getIntervalBox(part, getLevelTrack(level));
}

function formatBound(value: number): string {
  return String(Number(value.toFixed(6))).replace('.', ',');
}

function drawLevelBounds(level: number): Drawing {
  const {low, high} = [...SAMPLE.slice(0, level)].reduce(
    (interval, symbol) => narrowInterval(interval, symbol, SAMPLE),
    UNIT_INTERVAL,
  );
  return overlay(
    drawLabel(formatBound(low), getLevelTrack(level), 'left', {size: 12}),
    drawLabel(formatBound(high), getLevelTrack(level), 'right', {size: 12}),
  );
}

function drawLevel(selectedSymbol: string, level: number): Drawing {
  const selectedBox = getSymbolBox(selectedSymbol, level);
  const nextTrack = getLevelTrack(level + 1);
  return overlay(
    drawPolygon(
      [
        getAnchorPoint(selectedBox, 'bottom-left'),
        getAnchorPoint(selectedBox, 'bottom-right'),
        getAnchorPoint(nextTrack, 'top-right'),
        getAnchorPoint(nextTrack, 'top-left'),
      ],
      {tone: 'primary', stroke: 'none'},
    ),
    ALPHABET.map(symbol =>
      drawTextBox(symbol, getSymbolBox(symbol, level), {
        tone: symbol === selectedSymbol ? 'primary' : 'neutral',
        solid: symbol === selectedSymbol,
        radius: 0,
      }),
    ),
    drawLevelBounds(level),
  );
}

const steps = [...encodeArithmetic(SAMPLE)];
const bits = steps.map(({emittedBits}) => emittedBits).join('');

export const narrowing = overlay(
  Array.from(SAMPLE, drawLevel),
  drawTextBox(
    `tu leży ${parseInt(bits, 2)}/${2 ** bits.length}`,
    getLevelTrack(SAMPLE.length),
    {tone: 'success', radius: 0},
  ),
  drawLevelBounds(SAMPLE.length),
);

function drawQuarterGuide(label: string, quarter: number): Drawing {
  const x = (quarter * TRACK_WIDTH) / 4;
  return overlay(
    drawLine(
      {x, y: -6},
      {x, y: steps.length * STEP_PITCH - 4},
      {stroke: label === '1/2' ? 'line' : 'grid', strokeWidth: 1},
    ),
    drawText(label, {x, y: -8}, {size: 12, anchor: 'bottom', tone: 'muted'}),
  );
}

function drawStep(step: Step, index: number): Drawing {
  const {action, symbol, emittedBits, pendingCount} = step;
  const {label, tone} = STEP_STYLES[action];
  const track = {
    x: 0,
    y: index * STEP_PITCH,
    width: TRACK_WIDTH,
    height: STEP_HEIGHT,
  };
  return overlay(
    drawRect(getIntervalBox(step, track), {tone, radius: 2}),
    action === 'narrow'
      ? drawLabel(`${label} ${symbol}`, track, 'left', {font: 'semibold'})
      : drawLabel(label, track, 'left', {tone: 'muted'}),
    action === 'middle' &&
      drawLabel(`z = ${pendingCount}`, track, 'right', {tone}),
    emittedBits !== '' &&
      drawLabel(emittedBits, track, 'right', {tone, font: 'mono'}),
  );
}

export const scaling = addLegend(
  overlay(
    ['0', '1/4', '1/2', '3/4', '1'].map(drawQuarterGuide),
    steps.map(drawStep),
  ),
  [
    {tone: 'primary', label: 'po zawężeniu'},
    {tone: 'warning', label: 'po odłożeniu bitu'},
    {tone: 'success', label: 'po wypisaniu bitów'},
  ],
);

import {
  MAX_WIDTH,
  drawLabel,
  drawLine,
  drawRect,
  drawText,
  fitTextSize,
  isHighlightTone,
  measureWidestText,
  overlay,
  reserveSpace,
  uniteBoxes,
  type Box,
  type Drawing,
  type Tone,
} from '../core';
import {
  formatCellValue,
  getBoxAt,
  getStyleAt,
  type CellStyle,
  type CellTone,
  type IndexTones,
  type SequenceDrawing,
} from './cells';
import {drawMarks, getSlot} from './drawMarks';
import {
  INDEX_TEXT,
  drawIndexLabel,
  getIndexLabels,
  type IndexLabels,
} from './labels';
import {
  removeAbsent,
  resolveMarks,
  type MarkOptions,
  type OptionalList,
} from './marks';
import {getPointerMargins} from './pointers';
import {widenSpan} from './spans';

const PREFERRED_PITCH = 38;
const BAR_WIDTH_RATIO = 0.82;
const MIN_BAR_HEIGHT = 2;
const VALUE_HEIGHT = 18;
const GUIDE_TEXT = {size: 12, anchor: 'left'} as const;
const GUIDE_LABEL_GAP = 4;

/** A dashed horizontal line, such as a mean or a threshold. */
export interface BarGuide {
  value: number;
  label?: string;
  tone?: Tone;
}

export interface BarsOptions extends MarkOptions {
  tone?: CellTone;
  tones?: IndexTones;
  indexes?: IndexLabels;
  /** Default: when they fit. */
  showValues?: boolean;
  /** Extend the scale, to keep it the same in several drawings. */
  min?: number;
  max?: number;
  guides?: OptionalList<BarGuide>;
  height?: number;
  maxWidth?: number;
}

function drawValue(
  value: number,
  box: Box,
  {tone}: CellStyle,
  size: number,
  plate: boolean,
): Drawing {
  const font = isHighlightTone(tone) ? 'semibold' : 'regular';
  return drawLabel(formatCellValue(value), box, value < 0 ? 'bottom' : 'top', {
    tone,
    size,
    font,
    plate,
    gap: 1,
  });
}

function drawGuide(
  {label = '', tone = 'accent'}: BarGuide,
  y: number,
  width: number,
): Drawing {
  return overlay(
    drawLine({x: 0, y}, {x: width, y}, {tone, dashed: true, strokeWidth: 1}),
    drawText(label, {x: width + GUIDE_LABEL_GAP, y}, {...GUIDE_TEXT, tone}),
  );
}

/** Draws bars on the baseline y = 0. `getCellBox` gives a bar's box. */
export function drawBars(
  values: readonly number[],
  options: BarsOptions = {},
): SequenceDrawing {
  const {height = 110, maxWidth = MAX_WIDTH, indexes = true} = options;
  const guides = removeAbsent(options.guides);
  const levels = [0, ...values, ...guides.map(({value}) => value)];
  const min = Math.min(options.min ?? 0, ...levels);
  const max = Math.max(options.max ?? 0, ...levels);
  const getY = (value: number): number => (-value * height) / (max - min || 1);

  const texts = values.map(formatCellValue);
  const indexLabels = getIndexLabels(indexes, values.length);
  const indexPitch = measureWidestText(indexLabels, INDEX_TEXT) + 1;
  const guideWidth =
    guides.length === 0
      ? 0
      : GUIDE_LABEL_GAP +
        measureWidestText(
          guides.map(({label = ''}) => label),
          GUIDE_TEXT,
        );
  const barCount = Math.max(1, values.length);
  const preferredPitch = Math.max(
    PREFERRED_PITCH,
    measureWidestText([...texts, ...indexLabels]) + 6,
  );
  // An index that is wider than its bar overhangs the ends of the chart.
  const overhang =
    indexPitch * barCount > maxWidth - guideWidth ? indexPitch : 0;
  const margins = getPointerMargins(options, values.length);
  const availableWidth =
    maxWidth - guideWidth - overhang - margins.left - margins.right;
  const pitch = Math.min(preferredPitch, availableWidth / barCount);
  const width = pitch * barCount;
  const size = fitTextSize(texts, pitch - 6, {font: 'semibold'});
  const hasPlates = guides.length > 0;
  const showValues =
    options.showValues ??
    measureWidestText(texts, {size, font: 'semibold'}) + (hasPlates ? 6 : 1) <=
      pitch;
  const indexStep = Math.ceil(indexPitch / pitch);
  const top = getY(max) - (showValues ? VALUE_HEIGHT : 0);
  const bottom = getY(min) + (showValues && min < 0 ? VALUE_HEIGHT : 0);

  const bars = values.map((value, index) => {
    const style = getStyleAt(index, options);
    const barHeight = Math.max(MIN_BAR_HEIGHT, Math.abs(getY(value)));
    const barWidth = pitch * BAR_WIDTH_RATIO;
    const box = {
      x: (index + 0.5) * pitch - barWidth / 2,
      y: value < 0 ? 0 : -barHeight,
      width: barWidth,
      height: barHeight,
    };
    const column = uniteBoxes([box, {...box, y: bottom, height: 0}]);
    const indexLabel = drawIndexLabel(indexLabels[index], column, 'bottom');
    const content = overlay(
      reserveSpace(column),
      drawRect(box, {radius: Math.min(4, barWidth / 4), ...style}),
      showValues && drawValue(value, box, style, size, hasPlates),
      // A skipped index keeps its space, so that marks clear its neighbors.
      index % indexStep === 0 ? indexLabel : reserveSpace(indexLabel.bounds),
    );
    return {box, content};
  });

  const slots = bars.map(({box, content}) => getSlot(box, content));
  const limits = widenSpan(
    {start: -margins.left, end: width + guideWidth + margins.right},
    maxWidth,
  );
  const drawing = overlay(
    reserveSpace({x: 0, y: top, width, height: bottom - top}),
    drawLine({x: 0, y: 0}, {x: width, y: 0}, {tone: 'muted'}),
    guides.map(guide => drawGuide(guide, getY(guide.value), width)),
    bars.map(({content}) => content),
    bars.length > 0 &&
      drawMarks(resolveMarks(options, values.length), slots, limits),
  );
  return {
    ...drawing,
    getCellBox: index =>
      getBoxAt(
        bars.map(({box}) => box),
        index,
      ),
  };
}

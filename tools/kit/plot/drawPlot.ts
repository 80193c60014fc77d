import {
  drawText,
  overlay,
  placeAt,
  reserveSpace,
  type Drawing,
  type TextOptions,
  type Tone,
} from '../core';
import {drawLegend} from '../layout';
import {drawMarks} from '../plane/drawMarks';
import {removeAbsentMarks, type Mark, type MarkList} from '../plane/marks';
import {clampValue} from '../plane/sampling';
import {drawGridLines, drawTickLabels} from '../plane/ticks';
import {createLegendItem} from './legend';
import {MARKER_MARGIN, createPlot, type Plot, type PlotOptions} from './plot';

export type PlotMark = Mark & {
  /** Adds the mark to the legend. */
  name?: string;
};

const SERIES_TONES: Tone[] = [
  'primary',
  'warning',
  'success',
  'accent',
  'danger',
  'info',
];
const LINE_SERIES_KEYS = ['fn', 'curve', 'polyline', 'steps'];
const TITLE_TEXT: TextOptions = {size: 12, tone: 'muted'};

/** Gives each series without a tone the next tone that no other mark has. */
function applySeriesStyles(marks: readonly PlotMark[]): PlotMark[] {
  const freeTones = SERIES_TONES.filter(tone =>
    marks.every(mark => mark.tone !== tone),
  );
  return marks.map(mark => {
    if (LINE_SERIES_KEYS.some(key => key in mark)) {
      return {strokeWidth: 2, ...mark, tone: mark.tone ?? freeTones.shift()};
    }
    if ('bars' in mark || 'points' in mark) {
      return {...mark, tone: mark.tone ?? freeTones.shift()};
    }
    return 'area' in mark ? {tone: 'primary', ...mark} : mark;
  });
}

function getBottom({bounds}: Drawing): number {
  return bounds.y + bounds.height;
}

function drawPlotAxes(plot: Plot, hasBars: boolean): Drawing {
  const {frame, xTicks, yTicks, left} = plot;
  const {x, y, grid = true} = plot.options;
  const origin = plot.toDrawing([
    clampValue(0, ...plot.x),
    clampValue(0, ...plot.y),
  ]);
  const [xs, ys] = [xTicks, yTicks].map(ticks =>
    ticks.map(tick => tick.position),
  );
  // Vertical lines would run through the middle of bars.
  const axes = overlay(
    reserveSpace({...frame, x: left}),
    grid && drawGridLines(hasBars ? [] : xs, ys, frame),
    drawGridLines(hasBars ? [] : [origin.x], [origin.y], frame, 'line'),
    drawTickLabels(xTicks, yTicks, frame),
  );
  const titleText = {...TITLE_TEXT, maxWidth: frame.width};
  return overlay(
    axes,
    y?.title !== undefined &&
      drawText(
        y.title,
        {x: left, y: -10},
        {...titleText, anchor: 'bottom-left'},
      ),
    x?.title !== undefined &&
      drawText(
        x.title,
        {x: frame.width / 2, y: getBottom(axes) + 3},
        {...titleText, anchor: 'top'},
      ),
  );
}

export function drawPlot(
  plotOrOptions: Plot | PlotOptions,
  marks: MarkList<PlotMark>,
): Drawing {
  const series = applySeriesStyles(removeAbsentMarks(marks));
  const plot =
    'frame' in plotOrOptions
      ? plotOrOptions
      : createPlot(plotOrOptions, series);
  const {frame, left, right} = plot;
  const axes = drawPlotAxes(
    plot,
    series.some(mark => 'bars' in mark),
  );
  const labelArea = {
    x: 0,
    y: -MARKER_MARGIN,
    width: right,
    height: frame.height + MARKER_MARGIN,
  };
  const legend = drawLegend(
    series.flatMap(mark =>
      mark.name === undefined ? [] : createLegendItem(mark, mark.name),
    ),
    {maxWidth: right - left},
  );
  return overlay(
    drawMarks(series, plot, axes, labelArea),
    placeAt(legend, {x: (left + right) / 2, y: getBottom(axes) + 8}, 'top'),
  );
}

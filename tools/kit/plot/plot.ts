import {MAX_WIDTH, measureText, measureWidestText} from '../core';
import {toPoint, type Mark, type Viewport} from '../plane/marks';
import {TICK_GAP, TICK_TEXT, type Tick} from '../plane/ticks';
import {createAxis, type Axis, type AxisOptions} from './axis';
import {getBarRange, listDataValues} from './dataValues';

/** Room around the frame for the markers on its edge. */
export const MARKER_MARGIN = 6;

const DEFAULT_HEIGHT = 180;
const X_TICK_SPACING = 54;
const Y_TICK_SPACING = 36;

export interface PlotOptions {
  x?: AxisOptions;
  y?: AxisOptions;
  /** Of the whole drawing. */
  width?: number;
  /** Of the frame, without titles, tick labels and legend. */
  height?: number;
  grid?: boolean;
}

export interface Plot extends Viewport {
  xTicks: Tick[];
  yTicks: Tick[];
  /** The drawing's x at its left and right edge. */
  left: number;
  right: number;
  options: PlotOptions;
}

/** Returns how far the tick labels reach past one end of `axis`, at most. */
function getTickOverhang(
  {ticks, scale}: Axis,
  end: 0 | 1,
  minLength: number,
): number {
  const overhangs = ticks.map(
    ({value, text}) =>
      measureText(text, TICK_TEXT) / 2 -
      Math.abs(end - scale(value)) * minLength,
  );
  return Math.max(MARKER_MARGIN, ...overhangs);
}

/** `marks` matter only to an axis without a `range`, and to the choice of ticks. */
export function createPlot(
  options: PlotOptions,
  marks: readonly Mark[] = [],
): Plot {
  const {width = MAX_WIDTH, height = DEFAULT_HEIGHT} = options;
  const xRange = options.x?.range ?? getBarRange(marks);
  const xAxis = createAxis(
    {...options.x, range: xRange},
    listDataValues(marks, 'x', xRange),
    width / X_TICK_SPACING,
  );
  const yAxis = createAxis(
    options.y ?? {},
    listDataValues(marks, 'y', xRange),
    height / Y_TICK_SPACING,
  );
  const yLabelWidth = measureWidestText(
    yAxis.ticks.map(tick => tick.text),
    TICK_TEXT,
  );
  const leftMargin = Math.max(
    yLabelWidth + TICK_GAP,
    getTickOverhang(xAxis, 0, width / 2),
  );
  const frameWidth = width - leftMargin - getTickOverhang(xAxis, 1, width / 2);
  const getDrawingX = (x: number): number => frameWidth * xAxis.scale(x);
  const getDrawingY = (y: number): number => height * (1 - yAxis.scale(y));
  return {
    options,
    x: xAxis.range,
    y: yAxis.range,
    frame: {x: 0, y: 0, width: frameWidth, height},
    left: -leftMargin,
    right: width - leftMargin,
    xTicks: xAxis.ticks.map(({value, text}) => ({
      position: getDrawingX(value),
      text,
    })),
    yTicks: yAxis.ticks.map(({value, text}) => ({
      position: getDrawingY(value),
      text,
    })),
    toDrawing: coordinates => {
      const {x, y} = toPoint(coordinates);
      return {x: getDrawingX(x), y: getDrawingY(y)};
    },
    toWorld: ({x, y}) => ({
      x: xAxis.scale.invert(x / frameWidth),
      y: yAxis.scale.invert(1 - y / height),
    }),
  };
}

import {scaleLinear, scaleLog, type ScaleContinuousNumeric} from 'd3-scale';
import type {Interval} from '../plane/marks';
import {formatTick} from '../plane/ticks';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

export interface AxisOptions {
  /** Default: the extent of the marks, rounded outward. */
  range?: Interval;
  title?: string;
  log?: boolean;
  /** The ticks' values, or their approximate count. */
  ticks?: number | readonly number[];
  format?: (value: number) => string;
}

export interface Axis {
  range: Interval;
  /** Maps `range` to [0, 1]. */
  scale: ScaleContinuousNumeric<number, number>;
  ticks: {value: number; text: string}[];
}

function formatPowerOfTen(value: number): string {
  const exponent = String(Math.round(Math.log10(value)));
  return `10${exponent.replace('-', '⁻').replace(/\d/g, digit => SUPERSCRIPT_DIGITS[Number(digit)])}`;
}

function listPowersOfTen([min, max]: Interval, count: number): number[] {
  const exponents = scaleLinear()
    .domain([Math.log10(min), Math.log10(max)])
    .ticks(count);
  return exponents
    .filter(Number.isInteger)
    .map(exponent => Number(`1e${exponent}`));
}

function getDataRange(
  values: readonly number[],
  isLog: boolean,
  tickCount: number,
): Interval {
  const usable = values.filter(
    value => Number.isFinite(value) && (!isLog || value > 0),
  );
  const min = usable.reduce(
    (least, value) => Math.min(least, value),
    usable[0] ?? 1,
  );
  const max = usable.reduce(
    (greatest, value) => Math.max(greatest, value),
    min,
  );
  const scale = isLog
    ? scaleLog()
        .domain([min, min < max ? max : 10 * max])
        .nice()
    : scaleLinear()
        .domain(min < max ? [min, max] : [min - 1, max + 1])
        .nice(tickCount);
  const [start, end] = scale.domain();
  return [start, end];
}

/** `values` are the marks' coordinates along this axis. */
export function createAxis(
  options: AxisOptions,
  values: readonly number[],
  defaultTickCount: number,
): Axis {
  const {log = false, ticks = defaultTickCount} = options;
  const tickCount = typeof ticks === 'number' ? ticks : defaultTickCount;
  const range = options.range ?? getDataRange(values, log, tickCount);
  if (!(range[0] < range[1]) || (log && range[0] <= 0)) {
    throw new Error(
      `An axis range needs min < max, and min > 0 if it is logarithmic; got [${range}].`,
    );
  }
  const scale = (log ? scaleLog() : scaleLinear()).domain(range);
  const createWithTicks = (
    tickValues: readonly number[],
    defaultFormat = formatTick,
  ): Axis => ({
    range,
    scale,
    ticks: tickValues
      .filter(value => value >= range[0] && value <= range[1])
      .map(value => ({value, text: (options.format ?? defaultFormat)(value)})),
  });
  if (typeof ticks !== 'number') {
    return createWithTicks(ticks);
  }
  const powers = log ? listPowersOfTen(range, tickCount) : [];
  if (powers.length >= 2) {
    const areShort = powers.every(power => power >= 0.001 && power <= 1000);
    return createWithTicks(powers, areShort ? formatTick : formatPowerOfTen);
  }
  const linearTicks = scaleLinear().domain(range).ticks(tickCount);
  const integerTicks = linearTicks.filter(Number.isInteger);
  const isDiscrete =
    values.length > 2 &&
    values.every(Number.isInteger) &&
    integerTicks.length >= 2;
  return createWithTicks(isDiscrete ? integerTicks : linearTicks);
}

import type {Point} from '@kit';
import type {Random} from '@tools/cases/random';
import {InputError, addErrorContext} from '../model/InputError';
import {resolveOptions} from './baseField';
import {
  describeRange,
  formatExact,
  validateCount,
  validateNumber,
} from './limits';
import {parseTuple, splitTuples} from './numberParsing';
import {snapPoint} from './pointsEditing';
import type {BaseField, FieldOptions, TextCodec} from './types';

const CANDIDATE_COUNT = 4;
// Polish textbooks write a point as (1,5; 2).
const COORDINATE_SEPARATOR_PATTERN = /(\([^();]*);/g;

export interface PointLimits {
  x: readonly [min: number, max: number];
  y: readonly [min: number, max: number];
  /** Taps and drags snap to its multiples. An integer step forbids fractions. */
  step: number;
  minCount: number;
  maxCount: number;
}

interface PointsOptions
  extends FieldOptions<Point[]>, Omit<PointLimits, 'step' | 'minCount'> {
  /** Default: 1. */
  step?: number;
  /** Default: 1. */
  minCount?: number;
  distinct?: boolean;
}

export interface PointsField
  extends BaseField<Point[]>, TextCodec<Point[]>, PointLimits {
  kind: 'points';
}

/** Takes the most isolated of a few candidates, so that labels have room. */
function generatePoints(
  random: Random,
  limits: PointLimits,
  count: number,
): Point[] {
  const points: Point[] = [];
  const getClearance = ({x, y}: Point): number =>
    Math.min(...points.map(point => Math.hypot(point.x - x, point.y - y)));
  while (points.length < count) {
    const candidates = random.array(CANDIDATE_COUNT, () =>
      snapPoint(
        {x: random.real(...limits.x), y: random.real(...limits.y)},
        limits,
      ),
    );
    points.push(
      candidates.reduce((best, candidate) =>
        getClearance(candidate) > getClearance(best) ? candidate : best,
      ),
    );
  }
  return points;
}

export function definePointsField(options: PointsOptions): PointsField {
  const {x, y, step = 1, minCount = 1, maxCount, distinct} = options;
  const limits = {x, y, step, minCount, maxCount};
  const real = !Number.isInteger(step);
  return {
    ...resolveOptions(options, {
      hint: `Pary „x y” oddzielone średnikami: x ${describeRange(...x)}, y ${describeRange(...y)}.`,
      random: random =>
        generatePoints(random, limits, options.default.length || maxCount),
    }),
    ...limits,
    kind: 'points',
    boundaryValues: [options.default.slice(0, minCount)],
    inputMode: 'text',
    parse: text =>
      splitTuples(text.replace(COORDINATE_SEPARATOR_PATTERN, '$1 '), real).map(
        (row, index) =>
          addErrorContext({prefix: `Punkt ${index + 1}`}, () => {
            const coordinates = parseTuple(row, real);
            validateCount(coordinates.length, 2, 2, 'współrzędnych');
            return {x: coordinates[0], y: coordinates[1]};
          }),
      ),
    format: points =>
      points
        .map(point => `${formatExact(point.x)} ${formatExact(point.y)}`)
        .join('; '),
    validate(points) {
      validateCount(points.length, minCount, maxCount, 'punktów');
      points.forEach((point, index) => {
        const prefix = `Punkt (${formatExact(point.x)}; ${formatExact(point.y)})`;
        addErrorContext({prefix}, () => {
          validateNumber(point.x, {min: x[0], max: x[1], real});
          validateNumber(point.y, {min: y[0], max: y[1], real});
        });
        if (
          distinct &&
          points
            .slice(0, index)
            .some(other => other.x === point.x && other.y === point.y)
        ) {
          throw new InputError(
            `${prefix} się powtarza, a wszystkie muszą być różne.`,
          );
        }
      });
    },
  };
}

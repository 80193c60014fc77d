import {formatCellValue, offsetPoint, type Mark} from '@kit';
import type {Sample, State, Weights} from './algorithm';

/** In world units; exceeds every window, which then clips the half-plane. */
const HALF_PLANE_EXTENT = 100;

export function formatVector(values: number[]): string {
  return `(${values.map(value => formatCellValue(value)).join(', ')})`;
}

/** Shades the half-plane with a positive score and draws its boundary. */
export function createBoundaryMarks([bias, first, second]: Weights): Mark[] {
  const norm = Math.hypot(first, second);
  const style = {tone: 'primary', stroke: 'none'} as const;
  if (norm === 0) {
    const corner = {x: HALF_PLANE_EXTENT, y: HALF_PLANE_EXTENT};
    return bias > 0 ? [{rect: [[-corner.x, -corner.y], corner], ...style}] : [];
  }
  const foot = {
    x: (-bias * first) / norm ** 2,
    y: (-bias * second) / norm ** 2,
  };
  const dx = (HALF_PLANE_EXTENT * first) / norm;
  const dy = (HALF_PLANE_EXTENT * second) / norm;
  const start = offsetPoint(foot, -dy, dx);
  const end = offsetPoint(foot, dy, -dx);
  return [
    {
      polygon: [
        start,
        end,
        offsetPoint(end, dx, dy),
        offsetPoint(start, dx, dy),
      ],
      ...style,
    },
    {line: [start, end], tone: 'primary'},
  ];
}

export function createSampleMark(sample: Sample, label: string): Mark {
  const isPositive = sample.label > 0;
  return {
    point: sample,
    label,
    tone: isPositive ? 'primary' : 'neutral',
    hollow: !isPositive,
  };
}

export function createStateMarks(state: State): Mark[] {
  const marks = createBoundaryMarks(state.weights);
  if ('current' in state) {
    marks.push({
      point: state.current,
      tone: state.action === 'correct' ? 'success' : 'danger',
      hollow: true,
      radius: 8,
    });
  }
  return [
    ...marks,
    ...state.samples.map(sample => createSampleMark(sample, sample.name)),
  ];
}

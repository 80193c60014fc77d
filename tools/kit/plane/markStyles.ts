import {getToneColors, type StyleOptions} from '../core';
import type {Mark, MarkStyle} from './marks';

/** Lets the grid and overlapping areas show through. */
export const AREA_OPACITY = 0.6;

export const BAR_STYLE: StyleOptions = {
  solid: true,
  stroke: 'none',
  fillOpacity: 0.75,
};

function getDefaultAreaStyle(mark: Mark): StyleOptions {
  if (mark.solid) {
    return {stroke: 'none'};
  }
  if ('bars' in mark) {
    return BAR_STYLE;
  }
  if ('cells' in mark) {
    return {strokeWidth: 1};
  }
  if ('area' in mark) {
    return {stroke: 'none', fillOpacity: AREA_OPACITY};
  }
  if ('circle' in mark && !mark.filled) {
    return {fill: 'none', strokeWidth: 1.5};
  }
  return {fillOpacity: AREA_OPACITY, strokeWidth: 'polygons' in mark ? 1 : 1.5};
}

export function getAreaStyle(mark: Mark): StyleOptions {
  return {...getDefaultAreaStyle(mark), ...mark};
}

export function getPointStyle(
  mark: MarkStyle & {hollow?: boolean},
): StyleOptions {
  const color =
    mark.tone === 'muted' ? 'line' : getToneColors(mark.tone, true).fill;
  return mark.hollow
    ? {fill: 'surface', stroke: color, strokeWidth: 1.5, ...mark}
    : {
        fill: color,
        stroke: 'none',
        fillOpacity: mark.tone === 'muted' ? AREA_OPACITY : undefined,
        ...mark,
      };
}

import type {LegendItem} from '../layout';
import {getAreaStyle, getPointStyle} from '../plane/markStyles';
import type {Mark} from '../plane/marks';

const AREA_KEYS = ['bars', 'area', 'rect', 'polygon', 'polygons', 'cells'];

export function createLegendItem(mark: Mark, label: string): LegendItem {
  if ('point' in mark || 'points' in mark) {
    return {...getPointStyle(mark), label, symbol: 'circle'};
  }
  if (AREA_KEYS.some(key => key in mark)) {
    return {...getAreaStyle(mark), label, symbol: 'box'};
  }
  return {...mark, label, symbol: 'line'};
}

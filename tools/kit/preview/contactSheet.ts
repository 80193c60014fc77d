import type {ColorScheme} from '@shared/theme/colors';
import {applyFigurePalette} from '@shared/theme/figurePalette';
import {
  drawRect,
  drawText,
  overlay,
  placeAt,
  renderSvgRegion,
  type Drawing,
} from '../core';
import {formatElement} from '../core/svgMarkup';
import {rasterizeSvg} from './rasterizeSvg';

const PHONE_WIDTH = 360;
const TITLE_HEIGHT = 20;
const FIGURE_MARGIN = 12;
// Image viewers shrink a taller sheet until its labels are unreadable.
const MAX_SHEET_HEIGHT = 1000;
const SCALE = 1.5;
const SCHEMES: ColorScheme[] = ['light', 'dark'];

export interface NamedDrawing {
  name: string;
  drawing: Drawing;
}

function getEntryHeight({drawing}: NamedDrawing): number {
  return TITLE_HEIGHT + Math.ceil(drawing.bounds.height) + 2 * FIGURE_MARGIN;
}

function paginateFigures(figures: readonly NamedDrawing[]): NamedDrawing[][] {
  const pages: NamedDrawing[][] = [];
  let pageHeight = Infinity;
  for (const figure of figures) {
    if (pageHeight + getEntryHeight(figure) > MAX_SHEET_HEIGHT) {
      pages.push([]);
      pageHeight = 0;
    }
    pages[pages.length - 1].push(figure);
    pageHeight += getEntryHeight(figure);
  }
  return pages;
}

function drawEntry(figure: NamedDrawing, top: number): Drawing {
  const box = {
    x: 0,
    y: top,
    width: PHONE_WIDTH,
    height: getEntryHeight(figure),
  };
  return overlay(
    drawRect(box, {fill: 'surface', stroke: 'none', radius: 0}),
    drawRect(
      {...box, height: TITLE_HEIGHT},
      {fill: 'grid', stroke: 'none', radius: 0},
    ),
    drawText(
      figure.name,
      {x: 16, y: top + TITLE_HEIGHT / 2},
      {anchor: 'left', font: 'mono', size: 11},
    ),
    placeAt(
      figure.drawing,
      {x: PHONE_WIDTH / 2, y: top + TITLE_HEIGHT + FIGURE_MARGIN},
      'top',
    ),
  );
}

function renderSheet(figures: readonly NamedDrawing[]): Buffer {
  const entries: Drawing[] = [];
  let height = 0;
  for (const figure of figures) {
    entries.push(drawEntry(figure, height));
    height += getEntryHeight(figure);
  }
  const {svg} = renderSvgRegion(overlay(entries), {
    x: 0,
    y: 0,
    width: PHONE_WIDTH,
    height,
  });
  const columns = SCHEMES.map((scheme, index) =>
    formatElement(
      'g',
      {transform: `translate(${index * PHONE_WIDTH})`},
      applyFigurePalette(svg, scheme),
    ),
  );
  const attributes = {
    xmlns: 'http://www.w3.org/2000/svg',
    width: SCHEMES.length * PHONE_WIDTH,
    height,
  };
  return rasterizeSvg(
    formatElement('svg', attributes, columns.join('')),
    SCALE,
  );
}

/** Returns PNG pages that show `figures` in the light and the dark theme. */
export function renderContactSheets(
  figures: readonly NamedDrawing[],
): Buffer[] {
  return paginateFigures(figures).map(renderSheet);
}

import type {CompiledFormula} from '@tools/compiler/compiledArticle';
import {flattenSvg} from '@tools/compiler/formulas/flattenSvg';
import {adaptor, typesetTex} from '@tools/compiler/formulas/typesetTex';

const UNITS_PER_PIXEL = 10;
/** Wide enough to show ink that the formula's own box would clip. */
const MARGIN = 200;

// The rules of MathJax's style sheet that affect geometry.
const TABLE_STYLES = `
  line[data-line], rect[data-frame] {stroke-width: 70px; fill: none}
  .mjx-dashed {stroke-dasharray: 140}`;

function createSvg({width, height}: CompiledFormula, body: string): string {
  const [outerWidth, outerHeight] = [width + 2 * MARGIN, height + 2 * MARGIN];
  return `<svg xmlns="http://www.w3.org/2000/svg"
    width="${Math.ceil(outerWidth / UNITS_PER_PIXEL)}" height="${Math.ceil(outerHeight / UNITS_PER_PIXEL)}"
    viewBox="${-MARGIN} ${-MARGIN} ${outerWidth} ${outerHeight}">${body}</svg>`;
}

/** Draws `formula` as the app does: one path, clipped to its box. */
export function drawFlattened(formula: CompiledFormula): string {
  const pathData = formula.placements
    .map(({glyph, x, y}) => `M${x} ${y}${glyph.outline}`)
    .join('');
  return createSvg(
    formula,
    `<svg width="${formula.width}" height="${formula.height}"><path d="${pathData}"/></svg>`,
  );
}

/** Draws MathJax's own SVG of `tex`, on the baseline that `formula` declares. */
export function drawOriginal(tex: string, formula: CompiledFormula): string {
  const {svg} = typesetTex(tex, formula.isDisplay);
  const [firstPlacement] = flattenSvg(svg).flatMap(atom => atom.placements);
  const overhang = formula.placements[0].x - firstPlacement.x;
  const body = adaptor.innerHTML(svg).replace(/ data-latex[\w-]*="[^"]*"/g, '');
  return createSvg(
    formula,
    `<style>${TABLE_STYLES}</style><g transform="translate(${overhang} ${formula.height - formula.depth})">${body}</g>`,
  );
}

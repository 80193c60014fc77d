import path from 'node:path';
import {Resvg} from '@resvg/resvg-js';
import {FONTS} from '@shared/theme/fonts';
import {FONT_DIRECTORY} from '@tools/library/paths';

// resvg finds a face by its family and weight, not by its PostScript name.
const FONT_ATTRIBUTES: Record<string, string> = {
  [FONTS.regular]: 'font-family="Inter" font-weight="400"',
  [FONTS.semibold]: 'font-family="Inter" font-weight="600"',
  [FONTS.mono]: 'font-family="Noto Sans Mono"',
};

/** Renders `svg`, whose colors are resolved, to a PNG with the bundled fonts. */
export function rasterizeSvg(svg: string, scale: number): Buffer {
  const markup = svg.replace(
    /font-family="([^"]+)"/g,
    (_, name: string) => FONT_ATTRIBUTES[name],
  );
  const fontFiles = Object.keys(FONT_ATTRIBUTES).map(name =>
    path.join(FONT_DIRECTORY, `${name}.ttf`),
  );
  return new Resvg(markup, {
    font: {fontFiles, loadSystemFonts: false},
    fitTo: {mode: 'zoom', value: scale},
  })
    .render()
    .asPng();
}

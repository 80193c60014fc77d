import path from 'node:path';
import {Resvg} from '@resvg/resvg-js';
import {FONTS} from '@shared/theme/fonts';
import {FONT_DIRECTORY} from '@tools/library/paths';

// resvg finds a face by its family name, not by its PostScript name.
const FAMILY_NAMES: Record<string, string> = {
  [FONTS.regular]: 'Inter',
  [FONTS.semibold]: 'Inter SemiBold',
  [FONTS.mono]: 'Noto Sans Mono',
};

/** Renders `svg`, whose colors are resolved, to a PNG with the bundled fonts. */
export function rasterizeSvg(svg: string, scale: number): Buffer {
  const markup = svg.replace(
    /font-family="([^"]+)"/g,
    (_, name: string) => `font-family="${FAMILY_NAMES[name]}"`,
  );
  const fontFiles = Object.keys(FAMILY_NAMES).map(name =>
    path.join(FONT_DIRECTORY, `${name}.ttf`),
  );
  return new Resvg(markup, {
    font: {fontFiles, loadSystemFonts: false},
    fitTo: {mode: 'zoom', value: scale},
  })
    .render()
    .asPng();
}

import {COLORS, type ColorScheme} from '@shared/theme/colors';
import {FIGURE_PALETTES} from '@shared/theme/figurePalette';
import {FONTS} from '@shared/theme/fonts';

function formatVariables(
  prefix: string,
  values: Record<string, string>,
): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}${name}:${value};`)
    .join('');
}

function formatScheme(scheme: ColorScheme): string {
  const variables =
    formatVariables('app-', COLORS[scheme]) +
    formatVariables('', FIGURE_PALETTES[scheme]);
  return `[data-theme=${scheme}]{color-scheme:${scheme};${variables}}`;
}

/** Defines `--app-<color>`, `--font-<name>` and the figures' `--<role>`. */
export function createThemeStyles(): string {
  return `:root{${formatVariables('font-', FONTS)}}${formatScheme('light')}${formatScheme('dark')}`;
}

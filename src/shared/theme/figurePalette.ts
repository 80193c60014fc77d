import {COLORS, type ColorScheme} from './colors';

// Each tone has a strong color, for strokes and text, and a `-fill` tint.
const LIGHT_PALETTE = {
  surface: COLORS.light.card,
  text: COLORS.light.text,
  'text-secondary': COLORS.light.textSecondary,
  line: '#7C8696',
  grid: COLORS.light.border,
  neutral: '#4B5563',
  'neutral-fill': '#F3F4F6',
  primary: '#1D4ED8',
  'primary-fill': '#DBEAFE',
  warning: '#A14A08',
  'warning-fill': '#FEF0C0',
  success: '#047857',
  'success-fill': '#D1FAE5',
  danger: '#B91C1C',
  'danger-fill': '#FEE2E2',
  accent: '#6D28D9',
  'accent-fill': '#EDE9FE',
  info: '#0E7490',
  'info-fill': '#CFFAFE',
};

export type ColorRole = keyof typeof LIGHT_PALETTE;

export const FIGURE_PALETTES: Record<ColorScheme, Record<ColorRole, string>> = {
  light: LIGHT_PALETTE,
  dark: {
    surface: COLORS.dark.card,
    text: COLORS.dark.text,
    'text-secondary': '#B4BECE',
    line: '#8290A8',
    grid: COLORS.dark.border,
    neutral: '#C3CBD9',
    'neutral-fill': '#222F47',
    primary: '#9DBFFF',
    'primary-fill': '#1E3A6E',
    warning: '#FCD34D',
    'warning-fill': '#55400F',
    success: '#6EE7B7',
    'success-fill': '#0F4A3A',
    danger: '#FCA5A5',
    'danger-fill': '#5C2127',
    accent: '#C4B5FD',
    'accent-fill': '#3B2A72',
    info: '#67E8F9',
    'info-fill': '#0F4552',
  },
};

/** Replaces each `var(--role)` in `svg`: react-native-svg has no CSS variables. */
export function applyFigurePalette(svg: string, scheme: ColorScheme): string {
  const palette = FIGURE_PALETTES[scheme];
  return svg.replace(
    /"var\(--([a-z-]+)\)"/g,
    (_, role: ColorRole) => `"${palette[role]}"`,
  );
}

export type ColorScheme = 'light' | 'dark';

const LIGHT_COLORS = {
  page: '#F3F4F6',
  card: '#FFFFFF',
  border: '#E5E7EB',
  text: '#111827',
  textSecondary: '#5B6472',
  primary: '#2563EB',
  primaryTint: '#EFF6FF',
  onPrimary: '#FFFFFF',
  wave: '#0B74C4',
  onWave: '#FFFFFF',
  success: '#047857',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  highlight: '#FEF3C7',
  backdrop: 'rgba(11, 18, 32, 0.5)',
};

export type Colors = Record<keyof typeof LIGHT_COLORS, string>;

export const COLORS: Record<ColorScheme, Colors> = {
  light: LIGHT_COLORS,
  dark: {
    page: '#0B1220',
    card: '#162033',
    border: '#2A3750',
    text: '#F3F4F6',
    textSecondary: '#A3AEC0',
    primary: '#7AA7FF',
    primaryTint: '#1B2B4D',
    onPrimary: '#0B1220',
    wave: '#0B6DB8',
    onWave: '#FFFFFF',
    success: '#6EE7B7',
    danger: '#FCA5A5',
    dangerTint: '#5C2127',
    highlight: '#43350F',
    backdrop: 'rgba(0, 0, 0, 0.65)',
  },
};

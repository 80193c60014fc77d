import {FONTS} from '@shared/theme/fonts';

/** `scale` multiplies the reader's font size, and `leading` the result. */
export const TEXT_VARIANTS = {
  paragraph: {
    fontFamily: FONTS.regular,
    scale: 1,
    leading: 1.55,
    color: 'text',
  },
  heading: {fontFamily: FONTS.bold, scale: 1.24, leading: 1.3, color: 'text'},
  subheading: {
    fontFamily: FONTS.semibold,
    scale: 1.06,
    leading: 1.35,
    color: 'text',
  },
  caption: {
    fontFamily: FONTS.regular,
    scale: 0.85,
    leading: 1.45,
    color: 'textSecondary',
  },
  cell: {fontFamily: FONTS.regular, scale: 0.85, leading: 1.45, color: 'text'},
  headerCell: {
    fontFamily: FONTS.semibold,
    scale: 0.85,
    leading: 1.45,
    color: 'text',
  },
  contents: {
    fontFamily: FONTS.regular,
    scale: 0.9,
    leading: 1.4,
    color: 'primary',
  },
  preformatted: {
    fontFamily: FONTS.mono,
    scale: 0.78,
    leading: 1.6,
    color: 'text',
  },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/**
 * Each value is both a file name in assets/fonts, by which Android finds the
 * face, and its PostScript name, by which iOS does. Never add `fontWeight`.
 */
export const FONTS = {
  regular: 'Inter-Regular',
  italic: 'Inter-Italic',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  mono: 'NotoSansMono-Regular',
} as const;

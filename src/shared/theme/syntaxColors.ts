import type {TokenKind} from '@core/content/records';
import type {ColorScheme} from './colors';
import {FIGURE_PALETTES, type ColorRole} from './figurePalette';

const TOKEN_ROLES: Record<TokenKind, ColorRole> = {
  plain: 'text',
  keyword: 'accent',
  type: 'info',
  string: 'success',
  number: 'warning',
  comment: 'text-secondary',
  name: 'primary',
};

export function getTokenColor(kind: TokenKind, scheme: ColorScheme): string {
  return FIGURE_PALETTES[scheme][TOKEN_ROLES[kind]];
}

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const RADIUS = {
  small: 8,
  group: 12,
  card: 16,
  dialog: 20,
  sheet: 24,
  pill: 999,
} as const;

export const TOUCH_TARGET = 48;

/** Keeps lines readable on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 720;

export const CARD_SHADOW = '0 1px 3px rgba(11, 18, 32, 0.07)';

/** Without the safe area. */
export const TAB_BAR_HEIGHT = 70;

/** A 360 px phone less the page's padding. */
export const MAX_FIGURE_WIDTH = 328;

/** The widest `bounds` that leave room for strokes in a figure. */
export const MAX_WIDTH = 324;

export const MAX_FIGURE_HEIGHT = 1000;
export const MIN_TEXT_SIZE = 11;

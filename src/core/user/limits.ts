/** In Unicode code points, as SQLite's length() counts them. */
export const MAX_NOTE_LENGTH = 5000;
export const MAX_RECENT_QUERY_COUNT = 10;
export const MAX_HISTORY_COUNT = 500;
export const MIN_VISIT_DURATION_MS = 3000;
export const REPEAT_VISIT_WINDOW_MS = 10 * 60 * 1000;

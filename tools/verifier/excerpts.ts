const QUOTE_LENGTH = 120;
const LOG_LINE_COUNT = 8;
const LOG_LINE_LENGTH = 220;

/** A sanitizer's stack frame outside the program's own file. */
const LIBRARY_FRAME_PATTERN = /^\s*#\d+ 0x(?!.* main\.c)/;

/** Cuts the middle, since a long message often ends with its point. */
function truncateText(text: string, length: number): string {
  return text.length > length
    ? `${text.slice(0, length / 2)}…${text.slice(-length / 2)}`
    : text;
}

export function quoteText(text: string): string {
  return JSON.stringify(truncateText(text, QUOTE_LENGTH));
}

/** Appends the first lines of a tool's `log`, indented, to `summary`. */
export function appendLog(
  summary: string,
  log: string,
  directory: string,
): string {
  const lines = log
    .replaceAll(`${directory}/`, '')
    .split('\n')
    .filter(line => /\w/.test(line) && !LIBRARY_FRAME_PATTERN.test(line));
  // In a C++ template error or a traceback, the cause comes after its context.
  const causes = lines
    .slice(LOG_LINE_COUNT)
    .filter(line => /error\b/i.test(line));
  const excerpt = [...lines.slice(0, LOG_LINE_COUNT), ...causes.slice(0, 2)];
  return [
    summary,
    ...excerpt.map(line => `    ${truncateText(line, LOG_LINE_LENGTH)}`),
  ].join('\n');
}

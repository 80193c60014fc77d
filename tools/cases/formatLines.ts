type Token = string | number | bigint;

/** `formatLines([2, [5, 7]])` is `'2\n5 7\n'`. */
export function formatLines(
  lines: readonly (Token | readonly Token[])[],
): string {
  return lines
    .map(line => `${Array.isArray(line) ? line.join(' ') : line}\n`)
    .join('');
}

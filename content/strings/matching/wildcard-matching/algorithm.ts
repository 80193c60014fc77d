export type Cell = [row: number, column: number];

/** One alignment of the pattern block that follows a star. */
export interface Attempt {
  /** The text index at which the star's substring starts. */
  starStart: number;
  blockStart: number;
  matchedSymbols: string;
  /** The symbol that failed: '' at the pattern's end, null on success. */
  mismatch: string | null;
}

function matchesCharacter(symbol: string, character: string): boolean {
  return symbol === '?' || symbol === character;
}

/** `table[j][i]` covers j pattern symbols and i text characters. */
export function buildMatchTable(text: string, pattern: string): boolean[][] {
  const table = [Array.from({length: text.length + 1}, (_, i) => i === 0)];
  for (const symbol of pattern) {
    const previous = table[table.length - 1];
    const row = [symbol === '*' && previous[0]];
    for (let i = 1; i <= text.length; i++) {
      row[i] =
        symbol === '*'
          ? previous[i] || row[i - 1]
          : previous[i - 1] && matchesCharacter(symbol, text[i - 1]);
    }
    table.push(row);
  }
  return table;
}

/** Requires the last cell of `table` to be true. */
export function traceMatch(table: boolean[][], pattern: string): Cell[] {
  let j = pattern.length;
  let i = table[0].length - 1;
  const path: Cell[] = [[j, i]];
  while (j > 0) {
    if (pattern[j - 1] !== '*') {
      j--;
      i--;
    } else if (table[j - 1][i]) {
      j--;
    } else {
      i--;
    }
    path.push([j, i]);
  }
  return path;
}

/** Runs the greedy matcher. `pattern` must start with a star and match. */
export function recordAttempts(text: string, pattern: string): Attempt[] {
  const attempts: Attempt[] = [];
  const startAttempt = (starStart: number, blockStart: number): void => {
    attempts.push({starStart, blockStart, matchedSymbols: '', mismatch: null});
  };
  let i = 0;
  let j = 0;
  let starIndex = 0;
  while (i < text.length) {
    const symbol = pattern.charAt(j);
    const attempt = attempts[attempts.length - 1];
    if (symbol === '*') {
      starIndex = j;
      j++;
      startAttempt(i, i);
    } else if (matchesCharacter(symbol, text[i])) {
      attempt.matchedSymbols += symbol;
      i++;
      j++;
    } else {
      attempt.mismatch = symbol;
      i = attempt.blockStart + 1;
      j = starIndex + 1;
      startAttempt(attempt.starStart, i);
    }
  }
  return attempts;
}

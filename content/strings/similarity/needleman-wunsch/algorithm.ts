export type Cell = [row: number, column: number];

export interface Scoring {
  match: number;
  mismatch: number;
  gap: number;
}

export interface Column {
  top: string;
  bottom: string;
  kind: keyof Scoring;
}

export interface Alignment {
  /** `scores[i][j]` covers prefixes of lengths i and j. */
  scores: number[][];
  /** The traceback's cells, from the last cell to the first. */
  path: Cell[];
  columns: Column[];
}

const GAP_SYMBOL = '–';

function getPairKind(top: string, bottom: string): Column['kind'] {
  return top === bottom ? 'match' : 'mismatch';
}

function computeScores(a: string, b: string, scoring: Scoring): number[][] {
  const scores = [
    Array.from({length: b.length + 1}, (_, j) => j * scoring.gap),
  ];
  for (let i = 1; i <= a.length; i++) {
    scores.push([i * scoring.gap]);
    for (let j = 1; j <= b.length; j++) {
      scores[i][j] = Math.max(
        scores[i - 1][j - 1] + scoring[getPairKind(a[i - 1], b[j - 1])],
        scores[i - 1][j] + scoring.gap,
        scores[i][j - 1] + scoring.gap,
      );
    }
  }
  return scores;
}

export function alignNeedlemanWunsch(
  a: string,
  b: string,
  scoring: Scoring,
): Alignment {
  const scores = computeScores(a, b, scoring);
  const columns: Column[] = [];
  let i = a.length;
  let j = b.length;
  const path: Cell[] = [[i, j]];
  while (i > 0 || j > 0) {
    const top = a.charAt(i - 1);
    const bottom = b.charAt(j - 1);
    const kind = getPairKind(top, bottom);
    const score = scores[i][j];
    if (i > 0 && j > 0 && score === scores[i - 1][j - 1] + scoring[kind]) {
      columns.unshift({top, bottom, kind});
      i--;
      j--;
    } else if (i > 0 && score === scores[i - 1][j] + scoring.gap) {
      columns.unshift({top, bottom: GAP_SYMBOL, kind: 'gap'});
      i--;
    } else {
      columns.unshift({top: GAP_SYMBOL, bottom, kind: 'gap'});
      j--;
    }
    path.push([i, j]);
  }
  return {scores, path, columns};
}

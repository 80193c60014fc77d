export interface Phase {
  /** The original vertices in each vertex of the contracted graph. */
  groups: number[][];
  weights: number[][];
  /** Indexes of `groups`, in the order of selection. */
  order: number[];
  /** Before each selection: the attachments, null for selected groups. */
  attachmentRows: (number | null)[][];
  cutWeight: number;
}

function sumWeights(
  edges: number[][],
  first: number[],
  second: number[],
): number {
  return edges
    .filter(
      ([u, v]) =>
        (first.includes(u) && second.includes(v)) ||
        (first.includes(v) && second.includes(u)),
    )
    .reduce((sum, [, , weight]) => sum + weight, 0);
}

function runPhase(edges: number[][], groups: number[][]): Phase {
  const weights = groups.map(first =>
    groups.map(second => sumWeights(edges, first, second)),
  );
  const order: number[] = [];
  const attachmentRows: Phase['attachmentRows'] = [];
  let cutWeight = 0;
  while (order.length < groups.length) {
    const attachments = weights.map((row, v) =>
      order.includes(v) ? null : order.reduce((sum, u) => sum + row[u], 0),
    );
    cutWeight = Math.max(...attachments.map(value => value ?? -Infinity));
    order.push(attachments.indexOf(cutWeight));
    attachmentRows.push(attachments);
  }
  return {groups, weights, order, attachmentRows, cutWeight};
}

/** An item of `edges` is `[u, v, weight]`. */
export function* stoerWagner(
  vertexCount: number,
  edges: number[][],
): Generator<Phase> {
  const groups = Array.from({length: vertexCount}, (_, vertex) => [vertex]);
  while (groups.length > 1) {
    const phase = runPhase(edges, [...groups]);
    yield phase;
    const [s, t] = phase.order.slice(-2);
    groups[s] = [...groups[s], ...groups[t]].sort((a, b) => a - b);
    groups.splice(t, 1);
  }
}

export interface Phase {
  /** The level of each left vertex that the breadth-first search reached. */
  levels: Map<number, number>;
  lastLevel: number;
  /** Maps from a right vertex to its left partner. */
  partnersBefore: Map<number, number>;
  partnersAfter: Map<number, number>;
}

function runPhase(
  graph: number[][],
  partnersBefore: Map<number, number>,
): Phase | null {
  const matched = new Set(partnersBefore.values());
  const roots = [...graph.keys()].filter(u => !matched.has(u));
  const levels = new Map(roots.map(u => [u, 0]));
  let lastLevel = Infinity;
  // A Map iterates over entries added during the loop, so it acts as a queue.
  for (const [u, level] of levels) {
    for (const v of graph[u]) {
      const partner = partnersBefore.get(v);
      if (partner === undefined) {
        lastLevel = Math.min(lastLevel, level);
      } else if (!levels.has(partner)) {
        levels.set(partner, level + 1);
      }
    }
  }
  if (lastLevel === Infinity) {
    return null;
  }

  const partnersAfter = new Map(partnersBefore);
  const visited = new Set<number>();
  function tryAugment(u: number, level: number): boolean {
    if (visited.has(u) || levels.get(u) !== level || level > lastLevel) {
      return false;
    }
    visited.add(u);
    for (const v of graph[u]) {
      const partner = partnersAfter.get(v);
      if (partner === undefined || tryAugment(partner, level + 1)) {
        partnersAfter.set(v, u);
        return true;
      }
    }
    return false;
  }
  for (const root of roots) {
    tryAugment(root, 0);
  }
  return {levels, lastLevel, partnersBefore, partnersAfter};
}

/** `graph` lists the right neighbors of each left vertex. */
export function* hopcroftKarp(graph: number[][]): Generator<Phase> {
  let phase = runPhase(graph, new Map());
  while (phase) {
    yield phase;
    phase = runPhase(graph, phase.partnersAfter);
  }
}

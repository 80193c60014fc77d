export const SAMPLE_SCORES = [4, 6, 7, 9, 3, 1, 8, 5];

export interface GameNode {
  /** The child indexes on the path from the root. */
  id: string;
  isMaxTurn: boolean;
  /** The scores of all leaves in the subtree. */
  scores: number[];
  children: GameNode[];
}

export interface Evaluation {
  value: number;
  status: 'pending' | 'exact' | 'lowerBound' | 'upperBound';
}

export interface Progress {
  evaluations: Map<string, Evaluation>;
  /** The roots of the skipped subtrees. */
  prunedIds: string[];
  visitedLeafCount: number;
}

export type SearchEvent = {
  node: GameNode;
  alpha: number;
  beta: number;
} & (
  | {action: 'enter'}
  | {action: 'update'; child: GameNode; childValue: number; value: number}
  | {action: 'prune'; prunedChildren: GameNode[]}
);

/** Divides `scores` as evenly as possible among each node's children. */
export function buildTree(
  scores: number[],
  branchingFactor: number,
  id = 'root',
  isMaxTurn = true,
): GameNode {
  const childCount =
    scores.length === 1 ? 0 : Math.min(branchingFactor, scores.length);
  const getOffset = (index: number): number =>
    Math.ceil((index * scores.length) / childCount);
  const children = Array.from({length: childCount}, (_, index) =>
    buildTree(
      scores.slice(getOffset(index), getOffset(index + 1)),
      branchingFactor,
      `${id}.${index}`,
      !isMaxTurn,
    ),
  );
  return {id, isMaxTurn, scores, children};
}

export function isLeaf(node: GameNode): boolean {
  return node.children.length === 0;
}

export function createProgress(): Progress {
  return {evaluations: new Map(), prunedIds: [], visitedLeafCount: 0};
}

/** Fail-soft alpha-beta search. Mutates `progress` before each event. */
export function* minimax(
  node: GameNode,
  progress: Progress,
  usesPruning: boolean,
  initialAlpha = -Infinity,
  initialBeta = Infinity,
): Generator<SearchEvent, number> {
  const {evaluations, prunedIds} = progress;
  if (isLeaf(node)) {
    progress.visitedLeafCount++;
    evaluations.set(node.id, {value: node.scores[0], status: 'exact'});
    return node.scores[0];
  }

  const initialPrunedCount = prunedIds.length;
  let alpha = initialAlpha;
  let beta = initialBeta;
  let value = node.isMaxTurn ? -Infinity : Infinity;
  evaluations.set(node.id, {value, status: 'pending'});
  yield {action: 'enter', node, alpha, beta};

  for (const [index, child] of node.children.entries()) {
    const childValue = yield* minimax(
      child,
      progress,
      usesPruning,
      alpha,
      beta,
    );
    if (node.isMaxTurn) {
      value = Math.max(value, childValue);
      alpha = Math.max(alpha, value);
    } else {
      value = Math.min(value, childValue);
      beta = Math.min(beta, value);
    }
    evaluations.set(node.id, {value, status: 'pending'});
    yield {action: 'update', node, alpha, beta, child, childValue, value};

    if (usesPruning && alpha >= beta && index + 1 < node.children.length) {
      const prunedChildren = node.children.slice(index + 1);
      prunedIds.push(...prunedChildren.map(({id}) => id));
      yield {action: 'prune', node, alpha, beta, prunedChildren};
      break;
    }
  }

  const hasPrunedDescendant = prunedIds.length > initialPrunedCount;
  let status: Evaluation['status'] = 'exact';
  if (hasPrunedDescendant && value >= initialBeta) {
    status = 'lowerBound';
  } else if (hasPrunedDescendant && value <= initialAlpha) {
    status = 'upperBound';
  }
  evaluations.set(node.id, {value, status});
  return value;
}

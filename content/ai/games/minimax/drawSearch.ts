import {drawTree, formatCellValue, type Drawing, type Tone} from '@kit';
import {
  isLeaf,
  type Evaluation,
  type GameNode,
  type Progress,
} from './algorithm';

const VALUE_PREFIXES: Record<Evaluation['status'], string> = {
  pending: '',
  exact: '',
  lowerBound: '≥',
  upperBound: '≤',
};

interface SearchDrawingOptions {
  currentId?: string;
  /** The child that has just returned its value to the current node. */
  childId?: string;
  notes?: Record<string, string>;
}

/** The leftmost path is the longest, so it names every inner level. */
function listPlayers(node: GameNode): string[] {
  return isLeaf(node)
    ? []
    : [node.isMaxTurn ? 'MAX' : 'MIN', ...listPlayers(node.children[0])];
}

export function drawSearch(
  root: GameNode,
  {evaluations, prunedIds}: Progress,
  {currentId, childId, notes}: SearchDrawingOptions,
): Drawing {
  function getLabel(node: GameNode): string {
    if (isLeaf(node)) {
      return formatCellValue(node.scores[0]);
    }
    const evaluation = evaluations.get(node.id);
    return evaluation && Number.isFinite(evaluation.value)
      ? VALUE_PREFIXES[evaluation.status] + formatCellValue(evaluation.value)
      : '';
  }

  function getTone({id}: GameNode): Tone {
    if (id === currentId) {
      return 'primary';
    }
    const evaluation = evaluations.get(id);
    if (evaluation) {
      return evaluation.status === 'pending' ? 'warning' : 'success';
    }
    const isPruned = prunedIds.some(prunedId => id.startsWith(prunedId));
    return isPruned ? 'muted' : 'neutral';
  }

  return drawTree<GameNode>(root, {
    children: node => node.children,
    labels: getLabel,
    tones: getTone,
    notes,
    shapes: node => (isLeaf(node) ? 'box' : 'circle'),
    edges: ({id}) =>
      prunedIds.includes(id)
        ? {tone: 'danger', dashed: true}
        : id === childId && 'primary',
    levelNotes: listPlayers(root),
    levelGap: 24,
  });
}

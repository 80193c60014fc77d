import {
  defineExample,
  defineIntegerField,
  defineIntegerListField,
  defineToggleField,
  formatCount,
  formatDecimal,
  type Steps,
} from '@player';
import {
  SAMPLE_SCORES,
  buildTree,
  createProgress,
  isLeaf,
  minimax,
  type GameNode,
  type Progress,
  type SearchEvent,
} from './algorithm';
import {drawSearch} from './drawSearch';

interface State {
  root: GameNode;
  progress: Progress;
  currentId?: string;
  childId?: string;
}

function getLines({action, node}: SearchEvent): number[] {
  switch (action) {
    case 'enter':
      return [1, 4];
    case 'update':
      return [6, node.isMaxTurn ? 8 : 10];
    case 'prune':
      return [11];
  }
}

function describeEvent(event: SearchEvent): string {
  const player = event.node.isMaxTurn ? 'MAX' : 'MIN';
  const alpha = formatDecimal(event.alpha);
  const beta = formatDecimal(event.beta);
  switch (event.action) {
    case 'enter':
      return `Wchodzimy do węzła ${player} z granicami α = ${alpha} i β = ${beta}.`;
    case 'update': {
      const source = isLeaf(event.child) ? 'Liść daje' : 'Dziecko zwraca';
      return `${source} ${formatDecimal(event.childValue)}. Najlepszy dotąd wynik dla ${player} to ${formatDecimal(event.value)}. Teraz α = ${alpha} i β = ${beta}.`;
    }
    case 'prune': {
      const opponent = event.node.isMaxTurn ? 'MIN' : 'MAX';
      const leafCount = event.prunedChildren.flatMap(
        child => child.scores,
      ).length;
      return `Cięcie, bo ${alpha} ≥ ${beta}: ${opponent} ma wyżej co najmniej równie dobry ruch. Pomijamy ${formatCount(leafCount, 'liść', 'liście', 'liści')}.`;
    }
  }
}

export default defineExample({
  title: 'Minimaks i cięcia alfa-beta',
  fields: {
    scores: defineIntegerListField({
      label: 'Wyniki w liściach',
      default: SAMPLE_SCORES,
      min: -9,
      max: 99,
      minLength: 2,
      maxLength: 12,
      random: random => random.integers(SAMPLE_SCORES.length, 0, 20),
    }),
    branchingFactor: defineIntegerField({
      label: 'Liczba ruchów do wyboru',
      default: 2,
      min: 2,
      max: 4,
      random: false,
    }),
    usesPruning: defineToggleField({label: 'Cięcia alfa-beta', default: true}),
  },
  presets: {
    'Dobra kolejność': {scores: SAMPLE_SCORES, branchingFactor: 2},
    'Zła kolejność': {scores: [...SAMPLE_SCORES].reverse(), branchingFactor: 2},
    'Trzy ruchy': {scores: [5, 9, 7, 4, 8, -2, 6, 1, 12], branchingFactor: 3},
  },
  pseudocode: ({usesPruning}) => [
    'funkcja minimaks(p, α, β)',
    '  jeżeli p jest liściem to',
    '    zwróć ocena(p)',
    '  v ← −∞ dla MAX, ∞ dla MIN',
    '  dla każdego c z dzieci(p) wykonuj',
    '    w ← minimaks(c, α, β)',
    '    jeżeli ruch ma MAX to',
    '      v ← max(v, w), α ← max(α, v)',
    '    w przeciwnym razie',
    '      v ← min(v, w), β ← min(β, v)',
    usesPruning ? '    jeżeli α ≥ β to przerwij' : '    // cięcia wyłączone',
    '  zwróć v',
  ],
  *run({scores, branchingFactor, usesPruning}): Steps<State> {
    const root = buildTree(scores, branchingFactor);
    const progress = createProgress();
    const moveValues: number[] = [];
    for (const event of minimax(root, progress, usesPruning)) {
      if (event.action === 'update' && event.node === root) {
        moveValues.push(event.childValue);
      }
      yield {
        state: {
          root,
          progress,
          currentId: event.node.id,
          childId: event.action === 'update' ? event.child.id : undefined,
        },
        line: getLines(event),
        counters: {'Obejrzane liście': progress.visitedLeafCount},
        message: describeEvent(event),
      };
    }
    const value = Math.max(...moveValues);
    yield {
      state: {root, progress},
      line: 12,
      message: `Wartość gry to ${formatDecimal(value)}. MAX wybiera ruch numer ${moveValues.indexOf(value) + 1}, licząc od lewej. Obejrzeliśmy ${progress.visitedLeafCount} z ${scores.length} liści.`,
    };
  },
  draw: ({root, progress, currentId, childId}) =>
    drawSearch(root, progress, {currentId, childId}),
  legend: {
    primary: 'bieżący',
    warning: 'czeka na wynik',
    success: 'oceniony',
    muted: 'pominięty',
  },
});

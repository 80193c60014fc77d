import {drawSteps, drawTree, type Drawing} from '@kit';
import {
  SAMPLE_OPERATIONS,
  getDeficitKey,
  runOperations,
  type Operation,
  type State,
  type TreeEvent,
} from './algorithm';

type Panel = [key: number, action: TreeEvent['action'], label: string];

const states = [...runOperations(SAMPLE_OPERATIONS)];

function findState(
  type: Operation['type'],
  key: number,
  action: TreeEvent['action'],
): State {
  const state = states.find(
    ({operation, event}) =>
      operation.type === type &&
      operation.key === key &&
      event.action === action,
  );
  if (!state) {
    throw new Error(`Operation ${type} ${key} has no ${action} event.`);
  }
  return state;
}

function drawPanels(type: Operation['type'], panels: Panel[]): Drawing {
  const steps = panels.map(([key, action, label]) => {
    const {root, event} = findState(type, key, action);
    const drawing = drawTree(root, {
      maxWidth: 150,
      nodeSize: 26,
      levelGap: 14,
      tones: node => node.key === getDeficitKey(event) && 'warning',
      notes: node => node.key === getDeficitKey(event) && 'v',
    });
    return {label, drawing};
  });
  return drawSteps(steps, {columns: 2});
}

export const blackHeight = drawTree(findState('insert', 25, 'finish').root, {
  nullLeaves: true,
  edges: {10: 'primary', 40: 'accent', 30: 'accent', 25: 'accent'},
});

export const insertion = drawPanels('insert', [
  [20, 'attach', 'dołączone 20'],
  [20, 'W2', 'po W2'],
  [20, 'W3', 'po W3'],
  [40, 'attach', 'dołączone 40'],
  [40, 'W1', 'po W1'],
  [40, 'blackenRoot', 'czarny korzeń'],
  [50, 'attach', 'dołączone 50'],
  [50, 'W3', 'po W3'],
]);

export const removal = drawPanels('remove', [
  [10, 'deficit', 'usuwamy 10'],
  [10, 'U1', 'po U1'],
  [10, 'U3', 'po U3'],
  [10, 'U4', 'po U4'],
]);

export const recoloring = drawPanels('remove', [
  [20, 'deficit', 'usuwamy 20'],
  [20, 'U2', 'po U2'],
  [20, 'absorb', 'rodzic czernieje'],
  [20, 'finish', 'po odcięciu liścia'],
]);

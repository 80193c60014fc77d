import {addLegend, drawSkipList, drawSteps, type Drawing} from '@kit';
import {
  INSERTED_KEY,
  REMOVED_KEY,
  SAMPLE_KEYS,
  createHeightGenerator,
  traceSearch,
  type SkipListNode,
} from './algorithm';

const generateHeight = createHeightGenerator();
const initialNodes = SAMPLE_KEYS.map(key => ({key, height: generateHeight()}));
const nodesAfterInsertion = [
  ...initialNodes,
  {key: INSERTED_KEY, height: generateHeight()},
].sort((first, second) => first.key - second.key);
const nodesAfterRemoval = nodesAfterInsertion.filter(
  ({key}) => key !== REMOVED_KEY,
);

/** Draws the list just after the insertion or removal of `changedKey`. */
function drawUpdate(nodes: SkipListNode[], changedKey: number): Drawing {
  const keys = nodes.map(({key}) => key);
  const {predecessors} = traceSearch(nodes, changedKey);
  return drawSkipList(
    keys,
    nodes.map(({height}) => height),
    {
      tones: (index, level) =>
        keys[index] === changedKey
          ? 'accent'
          : predecessors[level] === index && 'warning',
      linkTones: (index, level) =>
        (keys[index] === changedKey || predecessors[level] === index) &&
        'success',
    },
  );
}

export const search = addLegend(
  drawSkipList(
    SAMPLE_KEYS,
    initialNodes.map(({height}) => height),
    {path: traceSearch(initialNodes, INSERTED_KEY).path},
  ),
  [
    {
      tone: 'primary',
      symbol: 'arrow',
      label: `szukanie klucza ${INSERTED_KEY}`,
    },
  ],
);

export const updates = addLegend(
  drawSteps(
    [
      {
        label: `po wstawieniu ${INSERTED_KEY}`,
        drawing: drawUpdate(nodesAfterInsertion, INSERTED_KEY),
      },
      {
        label: `po usunięciu ${REMOVED_KEY}`,
        drawing: drawUpdate(nodesAfterRemoval, REMOVED_KEY),
      },
    ],
    {columns: 1},
  ),
  [
    {tone: 'warning', label: 'poprzednik'},
    {tone: 'accent', label: 'nowy węzeł'},
    {tone: 'success', symbol: 'arrow', label: 'ustawiony wskaźnik'},
  ],
);

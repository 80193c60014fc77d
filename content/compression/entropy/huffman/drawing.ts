import {drawForest, type Drawing, type Tone, type TreeData} from '@kit';
import {isLeaf, type HuffmanNode, type State} from './algorithm';

interface ForestOptions {
  /** What stands under each leaf. Default: its weight. */
  leafNote?: 'weight' | 'codeword';
  nodeSize?: number;
  levelGap?: number;
}

export function formatSymbols(symbols: string): string {
  return symbols.replace(/ /g, '␣');
}

export function drawHuffmanForest(
  {action, forest, activeIds, codes, path}: State,
  {leafNote = 'weight', ...layout}: ForestOptions,
): Drawing {
  const activeTone: Tone = action === 'select' ? 'warning' : 'primary';

  function convertNode(node: HuffmanNode, bit?: number): TreeData {
    const isActive = activeIds.includes(node.id);
    const common: TreeData = {
      id: node.id,
      tone: isActive ? activeTone : 'neutral',
      edge: {
        label: codes.size > 0 ? bit : undefined,
        tone: isActive && path !== '' ? activeTone : undefined,
      },
    };
    if (!isLeaf(node)) {
      return {
        ...common,
        label: node.weight,
        children: node.children.map(convertNode),
      };
    }
    return {
      ...common,
      label: formatSymbols(node.symbols),
      shape: 'box',
      note: leafNote === 'weight' ? node.weight : codes.get(node.symbols),
    };
  }

  return drawForest(
    forest.map(root => convertNode(root)),
    layout,
  );
}

import {drawTree, type Drawing, type TreeOptions} from '@kit';
import type {TrieNode} from './algorithm';

/** A node shows the last letter of its prefix. The end of a word is a box. */
export function drawTrie(
  root: TrieNode,
  options: TreeOptions<TrieNode>,
): Drawing {
  return drawTree<TrieNode>(root, {
    labels: node => node.prefix.slice(-1).replace('l', 'ℓ'),
    shapes: node => (node.isWord ? 'box' : 'circle'),
    tones: node => node.isWord && 'success',
    notes: node => ({text: node.wordCount, tone: 'muted'}),
    ...options,
    children: node => node.children,
  });
}

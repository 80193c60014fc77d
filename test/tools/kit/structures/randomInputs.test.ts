import {
  drawBuckets,
  drawGraph,
  drawHeap,
  drawLinkedList,
  drawParentForest,
  drawSkipList,
  drawTree,
  type TreeData,
} from '@kit';
import {
  createConnectedGraph,
  createDistinctKeys,
  createSearchTree,
  findFaultsAcrossSeeds,
} from './fixtures';

const TONES = ['neutral', 'muted', 'primary', 'success', 'warning'] as const;

function createTrie(words: readonly string[]): TreeData {
  const letters = new Set(words.filter(Boolean).map(word => word[0]));
  return {
    children: [...letters].map(letter => ({
      ...createTrie(
        words.filter(word => word[0] === letter).map(word => word.slice(1)),
      ),
      edge: {label: letter},
    })),
  };
}

describe('random inputs give no drawing faults', () => {
  test.each([
    {method: 'stress', vertexCount: 7, edgeCount: 12, maxWidth: 324},
    {method: 'stress', vertexCount: 12, edgeCount: 20, maxWidth: 324},
    {method: 'circle', vertexCount: 8, edgeCount: 13, maxWidth: 324},
    {method: 'layered', vertexCount: 8, edgeCount: 11, maxWidth: 324},
    {method: 'line', vertexCount: 5, edgeCount: 7, maxWidth: 324},
    {method: 'stress', vertexCount: 5, edgeCount: 6, maxWidth: 150},
  ] as const)(
    'a weighted graph of $vertexCount vertices with notes, $method layout, $maxWidth wide',
    ({method, vertexCount, edgeCount, maxWidth}) => {
      const faults = findFaultsAcrossSeeds(random =>
        drawGraph(
          {
            ...createConnectedGraph(random, vertexCount, edgeCount),
            directed: random.boolean(),
          },
          {
            method,
            maxWidth,
            tones: () => random.pick(TONES),
            edges: () => random.pick(TONES),
            notes: () => random.pick([Infinity, 7, 25]),
          },
        ),
      );
      expect(faults).toEqual([]);
    },
  );

  test('a multigraph with loops and isolated vertices', () => {
    const faults = findFaultsAcrossSeeds(random =>
      drawGraph({
        vertices: 7,
        directed: true,
        edges: random.array(10, () => random.integers(3, 0, 6)),
      }),
    );
    expect(faults).toEqual([]);
  });

  test('a complete automaton over two letters', () => {
    const faults = findFaultsAcrossSeeds(random => {
      const edges = random.array(10, index => [
        index >> 1,
        random.integer(0, 4),
        'ab'[index % 2],
      ]);
      return drawGraph(
        {vertices: 5, directed: true, edges},
        {start: 0, accepting: random.integers(2, 0, 4)},
      );
    });
    expect(faults).toEqual([]);
  });

  test('a graph with groups', () => {
    const faults = findFaultsAcrossSeeds(random =>
      drawGraph(createConnectedGraph(random, 8, 10), {
        groups: [{vertices: [0, 1, 2], label: 'S'}, [3, 4], [5, 6, 7]],
      }),
    );
    expect(faults).toEqual([]);
  });

  test('a search tree of 20 keys with notes', () => {
    const faults = findFaultsAcrossSeeds(random =>
      drawTree(createSearchTree(createDistinctKeys(random, 20)), {
        notes: () => random.integer(-1, 1),
        tones: () => random.pick(TONES),
      }),
    );
    expect(faults).toEqual([]);
  });

  test('a tree of 15 red and black keys with null leaves', () => {
    const faults = findFaultsAcrossSeeds(random =>
      drawTree(createSearchTree(createDistinctKeys(random, 15)), {
        nullLeaves: true,
        colors: () => random.pick(['red', 'black'] as const),
        tones: () => random.pick(TONES),
      }),
    );
    expect(faults).toEqual([]);
  });

  test('a heap with 16 leaves and its indexes', () => {
    const faults = findFaultsAcrossSeeds(random =>
      drawHeap(random.integers(31, 0, 99), {notes: index => index}),
    );
    expect(faults).toEqual([]);
  });

  test('a trie of six words', () => {
    const faults = findFaultsAcrossSeeds(random =>
      drawTree(
        createTrie(
          random.array(6, () => random.string(random.integer(2, 5), 'akmoty')),
        ),
      ),
    );
    expect(faults).toEqual([]);
  });

  test('a B-tree with five leaves', () => {
    const faults = findFaultsAcrossSeeds(random =>
      drawTree({
        keys: random.integers(4, 1, 99),
        children: random.array(5, () => ({
          keys: random.integers(random.integer(1, 3), 1, 99),
        })),
      }),
    );
    expect(faults).toEqual([]);
  });

  test('a forest of 12 elements', () => {
    const faults = findFaultsAcrossSeeds(random =>
      drawParentForest(
        random.array(12, index =>
          random.pick([0, index, random.integer(0, index)]),
        ),
      ),
    );
    expect(faults).toEqual([]);
  });

  test('a linked list during an insertion', () => {
    const faults = findFaultsAcrossSeeds(random => {
      const length = random.integer(2, 14);
      const inserted = random.integer(0, length - 1);
      return drawLinkedList(random.integers(length, -99, 999), {
        doubly: random.boolean(),
        circular: random.boolean(),
        detached: [inserted],
        pointers: ['głowa', 'poprzedni', 'bieżący'].map(label => ({
          label,
          index: random.integer(0, length - 1),
        })),
        links: [
          inserted > 0 && {
            from: inserted - 1,
            to: inserted,
            state: 'new',
            label: 2,
          },
          inserted < length - 1 && {
            from: inserted,
            to: inserted + 1,
            state: 'new',
            label: 1,
          },
        ],
      });
    });
    expect(faults).toEqual([]);
  });

  test('buckets with chains of up to 12 keys', () => {
    const faults = findFaultsAcrossSeeds(random =>
      drawBuckets(
        random.array(7, () => random.integers(random.integer(0, 12), -99, 999)),
      ),
    );
    expect(faults).toEqual([]);
  });

  test('a skip list of nine keys', () => {
    const faults = findFaultsAcrossSeeds(random =>
      drawSkipList(createDistinctKeys(random, 9), random.integers(9, 1, 4)),
    );
    expect(faults).toEqual([]);
  });
});

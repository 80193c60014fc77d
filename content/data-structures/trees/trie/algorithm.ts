export interface TrieNode {
  /** The letters from the root to this node. */
  prefix: string;
  isWord: boolean;
  wordCount: number;
  /** In alphabetical order. */
  children: TrieNode[];
}

export interface Operation {
  type: 'insert' | 'remove' | 'contains' | 'complete';
  word: string;
}

export interface TrieEvent {
  action:
    | 'descend'
    | 'missingChild'
    | 'arrive'
    | 'collect'
    | 'skip'
    | 'create'
    | 'increment'
    | 'mark'
    | 'decrement'
    | 'findBranch'
    | 'detach'
    | 'unmark';
  node: TrieNode;
}

export function createOperations(
  type: Operation['type'],
  words: string[],
): Operation[] {
  return words.map(word => ({type, word}));
}

export const SAMPLE_WORDS = ['kot', 'koc', 'kotek', 'kosz', 'dom', 'dym'];

export function createNode(prefix: string): TrieNode {
  return {prefix, isWord: false, wordCount: 0, children: []};
}

function getChild(node: TrieNode, letter: string): TrieNode | undefined {
  return node.children.find(child => child.prefix.endsWith(letter));
}

export function findNode(root: TrieNode, prefix: string): TrieNode | undefined {
  let node: TrieNode | undefined = root;
  for (const letter of prefix) {
    node = node && getChild(node, letter);
  }
  return node;
}

export function listWordNodes(node: TrieNode): TrieNode[] {
  const descendants = node.children.flatMap(listWordNodes);
  return node.isWord ? [node, ...descendants] : descendants;
}

function* insertWord(root: TrieNode, word: string): Generator<TrieEvent> {
  let node = root;
  node.wordCount++;
  for (const letter of word) {
    let child = getChild(node, letter);
    const action = child ? 'increment' : 'create';
    if (!child) {
      child = createNode(node.prefix + letter);
      node.children.push(child);
      node.children.sort((a, b) => a.prefix.localeCompare(b.prefix, 'pl'));
    }
    node = child;
    node.wordCount++;
    yield {action, node};
  }
  node.isWord = true;
  yield {action: 'mark', node};
}

function* removeWord(root: TrieNode, word: string): Generator<TrieEvent> {
  let node = root;
  node.wordCount--;
  for (const letter of word) {
    const child = getChild(node, letter)!;
    if (child.wordCount === 1) {
      yield {action: 'findBranch', node: child};
      node.children = node.children.filter(sibling => sibling !== child);
      yield {action: 'detach', node};
      return;
    }
    node = child;
    node.wordCount--;
    yield {action: 'decrement', node};
  }
  node.isWord = false;
  yield {action: 'unmark', node};
}

function* searchTrie(
  root: TrieNode,
  {type, word}: Operation,
): Generator<TrieEvent> {
  let node = root;
  for (const letter of word) {
    const child = getChild(node, letter);
    if (!child) {
      yield {action: 'missingChild', node};
      return;
    }
    node = child;
    yield {action: 'descend', node};
  }
  if (type === 'complete') {
    for (const wordNode of listWordNodes(node)) {
      yield {action: 'collect', node: wordNode};
    }
  }
  yield {action: 'arrive', node};
}

/** Mutates `root` as the events are consumed. */
export function* runOperation(
  root: TrieNode,
  operation: Operation,
): Generator<TrieEvent> {
  const {type, word} = operation;
  const isPresent = findNode(root, word)?.isWord ?? false;
  if (type === 'contains' || type === 'complete') {
    yield* searchTrie(root, operation);
  } else if (type === 'insert' && !isPresent) {
    yield* insertWord(root, word);
  } else if (type === 'remove' && isPresent) {
    yield* removeWord(root, word);
  } else {
    yield {action: 'skip', node: root};
  }
}

export function buildTrie(operations: Operation[]): TrieNode {
  const root = createNode('');
  for (const operation of operations) {
    Array.from(runOperation(root, operation));
  }
  return root;
}

export type Operation =
  | {type: 'pushBack'; value: number}
  | {type: 'pushFront'; value: number}
  | {type: 'insertAfter'; key: number; value: number}
  | {type: 'remove'; value: number}
  | {type: 'reverse'};

interface ListNode {
  value: number;
  next: ListNode | null;
}

interface Cursor {
  previous: ListNode | null;
  current: ListNode | null;
}

/** An index of `State.values`, or the null pointer. */
export type Pointer = number | null;

export interface State {
  action:
    | 'compare'
    | 'found'
    | 'missing'
    | 'create'
    | 'link'
    | 'unlink'
    | 'startReversal'
    | 'reverseLink'
    | 'idle';
  /** In drawing order, which during an operation may differ from list order. */
  values: number[];
  next: Pointer[];
  head: Pointer;
  tail: Pointer;
  previous: Pointer;
  current: Pointer;
  /** The value being searched for. */
  key?: number;
}

const NULL_CURSOR: Cursor = {previous: null, current: null};

export const SAMPLE_OPERATIONS: Operation[] = [
  {type: 'pushBack', value: 12},
  {type: 'pushBack', value: 30},
  {type: 'pushFront', value: 7},
  {type: 'insertAfter', key: 12, value: 9},
  {type: 'remove', value: 12},
  {type: 'reverse'},
];

export function* runOperations(operations: Operation[]): Generator<State> {
  let head: ListNode | null = null;
  let tail: ListNode | null = null;
  let drawnNodes: ListNode[] = [];

  function getPointer(node: ListNode | null): Pointer {
    return node && drawnNodes.indexOf(node);
  }

  function createState(
    action: State['action'],
    cursor: Cursor,
    key?: number,
  ): State {
    return {
      action,
      values: drawnNodes.map(node => node.value),
      next: drawnNodes.map(node => getPointer(node.next)),
      head: getPointer(head),
      tail: getPointer(tail),
      previous: getPointer(cursor.previous),
      current: getPointer(cursor.current),
      key,
    };
  }

  function listNodes(): ListNode[] {
    const nodes: ListNode[] = [];
    for (let node = head; node; node = node.next) {
      nodes.push(node);
    }
    return nodes;
  }

  /** A null `previous` stands for the head pointer. */
  function setSuccessor(
    previous: ListNode | null,
    node: ListNode | null,
  ): void {
    if (previous) {
      previous.next = node;
    } else {
      head = node;
    }
  }

  function* findNode(key: number): Generator<State, Cursor> {
    let previous: ListNode | null = null;
    for (let current = head; current; current = current.next) {
      if (current.value === key) {
        yield createState('found', {previous, current}, key);
        return {previous, current};
      }
      yield createState('compare', {previous, current}, key);
      previous = current;
    }
    yield createState('missing', {previous, current: null}, key);
    return NULL_CURSOR;
  }

  function* insertNode(
    previous: ListNode | null,
    value: number,
  ): Generator<State> {
    const current = {value, next: previous ? previous.next : head};
    drawnNodes.splice(
      previous ? drawnNodes.indexOf(previous) + 1 : 0,
      0,
      current,
    );
    yield createState('create', {previous, current});
    setSuccessor(previous, current);
    if (tail === previous) {
      tail = current;
    }
    yield createState('link', {previous, current});
  }

  function* removeNode(value: number): Generator<State> {
    const {previous, current} = yield* findNode(value);
    if (current) {
      setSuccessor(previous, current.next);
      if (tail === current) {
        tail = previous;
      }
      yield createState('unlink', {previous, current});
    }
  }

  function* reverseList(): Generator<State> {
    let previous: ListNode | null = null;
    let current = head;
    yield createState('startReversal', {previous, current});
    while (current) {
      const next: ListNode | null = current.next;
      current.next = previous;
      previous = current;
      current = next;
      yield createState('reverseLink', {previous, current});
    }
    [head, tail] = [tail, head];
  }

  yield createState('idle', NULL_CURSOR);
  for (const operation of operations) {
    switch (operation.type) {
      case 'pushFront':
        yield* insertNode(null, operation.value);
        break;
      case 'pushBack':
        yield* insertNode(tail, operation.value);
        break;
      case 'insertAfter': {
        const {current} = yield* findNode(operation.key);
        if (current) {
          yield* insertNode(current, operation.value);
        }
        break;
      }
      case 'remove':
        yield* removeNode(operation.value);
        break;
      case 'reverse':
        yield* reverseList();
        break;
    }
    drawnNodes = listNodes();
    yield createState('idle', NULL_CURSOR);
  }
}

import {drawArray, drawArrayRows, drawSteps} from '@kit';

interface Deque {
  cells: (number | null)[];
  head: number;
  size: number;
}

const EMPTY_DEQUE: Deque = {cells: [null, null, null, null], head: 0, size: 0};

function getCellIndex({cells, head}: Deque, index: number): number {
  return (head + index) % cells.length;
}

function growIfFull(deque: Deque): Deque {
  const {cells, size} = deque;
  if (size < cells.length) {
    return deque;
  }
  const values = cells.map((_, index) => cells[getCellIndex(deque, index)]);
  return {cells: [...values, ...cells.map(() => null)], head: 0, size};
}

function pushBack(source: Deque, value: number): Deque {
  const deque = growIfFull(source);
  const cells = deque.cells.with(getCellIndex(deque, deque.size), value);
  return {cells, head: deque.head, size: deque.size + 1};
}

function pushFront(source: Deque, value: number): Deque {
  const deque = growIfFull(source);
  const head = getCellIndex(deque, deque.cells.length - 1);
  return {cells: deque.cells.with(head, value), head, size: deque.size + 1};
}

function popBack(deque: Deque): Deque {
  const cells = deque.cells.with(getCellIndex(deque, deque.size - 1), null);
  return {cells, head: deque.head, size: deque.size - 1};
}

function popFront(deque: Deque): Deque {
  const cells = deque.cells.with(deque.head, null);
  return {cells, head: getCellIndex(deque, 1), size: deque.size - 1};
}

const halfFull = [3, 8].reduce(pushBack, EMPTY_DEQUE);
const full = [5, 1].reduce(pushFront, halfFull);
const grown = pushBack(full, 6);
const wrapped = pushFront(grown, 9);
const steps = [
  {label: 'dodaj z tyłu 3 i 8', deque: halfFull},
  {label: 'dodaj z przodu 5 i 1', deque: full},
  {label: 'dodaj z tyłu 6', deque: grown},
  {label: 'dodaj z przodu 9', deque: wrapped},
  {label: 'pobierz z tyłu i z przodu', deque: popFront(popBack(wrapped))},
];

export const trace = drawSteps(
  steps.map(({label, deque}) => ({
    label,
    drawing: drawArray(deque.cells, {
      cellHeight: 30,
      indexSide: 'top',
      tones: index => deque.cells[index] !== null && 'warning',
      pointers: [
        {index: deque.head, label: 'przód'},
        {
          index: getCellIndex(deque, deque.size - 1),
          label: 'tył',
          tone: 'neutral',
        },
      ],
    }),
  })),
  {columns: 1},
);

export const growth = drawArrayRows(
  [
    {
      label: 'a',
      values: full.cells,
      tones: index => (index < full.head ? 'info' : 'warning'),
      pointers: [{index: full.head, label: `p = ${full.head}`, side: 'top'}],
    },
    {
      label: 'b',
      values: growIfFull(full).cells,
      tones: ['warning', 'warning', 'info', 'info'],
      pointers: [{index: 0, label: 'p = 0'}],
    },
  ],
  {
    rowGap: 56,
    arrows: full.cells.map((_, index) => {
      const cellIndex = getCellIndex(full, index);
      return {
        from: [0, cellIndex],
        to: [1, index],
        tone: cellIndex < full.head ? 'info' : 'warning',
      };
    }),
  },
);

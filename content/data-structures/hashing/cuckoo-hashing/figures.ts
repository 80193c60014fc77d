import {
  addTitle,
  drawArrayRows,
  drawGraph,
  drawSteps,
  stackVertically,
  type Drawing,
} from '@kit';

const TABLE_LENGTH = 5;
const SAMPLE_KEYS = [11, 13, 23, 6];

interface Placement {
  /** The key whose insertion caused this placement. */
  insertedKey: number;
  key: number;
  side: number;
  evictedKey: number | null;
  tables: (number | null)[][];
}

function hashKey(side: number, key: number): number {
  return (side === 0 ? key : Math.floor(key / TABLE_LENGTH)) % TABLE_LENGTH;
}

/** `keys` must fit without rehashing. */
function* insertKeys(keys: number[]): Generator<Placement> {
  const tables = [0, 1].map(() =>
    new Array<number | null>(TABLE_LENGTH).fill(null),
  );
  for (const insertedKey of keys) {
    let key: number | null = insertedKey;
    for (let side = 0; key !== null; side = 1 - side) {
      const index = hashKey(side, key);
      const evictedKey: number | null = tables[side][index];
      tables[side][index] = key;
      yield {
        insertedKey,
        key,
        side,
        evictedKey,
        tables: tables.map(table => [...table]),
      };
      key = evictedKey;
    }
  }
}

function drawPlacement({insertedKey, key, side, tables}: Placement): Drawing {
  return drawArrayRows(
    tables.map((values, row) => ({
      label: `T_{${row}}`,
      values,
      indexes: row === 0,
      tones: (index: number) => values[index] === key && 'primary',
    })),
    {
      maxWidth: 153,
      cellHeight: 28,
      rowGap: 26,
      arrows: [
        key !== insertedKey && {
          from: [1 - side, hashKey(1 - side, key)],
          to: [side, hashKey(side, key)],
          tone: 'primary',
        },
      ],
    },
  );
}

function getCellName(side: number, index: number): string {
  return `T_{${side}}[${index}]`;
}

function drawCuckooGraph(keys: number[]): Drawing {
  return drawGraph(
    {
      edges: keys.map(key => ({
        from: getCellName(0, hashKey(0, key)),
        to: getCellName(1, hashKey(1, key)),
        weight: key,
        tone: SAMPLE_KEYS.includes(key) ? undefined : ('danger' as const),
      })),
    },
    {
      positions: {
        [getCellName(0, 1)]: [0, 1],
        [getCellName(1, 1)]: [1, 0],
        [getCellName(1, 2)]: [1, 1],
        [getCellName(1, 4)]: [1, 2],
        [getCellName(0, 3)]: [2, 1],
      },
      height: 160,
      radius: 22,
      margin: 0,
    },
  );
}

export const evictions = drawSteps(
  [...insertKeys(SAMPLE_KEYS)]
    .filter(({insertedKey}) => insertedKey === SAMPLE_KEYS.at(-1))
    .map(placement => ({
      label:
        placement.evictedKey === null
          ? `${placement.key} ma miejsce`
          : `${placement.key} wypycha ${placement.evictedKey}`,
      drawing: drawPlacement(placement),
    })),
  {columns: 2},
);

export const graphs = stackVertically(
  [
    addTitle(drawCuckooGraph(SAMPLE_KEYS), '4 klucze: każdy ma miejsce'),
    addTitle(
      drawCuckooGraph([...SAMPLE_KEYS, 21, 8]),
      '6 kluczy: o jeden za dużo',
    ),
  ],
  {gap: 20},
);

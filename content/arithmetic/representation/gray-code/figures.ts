import {
  ORIGIN,
  addLegend,
  addTitle,
  drawArrayRows,
  drawFlowchart,
  drawGrid,
  drawLine,
  drawPath,
  drawText,
  formatBits,
  overlay,
  rotatePoint,
  stackHorizontally,
  type Drawing,
} from '@kit';

const BIT_COUNT = 3;
const SECTOR_COUNT = 2 ** BIT_COUNT;
const DISK_RADIUS = 60;
const RING_WIDTH = 15;

function toGray(b: number): number {
  return b ^ (b >> 1);
}

/** Sectors are counted clockwise from the top; `sector` may be fractional. */
function getDiskPoint(sector: number, radius: number) {
  return rotatePoint({x: 0, y: -radius}, ORIGIN, (sector * 360) / SECTOR_COUNT);
}

function formatDiskPoint(sector: number, radius: number): string {
  const {x, y} = getDiskPoint(sector, radius);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

function drawDiskCell(sector: number, bit: number, isSet: boolean): Drawing {
  const outer = DISK_RADIUS - bit * RING_WIDTH;
  const inner = outer - RING_WIDTH;
  const commands = [
    `M${formatDiskPoint(sector, outer)}`,
    `A${outer} ${outer} 0 0 1 ${formatDiskPoint(sector + 1, outer)}`,
    `L${formatDiskPoint(sector + 1, inner)}`,
    `A${inner} ${inner} 0 0 0 ${formatDiskPoint(sector, inner)}`,
    'Z',
  ];
  return drawPath(commands.join(''), {
    fill: isSet ? 'primary' : 'surface',
    stroke: 'line',
    strokeWidth: 1,
  });
}

function drawDisk(title: string, encode: (sector: number) => number): Drawing {
  const layers: Drawing[] = [];
  for (let sector = 0; sector < SECTOR_COUNT; sector++) {
    for (let bit = 0; bit < BIT_COUNT; bit++) {
      const isSet = (encode(sector) & (1 << bit)) !== 0;
      layers.push(drawDiskCell(sector, bit, isSet));
    }
    const labelPoint = getDiskPoint(sector + 0.5, DISK_RADIUS + 12);
    layers.push(drawText(String(sector), labelPoint));
  }
  const boundary = drawLine(
    getDiskPoint(4, 6),
    getDiskPoint(4, DISK_RADIUS + 16),
    {tone: 'danger', strokeWidth: 3},
  );
  return addTitle(overlay(layers, boundary), title);
}

function drawWordList(n: number): Drawing {
  const words = Array.from({length: 2 ** n}, (_, b) =>
    formatBits(toGray(b), n),
  );
  const grid = drawGrid(words, {
    cellWidth: 30,
    cellHeight: 28,
    font: 'mono',
    rowHeaders: true,
    tones: (_, column) => column === 0 && 'primary',
  });
  const firstCell = grid.getCellBox(words.length / 2, 0);
  const lastCell = grid.getCellBox(words.length / 2 - 1, n - 1);
  const y = (firstCell.y + lastCell.y + lastCell.height) / 2;
  const axis = drawLine(
    {x: firstCell.x - 6, y},
    {x: lastCell.x + lastCell.width + 6, y},
    {tone: 'accent', strokeWidth: 3},
  );
  return addTitle(overlay(grid, axis), `n = ${n}`);
}

function drawEncoding(b: number, n: number): Drawing {
  const word = formatBits(toGray(b), n);
  const tones = [...word].map(bit => bit === '1' && ('warning' as const));
  return addLegend(
    drawArrayRows(
      [
        {
          label: 'b',
          values: formatBits(b, n),
          indexes: [...word].map((_, index) => String(n - 1 - index)),
          tones,
        },
        {label: 'b div 2', values: formatBits(b >> 1, n), tones},
        {label: 'g', values: word, tone: 'success'},
      ],
      {font: 'mono'},
    ),
    [
      {tone: 'warning', label: 'różne bity'},
      {tone: 'success', label: 'słowo kodu'},
    ],
  );
}

export const disks = addLegend(
  stackHorizontally(
    [drawDisk('kod dwójkowy', sector => sector), drawDisk('kod Graya', toGray)],
    {gap: 28},
  ),
  [
    {tone: 'primary', solid: true, label: 'bit równy 1'},
    {tone: 'danger', symbol: 'line', label: 'granica sektorów 3 i 4'},
  ],
);

export const reflection = addLegend(
  stackHorizontally([1, 2, 3].map(drawWordList), {gap: 24, align: 'start'}),
  [
    {tone: 'primary', label: 'nowy bit'},
    {tone: 'accent', symbol: 'line', label: 'linia odbicia'},
  ],
);

export const encoding = drawEncoding(22, 5);

export const flowchart = drawFlowchart([
  {input: 'g'},
  'b ← 0',
  {while: 'g > 0', do: ['b ← b xor g\ng ← g div 2']},
  {output: 'b'},
]);

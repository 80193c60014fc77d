import {
  ORIGIN,
  addTitle,
  drawArray,
  drawArrow,
  drawCircle,
  drawFlowchart,
  drawTable,
  drawText,
  formatCellValue,
  moveToward,
  overlay,
  rotatePoint,
  stackHorizontally,
  type Drawing,
  type Tone,
} from '@kit';

const WHEEL_SIZE = 10;
const WHEEL_RADIUS = 64;
const NODE_RADIUS = 12;

function drawWheel(step: number): Drawing {
  const centers = Array.from({length: WHEEL_SIZE}, (_, index) =>
    rotatePoint({x: 0, y: -WHEEL_RADIUS}, ORIGIN, (360 * index) / WHEEL_SIZE),
  );
  const visited = new Set(
    centers.map((_, index) => (index * step) % WHEEL_SIZE),
  );
  const arrows = [...visited].map(position => {
    const from = centers[position];
    const to = centers[(position + step) % WHEEL_SIZE];
    return drawArrow(
      moveToward(from, to, NODE_RADIUS),
      moveToward(to, from, NODE_RADIUS),
      {tone: 'primary'},
    );
  });

  function getTone(position: number): Tone {
    if (position === 1) {
      return visited.has(position) ? 'success' : 'danger';
    }
    return visited.has(position) ? 'primary' : 'muted';
  }

  const nodes = centers.map((center, position) =>
    overlay(
      drawCircle(center, NODE_RADIUS, {tone: getTone(position)}),
      drawText(String(position), center),
    ),
  );
  return addTitle(overlay(arrows, nodes), `skoki o ${step}`);
}

function formatSubtraction(values: number[], quotient: number): string {
  const [first, second, difference] = values.slice(-3);
  const factor = second < 0 ? `(${formatCellValue(second)})` : second;
  return `${formatCellValue(first)} − ${quotient} · ${factor} = ${formatCellValue(difference)}`;
}

function drawTrace(value: number, modulus: number): Drawing {
  const remainders = [modulus, value];
  const coefficients = [0, 1];
  const rows = [
    [`m = ${modulus}`, '0'],
    [`a = ${value}`, '1'],
  ];
  for (let index = 1; remainders[index] !== 0; index++) {
    const quotient = Math.floor(remainders[index - 1] / remainders[index]);
    remainders.push(remainders[index - 1] - quotient * remainders[index]);
    coefficients.push(coefficients[index - 1] - quotient * coefficients[index]);
    rows.push([
      formatSubtraction(remainders, quotient),
      formatSubtraction(coefficients, quotient),
    ]);
  }
  return drawTable(rows, {
    headers: ['reszta', 'współczynnik'],
    align: 'right',
    tones: row => remainders[row] === 1 && 'success',
  });
}

function drawInverseTable(prime: number, current: number): Drawing {
  const inverses = [0, 1];
  for (let value = 2; value < prime; value++) {
    const quotient = Math.floor(prime / value);
    inverses.push(((prime - quotient) * inverses[prime % value]) % prime);
  }
  const from = (prime % current) - 1;
  const to = current - 1;
  const label = `razy −${Math.floor(prime / current)}`;
  return drawArray(inverses.slice(1), {
    label: 'odw',
    indexes: 1,
    indexSide: 'bottom',
    tones: {[from]: 'info', [to]: 'primary'},
    arcs: [{from, to, label, tone: 'primary'}],
    pointers: [
      {index: from, label: 'r', tone: 'info'},
      {index: to, label: 'i'},
    ],
  });
}

export const wheels = stackHorizontally([drawWheel(3), drawWheel(4)], {
  gap: 24,
});

export const flowchart = drawFlowchart([
  {input: 'a, m'},
  '(r, s) ← (m, a mod m)\n(x, y) ← (0, 1)',
  {
    while: 's ≠ 0',
    do: ['q ← r div s\n(r, s) ← (s, r − q · s)\n(x, y) ← (y, x − q · y)'],
  },
  {if: 'r ≠ 1', then: [{output: 'BRAK'}, {stop: true}]},
  {output: 'x mod m'},
]);

export const trace = drawTrace(7, 26);

export const inverseTable = drawInverseTable(11, 7);

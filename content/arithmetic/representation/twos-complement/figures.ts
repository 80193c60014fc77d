import {
  drawArrayRows,
  drawCircle,
  drawFlowchart,
  drawLine,
  drawText,
  formatBits,
  formatCellValue,
  overlay,
  type Drawing,
} from '@kit';
import {
  decodeTwosComplement,
  getWeights,
  incrementBits,
  invertBits,
  toBinary,
} from './algorithm';

const BYTE_WIDTH = 8;
const WHEEL_BIT_COUNT = 4;
const CODE_COUNT = 2 ** WHEEL_BIT_COUNT;
const WHEEL_RADIUS = 98;
const NODE_RADIUS = 15;

function getWheelPoint(code: number, radiusX: number, radiusY = radiusX) {
  const angle = (2 * Math.PI * code) / CODE_COUNT;
  return {x: radiusX * Math.sin(angle), y: -radiusY * Math.cos(angle)};
}

function drawWheelNode(code: number): Drawing {
  const bits = toBinary(code, WHEEL_BIT_COUNT);
  const value = decodeTwosComplement(bits);
  const center = getWheelPoint(code, WHEEL_RADIUS);
  const labelPoint = getWheelPoint(code, WHEEL_RADIUS + 38, WHEEL_RADIUS + 29);
  return overlay(
    drawCircle(center, NODE_RADIUS, {tone: value < 0 ? 'accent' : 'neutral'}),
    drawText(formatCellValue(value), center, {font: 'semibold'}),
    drawText(bits.join(''), labelPoint, {font: 'mono'}),
  );
}

function drawWheel(): Drawing {
  const boundary = (CODE_COUNT - 1) / 2;
  return overlay(
    Array.from({length: CODE_COUNT}, (_, code) => drawWheelNode(code)),
    drawLine(
      getWheelPoint(boundary, WHEEL_RADIUS - 48),
      getWheelPoint(boundary, WHEEL_RADIUS + 42),
      {tone: 'danger', dashed: true},
    ),
    drawText('przepełnienie', getWheelPoint(boundary, WHEEL_RADIUS - 62), {
      tone: 'danger',
    }),
  );
}

function drawEncoding(magnitude: number): Drawing {
  const binary = toBinary(magnitude, BYTE_WIDTH);
  const inverted = invertBits(binary);
  const result = [...inverted];
  const changedIndexes = [...incrementBits(result)];
  return drawArrayRows([
    {
      label: String(magnitude),
      values: binary,
      indexes: getWeights(BYTE_WIDTH).map(formatCellValue),
    },
    {label: 'negacja', values: inverted},
    {
      label: 'plus 1',
      values: result,
      tone: 'success',
      ranges: [
        {
          from: Math.min(...changedIndexes),
          to: BYTE_WIDTH - 1,
          label: 'zmienione',
          side: 'bottom',
        },
      ],
    },
  ]);
}

function drawAddition(a: number, b: number): Drawing {
  const operands = [a, b].map(value => ({
    label: formatCellValue(value),
    values: formatBits(value, BYTE_WIDTH),
    offset: 1,
  }));
  const unsignedSum = operands.reduce(
    (sum, {values}) => sum + parseInt(values, 2),
    0,
  );
  const sumBits = toBinary(unsignedSum, BYTE_WIDTH + 1);
  const sum = formatCellValue(decodeTwosComplement(sumBits.slice(1)));
  return drawArrayRows([
    ...operands,
    {
      label: `suma ${sum}`,
      values: sumBits,
      tone: 'success',
      tones: {0: 'danger'},
      pointers: [{index: 0, label: 'przepada', tone: 'danger'}],
    },
  ]);
}

export const wheel = drawWheel();

export const flowchart = drawFlowchart([
  {input: 'n, x'},
  'b ← zapis |x| na n bitach',
  {if: 'x < 0', then: ['zaneguj bity b\ndodaj 1 do b']},
  {output: 'b'},
]);

export const encoding = drawEncoding(44);

export const addition = drawAddition(100, -44);

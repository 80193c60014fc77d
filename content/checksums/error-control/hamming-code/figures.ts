import {
  addLegend,
  drawArrayRows,
  drawCircle,
  drawText,
  offsetPoint,
  overlay,
  type ArrayRow,
  type Drawing,
  type Point,
} from '@kit';
import {
  countGroupOnes,
  encodeHamming,
  flipBits,
  getGroups,
  getPositions,
  isCheckPosition,
  isInGroup,
} from './algorithm';

const ERROR_POSITION = 6;
const CODEWORD = encodeHamming('1011');
const RECEIVED_WORD = flipBits(CODEWORD, [ERROR_POSITION]);

const CIRCLE_RADIUS = 84;
const GROUP_LAYOUT: Record<number, {center: Point; label: Point}> = {
  1: {center: {x: 0, y: -54}, label: {x: 0, y: -160}},
  2: {center: {x: -47, y: 27}, label: {x: -84, y: 134}},
  4: {center: {x: 47, y: 27}, label: {x: 84, y: 134}},
};
const BIT_CENTERS: Record<number, Point> = {
  1: {x: 0, y: -96},
  2: {x: -83, y: 48},
  3: {x: -50, y: -32},
  4: {x: 83, y: 48},
  5: {x: 50, y: -32},
  6: {x: 0, y: 57},
  7: {x: 0, y: 0},
};

function createGroupRow(group: number): ArrayRow {
  const values = CODEWORD.map((bit, index) =>
    isInGroup(index + 1, group) ? bit : null,
  );
  return {
    label: `grupa ${group}`,
    values,
    tones: index =>
      values[index] === null ? 'muted' : index + 1 === group && 'accent',
  };
}

function drawGroupCircle(group: number): Drawing {
  const {center, label} = GROUP_LAYOUT[group];
  const oneCount = countGroupOnes(RECEIVED_WORD, group);
  const isEven = oneCount % 2 === 0;
  const tone = isEven ? 'success' : 'danger';
  const text = `grupa ${group}: ${isEven ? 'zgodna' : 'niezgodna'}\nliczba jedynek: ${oneCount}`;
  return overlay(
    drawCircle(center, CIRCLE_RADIUS, {tone, fill: 'none', dashed: !isEven}),
    drawText(text, label, {tone, font: 'semibold'}),
  );
}

function drawReceivedBit(position: number): Drawing {
  const center = BIT_CENTERS[position];
  const isError = position === ERROR_POSITION;
  return overlay(
    isError && drawCircle(center, 20, {tone: 'danger'}),
    drawText(String(RECEIVED_WORD[position - 1]), offsetPoint(center, -4, -1), {
      font: 'mono',
      size: 20,
    }),
    drawText(String(position), offsetPoint(center, 9, 7), {
      size: 12,
      color: 'text-secondary',
    }),
  );
}

export const groups = addLegend(
  drawArrayRows(
    [
      {
        label: 'słowo',
        values: CODEWORD,
        indexes: 1,
        tones: index => isCheckPosition(index + 1) && 'accent',
      },
      ...getGroups(CODEWORD).map(createGroupRow),
    ],
    {font: 'mono', cellHeight: 32},
  ),
  [
    {tone: 'accent', label: 'bit kontrolny'},
    {tone: 'neutral', label: 'bit danych'},
  ],
);

export const circles = overlay(
  getGroups(RECEIVED_WORD).map(drawGroupCircle),
  getPositions(RECEIVED_WORD).map(drawReceivedBit),
);

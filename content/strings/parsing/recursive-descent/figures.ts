import {
  addCaption,
  addLegend,
  addTitle,
  drawArrow,
  drawPolylineArrow,
  drawText,
  drawTextBox,
  drawTree,
  overlay,
  stackHorizontally,
  stackVertically,
  type Drawing,
  type TreeData,
} from '@kit';
import {recordCalls, type Call} from './algorithm';

const DIAGRAM_WIDTH = 316;
const CENTER_X = DIAGRAM_WIDTH / 2;
const BOX_HEIGHT = 28;
const ROW_HEIGHT = 38;
const CALL_WIDTH = 84;
const RULE_TONES = {W: 'primary', S: 'accent', C: 'info'} as const;
const RULE_NAMES = {W: 'wyrażenie', S: 'składnik', C: 'czynnik'};

function createBox(centerX: number, row: number, width: number) {
  return {
    x: centerX - width / 2,
    y: row * ROW_HEIGHT - BOX_HEIGHT / 2,
    width,
    height: BOX_HEIGHT,
  };
}

function drawCall(rule: Call['rule'], centerX: number, row: number): Drawing {
  return drawTextBox(RULE_NAMES[rule], createBox(centerX, row, CALL_WIDTH), {
    tone: RULE_TONES[rule],
    radius: 2,
  });
}

function drawTerminal(
  text: string,
  centerX: number,
  row: number,
  width = BOX_HEIGHT,
): Drawing {
  return drawTextBox(text, createBox(centerX, row, width), {
    radius: BOX_HEIGHT / 2,
  });
}

/** Leaves the main line at `fromX`, follows `row`, and rejoins it at `toX`. */
function drawBranch(fromX: number, toX: number, row: number): Drawing {
  const y = row * ROW_HEIGHT;
  return drawPolylineArrow(
    [
      {x: fromX, y: 0},
      {x: fromX, y},
      {x: toX, y},
      {x: toX, y: 0},
    ],
    {radius: 10},
  );
}

function drawMainLine(rule: Call['rule']): Drawing {
  return overlay(
    drawText(
      RULE_NAMES[rule],
      {x: 0, y: -14},
      {anchor: 'left', font: 'semibold', tone: RULE_TONES[rule]},
    ),
    drawArrow({x: 0, y: 0}, {x: DIAGRAM_WIDTH, y: 0}),
  );
}

function drawLoopRule(
  rule: Call['rule'],
  operandRule: Call['rule'],
  operators: string[],
): Drawing {
  return overlay(
    drawMainLine(rule),
    operators.map((operator, index) =>
      overlay(
        drawBranch(CENTER_X + 70, CENTER_X - 70, index + 1),
        drawTerminal(operator, CENTER_X, index + 1),
      ),
    ),
    drawCall(operandRule, CENTER_X, 0),
  );
}

function drawFactorRule(): Drawing {
  return overlay(
    drawMainLine('C'),
    [1, 2].map(row => drawBranch(CENTER_X - 115, CENTER_X + 115, row)),
    drawTerminal('liczba', CENTER_X, 0, 64),
    drawTerminal('−', CENTER_X - 74, 1),
    drawCall('C', CENTER_X, 1),
    drawTerminal('(', CENTER_X - 74, 2),
    drawCall('W', CENTER_X, 2),
    drawTerminal(')', CENTER_X + 74, 2),
  );
}

function convertToTree(node: Call | string): TreeData {
  if (typeof node === 'string') {
    return {label: node.replace('-', '−'), shape: 'text'};
  }
  return {
    label: `${node.rule}\n${node.value}`,
    shape: 'box',
    tone: RULE_TONES[node.rule],
    children: node.children.map(convertToTree),
  };
}

function drawGrouping(root: TreeData, title: string, caption: string): Drawing {
  return addCaption(addTitle(drawTree(root, {maxWidth: 140}), title), caption);
}

export const syntaxDiagrams = stackVertically(
  [
    drawLoopRule('W', 'S', ['+', '−']),
    drawLoopRule('S', 'C', ['*', '/']),
    drawFactorRule(),
  ],
  {gap: 16, align: 'origin'},
);

export const callTree = addLegend(
  drawTree(convertToTree(recordCalls('20-2*(3+4)-1')), {levelGap: 26}),
  (['W', 'S', 'C'] as const).map(rule => ({
    tone: RULE_TONES[rule],
    label: `${rule}: ${RULE_NAMES[rule]}`,
  })),
);

export const associativity = stackHorizontally(
  [
    drawGrouping(
      {
        label: '−',
        tone: 'success',
        left: {label: '−', tone: 'success', left: 8, right: 3},
        right: 2,
      },
      'pętla',
      '(8 − 3) − 2 = 3',
    ),
    drawGrouping(
      {
        label: '−',
        tone: 'danger',
        left: 8,
        right: {label: '−', tone: 'danger', left: 3, right: 2},
      },
      'W → S − W',
      '8 − (3 − 2) = 7',
    ),
  ],
  {gap: 36, align: 'start'},
);

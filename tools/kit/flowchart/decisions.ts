import {drawText, type Anchor, type Point} from '../core';
import {extendToX, extendToY} from './edges';
import {
  ARROW_LENGTH,
  COLUMN_GAP,
  ROW_GAP,
  appendFragment,
  attachFragment,
  createEmptyFragment,
  createFragment,
  mergeFragments,
  placeFragment,
  type Fragment,
} from './fragment';

export const LEFT = -1;
export const RIGHT = 1;
type Direction = typeof LEFT | typeof RIGHT;

const ANSWER_WIDTH = 24;
const ANSWER_HEIGHT = 12;
const MIN_SIDE_EDGE_LENGTH = 14;
const LEFT_BRANCH_PENALTY = 20;
const ASYMMETRY_PENALTY = 8;
const LADDER_PENALTY = 20;

export interface Branch {
  answer: 'TAK' | 'NIE';
  body: Fragment;
}

function createAnswerLabel(
  answer: Branch['answer'],
  position: Point,
  direction: Direction,
): Fragment {
  const anchor: Anchor = direction === RIGHT ? 'bottom-left' : 'bottom-right';
  const outerX = position.x + direction * ANSWER_WIDTH;
  return createFragment({
    left: Math.min(position.x, outerX),
    right: Math.max(position.x, outerX),
    draw: () =>
      drawText(answer, position, {
        size: 11,
        font: 'semibold',
        tone: 'muted',
        anchor,
      }),
  });
}

export function getSideVertex(diamond: Fragment, direction: Direction): Point {
  return {x: direction * diamond.right, y: diamond.bottom / 2};
}

export function createSideLabel(
  diamond: Fragment,
  answer: Branch['answer'],
  direction: Direction,
): Fragment {
  const {x, y} = getSideVertex(diamond, direction);
  return createAnswerLabel(answer, {x, y: y - 2}, direction);
}

/** Leads `branch` out of the bottom vertex of `diamond`. */
export function placeBranchBelow(
  diamond: Fragment,
  {answer, body}: Branch,
  labelSide: Direction = RIGHT,
): Fragment {
  const vertex = {x: 0, y: diamond.bottom};
  const isBareExit = body.entryY === undefined && body.breaks.length === 0;
  const y = vertex.y + ANSWER_HEIGHT + (isBareExit ? 0 : ROW_GAP);
  return mergeFragments(
    attachFragment([[vertex]], body, {x: 0, y}),
    createAnswerLabel(
      answer,
      {x: labelSide * 6, y: vertex.y + ANSWER_HEIGHT + 3},
      labelSide,
    ),
  );
}

function getExtent(fragment: Fragment, direction: number): number {
  return direction === RIGHT ? fragment.right : -fragment.left;
}

/**
 * Leads `branch` out of a side vertex of `diamond`, then down into a column
 * that stays at least `clearance` away from the axis.
 */
function placeBranchColumn(
  diamond: Fragment,
  {answer, body}: Branch,
  direction: Direction,
  clearance: number,
): Fragment {
  const vertex = getSideVertex(diamond, direction);
  const hasBlocks = body.entryY !== undefined;
  const edgeLength = hasBlocks ? MIN_SIDE_EDGE_LENGTH : ANSWER_WIDTH;
  const distance = Math.max(
    diamond.right + edgeLength,
    clearance + getExtent(body, -direction),
  );
  const offset = {
    x: direction * distance,
    y: hasBlocks ? diamond.bottom + 4 : vertex.y,
  };
  return mergeFragments(
    attachFragment([[vertex]], body, offset),
    createSideLabel(diamond, answer, direction),
  );
}

/** Lists the placements of `branch` beside `diamond`, at least `clearance` away from the axis. */
export function listSidePlacements(
  diamond: Fragment,
  branch: Branch,
  direction: Direction,
  clearance: number,
): Fragment[] {
  const {answer, body} = branch;
  const column = placeBranchColumn(diamond, branch, direction, clearance);
  const vertex = getSideVertex(diamond, direction);
  if (!body.sideEntry || body.sideEntry.y > vertex.y + 1) {
    return [column];
  }
  // The first block stands level with the diamond, at the end of a straight arrow.
  const distance = Math.max(
    diamond.right + ANSWER_WIDTH + ARROW_LENGTH / 2 + body.sideEntry.x,
    Math.max(clearance, diamond.right) + getExtent(body, -direction),
  );
  const offset = {x: direction * distance, y: vertex.y - body.sideEntry.y};
  const edge = [
    vertex,
    {x: direction * (distance - body.sideEntry.x), y: vertex.y},
  ];
  return [
    column,
    mergeFragments(
      placeFragment(body, offset, [edge]),
      createSideLabel(diamond, answer, direction),
    ),
  ];
}

function listOneSidedLayouts(
  diamond: Fragment,
  main: Branch,
  side: Branch,
  direction: Direction,
): Fragment[] {
  // A break runs to the right, so it would cross the other branch.
  const leftBranch = direction === RIGHT ? main : side;
  if (leftBranch.body.breaks.length > 0) {
    return [];
  }
  const below = placeBranchBelow(
    diamond,
    main,
    direction === RIGHT ? LEFT : RIGHT,
  );
  const penalty =
    ASYMMETRY_PENALTY + (direction === LEFT ? LEFT_BRANCH_PENALTY : 0);
  return listSidePlacements(
    diamond,
    side,
    direction,
    getExtent(below, direction) + COLUMN_GAP,
  ).map(beside =>
    mergeFragments(diamond, below, beside, createFragment({penalty})),
  );
}

function listSymmetricLayouts(
  diamond: Fragment,
  yes: Branch,
  no: Branch,
): Fragment[] {
  if (
    yes.body.entryY === undefined ||
    no.body.entryY === undefined ||
    yes.body.breaks.length > 0
  ) {
    return [];
  }
  return [
    mergeFragments(
      diamond,
      placeBranchColumn(diamond, yes, LEFT, COLUMN_GAP / 2),
      placeBranchColumn(diamond, no, RIGHT, COLUMN_GAP / 2),
    ),
  ];
}

/**
 * The ladder of an else-if chain: `no` starts below all of `yes`, whose exits
 * pass it on the right. It is tall, but only two columns wide.
 */
function listLadderLayouts(
  diamond: Fragment,
  yes: Branch,
  no: Branch,
): Fragment[] {
  const hasBlocks =
    yes.body.entryY !== undefined && no.body.entryY !== undefined;
  if (!hasBlocks || yes.body.exits.length === 0 || no.body.breaks.length > 0) {
    return [];
  }
  const below = placeBranchBelow(
    diamond,
    {...no, body: createEmptyFragment()},
    LEFT,
  );
  const minRight = no.body.right + (no.body.isLadder ? 0 : COLUMN_GAP);
  return listSidePlacements(diamond, yes, RIGHT, COLUMN_GAP).map(beside => {
    const bottom = beside.bottom + ROW_GAP;
    const ladder = appendFragment(
      mergeFragments(diamond, below, {...beside, bottom, exits: []}),
      no.body,
    );
    const right = Math.max(minRight, beside.right + COLUMN_GAP);
    const exits = [
      ...ladder.exits,
      ...extendToX(extendToY(beside.exits, bottom), right),
    ];
    const penalty = ladder.penalty + LADDER_PENALTY;
    return {...ladder, right, exits, penalty, isLadder: true};
  });
}

/** Lists the layouts of a decision in which no edges cross. */
export function listDecisionLayouts(
  diamond: Fragment,
  yesBody: Fragment,
  noBody: Fragment,
): Fragment[] {
  const yes: Branch = {answer: 'TAK', body: yesBody};
  const no: Branch = {answer: 'NIE', body: noBody};
  return [
    ...listSymmetricLayouts(diamond, yes, no),
    ...listOneSidedLayouts(diamond, no, yes, RIGHT),
    ...listOneSidedLayouts(diamond, yes, no, RIGHT),
    ...listOneSidedLayouts(diamond, no, yes, LEFT),
    ...listOneSidedLayouts(diamond, yes, no, LEFT),
    ...listLadderLayouts(diamond, yes, no),
  ];
}

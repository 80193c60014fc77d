import {ORIGIN, overlay, translate, type Drawing, type Point} from '../core';
import {
  drawEdges,
  extendToX,
  extendToY,
  getRouteEnd,
  type Route,
} from './edges';

/** The least distance from a horizontal edge to what lies above it. */
export const ROW_GAP = 10;
export const COLUMN_GAP = 12;
export const ARROW_LENGTH = 16;

/** A laid-out part of a chart. Control enters it from above, along x = 0. */
export interface Fragment {
  left: number;
  right: number;
  bottom: number;
  /** How much this layout harms reading, in units of chart height. */
  penalty: number;
  /** Where the incoming arrow ends. Absent in a fragment without blocks. */
  entryY?: number;
  /** The middle of the first block's right side, if it accepts an arrow there. */
  sideEntry?: Point;
  /** Unfinished edges to the next statement. Nothing lies below their ends. */
  exits: readonly Route[];
  /** Unfinished edges out of the loop. Nothing lies to the right of their ends. */
  breaks: readonly Route[];
  /** An exit runs along `right`, and an enclosing ladder may share it. */
  isLadder?: boolean;
  /** Deferred, because most fragments are rejected candidates. */
  draw: () => Drawing;
}

export function createFragment(fields: Partial<Fragment>): Fragment {
  return {
    left: 0,
    right: 0,
    bottom: 0,
    penalty: 0,
    exits: [],
    breaks: [],
    draw: overlay,
    ...fields,
  };
}

/** A fragment that control passes straight through. */
export function createEmptyFragment(): Fragment {
  return createFragment({exits: [[ORIGIN]]});
}

/** Combines fragments in shared coordinates. Control enters the first one. */
export function mergeFragments(...parts: Fragment[]): Fragment {
  return {
    left: Math.min(...parts.map(part => part.left)),
    right: Math.max(...parts.map(part => part.right)),
    bottom: Math.max(...parts.map(part => part.bottom)),
    penalty: parts.reduce((sum, part) => sum + part.penalty, 0),
    entryY: parts[0].entryY,
    sideEntry: parts[0].sideEntry,
    exits: parts.flatMap(part => part.exits),
    breaks: parts.flatMap(part => part.breaks),
    draw: () => overlay(parts.map(part => part.draw())),
  };
}

/** Moves `fragment` by `offset`, and adds the finished edges `incoming`. */
export function placeFragment(
  fragment: Fragment,
  offset: Point,
  incoming: readonly Route[],
): Fragment {
  const translateRoute = (route: Route): Route =>
    route.map(({x, y}) => ({x: x + offset.x, y: y + offset.y}));
  return {
    left: fragment.left + offset.x,
    right: fragment.right + offset.x,
    bottom: fragment.bottom + offset.y,
    penalty: fragment.penalty,
    exits: fragment.exits.map(translateRoute),
    breaks: fragment.breaks.map(translateRoute),
    draw: () =>
      overlay(
        drawEdges(incoming),
        translate(fragment.draw(), offset.x, offset.y),
      ),
  };
}

/** Moves `fragment` by `offset`, and leads `routes` sideways, then down into it. */
export function attachFragment(
  routes: readonly Route[],
  fragment: Fragment,
  offset: Point,
): Fragment {
  const incoming = extendToY(
    extendToX(routes, offset.x),
    offset.y + (fragment.entryY ?? 0),
  );
  if (fragment.entryY !== undefined) {
    return placeFragment(fragment, offset, incoming);
  }
  return {
    ...placeFragment(fragment, offset, []),
    exits: fragment.exits.length > 0 ? incoming : [],
    breaks: fragment.breaks.length > 0 ? incoming : [],
  };
}

function gatherExits(fragment: Fragment): Fragment {
  if (fragment.exits.every(route => getRouteEnd(route).x === 0)) {
    return fragment;
  }
  const bottom = fragment.bottom + ROW_GAP;
  return {...fragment, bottom, exits: extendToY(fragment.exits, bottom)};
}

/** Puts `next` below `previous`, on the same axis. */
export function appendFragment(previous: Fragment, next: Fragment): Fragment {
  if (previous.entryY === undefined) {
    return next;
  }
  if (next.entryY === undefined) {
    return next.breaks.length > 0 ? convertExitsToBreaks(previous) : previous;
  }
  const gathered = gatherExits(previous);
  const exitY = Math.max(...gathered.exits.map(route => getRouteEnd(route).y));
  const y = Math.max(
    gathered.bottom + ROW_GAP,
    exitY + ARROW_LENGTH - next.entryY,
  );
  return mergeFragments(
    {...gathered, exits: []},
    attachFragment(gathered.exits, next, {x: 0, y}),
  );
}

function convertExitsToBreaks(fragment: Fragment): Fragment {
  const bottom = fragment.bottom + ROW_GAP;
  const breaks = [...fragment.breaks, ...extendToY(fragment.exits, bottom)];
  return {...fragment, bottom, exits: [], breaks};
}

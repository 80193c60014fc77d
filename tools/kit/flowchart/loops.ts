import {
  LEFT,
  RIGHT,
  createSideLabel,
  getSideVertex,
  listSidePlacements,
  placeBranchBelow,
} from './decisions';
import {drawEdges, extendToX, extendToY, type Route} from './edges';
import {
  ARROW_LENGTH,
  COLUMN_GAP,
  ROW_GAP,
  appendFragment,
  createEmptyFragment,
  createFragment,
  mergeFragments,
  placeFragment,
  type Fragment,
} from './fragment';

// A loop's back edge runs up its left side and its exits run down its right
// side, both outside its body. That is why nested loops never cross.

/** Leads `routes` left, then up to the edge that enters `loop`. */
function addBackEdges(loop: Fragment, routes: readonly Route[]): Fragment {
  const left = loop.left - COLUMN_GAP;
  const edges = extendToX(extendToY(extendToX(routes, left), -ARROW_LENGTH), 0);
  const closed = mergeFragments(
    loop,
    createFragment({left, draw: () => drawEdges(edges)}),
  );
  return {
    ...placeFragment(closed, {x: 0, y: ARROW_LENGTH}, []),
    entryY: ARROW_LENGTH + (loop.entryY ?? 0),
  };
}

/** Turns the exits of `loop` into back edges. `sibling` keeps its own exits. */
function closeLoop(
  loop: Fragment,
  sibling: Fragment = createFragment({}),
): Fragment {
  const bottom = loop.bottom + ROW_GAP;
  return addBackEdges(
    mergeFragments({...loop, bottom, exits: []}, sibling),
    extendToY(loop.exits, bottom),
  );
}

function convertBreaksToExits(loop: Fragment): Fragment {
  if (loop.breaks.length === 0) {
    return loop;
  }
  const right = loop.right + COLUMN_GAP;
  return {
    ...loop,
    right,
    exits: [...loop.exits, ...extendToX(loop.breaks, right)],
    breaks: [],
  };
}

export function layOutEndlessLoop(body: Fragment): Fragment {
  return convertBreaksToExits(closeLoop(body));
}

/** Lists the layouts of a while loop, with `next` below it or beside it. */
export function listWhileLayouts(
  diamond: Fragment,
  body: Fragment,
  next: Fragment,
): Fragment[] {
  const below = placeBranchBelow(diamond, {answer: 'TAK', body});
  const loop = mergeFragments(diamond, below);
  const exit = {
    ...createSideLabel(diamond, 'NIE', RIGHT),
    breaks: [[getSideVertex(diamond, RIGHT)]],
  };
  const stacked = appendFragment(
    layOutEndlessLoop(mergeFragments(loop, exit)),
    next,
  );
  if (body.breaks.length > 0 || next.entryY === undefined) {
    return [stacked];
  }
  const placements = listSidePlacements(
    diamond,
    {answer: 'NIE', body: next},
    RIGHT,
    below.right + COLUMN_GAP,
  );
  return [stacked, ...placements.map(beside => closeLoop(loop, beside))];
}

export function layOutRepeatLoop(body: Fragment, diamond: Fragment): Fragment {
  const test = mergeFragments(
    diamond,
    placeBranchBelow(diamond, {answer: 'TAK', body: createEmptyFragment()}),
    createSideLabel(diamond, 'NIE', LEFT),
  );
  const loop = appendFragment(body, test);
  const {x, y} = getSideVertex(diamond, LEFT);
  const testTop = loop.bottom - test.bottom;
  return convertBreaksToExits(addBackEdges(loop, [[{x, y: testTop + y}]]));
}

import {addLegend, drawLinkedList, type Drawing} from '@kit';

/** A node is its track number, which indexes both arrays. */
interface Links {
  next: number[];
  prev: number[];
}

const SENTINEL = 0;
const EMPTY_LIST: Links = {next: [SENTINEL], prev: [SENTINEL]};

function linkNodes(links: Links, left: number, right: number): Links {
  const next = [...links.next];
  const prev = [...links.prev];
  next[left] = right;
  prev[right] = left;
  return {next, prev};
}

function insertAfter(links: Links, previous: number, node: number): Links {
  return linkNodes(
    linkNodes(links, previous, node),
    node,
    links.next[previous],
  );
}

function removeNode(links: Links, node: number): Links {
  return linkNodes(links, links.prev[node], links.next[node]);
}

function listNodes({next}: Links): number[] {
  const nodes = [SENTINEL];
  for (let node = next[SENTINEL]; node !== SENTINEL; node = next[node]) {
    nodes.push(node);
  }
  return nodes;
}

/** Highlights the pointers of `links` that differ from `oldLinks`. */
function drawList(
  links: Links,
  oldLinks: Links,
  labels: Record<number, string>,
): Drawing {
  const nodes = listNodes(links);
  return drawLinkedList(
    nodes.map(node => (node === SENTINEL ? 'S' : node)),
    {
      doubly: true,
      circular: true,
      tones: {0: 'info'},
      pointers: nodes.map(
        (node, index) => node in labels && {index, label: labels[node]},
      ),
      links: (['next', 'prev'] as const).flatMap(field =>
        nodes
          .filter(node => links[field][node] !== oldLinks[field][node])
          .map(node => ({
            from: nodes.indexOf(node),
            to: nodes.indexOf(links[field][node]),
            field,
            state: 'new' as const,
          })),
      ),
    },
  );
}

function addLinkLegend(drawing: Drawing): Drawing {
  return addLegend(drawing, [
    {tone: 'success', symbol: 'arrow', label: 'zmieniony wskaźnik'},
  ]);
}

const initial = [1, 2, 3].reduce(
  (links, track) => insertAfter(links, links.prev[SENTINEL], track),
  EMPTY_LIST,
);
const afterInsertion = insertAfter(initial, initial.prev[3], 4);
const afterRemoval = removeNode(afterInsertion, 2);
const afterMove = insertAfter(removeNode(afterRemoval, 3), SENTINEL, 3);

export const sentinelRing = drawList(initial, initial, {
  0: 'wartownik',
  1: 'głowa',
  3: 'ogon',
});

export const insertion = addLinkLegend(
  drawList(afterInsertion, initial, {2: 'p', 4: 'v', 3: 'w'}),
);

export const removal = addLinkLegend(
  drawList(afterRemoval, afterInsertion, {1: 'v.poprz', 4: 'v.nast'}),
);

export const moveToFront = addLinkLegend(
  drawList(afterMove, afterRemoval, {3: 'głowa', 4: 'ogon'}),
);

import {assertIndex} from '../../sequences/cells';
import {removeAbsent} from '../../sequences/marks';
import {resolveEdgeStyle, type EdgeStyle} from '../common/edges';
import type {LinkedListOptions, ResolvedLink} from './types';

const STATE_STYLES: Record<'new' | 'removed', EdgeStyle> = {
  new: {tone: 'success'},
  removed: {tone: 'danger', dashed: true},
};

function createDefaultLinks(
  chain: readonly number[],
  nullIndex: number,
  options: LinkedListOptions,
): ResolvedLink[] {
  const {circular, doubly, next = {}} = options;
  return Array.from({length: nullIndex}, (_, from) => from).flatMap(from => {
    const rank = chain.indexOf(from);
    const successor =
      rank < 0 ? null : (chain[rank + 1] ?? (circular ? chain[0] : nullIndex));
    const predecessor =
      rank === 0 && circular
        ? chain[chain.length - 1]
        : (chain[rank - 1] ?? null);
    const keepsSuccessor =
      next[from] === undefined ||
      (next[from] === null && successor === nullIndex);
    const targets = {
      prev: doubly ? predecessor : null,
      next: keepsSuccessor ? successor : next[from],
    };
    return (['prev', 'next'] as const).flatMap(field => {
      const to = targets[field];
      return typeof to === 'number' ? [{from, to, field, style: {}}] : [];
    });
  });
}

/** `chain` holds the indexes of the nodes that are not detached. */
export function resolveLinks(
  chain: readonly number[],
  nullIndex: number,
  options: LinkedListOptions,
): ResolvedLink[] {
  const links = createDefaultLinks(chain, nullIndex, options);
  for (const link of removeAbsent(options.links)) {
    const {from, field, state} = link;
    const to = link.to ?? nullIndex;
    // Links are too short for a thick arrowhead.
    const style = resolveEdgeStyle(link, {
      thick: false,
      ...(state && STATE_STYLES[state]),
    });
    const existing = links.find(
      other =>
        other.from === from &&
        other.to === to &&
        other.field === (field ?? other.field),
    );
    if (existing) {
      existing.style = style;
    } else {
      links.push({
        from,
        to,
        style,
        field: field ?? (options.doubly && to < from ? 'prev' : 'next'),
      });
    }
  }
  for (const {from, to} of links) {
    assertIndex('`from` of a link', from, 0, nullIndex - 1);
    assertIndex('`to` of a link', to, 0, nullIndex);
  }
  return links;
}

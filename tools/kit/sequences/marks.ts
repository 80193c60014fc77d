import {getAnchorPoint, uniteBoxes, type Box, type Tone} from '../core';
import {assertIndex} from './cells';
import type {Span} from './spans';

export type MarkSide = 'top' | 'bottom';

interface Mark {
  label?: string;
  tone?: Tone;
  side?: MarkSide;
}

export interface IndexPointer extends Mark {
  /** From −1 to the length: a pointer may stand just outside the cells. */
  index: number;
  label: string;
}

/** Both ends are included. A range with `to < from` is empty, and is not drawn. */
export interface IndexRange extends Mark {
  from: number;
  to: number;
}

export interface IndexArc extends Mark {
  from: number;
  to: number;
  /** Puts a head on both ends. */
  swap?: boolean;
  dashed?: boolean;
}

/** Absent entries are skipped, so that `condition && entry` is an entry. */
export type OptionalList<Entry> = readonly (Entry | false | null | undefined)[];

export interface MarkOptions {
  pointers?: OptionalList<IndexPointer>;
  ranges?: OptionalList<IndexRange>;
  arcs?: OptionalList<IndexArc>;
}

export interface Marks {
  pointers: IndexPointer[];
  ranges: IndexRange[];
  arcs: IndexArc[];
}

/** One side of a line of cells. */
export interface Track {
  /** Each cell's box, extended vertically over its index and its note. */
  slots: readonly Box[];
  side: MarkSide;
  /** Labels stay within these x coordinates. */
  limits: Span;
}

export function removeAbsent<Entry>(
  entries: OptionalList<Entry> = [],
): Entry[] {
  return entries.filter((entry): entry is Entry => Boolean(entry));
}

export function getOutwardSign(side: MarkSide): number {
  return side === 'top' ? -1 : 1;
}

export function getOuterY(boxes: readonly Box[], side: MarkSide): number {
  return getAnchorPoint(uniteBoxes(boxes), side).y;
}

export function resolveMarks(options: MarkOptions, cellCount: number): Marks {
  const pointers = removeAbsent(options.pointers);
  const ranges = removeAbsent(options.ranges).filter(
    ({from, to}) => from <= to,
  );
  const arcs = removeAbsent(options.arcs);
  for (const {index, label} of pointers) {
    assertIndex(`The index of pointer "${label}"`, index, -1, cellCount);
  }
  for (const {from, to} of [...ranges, ...arcs]) {
    assertIndex('`from` of a range or an arc', from, 0, cellCount - 1);
    assertIndex('`to` of a range or an arc', to, 0, cellCount - 1);
  }
  return {pointers, ranges, arcs};
}

/**
 * Returns the marks of cells `first` to `last` of a wrapped array, indexed from
 * `first`. An arc to another line becomes a pointer that names its other end.
 */
export function sliceMarks(
  marks: Marks,
  first: number,
  last: number,
  indexLabels: readonly string[],
): Marks {
  const isInside = (index: number): boolean => first <= index && index <= last;
  const arcEnds = marks.arcs
    .filter(({from, to}) => isInside(from) !== isInside(to))
    .flatMap(({from, to, swap, tone, side = 'top'}) => [
      {
        index: from,
        label: `${swap ? '↔' : '→'} ${indexLabels[to]}`,
        tone,
        side,
      },
      {
        index: to,
        label: `${swap ? '↔' : '←'} ${indexLabels[from]}`,
        tone,
        side,
      },
    ]);
  return {
    pointers: [...marks.pointers, ...arcEnds]
      .filter(({index}) =>
        isInside(Math.max(0, Math.min(indexLabels.length - 1, index))),
      )
      .map(pointer => ({...pointer, index: pointer.index - first})),
    ranges: marks.ranges
      .filter(({from, to}) => from <= last && first <= to)
      .map(range => ({
        ...range,
        from: Math.max(range.from, first) - first,
        to: Math.min(range.to, last) - first,
      })),
    arcs: marks.arcs
      .filter(({from, to}) => isInside(from) && isInside(to))
      .map(arc => ({...arc, from: arc.from - first, to: arc.to - first})),
  };
}

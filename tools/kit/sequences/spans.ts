import {flattenLayers, getCenter, translate, type Drawing} from '../core';

const LABEL_GAP = 6;

/** An interval of the x axis. */
export interface Span {
  start: number;
  end: number;
}

export function clampToSpan(value: number, {start, end}: Span): number {
  return Math.max(start, Math.min(end, value));
}

/** Widens `span` equally on both sides to at least `width`. */
export function widenSpan({start, end}: Span, width: number): Span {
  const margin = Math.max(0, width - (end - start)) / 2;
  return {start: start - margin, end: end + margin};
}

/** Returns for each span the first lane in which it overlaps no earlier one. */
export function assignLanes(spans: readonly Span[]): number[] {
  const lanes: number[] = [];
  for (const {start, end} of spans) {
    const occupied = lanes.filter(
      (_, index) => spans[index].start < end && start < spans[index].end,
    );
    let lane = 0;
    while (occupied.includes(lane)) {
      lane++;
    }
    lanes.push(lane);
  }
  return lanes;
}

/**
 * Moves `labels`, given from left to right, as little as possible along x so
 * that they stay apart and within `limits` (pool adjacent violators).
 */
export function spreadLabels(
  labels: readonly Drawing[],
  limits: Span,
): Drawing[] {
  const clusters: Cluster[] = [];
  for (const label of labels) {
    let cluster = placeCluster([label], limits);
    let previous = clusters.at(-1);
    while (
      previous &&
      previous.start + previous.width + LABEL_GAP > cluster.start
    ) {
      clusters.pop();
      cluster = placeCluster([...previous.members, ...cluster.members], limits);
      previous = clusters.at(-1);
    }
    clusters.push(cluster);
  }
  return clusters.flatMap(({members, start}) => {
    const offsets = getOffsets(members);
    return members.map((label, index) =>
      translate(label, start + offsets[index] - label.bounds.x, 0),
    );
  });
}

/** Returns 0 and then the running totals of `lengths`. */
export function getPrefixSums(lengths: readonly number[]): number[] {
  const sums = [0];
  lengths.forEach((length, index) => sums.push(sums[index] + length));
  return sums;
}

function getOffsets(labels: readonly Drawing[]): number[] {
  return getPrefixSums(labels.map(({bounds}) => bounds.width + LABEL_GAP));
}

interface Cluster {
  members: Drawing[];
  start: number;
  width: number;
}

function placeCluster(members: Drawing[], limits: Span): Cluster {
  const offsets = getOffsets(members);
  const width = offsets[members.length] - LABEL_GAP;
  const meanStart =
    members.reduce(
      (sum, {bounds}, index) => sum + bounds.x - offsets[index],
      0,
    ) / members.length;
  return {
    members,
    width,
    start: clampToSpan(meanStart, {
      start: limits.start,
      end: limits.end - width,
    }),
  };
}

/** Keeps each label that is clear along x of the labels kept before it. */
export function dropCollidingLabels(labels: readonly Drawing[]): Drawing[] {
  const kept: Drawing[] = [];
  for (const label of flattenLayers(labels)) {
    const isClear = kept.every(
      ({bounds}) =>
        Math.abs(getCenter(bounds).x - getCenter(label.bounds).x) >=
        (bounds.width + label.bounds.width) / 2 + 2,
    );
    if (isClear) {
      kept.push(label);
    }
  }
  return kept;
}

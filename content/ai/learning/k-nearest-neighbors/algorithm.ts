import type {Point} from '@kit';

export interface Sample extends Point {
  label: string;
}

export function computeSquaredDistance(a: Point, b: Point): number {
  return (a.x - b.x) ** 2 + (a.y - b.y) ** 2;
}

export function sortByDistance<T extends Point>(
  samples: T[],
  query: Point,
): T[] {
  return samples.toSorted(
    (a, b) =>
      computeSquaredDistance(a, query) - computeSquaredDistance(b, query),
  );
}

export function classifyByNeighbors(
  samples: Sample[],
  k: number,
  query: Point,
): string {
  const labels = sortByDistance(samples, query)
    .slice(0, k)
    .map(({label}) => label);
  const votes = labels.map(
    label => labels.filter(other => other === label).length,
  );
  return labels[votes.indexOf(Math.max(...votes))];
}

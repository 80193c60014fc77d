/** The vehicles with indexes in [from, to], and their total weight. */
export interface Trip {
  from: number;
  to: number;
  load: number;
}

export interface Probe {
  left: number;
  right: number;
  capacity: number;
  tripCount: number;
  isFeasible: boolean;
}

export function planTrips(
  weights: readonly number[],
  capacity: number,
): Trip[] {
  const trips: Trip[] = [];
  for (const [index, weight] of weights.entries()) {
    const trip = trips.at(-1);
    if (trip && trip.load + weight <= capacity) {
      trip.to = index;
      trip.load += weight;
    } else {
      trips.push({from: index, to: index, load: weight});
    }
  }
  return trips;
}

export function traceCapacitySearch(
  weights: readonly number[],
  tripLimit: number,
): {probes: Probe[]; minCapacity: number} {
  const probes: Probe[] = [];
  let left = Math.max(...weights);
  let right = weights.reduce((sum, weight) => sum + weight, 0);
  while (left < right) {
    const capacity = Math.floor((left + right) / 2);
    const tripCount = planTrips(weights, capacity).length;
    const isFeasible = tripCount <= tripLimit;
    probes.push({left, right, capacity, tripCount, isFeasible});
    if (isFeasible) {
      right = capacity;
    } else {
      left = capacity + 1;
    }
  }
  return {probes, minCapacity: left};
}

export type Segment = [x1: number, y1: number, x2: number, y2: number];

export interface QueryState {
  query: Segment;
  active: Segment[];
  crossed: Segment[];
}

/** The order of events that share an x coordinate. */
const EVENT_ORDER = {start: 0, query: 1, end: 2};

interface SweepEvent {
  x: number;
  type: keyof typeof EVENT_ORDER;
  segment: Segment;
}

function createEvents(segment: Segment): SweepEvent[] {
  const [x1, , x2] = segment;
  return x1 === x2
    ? [{x: x1, type: 'query', segment}]
    : [
        {x: x1, type: 'start', segment},
        {x: x2, type: 'end', segment},
      ];
}

/** Yields a state for each vertical segment. Requires x1 <= x2 and y1 <= y2. */
export function* sweepSegments(segments: Segment[]): Generator<QueryState> {
  const events = segments
    .flatMap(createEvents)
    .sort((a, b) => a.x - b.x || EVENT_ORDER[a.type] - EVENT_ORDER[b.type]);
  const active = new Set<Segment>();
  for (const {type, segment} of events) {
    if (type === 'start') {
      active.add(segment);
    } else if (type === 'end') {
      active.delete(segment);
    } else {
      const [, low, , high] = segment;
      const crossed = [...active].filter(([, y]) => low <= y && y <= high);
      yield {query: segment, active: [...active], crossed};
    }
  }
}

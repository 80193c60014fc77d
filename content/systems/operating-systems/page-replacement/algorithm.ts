export const POLICY_NAMES = {
  fifo: 'FIFO',
  lru: 'LRU',
  opt: 'OPT',
  clock: 'Zegar',
};

export type Policy = keyof typeof POLICY_NAMES;

export const POLICIES: Policy[] = ['fifo', 'lru', 'opt', 'clock'];

export interface State {
  action: 'hit' | 'fault' | 'clearBit' | 'load';
  /** The index of the current reference. */
  time: number;
  /** An empty frame is null. */
  frames: (number | null)[];
  faultCount: number;
  /** The frame that the action concerns; null for `fault`. */
  frame: number | null;
  /** The page that `load` evicted, if any. */
  victim: number | null;
  /** Only the clock policy reads the bits and moves the hand. */
  referenced: boolean[];
  hand: number;
}

export const SAMPLE_FRAME_COUNT = 3;
export const SAMPLE_PAGES = [1, 2, 3, 1, 4, 5, 1, 2, 5, 2, 3, 5];
export const ANOMALY_PAGES = [1, 2, 3, 4, 1, 2, 5, 1, 2, 3, 4, 5];

export function* replacePages(
  pages: number[],
  frameCount: number,
  policy: Policy,
): Generator<State> {
  const frames = new Array<number | null>(frameCount).fill(null);
  const keys = new Array<number>(frameCount).fill(-1);
  const referenced = new Array<boolean>(frameCount).fill(false);
  let hand = 0;
  let faultCount = 0;

  function createState(
    action: State['action'],
    time: number,
    frame: number | null = null,
    victim: number | null = null,
  ): State {
    return {
      action,
      time,
      frame,
      victim,
      faultCount,
      hand,
      frames: [...frames],
      referenced: [...referenced],
    };
  }

  /** Returns the first frame with a clear bit, and leaves the hand after it. */
  function* advanceHand(time: number): Generator<State, number> {
    for (;;) {
      const frame = hand;
      hand = (hand + 1) % frameCount;
      if (!referenced[frame]) {
        return frame;
      }
      referenced[frame] = false;
      yield createState('clearBit', time, frame);
    }
  }

  for (const [time, page] of pages.entries()) {
    let frame = frames.indexOf(page);
    let victim: number | null = null;
    const isHit = frame !== -1;
    if (!isHit) {
      faultCount++;
      yield createState('fault', time);
      frame =
        policy === 'clock'
          ? yield* advanceHand(time)
          : keys.indexOf(Math.min(...keys));
      victim = frames[frame];
      frames[frame] = page;
      keys[frame] = time;
    }
    referenced[frame] = true;
    if (policy === 'lru') {
      keys[frame] = time;
    } else if (policy === 'opt') {
      const nextUse = pages.indexOf(page, time + 1);
      keys[frame] = nextUse === -1 ? 0 : pages.length - nextUse;
    }
    yield createState(isHit ? 'hit' : 'load', time, frame, victim);
  }
}

/** The state after each reference. */
export function getHistory(
  pages: number[],
  frameCount: number,
  policy: Policy,
): State[] {
  return [...replacePages(pages, frameCount, policy)].filter(isReferenceDone);
}

export function isReferenceDone({action}: State): boolean {
  return action === 'hit' || action === 'load';
}

export function countPageFaults(
  pages: number[],
  frameCount: number,
  policy: Policy,
): number {
  return getHistory(pages, frameCount, policy).filter(
    ({action}) => action === 'load',
  ).length;
}

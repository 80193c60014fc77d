/** The half-open interval `[low, high)`. */
export interface Interval {
  low: number;
  high: number;
}

export interface Step extends Interval {
  action: 'narrow' | 'left' | 'right' | 'middle' | 'finish';
  symbol: string;
  emittedBits: string;
  pendingCount: number;
}

export const SAMPLE = 'kakao';

export const UNIT_INTERVAL: Interval = {low: 0, high: 1};

/** The halves that can be doubled, in the order in which they are tested. */
const SCALING_RULES = [
  {action: 'left', offset: 0},
  {action: 'right', offset: 0.5},
  {action: 'middle', offset: 0.25},
] as const;

/** Returns the part of `interval` that the frequencies in `text` give `symbol`. */
export function narrowInterval(
  {low, high}: Interval,
  symbol: string,
  text: string,
): Interval {
  const sorted = [...text].sort();
  const unit = (high - low) / text.length;
  return {
    low: low + unit * sorted.indexOf(symbol),
    high: low + unit * (sorted.lastIndexOf(symbol) + 1),
  };
}

function findScalingRule({
  low,
  high,
}: Interval): (typeof SCALING_RULES)[number] | undefined {
  return SCALING_RULES.find(
    ({offset}) => offset <= low && high <= offset + 0.5,
  );
}

/** Each step holds the interval after its action. */
export function* encodeArithmetic(text: string): Generator<Step> {
  let interval = UNIT_INTERVAL;
  let pendingCount = 0;
  for (const symbol of text) {
    interval = narrowInterval(interval, symbol, text);
    yield {
      ...interval,
      action: 'narrow',
      symbol,
      emittedBits: '',
      pendingCount,
    };

    let rule = findScalingRule(interval);
    while (rule) {
      const {action, offset} = rule;
      let emittedBits = '';
      if (action === 'middle') {
        pendingCount++;
      } else {
        const [bit, oppositeBit] = action === 'left' ? '01' : '10';
        emittedBits = bit + oppositeBit.repeat(pendingCount);
        pendingCount = 0;
      }
      interval = {
        low: 2 * (interval.low - offset),
        high: 2 * (interval.high - offset),
      };
      yield {...interval, action, symbol, emittedBits, pendingCount};
      rule = findScalingRule(interval);
    }
  }
  yield {
    ...interval,
    action: 'finish',
    symbol: '',
    emittedBits: '1',
    pendingCount,
  };
}

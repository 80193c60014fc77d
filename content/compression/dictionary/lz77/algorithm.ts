export interface Match {
  distance: number;
  length: number;
}

export interface Token extends Match {
  symbol: string;
}

export interface EncoderState {
  action: 'start' | 'improve' | 'reject' | 'emit';
  position: number;
  /** The candidate just measured, or the best match when it is emitted. */
  match: Match;
  tokens: Token[];
}

function measureMatch(
  text: string,
  source: number,
  position: number,
  limit: number,
): number {
  let length = 0;
  while (length < limit && text[source + length] === text[position + length]) {
    length++;
  }
  return length;
}

/** Candidates of length 0 yield no state. */
export function* encodeLz77(
  text: string,
  windowSize: number,
  maxLength: number,
): Generator<EncoderState> {
  let tokens: Token[] = [];
  let position = 0;
  while (position < text.length) {
    const limit = Math.min(maxLength, text.length - 1 - position);
    const maxDistance = Math.min(windowSize, position);
    let best: Match = {distance: 0, length: 0};
    yield {action: 'start', position, match: best, tokens};
    for (let distance = 1; distance <= maxDistance; distance++) {
      const length = measureMatch(text, position - distance, position, limit);
      if (length > best.length) {
        best = {distance, length};
        yield {action: 'improve', position, match: best, tokens};
      } else if (length > 0) {
        yield {action: 'reject', position, match: {distance, length}, tokens};
      }
    }
    tokens = [...tokens, {...best, symbol: text[position + best.length]}];
    yield {action: 'emit', position, match: best, tokens};
    position += best.length + 1;
  }
}

export function formatToken({distance, length, symbol}: Token): string {
  return `(${distance},${length},${symbol})`;
}

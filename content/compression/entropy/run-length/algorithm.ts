const MAX_RUN_LENGTH = 255;

export interface Run {
  start: number;
  length: number;
  symbol: string;
}

export interface EncoderState {
  action: 'open' | 'extend' | 'emit';
  start: number;
  /** The exclusive end of the part of the run that is already measured. */
  end: number;
  runs: Run[];
}

export function* encodeRunLength(text: string): Generator<EncoderState> {
  let runs: Run[] = [];
  let start = 0;
  while (start < text.length) {
    const limit = Math.min(text.length, start + MAX_RUN_LENGTH);
    let end = start + 1;
    yield {action: 'open', start, end, runs};
    while (end < limit && text[end] === text[start]) {
      end++;
      yield {action: 'extend', start, end, runs};
    }
    runs = [...runs, {start, length: end - start, symbol: text[start]}];
    yield {action: 'emit', start, end, runs};
    start = end;
  }
}

export function formatRun({length, symbol}: Run): string {
  return `(${length},${symbol})`;
}

import {measureText, type FontOptions} from '../core';

const MAX_ADDED_LINE_COUNT = 3;
const MIN_WIDTH_GAIN = 6;

export interface WrappedText {
  lines: readonly string[];
  /** How much the added line breaks harm reading, in units of chart height. */
  penalty: number;
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function getBreakPenalty(before: string, after: string): number {
  if (countMatches(before, /[([{⌊⌈„]/g) > countMatches(before, /[)\]}⌋⌉”]/g)) {
    return before.endsWith(',') ? 40 : 150;
  }
  if (/^(oraz|lub) /.test(after) || /[,;:]$/.test(before)) {
    return 5;
  }
  const isAtOperator =
    /[←=≠<>≤≥+−·/]$| (div|mod)$/.test(before) ||
    /^([←=≠<>≤≥+−·/]|div|mod) /.test(after);
  const leavesShortLine = Math.min(before.length, after.length) < 5;
  return (isAtOperator ? 70 : 25) + (leavesShortLine ? 100 : 0);
}

/** Returns null when a word is wider than `maxWidth`. */
function wrapLine(
  line: string,
  maxWidth: number,
  font: FontOptions,
): WrappedText | null {
  const words = line.split(' ');
  // best[count] is the wrapping of the first `count` words with the lowest penalty.
  const best: (WrappedText | null)[] = [{lines: [], penalty: 0}];
  for (let end = 1; end <= words.length; end++) {
    const breakPenalty =
      end === words.length
        ? 0
        : getBreakPenalty(
            words.slice(0, end).join(' '),
            words.slice(end).join(' '),
          );
    best[end] = null;
    for (let start = 0; start < end; start++) {
      const head = best[start];
      const lastLine = words.slice(start, end).join(' ');
      if (
        head &&
        measureText(lastLine, font) <= maxWidth &&
        head.penalty + breakPenalty < (best[end]?.penalty ?? Infinity)
      ) {
        best[end] = {
          lines: [...head.lines, lastLine],
          penalty: head.penalty + breakPenalty,
        };
      }
    }
  }
  return best[words.length];
}

/** Lists ever narrower wrappings of `text`, starting with its own lines. */
export function listWrappings(text: string, font: FontOptions): WrappedText[] {
  const sourceLines = text.split('\n');
  const wrappings: WrappedText[] = [];
  // Among several instructions, a wrapped one reads as two.
  const penaltyFactor = sourceLines.length > 1 ? 5 : 1;
  let maxWidth = Infinity;
  while (true) {
    const parts = sourceLines.map(line => wrapLine(line, maxWidth, font));
    if (!parts.every(part => part !== null)) {
      return wrappings;
    }
    const lines = parts.flatMap(part => part.lines);
    if (lines.length > sourceLines.length + MAX_ADDED_LINE_COUNT) {
      return wrappings;
    }
    wrappings.push({
      lines,
      penalty:
        penaltyFactor * parts.reduce((sum, part) => sum + part.penalty, 0),
    });
    maxWidth =
      Math.max(...lines.map(line => measureText(line, font))) - MIN_WIDTH_GAIN;
  }
}

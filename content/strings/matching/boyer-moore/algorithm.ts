/** One alignment of the pattern with the text. */
export interface Attempt {
  start: number;
  /** The length of the prefix that the Galil rule does not compare. */
  knownLength: number;
  /** An index of the pattern, or -1 for an occurrence. */
  mismatchIndex: number;
  comparisonCount: number;
  shift: number;
}

function isShiftAllowed(
  pattern: string,
  matched: number,
  shift: number,
): boolean {
  const mismatchIndex = pattern.length - 1 - matched;
  for (let j = Math.max(shift, mismatchIndex + 1); j < pattern.length; j++) {
    if (pattern[j - shift] !== pattern[j]) {
      return false;
    }
  }
  return (
    mismatchIndex < shift ||
    pattern[mismatchIndex - shift] !== pattern[mismatchIndex]
  );
}

/** Indexed by the matched length. Uses the definition, since patterns here are short. */
export function computeGoodSuffixShifts(pattern: string): number[] {
  return Array.from({length: pattern.length + 1}, (_, matched) => {
    let shift = 1;
    while (!isShiftAllowed(pattern, matched, shift)) {
      shift++;
    }
    return shift;
  });
}

export function* searchBoyerMoore(
  text: string,
  pattern: string,
): Generator<Attempt> {
  const m = pattern.length;
  const goodSuffixShifts = computeGoodSuffixShifts(pattern);
  let start = 0;
  let knownLength = 0;
  while (start + m <= text.length) {
    let j = m - 1;
    while (j >= knownLength && pattern[j] === text[start + j]) {
      j--;
    }
    if (j < knownLength) {
      const shift = goodSuffixShifts[m];
      const comparisonCount = m - knownLength;
      yield {start, knownLength, mismatchIndex: -1, comparisonCount, shift};
      start += shift;
      knownLength = m - shift;
    } else {
      const badSymbolShift = j - pattern.lastIndexOf(text[start + j]);
      const shift = Math.max(badSymbolShift, goodSuffixShifts[m - 1 - j]);
      const comparisonCount = m - j;
      yield {start, knownLength, mismatchIndex: j, comparisonCount, shift};
      start += shift;
      knownLength = 0;
    }
  }
}

export interface State {
  action: 'start' | 'match' | 'reject' | 'accept';
  characters: readonly string[];
  left: number;
  right: number;
}

/** Returns the letters and digits of `text`, in lower case. */
export function normalizeText(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{Nd}]/gu) ?? [];
}

export function* checkPalindrome(
  characters: readonly string[],
): Generator<State> {
  let left = 0;
  let right = characters.length - 1;
  yield {action: 'start', characters, left, right};
  while (left < right) {
    if (characters[left] !== characters[right]) {
      yield {action: 'reject', characters, left, right};
      return;
    }
    yield {action: 'match', characters, left, right};
    left++;
    right--;
  }
  yield {action: 'accept', characters, left, right};
}

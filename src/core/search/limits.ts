import {countCodePoints} from '../text/textLength';

const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;
export const MAX_RESULT_COUNT = 100;
export const SEARCH_DELAY_MS = 200;

export function classifyQuery(
  text: string,
): 'too-short' | 'too-long' | 'valid' {
  const length = countCodePoints(text.trim().normalize('NFC'));
  if (length < MIN_QUERY_LENGTH) {
    return 'too-short';
  }
  return length > MAX_QUERY_LENGTH ? 'too-long' : 'valid';
}

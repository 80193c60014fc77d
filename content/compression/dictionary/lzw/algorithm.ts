export const FIRST_PHRASE_CODE = 256;

export interface State {
  phase: 'encode' | 'decode';
  action: 'start' | 'extend' | 'emit' | 'flush' | 'lookup' | 'infer' | 'add';
  /** The encoder's input, or the decoder's output so far. */
  text: string;
  /** The index in `text` at which `phrase` starts. */
  start: number;
  phrase: string;
  codes: number[];
  /** The index of the code being written or read. */
  codeIndex?: number;
  /** The phrases with codes from `FIRST_PHRASE_CODE` upward. */
  entries: string[];
}

export function getCode(phrase: string, entries: string[]): number {
  return phrase.length === 1
    ? phrase.charCodeAt(0)
    : FIRST_PHRASE_CODE + entries.indexOf(phrase);
}

function findPhrase(code: number, entries: string[]): string | undefined {
  return code < FIRST_PHRASE_CODE
    ? String.fromCharCode(code)
    : entries[code - FIRST_PHRASE_CODE];
}

/** `text` is non-empty ASCII, and too short to fill the dictionary. */
export function* encodeLzw(text: string): Generator<State, number[]> {
  let codes: number[] = [];
  let entries: string[] = [];
  let start = 0;
  let phrase = text[0];
  const createState = (action: State['action'], codeIndex?: number): State => ({
    phase: 'encode',
    action,
    text,
    start,
    phrase,
    codes,
    codeIndex,
    entries,
  });

  yield createState('start');
  for (let index = 1; index < text.length; index++) {
    const extended = phrase + text[index];
    if (entries.includes(extended)) {
      phrase = extended;
      yield createState('extend');
    } else {
      codes = [...codes, getCode(phrase, entries)];
      entries = [...entries, extended];
      yield createState('emit', codes.length - 1);
      start = index;
      phrase = text[index];
    }
  }
  codes = [...codes, getCode(phrase, entries)];
  yield createState('flush', codes.length - 1);
  return codes;
}

export function* decodeLzw(codes: number[]): Generator<State> {
  let entries: string[] = [];
  let text = '';
  let previous = '';
  for (const [codeIndex, code] of codes.entries()) {
    const knownPhrase = findPhrase(code, entries);
    const phrase = knownPhrase ?? previous + previous[0];
    const start = text.length;
    text += phrase;
    const context = {text, start, phrase, codes, codeIndex};
    const action = knownPhrase === undefined ? 'infer' : 'lookup';
    yield {...context, phase: 'decode', action, entries};
    if (previous !== '') {
      entries = [...entries, previous + phrase[0]];
      yield {...context, phase: 'decode', action: 'add', entries};
    }
    previous = phrase;
  }
}

export function* traceRoundTrip(text: string): Generator<State> {
  const codes = yield* encodeLzw(text);
  yield* decodeLzw(codes);
}

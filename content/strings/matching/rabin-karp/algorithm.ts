export interface SearchInput {
  text: string;
  pattern: string;
  base: number;
  modulus: number;
}

export interface State {
  action:
    'prepare' | 'start' | 'roll' | 'reject' | 'collide' | 'report' | 'finish';
  patternHash: number;
  /** The weight of a window's first character. */
  weight: number;
  /** By window start. The last one belongs to the current window. */
  windowHashes: number[];
  positions: number[];
}

/** A digit stands for itself, and any other character for its code. */
export function getSymbolValue(symbol: string): number {
  return /\d/.test(symbol) ? Number(symbol) : symbol.charCodeAt(0);
}

function computeHash(text: string, {base, modulus}: SearchInput): number {
  let hash = 0;
  for (const symbol of text) {
    hash = (hash * base + getSymbolValue(symbol)) % modulus;
  }
  return hash;
}

export function* searchRabinKarp(input: SearchInput): Generator<State> {
  const {text, pattern, base, modulus} = input;
  const m = pattern.length;
  let weight = 1;
  for (let j = 1; j < m; j++) {
    weight = (weight * base) % modulus;
  }
  const patternHash = computeHash(pattern, input);
  const windowHashes: number[] = [];
  const positions: number[] = [];
  const createState = (action: State['action']): State => ({
    action,
    patternHash,
    weight,
    windowHashes: [...windowHashes],
    positions: [...positions],
  });
  yield createState('prepare');

  let hash = computeHash(text.slice(0, m), input);
  for (let start = 0; start + m <= text.length; start++) {
    windowHashes.push(hash);
    yield createState(start === 0 ? 'start' : 'roll');
    if (hash !== patternHash) {
      yield createState('reject');
    } else if (text.startsWith(pattern, start)) {
      positions.push(start);
      yield createState('report');
    } else {
      yield createState('collide');
    }
    if (start + m < text.length) {
      const outgoing = (getSymbolValue(text[start]) * weight) % modulus;
      hash = (hash + modulus - outgoing) % modulus;
      hash = (hash * base + getSymbolValue(text[start + m])) % modulus;
    }
  }
  yield createState('finish');
}

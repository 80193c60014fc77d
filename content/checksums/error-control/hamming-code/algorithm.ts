/** Positions count from 1, so position p is stored at index p - 1. */
export type Word = number[];

export function isCheckPosition(position: number): boolean {
  return (position & (position - 1)) === 0;
}

export function isInGroup(position: number, group: number): boolean {
  return (position & group) !== 0;
}

export function getPositions(word: Word): number[] {
  return word.map((_, index) => index + 1);
}

/** A group is identified by the position of its check bit. */
export function getGroups(word: Word): number[] {
  return getPositions(word).filter(isCheckPosition);
}

export function countGroupOnes(word: Word, group: number): number {
  return word.filter((bit, index) => bit === 1 && isInGroup(index + 1, group))
    .length;
}

/** Returns a word that holds `data`, with all check bits set to 0. */
export function insertCheckBits(data: string): Word {
  const word: Word = [];
  for (const bit of data) {
    while (isCheckPosition(word.length + 1)) {
      word.push(0);
    }
    word.push(Number(bit));
  }
  return word;
}

export function encodeHamming(data: string): Word {
  const word = insertCheckBits(data);
  for (const group of getGroups(word)) {
    word[group - 1] = countGroupOnes(word, group) % 2;
  }
  return word;
}

export function flipBits(word: Word, positions: number[]): Word {
  return word.map((bit, index) =>
    positions.includes(index + 1) ? 1 - bit : bit,
  );
}

export function extractData(word: Word): string {
  return word.filter((_, index) => !isCheckPosition(index + 1)).join('');
}

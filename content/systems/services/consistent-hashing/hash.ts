export const RING_SIZE = 2 ** 32;

const FNV_OFFSET = 2166136261n;
const FNV_PRIME = 16777619n;
const MIX_MULTIPLIER = 0x45d9f3bn;

/** 32-bit FNV-1a of an ASCII `text`, followed by two mixing rounds. */
export function hashText(text: string): number {
  let hash = FNV_OFFSET;
  for (const character of text) {
    const code = BigInt(character.charCodeAt(0));
    hash = BigInt.asUintN(32, (hash ^ code) * FNV_PRIME);
  }
  hash = BigInt.asUintN(32, (hash ^ (hash >> 16n)) * MIX_MULTIPLIER);
  hash = BigInt.asUintN(32, (hash ^ (hash >> 16n)) * MIX_MULTIPLIER);
  return Number(hash ^ (hash >> 16n));
}

/** Maps an advance width, in hundredths of an em, to the characters that have it. */
export type AdvanceTable = Readonly<Record<number, string>>;

const STEPS_PER_EM = 100;

export function encodeAdvances(
  advances: ReadonlyMap<string, number>,
): AdvanceTable {
  const table: Record<number, string> = {};
  for (const [character, advance] of advances) {
    const steps = Math.round(advance * STEPS_PER_EM);
    table[steps] = (table[steps] ?? '') + character;
  }
  return table;
}

/** Returns each character's advance width in em. */
export function decodeAdvances(table: AdvanceTable): Map<string, number> {
  const advances = new Map<string, number>();
  for (const [steps, characters] of Object.entries(table)) {
    for (const character of characters) {
      advances.set(character, Number(steps) / STEPS_PER_EM);
    }
  }
  return advances;
}

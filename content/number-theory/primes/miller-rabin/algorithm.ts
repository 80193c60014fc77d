export interface Power {
  exponent: number;
  residue: number;
}

/** Returns base^d, base^(2d), ..., base^(n - 1) modulo an odd `n`, for odd d. */
export function listPowers(base: number, n: number): Power[] {
  const exponents = [n - 1];
  while (exponents[0] % 2 === 0) {
    exponents.unshift(exponents[0] / 2);
  }
  return exponents.map(exponent => ({
    exponent,
    residue: Number(BigInt(base) ** BigInt(exponent) % BigInt(n)),
  }));
}

export function isFermatWitness(base: number, n: number): boolean {
  return listPowers(base, n).at(-1)?.residue !== 1;
}

export function isMillerRabinWitness(base: number, n: number): boolean {
  const residues = listPowers(base, n).map(({residue}) => residue);
  return residues[0] !== 1 && !residues.slice(0, -1).includes(n - 1);
}

export const WEIGHTS = [1, 3, 7, 9, 1, 3, 7, 9, 1, 3, 1];
export const SEX_INDEX = 9;
export const CHECK_DIGIT_INDEX = 10;

const CENTURIES = [1900, 2000, 2100, 2200, 1800];

export interface BirthDate {
  year: number;
  month: number;
  day: number;
}

export function computeProducts(digits: string): number[] {
  return [...digits].map((digit, index) => Number(digit) * WEIGHTS[index]);
}

export function computeWeightedSum(digits: string): number {
  return computeProducts(digits).reduce((sum, product) => sum + product, 0);
}

export function appendCheckDigit(payload: string): string {
  return `${payload}${(10 - (computeWeightedSum(payload) % 10)) % 10}`;
}

export function decodeBirthDate(pesel: string): BirthDate {
  const monthCode = Number(pesel.slice(2, 4));
  return {
    year: CENTURIES[Math.floor(monthCode / 20)] + Number(pesel.slice(0, 2)),
    month: monthCode % 20,
    day: Number(pesel.slice(4, 6)),
  };
}

export function isValidDate({year, month, day}: BirthDate): boolean {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day;
}

export function formatDate({year, month, day}: BirthDate): string {
  return `${day}.${String(month).padStart(2, '0')}.${year}`;
}

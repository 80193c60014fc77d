export const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

/**
 * Occurrences of A to Z per 1,000 letters in volume 1 of "Lalka" by Bolesław
 * Prus (public domain, the Wolne Lektury edition), with diacritics removed.
 */
export const POLISH_FREQUENCIES = [
  104, 18, 44, 33, 92, 2, 15, 10, 88, 22, 35, 49, 32, 53, 78, 31, 0, 39, 51, 35,
  24, 0, 40, 0, 38, 69,
];
